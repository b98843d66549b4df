import { existsSync } from 'node:fs'
import { readFile, rm, writeFile } from 'node:fs/promises'
import { dirname, join, relative } from 'node:path'
import { sum } from '@hybrid-school/core'
import * as z from 'zod'
import { migrations } from '../../platform/db/migrations'
import { SetupError } from '../../platform/settings'
import { isStorageKey } from '../../platform/storage/storage'
import { placeFile } from '../../platform/storage/syncToDisk'
import { Digest, digestOf, readPart, recipientOf } from './parts'

/** Raise it when the layout changes, and go on reading the old ones. 2 added `Layout`. */
const FORMAT = 2
const MANIFEST = 'backup.json'
/** The folder, beside the nightly backups, that holds their media once. */
export const SHARED_MEDIA = 'shared-media'

const Layout = z.object({
  /** Set when the parts are encrypted: the public half of their key. */
  recipient: z
    .string()
    .regex(/^age1\w+$/)
    .optional(),
  sharedMedia: z.boolean().optional(),
})
export type Layout = z.infer<typeof Layout>

const Contents = Layout.extend({
  createdAt: z.iso.datetime(),
  /** For a nightly backup, the id of its server's first network. */
  origin: z.string().optional(),
  /** The last migration that the database had had. */
  database: z.string(),
  tables: z.array(
    Digest.extend({ name: z.string().regex(/^\w+$/), columns: z.array(z.string()), rows: z.int() }),
  ),
  files: z.array(Digest.extend({ key: z.string().refine(isStorageKey) })),
})
export type Contents = z.infer<typeof Contents>

const endingOf = ({ recipient }: Layout) => (recipient ? '.age' : '')

/** Gzipped lines, each a JSON array of one row's values. */
export const tablePath = (folder: string, layout: Layout, name: string) =>
  join(folder, 'tables', `${name}.jsonl.gz${endingOf(layout)}`)

/** Media is shared among the backups of one key. */
const mediaFolder = (folder: string, { sharedMedia, recipient }: Layout) =>
  sharedMedia
    ? join(dirname(folder), SHARED_MEDIA, recipient?.slice(-12) ?? 'plain')
    : join(folder, 'files')

export const filePath = (folder: string, layout: Layout, key: string) =>
  join(mediaFolder(folder, layout), key + endingOf(layout))

/** Every part of a backup but its manifest. */
export const partsOf = (folder: string, contents: Contents) => [
  ...contents.tables.map((table) => ({ ...table, path: tablePath(folder, contents, table.name) })),
  ...contents.files.map((file) => ({ ...file, path: filePath(folder, contents, file.key) })),
]

export const sizeOf = ({ tables, files }: Contents) =>
  sum([...tables, ...files].map(({ bytes }) => bytes))

export const hasManifest = (folder: string) => existsSync(join(folder, MANIFEST))

/** Written last and all at once, so a folder that has one is a whole backup. */
export function writeManifest(folder: string, contents: Contents) {
  const format = contents.recipient || contents.sharedMedia ? FORMAT : 1
  return placeFile(join(folder, MANIFEST), (path) =>
    writeFile(path, JSON.stringify({ format, ...contents }, null, 1), { mode: 0o600 }),
  )
}

export async function removeBackup(folder: string) {
  for (const name of [MANIFEST, 'tables', 'files']) {
    await rm(join(folder, name), { recursive: true, force: true })
  }
}

export const damaged = (detail: string) =>
  new SetupError(`This backup is damaged: ${detail}. Use another.`)

const tooNew = (detail: string) =>
  new SetupError(
    `A newer release of hybrid-school made this backup (${detail}). Install that release or a later one.`,
  )

export async function readManifest(folder: string) {
  const manifest = await readFile(join(folder, MANIFEST), 'utf8')
    .then((text) => JSON.parse(text) as { format?: number } | null)
    .catch((error: NodeJS.ErrnoException) => {
      if (error instanceof SyntaxError) return null
      if (error.code !== 'ENOENT' && error.code !== 'ENOTDIR') throw error
      throw new SetupError(
        `${folder} has no ${MANIFEST}: it is not a backup, or is one that was interrupted.`,
      )
    })
  if (Number(manifest?.format) > FORMAT) throw tooNew(`format ${manifest?.format}`)
  const contents = Contents.safeParse(manifest).data
  if (!contents || !(Number(manifest?.format) >= 1)) throw damaged(`${MANIFEST} cannot be read`)
  if (!Object.hasOwn(migrations, contents.database)) throw tooNew(`database ${contents.database}`)
  return contents
}

/** The key that opens a backup's parts, which is none if they are not encrypted. */
export async function keyFor({ recipient }: Layout, key: string | undefined) {
  if (!recipient) return undefined
  if (key && (await recipientOf(key)) === recipient) return key
  throw new SetupError(
    `This backup is encrypted${key ? ' with another key' : ''}. ` +
      `Set BACKUP_KEY to the one that it was made with, whose public half is ${recipient}.`,
  )
}

/** Reads every byte, and refuses a backup that is not whole or is too new. */
export async function checkBackup(folder: string, givenKey?: string) {
  const contents = await readManifest(folder)
  const key = await keyFor(contents, givenKey)
  for (const { path, sha256 } of partsOf(folder, contents)) {
    const name = relative(folder, path)
    if (!existsSync(path)) throw damaged(`${name} is missing`)
    const found = await digestOf(readPart(path, key)).catch((error: NodeJS.ErrnoException) => {
      // The system's errors have a code. One without is the cipher's refusal.
      if (error.code) throw error
    })
    if (found?.sha256 !== sha256) throw damaged(`${name} has changed`)
  }
  return contents
}
