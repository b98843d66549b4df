import { formatBytes } from '@hybrid-school/core'
import { StyleSheet, View } from 'react-native'
import { Badge, Button, Icon, RowList, Tappable, Text, type IconName } from '../../components/ui'
import { useDownloadStatus, useShelf } from '../../offline/downloads/hooks'
import type { DownloadTarget } from '../../offline/downloads/records'
import type { DownloadStatus } from '../../offline/downloads/status'
import { colors, sizes } from '../../theme'
import {
  describeDownload,
  isInTransfer,
  isUnderWay,
  percentStored,
  withSize,
} from './downloadWords'
import { TransferRow } from './TransferRow'
import { useDownloadActions } from './useDownloadActions'

interface DownloadControlProps {
  item: DownloadTarget
  /** One small button, for the end of a row. */
  compact?: boolean
}

export function DownloadControl({ item, compact }: DownloadControlProps) {
  const loaded = useShelf((shelf) => shelf.loaded)
  const status = useDownloadStatus(item)
  const actions = useDownloadActions()
  if (!loaded) return null
  if (status.phase === 'downloaded')
    return <Badge label="Downloaded" tone="good" icon="checkmark" />

  if (compact) {
    const { icon, caption, verb } = compactLook(status)
    const color = status.phase === 'failed' || status.phase === 'damaged' ? 'bad' : 'accentText'
    return (
      <Tappable
        aria-label={`${verb} ${item.title}. ${describeDownload(status)}`}
        onPress={() => (isUnderWay(status) ? actions.pause(item) : actions.download([item]))}
        style={styles.compact}
      >
        <Icon name={icon} size={22} color={colors[color]} />
        {!!caption && (
          <Text variant="label" color={color} maxFontSizeMultiplier={1.2}>
            {caption}
          </Text>
        )}
      </Tappable>
    )
  }

  if (isInTransfer(status)) {
    return (
      <View style={styles.wide}>
        <RowList>
          <TransferRow title="For offline use" item={item} status={status} />
        </RowList>
      </View>
    )
  }
  const label =
    status.phase === 'outdated'
      ? 'Update'
      : withSize(
          status.phase === 'damaged' ? 'Download again' : 'Download',
          status.totalBytes - status.storedBytes,
        )
  return (
    <Button
      variant="link"
      icon={status.phase === 'outdated' ? 'sync-outline' : 'download-outline'}
      label={label}
      onPress={() => actions.download([item])}
    />
  )
}

/** The control as a `Row`'s props. Once it is only a badge, it may go under a narrow row's title. */
export function useRowDownload(item: DownloadTarget) {
  const control = <DownloadControl item={item} compact />
  const isBadge = useDownloadStatus(item).phase === 'downloaded'
  return isBadge ? { trailing: control } : { action: control }
}

function compactLook(status: DownloadStatus): { icon: IconName; caption: string; verb: string } {
  const percent = `${percentStored(status)}%`
  const pause = 'Pause downloading'
  switch (status.phase) {
    case 'fetching':
      return { icon: 'pause-circle-outline', caption: percent, verb: pause }
    case 'waitingForWifi':
      return { icon: 'wifi-outline', caption: 'Waiting', verb: pause }
    case 'queued':
    case 'waitingForConnection':
    case 'waitingForSignIn':
      return { icon: 'time-outline', caption: 'Waiting', verb: pause }
    case 'paused':
      return { icon: 'play-circle-outline', caption: percent, verb: 'Resume downloading' }
    case 'failed':
      return { icon: 'alert-circle-outline', caption: 'Retry', verb: 'Retry downloading' }
    case 'damaged':
      return { icon: 'download-outline', caption: 'Repair', verb: 'Repair' }
    case 'outdated':
      return { icon: 'sync-outline', caption: 'Update', verb: 'Update' }
    default: {
      const caption = status.totalBytes > 0 ? formatBytes(status.totalBytes) : ''
      return { icon: 'download-outline', caption, verb: 'Download' }
    }
  }
}

const styles = StyleSheet.create({
  compact: {
    minWidth: sizes.touch,
    minHeight: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
  wide: { width: '100%' },
})
