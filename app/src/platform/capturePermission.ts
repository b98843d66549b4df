import { Camera } from 'expo-camera'
import type { IsCaptureDenied } from './capturePermission.types'

export const isCaptureDenied: IsCaptureDenied = async () => {
  const answers = await Promise.all([
    Camera.getCameraPermissionsAsync(),
    Camera.getMicrophonePermissionsAsync(),
  ])
  return answers.some(({ status }) => status === 'denied')
}
