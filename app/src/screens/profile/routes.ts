import { Role } from '@hybrid-school/core'
import type { DomainRoutes } from '../../navigation/types'

declare module '../../navigation/types' {
  interface ScreenParams {
    SignInAgain: undefined
  }
}

export const profileRoutes: DomainRoutes = {
  tabs: { Profile: async () => (await import('./ProfileScreen')).ProfileScreen },
  screens: {
    SignInAgain: {
      path: 'sign-in',
      roles: Role.options,
      load: async () => (await import('../auth/SignInAgain')).SignInAgain,
    },
  },
}
