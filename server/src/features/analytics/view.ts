import type { AnalyticsParams, TopicFilter } from '@hybrid-school/core'
import type { NetworkScope, Scope } from '../../platform/db/scope'
import { countableStudents } from '../policy/analytics'
import { recipients } from '../policy/assigned'
import { activeStudents, onlyVisible, type Students } from '../policy/people'

/** A set of students that the caller may look at, and the results that count. Plain data, for workers. */
export interface View extends AnalyticsParams {
  name: string
  students: number
  filter: ResultFilter
  /** The filter as it was asked for. */
  asked: TopicFilter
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

export const isFiltered = ({ filter }: View) =>
  Boolean(filter.testId ?? filter.subjectKey) || filter.from > -Infinity || filter.to < Infinity

export const membersOf = (scope: NetworkScope) =>
  scope
    .from('groupMembers')
    .select('groupMembers.userId')
    .where('groupMembers.role', '=', 'student')

/** Whoever was given an item or worked on it, of those whom the caller may count. */
function audienceOf(scope: Scope, itemId: string) {
  const [inGroups, byName] = recipients(scope)
  const everyone = inGroups
    .where('assignments.itemId', '=', itemId)
    .union(byName.where('assignments.itemId', '=', itemId))
    .union(scope.from('attempts').select('attempts.studentId').where('testId', '=', itemId))
    .union(scope.from('progress').select('progress.studentId').where('classId', '=', itemId))
  return countableStudents(scope).where('users.id', 'in', everyone)
}

/** A query of users. Only a student's own view still shows them once they are deactivated. */
export function studentsIn(scope: Scope, { scope: kind, scopeId }: AnalyticsParams) {
  switch (kind) {
    case 'student':
      return scope.from('users').where('users.id', '=', scopeId)
    case 'group':
      return activeStudents(scope).where(
        'users.id',
        'in',
        membersOf(scope).where('groupMembers.groupId', '=', scopeId),
      )
    case 'school':
      return activeStudents(scope).where('users.schoolId', '=', scopeId)
    case 'network':
      return activeStudents(scope)
    case 'test':
      return audienceOf(scope, scopeId)
  }
}

export const studentIdsIn = (scope: Scope, view: AnalyticsParams) =>
  studentsIn(scope, view).select('users.id')

/** A list that is not empty, or a subquery. */
export type StudentIds = string[] | ReturnType<typeof studentIdsIn>

/** Those of `students` whom the caller may see by name, in the order of their names. */
export const readNames = (scope: Scope, students: Students) =>
  onlyVisible(scope, students)
    .select(['users.id as studentId', 'users.displayName'])
    .orderBy('users.sortKey')
    .orderBy('users.id')
    .execute()

/** As `readNames`, with the way from a student to their place in that order. */
export async function readRankedNames(scope: Scope, students: Students) {
  const names = await readNames(scope, students)
  const rankOf = new Map<string, number>()
  names.forEach(({ studentId }, rank) => rankOf.set(studentId, rank))
  return { names, rankOf }
}

export async function countStudents(students: Students) {
  const counting = students.select(({ fn }) => fn.countAll<number>().as('count'))
  return (await counting.executeTakeFirstOrThrow()).count
}

export function countEach<Status extends string>(kinds: readonly Status[], statuses: Status[]) {
  const counts = Object.fromEntries(kinds.map((kind) => [kind, 0])) as Record<Status, number>
  for (const status of statuses) counts[status] += 1
  return counts
}

/** One class or test, over its whole audience or the part of it that is `within` a scope. */
export interface ItemView {
  itemId: string
  within?: AnalyticsParams
  period?: Period
}

export const itemViewOf = (view: View, itemId: string): ItemView => ({
  itemId,
  within: view,
  period: view.filter,
})

export function audienceWithin(scope: Scope, { itemId, within }: ItemView) {
  const audience = audienceOf(scope, itemId)
  return within ? audience.where('users.id', 'in', studentIdsIn(scope, within)) : audience
}
