import { SHORT_CLIP_MS } from '@hybrid-school/core'
import { Camera } from 'expo-camera'
import { useEffect, useEffectEvent, useState } from 'react'
import type { MicrophoneProps } from './Microphone.types'
import { MicrophoneStream } from './MicrophoneStream'
import { SoundTrack } from './soundTrack'

export function Microphone({ muted, onClip, onProblem }: MicrophoneProps) {
  const [track] = useState(() => new SoundTrack())
  const [allowed, setAllowed] = useState(false)
  const deliver = useEffectEvent(onClip)
  const report = useEffectEvent(onProblem)

  useEffect(() => {
    Camera.requestMicrophonePermissionsAsync().then(
      ({ granted }) => (granted ? setAllowed(true) : report('denied')),
      () => report('failed'),
    )
    const cuts = setInterval(() => {
      const clip = track.take()
      if (clip) deliver(clip)
    }, SHORT_CLIP_MS)
    return () => clearInterval(cuts)
  }, [track])

  if (!allowed) return null
  return <MicrophoneStream track={track} silenced={muted} onFailure={() => onProblem('failed')} />
}
