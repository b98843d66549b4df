import {
  exactAverage,
  meanPercent,
  progressPercent,
  toInstant,
  type FollowUp,
  type FollowUpPage,
  type PageQuery,
  type TestResult,
} from '@hybrid-school/core'
import { fromJson } from '../db/columns'
import type { Scope } from '../db/scope'
import { findItem } from '../items/access'
import { keyOf, topicKeyOf } from './keys'
import { readResults } from './results'
import { slicePage } from './slicePage'
import { onlyVisible, readNames, recipients, studentsIn, type Students, type View } from './view'

/** Narrows `students` to those who were sent one of these assignments. */
function sentTo(scope: Scope, students: Students, assignmentIds: string[]) {
  const [inGroups, byName] = recipients(scope)
  const sent = inGroups
    .where('assignments.id', 'in', assignmentIds)
    .union(byName.where('assignments.id', 'in', assignmentIds))
  return students.where('users.id', 'in', sent)
}

async function readTopicKeys(scope: Scope, testId: string) {
  const { questions } = await findItem(scope, testId, 'test')
  return fromJson(questions).map(({ topic }) => topicKeyOf(topic))
}

async function readAssignments(scope: Scope, students: Students, { filter }: View) {
  const studentIds = students.select('users.id')
  const [inGroups, byName] = recipients(scope)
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
    .select(['itemId', 'itemType', 'title', 'subject', 'items.topics', 'partIds', 'sourceTestId'])
    .where('assignments.id', 'in', reaching)
    .orderBy('assignments.createdAt', 'desc')
    .orderBy('assignments.id')
    .execute()
  const tested = filter.testId ? await readTopicKeys(scope, filter.testId) : undefined
  return rows
    .map((row) => {
      const topics = row.topic ? [row.topic] : fromJson(row.topics)
      return { ...row, topicKeys: (topics.length > 0 ? topics : ['']).map(topicKeyOf) }
    })
    .filter(
      ({ subject, topicKeys, createdAt }) =>
        (!filter.topicKey || topicKeys.includes(filter.topicKey)) &&
        (!filter.subjectKey || keyOf(subject) === filter.subjectKey) &&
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

async function readFinishers(scope: Scope, work: Remedial, students: Students) {
  const studentIds = students.select('users.id')
  if (work.itemType === 'test') {
    const handedIn = await scope
      .from('attempts')
      .select(['studentId', 'holdReason'])
      .where('testId', '=', work.itemId)
      .where('studentId', 'in', studentIds)
      .where('state', '!=', 'inProgress')
      .execute()
    return handedIn.filter(({ holdReason }) => holdReason !== 'provisional')
  }
  const progress = await scope
    .from('progress')
    .select(['studentId', 'completedBlockIds'])
    .where('classId', '=', work.itemId)
    .where('studentId', 'in', studentIds)
    .execute()
  const blockIds = fromJson(work.partIds)
  return progress.filter(
    (row) => progressPercent(blockIds, fromJson(row.completedBlockIds)) === 100,
  )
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

export async function readFollowUps(
  scope: Scope,
  view: View,
  page: PageQuery,
): Promise<FollowUpPage> {
  const students = onlyVisible(scope, studentsIn(scope, view))
  const { items, nextCursor } = slicePage(await readAssignments(scope, students, view), page)
  if (items.length === 0) return { items: [], nextCursor }
  const assignmentIds = items.map(({ id }) => id)
  const everyone = sentTo(scope, students, assignmentIds).select('users.id')
  const resultsOf = await readResults(scope, everyone)

  async function follow(work: Remedial): Promise<FollowUp> {
    const sent = sentTo(scope, students, [work.id])
    const finishers = await readFinishers(scope, work, sent)
    const finished = new Set(finishers.map(({ studentId }) => studentId))
    const rows = (await readNames(scope, sent)).map((student) => {
      const results = resultsOf.get(student.studentId) ?? []
      const earlier = results.filter(([finishedAt]) => finishedAt <= work.createdAt)
      const later = results.filter(([finishedAt]) => finishedAt > work.createdAt)
      const [before, after] = [averageOn(work.topicKeys, earlier), averageOn(work.topicKeys, later)]
      return { student, before, after }
    })
    // Comparing different students before and after would show a change that nobody made.
    const reassessed = rows.filter(({ before, after }) => before.length > 0 && after.length > 0)
    const compared = reassessed.length > 0 ? reassessed : rows
    const before = compared.flatMap((row) => row.before)
    const after = reassessed.length > 0 || before.length === 0 ? compared : []
    return {
      assignmentId: work.id,
      itemType: work.itemType,
      itemId: work.itemId,
      title: work.title,
      topic: work.topic,
      sentAt: toInstant(work.createdAt),
      sent: rows.length,
      finished: finished.size,
      reassessed: reassessed.length,
      beforePercent: meanPercent(before),
      afterPercent: meanPercent(after.flatMap((row) => row.after)),
      students: rows.map(({ student, before, after }) => ({
        ...student,
        finished: finished.has(student.studentId),
        beforePercent: meanPercent(before),
        afterPercent: meanPercent(after),
      })),
    }
  }

  const followUps: FollowUp[] = []
  for (const work of items) followUps.push(await follow(work))
  return { items: followUps, nextCursor }
}
