import { STAFF_ROLES } from '@hybrid-school/core'
import type { DomainRoutes } from '../../navigation/types'

declare module '../../navigation/types' {
  interface ScreenParams {
    /** With neither, the first of the teacher's groups. */
    SignInCards: { groupId?: string; studentId?: string } | undefined
  }
}

export const cardsRoutes: DomainRoutes = {
  screens: {
    SignInCards: {
      path: 'cards',
      roles: STAFF_ROLES,
      load: async () => (await import('./CardsScreen')).CardsScreen,
    },
  },
}
