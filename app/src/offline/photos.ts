import { DAY_MS, mediaUrlOf, type SyncEntry } from '@hybrid-school/core'
import pLimit from 'p-limit'
import * as z from 'zod'
import type { ApiClient } from '../api/client'
import { isRefusal } from '../api/failure'
import { askUploadOffset, beginUpload, sendChunk } from '../api/uploads'
import { toPickedFile } from '../platform/dataUrls'
import { documents } from '../platform/documents'
import { newId } from '../platform/ids'
import { readStored, toStored } from './storedFormat'

/** As long as other acknowledged work, in case the server is restored from before it. */
const KEEP_SENT_MS = 60 * DAY_MS
const SENT = 'photos-sent'

/** By photo id. `sentAt` is null for one that the server may have lost. */
const Sent = z.record(z.string(), z.object({ itemId: z.string(), sentAt: z.number().nullable() }))
type Sent = z.infer<typeof Sent>

const nameOf = (photoId: string) => `photo-${photoId}`

/** The photos of one account's handwritten work. Each is a file, and an answer holds only its id. */
export const photoFiles = (accountKey: string) => ({
  async add(dataUrl: string) {
    const photoId = newId()
    await documents.write(accountKey, nameOf(photoId), toStored(dataUrl))
    return photoId
  },
  read: async (photoId: string) =>
    readStored(z.string(), await documents.read(accountKey, nameOf(photoId))),
  remove: (photoId: string) => documents.remove(accountKey, nameOf(photoId)),
})

function photosIn({ kind, body }: SyncEntry) {
  if (!('answers' in body)) return []
  const itemId = 'testId' in body ? body.testId : body.classId
  const photoIds = body.answers?.flatMap(({ photos = [] }) => photos) ?? []
  return photoIds.map((photoId) => ({ photoId, itemId, isFinal: kind === 'attempt.submit' }))
}

/** Uploads photos ahead of the entries that name them, so that no work is received without them. */
export class PhotoSender {
  private readonly inTurn = pLimit(1)

  constructor(
    private readonly accountKey: string,
    private readonly api: ApiClient,
    private readonly now: () => number,
  ) {}

  /** Rejects if the server could not be reached. The next call goes on from the byte that it got to. */
  async sendFor(entries: SyncEntry[]) {
    const photos = entries.flatMap(photosIn)
    if (photos.length === 0) return
    await this.change(async (sent) => {
      for (const { photoId, itemId, isFinal } of photos) {
        if (isFinal || !sent[photoId]?.sentAt) await this.upload(sent, photoId, itemId)
      }
    })
  }

  /** After a restore of the server. */
  doubtAll() {
    return this.change(async (sent) => {
      for (const photo of Object.values(sent)) photo.sentAt = null
    })
  }

  /** Sends again what is in doubt, and frees the room of what was sent long ago. */
  tend() {
    return this.change(async (sent) => {
      for (const [photoId, { itemId, sentAt }] of Object.entries(sent)) {
        if (sentAt === null) await this.upload(sent, photoId, itemId)
        else if (this.now() - sentAt > KEEP_SENT_MS) {
          await photoFiles(this.accountKey).remove(photoId)
          delete sent[photoId]
        }
      }
    })
  }

  private change(work: (sent: Sent) => Promise<void>) {
    return this.inTurn(async () => {
      const sent = readStored(Sent, await documents.read(this.accountKey, SENT)) ?? {}
      const before = toStored(sent)
      await work(sent).finally(async () => {
        if (toStored(sent) !== before) await documents.write(this.accountKey, SENT, toStored(sent))
      })
    })
  }

  /** One that was taken on another device, or removed since, has no file here. */
  private async upload(sent: Sent, photoId: string, itemId: string) {
    const { api } = this
    const dataUrl = await photoFiles(this.accountKey).read(photoId)
    if (!dataUrl) return void delete sent[photoId]
    const file = toPickedFile({ name: 'photo.jpg', dataUrl })
    const upload = { mediaUrl: mediaUrlOf(photoId), uploadUrl: `/uploads/${photoId}` }
    try {
      let offset = await askUploadOffset(api, upload)
      if (offset === undefined) await beginUpload(api, 'picture', file, { photoId, itemId })
      for (offset ??= 0; offset < file.bytes;)
        offset = await sendChunk(api, upload, file, offset, {})
      sent[photoId] = { itemId, sentAt: this.now() }
    } catch (error) {
      // The entry goes on, to be refused in words, rather than hold up all the work behind it.
      if (!isRefusal(error, 'unsupported_type', 'too_large', 'forbidden')) throw error
    }
  }
}
