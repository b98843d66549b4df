import { resolve } from 'node:path'
import { formatBytes, sum } from '@hybrid-school/core'
import { explainFullDisk } from '../../platform/http/outages'
import { loadSettings, SetupError } from '../../platform/settings'
import { checkBackup, partsOf, type Contents } from '../backup/format'
import { restoreBackup } from '../backup/restore'
import { takeBackup } from '../backup/take'
import { placesOf } from './places'

function describe(contents: Contents) {
  const rows = sum(contents.tables.map((table) => table.rows))
  const bytes = sum(partsOf(contents).map((part) => part.bytes))
  const [rowCount, fileCount] = [rows, contents.files.length].map((n) => n.toLocaleString('en'))
  return `  as of ${contents.createdAt}; rows: ${rowCount}; files: ${fileCount}; size: ${formatBytes(bytes)}`
}

/** A full disk or a lost connection is the operator's to mend, so it is told without a stack. */
const failed = (outcome: string) => (error: Error) => {
  if (error instanceof SetupError) throw error
  const { message, code } = (error.cause ?? error) as NodeJS.ErrnoException
  throw new SetupError(`${outcome}: ${explainFullDisk({ code }) ?? (message || code)}`)
}

export async function backup(given: string) {
  const [settings, folder] = [loadSettings(), resolve(given)]
  console.log(`Backing up to ${folder}\n${placesOf(settings)}`)
  const { contents, missing } = await takeBackup(settings, folder).catch(
    failed('No backup was made'),
  )
  if (missing.length > 0) {
    throw new SetupError(
      `The backup lacks media that the store does not have (files: ${missing.length}, such as ` +
        `${missing[0]}). Are DATA_DIR and S3_* the server's own? All else can be restored from it.`,
    )
  }
  console.log(`The backup is whole.\n${describe(contents)}`)
}

export async function restore(given: string, { check }: { check?: boolean }) {
  const folder = resolve(given)
  if (check) {
    const contents = await checkBackup(folder).catch(failed('The backup could not be read'))
    return console.log(`The backup is whole.\n${describe(contents)}`)
  }
  const settings = loadSettings()
  console.log(`Restoring ${folder}\n${placesOf(settings)}`)
  const contents = await restoreBackup(settings, folder).catch(failed('The restore did not finish'))
  console.log(`Restored. Next, run "hybrid-school serve".\n${describe(contents)}`)
}
