import { randomUUID } from 'node:crypto'
import { fold, phrase, type NewSchool, type School, type SchoolQuery } from '@hybrid-school/core'
import type { NetworkScope, Scope } from '../../platform/db/scope'
import { nameColumns } from '../../platform/db/search'
import { ApiError, found } from '../../platform/http/apiError'
import { visibleSchools } from '../policy/people'
import { pageByName } from './lists'
import { deleteUnlessUsed } from './removal'

export const newSchoolRow = (name: string) => ({ id: randomUUID(), name, ...nameColumns(name) })

export async function findSchool(scope: NetworkScope, id: string) {
  return found(
    await scope.from('schools').selectAll().where('id', '=', id).executeTakeFirst(),
    phrase('There is no such school.'),
  )
}

export const listSchools = (scope: Scope, query: SchoolQuery) =>
  pageByName(visibleSchools(scope), query)

export async function readSchool(scope: Scope, id: string) {
  const school = await visibleSchools(scope).where('id', '=', id).executeTakeFirst()
  if (school) return school
  await findSchool(scope, id)
  throw new ApiError('forbidden', phrase('This is not your school.'))
}

/** Pickers and imports know a school by its name, so no two in a network may have the same. */
export async function assertSchoolNameFree(scope: NetworkScope, name: string) {
  const named = scope.from('schools').select('name').where('search', '=', fold(name))
  const twin = await named.executeTakeFirst()
  if (!twin) return
  throw new ApiError(
    'conflict',
    phrase('There is already a school named {name}. Choose another name.', { name: twin.name }),
  )
}

export const createSchool = (scope: NetworkScope, { name }: NewSchool): Promise<School> =>
  scope.write(async (scope) => {
    await assertSchoolNameFree(scope, name)
    return scope.insert('schools', newSchoolRow(name)).returningAll().executeTakeFirstOrThrow()
  })

export const changeSchool = (scope: NetworkScope, id: string, changes: Partial<NewSchool>) =>
  scope.write(async (scope) => {
    const school = await findSchool(scope, id)
    const { name = school.name } = changes
    if (fold(name) !== fold(school.name)) await assertSchoolNameFree(scope, name)
    await scope
      .update('schools')
      .set({ name, ...nameColumns(name) })
      .where('id', '=', id)
      .execute()
    return { ...school, name }
  })

export const deleteSchool = (scope: NetworkScope, id: string) =>
  scope.write(async (scope) => {
    const { name } = await findSchool(scope, id)
    await deleteUnlessUsed(
      scope.deleteFrom('schools').where('id', '=', id),
      phrase('{name} still has users or groups. Move or delete them first.', { name }),
    )
  })
