import { open } from 'node:fs/promises'

async function sync(path: string, flags: string) {
  const handle = await open(path, flags)
  await handle.sync().finally(() => handle.close())
}

export const syncFile = (path: string) => sync(path, 'r+')

export async function syncFolder(path: string) {
  // Windows cannot sync a folder, and has no need to.
  if (process.platform !== 'win32') await sync(path, 'r')
}
