import { resolve } from 'node:path'
import { formatBytes, sum } from '@hybrid-school/core'
import { recordBackupRun, type BackupRun } from '../../features/recovery/backupRuns'
import { reportOnRestore } from '../../features/recovery/restores'
import { noteBackupFolder } from '../../features/recovery/revokedLists'
import { NetworkScope } from '../../platform/db/scope'
import { explainFullDisk } from '../../platform/http/outages'
import { isUpToDate, openConfiguredDatabase, openServices } from '../../platform/services'
import { loadSettings, SetupError, type Settings } from '../../platform/settings'
import { checkBackup, sizeOf, type Contents } from '../backup/format'
import { newKey, recipientOf } from '../backup/parts'
import { restoreBackup } from '../backup/restore'
import { runOf, takeBackup } from '../backup/take'
import { placesOf } from './places'

function describe(contents: Contents) {
  const rows = sum(contents.tables.map((table) => table.rows))
  const size = formatBytes(sizeOf(contents)) + (contents.recipient ? ', encrypted' : '')
  const [rowCount, fileCount] = [rows, contents.files.length].map((n) => n.toLocaleString('en'))
  return `  as of ${contents.createdAt}; rows: ${rowCount}; files: ${fileCount}; size: ${size}`
}

/** A full disk or a lost connection is the operator's to mend, so it is told without a stack. */
const failed = (outcome: string) => (error: Error) => {
  if (error instanceof SetupError) throw error
  const { message, code } = (error.cause ?? error) as NodeJS.ErrnoException
  throw new SetupError(`${outcome}: ${explainFullDisk({ code }) ?? (message || code)}`)
}

/** An older release's database has no place for it, and is never upgraded by a backup. */
async function noteBackup(settings: Settings, folder: string, run: BackupRun) {
  const database = await openConfiguredDatabase(settings)
  try {
    if (!(await isUpToDate(database))) return
    await recordBackupRun(database, run)
    await noteBackupFolder(database, folder)
  } finally {
    await database.close()
  }
}

export async function backup(given: string) {
  const [settings, folder] = [loadSettings(), resolve(given)]
  console.log(`Backing up to ${folder}\n${placesOf(settings)}`)
  const { contents, missing } = await takeBackup(settings, folder).catch(
    failed('No backup was made'),
  )
  // A backup is often taken because the database's disk is full, and is whole all the same.
  await noteBackup(settings, folder, await runOf(settings, folder, { contents, missing })).catch(
    ({ message }: Error) => console.error(`The Console will not show this backup: ${message}`),
  )
  if (missing.length > 0) {
    throw new SetupError(
      `The backup lacks media that the store does not have (files: ${missing.length}, such as ` +
        `${missing[0]}). Are DATA_DIR and S3_* the server's own? All else can be restored from it.`,
    )
  }
  console.log(`The backup is whole.\n${describe(contents)}`)
}

const afterRestoring = ({ createdAt }: Contents) => `
Students' work since ${createdAt} comes back by itself, as each device next connects.
  "hybrid-school restore --status" and the Console count it, and the devices that sent it.
  Work on a class or test that the backup lacks is kept for staff, under Recovered work.
What staff changed since then cannot come back: people, groups, classes, tests, uploads, dates
  and marks. Whoever signed in since must sign in again. Cards printed since do not work.
If revoked.txt is in or beside this backup, people who were erased, deactivated or demoted since
  stay so, and replaced cards stay ended. Whoever changed their address since now has none: give
  it to them again in the Console.`

const AFTER_REHEARSING = `
This is a rehearsal: it makes no nightly backups, and adds nothing to revoked.txt.
  Do not serve a school from it. For that, restore again without --rehearsal.`

async function printRestoreStatus() {
  const services = await openServices(loadSettings())
  try {
    const networks = services.database.queries.selectFrom('networks').select(['id', 'name'])
    for (const { id, name } of await networks.orderBy('createdAt').execute()) {
      const report = await reportOnRestore(new NetworkScope(services, id))
      if (!report) return console.log('This database has never been restored.')
      const { backupAt, restoredAt, restored, keptAside, devices } = report
      console.log(`${name}: restored at ${restoredAt}, as of ${backupAt}`)
      console.log(
        `  pieces of work back: ${restored}; kept aside: ${keptAside}; devices: ${devices}`,
      )
    }
  } finally {
    await services.database.close()
  }
}

export async function restore(
  given: string | undefined,
  { check, status, rehearsal }: { check?: boolean; status?: boolean; rehearsal?: boolean },
) {
  if (status) return printRestoreStatus()
  if (!given) throw new SetupError("Give the backup's folder: hybrid-school restore FOLDER")
  const [settings, folder] = [loadSettings(), resolve(given)]
  if (check) {
    const contents = await checkBackup(folder, settings.backupKey).catch(
      failed('The backup could not be read'),
    )
    return console.log(`The backup is whole.\n${describe(contents)}`)
  }
  console.log(`Restoring ${folder}\n${placesOf(settings)}`)
  const contents = await restoreBackup(settings, folder, { rehearsal }).catch(
    failed('The restore did not finish'),
  )
  console.log(`Restored. Next, run "hybrid-school serve".\n${describe(contents)}`)
  console.log(rehearsal ? AFTER_REHEARSING : afterRestoring(contents))
}

/** Only the setting goes to standard output, so that it can be added to `.env` as it is. */
export async function printBackupKey() {
  const key = await newKey()
  console.log(`BACKUP_KEY=${key}`)
  console.error(
    'Add that line to .env, and keep a copy away from this machine: without it, no backup can be ' +
      `restored.\nBackups name it by its public half, ${await recipientOf(key)}.`,
  )
}
