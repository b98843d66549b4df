import { formatBytes, PIECE_BYTES, t, type HashedMediaFile } from '@hybrid-school/core'
import { bytesToHex } from '@noble/hashes/utils.js'
import { isGone } from '../../api/failure'
import type { DownloadPorts } from './ports'

/** Downloads never take the last of the disk, where answers must still be saved. */
export const SPARE_BYTES = 50 * 1024 * 1024

/** The most of a file that is ever in memory, in pieces. */
export const MAX_PIECES_PER_REQUEST = 8

/** Requests grow while they are quicker than this, so a drop costs only a moment's transfer. */
const REQUEST_MS = 1000

/** A problem that trying again will not mend. Its message is for the student. */
export class DownloadProblem extends Error {}

/** The device refused to store something, which nearly always means that it is full. */
export class WriteFailed extends Error {}

/** The server did not send the file that its manifest described. */
export class FileMismatch extends Error {}

export const failedToWrite = (cause: unknown): never => {
  throw new WriteFailed('The device could not store a download.', { cause })
}

/** Brings files onto the device piece by piece, storing only what matches its hash. */
export class FileFetcher {
  private piecesPerRequest = 1

  constructor(
    private readonly ports: DownloadPorts,
    private readonly onStored: (name: string, bytes: number) => void,
  ) {}

  async requireSpace(bytes: number) {
    const free = await this.ports.storage.files.freeBytes()
    const short = bytes + SPARE_BYTES - (free ?? Infinity)
    if (bytes === 0 || short <= 0) return
    throw new DownloadProblem(
      t('Not enough space. Free {size} and try again.', { size: formatBytes(short) }),
    )
  }

  /** How much of a stored file is right. A kill or a power cut can leave a torn end. */
  async verifiedBytes(file: HashedMediaFile, storedBytes: number, signal: AbortSignal) {
    if (storedBytes > file.bytes) return 0
    let offset = 0
    while (offset < storedBytes && !signal.aborted) {
      const piece = await this.ports.storage.files.readPiece(file.name, offset).catch(() => null)
      if (!piece || !(await this.matches(file, offset, piece))) break
      offset += piece.length
    }
    return offset
  }

  async fetchFrom(file: HashedMediaFile, start: number, signal: AbortSignal) {
    for (let offset = start; offset < file.bytes && !signal.aborted;) {
      const length = Math.min(this.piecesPerRequest * PIECE_BYTES, file.bytes - offset)
      await this.requireSpace(file.bytes - offset)
      const bytes = await this.request(file, offset, length, signal)
      for (let at = 0; at < length; at += PIECE_BYTES) {
        const piece = bytes.subarray(at, at + PIECE_BYTES)
        if (!(await this.matches(file, offset + at, piece))) throw new FileMismatch()
      }
      if (signal.aborted) return
      await this.ports.storage.files.write(file.name, offset, bytes).catch(failedToWrite)
      offset += length
      this.onStored(file.name, offset)
    }
  }

  private async request(
    file: HashedMediaFile,
    offset: number,
    length: number,
    signal: AbortSignal,
  ) {
    const { server, now } = this.ports
    const pieces = this.piecesPerRequest
    const startedAt = now()
    this.piecesPerRequest = 1
    const bytes = await server.fetchBytes(file.url, offset, length, signal).catch((error) => {
      // The teacher may only have replaced this file. Whether the class is gone is for it to say.
      throw isGone(error) ? new FileMismatch() : error
    })
    if (bytes.length !== length) throw new FileMismatch()
    const wasQuick = now() - startedAt < REQUEST_MS
    this.piecesPerRequest = wasQuick
      ? Math.min(pieces * 2, MAX_PIECES_PER_REQUEST)
      : Math.ceil(pieces / 2)
    return bytes
  }

  private async matches(file: HashedMediaFile, offset: number, piece: Uint8Array<ArrayBuffer>) {
    return bytesToHex(await this.ports.sha256(piece)) === file.pieceHashes[offset / PIECE_BYTES]
  }
}
