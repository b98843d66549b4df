import type { ReviewKind } from '@hybrid-school/core'
import type { DomainRoutes } from '../../navigation/types'

declare module '../../navigation/types' {
  interface ScreenParams {
    Review: { attemptId: string }
    ReviewList: { kind: ReviewKind }
  }
}

const roles = ['teacher', 'admin'] as const

export const reviewRoutes: DomainRoutes = {
  screens: {
    Review: {
      path: 'review/:attemptId',
      roles,
      load: async () => (await import('./ReviewScreen')).ReviewScreen,
    },
    ReviewList: {
      path: 'needs-review/:kind',
      roles,
      load: async () => (await import('./ReviewListScreen')).ReviewListScreen,
    },
  },
}
