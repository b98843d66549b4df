import { existsSync } from 'node:fs'
import { appendFile, mkdir, readFile } from 'node:fs/promises'
import { join } from 'node:path'
import type { Database } from '../../platform/db/database'
import type { Services } from '../../platform/services'
import type { Settings } from '../../platform/settings'
import type { Revocation } from '../auth/revocations'
import { isRehearsal } from './restores'

// A backup still holds whoever was erased or deactivated after it was made, and any card, role or
// address that was taken away. So these are listed outside the database, beside the backups. A line is
// only ever added, and their order means nothing, so processes and servers that share a folder lose none.

const LIST = 'revoked.txt'
/** One that a crash cut short is passed over, and written again within the hour. */
const LINE =
  /^(erased [\w-]+|(card|deactivated|reactivated|lost|regained) [\w-]+ [\w.-]+)(?=\r?\n)/gm

export type Revoked = Revocation | { kind: 'erased'; userId: string; mark?: undefined }

export const toLine = ({ kind, userId, mark }: Revoked) =>
  mark ? `${kind} ${userId} ${mark}` : `${kind} ${userId}`

export function fromLine(line: string) {
  const [kind, userId, mark] = line.split(' ')
  return { kind, userId, mark } as Revoked
}

export const ownFolders = ({ dataDir, backupDir }: Settings) =>
  backupDir ? [dataDir, backupDir] : [dataDir]

export async function readLists(folders: string[]) {
  const paths = folders.map((folder) => join(folder, LIST)).filter(existsSync)
  const texts = await Promise.all(paths.map((path) => readFile(path, 'utf8')))
  return new Set(texts.flatMap((text) => text.match(LINE) ?? []))
}

async function append(folder: string, lines: string[]) {
  if (lines.length === 0) return
  await mkdir(folder, { recursive: true, mode: 0o700 })
  await appendFile(join(folder, LIST), `${lines.join('\n')}\n`, { flush: true, mode: 0o600 })
}

export async function completeList(folder: string, lines: string[]) {
  const listed = await readLists([folder])
  await append(
    folder,
    lines.filter((line) => !listed.has(line)),
  )
}

/** Has the list kept inside a backup that was made by hand, for as long as that is there. */
export const noteBackupFolder = (database: Database, path: string) =>
  database.write({ realm: 'backupFolders' }, (queries) =>
    queries
      .insertInto('backupFolders')
      .values({ path })
      .onConflict((noted) => noted.doNothing())
      .execute(),
  )

/** All that the database knows to be revoked. */
export async function knownLines({ queries }: Database) {
  const erased = await queries.selectFrom('erasures').select('userId').execute()
  const others = await queries.selectFrom('revocations').selectAll().execute()
  return [...erased.map(({ userId }) => ({ kind: 'erased' as const, userId })), ...others].map(
    toLine,
  )
}

/** A folder that cannot be written to keeps none of the others from their list. */
async function inEveryFolder(
  { database, settings }: Services,
  write: (folder: string) => Promise<void>,
) {
  if (await isRehearsal(database)) return
  const byHand = await database.queries.selectFrom('backupFolders').select('path').execute()
  const folders = [...ownFolders(settings), ...byHand.map(({ path }) => path).filter(existsSync)]
  for (const outcome of await Promise.allSettled(folders.map(write)))
    if (outcome.status === 'rejected') throw outcome.reason
}

export const addToLists = (services: Services, revoked: Revoked[]) =>
  inEveryFolder(services, (folder) => append(folder, revoked.map(toLine)))

export async function completeLists(services: Services) {
  const lines = await knownLines(services.database)
  await inEveryFolder(services, (folder) => completeList(folder, lines))
}
