import { expressionBuilder, sql, type SelectQueryBuilder } from 'kysely'
import type { Caller, Scope } from '../../platform/db/scope'
import type { Tables } from '../../platform/db/tables'
import { rollAt, studentsAt, type Moment } from '../roster/history'
import { recipients } from './assigned'
import { mayName, readNameable } from './items'
import { marksWork } from './marking'
import { isStaff, visibleStudentIds, type Students } from './people'

type ReportRow = Tables['reports']

// Totals: a teacher's cover their own school, and their students at any other.

export const maySeeTotals = (user: Caller) => isStaff(user)

export const maySeeNetworkTotals = (user: Caller) => user.role === 'admin'

export const maySeeSchoolTotals = (user: Caller, schoolId: string) =>
  maySeeNetworkTotals(user) || (maySeeTotals(user) && schoolId === user.schoolId)

/** The students whom staff may see even in totals. */
export function countableStudents(scope: Scope, at?: Moment, itemId?: string) {
  const students = studentsAt(scope, at)
  if (maySeeNetworkTotals(scope.user)) return students
  const { schoolId } = scope.user
  const ofSchoolThen = rollAt(scope, at).select('roll.id').where('roll.schoolId', '=', schoolId)
  return students.where((user) =>
    user.or([
      at === undefined
        ? user('users.schoolId', '=', schoolId)
        : user('users.id', 'in', ofSchoolThen),
      isNamed(scope, at, itemId),
    ]),
  )
}

/** Those of `students` whom a view may name. An item's own view names all whose work on it the caller marks. */
export const onlyNamed = (scope: Scope, students: Students, at: Moment, itemId?: string) =>
  scope.user.role === 'admin' ? students : students.where(isNamed(scope, at, itemId))

function isNamed(scope: Scope, at: Moment, itemId?: string) {
  const is = expressionBuilder<Tables, 'users'>()
  const visible = is('users.id', 'in', visibleStudentIds(scope, at))
  return itemId ? visible.or(marksWork(scope, sql.val(itemId), sql.ref('users.id'))) : visible
}

// Making a report. One made in another role shows what that role could see, so it is not theirs now.

export const madeReport = ({ user }: Scope, report: ReportRow) =>
  report.createdBy === user.id && report.creatorRole === user.role

export const reportsMade = (scope: Scope) =>
  scope
    .from('reports')
    .where('createdBy', '=', scope.user.id)
    .where('creatorRole', '=', scope.user.role)

export const mayChangeReport = (scope: Scope, report: ReportRow) =>
  scope.user.role === 'admin' || madeReport(scope, report)

// Reading a report, for those who may open the view that it was made of.

/** Even those of a student, group or test that is gone. */
export const mayReadEveryReport = (user: Caller) => user.role === 'admin'

type StudentIds = SelectQueryBuilder<Tables, 'users', { id: string }>

async function mayNameAllWorkOf(scope: Scope, studentIds: StudentIds, at: Moment) {
  const [inGroups, byName] = recipients(scope, at)
  const work = scope
    .from('attempts')
    .select('testId as itemId')
    .where('studentId', 'in', studentIds)
    .union(inGroups.clearSelect().select('itemId').where('groupMembers.userId', 'in', studentIds))
    .union(byName.clearSelect().select('itemId').where('studentId', 'in', studentIds))
  const itemIds = (await work.execute()).map(({ itemId }) => itemId)
  return (await readNameable(scope, itemIds)).size === itemIds.length
}

/** Somebody else's opens only if it can name nobody and nothing that the caller may not know of. */
export async function mayReadReport(scope: Scope, report: ReportRow, studentIds: StudentIds) {
  if (mayChangeReport(scope, report)) return true
  // Any wider report names the students that its maker may see, who are not everybody's.
  if (report.scope !== 'student' && report.scope !== 'group') return false
  if (report.testId && !(await mayName(scope, report.testId))) return false
  return mayNameAllWorkOf(scope, studentIds, report.at ?? undefined)
}
