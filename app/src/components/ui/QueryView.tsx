import { t } from '@hybrid-school/core'
import type { UseQueryResult } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { useOnline } from '../../api/connectivity'
import { failureMessage, isGone, isOffline, OFFLINE_MESSAGE } from '../../api/failure'
import { Banner } from './Banner'
import { EmptyNote } from './EmptyNote'
import { Skeleton } from './Skeleton'

interface QueryViewProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error' | 'isPaused' | 'isFetching'> & {
    refetch: () => unknown
  }
  /** Shows "You are offline." even over a saved copy, for what is of no use without the server. */
  needsConnection?: boolean
  skeleton?: ReactNode
  children: (data: Data) => ReactNode
}

/** A query as a skeleton, an error with Retry, "You are offline." or its content. */
export function QueryView<Data>({
  query,
  needsConnection,
  skeleton = <Skeleton />,
  children,
}: QueryViewProps<Data>) {
  const online = useOnline()
  const { data, error } = query
  const retry = { label: t('Retry'), busy: query.isFetching, onPress: () => void query.refetch() }

  if (isGone(error)) {
    return (
      <EmptyNote
        icon="lock-closed-outline"
        tone="neutral"
        title={t('This is not available.')}
        detail={failureMessage(error)}
      />
    )
  }
  if (data !== undefined && (online || !needsConnection)) {
    const outdated = error && online && !isOffline(error)
    return (
      <>
        {outdated && (
          <Banner
            message={t('This could not be updated, so it may be out of date.')}
            action={retry}
          />
        )}
        {children(data)}
      </>
    )
  }
  if (!online || query.isPaused || isOffline(error)) return <OfflineNote onRetry={retry.onPress} />
  if (!error) return skeleton
  return (
    <EmptyNote
      icon="alert-circle-outline"
      tone="bad"
      title={t('This did not load.')}
      detail={failureMessage(error)}
      action={retry}
    />
  )
}

export function OfflineNote({ onRetry }: { onRetry?: () => void }) {
  return (
    <EmptyNote
      icon="cloud-offline-outline"
      tone="waiting"
      title={t(OFFLINE_MESSAGE)}
      detail={t('This needs a connection. It loads by itself when you are back online.')}
      action={onRetry && { label: t('Retry'), variant: 'secondary', onPress: onRetry }}
    />
  )
}

/** The amber line over saved content. It draws nothing while online. */
export function OfflineBanner({
  message = t('Offline. This is the last saved copy.'),
}: {
  message?: string
}) {
  return useOnline() ? null : <Banner icon="cloud-offline-outline" message={message} />
}
