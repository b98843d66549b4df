import { phrase, t, type Phrase } from '@hybrid-school/core'
import { useQueryClient } from '@tanstack/react-query'
import { useEffect, useEffectEvent, useState } from 'react'
import type { CameraProblem } from '../../platform/CameraRecorder.types'
import { Microphone } from '../../platform/Microphone'
import { toast } from '../ui'
import { StageFrame, StageNote } from './Stage'
import { CAPTURE_DENIED_KEY } from './useCaptureDenied'
import { useClipSender } from './useClipSender'

/** The room hears a speaker this much later, so the floor is given back only then. */
const LAST_WORDS_MS = 4000

const PROBLEMS: Record<CameraProblem, Phrase> = {
  denied: phrase('Allow the microphone in your settings, or write in the chat.'),
  missing: phrase('No microphone was found. Write in the chat.'),
  insecure: phrase('A browser needs HTTPS for its microphone. Write in the chat.'),
  failed: phrase('The microphone has stopped. Close any other app that uses it.'),
}

/** A student's turn. It stands in place of the player, so that the microphone can catch no echo. */
export function Speaker({ sessionId, onDone }: { sessionId: string; onDone(): void }) {
  const queries = useQueryClient()
  const { send, trouble } = useClipSender(sessionId, 'voice')
  const [finishing, setFinishing] = useState(false)
  const finish = useEffectEvent(onDone)

  useEffect(() => {
    if (!finishing) return
    const timer = setTimeout(() => finish(), LAST_WORDS_MS)
    return () => clearTimeout(timer)
  }, [finishing])

  function giveUp(problem: CameraProblem) {
    toast(t(PROBLEMS[problem]), 'bad')
    void queries.invalidateQueries({ queryKey: CAPTURE_DENIED_KEY })
    onDone()
  }

  return (
    <StageFrame>
      <Microphone muted={finishing} onClip={send} onProblem={giveUp} />
      {finishing ? (
        <StageNote icon="mic-off-outline" message={t('Sending your last words…')} />
      ) : (
        <StageNote
          icon="mic-outline"
          message={trouble ?? t('Everyone can hear you.')}
          action={{ label: t('I have finished'), onPress: () => setFinishing(true) }}
        />
      )}
    </StageFrame>
  )
}
