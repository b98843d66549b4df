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
