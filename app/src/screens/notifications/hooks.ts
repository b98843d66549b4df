import type { InboxNotification } from '@hybrid-school/core'
import { useNavigation } from '@react-navigation/native'
import { useQuery, useQueryClient } from '@tanstack/react-query'
import { markRead } from '../../api/notifications'
import { notifier } from '../../platform/notifier'
import { useApi } from '../../stores/session'
import { useOpenItem } from '../home/ItemRow'

/** Read again whenever the app comes to the front, as it does after the system's settings. */
export function useNoticePermission() {
  const { data, refetch } = useQuery({
    queryKey: ['notice-permission'],
    queryFn: () => notifier.permission(),
    networkMode: 'always',
    staleTime: 0,
    meta: { persist: false },
  })
  const ask = () => void notifier.requestPermission().then(() => refetch(), console.warn)
  return { permission: data, ask }
}

export function useOpenNotification() {
  const api = useApi()
  const queries = useQueryClient()
  const navigation = useNavigation()
  const openItem = useOpenItem()
  return ({ id, kind, read, sessionId, itemType, itemId }: InboxNotification) => {
    if (!read) markRead(api, queries, [id])
    if (sessionId) navigation.navigate('LiveRoom', { sessionId }, { pop: true })
    else if (kind === 'work_recovered') navigation.navigate('RecoveredWork')
    else if (itemType && itemId && kind !== 'work_withdrawn') openItem({ itemType, itemId })
  }
}
