import {
  closingTime,
  DAY_MS,
  isRecovery,
  SIGN_RULES,
  signsOf,
  type Evidence,
  type SignedStudent,
  type TestResult,
  type TestStatus,
  type WorthALook,
} from '@hybrid-school/core'
import type { Scope } from '../../../platform/db/scope'
import { recipients } from '../../policy/assigned'
import { GIVEN_STATUSES } from '../../policy/items'
import { ownGroupIds } from '../../policy/people'
import { keyOf } from '../keys'
import { readResults } from '../results'
import { pair, readTestWork } from '../testWork'
import { readNames, type StudentIds } from '../view'
import { ownStudents } from '../weakestTopics'
import { readPracticeAnswers } from './practice'

const HANDED_IN: TestStatus[] = ['graded', 'awaitingReview', 'held']
const NOT_IN: TestStatus[] = ['inProgress', 'downloaded', 'notStarted', 'missed']

/** Whatever was given to these students or has closed since a moment, less what closed before it reached them. */
async function readGiven(scope: Scope, studentIds: StudentIds, since: number) {
  const items = scope
    .from('items')
    .where('items.status', 'in', GIVEN_STATUSES)
    .where((is) =>
      is.or([
        is('items.dueAt', '>=', since),
        is('items.closedAt', '>=', since),
        is(
          'items.id',
          'in',
          scope.from('assignments').select('itemId').where('createdAt', '>=', since),
        ),
      ]),
    )
  const [inGroups, byName] = recipients(scope)
  const viaGroups = await inGroups
    .select(['assignments.itemId', 'assignments.createdAt', 'groupMembers.joinedAt'])
    .where('groupMembers.userId', 'in', studentIds)
    .where('assignments.itemId', 'in', items.select('items.id'))
    .execute()
  const named = await byName
    .select(['assignments.itemId', 'assignments.createdAt', 'assignments.createdAt as joinedAt'])
    .where('assignmentStudents.studentId', 'in', studentIds)
    .where('assignments.itemId', 'in', items.select('items.id'))
    .execute()
  const rows = await items.select(['id', 'itemType', 'dueAt', 'closedAt', 'timeLimitMin']).execute()
  const itemOf = new Map(rows.map((item) => [item.id, item]))
  const givenTo = new Map<string, Set<(typeof rows)[number]>>()
  for (const { studentId, itemId, createdAt, joinedAt } of [...viaGroups, ...named]) {
    const item = itemOf.get(itemId)
    if (!item || (closingTime(item) ?? Infinity) < Math.max(createdAt, joinedAt, since)) continue
    givenTo.set(studentId, (givenTo.get(studentId) ?? new Set()).add(item))
  }
  return givenTo
}

/** Work can also arrive by other routes than a sync. Marks from paper come from no phone. */
async function readLastArrivals(scope: Scope, studentIds: StudentIds) {
  const rows = await scope
    .from('attempts')
    .select(({ fn }) => ['studentId', fn.max('submittedAt').as('at')])
    .where('studentId', 'in', studentIds)
    .where('paper', 'is', null)
    .groupBy('studentId')
    .unionAll(
      scope
        .from('progress')
        .select(({ fn }) => ['studentId', fn.max('updatedAt').as('at')])
        .where('studentId', 'in', studentIds)
        .groupBy('studentId'),
    )
    .execute()
  const latest = new Map<string, number>()
  for (const { studentId, at } of rows)
    latest.set(studentId, Math.max(latest.get(studentId) ?? 0, at ?? 0))
  return latest
}

/** Each student's results, with the subjects by name. */
async function readNamedResults(scope: Scope, studentIds: StudentIds) {
  const taken = scope.from('results').select('testId').where('studentId', 'in', studentIds)
  const tests = await scope
    .from('items')
    .select('subject')
    .distinct()
    .where('id', 'in', taken)
    .execute()
  const subjects = new Map(tests.map(({ subject }) => [keyOf(subject), subject]))
  const resultsOf = await readResults(scope, studentIds)
  return (studentId: string) =>
    (resultsOf.get(studentId) ?? []).map(([at, key, ...rest]): TestResult => [
      at,
      subjects.get(key) ?? '',
      ...rest,
    ])
}

