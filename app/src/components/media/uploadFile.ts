import { PIECE_BYTES, type MediaKind } from '@hybrid-school/core'
import { bytesToHex } from '@noble/hashes/utils.js'
import * as z from 'zod'
import type { ApiClient } from '../../api/client'
import { askUploadOffset, beginUpload, sendChunk } from '../../api/uploads'
import { readStored, toStored } from '../../offline/storedFormat'
import { documents } from '../../platform/documents'
import type { PickedFile } from '../../platform/pickFile.types'
import { sha256 } from '../../platform/sha256'

const Begun = z.object({ mediaUrl: z.string(), uploadUrl: z.string() })

export interface UploadJob {
  api: ApiClient
  accountKey: string
  kind: MediaKind
  file: PickedFile
  signal: AbortSignal
  onProgress(sentBytes: number): void
}

/** Knows a file by its size and both its ends, since a picker gives it a new path each time. */
async function noteName({ kind, file }: UploadJob) {
  const length = Math.min(PIECE_BYTES, file.bytes)
  const hashAt = async (offset: number) =>
    bytesToHex(await sha256(await file.read(offset, length))).slice(0, 32)
  return ['upload', kind, file.bytes, await hashAt(0), await hashAt(file.bytes - length)].join('-')
}

/** Gives the `mediaUrl`. The same file goes on from where it stopped, even after the app was closed. */
export async function uploadFile(job: UploadJob) {
  const { api, accountKey, kind, file, signal, onProgress } = job
  const note = await noteName(job)
  let upload = readStored(Begun, await documents.read(accountKey, note))
  let offset = upload && (await askUploadOffset(api, upload))
  if (!upload || offset === undefined) {
    upload = await beginUpload(api, kind, file)
    await documents.write(accountKey, note, toStored(upload))
    offset = 0
  }
  while (offset < file.bytes) {
    const start: number = offset
    onProgress(start)
    offset = await sendChunk(api, upload, file, start, {
      signal,
      onUploadProgress: ({ loaded }) => onProgress(start + loaded),
    })
  }
  await documents.remove(accountKey, note)
  return upload.mediaUrl
}
