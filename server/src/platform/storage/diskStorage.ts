import { existsSync } from 'node:fs'
import { copyFile, link, mkdir, open, readdir, rm, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { Readable } from 'node:stream'
import { isStorageKey, type Storage } from './storage'
import { PARTIAL, placeFile } from './syncToDisk'

/** A slow reader holds two of these: one on its socket, and one read ahead. */
const READ_BUFFER_BYTES = 64 * 1024

async function* filesUnder(folder: string, prefix = ''): AsyncIterable<string> {
  for (const entry of existsSync(folder) ? await readdir(folder, { withFileTypes: true }) : []) {
    const path = prefix + entry.name
    if (entry.isFile()) yield path
    // A link is followed: an operator may have moved a folder to a larger disk.
    else if (isStorageKey(path)) yield* filesUnder(join(folder, entry.name), `${path}/`)
  }
}

export function diskStorage(dataDir: string): Storage {
  const storageFolder = join(dataDir, 'storage')
  const uploadsFolder = join(dataDir, 'uploads')

  function pathOf(key: string) {
    if (!isStorageKey(key)) throw new Error(`Not a storage key: ${key}`)
    return join(storageFolder, key)
  }

  return {
    async put(key, content) {
      // Its error is thrown once it is read. Unheard until then, it would end the process.
      const stream = content instanceof Readable ? content.on('error', () => {}) : undefined
      try {
        await placeFile(pathOf(key), (path) => writeFile(path, content))
      } finally {
        stream?.destroy()
      }
    },

    async read(key, range) {
      try {
        const handle = await open(pathOf(key))
        return handle.createReadStream({ ...range, highWaterMark: READ_BUFFER_BYTES })
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code !== 'ENOENT') throw error
      }
    },

    remove: (key) => rm(pathOf(key), { force: true }),

    async *keys() {
      for await (const key of filesUnder(storageFolder)) {
        if (isStorageKey(key) && !key.endsWith(PARTIAL)) yield key
      }
    },

    withFile: (key, use) => use(pathOf(key)),

    async openUploads() {
      const { DiskUploads } = await import('./diskUploads')
      await mkdir(uploadsFolder, { recursive: true, mode: 0o700 })
      return new DiskUploads({ directory: uploadsFolder })
    },

    keepUpload(uploadId, key) {
      const upload = join(uploadsFolder, uploadId)
      // A link costs nothing, but cannot reach another disk.
      return placeFile(pathOf(key), (path) =>
        link(upload, path).catch(() => copyFile(upload, path)),
      )
    },
  }
}
