import { t, type MediaKind } from '@hybrid-school/core'
import { failureMessage, isOffline, OFFLINE_MESSAGE } from '../../api/failure'
import { EmptyNote } from '../ui'

interface MediaUnavailableProps {
  kind: MediaKind
  error: unknown
  onRetry(): void
}

/** Stands in for a video or file that is neither on the device nor to be had from the server. */
export function MediaUnavailable({ kind, error, onRetry }: MediaUnavailableProps) {
  const action = { label: t('Retry'), variant: 'secondary', onPress: onRetry } as const
  return isOffline(error) ? (
    <EmptyNote
      icon="cloud-offline-outline"
      tone="waiting"
      title={t(OFFLINE_MESSAGE)}
      detail={t(
        '{kind, select, video {This video is not on this device.} other {This file is not on this device.}} Download the class when you have a connection.',
        { kind },
      )}
      action={action}
    />
  ) : (
    <EmptyNote
      icon="alert-circle-outline"
      tone="bad"
      title={t(
        '{kind, select, video {This video could not be opened} other {This file could not be opened}}',
        { kind },
      )}
      detail={error ? failureMessage(error) : t('This device may not support its format.')}
      action={action}
    />
  )
}

export const NoMediaYet = ({ kind }: { kind: MediaKind }) => (
  <EmptyNote
    icon="cloud-upload-outline"
    tone="neutral"
    title={t(
      '{kind, select, video {No video has been added yet} other {No file has been added yet}}',
      { kind },
    )}
  />
)
