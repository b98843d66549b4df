import type { DomainRoutes } from '../../navigation/types'

export const offlineRoutes: DomainRoutes = {
  tabs: { Offline: async () => (await import('./OfflineScreen')).OfflineScreen },
  companion: {
    roles: ['student'],
    load: async () => (await import('./AfterSending')).AfterSending,
  },
}
