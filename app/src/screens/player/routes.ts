import type { DomainRoutes } from '../../navigation/types'

declare module '../../navigation/types' {
  interface ScreenParams {
    ClassPlayer: { classId: string }
  }
}

export const playerRoutes: DomainRoutes = {
  screens: {
    ClassPlayer: {
      path: 'play/:classId',
      roles: ['student'],
      load: async () => (await import('./ClassPlayerScreen')).ClassPlayerScreen,
    },
  },
}
