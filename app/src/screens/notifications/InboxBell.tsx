import { t } from '@hybrid-school/core'
import { useNavigation } from '@react-navigation/native'
import { useQuery } from '@tanstack/react-query'
import { inboxQuery, unreadOf } from '../../api/notifications'
import { IconButton } from '../../components/ui'
import { useApi } from '../../stores/session'

export function InboxBell() {
  const navigation = useNavigation()
  const { data } = useQuery(inboxQuery(useApi()))
  return (
    <IconButton
      icon="notifications-outline"
      label={t('Notifications')}
      count={unreadOf(data).length}
      onPress={() => navigation.navigate('Inbox')}
    />
  )
}
