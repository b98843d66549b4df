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

export function nameSome(names: string[]) {
  const more = names.length - MOST_NAMED
  return names.slice(0, MOST_NAMED).join(', ') + (more > 0 ? ` and ${more} more` : '')
}
