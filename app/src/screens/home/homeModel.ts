import {
  formatPercent,
  isOverdue,
  isTestClosed,
  joinFacts,
  progressPercent,
  t,
  toEpochOrNull,
  windowOf,
  type Home,
  type HomeItem,
} from '@hybrid-school/core'
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { classWork, testWork } from '../../offline/overlay'
import type { WorkRecords } from '../../offline/records'
import { dayAndTime, dayName } from '../../offline/timeWords'

/** An item as the student left it on this device, which may be further than the server knows. */
export interface HomeEntry {
  item: HomeItem
  finished: boolean
  /** Past its due date and unfinished. */
  late: boolean
  closed: boolean
  detail: string
  /** Of a class that is under way. */
  percent?: number
}

function due(item: HomeItem, now: number): string | undefined {
  const dueAt = toEpochOrNull(item.dueAt)
  if (dueAt === null) return undefined
  const soon = differenceInCalendarDays(dueAt, now) <= 1
  return t('due {when}', { when: soon ? dayAndTime(dueAt, now) : dayName(dueAt, now) })
}

function overdue(dueAt: number, now: number): string {
  const days = differenceInCalendarDays(now, dueAt)
  return t('{days, plural, =0 {Overdue today} one {Overdue by # day} other {Overdue by # days}}', {
    days,
  })
}

const lead = ({ itemType, remedialTopic }: HomeItem) =>
  remedialTopic
    ? t('More practice on {topic}', { topic: remedialTopic })
    : itemType === 'class'
      ? t(/* translators: a lesson */ 'Class')
      : t('Test')

function classEntry(item: HomeItem, records: WorkRecords, now: number): HomeEntry {
  const completedBlockIds = item.completedBlockIds.concat(
    classWork(records, item.itemId, item.renewals).completedBlockIds,
  )
  const percent = progressPercent(item.partIds, completedBlockIds)
  const entry = { item, finished: percent === 100, late: false, closed: false }
  if (entry.finished) return { ...entry, detail: t('Class · 100% done') }

  const done = item.partIds.filter((id) => completedBlockIds.includes(id)).length
  const underWay = done > 0 ? { percent } : {}
  const count = done > 0 && t('{done} of {total} done', { done, total: item.partIds.length })
  const dates = windowOf(item)
  return isOverdue(dates, now)
    ? { ...entry, ...underWay, late: true, detail: joinFacts(overdue(dates.dueAt!, now), count) }
    : {
        ...entry,
        ...underWay,
        detail: joinFacts(lead(item), !item.remedialTopic && count, due(item, now)),
      }
}

function resultOf({ attemptState, totalPercent }: Pick<HomeItem, 'attemptState' | 'totalPercent'>) {
  if (attemptState === 'graded') return t('Score {score}', { score: formatPercent(totalPercent) })
  return attemptState === 'awaitingReview' ? t('Awaiting review') : t('Received')
}

function testEntry(item: HomeItem, records: WorkRecords, now: number): HomeEntry {
  const work = testWork(records, item.itemId)
  const entry = { item, finished: false, late: false, closed: false }
  const finishedAs = (result: string) => ({
    ...entry,
    finished: true,
    detail: joinFacts(t('Test'), result),
  })

  if (work.stage === 'received') {
    const { state, totalPercent } = work.attempt
    return finishedAs(resultOf({ attemptState: state, totalPercent }))
  }
  if (work.stage === 'unsent') return finishedAs(work.refusal ? t('Not sent') : t('On this phone'))
  if (work.stage === 'sitting' && work.stopped)
    return { ...entry, detail: t('Test · closed, not submitted') }
  if (item.attemptState && item.attemptState !== 'inProgress') return finishedAs(resultOf(item))
  if (work.stage === 'sitting' || item.attemptState) {
    const deadlineAt = work.stage === 'sitting' ? work.deadlineAt : null
    const ends = deadlineAt !== null && t('ends {when}', { when: dayAndTime(deadlineAt, now) })
    return {
      ...entry,
      detail: joinFacts(
        t('Test'),
        t(/* translators: said of a test, in a list of facts */ 'started'),
        ends,
      ),
    }
  }
  if (item.closed || isTestClosed(windowOf(item), now)) {
    return { ...entry, late: true, closed: true, detail: t('Closed') }
  }
  const limit = item.timeLimitMin !== null && t('{minutes} min', { minutes: item.timeLimitMin })
  return {
    ...entry,
    detail: joinFacts(
      item.attemptNumber ? t('Retake') : item.sealed ? t('Sealed test') : lead(item),
      due(item, now),
      limit,
    ),
  }
}

export function entryOf(item: HomeItem, records: WorkRecords, now: number): HomeEntry {
  const entry = (item.itemType === 'class' ? classEntry : testEntry)(item, records, now)
  if (!item.excused || entry.finished) return entry
  return { ...entry, finished: true, late: false, detail: t('Excused by your teacher') }
}

export function homeSections(home: Home, records: WorkRecords, now: number) {
  const entriesOf = (items: HomeItem[]) => items.map((item) => entryOf(item, records, now))
  const todo = entriesOf(home.todo)
  const recommended = entriesOf(home.recommended)
  return {
    todo: todo.filter(({ finished }) => !finished),
    recommended: recommended.filter(({ finished }) => !finished),
    done: [
      ...[...todo, ...recommended].filter(({ finished }) => finished),
      ...entriesOf(home.done),
    ],
  }
}

export function greeting(now: number): string {
  const hour = new Date(now).getHours()
  return hour < 12 ? t('Good morning') : hour < 18 ? t('Good afternoon') : t('Good evening')
}
