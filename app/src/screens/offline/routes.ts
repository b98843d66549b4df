import type { DomainRoutes } from '../../navigation/types'

export const offlineRoutes: DomainRoutes = {
  tabs: { Offline: async () => (await import('./OfflineScreen')).OfflineScreen },
}
