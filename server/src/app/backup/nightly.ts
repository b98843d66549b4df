import { existsSync } from 'node:fs'
import { readdir, rm } from 'node:fs/promises'
import { join } from 'node:path'
import { DAY_MS } from '@hybrid-school/core'
import type { BackupRun } from '../../features/recovery/backupRuns'
import { explainFullDisk } from '../../platform/http/outages'
import type { Settings } from '../../platform/settings'
import { hasManifest, partsOf, readManifest, SHARED_MEDIA } from './format'
import { NoRoom, recipientOf } from './parts'
import { runOf, takeBackup } from './take'

const DAILY = 7
/** As far back as devices can fill the gap after a restore. */
const WEEKLY = 8
/** However short of room the disk is. */
const FEWEST = 2

const NAME = /^\d{4}-\d\d-\d\dT\d{6}Z$/
const nameFor = (now: number) => new Date(now).toISOString().replace(/:|\.\d+/g, '')

/** Of backups given newest first: the latest few, and the first of each recent week. */
export function worthKeeping<Backup extends { at: number }>(backups: Backup[]) {
  const firstOfWeek = new Map(backups.map((one) => [Math.floor(one.at / (7 * DAY_MS)), one]))
  return new Set([...backups.slice(0, DAILY), ...[...firstOfWeek.values()].slice(0, WEEKLY)])
}

/** The nightly backups in a folder, newest first. One that this release cannot read has no `contents`. */
async function backupsIn(backupDir: string) {
  const names = existsSync(backupDir) ? await readdir(backupDir) : []
  const backups = []
  for (const name of names
    .filter((name) => NAME.test(name))
    .sort()
    .reverse()) {
    const folder = join(backupDir, name)
    // With no manifest it was interrupted: only one backup is made at a time.
    if (!hasManifest(folder)) await rm(folder, { recursive: true })
    else backups.push({ folder, contents: await readManifest(folder).catch(() => undefined) })
  }
  return backups
}

/** A server that was set up afresh must not push out the backups of the one that was lost. */
const backupsOf = async (origin: string, backupDir: string) =>
  (await backupsIn(backupDir)).flatMap(({ folder, contents }) =>
    contents && contents.origin === origin
      ? [{ folder, contents, at: Date.parse(contents.createdAt) }]
      : [],
  )

async function removeUnusedMedia(backupDir: string) {
  const backups = await backupsIn(backupDir)
  if (backups.some(({ contents }) => !contents)) return
  const used = new Set(
    backups.flatMap(({ folder, contents }) => partsOf(folder, contents!).map(({ path }) => path)),
  )
  const shared = join(backupDir, SHARED_MEDIA)
  if (!existsSync(shared)) return
  for (const entry of await readdir(shared, { recursive: true, withFileTypes: true })) {
    const path = join(entry.parentPath, entry.name)
    if (entry.isFile() && !used.has(path)) await rm(path)
  }
}

export interface NightlyTask {
  settings: Settings & { backupDir: string }
  /** The id of the server's first network. */
  origin: string
  now: number
}

/** Adds a backup to BACKUP_DIR, and clears away those that are no longer worth their room. */
export async function backUpNightly({ settings, origin, now }: NightlyTask): Promise<BackupRun> {
  const { backupDir, backupKey } = settings
  const folder = join(backupDir, nameFor(now))
  const recipient = backupKey && (await recipientOf(backupKey))
  const drop = (backup: { folder: string }) => rm(backup.folder, { recursive: true })

  for (;;) {
    const earlier = await backupsOf(origin, backupDir)
    const last = earlier.find(({ contents }) => contents.recipient === recipient)
    try {
      const nightly = { origin, now, known: last?.contents.files ?? [] }
      const taken = await takeBackup(settings, folder, nightly)
      const kept = worthKeeping([{ at: now }, ...earlier])
      for (const backup of earlier) if (!kept.has(backup)) await drop(backup)
      await removeUnusedMedia(backupDir)
      return await runOf(settings, folder, taken)
    } catch (error) {
      if (!(error instanceof NoRoom || explainFullDisk(Object(error)))) throw error
      const canMakeRoom = earlier.length > FEWEST
      if (canMakeRoom) await drop(earlier.at(-1)!)
      await removeUnusedMedia(backupDir)
      if (!canMakeRoom) return { outcome: 'failed', at: now, warnings: ['noRoom'] }
    }
  }
}
