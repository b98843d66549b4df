import type { Erasure, UserIds } from '@hybrid-school/core'
import type { ApiClient } from './client'

export async function exportPerson(api: ApiClient, userId: string) {
  const bytes = await api.getBytes(`/users/${userId}/data`)
  return { bytes, filename: 'personal-data.json', contentType: 'application/json' }
}

export const erasePerson = (api: ApiClient, userId: string, confirm: string) =>
  api.post<Erasure>(`/users/${userId}/erase`, { confirm })

export const fetchErasedAmong = async (api: ApiClient, userIds: string[]) =>
  (await api.post<UserIds>('/erasures/among', { userIds })).userIds
