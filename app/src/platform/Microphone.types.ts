import type { CameraProblem, Clip } from './CameraRecorder.types'

/** Asks for the microphone, and records clips of sound alone until it is unmounted. */
export interface MicrophoneProps {
  /** Clips go on, and are silent. */
  muted: boolean
  onClip(clip: Clip): void
  onProblem(problem: CameraProblem): void
}
