import type { LiveSession } from '@hybrid-school/core'
import type { SampleSchool } from '../../scripts/lib/sample-school'

export const MINUTE = 60_000

export const scheduleLiveClass = (school: SampleSchool, startsInMs: number, title = 'Ratios') =>
  school.teacher.post<LiveSession>('/live-sessions', {
    groupId: school.group.id,
    startAt: new Date(Date.now() + startsInMs).toISOString(),
    durationMin: 45,
    title,
  })

/** A moment from now, as it is typed into a date-and-time field. */
export function localTime(inMs: number) {
  const moment = new Date(Date.now() + inMs)
  return new Date(+moment - moment.getTimezoneOffset() * MINUTE).toISOString().slice(0, 16)
}

/** Made-up students and their chat, as the server would send them. */
export function crowdOf(session: LiveSession, people: number, said: number) {
  const student = (n: number) => ({ userId: `user-${n}`, displayName: `Student ${n}` })
  return {
    participants: Array.from({ length: people }, (_, n) => ({
      ...student(n),
      isStaff: false,
      handRaisedAt: null,
    })),
    messages: Array.from({ length: said }, (_, n) => ({
      ...student(n % people),
      id: `message-${n}`,
      sessionId: session.id,
      seq: n + 1,
      fromStaff: false,
      text: `Message ${n + 1}`,
      sentAt: session.startAt,
    })),
  }
}
