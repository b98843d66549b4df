import { Role } from '@hybrid-school/core'
import type { DomainRoutes } from '../../navigation/types'

declare module '../../navigation/types' {
  interface ScreenParams {
    RecoveredWork: undefined
  }
}

export const recoveryRoutes: DomainRoutes = {
  screens: {
    RecoveredWork: {
      path: 'recovered',
      roles: Role.options,
      load: async () => (await import('./RecoveredWorkScreen')).RecoveredWorkScreen,
    },
  },
}
