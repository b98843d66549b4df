import type { RosterImportQuery } from '@hybrid-school/core'
import type { Scope } from '../../../platform/db/scope'
import type { SheetFile } from '../../../platform/sheets/read'
import { takingTurns } from '../../../platform/turns'
import { MAX_STUDENTS_IN_PLACE, type Readers } from '../../../platform/workers/readers'
import { isZip } from '../../../platform/zip'
import { carryOut } from './steps'
import { prepareImport } from './tasks'

/** Reading this much of a file costs about as much as reading one person's records. */
const BYTES_PER_PERSON = 200

/** The network's people and groups, counted only as far as it decides where they are read. */
export async function rosterSize(scope: Scope) {
  const most = MAX_STUDENTS_IN_PLACE + 1
  const users = await scope.from('users').select('id').limit(most).execute()
  const groups = await scope.from('groups').select('id').limit(most).execute()
  return Math.max(users.length, groups.length)
}

/** A network's imports run in turn, so a file that is sent twice goes in once. */
const inTurn = takingTurns()

/** Gives the report as JSON. A dry run reports the same and writes nothing. */
export function importRoster(
  readers: Readers,
  scope: Scope,
  file: SheetFile,
  query: RosterImportQuery,
) {
  async function run() {
    const people = isZip(file.bytes) ? Infinity : file.bytes.length / BYTES_PER_PERSON
    const size = Math.max(await rosterSize(scope), people)
    const { report, steps } = await readers.run(scope, size, prepareImport, file, query)
    if (steps) await carryOut(scope, steps)
    return report
  }
  return query.dryRun ? run() : inTurn(scope.networkId, run)
}