export async function readWorthALook(scope: Scope): Promise<WorthALook> {
  const now = scope.now()
  const studentIds = ownStudents(scope).select('users.id')
  const names = await readNames(scope, ownStudents(scope), {})
  const enrolments = await scope
    .from('groupMembers')
    .innerJoin('groups', 'groups.id', 'groupMembers.groupId')
    .select(['userId', 'joinedAt', 'groups.name'])
    .where('groupId', 'in', ownGroupIds(scope))
    .where('userId', 'in', studentIds)
    .orderBy('groups.sortKey')
    .execute()
  const givenTo = await readGiven(scope, studentIds, now - SIGN_RULES.recentDays * DAY_MS)
  const resultsOf = await readNamedResults(scope, studentIds)
  const practiceOf = await readPracticeAnswers(scope, studentIds, {
    from: now - SIGN_RULES.earlierPracticeDays * DAY_MS,
    to: Infinity,
  })
  const arrivals = await readLastArrivals(scope, studentIds)
  const { statusOf, classStandingOf, lastSyncOf } = await readTestWork(scope, studentIds)
  const finishedRows = await scope
    .from('progress')
    .select(['studentId', 'classId'])
    .where('studentId', 'in', studentIds)
    .where('finishedAt', 'is not', null)
    .execute()
  const finished = new Set(finishedRows.map(({ studentId, classId }) => pair(studentId, classId)))

  function evidenceOf(studentId: string, enrolledAt: number): Evidence {
    const lastHeardAt = Math.max(lastSyncOf(studentId) ?? 0, arrivals.get(studentId) ?? 0) || null
    const dueWork: Evidence['dueWork'] = []
    let waiting = 0
    for (const item of givenTo.get(studentId) ?? []) {
      const closedAt = closingTime(item) ?? Infinity
      if (item.itemType === 'class') {
        const done = finished.has(pair(studentId, item.id))
        const { excused, overdue, unheard } = classStandingOf(studentId, item)
        if (!done && !excused) waiting += 1
        if (overdue && (done || !(excused || unheard))) dueWork.push({ closedAt, missed: !done })
        continue
      }
      const status = statusOf(studentId, item)
      const missed = status === 'missed'
      // One that closed before the phone's last word is known to be missed, and is not waiting.
      if (NOT_IN.includes(status) && !(missed && closedAt < (lastHeardAt ?? 0))) waiting += 1
      if (closedAt <= now && (missed || HANDED_IN.includes(status)))
        dueWork.push({ closedAt, missed })
    }
    const [results, practice] = [resultsOf(studentId), practiceOf.get(studentId) ?? []]
    return { results, dueWork, practice, lastHeardAt, enrolledAt, waiting }
  }

  const signed = names
    .map((name): SignedStudent => {
      const own = enrolments.filter(({ userId }) => userId === name.studentId)
      const enrolledAt = Math.min(...own.map(({ joinedAt }) => joinedAt))
      const signs = signsOf(evidenceOf(name.studentId, enrolledAt), now)
      return { ...name, groups: own.map((group) => group.name), signs }
    })
    .filter(({ signs }) => signs.length > 0)
  // Silence says nothing of a student's work, so it comes after all that does.
  const weight = ({ signs }: SignedStudent) => (signs[0]!.rule === 'notSynced' ? 0 : signs.length)
  return {
    students: names.length,
    items: signed
      .filter(({ signs }) => !signs.some(isRecovery))
      .sort((a, b) => weight(b) - weight(a)),
    recovered: signed.filter(({ signs }) => signs.some(isRecovery)),
  }
}
