import type { Erasure, UserIds } from '@hybrid-school/core'
import type { ApiClient } from './client'

export async function exportPerson(api: ApiClient, userId: string) {
  const config = { responseType: 'arraybuffer' } as const
  const bytes = new Uint8Array(await api.get<ArrayBuffer>(`/users/${userId}/data`, {}, config))
  return { bytes, filename: 'personal-data.json', contentType: 'application/json' }
}

export const erasePerson = (api: ApiClient, userId: string, confirm: string) =>
  api.post<Erasure>(`/users/${userId}/erase`, { confirm })

export const fetchErasedAmong = async (api: ApiClient, userIds: string[]) =>
  (await api.post<UserIds>('/erasures/among', { userIds })).userIds
