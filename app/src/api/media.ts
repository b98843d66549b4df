import type { DownloadManifest, MediaInfo } from '@hybrid-school/core'
import { queryOptions } from '@tanstack/react-query'
import type { DownloadServer } from '../offline/downloads/ports'
import { AS_BYTES, type ApiClient } from './client'
import { pathOf } from './items'

/** Lets the smallest request, one piece, arrive over a line of about 20 kbit/s. */
const BYTES_TIMEOUT_MS = 120_000
const PICTURE_KEPT_MS = 300_000
const ARGUMENTS_AT_ONCE = 8192

export const fetchMediaInfo = (api: ApiClient, mediaUrl: string) =>
  api.get<MediaInfo>(`${mediaUrl}/info`)

/** Not kept, since its signed links expire. */
export const mediaInfoQuery = (api: ApiClient, mediaUrl: string) =>
  queryOptions({
    queryKey: ['media', mediaUrl],
    queryFn: () => fetchMediaInfo(api, mediaUrl),
    gcTime: 0,
    meta: { persist: false },
  })

function toDataUri(contentType: string, content: ArrayBuffer) {
  const bytes = new Uint8Array(content)
  let text = ''
  for (let at = 0; at < bytes.length; at += ARGUMENTS_AT_ONCE)
    text += String.fromCharCode(...bytes.subarray(at, at + ARGUMENTS_AT_ONCE))
  return `data:${contentType};base64,${btoa(text)}`
}

/** A picture that is in no download, held in memory so that it outlasts the connection. */
export const pictureQuery = (api: ApiClient, mediaUrl: string) =>
  queryOptions({
    queryKey: ['picture', mediaUrl],
    async queryFn() {
      const { data, headers } = await api.exchange<ArrayBuffer>('GET', mediaUrl, {
        ...AS_BYTES,
        timeout: BYTES_TIMEOUT_MS,
      })
      return toDataUri(String(headers['content-type']), data)
    },
    staleTime: Infinity,
    gcTime: PICTURE_KEPT_MS,
    meta: { persist: false },
  })

export const createDownloadServer = (api: ApiClient): DownloadServer => ({
  fetchItem: (itemType, itemId, signal) => api.get(pathOf(itemType, itemId), undefined, { signal }),

  fetchManifest: (itemType, itemId, signal) =>
    api.get<DownloadManifest>(`${pathOf(itemType, itemId)}/manifest`, undefined, { signal }),

  fetchBytes: (url, offset, length, signal) =>
    api.getBytes(url, undefined, {
      timeout: BYTES_TIMEOUT_MS,
      signal,
      headers: { Range: `bytes=${offset}-${offset + length - 1}` },
    }),
})
