import {
  joinFacts,
  joinOpensAt,
  NOTIFICATION_HEADINGS,
  t,
  type HomeLiveSession,
  type InboxNotification,
} from '@hybrid-school/core'
import { dateWords } from '../../offline/timeWords'
import type { Notice } from '../../platform/notifier.types'

/** More than this at once, as after a week away, are shown as one. */
const MOST_SHOWN_APART = 3

export const SUMMARY_ID = 'inbox/all'

/** A date in full, since "tomorrow" goes stale in the tray. */
export function describeTime({ at, sessionId }: InboxNotification): string | undefined {
  if (!at) return undefined
  const when = dateWords(at, 'dayAndTime')
  return sessionId ? when : t('due {when}', { when })
}

export const noticeIdOf = ({ id }: InboxNotification) => `inbox/${id}`

export function noticesFor(arrived: InboxNotification[]): Notice[] {
  if (arrived.length > MOST_SHOWN_APART) {
    const title = t('{count, plural, one {# new notification} other {# new notifications}}', {
      count: arrived.length,
    })
    return [{ id: SUMMARY_ID, title, body: t('Open your inbox to read them.') }]
  }
  // Oldest first, so that a cancellation ends up above the notice that it outdates.
  return [...arrived].reverse().map((entry) => ({
    id: noticeIdOf(entry),
    title: t(NOTIFICATION_HEADINGS[entry.kind]),
    body: joinFacts(entry.title, describeTime(entry)),
  }))
}

/** One for each class, at the moment that Join turns active. A class that is moved gets a new id. */
export const remindersFor = (sessions: HomeLiveSession[]) =>
  sessions.map((session) => ({
    at: joinOpensAt(session),
    notice: {
      id: `reminder/${session.id}/${Date.parse(session.startAt)}`,
      title: t('Live class at {time}', { time: dateWords(session.startAt, 'time') }),
      body: t('{title}, with {teacher}. You can join now.', {
        title: session.title,
        teacher: session.teacherName,
      }),
    },
  }))

export const remindedSessionId = (noticeId: string) => /^reminder\/([^/]+)/.exec(noticeId)?.[1]
