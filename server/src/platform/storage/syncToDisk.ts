import { randomUUID } from 'node:crypto'
import { mkdir, open, rename, rm } from 'node:fs/promises'
import { dirname } from 'node:path'

/** Ends the name of a file that is still being made. */
export const PARTIAL = '.partial'

async function sync(path: string, flags: string) {
  const handle = await open(path, flags)
  await handle.sync().finally(() => handle.close())
}

export const syncFile = (path: string) => sync(path, 'r+')

async function syncFolder(path: string) {
  // Windows cannot sync a folder, and has no need to.
  if (process.platform !== 'win32') await sync(path, 'r')
}

/** Makes the file beside its place and renames it, so that a crash leaves all of it or none. */
export async function placeFile(path: string, make: (path: string) => Promise<void>) {
  const partial = `${path}.${randomUUID()}${PARTIAL}`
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
