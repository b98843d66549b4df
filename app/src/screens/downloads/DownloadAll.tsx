import { t } from '@hybrid-school/core'
import { Button, Text } from '../../components/ui'
import { useDownloadStatuses, useShelf } from '../../offline/downloads/hooks'
import type { DownloadTarget } from '../../offline/downloads/records'
import { useAppStored } from '../../offline/useAppStored'
import type { ColorName } from '../../theme'
import { isUnderWay, withSize } from './downloadWords'
import { useDownloadActions } from './useDownloadActions'

/** Downloads are of no use at home unless the app itself starts there. */
function readiness(ready: number, all: number, appStored?: boolean): [string, ColorName] {
  if (ready < all) return [t('{ready} of {all} ready', { ready, all }), 'muted']
  if (appStored === undefined) return [t('Almost ready. Stay connected'), 'muted']
  return appStored
    ? [t('Ready for offline'), 'good']
    : [t('Downloaded. Keep this tab open'), 'waiting']
}

/** One tap for all of `items` that the device lacks, or holds an old copy of. */
export function DownloadAll({ items }: { items: DownloadTarget[] }) {
  const loaded = useShelf((shelf) => shelf.loaded)
  const statusOf = useDownloadStatuses()
  const actions = useDownloadActions()
  const appStored = useAppStored()
  if (!loaded || items.length === 0) return null

  const unfinished = items
    .map((item) => ({ item, status: statusOf(item) }))
    .filter(({ status }) => status.phase !== 'downloaded')
  const wanted = unfinished.filter(({ status }) => !isUnderWay(status))
  if (wanted.length === 0) {
    const [words, color] = readiness(items.length - unfinished.length, items.length, appStored)
    return (
      <Text role="status" variant="label" color={color}>
        {words}
      </Text>
    )
  }

  // What an update will fetch is not known until it starts, so it counts by how much the class grew.
  const bytes = wanted.reduce(
    (sum, { item, status }) => sum + Math.max(0, (item.mediaBytes ?? 0) - status.storedBytes),
    0,
  )
  return (
    <Button
      variant="link"
      icon="download-outline"
      label={withSize(t('Download all'), bytes)}
      onPress={() => actions.download(wanted.map(({ item }) => item))}
    />
  )
}
