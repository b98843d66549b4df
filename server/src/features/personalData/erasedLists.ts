import { existsSync } from 'node:fs'
import { appendFile, mkdir, readFile } from 'node:fs/promises'
import { join } from 'node:path'
import type { Database } from '../../platform/db/database'
import { NetworkScope } from '../../platform/db/scope'
import { ApiError } from '../../platform/http/apiError'
import type { Services } from '../../platform/services'
import type { Settings } from '../../platform/settings'
import { erasePerson, noteErasure } from './erase'

// A backup still holds whoever was erased after it was made. So their ids are listed outside the
// database, beside the backups, and a database that has gone back erases them again.

const ERASED_LIST = 'erased-people.txt'

const ownFolders = ({ dataDir, backupDir }: Settings) =>
  backupDir ? [dataDir, backupDir] : [dataDir]

export async function readErasedLists(folders: string[]) {
  const paths = folders.map((folder) => join(folder, ERASED_LIST)).filter(existsSync)
  const texts = await Promise.all(paths.map((path) => readFile(path, 'utf8')))
  return new Set(texts.flatMap((text) => text.match(/[\w-]+/g) ?? []))
}

/** Only ever adds, so that processes and servers that share a folder lose none of each other's. */
export async function addToErasedList(folder: string, ids: string[]) {
  const listed = await readErasedLists([folder])
  const lines = ids.filter((id) => !listed.has(id)).map((id) => `${id}\n`)
  if (lines.length === 0) return
  await mkdir(folder, { recursive: true, mode: 0o700 })
  await appendFile(join(folder, ERASED_LIST), lines.join(''), { flush: true })
}

/** Has later erasures listed inside a backup that was made by hand, for as long as it is there. */
export const noteBackupFolder = (database: Database, path: string) =>
  database.write({ realm: 'backupFolders' }, (queries) =>
    queries
      .insertInto('backupFolders')
      .values({ path })
      .onConflict((noted) => noted.doNothing())
      .execute(),
  )

const erasedIds = async ({ queries }: Database) =>
  (await queries.selectFrom('erasures').select('userId').execute()).map(({ userId }) => userId)

/** A folder that cannot be written to keeps none of the others from their list. */
export async function spreadErasures({ database, settings }: Services) {
  const ids = await erasedIds(database)
  if (ids.length === 0) return
  const byHand = await database.queries.selectFrom('backupFolders').select('path').execute()
  const folders = [...ownFolders(settings), ...byHand.map(({ path }) => path).filter(existsSync)]
  const outcomes = await Promise.allSettled(folders.map((folder) => addToErasedList(folder, ids)))
  for (const outcome of outcomes) if (outcome.status === 'rejected') throw outcome.reason
}

/** Erases those on this server's lists whom its database does not know to be erased. */
export async function repeatErasures(services: Services) {
  const { database, settings, now, print } = services
  const known = new Set(await erasedIds(database))
  for (const id of await readErasedLists(ownFolders(settings))) {
    if (known.has(id)) continue
    const users = database.queries.selectFrom('users').select('networkId')
    const user = await users.where('id', '=', id).executeTakeFirst()
    if (!user) {
      // They joined after the backup. Their devices must still be told, and their work refused.
      await database.write({ realm: 'erasures' }, (queries) => noteErasure(queries, id, now()))
      continue
    }
    await erasePerson(new NetworkScope(services, user.networkId), id).catch((error: unknown) => {
      if (!(error instanceof ApiError)) throw error
      // eslint-disable-next-line lingui/no-unlocalized-strings -- for the operator, like the logs
      print(`The erased user ${id} could not be erased again yet: ${error.message}`)
    })
  }
}
