import { randomUUID } from 'node:crypto'
import { chunks } from '@hybrid-school/core'
import type { Queries } from '../../platform/db/database'
import type { NetworkScope } from '../../platform/db/scope'
import type { Tables } from '../../platform/db/tables'
import { enqueueJob, type JobKind } from '../../platform/jobs/queue'

export type Revocation = Tables['revocations']

export const LIST_REVOCATIONS: JobKind<Revocation[]> = 'revocations.list'

const ROWS_PER_STATEMENT = 200

export async function noteRevocations(queries: Queries, revocations: Revocation[]) {
  for (const some of chunks(revocations, ROWS_PER_STATEMENT)) {
    const noting = queries.insertInto('revocations').values(some)
    await noting.onConflict((noted) => noted.doNothing()).execute()
  }
}

/** Call it in the write that takes the access away. They are then listed beside the backups. */
export async function revoke(scope: NetworkScope, revocations: Revocation[]) {
  if (revocations.length === 0) return
  await noteRevocations(scope.acrossNetworks, revocations)
  await enqueueJob(scope, LIST_REVOCATIONS, revocations)
}

export const noteDeactivated = (scope: NetworkScope, userIds: string[]) =>
  revoke(
    scope,
    userIds.map((userId) => ({ userId, kind: 'deactivated', mark: randomUUID() })),
  )

export async function revocationsOf(
  scope: NetworkScope,
  userIds: string[],
  kind: Revocation['kind'],
) {
  if (userIds.length === 0) return []
  const ofKind = scope.acrossNetworks.selectFrom('revocations').selectAll().where('kind', '=', kind)
  return ofKind.where('userId', 'in', userIds).execute()
}

export async function noteReactivated(scope: NetworkScope, userIds: string[]) {
  const lifted = await revocationsOf(scope, userIds, 'deactivated')
  await revoke(
    scope,
    lifted.map((deactivation) => ({ ...deactivation, kind: 'reactivated' })),
  )
}
