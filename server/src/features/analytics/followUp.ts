import {
  exactAverage,
  meanPercent,
  toInstant,
  type AverageChange,
  type FollowUp,
  type FollowUpPage,
  type PageQuery,
  type TestResult,
} from '@hybrid-school/core'
import { fromJson } from '../../platform/db/columns'
import type { Scope } from '../../platform/db/scope'
import { readWithdrawable } from '../assignments/withdraw'
import { findItem } from '../items/access'
import { onlyNamed } from '../policy/analytics'
import { recipients } from '../policy/assigned'
import { readNameable } from '../policy/items'
import type { Students } from '../policy/people'
import { testsWithResults } from './filterChoices'
import { keyOf, topicKeyOf } from './keys'
import { readStandIns } from './nameable'
import { readResults } from './results'
import { slicePage } from './slicePage'
import { ALL_TIME, readNames, studentsIn, type View } from './view'

/** Narrows `students` to those who were sent one of these assignments. */
function sentTo(scope: Scope, view: View, students: Students, assignmentIds: string[]) {
  const [inGroups, byName] = recipients(scope, view.at)
  const sent = inGroups
    .where('assignments.id', 'in', assignmentIds)
    .union(byName.where('assignments.id', 'in', assignmentIds))
  return students.where('users.id', 'in', sent)
}

async function readTopicKeys(scope: Scope, testId: string) {
  const { questions } = await findItem(scope, testId, 'test')
  return fromJson(questions).map(({ topic }) => topicKeyOf(topic))
}

const topicKeysOf = (topics: string[]) => (topics.length > 0 ? topics : ['']).map(topicKeyOf)

/** The topics on which a view's students have marks in its subject. */
async function readSubjectTopicKeys(scope: Scope, view: View) {
  const tests = await testsWithResults(scope, view, ALL_TIME)
    .select(['subject', 'topics'])
    .execute()
  return new Set(
    tests
      .filter(({ subject }) => keyOf(subject) === view.filter.subjectKey)
      .flatMap(({ topics }) => topicKeysOf(fromJson(topics))),
  )
}

async function readAssignments(scope: Scope, students: Students, view: View) {
  const { filter } = view
  const studentIds = students.select('users.id')
  const [inGroups, byName] = recipients(scope, view.at)
  const reaching = inGroups
    .where('groupMembers.userId', 'in', studentIds)
    .where('assignments.reason', '=', 'remedial')
    .clearSelect()
    .select('assignments.id')
    .union(
      byName
        .where('assignmentStudents.studentId', 'in', studentIds)
        .where('assignments.reason', '=', 'remedial')
        .clearSelect()
        .select('assignments.id'),
    )
  const rows = await scope
    .from('assignments')
    .innerJoin('items', 'items.id', 'assignments.itemId')
    .leftJoin('topics', 'topics.id', 'assignments.topicId')
    .select(['assignments.id', 'assignments.createdAt', 'topics.name as topic'])
    .select(['itemId', 'itemType', 'title', 'subject', 'items.topics', 'sourceTestId'])
    .where('assignments.id', 'in', reaching)
    .orderBy('assignments.createdAt', 'desc')
    .orderBy('assignments.id')
    .execute()
  const tested = filter.testId ? await readTopicKeys(scope, filter.testId) : undefined
  const ofSubject = filter.subjectKey ? await readSubjectTopicKeys(scope, view) : undefined
  return rows
    .map((row) => ({
      ...row,
      topicKeys: topicKeysOf(row.topic ? [row.topic] : fromJson(row.topics)),
    }))
    .filter(
      ({ subject, topicKeys, createdAt }) =>
        (!filter.topicKey || topicKeys.includes(filter.topicKey)) &&
        (!ofSubject ||
          keyOf(subject) === filter.subjectKey ||
          topicKeys.some((key) => ofSubject.has(key))) &&
        createdAt >= filter.from &&
        createdAt <= filter.to,
    )
    .filter(
      ({ itemId, sourceTestId, topicKeys }) =>
        !tested ||
        topicKeys.some((key) => tested.includes(key)) ||
        sourceTestId === filter.testId ||
        itemId === filter.testId,
    )
}

type Remedial = Awaited<ReturnType<typeof readAssignments>>[number]

/** When each of these students finished the item, for those who have. */
async function readFinishTimes(scope: Scope, work: Remedial, students: Students) {
  const finishes =
    work.itemType === 'test'
      ? scope
          .from('attempts')
          .select(({ fn }) => [
            'studentId',
            fn.coalesce('finishedAt', 'submittedAt').as('finishedAt'),
          ])
          .where('testId', '=', work.itemId)
          .where('studentId', 'in', students.select('users.id'))
          .where('attemptNumber', '=', 1)
          .where('state', '!=', 'inProgress')
          .where((is) => is('holdReason', 'is', null).or('holdReason', '!=', 'provisional'))
      : scope
          .from('progress')
          .select(['studentId', 'finishedAt'])
          .where('classId', '=', work.itemId)
          .where('studentId', 'in', students.select('users.id'))
  const times = new Map<string, number>()
  for (const { studentId, finishedAt } of await finishes.execute()) {
    if (finishedAt !== null) times.set(studentId, finishedAt)
  }
  return times
}

