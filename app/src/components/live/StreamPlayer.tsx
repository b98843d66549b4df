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

/** The teacher's sound and picture. It finds the stream, and finds it again after any break. */
export function StreamPlayer({ sessionId }: { sessionId: string }) {
  const api = useApi()
  const [attempt, setAttempt] = useState(0)
  const [expanded, setExpanded] = useState(false)
  const { data, failureReason } = useQuery(liveStreamQuery(api, sessionId, attempt))

  const tryAgain = () =>
    setTimeout(() => setAttempt((latest) => Math.max(latest, attempt + 1)), RETRY_MS)
  const picture = data?.url ? (
    <LiveScreen
      key={attempt}
      uri={api.url(data.url)}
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
