import { STAFF_ROLES } from '@hybrid-school/core'
import type { DomainRoutes } from '../../navigation/types'

declare module '../../navigation/types' {
  interface ScreenParams {
    SealedTest: { testId: string }
  }
}

export const sealedRoutes: DomainRoutes = {
  screens: {
    SealedTest: {
      path: 'sealed/:testId',
      roles: STAFF_ROLES,
      load: async () => (await import('./SealedTestScreen')).SealedTestScreen,
    },
  },
}
