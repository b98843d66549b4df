import { t, type Block } from '@hybrid-school/core'
import { useQuery } from '@tanstack/react-query'
import { useRef, useState } from 'react'
import { ActivityIndicator } from 'react-native'
import { useOnline } from '../../api/connectivity'
import { mediaInfoQuery } from '../../api/media'
import { useLocalMedia } from '../../offline/downloads/hooks'
import { useApi } from '../../stores/session'
import { colors } from '../../theme'
import { MediaUnavailable, NoMediaYet } from './MediaUnavailable'
import type { Playback } from './playbackMeter'
import { VideoFrame, VideoScreen, type Place, type Stop } from './VideoScreen'

/** One error is put down to an expired link. A second, with nothing played between, is not. */
const MAX_ERRORS = 2

interface VideoBlockProps {
  block: Pick<Block, 'mediaUrl'>
  /** Seconds. Read once, when the video opens. */
  startAt?: number
  stop?: Stop
  onPlayback?(playback: Playback): void
}

export function VideoBlock({ block: { mediaUrl }, ...props }: VideoBlockProps) {
  if (!mediaUrl) return <NoMediaYet kind="video" />
  return <Video key={mediaUrl} mediaUrl={mediaUrl} {...props} />
}

/** Plays the downloaded copy where there is one, and streams otherwise. */
function Video({
  mediaUrl,
  startAt = 0,
  stop,
  onPlayback,
}: Omit<VideoBlockProps, 'block'> & { mediaUrl: string }) {
  const api = useApi()
  const online = useOnline()
  const place = useRef<Place>({ position: startAt, playing: false })
  const errors = useRef(0)
  const [attempt, setAttempt] = useState({ number: 0, failed: false })
  const local = useLocalMedia(mediaUrl)
  const info = mediaInfoQuery(api, mediaUrl)
  // A new link restarts the player, so only a new attempt asks for one.
  const remote = useQuery({
    ...info,
    queryKey: [...info.queryKey, `attempt-${attempt.number}`],
    enabled: local === null,
    staleTime: 'static',
  })

  function tryAgain(errorsSoFar: number) {
    errors.current = errorsSoFar
    setAttempt(({ number }) => ({ number: number + 1, failed: errorsSoFar >= MAX_ERRORS }))
  }

  // Changing source restarts the player, so a stream gives way to a new download only when it must.
  if (remote.data && local && !online) setAttempt({ number: attempt.number + 1, failed: false })
  const source = remote.data
    ? {
        uri: api.url(remote.data.url),
        posterUri: remote.data.posterUrl && api.url(remote.data.posterUrl),
      }
    : local
  const error = source ? null : remote.failureReason
  if (error || attempt.failed) {
    return <MediaUnavailable kind="video" error={error} onRetry={() => tryAgain(0)} />
  }
  if (!source) {
    return (
      <VideoFrame>
        <ActivityIndicator aria-label={t('Loading the video')} color={colors.onNavy} />
      </VideoFrame>
    )
  }
  return (
    <VideoScreen
      key={`${source.uri} ${attempt.number}`}
      uri={source.uri}
      posterUri={source.posterUri}
      place={place}
      stop={stop}
      onError={() => tryAgain(errors.current + 1)}
      onPlayback={(playback) => {
        if (playback.to > playback.from) errors.current = 0
        onPlayback?.(playback)
      }}
    />
  )
}
