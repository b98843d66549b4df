import { formatBytes, t } from '@hybrid-school/core'
import { StyleSheet, View } from 'react-native'
import {
  Badge,
  Button,
  controlName,
  Icon,
  RowList,
  Tappable,
  Text,
  type IconName,
} from '../../components/ui'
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
    return <Badge label={t('Downloaded')} tone="good" icon="checkmark" />

  if (compact) {
    const { icon, caption, action } = compactLook(item, status)
    const color = status.phase === 'failed' || status.phase === 'damaged' ? 'bad' : 'accentText'
    return (
      <Tappable
        aria-label={controlName(
          caption,
          t('{action}. {status}', { action, status: describeDownload(status) }),
        )}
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
          <TransferRow title={t('For offline use')} item={item} status={status} />
        </RowList>
      </View>
    )
  }
  const label =
    status.phase === 'outdated'
      ? t(/* translators: a verb */ 'Update')
      : withSize(
          status.phase === 'damaged'
            ? t('Download again')
            : t(/* translators: a verb */ 'Download'),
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

function compactLook(
  { title }: DownloadTarget,
  status: DownloadStatus,
): { icon: IconName; caption: string; action: string } {
  const percent = `${percentStored(status)}%`
  const pause = t('Pause downloading {title}', { title })
  switch (status.phase) {
    case 'fetching':
      return { icon: 'pause-circle-outline', caption: percent, action: pause }
    case 'waitingForWifi':
      return { icon: 'wifi-outline', caption: t('Waiting'), action: pause }
    case 'queued':
    case 'waitingForConnection':
    case 'waitingForSignIn':
      return { icon: 'time-outline', caption: t('Waiting'), action: pause }
    case 'paused':
      return {
        icon: 'play-circle-outline',
        caption: percent,
        action: t('Resume downloading {title}', { title }),
      }
    case 'failed':
      return {
        icon: 'alert-circle-outline',
        caption: t('Retry'),
        action: t('Retry downloading {title}', { title }),
      }
    case 'damaged':
      return {
        icon: 'download-outline',
        caption: t(/* translators: a verb */ 'Repair'),
        action: t('Repair {title}', { title }),
      }
    case 'outdated':
      return {
        icon: 'sync-outline',
        caption: t(/* translators: a verb */ 'Update'),
        action: t('Update {title}', { title }),
      }
    default: {
      const caption = status.totalBytes > 0 ? formatBytes(status.totalBytes) : ''
      return { icon: 'download-outline', caption, action: t('Download {title}', { title }) }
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
