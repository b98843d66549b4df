import { sql } from 'kysely'
import { toJson } from '../../platform/db/columns'
import { listed } from '../../platform/db/lists'
import type { Scope } from '../../platform/db/scope'
import type { ItemRow } from '../items/tables'
import { recipients } from '../policy/assigned'
import { GIVEN_STATUSES } from '../policy/items'

// An item and every copy that descends from it are one piece of work, which nobody is sent twice.

const STUDENTS_PER_QUERY = 100

/** What the items of one piece of work have in common. */
export const originColumn = sql<string>`coalesce(${sql.ref('items.originId')}, ${sql.ref('items.id')})`

/** The work that each student has: given by name or through a group, or handed in at any time. */
function workOf(scope: Scope, studentIds: string[], originIds?: string[]) {
  const students = listed(scope, toJson(studentIds))
  const origins = listed(scope, toJson(originIds ?? []))
  const itemIds = scope
    .from('items')
    .select('items.id')
    .where((is) => is('items.id', 'in', origins).or('items.originId', 'in', origins))
  const [inGroups, byName] = recipients(scope)
  const given = [
    inGroups.where('groupMembers.userId', 'in', students),
    byName.where('assignmentStudents.studentId', 'in', students),
  ].map((assignments) =>
    (assignments as typeof byName)
      .innerJoin('items', 'items.id', 'assignments.itemId')
      .select(originColumn.as('originId'))
      .where('items.status', 'in', GIVEN_STATUSES)
      .$if(!!originIds, (query) => query.where('assignments.itemId', 'in', itemIds)),
  )
  return scope
    .from('attempts')
    .innerJoin('items', 'items.id', 'attempts.testId')
    .select(['attempts.studentId', originColumn.as('originId')])
    .where('attempts.studentId', 'in', students)
    .where('attempts.state', '!=', 'inProgress')
    .$if(!!originIds, (query) => query.where('attempts.testId', 'in', itemIds))
    .union(given)
    .execute()
}

/** Those of these students who are active, and do not have this piece of work. */
export async function studentsWithout(scope: Scope, item: ItemRow, studentIds: string[]) {
  const lacking = new Set<string>()
  for await (const some of scope.inParts(studentIds)) {
    const active = scope.from('users').select('id').where('id', 'in', some).where('active', '=', 1)
    for (const { id } of await active.execute()) lacking.add(id)
    for (const { studentId } of await workOf(scope, some, [item.originId ?? item.id])) {
      lacking.delete(studentId)
    }
  }
  return studentIds.filter((id) => lacking.has(id))
}

/** The origins of the work that every one of these students has. Many students soon share none. */
export async function workSharedBy(scope: Scope, studentIds: string[]) {
  let shared: string[] | undefined
  for await (const some of scope.inParts([...new Set(studentIds)], STUDENTS_PER_QUERY)) {
    const holders = new Map<string, number>()
    for (const { originId } of await workOf(scope, some, shared)) {
      holders.set(originId, (holders.get(originId) ?? 0) + 1)
    }
    shared = [...holders.keys()].filter((originId) => holders.get(originId) === some.length)
    if (shared.length === 0) break
  }
  return shared ?? []
}
