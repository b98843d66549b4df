import { SCREEN_PICTURE } from '@hybrid-school/core'
import type { ShareScreen } from './shareScreen.types'

const { width, height } = SCREEN_PICTURE

async function share() {
  const screen = await navigator.mediaDevices.getDisplayMedia({
    video: { width: { max: width }, height: { max: height }, frameRate: 5 },
  })
  for (const track of screen.getVideoTracks()) {
    track.contentHint = 'text'
    // A still slide may otherwise give no frames. A least rate can be asked for only afterwards.
    const steady = { ...track.getConstraints(), frameRate: { min: 5, max: 5 } }
    await track.applyConstraints(steady).catch(console.warn)
  }
  return screen
}

// Phones' browsers, and pages without HTTPS, have no such call.
export const shareScreen: ShareScreen = 'getDisplayMedia' in (navigator.mediaDevices ?? {}) ? share : undefined
