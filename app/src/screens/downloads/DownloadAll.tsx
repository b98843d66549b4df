import { Button, Text } from '../../components/ui'
import { useDownloadStatuses, useShelf } from '../../offline/downloads/hooks'
import type { DownloadTarget } from '../../offline/downloads/records'
import { isUnderWay, withSize } from './downloadWords'
import { useDownloadActions } from './useDownloadActions'

/** One tap for all of `items` that the device lacks, or holds an old copy of. */
export function DownloadAll({ items }: { items: DownloadTarget[] }) {
  const loaded = useShelf((shelf) => shelf.loaded)
  const statusOf = useDownloadStatuses()
  const actions = useDownloadActions()
  if (!loaded || items.length === 0) return null

  const unfinished = items
    .map((item) => ({ item, status: statusOf(item) }))
    .filter(({ status }) => status.phase !== 'downloaded')
  const wanted = unfinished.filter(({ status }) => !isUnderWay(status))
  if (wanted.length === 0) {
    return (
      <Text role="status" variant="label" color={unfinished.length ? 'muted' : 'good'}>
        {unfinished.length
          ? `${items.length - unfinished.length} of ${items.length} ready`
          : 'Ready for offline'}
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
      label={withSize('Download all', bytes)}
      onPress={() => actions.download(wanted.map(({ item }) => item))}
    />
  )
}
