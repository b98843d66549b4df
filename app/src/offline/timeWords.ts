import { libraryWords, t } from '@hybrid-school/core'
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { format } from 'date-fns/format'
import { isSameYear } from 'date-fns/isSameYear'

const PATTERNS = {
  time: 'HH:mm',
  weekday: 'EEEE',
  day: 'd MMM',
  dayOfYear: 'd MMM yyyy',
  fullDay: 'EEEE d MMMM',
  month: 'MMMM yyyy',
  shortMonth: 'MMM yyyy',
  dayAndTime: 'EEE d MMM, HH:mm',
  dayOfYearAndTime: 'EEE d MMM yyyy, HH:mm',
}

export type DateStyle = keyof typeof PATTERNS

/** A date or time for people to read. `format` itself is only for those that programs read. */
export const dateWords = (moment: Date | number | string, style: DateStyle) =>
  libraryWords(format(moment, PATTERNS[style]))

/** "today", "tomorrow", "Friday" for the coming week, and a date beyond it. */
export function dayName(moment: number, now: number): string {
  const days = differenceInCalendarDays(moment, now)
  if (days === 0) return t(/* translators: inside a sentence */ 'today')
  if (days === 1) return t(/* translators: inside a sentence */ 'tomorrow')
  if (days === -1) return t(/* translators: inside a sentence */ 'yesterday')
  if (days > 1 && days < 7) return dateWords(moment, 'weekday')
  return dateWords(moment, isSameYear(moment, now) ? 'day' : 'dayOfYear')
}

export const dayAndTime = (moment: number, now: number) =>
  t('{day}, {time}', { day: dayName(moment, now), time: dateWords(moment, 'time') })
