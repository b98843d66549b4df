import { phrase } from '@hybrid-school/core'
import { sql } from 'kysely'
import type { Queries } from '../../platform/db/database'
import type { NetworkScope } from '../../platform/db/scope'
import { ApiError, found } from '../../platform/http/apiError'
import { enqueueJob, type JobKind } from '../../platform/jobs/queue'
import { recordChanges } from '../audit/record'
import { endEnrolments } from '../roster/changes'
import { storeUsers, toUser } from '../roster/users'
import { erasureOf } from './erased'
import { conditionOf, type Holding, type Person, type Rows } from './holding'
import { everyHolding } from './holdings'

export const REMOVE_FILES: JobKind<string[]> = 'erasures.removeFiles'

export const findPerson = async (scope: NetworkScope, id: string) =>
  found(
    await scope.from('users').selectAll().where('id', '=', id).executeTakeFirst(),
    phrase('There is no such user.'),
  )

export const noteErasure = (queries: Queries, userId: string, erasedAt: number) =>
  queries
    .insertInto('erasures')
    .values({ userId, erasedAt })
    .onConflict((noted) => noted.doNothing())
    .execute()

/** As for anyone who leaves: their devices are signed out, and they count in no later figure. */
async function leave(scope: NetworkScope, person: Person) {
  const before = toUser(person)
  await storeUsers(scope, [{ before, after: { ...before, active: false } }])
  const groups = scope.from('groupMembers').select('groupId').where('userId', '=', person.id)
  const groupIds = (await groups.execute()).map(({ groupId }) => groupId)
  if (groupIds.length > 0) await endEnrolments(scope, groupIds, [person.id])
}

async function eraseRows(
  scope: NetworkScope,
  [name, holding]: [string, Holding],
  rows: Rows,
  person: Person,
) {
  const [table, theirs, queries] = [sql.id(name), conditionOf(rows, person), scope.acrossNetworks]
  if (rows.files) {
    const files = await rows.files(sql`(select id from ${table} where ${theirs})`).execute(queries)
    const keys = files.rows.map(({ key }) => key)
    if (keys.length > 0) await enqueueJob(scope, REMOVE_FILES, keys)
  }
  if (rows.erasure === 'deleted') await sql`delete from ${table} where ${theirs}`.execute(queries)
  if (rows.erasure === 'wiped') {
    const blanks = Object.entries(holding.wiped!).map(
      ([column, blank]) => sql`${sql.id(column)} = ${blank}`,
    )
    await sql`update ${table} set ${sql.join(blanks)} where ${theirs}`.execute(queries)
  }
}

/**
 * Does what holdings.ts says, and gives the time. Their name goes last, together with the note that
 * they are erased, so an erasure that a kill cuts short can be asked for again.
 */
export const erasePerson = (outer: NetworkScope, id: string, confirmedName?: string) =>
  outer.writeLong(async (scope) => {
    const person = await findPerson(scope, id)
    const earlier = await erasureOf(scope.acrossNetworks, id)
    if (earlier) return earlier.erasedAt
    if (confirmedName && confirmedName.normalize() !== person.displayName.normalize()) {
      throw new ApiError('invalid_request', phrase('Type their name exactly as it is shown.'), {
        field: 'confirm',
      })
    }
    await leave(scope, person)
    const steps = everyHolding()
      .flatMap((entry) => (entry[1].rows ?? []).map((rows) => ({ entry, rows })))
      .filter(({ rows }) => rows.erasure !== 'kept')
      .sort((a, b) => +(a.entry[0] === 'users') - +(b.entry[0] === 'users'))
    for (const { entry, rows } of steps) {
      await scope.giveWay()
      await eraseRows(scope, entry, rows, person)
    }
    const erasedAt = scope.now()
    await noteErasure(scope.acrossNetworks, id, erasedAt)
    await recordChanges(scope, [{ action: 'personErased', userId: id }])
    return erasedAt
  })
