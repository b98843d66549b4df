import { t, type AnalyticsParams } from '@hybrid-school/core'
import { endOfMonth } from 'date-fns/endOfMonth'
import { format } from 'date-fns/format'
import { parseISO } from 'date-fns/parseISO'
import { subDays } from 'date-fns/subDays'
import { ALL_TIME, type Selection } from '../../api/analytics'
import { dateWords } from '../../offline/timeWords'

export interface FilterParams {
  subject?: string
  testId?: string
  /**
   * "all", a term as "term_ID", a number of days up to today, such as "30", or a run of months,
   * such as "2026-09_2026-12". With none, the view opens on the current term.
   */
  period?: string
  /** The id of an earlier term to compare with. */
  compare?: string
}

/** A view as its web address holds it. */
export type ViewParams = AnalyticsParams & FilterParams

/** One question of a test, among the students of a view. */
export type QuestionParams = ViewParams & { ofTest: string; questionId: string }

/** Whom remedial work is offered to, if not a view's own students with those in difficulty ticked. */
export interface Offer {
  /** Those who were given this class. */
  classId?: string
  /** Those who gave this answer to this question, all ticked. */
  ofTest?: string
  questionId?: string
  answer?: string
  /** Those who practised the topic, with the struggling ticked. */
  practice?: 'yes'
}

export const termPeriod = (termId: string) => `term_${termId}`

export const termIdOf = (period = '') => /^term_(.+)$/.exec(period)?.[1]

export const monthsPeriod = (first: string, last = first) => `${first}_${last}`

export function monthsOf(period = '') {
  const [, first, last] = /^(\d{4}-(?:0[1-9]|1[0-2]))_(\d{4}-(?:0[1-9]|1[0-2]))$/.exec(period) ?? []
  return first && last ? { first, last } : undefined
}

const daysOf = (period = '') => (/^[1-9]\d{0,3}$/.test(period) ? Number(period) : undefined)

export const monthName = (month: string, style: 'month' | 'shortMonth' = 'month') =>
  dateWords(parseISO(month), style)

export function describePeriod(period?: string) {
  const days = daysOf(period)
  if (days) return t('Last {days} days', { days })
  const months = monthsOf(period)
  if (!months) return t('All time')
  const first = monthName(months.first, 'shortMonth')
  const last = monthName(months.last, 'shortMonth')
  return first === last
    ? first
    : t(/* translators: a run of months */ '{first} to {last}', { first, last })
}

/** Whole days, so that the same period is the same request all day long. */
function datesOf(period: string | undefined, now: number) {
  const termId = period === ALL_TIME ? period : termIdOf(period)
  if (termId) return { termId }
  const day = (date: Date) => format(date, 'yyyy-MM-dd')
  const days = daysOf(period)
  if (days) return { from: day(subDays(now, days - 1)) }
  const months = monthsOf(period)
  return months && { from: `${months.first}-01`, to: day(endOfMonth(parseISO(months.last))) }
}

export const selectionOf = (
  { scope, scopeId, subject, testId, period, compare }: ViewParams,
  now = Date.now(),
): Selection => ({
  scope,
  scopeId,
  subject,
  testId,
  compareTermId: compare,
  ...datesOf(period, now),
})

export const isFiltered = ({ subject, testId, period, compare }: FilterParams) =>
  Boolean(subject || testId || period || compare)

export const NO_FILTER: FilterParams = {
  subject: undefined,
  testId: undefined,
  period: undefined,
  compare: undefined,
}

/** One test's results, in one group or everywhere. */
export const viewOfTest = (testId: string, groupId?: string, termId?: string): ViewParams => ({
  ...(groupId ? { scope: 'group', scopeId: groupId, testId } : { scope: 'test', scopeId: testId }),
  period: termId && termPeriod(termId),
})

export const groupIdOf = ({ scope, scopeId }: AnalyticsParams) =>
  scope === 'group' ? scopeId : undefined
