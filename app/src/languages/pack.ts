import type { Catalogue } from '@hybrid-school/core'
import type { Locale as DateLocale } from 'date-fns/locale'

export const ENGLISH_DATES = {
  time: 'HH:mm',
  weekday: 'EEEE',
  day: 'd MMM',
  dayOfYear: 'd MMM yyyy',
  month: 'MMMM yyyy',
  shortMonth: 'MMM yyyy',
  dayAndTime: 'EEE d MMM, HH:mm',
  dayOfYearAndTime: 'EEE d MMM yyyy, HH:mm',
}

export type DateStyle = keyof typeof ENGLISH_DATES

/** All that the app needs to speak a language other than English. */
export interface LanguagePack {
  catalogue: Catalogue
  dateLocale: DateLocale
  /** The patterns that differ from English's. */
  dates: Partial<Record<DateStyle, string>>
}
