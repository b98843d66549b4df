import { STAFF_ROLES, type ItemType } from '@hybrid-school/core'
import type { DomainRoutes } from '../../navigation/types'

declare module '../../navigation/types' {
  interface ScreenParams {
    LibraryItem: { itemType: ItemType; itemId: string }
  }
}

export const libraryRoutes: DomainRoutes = {
  tabs: { Library: async () => (await import('./LibraryScreen')).LibraryScreen },
  screens: {
    LibraryItem: {
      path: 'shared/:itemType/:itemId',
      roles: STAFF_ROLES,
      load: async () => (await import('./LibraryItemScreen')).LibraryItemScreen,
    },
  },
}
