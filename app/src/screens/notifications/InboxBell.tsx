import { t } from '@hybrid-school/core'
import { useNavigation } from '@react-navigation/native'
import { useQuery } from '@tanstack/react-query'
import { useDeferredValue } from 'react'
import { inboxQuery, unreadOf } from '../../api/notifications'
import { IconButton } from '../../components/ui'
import { useApi } from '../../stores/session'

export function InboxBell() {
  const navigation = useNavigation()
  const { data } = useQuery(inboxQuery(useApi()))
  // The first number to be put into words loads the language's data, which the page need not wait for.
  const count = useDeferredValue(unreadOf(data).length, 0)
  return (
    <IconButton
      icon="notifications-outline"
      label={t('Notifications')}
      count={count}
      onPress={() => navigation.navigate('Inbox')}
    />
  )
}
