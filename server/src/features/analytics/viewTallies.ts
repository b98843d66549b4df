import { countStudent, type Tally } from '@hybrid-school/core'
import type { Scope } from '../../platform/db/scope'
import { rollAt } from '../roster/history'
import { eachStanding, eachStandingBySchool } from './results'
import { readSchoolTallies, tallyFor } from './rollUp'
import { isFiltered, isWide, NO_SCHOOL, termIdOf, type View } from './view'

/** Whether the schools' stored tallies answer a view, so that no result need be read. */
export const isRolledUp = (view: View) => isWide(view) && !isFiltered(view)

/** A network's tallies by school; for any other scope, a single one. */
export async function readTallies(scope: Scope, view: View) {
  if (isRolledUp(view)) {
    return readSchoolTallies(
      scope,
      termIdOf(view),
      view.scope === 'school' ? [view.scopeId] : undefined,
    )
  }
  const tallies = new Map<string, Tally>()
  if (view.scope === 'network' && !view.filter.testId) {
    await eachStandingBySchool(scope, view, (schoolId) => {
      const tally = tallyFor(tallies, schoolId)
      return (standing) => countStudent(tally, standing)
    })
    return tallies
  }
  const students =
    view.scope === 'network' ? await rollAt(scope, view.at).selectAll().execute() : []
  const schoolOf = new Map(students.map(({ id, schoolId }) => [id, schoolId]))
  await eachStanding(scope, view, (standing, studentId) =>
    countStudent(tallyFor(tallies, schoolOf.get(studentId) ?? NO_SCHOOL), standing),
  )
  return tallies
}
