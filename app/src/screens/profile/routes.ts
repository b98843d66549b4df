import type { DomainRoutes } from '../../navigation/types'

export const profileRoutes: DomainRoutes = {
  tabs: { Profile: async () => (await import('./ProfileScreen')).ProfileScreen },
}
