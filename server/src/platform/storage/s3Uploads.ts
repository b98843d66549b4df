import { Readable } from 'node:stream'
import { json } from 'node:stream/consumers'
import { DataStore, ERRORS, Upload } from '@tus/server'
import type { S3Bucket } from './s3Bucket'

export const UPLOADS_PREFIX = 'uploads/'

/** The most of one request that is held in memory. */
const PIECE_BYTES = 4 * 1024 * 1024

const folderOf = (id: string) => `${UPLOADS_PREFIX}${id}/`
const infoKey = (id: string) => `${folderOf(id)}info`
const pieceKey = (id: string, start: number, end: number) => `${folderOf(id)}${start}-${end}`

/**
 * Keeps an unfinished upload as whole objects named by their offsets, so any process can go on with
 * it and a crash cannot damage it. tus's own S3 store numbers its parts in the order of arrival,
 * and deletes a short one before it has stored it again, which is safe against neither.
 */
export class S3Uploads extends DataStore {
  override extensions = ['creation', 'creation-with-upload']

  constructor(private readonly bucket: S3Bucket) {
    super()
  }

  override async create(upload: Upload) {
    await this.bucket.put(infoKey(upload.id), Buffer.from(JSON.stringify(upload)))
    return upload
  }

  override async getUpload(id: string) {
    return (await this.load(id)).upload
  }

  override async write(content: Readable, id: string, offset: number) {
    let held: Buffer[] = []
    let heldBytes = 0
    const store = async () => {
      const piece = Buffer.concat(held)
      held = []
      heldBytes = 0
      await this.bucket.put(pieceKey(id, offset, offset + piece.length), piece)
      offset += piece.length
    }
    try {
      for await (const chunk of content as AsyncIterable<Buffer>) {
        held.push(chunk)
        heldBytes += chunk.length
        if (heldBytes >= PIECE_BYTES) await store()
      }
    } finally {
      // What arrived before a connection was cut is kept too.
      if (heldBytes > 0) await store()
    }
    // Had the upload ended meanwhile, nothing else would ever clear these pieces.
    if (!(await this.readInfo(id))) await this.remove(id)
    return offset
  }

  override async remove(id: string) {
    // First, so that a request that is still writing sees that it must clear up after itself.
    await this.bucket.remove(infoKey(id))
    for await (const key of this.bucket.keys(folderOf(id))) await this.bucket.remove(key)
  }

  /** Fails, and never ends short, if any of the upload is missing. */
  async readWhole(id: string) {
    const { bucket } = this
    const { upload, pieces } = await this.load(id)
    if (upload.offset !== upload.size) throw new Error(`The upload ${id} is not whole.`)
    async function* join() {
      for (const { key, range } of pieces) {
        const piece = await bucket.read(key, range)
        if (!piece) throw new Error(`${key} has gone from the store.`)
        yield* piece
      }
    }
    return Readable.from(join(), { objectMode: false })
  }

  private async readInfo(id: string) {
    const info = await this.bucket.read(infoKey(id))
    return info && ((await json(info)) as Upload)
  }

  /** The unbroken run of pieces from the first byte, less any overlap that a retry has left. */
  private async load(id: string) {
    const stored = []
    for await (const key of this.bucket.keys(folderOf(id))) {
      const [, start, end] = /\/(\d+)-(\d+)$/.exec(key) ?? []
      if (start) stored.push({ key, start: Number(start), end: Number(end) })
    }
    // Read last, as it is removed first: a list of pieces that are being cleared is never used.
    const info = await this.readInfo(id)
    if (!info) throw ERRORS.FILE_NOT_FOUND

    const pieces = []
    let offset = 0
    for (const { key, start, end } of stored.sort((a, b) => a.start - b.start)) {
      if (start > offset || end <= offset) continue
      pieces.push({ key, range: { start: offset - start, end: end - start - 1 } })
      offset = end
    }
    return { upload: new Upload({ ...info, offset }), pieces }
  }
}
