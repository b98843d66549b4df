import { mediaIdOf, phrase, t } from '@hybrid-school/core'
import { useQuery } from '@tanstack/react-query'
import { useState } from 'react'
import { isOffline } from '../../../api/failure'
import { mediaInfoQuery } from '../../../api/media'
import { useLocalMedia } from '../../../offline/downloads/hooks'
import { useApi } from '../../../stores/session'
import { onDemandModule } from '../onDemandModule'
import { SoundBar } from './SoundBar'

const player = onDemandModule(() => import('./SoundPlayer'))

const CANNOT_PLAY = phrase('This sound could not be played. Try again.')
const NOT_HERE = phrase('This sound is not on this device. Play it when you have a connection.')

interface SoundProps {
  mediaUrl: string
  title: string
}

function Started({
  mediaUrl,
  title,
  tries,
  onRetry,
}: SoundProps & { tries: number; onRetry(): void }) {
  const { module, failed } = player.useModule()
  const api = useApi()
  const local = useLocalMedia(mediaUrl)
  // A new link would start the sound again, so only a new try asks for one.
  const info = mediaInfoQuery(api, mediaUrl)
  const queryKey = [...info.queryKey, `try-${tries}`]
  const remote = useQuery({ ...info, queryKey, enabled: local === null, staleTime: 'static' })
  const uri = local?.uri ?? (remote.data && api.url(remote.data.url))
  const error = uri ? null : remote.failureReason
  const broken = (
    <SoundBar
      title={title}
      problem={t(isOffline(error) ? NOT_HERE : CANNOT_PLAY)}
      onPress={onRetry}
    />
  )
  if (error || failed) return broken
  if (!module || !uri) return <SoundBar title={title} onPress={onRetry} />
  return (
    <module.SoundPlayer uri={uri}>
      {({ failed, toggle, ...state }) =>
        failed ? broken : <SoundBar {...state} title={title} onPress={toggle} />
      }
    </module.SoundPlayer>
  )
}

/** Nothing is loaded, and no player is made, until the first tap. */
export function SoundClip({ mediaUrl, title }: SoundProps) {
  const [tries, setTries] = useState(0)
  const start = () => setTries(tries + 1)
  if (tries === 0) return <SoundBar title={title} onPress={start} />
  if (!mediaIdOf(mediaUrl))
    return <SoundBar title={title} problem={t(CANNOT_PLAY)} onPress={start} />
  return <Started key={tries} {...{ mediaUrl, title, tries }} onRetry={start} />
}
