import { mkdir, mkdtemp, readdir, rm, stat, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { DAY_MS } from '@hybrid-school/core'
import type { S3Settings } from '../settings'
import { S3Bucket } from './s3Bucket'
import { S3Uploads, UPLOADS_PREFIX } from './s3Uploads'
import { isStorageKey, type Storage } from './storage'

/** Longer than any conversion takes. */
const LONGEST_LOAN_MS = DAY_MS

/** Clears the copies that a killed process left. Newer ones may belong to a living one. */
async function clearOldCopies(folder: string) {
  for (const name of await readdir(folder)) {
    const path = join(folder, name)
    const { mtimeMs = 0 } = (await stat(path).catch(() => undefined)) ?? {}
    if (Date.now() - mtimeMs > LONGEST_LOAN_MS) await rm(path, { recursive: true, force: true })
  }
}

export async function openS3Storage(
  settings: S3Settings,
  dataDir: string,
  silenceMs?: number,
): Promise<Storage> {
  const bucket = new S3Bucket(settings, silenceMs)
  await bucket.check()
  const uploads = new S3Uploads(bucket)
  // Not the system's temporary folder, which is often memory, and a video can be 2 GB.
  const copies = join(dataDir, 'copies')

  return {
    put: (key, content) => bucket.put(key, content),
    read: (key, range) => bucket.read(key, range),
    remove: (key) => bucket.remove(key),

    async *keys() {
      for await (const key of bucket.keys()) {
        if (isStorageKey(key) && !key.startsWith(UPLOADS_PREFIX)) yield key
      }
    },

    async withFile(key, use, signal) {
      await mkdir(copies, { recursive: true, mode: 0o700 })
      await clearOldCopies(copies)
      const folder = await mkdtemp(join(copies, 'copy-'))
      try {
        const content = await bucket.read(key, undefined, signal)
        if (!content) throw new Error(`${key} is not in the store.`)
        await writeFile(join(folder, 'file'), content)
        return await use(join(folder, 'file'))
      } finally {
        await rm(folder, { recursive: true, force: true })
      }
    },

    openUploads: async () => uploads,

    keepUpload: async (uploadId, key) => bucket.put(key, await uploads.readWhole(uploadId)),
  }
}
