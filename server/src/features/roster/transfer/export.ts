import { compareText, isTranslated, phrase, remembering, wordIn } from '@hybrid-school/core'
import { toCsv } from '../../../platform/csv/write'
import type { Scope } from '../../../platform/db/scope'
import { csvLocaleOf } from '../readerLocale'
import { findSchool } from '../schools'
import { joinGroups } from './entries'
import { readSnapshot } from './snapshot'
import { EXPORTED } from './vocabulary'

/** One row a person, in the form that the import reads. */
export async function exportRoster(scope: Scope, schoolId?: string) {
  if (schoolId) await findSchool(scope, schoolId)
  const { schools, users, groupsOfUser } = await readSnapshot(scope)
  const schoolNames = new Map<string | null, string>(schools.map(({ id, name }) => [id, name]))
  const locale = csvLocaleOf(scope)
  const cellFor = remembering((value) =>
    isTranslated(locale)
      ? wordIn(
          locale,
          phrase(
            /* translators: a roster's cell, which the import must know again */ '{value, select, student {student} teacher {teacher} admin {admin} yes {yes} other {no}}',
            { value },
          ),
        )
      : value,
  )
  const rows = users
    .filter((user) => !schoolId || user.schoolId === schoolId)
    .map((user) => {
      const groups = groupsOfUser.get(user.id) ?? []
      const [gradeLevel = '', otherLevel] = new Set(groups.map((group) => group.gradeLevel))
      return [
        user.email,
        user.displayName,
        cellFor(user.role),
        schoolNames.get(user.schoolId) ?? '',
        joinGroups(groups.map(({ name }) => name).sort(compareText)),
        otherLevel === undefined ? gradeLevel : '',
        cellFor(user.active ? 'yes' : 'no'),
        user.username,
      ]
    })
  const headings = EXPORTED.map(([, heading]) => wordIn(locale, heading))
  return new TextEncoder().encode(toCsv([headings, ...rows], locale))
}
