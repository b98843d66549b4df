import { joinFacts, Role, t, type Group, type Term } from '@hybrid-school/core'
import { parseISO } from 'date-fns/parseISO'
import { dateWords } from '../../offline/timeWords'
import { roleName } from '../auth/roles'

export const roleChoices = () => Role.options.map((value) => ({ value, label: roleName(value) }))

export const countActive = (ids: string[], { inactiveIds }: Group) =>
  ids.filter((id) => !inactiveIds.includes(id)).length

export function describeGroup(group: Group, schoolName?: string) {
  const teachers = countActive(group.teacherIds, group)
  const untaught = group.teacherIds.length > 0 ? t('No active teacher') : t('No teacher yet')
  return joinFacts(
    schoolName,
    group.gradeLevel,
    group.archivedAt
      ? t('Archived on {day}', { day: dateWords(group.archivedAt, 'dayOfYear') })
      : t('{count, plural, one {{count} student} other {{count} students}}', {
          count: countActive(group.studentIds, group),
        }),
    teachers > 0
      ? t('{count, plural, one {# teacher} other {# teachers}}', { count: teachers })
      : untaught,
  )
}

export const dayOfTerm = (day: string) => dateWords(parseISO(day), 'dayOfYear')

export const describeTerm = ({ from, to }: Term) =>
  t('{from} to {to}', { from: dayOfTerm(from), to: dayOfTerm(to) })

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
