import { chunks, type ListedStudent, type Whereabouts } from '@hybrid-school/core'
import type { Scope } from '../../platform/db/scope'
import { taughtGroupIds } from '../policy/people'
import { membersAt, rollAt, type Moment } from '../roster/history'
import type { Cover, View } from './view'

const STUDENTS_PER_QUERY = 1000

/** The name of a group's or a student's school. */
export async function readSchoolOf(scope: Scope, { scope: kind, scopeId }: View) {
  if (kind !== 'group' && kind !== 'student') return undefined
  const schoolId = scope
    .from(kind === 'group' ? 'groups' : 'users')
    .select('schoolId')
    .where('id', '=', scopeId)
  const school = scope.from('schools').select('name').where('id', 'in', schoolId)
  return (await school.executeTakeFirst())?.name
}

async function readWhereabouts(
  scope: Scope,
  studentIds: string[],
  at: Moment,
  withSchool: boolean,
) {
  const schools = await scope.from('schools').select(['id', 'name']).execute()
  const schoolNames = new Map<string | null, string>(schools.map(({ id, name }) => [id, name]))
  // Naming any other group would tell a teacher who is in it.
  const taught = await taughtGroupIds(scope)
    .select(['name', 'schoolId'])
    .orderBy('sortKey')
    .execute()
  const groups = new Map(taught.map((group, rank) => [group.id, { ...group, rank }]))

  const whereabouts = new Map<string, Required<Pick<Whereabouts, 'groups'>> & Whereabouts>()
  for (const some of chunks(studentIds, STUDENTS_PER_QUERY)) {
    const roll = await rollAt(scope, at).selectAll().where('id', 'in', some).execute()
    const schoolOf = new Map(roll.map(({ id, schoolId }) => [id, schoolId]))
    const members = scope.acrossNetworks.selectFrom(membersAt(scope, at)).selectAll()
    const memberships = [
      ...some.map((userId) => ({ userId, groupId: '' })),
      ...(await members.where('userId', 'in', some).execute()),
    ]
    const rows = memberships
      .map(({ userId: id, groupId }) => ({
        id,
        schoolId: schoolOf.get(id) ?? null,
        group: groups.get(groupId),
      }))
      .sort((a, b) => (a.group?.rank ?? 0) - (b.group?.rank ?? 0))
    for (const { id, schoolId, group } of rows) {
      const school = withSchool ? schoolNames.get(schoolId) : undefined
      const place = whereabouts.get(id) ?? { school, groups: [] }
      whereabouts.set(id, place)
      if (!group) continue
      const elsewhere = group.schoolId === schoolId ? '' : ` (${schoolNames.get(group.schoolId)})`
      place.groups.push(group.name + elsewhere)
    }
  }
  return whereabouts
}

/**
 * Adds to each row where its student is found, unless the kind of view says so already.
 * It changes the rows, as a network's CSV has too many to copy.
 */
export async function addWhereabouts<Row extends ListedStudent>(
  scope: Scope,
  { scope: kind, at }: Pick<Cover, 'scope' | 'at'>,
  rows: Row[],
) {
  if (kind === 'student' || kind === 'group' || rows.length === 0) return rows
  const studentIds = [...new Set(rows.map(({ studentId }) => studentId))]
  const whereabouts = await readWhereabouts(scope, studentIds, at, kind !== 'school')
  for (const row of rows) Object.assign(row, whereabouts.get(row.studentId))
  return rows
}
