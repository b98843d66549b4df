import { counted, joinFacts, Role, type Group } from '@hybrid-school/core'
import { ROLE_NAMES } from '../auth/roles'

export const ROLE_CHOICES = Role.options.map((value) => ({ value, label: ROLE_NAMES[value] }))

export const describeGroup = (group: Group, schoolName?: string) =>
  joinFacts(
    schoolName,
    group.gradeLevel,
    counted(group.studentIds.length, 'student'),
    group.teacherIds.length > 0 ? counted(group.teacherIds.length, 'teacher') : 'No teacher yet',
  )

export const isMember = ({ studentIds, teacherIds }: Group, userId: string) =>
  studentIds.includes(userId) || teacherIds.includes(userId)

const MOST_NAMED = 20

/** A name that repeats, as 6A does in every school, is given once with its count. */
export function nameSome(all: string[]) {
  const counts = new Map<string, number>()
  for (const name of all) counts.set(name, (counts.get(name) ?? 0) + 1)
  const names = [...counts].map(([name, count]) => (count > 1 ? `${name} (×${count})` : name))
  const more = names.length - MOST_NAMED
  return names.slice(0, MOST_NAMED).join(', ') + (more > 0 ? ` and ${more} more` : '')
}
