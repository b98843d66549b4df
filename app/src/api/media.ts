import type { DownloadManifest, ItemType, MediaInfo } from '@hybrid-school/core'
import { queryOptions } from '@tanstack/react-query'
import type { AxiosResponseTransformer } from 'axios'
import type { DownloadServer } from '../offline/downloads/ports'
import type { ApiClient } from './client'

/** Lets the smallest request, one piece, arrive over a line of about 20 kbit/s. */
const BYTES_TIMEOUT_MS = 120_000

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

/** A refusal is JSON even when bytes were asked for. */
const decodeRefusal: AxiosResponseTransformer = (data: ArrayBuffer, _headers, status = 0) => {
  if (status < 400) return data
  try {
    return JSON.parse(new TextDecoder().decode(data))
  } catch {
    return undefined
  }
}

const pathOf = (itemType: ItemType, itemId: string) =>
  `${itemType === 'class' ? '/classes' : '/tests'}/${itemId}`

export const createDownloadServer = (api: ApiClient): DownloadServer => ({
  fetchItem: (itemType, itemId, signal) => api.get(pathOf(itemType, itemId), undefined, { signal }),

  fetchManifest: (itemType, itemId, signal) =>
    api.get<DownloadManifest>(`${pathOf(itemType, itemId)}/manifest`, undefined, { signal }),

  async fetchBytes(url, offset, length, signal) {
    const body = await api.get<ArrayBuffer>(url, undefined, {
      signal,
      timeout: BYTES_TIMEOUT_MS,
      responseType: 'arraybuffer',
      transformResponse: decodeRefusal,
      headers: { Range: `bytes=${offset}-${offset + length - 1}` },
    })
    return new Uint8Array(body)
  },
})
