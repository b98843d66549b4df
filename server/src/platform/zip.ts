import { inflateRawSync } from 'node:zlib'
import { IMPORT_LIMITS, phrase, sum } from '@hybrid-school/core'
import type { Entry } from 'yauzl'
import { ApiError } from './http/apiError'

export const MAX_UNPACKED_BYTES = 100 * 2 ** 20

export const isZip = (bytes: Uint8Array) =>
  Buffer.from(bytes.subarray(0, 4)).equals(Buffer.from('PK\x03\x04'))

export const damagedFile = () =>
  new ApiError('invalid_request', phrase('This file is damaged. Open it, and save it again.'))

export const unpackedTooLarge = () =>
  new ApiError(
    'too_large',
    phrase('This file unpacks to more than {megabytes} MB. Split it.', {
      megabytes: MAX_UNPACKED_BYTES / 2 ** 20,
    }),
  )

const tooManyFiles = () =>
  new ApiError(
    'too_large',
    phrase('A zip can hold {most, number} files. Split this one.', { most: IMPORT_LIMITS.files }),
  )

/** Files that share their bytes would have those read again and again. */
function overlap(entries: Entry[]) {
  const startOf = (entry: Entry) => entry.relativeOffsetOfLocalHeader
  const inOrder = entries.toSorted((a, b) => startOf(a) - startOf(b))
  return inOrder.some(
    (entry, at) =>
      at > 0 && startOf(entry) <= startOf(inOrder[at - 1]!) + inOrder[at - 1]!.compressedSize,
  )
}

/** It stops as soon as it has more than the entry declared. */
function inflate(packed: Buffer, { compressionMethod, uncompressedSize }: Entry) {
  const maxOutputLength = uncompressedSize + 1
  const isStored = compressionMethod === 0 || packed.length === 0
  const bytes = isStored ? packed : inflateRawSync(packed, { maxOutputLength })
  if (bytes.length !== uncompressedSize) throw damagedFile()
  // A copy of its own, as a view would take all that is behind it to another thread.
  return new Uint8Array(bytes)
}

/** The limits are on all that one of these is given, so they hold for a zip of Word files too. */
export class Unpacker {
  private files = 0
  private bytes = 0

  get isPastLimits() {
    return this.files > IMPORT_LIMITS.files || this.bytes > MAX_UNPACKED_BYTES
  }

  /** The wanted files of an archive, by their paths. */
  unpack(bytes: Uint8Array, isWanted: (path: string) => boolean) {
    return this.read(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length), isWanted).catch(
      (error: unknown) => Promise.reject(error instanceof ApiError ? error : damagedFile()),
    )
  }

  /** Everything is counted, by what the archive says of it, before anything is unpacked. */
  private async read(archive: Buffer, isWanted: (path: string) => boolean) {
    const { default: yauzl } = await import('yauzl')
    // Its own decoding refuses names such as `../a`, which are harmless here: nothing goes to disk.
    const zip = await yauzl.fromBufferPromise(archive, { decodeStrings: false })
    this.files += zip.entryCount
    if (this.isPastLimits) throw tooManyFiles()
    const entries: Entry[] = []
    for await (const entry of zip.eachEntry()) entries.push(entry)
    this.bytes += sum(entries.map(({ uncompressedSize }) => uncompressedSize))
    if (this.isPastLimits) throw unpackedTooLarge()
    if (overlap(entries)) throw damagedFile()

    const files = new Map<string, Uint8Array>()
    for (const entry of entries) {
      const { generalPurposeBitFlag: flags, fileNameRaw, extraFields } = entry
      const path = yauzl.getFileNameLowLevel(flags, fileNameRaw, extraFields, false)
      if (!isWanted(path)) continue
      const { fileDataStart: start } = await zip.readLocalFileHeaderPromise(entry, {
        minimal: true,
      })
      files.set(path, inflate(archive.subarray(start, start + entry.compressedSize), entry))
    }
    return Object.fromEntries(files)
  }
}
