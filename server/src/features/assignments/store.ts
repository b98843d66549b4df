import { randomUUID } from 'node:crypto'
import {
  phrase,
  type Assignment,
  type AssignmentChange,
  type NewAssignment,
  toInstant,
} from '@hybrid-school/core'
import { readAllOf } from '../../platform/db/paging'
import type { Scope } from '../../platform/db/scope'
import { ApiError, found } from '../../platform/http/apiError'
import { findItem } from '../items/access'
import type { ItemRow } from '../items/tables'
import { registerTopics } from '../items/topics'
import { studentsOfGroups, unassigning } from '../items/unassigning'
import { notifyOfWork } from '../notifications/notify'
import { readableAssignments } from '../policy/assignments'
import { isVisibleStudent } from '../policy/people'
import { assertSeesStudents, assertTeachesGroups } from '../roster/access'
import { idToAssign, loadAssignable, needsOwnCopy } from './assignable'
import { studentsWithout } from './sameWork'

/** A student's own assignments; for a teacher, those that they made or that go to their groups. */
export const visibleAssignments = (scope: Scope) =>
  readableAssignments(scope)
    .selectAll('assignments')
    .select((sql) => [
      sql
        .selectFrom('items')
        .select('itemType')
        .whereRef('items.id', '=', 'assignments.itemId')
        .$asScalar()
        .as('itemType'),
      sql
        .selectFrom('topics')
        .select('name')
        .whereRef('topics.id', '=', 'assignments.topicId')
        .as('topic'),
    ])

type AssignmentRow = Awaited<ReturnType<ReturnType<typeof visibleAssignments>['execute']>>[number]

/** Names only the students whom the caller may see: a student never learns who else needs help. */
export async function presentAssignments(
  scope: Scope,
  rows: AssignmentRow[],
): Promise<Assignment[]> {
  if (rows.length === 0) return []
  const studentIds = new Map(rows.map(({ id }) => [id, [] as string[]]))
  const visible = (assignmentIds: string[]) =>
    scope
      .from('assignmentStudents')
      .select(['assignmentId', 'studentId'])
      .where('assignmentId', 'in', assignmentIds)
      .where(isVisibleStudent(scope, 'assignmentStudents.studentId'))
  const named = await readAllOf(scope, [...studentIds.keys()], visible, {
    by: 'assignmentId',
    holds: 'text',
    id: 'studentId',
  })
  for (const { assignmentId, studentId } of named) studentIds.get(assignmentId)?.push(studentId)
  return rows.map((row) => ({
    ...row,
    studentIds: studentIds.get(row.id) ?? [],
    createdAt: toInstant(row.createdAt),
  }))
}

export async function readAssignment(scope: Scope, id: string) {
  const rows = await visibleAssignments(scope).where('assignments.id', '=', id).execute()
  const [assignment] = await presentAssignments(scope, rows)
  if (assignment) return assignment
  found(
    await scope.from('assignments').select('id').where('id', '=', id).executeTakeFirst(),
    phrase('There is no such assignment.'),
  )
  throw new ApiError('forbidden', phrase('This assignment is not yours.'))
}

const nameStudents = (scope: Scope, assignmentId: string, studentIds: string[]) =>
  scope.insertAll(
    'assignmentStudents',
    [...new Set(studentIds)].map((studentId) => ({ assignmentId, studentId })),
  )

const namedBy = (scope: Scope, assignmentId: string) =>
  scope
    .from('assignmentStudents')
    .select('studentId as id')
    .where('assignmentId', '=', assignmentId)

export async function unnameStudents(
  scope: Scope,
  { id, itemId }: Assignment,
  studentIds: string[],
) {
  for await (const some of scope.inParts(studentIds)) {
    const removal = scope
      .deleteFrom('assignmentStudents')
      .where('assignmentId', '=', id)
      .where('studentId', 'in', some)
    await unassigning(scope, [itemId], namedBy(scope, id).where('studentId', 'in', some), removal)
  }
}

async function toColumns(
  scope: Scope,
  {
    groupId = null,
    studentIds = [],
    reason = 'regular',
    topic,
    sourceTestId = null,
  }: NewAssignment,
) {
  if (!groupId && studentIds.length === 0) {
    throw new ApiError('invalid_request', phrase('Choose a group or at least one student.'), {
      field: 'studentIds',
    })
  }
  if (sourceTestId) await findItem(scope, sourceTestId, 'test')
  const findTopic = await registerTopics(scope, [topic])
  return { groupId, reason, sourceTestId, topicId: findTopic(topic)?.id ?? null }
}