/** A list of one unrounded average, or none when no question on these topics was scored. */
function averageOn(topicKeys: string[], results: TestResult[]) {
  const points = { earned: 0, possible: 0 }
  for (const [topic, earned, possible] of results.flatMap((result) => result[3])) {
    if (!topicKeys.includes(topic)) continue
    points.earned += earned
    points.possible += possible
  }
  return points.possible > 0 ? [exactAverage(points)] : []
}

function changeOf(students: { before: number[]; after: number[] }[]): AverageChange {
  // Comparing different students before and after would show a change that nobody made.
  const reassessed = students.filter(({ before, after }) => before.length > 0 && after.length > 0)
  const compared = reassessed.length > 0 ? reassessed : students
  const before = compared.flatMap((student) => student.before)
  const after = reassessed.length > 0 || before.length === 0 ? compared : []
  return {
    reassessed: reassessed.length,
    beforePercent: meanPercent(before),
    afterPercent: meanPercent(after.flatMap((student) => student.after)),
  }
}

/**
 * Up to when each student's work counts. A finished term's report stands, whatever is done after it.
 * Past the end of other dates, only students whom the caller still sees are followed.
 */
async function readFollowedUntil(scope: Scope, { term, at, filter }: View, students: Students) {
  const stillSeen = term || at === undefined ? [] : await readNames(scope, students, {})
  const followed = new Set(stillSeen.map(({ studentId }) => studentId))
  return (studentId: string) => (followed.has(studentId) ? Infinity : filter.to)
}

export async function readFollowUps(
  scope: Scope,
  view: View,
  page: PageQuery,
): Promise<FollowUpPage> {
  const students = onlyNamed(scope, studentsIn(scope, view), view.at)
  const { items, nextCursor } = slicePage(await readAssignments(scope, students, view), page)
  if (items.length === 0) return { items: [], nextCursor }
  const assignmentIds = items.map(({ id }) => id)
  const everyone = sentTo(scope, view, students, assignmentIds)
  const resultsOf = await readResults(scope, everyone.select('users.id'))
  const itemIds = items.map(({ itemId }) => itemId)
  const nameable = await readNameable(scope, itemIds)
  const standIn = await readStandIns(scope, itemIds, nameable)
  const mayWithdraw = await readWithdrawable(scope, assignmentIds)
  const { subjectKey } = view.filter
  const followedUntil = await readFollowedUntil(scope, view, everyone)

  async function follow(work: Remedial): Promise<FollowUp> {
    const sent = sentTo(scope, view, students, [work.id])
    const finishTimes = await readFinishTimes(scope, work, sent)
    const rows = (await readNames(scope, sent, view)).map((student) => {
      const until = followedUntil(student.studentId)
      const results = (resultsOf.get(student.studentId) ?? []).filter(
        ([at, subject]) => at <= until && (!subjectKey || subject === subjectKey),
      )
      const finishedAt = finishTimes.get(student.studentId)
      const earlier = results.filter(([at]) => at <= work.createdAt)
      const later = results.filter(([at]) => at > work.createdAt && at >= (finishedAt ?? 0))
      const [before, after] = [averageOn(work.topicKeys, earlier), averageOn(work.topicKeys, later)]
      return { student, finished: finishedAt !== undefined && finishedAt <= until, before, after }
    })
    const finishers = rows.filter(({ finished }) => finished)
    const others = rows.filter(({ finished }) => !finished)
    return {
      assignmentId: work.id,
      itemType: work.itemType,
      ...(nameable.has(work.itemId)
        ? { itemId: work.itemId, title: work.title }
        : { itemId: null, title: standIn(work.itemType) }),
      topic: work.topic,
      sentAt: toInstant(work.createdAt),
      sent: rows.length,
      finished: finishers.length,
      ...changeOf(finishers),
      unfinished: others.length > 0 ? changeOf(others) : null,
      students: rows.map(({ student, finished, before, after }) => ({
        ...student,
        finished,
        canWithdraw: mayWithdraw(work.id, student.studentId),
        beforePercent: meanPercent(before),
        afterPercent: meanPercent(after),
      })),
    }
  }

  const followUps: FollowUp[] = []
  for (const work of items) followUps.push(await follow(work))
  return { items: followUps, nextCursor }
}
