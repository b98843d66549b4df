import { useQuery } from '@tanstack/react-query'
import { mediaInfoQuery } from '../../../api/media'
import { useLocalMedia } from '../../../offline/downloads/hooks'
import { useApi } from '../../../stores/session'

/** Where to load an upload from: its download if the device has one, or else a signed link. */
export function useMediaUri(mediaUrl: string) {
  const api = useApi()
  const local = useLocalMedia(mediaUrl)
  // A new link would load the file again, so only a retry asks for one.
  const remote = useQuery({
    ...mediaInfoQuery(api, mediaUrl),
    enabled: local === null,
    staleTime: 'static',
  })
  const uri = local?.uri ?? (remote.data && api.url(remote.data.url))
  return { uri, error: uri ? null : remote.failureReason, retry: remote.refetch }
}
