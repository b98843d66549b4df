import type { MicrophoneProps } from './Microphone.types'
import { useRecording } from './useRecording.web'

export function Microphone({ muted, onClip, onProblem }: MicrophoneProps) {
  useRecording({
    muted,
    toRecord: (stream) => ({ tracks: stream.getTracks() }),
    onClip: (clip, stream) => stream.active && onClip(clip),
    onProblem,
  })
  return null
}
