import { TZDate } from '@date-fns/tz'
import { HOUR_MS, MINUTE_MS } from '@hybrid-school/core'
import type { FastifyInstance } from 'fastify'
import { lastBackupRuns, recordBackupRun, type BackupRun } from '../../features/recovery/backupRuns'
import { isRehearsal } from '../../features/recovery/restores'
import { isWithin, latestStamp } from '../../platform/clock'
import { runsFromSource } from '../../platform/paths'
import type { NightlyTask } from './nightly'

const NIGHT_HOUR = 2
/** A server that is switched on in the morning first serves the phones that were waiting for it. */
const SETTLE_MS = 2 * MINUTE_MS
const RETRY_MS = HOUR_MS

const WORKER = new URL(`./nightly.worker.${runsFromSource ? 'ts' : 'js'}`, import.meta.url)

/** The last time that it was two in the morning. */
function lastNight(now: number, timeZone: string) {
  const today = new TZDate(now, timeZone)
  const [year, month, day] = [today.getFullYear(), today.getMonth(), today.getDate()]
  const night = (daysAgo: number) =>
    new TZDate(year, month, day - daysAgo, NIGHT_HOUR, timeZone).getTime()
  return night(0) <= now ? night(0) : night(1)
}

/** Reading the tables and encrypting both block their thread, and need a connection of their own. */
async function onOwnThread(task: NightlyTask, signal: AbortSignal): Promise<BackupRun> {
  const { runOnce } = await import('../../platform/workers/pool')
  return runOnce(WORKER, task, signal)
}

/** As a job, so that one process does it. A night that the server slept through is made up for. */
export function backUpEveryNight(app: FastifyInstance) {
  const { settings, database, now } = app.services
  const { backupDir } = settings
  if (!backupDir) return
  const startedAt = now()

  app.jobs.every('backups.nightly', MINUTE_MS, async (signal) => {
    if (isWithin(SETTLE_MS, startedAt, now())) return
    const first = await database.queries
      .selectFrom('networks')
      .select(['id', 'timeZone'])
      .orderBy('createdAt')
      .orderBy('id')
      .limit(1)
      .executeTakeFirst()
    if (!first || (await isRehearsal(database))) return
    const { good, failed } = await lastBackupRuns(database.queries)
    const night = lastNight(now(), first.timeZone ?? 'UTC')
    if (good && good.at >= night && good.at <= latestStamp(now())) return
    if (failed && isWithin(RETRY_MS, failed.at, now())) return

    const task = { settings: { ...settings, backupDir }, origin: first.id, now: now() }
    const run = await onOwnThread(task, signal).catch((err: unknown): BackupRun => {
      if (signal.aborted) throw err
      app.log.error({ err }, 'the nightly backup failed')
      return { outcome: 'failed', at: now(), warnings: ['failed'] }
    })
    await recordBackupRun(database, run)
    app.log[run.outcome === 'good' ? 'info' : 'warn'](run, 'nightly backup')
  })
}
