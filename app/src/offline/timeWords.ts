import { libraryWords, t } from '@hybrid-school/core'
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { format } from 'date-fns/format'
import { isSameYear } from 'date-fns/isSameYear'
import { currentPack } from '../languages'
import { ENGLISH_DATES, type DateStyle } from '../languages/pack'

/** A date or time for people to read. `format` itself is only for those that programs read. */
export function dateWords(moment: Date | number | string, style: DateStyle) {
  const pack = currentPack()
  const pattern = pack?.dates[style] ?? ENGLISH_DATES[style]
  return libraryWords(format(moment, pattern, { locale: pack?.dateLocale }))
}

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
