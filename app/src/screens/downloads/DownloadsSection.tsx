import { formatBytes, joinFacts, sum, t } from '@hybrid-school/core'
import { useQuery } from '@tanstack/react-query'
import { homeQuery, itemsOn } from '../../api/home'
import {
  CheckRow,
  EmptyNote,
  IconButton,
  Row,
  RowList,
  SectionTitle,
  Skeleton,
} from '../../components/ui'
import { useDownloadStatus, useShelf } from '../../offline/downloads/hooks'
import type { DownloadTarget } from '../../offline/downloads/records'
import { useApi } from '../../stores/session'
import { ITEM_ICONS, useOpenItem } from '../home/ItemRow'
import { DownloadControl } from './DownloadControl'
import { describeDownload, isInTransfer } from './downloadWords'
import { RowButtons } from './RowButtons'
import { TransferRow } from './TransferRow'
import { useDownloadActions } from './useDownloadActions'

/** The storage list: all that is on the device or on its way, with sizes and removal. */
export function DownloadsSection() {
  const { loaded, downloads, sizes, freeBytes, wifiOnly, automatic } = useShelf((shelf) => shelf)
  const actions = useDownloadActions()
  const home = useQuery(homeQuery(useApi())).data
  const listed = home ? itemsOn(home) : []
  const items = Object.values(downloads).map(
    ({ target }) => listed.find(({ itemId }) => itemId === target.itemId) ?? target,
  )
  const used = t('{size} used', { size: formatBytes(sum(Object.values(sizes))) })

  return (
    <>
      <SectionTitle
        title={t('Downloads')}
        note={joinFacts(
          used,
          freeBytes !== null && t('{size} free', { size: formatBytes(freeBytes) }),
        )}
      />
      {!loaded && <Skeleton rows={2} />}
      {loaded && items.length === 0 && (
        <EmptyNote
          icon="download-outline"
          title={t('Nothing on this device yet')}
          detail={
            automatic
              ? t('New work downloads by itself on Wi-Fi. Then you can study with no connection.')
              : t('On Wi-Fi, tap “Download all” on Home. Then you can study with no connection.')
          }
        />
      )}
      <RowList>
        {items.map((item) => (
          <DownloadRow key={item.itemId} item={item} />
        ))}
      </RowList>
      <RowList>
        <CheckRow
          label={t('Download new work by itself')}
          detail={t('On Wi-Fi, soonest due first. Finished work makes room when space is short.')}
          checked={automatic}
          onChange={actions.setAutomatic}
        />
        <CheckRow
          label={t('Download on Wi-Fi only')}
          detail={t('Videos and files wait for Wi-Fi. Your answers are sent on any connection.')}
          checked={wifiOnly}
          onChange={actions.setWifiOnly}
        />
      </RowList>
    </>
  )
}

function DownloadRow({ item }: { item: DownloadTarget }) {
  const open = useOpenItem()
  const status = useDownloadStatus(item)
  const actions = useDownloadActions()
  const row = { title: item.title, icon: ITEM_ICONS[item.itemType], onPress: () => open(item) }
  if (isInTransfer(status)) return <TransferRow {...row} item={item} status={status} />
  return (
    <Row
      {...row}
      detail={describeDownload(status)}
      detailColor={status.phase === 'damaged' ? 'bad' : undefined}
      action={
        <RowButtons>
          {status.phase !== 'downloaded' && <DownloadControl item={item} compact />}
          <IconButton
            plain
            color="muted"
            icon="trash-outline"
            label={t('Remove {title}', { title: item.title })}
            onPress={() => actions.remove(item)}
          />
        </RowButtons>
      }
    />
  )
}
