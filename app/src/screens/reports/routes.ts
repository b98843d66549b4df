import type { DomainRoutes } from '../../navigation/types'
import type { ViewParams } from '../analytics/viewParams'

declare module '../../navigation/types' {
  interface ScreenParams {
    Report: ViewParams
  }
}

export const reportsRoutes: DomainRoutes = {}
