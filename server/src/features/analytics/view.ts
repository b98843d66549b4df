import type { AnalyticsParams, TopicFilter } from '@hybrid-school/core'
import type { RawBuilder } from 'kysely'
import { counting, countRows } from '../../platform/db/count'
import { preparedByRole } from '../../platform/db/prepared'
import type { NetworkScope, Scope } from '../../platform/db/scope'
import { countableStudents, onlyNamed } from '../policy/analytics'
import { recipients } from '../policy/assigned'
import type { Students } from '../policy/people'
import { enrolmentsAt, rollAt, studentsAt, type Moment } from '../roster/history'

/** Files students who belong to no school, so that the network still counts them. */
export const NO_SCHOOL = ''
/** Files the tallies of all time. */
export const NO_TERM = ''

/** How many students' results weigh as much as one student's answers to many tests or classes. */
export const MANY_TESTS_EACH = 5

/** Whom a view covers: those who were in its scope at the end of its period, or are while that runs. */
export interface Cover extends AnalyticsParams {
  at?: Moment
}

/** A set of students that the caller may look at, and the results that count. Plain data, for workers. */
export interface View extends Cover {
  name: string
  students: number
  filter: ResultFilter
  /** The filter as it was asked for. */
  asked: TopicFilter
  term?: { id: string; name: string }
  /** The same view in the term that it is compared with. */
  earlier?: View
}

/** Epoch milliseconds, both included; infinite when open. */
export interface Period {
  from: number
  to: number
}

export const ALL_TIME: Period = { from: -Infinity, to: Infinity }

export interface ResultFilter extends Period {
  testId?: string
  subjectKey?: string
  topicKey?: string
  /** The network's, in which results fall into months. */
  timeZone: string
}

export const isWithin = (moment: number, { from, to }: Period) => moment >= from && moment <= to

/** A query of the results that were finished in a period. */
export const resultsIn = (scope: NetworkScope, { from, to }: Period) =>
  scope
    .from('results')
    .$if(from > -Infinity, (query) => query.where('results.finishedAt', '>=', from))
    .$if(to < Infinity, (query) => query.where('results.finishedAt', '<=', to))

/** The scopes whose views begin by bringing the roll-up up to date, and so may read from it. */
export const isWide = ({ scope }: AnalyticsParams) => scope === 'school' || scope === 'network'

/** Whether it counts other results than those of its term or of all time, which the roll-up adds up. */
export const isFiltered = ({ filter, term }: View) =>
  Boolean(filter.testId ?? filter.subjectKey) ||
  (!term && (filter.from > -Infinity || filter.to < Infinity))

export const termIdOf = ({ term }: View) => term?.id ?? NO_TERM

/** Who had begun work on an item by a moment. Later work is none of that period's teachers' business. */
function begunBy(scope: Scope, itemId: string, at: Moment) {
  const attempts = scope.from('attempts').select('attempts.studentId').where('testId', '=', itemId)
  const progress = scope.from('progress').select('progress.studentId').where('classId', '=', itemId)
  if (at === undefined) return attempts.union(progress)
  const hadFetched = scope
    .from('receipts')
    .select('receipts.studentId')
    .where('receipts.itemId', '=', itemId)
    .where('firstFetchedAt', '<=', at)
  return attempts
    .where((is) => is('startedAt', '<=', at).or('attempts.finishedAt', '<=', at))
    .union(
      progress.where((is) =>
        is('progress.updatedAt', '<=', at).or('progress.studentId', 'in', hadFetched),
      ),
    )
}

/** Whoever was given an item or worked on it, of those whom the caller may count. */
function audienceOf(scope: Scope, itemId: string, at: Moment) {
  const [inGroups, byName] = recipients(scope, at)
  const everyone = inGroups
    .where('assignments.itemId', '=', itemId)
    .union(byName.where('assignments.itemId', '=', itemId))
    .union(begunBy(scope, itemId, at))
  return countableStudents(scope, at, itemId).where('users.id', 'in', everyone)
}

