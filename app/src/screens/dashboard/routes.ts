import { STAFF_ROLES, type ItemType } from '@hybrid-school/core'
import type { DomainRoutes } from '../../navigation/types'

declare module '../../navigation/types' {
  interface ScreenParams {
    ItemList: { itemType: ItemType }
    GroupWork: { groupId?: string } | undefined
  }
}

export const dashboardRoutes: DomainRoutes = {
  tabs: { Dashboard: async () => (await import('./DashboardScreen')).DashboardScreen },
  screens: {
    GroupWork: {
      path: 'group-work',
      roles: STAFF_ROLES,
      load: async () => (await import('./GroupWorkScreen')).GroupWorkScreen,
    },
    ItemList: {
      path: 'all/:itemType',
      roles: STAFF_ROLES,
      load: async () => (await import('./ItemListScreen')).ItemListScreen,
    },
  },
}
