import type { DomainRoutes } from '../../navigation/types'

declare module '../../navigation/types' {
  interface ScreenParams {
    Inbox: undefined
  }
}

const roles = ['student'] as const

export const notificationsRoutes: DomainRoutes = {
  screens: {
    Inbox: { path: 'inbox', roles, load: async () => (await import('./InboxScreen')).InboxScreen },
  },
  companion: { roles, load: async () => (await import('./KeepInformed')).KeepInformed },
}
