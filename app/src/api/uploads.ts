import { MINUTE_MS, type MediaKind, type UploadReply } from '@hybrid-school/core'
import { utf8ToBytes } from '@noble/hashes/utils.js'
import type { AxiosRequestConfig, AxiosResponse } from 'axios'
import type { PickedFile } from '../platform/pickFile.types'
import type { ApiClient } from './client'
import { ApiFailure } from './failure'

// The tus protocol, over our own client: tus-js-client takes a Wi-Fi sign-in page or a 5xx for a
// lost upload, and starts again from the first byte.

/** The most of a file that is ever in memory. */
export const CHUNK_BYTES = 4 * 1024 * 1024
const CHUNK_TIMEOUT_MS = 5 * MINUTE_MS
const TUS = { 'Tus-Resumable': '1.0.0' }

export interface BegunUpload extends UploadReply {
  uploadUrl: string
}

const toBase64 = (text: string) => btoa(String.fromCharCode(...utf8ToBytes(text)))

const offsetOf = ({ headers }: AxiosResponse) => Number(headers['upload-offset'])

export async function beginUpload(
  api: ApiClient,
  kind: MediaKind,
  file: PickedFile,
  more?: Record<string, string>,
) {
  const metadata = Object.entries({ filename: file.name, filetype: file.type, kind, ...more })
    .filter(([, value]) => value)
    .map(([key, value]) => `${key} ${toBase64(value)}`)
  const { data, headers } = await api.exchange<UploadReply>('POST', '/uploads', {
    headers: { ...TUS, 'Upload-Length': file.bytes, 'Upload-Metadata': metadata.join(',') },
  })
  return { mediaUrl: data.mediaUrl, uploadUrl: String(headers.location) }
}

/** How many bytes the server holds. Undefined if it no longer has the upload. */
export async function askUploadOffset(api: ApiClient, { uploadUrl }: BegunUpload) {
  try {
    // Asking about a finished upload can set off its checks, which take as long as a chunk.
    const config = { headers: TUS, timeout: CHUNK_TIMEOUT_MS }
    return offsetOf(await api.exchange('HEAD', uploadUrl, config))
  } catch (error) {
    if (error instanceof ApiFailure && error.kind === 'server' && error.status === 404) return
    throw error
  }
}

/** Sends the chunk that starts at `offset`, and gives the offset of the next. */
export async function sendChunk(
  api: ApiClient,
  { uploadUrl }: BegunUpload,
  file: PickedFile,
  offset: number,
  config: Pick<AxiosRequestConfig, 'signal' | 'onUploadProgress'>,
) {
  const chunk = await file.read(offset, Math.min(CHUNK_BYTES, file.bytes - offset))
  if (chunk.length === 0) throw new Error(`${file.name} is shorter than when it was chosen.`)
  const reply = await api.exchange('PATCH', uploadUrl, {
    ...config,
    data: chunk,
    timeout: CHUNK_TIMEOUT_MS,
    headers: { ...TUS, 'Upload-Offset': offset, 'Content-Type': 'application/offset+octet-stream' },
  })
  return offsetOf(reply)
}
