import {
  counted,
  describeStatus,
  describeWhereabouts,
  joinFacts,
  type Performance,
  type Whereabouts,
} from '@hybrid-school/core'
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { format } from 'date-fns/format'
import { dayName } from '../../offline/timeWords'

/** "today", "yesterday", "Friday" for the past week, and a date before it. */
export function pastDay(instant: string, now = Date.now()) {
  const daysAgo = differenceInCalendarDays(now, instant)
  return daysAgo > 1 && daysAgo < 7 ? format(instant, 'EEEE') : dayName(Date.parse(instant), now)
}

type Standing = { status: Parameters<typeof describeStatus>[0]; lastSyncAt: string | null }

export function describeWork({ status, lastSyncAt }: Standing, now = Date.now()) {
  const day = lastSyncAt && pastDay(lastSyncAt, now)
  return describeStatus(status, day === 'today' ? `${format(lastSyncAt!, 'HH:mm')} today` : day)
}

export const describeCoverage = ({ inDifficulty, assessed, notAssessed }: Performance) =>
  joinFacts(
    `${inDifficulty} of ${assessed + notAssessed} in difficulty`,
    notAssessed > 0 && `${notAssessed} not assessed`,
  )

export const describeUnnamed = (count: number) =>
  `Not named: ${counted(count, 'student')} in groups that you do not teach.`

/** The detail of a student's row: where they are found, if the list says, above the other lines. */
export const studentLines = (student: Whereabouts, ...lines: (string | null)[]) =>
  [describeWhereabouts(student), ...lines].filter(Boolean).join('\n')
