import { joinFacts, Role, t, type Group } from '@hybrid-school/core'
import { roleName } from '../auth/roles'

export const roleChoices = () => Role.options.map((value) => ({ value, label: roleName(value) }))

export const describeGroup = (group: Group, schoolName?: string) =>
  joinFacts(
    schoolName,
    group.gradeLevel,
    t('{count, plural, one {{count} student} other {{count} students}}', {
      count: group.studentIds.length,
    }),
    group.teacherIds.length > 0
      ? t('{count, plural, one {# teacher} other {# teachers}}', { count: group.teacherIds.length })
      : t('No teacher yet'),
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
  const named = names.slice(0, MOST_NAMED).join(', ')
  return more > 0 ? t('{names} and {more} more', { names: named, more }) : named
}
