import { t } from '@hybrid-school/core'
import { IconButton, ProgressBar, Row, type RowProps } from '../../components/ui'
import type { DownloadTarget } from '../../offline/downloads/records'
import type { DownloadStatus } from '../../offline/downloads/status'
import { describeDownload, isUnderWay, percentStored } from './downloadWords'
import { RowButtons } from './RowButtons'
import { useDownloadActions } from './useDownloadActions'

interface TransferRowProps extends Pick<RowProps, 'title' | 'icon' | 'onPress'> {
  item: DownloadTarget
  status: DownloadStatus
}

/** An unfinished download, with its progress and its buttons. */
export function TransferRow({ item, status, ...row }: TransferRowProps) {
  const actions = useDownloadActions()
  const { title } = item
  const failed = status.phase === 'failed'
  const main = isUnderWay(status)
    ? ({
        icon: 'pause-circle-outline',
        label: t('Pause downloading {title}', { title }),
        onPress: () => actions.pause(item),
      } as const)
    : ({
        icon: failed ? 'refresh-outline' : 'play-circle-outline',
        label: failed
          ? t('Retry downloading {title}', { title })
          : t('Resume downloading {title}', { title }),
        onPress: () => actions.download([item]),
      } as const)
  return (
    <Row
      {...row}
      detail={describeDownload(status)}
      detailColor={failed ? 'bad' : undefined}
      action={
        <RowButtons>
          <IconButton plain color="accentText" {...main} />
          <IconButton
            plain
            color="muted"
            icon="close-outline"
            label={t('Cancel downloading {title}', { title })}
            onPress={() => actions.cancel(item)}
          />
        </RowButtons>
      }
    >
      {!failed && (
        <ProgressBar percent={percentStored(status)} label={t('Download of {title}', { title })} />
      )}
    </Row>
  )
}
