import { NO_ENCODER_MESSAGE, t } from '@hybrid-school/core'
import { useQuery } from '@tanstack/react-query'
import { useState } from 'react'
import { failureMessage } from '../../api/failure'
import { liveStreamQuery } from '../../api/liveStream'
import { useApi } from '../../stores/session'
import { FullStage } from './FullStage'
import { LiveScreen } from './LiveScreen'
import { StageFrame, StageNote } from './Stage'

/** A player that breaks at once must not ask the server as fast as it can. */
const RETRY_MS = 500

/** Finds a stream, and finds it again after any break. */
function useStream(sessionId: string, turnId?: string) {
  const api = useApi()
  const [attempt, setAttempt] = useState(0)
  const { data, failureReason } = useQuery(liveStreamQuery(api, sessionId, attempt, turnId))
  const tryAgain = () =>
    setTimeout(() => setAttempt((latest) => Math.max(latest, attempt + 1)), RETRY_MS)
  return { data, uri: data?.url && api.url(data.url), failureReason, attempt, tryAgain }
}

/** The voice of the student who has the floor. */
export function VoicePlayer({ sessionId, turnId }: { sessionId: string; turnId: string }) {
  const { uri, attempt, tryAgain } = useStream(sessionId, turnId)
  return !!uri && <LiveScreen voice key={attempt} uri={uri} onBroken={tryAgain} />
}

/** The teacher's sound and picture. */
export function StreamPlayer({ sessionId }: { sessionId: string }) {
  const { data, uri, failureReason, attempt, tryAgain } = useStream(sessionId)
  const [expanded, setExpanded] = useState(false)

  const picture = uri ? (
    <LiveScreen
      key={attempt}
      uri={uri}
      onBroken={tryAgain}
      onExpand={expanded ? undefined : () => setExpanded(true)}
    />
  ) : data?.state === 'noEncoder' ? (
    <StageNote message={t(NO_ENCODER_MESSAGE)} />
  ) : failureReason ? (
    <StageNote icon="cloud-offline-outline" message={failureMessage(failureReason)} />
  ) : (
    <StageNote icon="videocam-outline" message={t('Waiting for the teacher’s video…')} />
  )
  return (
    <StageFrame>
      {expanded ? <FullStage onClose={() => setExpanded(false)}>{picture}</FullStage> : picture}
    </StageFrame>
  )
}
