import type { DomainRoutes } from '../../navigation/types'

export const dashboardRoutes: DomainRoutes = {}
