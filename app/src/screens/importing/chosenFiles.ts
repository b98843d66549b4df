import { formatBytes, IMPORT_LIMITS, sum, t } from '@hybrid-school/core'
import { strToU8, zipSync } from 'fflate'
import { ApiFailure } from '../../api/failure'
import type { SentFile } from '../../api/questionFiles'
import { pickFiles } from '../../platform/pickFile'

export const pastedFile = (text: string): SentFile => ({ filename: '', bytes: strToU8(text) })

/** Read once, so that what is imported is what was previewed. Several go as one zip, so questions find their pictures. */
export async function readChosenFiles(): Promise<SentFile | undefined> {
  const files = await pickFiles()
  if (sum(files.map(({ bytes }) => bytes)) > IMPORT_LIMITS.bytes) {
    const size = formatBytes(IMPORT_LIMITS.bytes)
    throw new ApiFailure(
      'refused',
      t('An import can be {size}. Choose fewer or smaller files.', { size }),
    )
  }
  const read = await Promise.all(
    files.map(async (file) => ({ filename: file.name, bytes: await file.read(0, file.bytes) })),
  )
  if (read.length <= 1) return read[0]
  const isRepeat = (name: string, at: number) =>
    read.findIndex(({ filename }) => filename === name) < at
  const byPath = read.map(
    ({ filename, bytes }, at) =>
      [isRepeat(filename, at) ? `${at}/${filename}` : filename, bytes] as const,
  )
  return {
    filename: t('{count} files', { count: read.length }),
    bytes: zipSync(Object.fromEntries(byPath), { level: 0 }),
  }
}
