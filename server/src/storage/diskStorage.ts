import { randomUUID } from 'node:crypto'
import { link, mkdir, open, rename, rm, writeFile } from 'node:fs/promises'
import { dirname, join } from 'node:path'
import type { Storage } from './storage'
import { syncFile, syncFolder } from './syncToDisk'

const KEY_PATTERN = /^[\w-]+(\/[\w-][\w.-]*)*$/
const READ_BUFFER_BYTES = 256 * 1024

/** The stored objects: all that a backup needs beside the database. */
export const storageFolder = (dataDir: string) => join(dataDir, 'storage')

export function diskStorage(dataDir: string): Storage {
  const uploadsFolder = join(dataDir, 'uploads')

  function pathOf(key: string) {
    if (!KEY_PATTERN.test(key)) throw new Error(`Not a storage key: ${key}`)
    return join(storageFolder(dataDir), key)
  }

  /** Makes the file beside its place and renames it, so that a crash leaves all of it or none. */
  async function place(key: string, make: (path: string) => Promise<void>) {
    const path = pathOf(key)
    const partial = `${path}.${randomUUID()}.partial`
    await mkdir(dirname(path), { recursive: true, mode: 0o700 })
    try {
      await make(partial)
      await syncFile(partial)
      await rename(partial, path)
    } finally {
      await rm(partial, { force: true })
    }
    await syncFolder(dirname(path))
  }

  return {
    put: (key, content) => place(key, (path) => writeFile(path, content)),

    async read(key, range) {
      try {
        const handle = await open(pathOf(key))
        return handle.createReadStream({ ...range, highWaterMark: READ_BUFFER_BYTES })
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code !== 'ENOENT') throw error
      }
    },

    remove: (key) => rm(pathOf(key), { force: true }),

    withFile: (key, use) => use(pathOf(key)),

    async openUploads() {
      const { DiskUploads } = await import('./diskUploads')
      await mkdir(uploadsFolder, { recursive: true, mode: 0o700 })
      return new DiskUploads({ directory: uploadsFolder })
    },

    keepUpload: (uploadId, key) => place(key, (path) => link(join(uploadsFolder, uploadId), path)),
  }
}
