import { STAFF_ROLES, type ReviewKind } from '@hybrid-school/core'
import type { DomainRoutes } from '../../navigation/types'

declare module '../../navigation/types' {
  interface ScreenParams {
    Review: { attemptId: string }
    ReviewList: { kind: ReviewKind }
  }
}

export const reviewRoutes: DomainRoutes = {
  screens: {
    Review: {
      path: 'review/:attemptId',
      roles: STAFF_ROLES,
      load: async () => (await import('./ReviewScreen')).ReviewScreen,
    },
    ReviewList: {
      path: 'needs-review/:kind',
      roles: STAFF_ROLES,
      load: async () => (await import('./ReviewListScreen')).ReviewListScreen,
    },
  },
}
