import { createHash } from 'node:crypto'
import { open } from 'node:fs/promises'
import { parse } from 'node:path'
import { PIECE_BYTES, type MediaVersion } from '@hybrid-school/core'
import { toJson } from '../../platform/db/columns'
import type { NetworkScope } from '../../platform/db/scope'
import type { MediaRow } from './tables'

/** All but the piece hashes, which can run to half a megabyte. */
const FILE_COLUMNS = ['mediaId', 'version', 'storageKey', 'name', 'contentType', 'bytes'] as const

export const originalKey = (mediaId: string) => `media/${mediaId}`

export const filesOfMedia = (scope: NetworkScope, mediaId: string) =>
  scope.from('mediaFiles').select(FILE_COLUMNS).where('mediaId', '=', mediaId).execute()

/** The name of one of an upload's files. That of a picture or sound could give away an answer. */
export function filenameOf(
  { kind, filename }: Pick<MediaRow, 'kind' | 'filename'>,
  file?: { name: string; version: MediaVersion },
) {
  const extension = parse(file?.name ?? '').ext
  if (kind === 'picture' || kind === 'sound') return kind + extension
  return file && file.version !== 'original' ? parse(filename).name + extension : filename
}

/** Of one upload's versions, those that students get: the small copy, if it has been made. */
export function servedVersions<File extends { version: MediaVersion }>(files: File[]) {
  const find = (wanted: MediaVersion) => files.find(({ version }) => version === wanted)
  return { file: find('small') ?? find('original'), poster: find('poster') }
}

/** A file is named after the hashes of its pieces. */
const description = (hashes: string[], bytes: number, extension: string) => ({
  name: `${sha256(hashes.join(''))}.${extension}`,
  bytes,
  pieceHashes: toJson(hashes),
})

export function describeBytes(content: Buffer, extension: string) {
  const hashes = Array.from({ length: Math.ceil(content.length / PIECE_BYTES) }, (_, piece) =>
    sha256(content.subarray(piece * PIECE_BYTES, (piece + 1) * PIECE_BYTES)),
  )
  return description(hashes, content.length, extension)
}

/** Reads the file piece by piece, into one reused buffer. */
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
  return description(hashes, bytes, extension)
}

const sha256 = (content: Buffer | string) => createHash('sha256').update(content).digest('hex')
