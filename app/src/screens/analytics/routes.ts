import type { DomainRoutes } from '../../navigation/types'

export const analyticsRoutes: DomainRoutes = {}
