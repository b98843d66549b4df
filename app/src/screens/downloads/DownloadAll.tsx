import { t } from '@hybrid-school/core'
import { Button } from '../../components/ui'
import { useDownloadStatuses, useShelf } from '../../offline/downloads/hooks'
import type { DownloadTarget } from '../../offline/downloads/records'
import { isUnderWay, withSize } from './downloadWords'
import { useDownloadActions } from './useDownloadActions'

/** One tap for all of `items` that the device lacks, or holds an old copy of. */
export function DownloadAll({ items }: { items: DownloadTarget[] }) {
  const loaded = useShelf((shelf) => shelf.loaded)
  const statusOf = useDownloadStatuses()
  const actions = useDownloadActions()
  const wanted = items
    .map((item) => ({ item, status: statusOf(item) }))
    .filter(({ status }) => status.phase !== 'downloaded' && !isUnderWay(status))
  if (!loaded || wanted.length === 0) return null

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
