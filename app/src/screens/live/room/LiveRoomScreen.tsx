import { canJoin, isOver, liveStateAt, t, type LiveSession } from '@hybrid-school/core'
import { useIsFocused } from '@react-navigation/native'
import { useQuery } from '@tanstack/react-query'
import { useEffect, useEffectEvent, useRef } from 'react'
import { isGone } from '../../../api/failure'
import { liveSessionQuery } from '../../../api/live'
import { EmptyNote, IconButton, Inline, Page, QueryView, toast } from '../../../components/ui'
import type { ScreenProps } from '../../../navigation/types'
import { useAccount, useApi } from '../../../stores/session'
import { useServerNow, useSessionActions } from '../hooks'
import { LessonRecord } from '../LessonRecord'
import { LinkedClassButton } from '../LinkedClassButton'
import { openingWords, sessionTiming } from '../sessionWords'
import { useSessionNews } from '../useSessionNews'
import { OpenRoom } from './OpenRoom'

/** For a page that waits, on a network that lets no WebSocket through or after a drop. */
const ASK_AGAIN_MS = 20_000

export function LiveRoomScreen({ route, navigation }: ScreenProps<'LiveRoom'>) {
  const now = useServerNow()
  const isStaff = useAccount().membership.role !== 'student'
  const query = useQuery({
    ...liveSessionQuery(useApi(), route.params.sessionId),
    refetchInterval: ({ state: { data } }) =>
      data?.state === 'scheduled' && !canJoin(data, now) && ASK_AGAIN_MS,
  })
  useSessionNews()
  const session = query.data && { ...query.data, state: liveStateAt(query.data, now) }
  const leave = () => navigation.popTo('Tabs', { screen: isStaff ? 'Dashboard' : 'Home' })

  const open = !!session && !isGone(query.error) && canJoin(session, now)
  const underWay = session?.state === 'scheduled' || session?.state === 'live'
  useLeaveAtEnd(session, leave)
  return (
    <Page
      back={leave}
      title={session?.title ?? t('Live class')}
      eyebrow={underWay ? sessionTiming(session, now) : session?.groupName}
      action={
        <Inline>
          <LinkedClassButton session={session} />
          {isStaff && session?.state === 'scheduled' && (
            <>
              <IconButton
                icon="time-outline"
                label={t('Move this class')}
                onPress={() => navigation.navigate('ScheduleLive', { sessionId: session.id })}
              />
              <CancelButton session={session} />
            </>
          )}
        </Inline>
      }
      scroll={!open}
      narrow={!open}
    >
      {open ? (
        <OpenRoom key={session.id} session={session} now={now} />
      ) : isStaff && session?.state === 'ended' && !isGone(query.error) ? (
        <LessonRecord sessionId={session.id} />
      ) : (
        <QueryView query={{ ...query, data: session }} needsConnection>
          {(closed) => (
            <EmptyNote
              {...closedLook(closed, now)}
              action={{
                label: isStaff ? t('Back to Dashboard') : t('Back to Home'),
                onPress: leave,
              }}
            />
          )}
        </QueryView>
      )}
    </Page>
  )
}

/** Leads whoever saw the class live out of its room when it ends, and tells them why. */
function useLeaveAtEnd(session: LiveSession | undefined, leave: () => void) {
  const state = session?.state
  const inFront = useIsFocused()
  const wasLive = useRef(false)
  const onEnd = useEffectEvent(() => {
    toast(t('This class has ended.'))
    if (inFront) leave()
  })
  useEffect(() => {
    if (wasLive.current && state && isOver(state)) onEnd()
    wasLive.current = state === 'live'
  }, [state])
}

function closedLook(session: LiveSession, now: number) {
  if (session.state === 'cancelled') {
    return {
      icon: 'videocam-off-outline',
      tone: 'bad',
      title: t('This class was cancelled.'),
    } as const
  }
  if (session.state === 'ended') {
    return { icon: 'checkmark-outline', tone: 'good', title: t('This class has ended.') } as const
  }
  return {
    icon: 'time-outline',
    title: t('The room opens {when}.', { when: openingWords(session, now) }),
    detail: t('{group}, with {teacher}.', {
      group: session.groupName,
      teacher: session.teacherName,
    }),
  } as const
}

function CancelButton({ session }: { session: LiveSession }) {
  const { cancel, busy } = useSessionActions(session)
  return (
    <IconButton
      icon="trash-outline"
      label={t('Cancel this class')}
      disabled={busy}
      onPress={cancel}
    />
  )
}
