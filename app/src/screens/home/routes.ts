import type { DomainRoutes } from '../../navigation/types'

export const homeRoutes: DomainRoutes = {
  tabs: { Home: async () => (await import('./HomeScreen')).HomeScreen },
}
