import type { DomainRoutes } from '../../navigation/types'
import { HomeScreen } from './HomeScreen'

declare module '../../navigation/types' {
  interface ScreenParams {
    FinishedWork: undefined
  }
}

export const homeRoutes: DomainRoutes = {
  tabs: { Home: { component: HomeScreen } },
  screens: {
    FinishedWork: {
      path: 'done',
      roles: ['student'],
      load: async () => (await import('./FinishedWorkScreen')).FinishedWorkScreen,
    },
  },
}
