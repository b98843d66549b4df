import { t } from '@hybrid-school/core'
import { Banner } from '../../components/ui'
import { useNoticePermission } from './hooks'

/** The system asks only once or twice, so it is asked to only when the student says so. */
export function AlertsOffer({ message }: { message: string }) {
  const { permission, ask } = useNoticePermission()
  if (permission !== 'undetermined') return null
  return (
    <Banner
      tone="accent"
      icon="notifications-outline"
      message={message}
      action={{ label: t('Turn on'), accessibilityLabel: t('Turn on notifications'), onPress: ask }}
    />
  )
}
