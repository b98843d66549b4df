import { useEffect, useEffectEvent, useState } from 'react'
import type { MicrophoneProps } from './Microphone.types'
import { problemOf, recordClips } from './recordClips.web'

export function Microphone({ muted, onClip, onProblem }: MicrophoneProps) {
  const [stream, setStream] = useState<MediaStream>()
  const deliver = useEffectEvent(onClip)
  const report = useEffectEvent(onProblem)

  useEffect(() => {
    for (const track of stream?.getTracks() ?? []) track.enabled = !muted
  }, [stream, muted])

  useEffect(() => {
    if (!isSecureContext) return report('insecure')
    let closed = false
    let tracks: MediaStreamTrack[] = []
    const release = () => tracks.forEach((track) => track.stop())

    async function open() {
      const opened = await navigator.mediaDevices.getUserMedia({ audio: true })
      tracks = opened.getTracks()
      if (closed) return release()
      for (const track of tracks) track.onended = () => report('failed')
      setStream(opened)
      recordClips(
        () => (opened.active ? { tracks } : undefined),
        (clip) => closed || deliver(clip),
      )
    }
    open().catch((error: Error) => closed || report(problemOf(error)))
    return () => {
      closed = true
      release()
    }
  }, [])

  return null
}
