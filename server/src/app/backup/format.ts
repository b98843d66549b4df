import { createHash } from 'node:crypto'
import { createReadStream } from 'node:fs'
import { readFile, rm, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { pipeline, Transform, type Readable } from 'node:stream'
import * as z from 'zod'
import { migrations } from '../../platform/db/migrations'
import { SetupError } from '../../platform/settings'
import { isStorageKey } from '../../platform/storage/storage'
import { placeFile } from '../../platform/storage/syncToDisk'

/** Raise it when the layout changes, and go on reading the old one. */
const FORMAT = 1
const MANIFEST = 'backup.json'
const READ_BUFFER_BYTES = 1024 * 1024

const Digest = z.object({ bytes: z.int(), sha256: z.string() })
type Digest = z.infer<typeof Digest>

const Contents = z.object({
  createdAt: z.iso.datetime(),
  /** The last migration that the database had had. */
  database: z.string(),
  tables: z.array(
    Digest.extend({ name: z.string().regex(/^\w+$/), columns: z.array(z.string()), rows: z.int() }),
  ),
  files: z.array(Digest.extend({ key: z.string().refine(isStorageKey) })),
})
export type Contents = z.infer<typeof Contents>

/** Gzipped lines, each a JSON array of one row's values. */
export const tablePath = (name: string) => `tables/${name}.jsonl.gz`
export const filePath = (key: string) => `files/${key}`

/** Every part of a backup but its manifest. */
export const partsOf = ({ tables, files }: Contents) => [
  ...tables.map((table) => ({ ...table, path: tablePath(table.name) })),
  ...files.map((file) => ({ ...file, path: filePath(file.key) })),
]

export const readPart = (folder: string, path: string) =>
  createReadStream(join(folder, path), { highWaterMark: READ_BUFFER_BYTES })

function digester() {
  const hash = createHash('sha256')
  let bytes = 0
  return {
    add(chunk: Buffer) {
      hash.update(chunk)
      bytes += chunk.length
      return chunk
    },
    finish: (): Digest => ({ bytes, sha256: hash.digest('hex') }),
  }
}

export async function digestOf(content: Readable) {
  const digest = digester()
  for await (const chunk of content) digest.add(chunk)
  return digest.finish()
}

export async function writePart(folder: string, path: string, content: Readable) {
  const digest = digester()
  const measured = new Transform({
    transform: (chunk, _encoding, done) => done(null, digest.add(chunk)),
  })
  // Joined at once, so that an error in `content` always has somebody to hear it.
  pipeline(content, measured, () => {})
  await placeFile(join(folder, path), (partial) =>
    writeFile(partial, measured, { mode: 0o600 }),
  ).finally(() => measured.destroy())
  return digest.finish()
}

/** Written last and all at once, so a folder that has one is a whole backup. */
export const writeManifest = (folder: string, contents: Contents) =>
  placeFile(join(folder, MANIFEST), (path) =>
    writeFile(path, JSON.stringify({ format: FORMAT, ...contents }, null, 1), { mode: 0o600 }),
  )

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

async function readManifest(folder: string) {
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
  if (!contents || manifest?.format !== FORMAT) throw damaged(`${MANIFEST} cannot be read`)
  if (!Object.hasOwn(migrations, contents.database)) throw tooNew(`database ${contents.database}`)
  return contents
}

/** Reads every byte, and refuses a backup that is not whole or is too new. */
export async function checkBackup(folder: string) {
  const contents = await readManifest(folder)
  for (const { path, sha256 } of partsOf(contents)) {
    const found = await digestOf(readPart(folder, path)).catch((error: NodeJS.ErrnoException) => {
      throw error.code === 'ENOENT' ? damaged(`${path} is missing`) : error
    })
    if (found.sha256 !== sha256) throw damaged(`${path} has changed`)
  }
  return contents
}
