import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { format } from 'date-fns/format'
import { isSameYear } from 'date-fns/isSameYear'

/** "today", "tomorrow", "Friday" for the coming week, and a date beyond it. */
export function dayName(moment: number, now: number): string {
  const days = differenceInCalendarDays(moment, now)
  if (days === 0) return 'today'
  if (days === 1) return 'tomorrow'
  if (days === -1) return 'yesterday'
  if (days > 1 && days < 7) return format(moment, 'EEEE')
  return format(moment, isSameYear(moment, now) ? 'd MMM' : 'd MMM yyyy')
}

export const dayAndTime = (moment: number, now: number) =>
  `${dayName(moment, now)}, ${format(moment, 'HH:mm')}`
