import { NO_ENCODER_MESSAGE } from '@hybrid-school/core'
import { useQuery } from '@tanstack/react-query'
import { useState } from 'react'
import { failureMessage } from '../../api/failure'
import { liveStreamQuery } from '../../api/liveStream'
import { useApi } from '../../stores/session'
import { LiveScreen } from './LiveScreen'
import { StageFrame, StageNote } from './Stage'

/** A player that breaks at once must not ask the server as fast as it can. */
const RETRY_MS = 500

/** The teacher's sound and picture. It finds the stream, and finds it again after any break. */
export function StreamPlayer({ sessionId }: { sessionId: string }) {
  const api = useApi()
  const [attempt, setAttempt] = useState(0)
  const { data, failureReason } = useQuery(liveStreamQuery(api, sessionId, attempt))

  if (data?.url) {
    const tryAgain = () =>
      setTimeout(() => setAttempt((latest) => Math.max(latest, attempt + 1)), RETRY_MS)
    return (
      <StageFrame>
        <LiveScreen key={attempt} uri={api.url(data.url)} onBroken={tryAgain} />
      </StageFrame>
    )
  }
  return (
    <StageFrame>
      {data?.state === 'noEncoder' ? (
        <StageNote message={NO_ENCODER_MESSAGE} />
      ) : failureReason ? (
        <StageNote icon="cloud-offline-outline" message={failureMessage(failureReason)} />
      ) : (
        <StageNote icon="videocam-outline" message="Waiting for the teacher’s video…" />
      )}
    </StageFrame>
  )
}
