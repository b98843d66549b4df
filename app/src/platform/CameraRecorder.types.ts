import type { ClipQuery } from '@hybrid-school/core'

export interface Clip extends Pick<ClipQuery, 'source' | 'soundBytes'> {
  bytes: Uint8Array
  /** By `performance.now()`, which nobody can set. */
  capturedAt: number
}

export type CameraProblem = 'denied' | 'missing' | 'insecure' | 'failed'

/** Asks for the camera and microphone, shows a preview, and records until it is unmounted. */
export interface CameraRecorderProps {
  /** Read once: give it as the key too. */
  facing: 'front' | 'back'
  muted: boolean
  /** Sent in place of the camera. Only a browser has one. */
  screen?: MediaStream
  onReady(camera: { canFlip: boolean }): void
  onClip(clip: Clip): void
  onProblem(problem: CameraProblem): void
}
