import { Role } from '@hybrid-school/core'
import type { DomainRoutes } from '../../navigation/types'
import type { ViewParams } from '../analytics/viewParams'

declare module '../../navigation/types' {
  interface ScreenParams {
    Report: ViewParams
  }
}

export const reportsRoutes: DomainRoutes = {
  screens: {
    Report: {
      path: 'report/:scope/:scopeId',
      roles: Role.options,
      load: async () => (await import('./ReportScreen')).ReportScreen,
    },
  },
}
