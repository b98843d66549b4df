import { DAY_MS, toInstant, type BackupStatus, type BackupWarning } from '@hybrid-school/core'
import { isWithin } from '../../platform/clock'
import { fromJson, toFlag, toJson } from '../../platform/db/columns'
import type { Database, Queries } from '../../platform/db/database'
import type { Settings } from '../../platform/settings'
import type { BackupRunRow } from './tables'

/** One missed night is no cause for alarm. */
const OLD_AFTER_MS = 2 * DAY_MS

export interface BackupRun {
  outcome: BackupRunRow['outcome']
  at: number
  bytes?: number
  encrypted?: boolean
  warnings: BackupWarning[]
}

/** Takes the place of the last run with its outcome. A good one also ends any failure. */
export const recordBackupRun = (database: Database, run: BackupRun) =>
  database.write({ realm: 'backupRuns' }, async (queries) => {
    const { outcome, at, bytes = 0, encrypted = false, warnings } = run
    await queries.deleteFrom('backupRuns').where('outcome', 'in', [outcome, 'failed']).execute()
    await queries
      .insertInto('backupRuns')
      .values({ outcome, at, bytes, encrypted: toFlag(encrypted), warnings: toJson(warnings) })
      .execute()
  })

export async function lastBackupRuns(queries: Queries) {
  const runs = await queries.selectFrom('backupRuns').selectAll().execute()
  const last = (wanted: BackupRunRow['outcome']) => runs.find(({ outcome }) => outcome === wanted)
  return { good: last('good'), failed: last('failed') }
}

export async function backupStatus(
  queries: Queries,
  { backupDir }: Settings,
  now: number,
): Promise<BackupStatus> {
  const { good, failed } = await lastBackupRuns(queries)
  const warnings = [failed, good].flatMap((run) => (run ? fromJson(run.warnings) : []))
  const isRecent = good && isWithin(OLD_AFTER_MS, good.at, now)
  // A school that backs up by its own means has nothing to be warned of while it keeps that up.
  if (!isRecent && !backupDir) warnings.unshift('off')
  else if (!isRecent && good) warnings.unshift('old')
  else if (!good && !failed) warnings.unshift('none')
  return {
    lastGood: good
      ? { at: toInstant(good.at), bytes: good.bytes, encrypted: good.encrypted === 1 }
      : null,
    warnings,
  }
}
