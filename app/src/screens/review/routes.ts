import { STAFF_ROLES, type ReviewKind } from '@hybrid-school/core'
import type { DomainRoutes } from '../../navigation/types'

declare module '../../navigation/types' {
  interface ScreenParams {
    Review: { attemptId: string }
    /** Opens at the first essay that needs a mark, of those that the last two name. */
    Marking: { itemId: string; groupId?: string; questionId?: string; workId?: string }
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
    Marking: {
      path: 'mark/:itemId',
      roles: STAFF_ROLES,
      load: async () => (await import('./MarkingScreen')).MarkingScreen,
    },
    ReviewList: {
      path: 'needs-review/:kind',
      roles: STAFF_ROLES,
      load: async () => (await import('./ReviewListScreen')).ReviewListScreen,
    },
  },
}
