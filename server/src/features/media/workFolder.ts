import { mkdir, rm } from 'node:fs/promises'
import { join } from 'node:path'
import type { Services } from '../../platform/services'

/** Lends `work` an empty, private folder for ffmpeg's files, and removes it afterwards. */
export async function inWorkFolder<Result>(
  { settings }: Services,
  name: string,
  work: (folder: string) => Promise<Result>,
) {
  const folder = join(settings.dataDir, 'converting', name)
  const remove = () => rm(folder, { recursive: true, force: true })
  // The ffmpeg of a server that was killed may still be writing to the files left here.
  await remove()
  await mkdir(folder, { recursive: true, mode: 0o700 })
  return work(folder).finally(remove)
}
