import { Language, TimeZone, type Network, type NetworkSettings } from '@hybrid-school/core'
import { queryOptions } from '@tanstack/react-query'
import type { ApiClient } from './client'

/** Leaves out what the device cannot name, such as the zone "Etc/Unknown". */
function deviceLocale() {
  const { locale, timeZone } = new Intl.DateTimeFormat().resolvedOptions()
  return { language: Language.safeParse(locale).data, timeZone: TimeZone.safeParse(timeZone).data }
}

/** For an administrator. A network that has no language or time zone yet takes this device's. */
export const networkSettingsQuery = (api: ApiClient) =>
  queryOptions({
    queryKey: ['network', 'settings'],
    queryFn: () => api.post<Network>('/network/defaults', deviceLocale()),
  })

export const saveNetwork = (api: ApiClient, changes: Partial<NetworkSettings>) =>
  api.patch<Network>('/network', changes)