/** Stores an assignment whose item, group and students have been checked. */
export async function insertAssignment(scope: Scope, fields: NewAssignment) {
  const id = randomUUID()
  const columns = await toColumns(scope, fields)
  await scope
    .insert('assignments', {
      ...columns,
      id,
      itemId: fields.itemId,
      createdBy: scope.user.id,
      createdAt: scope.now(),
    })
    .execute()
  const { itemId, groupId, studentIds = [], reason } = fields
  await nameStudents(scope, id, studentIds)
  await notifyOfWork(scope, await findItem(scope, itemId), [groupId, ...studentIds], reason)
  return id
}

/** Whom of those newly named an assignment reaches. Remedial work is never given twice. */
async function toAdd(scope: Scope, item: ItemRow, { reason, studentIds = [] }: NewAssignment) {
  await assertSeesStudents(scope, studentIds)
  return reason === 'remedial' ? studentsWithout(scope, item, studentIds) : studentIds
}

export const createAssignment = (outer: Scope, fields: NewAssignment) =>
  outer.writeLong(async (scope) => {
    const item = await loadAssignable(scope, fields.itemType, fields.itemId)
    await assertTeachesGroups(scope, fields.groupId ? [fields.groupId] : [])
    const studentIds = await toAdd(scope, item, fields)
    if (!fields.groupId && fields.studentIds?.length && studentIds.length === 0) {
      throw new ApiError(
        'conflict',
        phrase(
          '{itemType, select, class {Each has this class already, or is deactivated.} other {Each has this test already, or is deactivated.}}',
          { itemType: item.itemType },
        ),
        { field: 'studentIds' },
      )
    }
    const itemId = await idToAssign(scope, item)
    return readAssignment(scope, await insertAssignment(scope, { ...fields, itemId, studentIds }))
  })

export const changeAssignment = (outer: Scope, id: string, change: AssignmentChange) =>
  outer.writeLong(async (scope) => {
    const current = await readAssignment(scope, id)
    const edited = { ...current, ...change }
    if (edited.itemId !== current.itemId || edited.itemType !== current.itemType) {
      throw new ApiError(
        'invalid_request',
        phrase('An assignment keeps its item. Delete it and make another.'),
        { field: 'itemId' },
      )
    }
    // Giving the item to anyone new takes the same rights as assigning it afresh.
    const newGroupIds = edited.groupId && edited.groupId !== current.groupId ? [edited.groupId] : []
    const named = new Set(current.studentIds)
    const newStudentIds = edited.studentIds.filter((studentId) => !named.has(studentId))
    let added: string[] = []
    let item: ItemRow | undefined
    if (newGroupIds.length + newStudentIds.length > 0) {
      item = await loadAssignable(scope, current.itemType, current.itemId)
      if (needsOwnCopy(scope, item))
        throw new ApiError('forbidden', phrase('Only its owner can give this test to others.'))
      await assertTeachesGroups(scope, newGroupIds)
      added = await toAdd(scope, item, { ...edited, studentIds: newStudentIds })
      edited.studentIds = [...edited.studentIds.filter((id) => named.has(id)), ...added]
    }

    const columns = await toColumns(scope, edited)
    // First, so that a student who had it through the group and is now named never loses it.
    await nameStudents(scope, id, added)
    const update = scope.update('assignments').set(columns).where('id', '=', id)
    if (current.groupId && current.groupId !== edited.groupId) {
      await unassigning(scope, [current.itemId], studentsOfGroups(scope, [current.groupId]), update)
    } else await update.execute()
    const staying = new Set(edited.studentIds)
    await unnameStudents(
      scope,
      current,
      current.studentIds.filter((studentId) => !staying.has(studentId)),
    )
    if (item) await notifyOfWork(scope, item, [...newGroupIds, ...added], edited.reason)
    return readAssignment(scope, id)
  })

/** Students keep their work and handouts, so an item that is assigned again returns as they left it. */
export const deleteAssignment = (outer: Scope, id: string) =>
  outer.writeLong(async (scope) => {
    const assignment = await readAssignment(scope, id)
    const { itemId, groupId, studentIds } = assignment
    await unnameStudents(scope, assignment, studentIds)
    // It may still name students whom the caller does not see.
    const named = namedBy(scope, id)
    const students = groupId ? named.union(studentsOfGroups(scope, [groupId])) : named
    await unassigning(
      scope,
      [itemId],
      students,
      scope.deleteFrom('assignments').where('id', '=', id),
    )
  })
