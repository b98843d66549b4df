import { Camera, CameraView } from 'expo-camera'
import { File } from 'expo-file-system'
import { decode as decodeJpeg } from 'jpeg-js'
import decodeQR from 'qr/decode.js'
import { useEffect, useEffectEvent, useRef, useState } from 'react'
import { StyleSheet } from 'react-native'
import type { QrCameraProps } from './QrCamera.types'

/** Leaves the screen free for taps between two pictures. */
const REST_MS = 400

async function readPicture(camera: CameraView) {
  const { uri } = await camera.takePictureAsync({ quality: 0.7, shutterSound: false })
  const file = new File(uri)
  const bytes = await file.bytes()
  file.delete()
  return decodeQR(decodeJpeg(bytes, { useTArray: true }))
}

// The camera's own scanner is Google's ML Kit on Android, which the app leaves out. So this takes
// small pictures and reads them itself.
export function QrCamera({ onRead, onUnavailable }: QrCameraProps) {
  const camera = useRef<CameraView>(null)
  const [stage, setStage] = useState<'asking' | 'allowed' | 'ready'>('asking')
  const deliver = useEffectEvent(onRead)
  const giveUp = useEffectEvent(onUnavailable)

  useEffect(() => {
    Camera.requestCameraPermissionsAsync().then(
      ({ granted }) => (granted ? setStage('allowed') : giveUp()),
      () => giveUp(),
    )
  }, [])

  useEffect(() => {
    if (stage !== 'ready') return
    let timer = setTimeout(look)
    async function look() {
      // Most pictures show no code, and the reader then throws.
      const text = await readPicture(camera.current!).catch(() => undefined)
      if (!camera.current) return
      if (text) deliver(text)
      timer = setTimeout(look, REST_MS)
    }
    return () => clearTimeout(timer)
  }, [stage])

  if (stage === 'asking') return null
  return (
    <CameraView
      ref={camera}
      style={StyleSheet.absoluteFill}
      pictureSize="640x480"
      animateShutter={false}
      onCameraReady={() => setStage('ready')}
      onMountError={onUnavailable}
    />
  )
}
