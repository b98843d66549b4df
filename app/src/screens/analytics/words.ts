import {
  describeStatus,
  describeWhereabouts,
  joinFacts,
  t,
  type Performance,
  type PracticeCounts,
  type Whereabouts,
} from '@hybrid-school/core'
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { isSameDay } from 'date-fns/isSameDay'
import { dateWords, dayName } from '../../offline/timeWords'

/** "today", "yesterday", "Friday" for the past week, and a date before it. */
export function pastDay(instant: string, now = Date.now()) {
  const daysAgo = differenceInCalendarDays(now, instant)
  return daysAgo > 1 && daysAgo < 7
    ? dateWords(instant, 'weekday')
    : dayName(Date.parse(instant), now)
}

const syncTime = (instant: string, now: number) =>
  isSameDay(instant, now)
    ? t('{time} today', { time: dateWords(instant, 'time') })
    : pastDay(instant, now)

type Standing = { status: Parameters<typeof describeStatus>[0]; lastSyncAt: string | null }

export function describeWork({ status, lastSyncAt }: Standing, now = Date.now()) {
  return describeStatus(status, lastSyncAt && syncTime(lastSyncAt, now))
}

export const describeCoverage = ({ inDifficulty, assessed, notAssessed }: Performance) =>
  joinFacts(
    t('{inDifficulty} of {students} in difficulty', {
      inDifficulty,
      students: assessed + notAssessed,
    }),
    notAssessed > 0 && t('{count} not assessed', { count: notAssessed }),
  )

export const describeUnnamed = (count: number) =>
  t(
    'Not named: {count, plural, one {{count} student} other {{count} students}} in groups that you do not teach.',
    { count },
  )

/** The detail of a student's row: where they are found, if the list says, above the other lines. */
export const studentLines = (student: Whereabouts, ...lines: (string | null)[]) =>
  [describeWhereabouts(student), ...lines].filter(Boolean).join('\n')

export const describePractised = ({ right, answered }: PracticeCounts) =>
  t('{right} of {answered} right', { right, answered })
