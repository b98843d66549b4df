import { SCREEN_PICTURE } from '@hybrid-school/core'
import type { ShareScreen } from './shareScreen.types'

const { width, height } = SCREEN_PICTURE

const share = () =>
  navigator.mediaDevices.getDisplayMedia({
    video: { width: { max: width }, height: { max: height }, frameRate: 5 },
  })

// Phones' browsers, and pages without HTTPS, have no such call.
export const shareScreen: ShareScreen =
  'getDisplayMedia' in (navigator.mediaDevices ?? {}) ? share : undefined
