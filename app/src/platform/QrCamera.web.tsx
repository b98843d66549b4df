import { t } from '@hybrid-school/core'
import { QRCanvas, rearCamera, type QRCamera } from 'qr/dom.js'
import { useEffect, useEffectEvent, useRef } from 'react'
import type { QrCameraProps } from './QrCamera.types'

const REST_MS = 150

export function QrCamera({ onRead, onUnavailable }: QrCameraProps) {
  const preview = useRef<HTMLVideoElement>(null)
  const deliver = useEffectEvent(onRead)
  const giveUp = useEffectEvent(onUnavailable)

  useEffect(() => {
    let closed = false
    let camera: QRCamera | undefined
    async function scan() {
      camera = await rearCamera(preview.current!)
      const canvas = new QRCanvas()
      while (!closed) {
        const text = await camera.readFrame(canvas, true)
        if (typeof text === 'string' && !closed) deliver(text)
        await new Promise((resolve) => setTimeout(resolve, REST_MS))
      }
    }
    void scan()
      .catch(() => closed || giveUp())
      .finally(() => camera?.stop())
    return () => void (closed = true)
  }, [])

  return (
    <video
      ref={preview}
      aria-label={t('Your camera')}
      autoPlay
      muted
      playsInline
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' }}
    />
  )
}
