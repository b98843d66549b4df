import { MINUTE_MS, type InboxNotification } from '@hybrid-school/core'
import { useNavigation } from '@react-navigation/native'
import { useQuery, useQueryClient } from '@tanstack/react-query'
import { useEffect, useEffectEvent, useRef, useState } from 'react'
import { homeQuery } from '../../api/home'
import { addNotification, inboxQuery, noteUnreadCount, unreadOf } from '../../api/notifications'
import { useStudentWork } from '../../offline/StudentWorkProvider'
import { noticesOf, type Notices } from '../../stores/notices'
import { useAccount, useApi } from '../../stores/session'
import { useSocket } from '../../stores/socket'
import { useSessionNews } from '../live/useSessionNews'
import { useNoticePermission, useOpenNotification } from './hooks'
import { noticeIdOf, noticesFor, remindedSessionId, remindersFor, SUMMARY_ID } from './noticeModel'

/** Phones that are told at the same moment ask for their Home over this long. */
const SPREAD_MS = 3_000
const RECENT_MS = 60_000
/** For a network that lets no WebSocket through. */
const POLL_MS = 2 * MINUTE_MS

/** Keeps a student's inbox, the system's notifications and the reminders up to date. */
export function KeepInformed() {
  const { key } = useAccount()
  const [notices] = useState(() => noticesOf(key))
  const allowed = useNoticePermission().permission === 'granted'
  const inbox = useListenedInbox()
  useArrivals(inbox, notices, allowed)
  useReminders(inbox, notices, allowed)
  useTaps(inbox, notices)
  useSessionNews()
  return null
}

function useListenedInbox() {
  const socket = useSocket()
  const queries = useQueryClient()
  const [connected, setConnected] = useState(false)
  useEffect(
    () =>
      socket.listen((event) => {
        if (event.type === 'connected') setConnected(true)
        if (event.type === 'disconnected') setConnected(false)
        if (event.type === 'notification') addNotification(queries, event.notification)
        if (event.type === 'inbox') noteUnreadCount(queries, event.unread)
      }),
    [socket, queries],
  )
  return useQuery({ ...inboxQuery(useApi()), refetchInterval: !connected && POLL_MS }).data
}

type Inbox = InboxNotification[] | undefined

/** Whatever joins the inbox has just arrived. In the first one that we see, only its age can tell. */
function useArrivals(inbox: Inbox, notices: Notices, allowed: boolean) {
  const api = useApi()
  const queries = useQueryClient()
  const { clock } = useStudentWork()
  const known = useRef<Set<string>>(undefined)

  useEffect(() => {
    if (!inbox) return
    const unread = unreadOf(inbox)
    const arrived = unread.filter(({ id, createdAt }) =>
      known.current ? !known.current.has(id) : clock.now() - Date.parse(createdAt) < RECENT_MS,
    )
    known.current = new Set(inbox.map(({ id }) => id))
    if (arrived.length > 0) {
      const { queryKey } = homeQuery(api)
      setTimeout(() => void queries.invalidateQueries({ queryKey }), Math.random() * SPREAD_MS)
    }
    if (!allowed) return
    const kept = new Set(unread.length > 0 ? [SUMMARY_ID, ...unread.map(noticeIdOf)] : [])
    notices.withdraw((id) => id.startsWith('inbox/') && !kept.has(id))
    noticesFor(arrived).forEach((notice) => notices.post(notice))
    notices.setBadge(unread.length)
  }, [inbox, notices, allowed, api, queries, clock])
}

/** A class that was deleted with its group has no id any more. */
const isAbout = (
  { sessionId, title, at }: InboxNotification,
  session: { id: string; title: string; startAt: string },
) => (sessionId ? sessionId === session.id : title === session.title && at === session.startAt)

function useReminders(inbox: Inbox, notices: Notices, allowed: boolean) {
  const { clock } = useStudentWork()
  const sessions = useQuery(homeQuery(useApi())).data?.live

  useEffect(() => {
    if (!sessions || !allowed) return
    // The inbox hears of a cancellation first, and the connection may go before Home does.
    const cancelled = inbox?.filter(({ kind }) => kind === 'live_cancelled') ?? []
    const reminders = remindersFor(
      sessions.filter((session) => !cancelled.some((entry) => isAbout(entry, session))),
    )
    const wanted = new Set(reminders.map(({ notice }) => notice.id))
    notices.withdraw((id) => !!remindedSessionId(id) && !wanted.has(id))
    const now = clock.now()
    for (const { at, notice } of reminders) if (at > now) notices.post(notice, at - now)
  }, [sessions, inbox, notices, allowed, clock])
}

function useTaps(inbox: Inbox, notices: Notices) {
  const navigation = useNavigation()
  const openNotification = useOpenNotification()
  const open = useEffectEvent((noticeId: string) => {
    const sessionId = remindedSessionId(noticeId)
    const entry = inbox?.find((candidate) => noticeIdOf(candidate) === noticeId)
    if (sessionId) navigation.navigate('LiveRoom', { sessionId }, { pop: true })
    else if (entry) openNotification(entry)
    else navigation.navigate('Inbox')
  })
  useEffect(() => notices.onTap((id) => open(id)), [notices])
}