/** A query of users. Only a student's own view still shows them once they are deactivated. */
export function studentsIn(scope: Scope, { scope: kind, scopeId, at }: Cover) {
  switch (kind) {
    case 'student':
      return scope.from('users').where('users.id', '=', scopeId)
    case 'group':
      return studentsAt(scope, at).where(
        'users.id',
        'in',
        enrolmentsAt(scope, at).where('groupMembers.groupId', '=', scopeId),
      )
    case 'school':
      return studentsAt(scope, at, scopeId)
    case 'network':
      return studentsAt(scope, at)
    case 'test':
      return audienceOf(scope, scopeId, at)
  }
}

export const studentIdsIn = (scope: Scope, view: Cover) =>
  studentsIn(scope, view).select('users.id')

/** A list that is not empty, or a subquery. */
export type StudentIds = string[] | ReturnType<typeof studentIdsIn> | RawBuilder<string>

type Naming = Pick<Partial<ItemView>, 'at' | 'itemId'>

const namesOf = (scope: Scope, students: Students, { at, itemId }: Naming) =>
  onlyNamed(scope, students, at, itemId)
    .select(['users.id as studentId', 'users.displayName'])
    .orderBy('users.sortKey')
    .orderBy('users.id')

/** Those of `students` whom the caller may see by name, in the order of their names. */
export const readNames = (scope: Scope, students: Students, view: Naming) =>
  namesOf(scope, students, view).execute()

// A group's views are the ones most asked for, and so small that building their queries is much of the work.

const namesInGroup = preparedByRole((scope, scopeId: string, at: Moment) =>
  namesOf(scope, studentsIn(scope, { scope: 'group', scopeId, at }), { at }),
)

const countInGroup = preparedByRole((scope, scopeId: string, at: Moment) =>
  counting(studentsIn(scope, { scope: 'group', scopeId, at })),
)

/** `readNames` of all whom a view covers. */
export const readNamesIn = (scope: Scope, view: Cover) =>
  view.scope === 'group'
    ? namesInGroup(scope, view.scopeId, view.at)
    : readNames(scope, studentsIn(scope, view), view)

/** `readNamesIn`, with the way from a student to their place in that order. */
export async function readRankedNames(scope: Scope, view: Cover) {
  const names = await readNamesIn(scope, view)
  const rankOf = new Map<string, number>()
  names.forEach(({ studentId }, rank) => rankOf.set(studentId, rank))
  return { names, rankOf }
}

/** A school or network is counted on its roll, which an index holds, and not row by row. */
export async function countCovered(scope: Scope, cover: Cover) {
  if (cover.scope === 'group') return (await countInGroup(scope, cover.scopeId, cover.at))[0]!.count
  if (!isWide(cover)) return countRows(studentsIn(scope, cover))
  const roll = rollAt(scope, cover.at)
  return countRows(cover.scope === 'school' ? roll.where('schoolId', '=', cover.scopeId) : roll)
}

export function countEach<Status extends string>(kinds: readonly Status[], statuses: Status[]) {
  const counts = Object.fromEntries(kinds.map((kind) => [kind, 0])) as Record<Status, number>
  for (const status of statuses) counts[status] += 1
  return counts
}

/** One class or test, over its whole audience or the part of it that is `within` a scope. */
export interface ItemView {
  itemId: string
  within?: Cover
  period?: Period
  at?: Moment
}

export const itemViewOf = (view: View, itemId: string): ItemView => ({
  itemId,
  within: view,
  period: view.filter,
  at: view.at,
})

export function audienceWithin(scope: Scope, { itemId, within, at }: ItemView) {
  const audience = audienceOf(scope, itemId, at)
  return within ? audience.where('users.id', 'in', studentIdsIn(scope, within)) : audience
}
