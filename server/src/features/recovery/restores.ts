import { randomUUID } from 'node:crypto'
import { HOUR_MS, MINUTE_MS, toInstant, type RestoreNews } from '@hybrid-school/core'
import type { RestoreReport } from '@hybrid-school/core'
import { sql, type Expression } from 'kysely'
import { toFlag } from '../../platform/db/columns'
import type { Database, Queries } from '../../platform/db/database'
import { preparedAcrossNetworks } from '../../platform/db/prepared'
import type { NetworkScope } from '../../platform/db/scope'
import type { RestoreRow } from './tables'

// Each restore begins an era, which is known by its id. The first era is ''.

/** Processes' clocks differ, so work stamped this long before a backup may yet be missing from it. */
const MARGIN_MS = MINUTE_MS
/** A device stamps its receipts by its own idea of the server's time. */
const DEVICE_MARGIN_MS = HOUR_MS

const allRestores = preparedAcrossNetworks((queries) =>
  queries.selectFrom('restores').selectAll().orderBy('place'),
)

/** Oldest first. Never call it inside a write. */
export const readRestores = (database: Database) => allRestores(database)

/** Whether this database was restored only to try a backup, and so must leave the real ones alone. */
export const isRehearsal = async (database: Database) =>
  (await readRestores(database)).at(-1)?.rehearsal === 1

export const eraOf = (restores: RestoreRow[]) => restores.at(-1)?.id ?? ''

/** The earliest moment to which the server has gone back since an era, which may itself be lost. */
function wentBackTo(restores: RestoreRow[], era: string) {
  const later = restores.slice(restores.findIndex(({ id }) => id === era) + 1)
  return Math.min(...later.map(({ backupAt }) => backupAt))
}

export const mayBeLost = (restores: RestoreRow[], { era, at }: { era: string; at: number }) =>
  at >= wentBackTo(restores, era) - MARGIN_MS

/** It reaches back to the earliest backup, as work that was returned once may be lost again. */
export function newsOf(restores: RestoreRow[]): RestoreNews {
  const since = wentBackTo(restores, '') - DEVICE_MARGIN_MS
  return { restoreId: eraOf(restores), since: since === Infinity ? null : toInstant(since) }
}

/** Tells devices, from now on, that the server has gone back to a backup. */
export async function noteRestore(
  queries: Queries,
  backupAt: number,
  restoredAt: number,
  rehearsal = false,
) {
  const { length: place } = await queries.selectFrom('restores').select('id').execute()
  await queries
    .insertInto('restores')
    .values({ id: randomUUID(), place, backupAt, restoredAt, rehearsal: toFlag(rehearsal) })
    .execute()
}

export async function reportOnRestore(scope: NetworkScope): Promise<RestoreReport | null> {
  const last = (await readRestores(scope.services.database)).at(-1)
  if (!last) return null
  const returned = scope
    .from('returnedWork')
    .distinct()
    .where('restoreId', '=', last.id)
    .where('outcome', '!=', 'unneeded')
  const aside = scope.from('recoveredWork').distinct().where('keptAt', '>=', last.restoredAt)
  async function count(rows: Expression<unknown>) {
    const counting = sql<{ total: number }>`select count(*) as total from ${rows} as counted`
    return (await counting.execute(scope.acrossNetworks)).rows[0]!.total
  }
  return {
    backupAt: toInstant(last.backupAt),
    restoredAt: toInstant(last.restoredAt),
    restored: await count(
      returned.select(['studentId', 'itemId']).where('outcome', '=', 'restored'),
    ),
    keptAside: await count(aside.select(['studentId', 'itemId'])),
    devices: await count(returned.select('deviceId')),
  }
}
