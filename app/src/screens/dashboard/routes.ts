import { STAFF_ROLES, type ItemType } from '@hybrid-school/core'
import type { DomainRoutes } from '../../navigation/types'

declare module '../../navigation/types' {
  interface ScreenParams {
    ItemList: { itemType: ItemType }
  }
}

export const dashboardRoutes: DomainRoutes = {
  tabs: { Dashboard: async () => (await import('./DashboardScreen')).DashboardScreen },
  screens: {
    ItemList: {
      path: 'all/:itemType',
      roles: STAFF_ROLES,
      load: async () => (await import('./ItemListScreen')).ItemListScreen,
    },
  },
}
