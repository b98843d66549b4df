import type { AffectedStudents } from '@hybrid-school/core'
import { toJson } from '../../platform/db/columns'
import { countRows } from '../../platform/db/count'
import type { Scope } from '../../platform/db/scope'
import { assignedStudents, recipients } from '../policy/assigned'
import { visibleStudentIds } from '../policy/people'
import { isLatestAttempt } from '../policy/work'
import { planGroups, readGroupIds } from './groups'
import type { ItemRow } from './tables'

const MAX_NAMES = 5

/** The students who have the item now, and would not if its groups were set to `groupIds`. */
async function studentsLosing(scope: Scope, item: ItemRow, groupIds: string[]) {
  const { added, removed } = await planGroups(scope, item, groupIds)
  if (removed.length === 0) return undefined
  const [inGroups, byName] = recipients(scope)
  const staying = scope
    .from('assignments')
    .select('assignments.id')
    .where('assignments.itemId', '=', item.id)
    .where((is) =>
      is.or([
        is('assignments.reason', '!=', 'regular'),
        is('assignments.groupId', 'is', null),
        is('assignments.groupId', 'not in', removed),
      ]),
    )
  const joining = scope.from('groupMembers').select('userId').where('groupId', 'in', added)
  return assignedStudents(scope, item.id)
    .where('users.id', 'not in', inGroups.where('assignments.id', 'in', staying))
    .where('users.id', 'not in', byName.where('assignments.id', 'in', staying))
    .$if(added.length > 0, (students) => students.where('users.id', 'not in', joining))
}

/** The caller does not see the groups that others chose, and cannot take the item from them. */
async function otherGroupsKeeping(scope: Scope, item: ItemRow, groupIds: string[]) {
  const { removed } = await planGroups(scope, item, groupIds)
  const known = new Set([...groupIds, ...removed])
  const others = (await readGroupIds(scope, [item.id]))(item.id).filter((id) => !known.has(id))
  if (others.length === 0) return 0
  return countRows(
    scope.from('groups').select('id').where('id', 'in', others).where('archivedAt', 'is', null),
  )
}

/** Two subqueries of student ids. */
function workOn(scope: Scope, { id, itemType }: ItemRow) {
  if (itemType === 'test') {
    const attempts = scope
      .from('attempts')
      .select('studentId')
      .where('testId', '=', id)
      .where(isLatestAttempt)
    return {
      working: attempts.where('state', '=', 'inProgress'),
      finished: attempts.where('state', '!=', 'inProgress'),
    }
  }
  const progress = scope.from('progress').select('studentId').where('classId', '=', id)
  return {
    working: progress.where('finishedAt', 'is', null).where('completedBlockIds', '!=', toJson([])),
    finished: progress.where('finishedAt', 'is not', null),
  }
}

/** What a teacher is told before ending an item for everyone or, given `groupIds`, for the rest. */
export async function affectedStudents(
  scope: Scope,
  item: ItemRow,
  groupIds: string[] | undefined,
): Promise<AffectedStudents> {
  const students = groupIds
    ? await studentsLosing(scope, item, groupIds)
    : assignedStudents(scope, item.id)
  const otherGroups = (groupIds && (await otherGroupsKeeping(scope, item, groupIds))) || undefined
  if (!students) return { working: 0, opened: 0, finished: 0, names: [], otherGroups }

  const work = workOn(scope, item)
  const received = scope.from('receipts').select('studentId').where('itemId', '=', item.id)
  const working = students.where('users.id', 'in', work.working)
  const finished = students.where('users.id', 'in', work.finished)
  const opened = students
    .where('users.id', 'in', received)
    .where('users.id', 'not in', work.working)
    .where('users.id', 'not in', work.finished)
  const named = await working
    .select('users.displayName')
    .where('users.id', 'in', visibleStudentIds(scope))
    .orderBy('users.sortKey')
    .limit(MAX_NAMES)
    .execute()
  return {
    working: await countRows(working),
    opened: await countRows(opened),
    finished: await countRows(finished),
    names: named.map(({ displayName }) => displayName),
    otherGroups,
  }
}
