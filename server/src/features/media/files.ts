import { createHash } from 'node:crypto'
import { open } from 'node:fs/promises'
import { PIECE_BYTES, type MediaVersion } from '@hybrid-school/core'
import { toJson } from '../../platform/db/columns'
import type { NetworkScope } from '../../platform/db/scope'

/** All but the piece hashes, which can run to half a megabyte. */
const FILE_COLUMNS = ['mediaId', 'version', 'storageKey', 'name', 'contentType', 'bytes'] as const

export const filesOfMedia = (scope: NetworkScope, mediaId: string) =>
  scope.from('mediaFiles').select(FILE_COLUMNS).where('mediaId', '=', mediaId).execute()

/** Of one upload's versions, those that students get: the small copy, if it has been made. */
export function servedVersions<File extends { version: MediaVersion }>(files: File[]) {
  const find = (wanted: MediaVersion) => files.find(({ version }) => version === wanted)
  return { file: find('small') ?? find('original'), poster: find('poster') }
}

/** Hashes a file piece by piece, in one reused buffer, and names it after those hashes. */
export async function describeFile(path: string, extension: string) {
  const handle = await open(path)
  const buffer = Buffer.allocUnsafe(PIECE_BYTES)
  const hashes: string[] = []
  let bytes = 0
  try {
    for (;;) {
      const { bytesRead } = await handle.read(buffer)
      if (bytesRead === 0) break
      hashes.push(sha256(buffer.subarray(0, bytesRead)))
      bytes += bytesRead
    }
  } finally {
    await handle.close()
  }
  return { name: `${sha256(hashes.join(''))}.${extension}`, bytes, pieceHashes: toJson(hashes) }
}

const sha256 = (content: Buffer | string) => createHash('sha256').update(content).digest('hex')
