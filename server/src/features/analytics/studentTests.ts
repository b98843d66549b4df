import {
  chunks,
  closingTime,
  compareText,
  toInstantOrNull,
  totalsOn,
  type PageQuery,
  type Unassessed,
  type UnassessedPage,
  type StudentTestPage,
  type TestStatus,
} from '@hybrid-school/core'
import { fromJson } from '../../platform/db/columns'
import type { Scope } from '../../platform/db/scope'
import { recipients } from '../policy/assigned'
import { GIVEN_STATUSES, readNameable } from '../policy/items'
import { keyOf, readTopicNames, topicKeyOf } from './keys'
import { readStandIns } from './nameable'
import { eachStanding } from './results'
import { slicePage } from './slicePage'
import { pair, readTestWork } from './testWork'
import { readNamesIn, type View } from './view'
import { addWhereabouts } from './whereabouts'

const TESTS_PER_QUERY = 500

async function readTests(scope: Scope, ids: string[], { filter }: View) {
  const tests = []
  for (const some of chunks(ids, TESTS_PER_QUERY)) {
    const rows = await scope
      .from('items')
      .select(['id', 'title', 'subject', 'status', 'passThreshold', 'answersReleasedAt'])
      .select(['createdAt', 'dueAt', 'closedAt', 'timeLimitMin', 'questions'])
      .where('id', 'in', some)
      .where('itemType', '=', 'test')
      .execute()
    tests.push(...rows)
  }
  return tests.filter(
    ({ id, subject, questions }) =>
      (!filter.testId || id === filter.testId) &&
      (!filter.subjectKey || keyOf(subject) === filter.subjectKey) &&
      (!filter.topicKey ||
        fromJson(questions).some(({ topic }) => topicKeyOf(topic) === filter.topicKey)),
  )
}

type TestHeading = Awaited<ReturnType<typeof readTests>>[number]

/** Finished work has a date; other work is in any period during which it could be done. */
function isInPeriod(test: TestHeading, datedAt: number | undefined, { from, to }: View['filter']) {
  if (datedAt !== undefined) return datedAt >= from && datedAt <= to
  return test.createdAt <= to && (closingTime(test) ?? Infinity) >= from
}

/** The tests of a view that each student has taken or been given, newest first. */
async function readTestsGiven(scope: Scope, view: View, studentIds: string[]) {
  const { attempts, workOf, lastSyncOf } = await readTestWork(scope, studentIds, view.filter.testId)
  const [inGroups, byName] = recipients(scope, view.at)
  const given = await inGroups
    .select('assignments.itemId as testId')
    .where('groupMembers.userId', 'in', studentIds)
    .union(
      byName
        .select('assignments.itemId as testId')
        .where('assignmentStudents.studentId', 'in', studentIds),
    )
    .execute()
  const testIdsOf = new Map(studentIds.map((studentId) => [studentId, new Set<string>()]))
  const allTestIds = new Set<string>()
  for (const { studentId, testId } of [...given, ...attempts]) {
    testIdsOf.get(studentId)?.add(testId)
    allTestIds.add(testId)
  }
  const tests = new Map((await readTests(scope, [...allTestIds], view)).map((t) => [t.id, t]))

  const results = await scope
    .from('results')
    .select(['studentId', 'testId', 'finishedAt'])
    .where('studentId', 'in', studentIds)
    .execute()
  const markDates = new Map(results.map((row) => [pair(row.studentId, row.testId), row.finishedAt]))

  const itemIds = [...tests.keys()]
  const nameable = await readNameable(scope, itemIds)
  const standIn = await readStandIns(scope, itemIds, nameable)

  const testsOf = (studentId: string) =>
    [...(testIdsOf.get(studentId) ?? [])]
      .flatMap((testId) => {
        const test = tests.get(testId)
        if (!test) return []
        const work = workOf(studentId, test)
        const withdrawn = !work.attemptId && !GIVEN_STATUSES.includes(test.status)
        const datedAt = work.finishedAt
          ? (markDates.get(pair(studentId, testId)) ?? Date.parse(work.finishedAt))
          : undefined
        if (withdrawn || !isInPeriod(test, datedAt, view.filter)) return []
        const date = datedAt ?? test.createdAt
        const shown = nameable.has(testId)
          ? { testId, title: test.title, attemptId: work.attemptId }
          : { testId: null, title: standIn('test'), attemptId: null }
        return [{ test, work, date, shown }]
      })
      .sort((a, b) => b.date - a.date || (a.test.id < b.test.id ? -1 : 1))
  return { testsOf, lastSyncOf }
}

export async function readStudentTests(
  scope: Scope,
  view: View,
  page: PageQuery,
): Promise<StudentTestPage> {
  const { testsOf } = await readTestsGiven(scope, view, [view.scopeId])
  const results = await scope
    .from('results')
    .select(['testId', 'result'])
    .where('studentId', '=', view.scopeId)
    .execute()
  const marksOf = new Map(results.map(({ testId, result }) => [testId, fromJson(result)[3]]))
  const topicName = await readTopicNames(scope)
  const { items, nextCursor } = slicePage(testsOf(view.scopeId), page)
  return {
    nextCursor,
    items: items.map(({ test, work, shown }) => ({
      ...work,
      ...shown,
      subject: test.subject,
      dueAt: toInstantOrNull(test.dueAt),
      passThreshold: test.passThreshold,
      answersReleased: test.answersReleasedAt !== null,
      topics: (marksOf.get(test.id) ?? [])
        .map(([key, earned, possible, , , waitingEssays = 0]) => ({
          topic: topicName(key),
          earned,
          possible,
          waitingEssays,
        }))
        .sort((a, b) => compareText(a.topic, b.topic)),
    })),
  }
}

/** Of a student's several tests, the one nearest to giving a result explains why they have none. */
const NEAREST_FIRST: TestStatus[] = [
  'awaitingReview',
  'held',
  'inProgress',
  'downloaded',
  'notStarted',
  'setAside',
  'missed',
  'excused',
]

export async function readUnassessed(
  scope: Scope,
  view: View,
  page: PageQuery,
): Promise<UnassessedPage> {
  const { topicKey } = view.filter
  const assessed = new Set<string>()
  await eachStanding(scope, view, (standing, studentId) => {
    if (topicKey ? totalsOn(standing, topicKey) : standing.possible > 0) assessed.add(studentId)
  })
  const names = await readNamesIn(scope, view)
  const unassessed = names.filter(({ studentId }) => !assessed.has(studentId))
  const { items, nextCursor } = slicePage(unassessed, page)
  if (items.length === 0) return { items: [], nextCursor, total: unassessed.length }

  await addWhereabouts(scope, view, items)
  const studentIds = items.map(({ studentId }) => studentId)
  const { testsOf, lastSyncOf } = await readTestsGiven(scope, view, studentIds)
  return {
    nextCursor,
    total: unassessed.length,
    items: items.map((student): Unassessed => {
      const tests = testsOf(student.studentId)
      const [nearest] = NEAREST_FIRST.flatMap((status) =>
        tests.filter(({ work }) => work.status === status),
      )
      return {
        ...student,
        status: nearest?.work.status ?? 'notAssigned',
        testId: nearest?.shown.testId ?? null,
        testTitle: nearest?.shown.title ?? null,
        lastSyncAt: toInstantOrNull(lastSyncOf(student.studentId, nearest?.test.id)),
      }
    }),
  }
}
