import { TZDate } from '@date-fns/tz'
import { DAY_MS, type MonthFinder } from '@hybrid-school/core'
import { LRUCache } from 'lru-cache'

/** The first moment, in a time zone, of a date such as 2027-03-01 or of a day after it. */
export function startOfDay(date: string, timeZone: string, daysLater = 0) {
  const day = new Date(Date.parse(date) + daysLater * DAY_MS)
  return new TZDate(day.getUTCFullYear(), day.getUTCMonth(), day.getUTCDate(), timeZone).getTime()
}

/** The date, such as 2027-03-01, of a moment in a time zone. */
export const dateIn = (timeZone: string, epochMs: number) =>
  new TZDate(epochMs, timeZone).toISOString().slice(0, 10)

/** It remembers each day, because making a date for each of a network's results is slow. */
function monthFinder(timeZone: string): MonthFinder {
  const days = new Map<number, { month: number; endsAt: number }>()
  return (epochMs) => {
    const day = Math.floor(epochMs / DAY_MS)
    let found = days.get(day)
    if (!found) {
      const date = new TZDate(day * DAY_MS, timeZone)
      const [year, month] = [date.getFullYear(), date.getMonth()]
      const endsAt = new TZDate(year, month + 1, 1, timeZone).getTime()
      days.set(day, (found = { month: year * 12 + month, endsAt }))
    }
    return epochMs < found.endsAt ? found.month : found.month + 1
  }
}

const finders = new LRUCache<string, MonthFinder>({ max: 50, memoMethod: monthFinder })

export const monthsIn = (timeZone: string) => finders.memo(timeZone)
