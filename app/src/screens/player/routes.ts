import type { DomainRoutes } from '../../navigation/types'

declare module '../../navigation/types' {
  interface ScreenParams {
    ClassPlayer: { classId: string }
  }
}

export const loadClassPlayer = async () => (await import('./ClassPlayerScreen')).ClassPlayerScreen

export const playerRoutes: DomainRoutes = {
  screens: {
    ClassPlayer: {
      path: 'play/:classId',
      roles: ['student'],
      load: loadClassPlayer,
    },
  },
}
