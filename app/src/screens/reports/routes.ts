import type { DomainRoutes } from '../../navigation/types'

export const reportsRoutes: DomainRoutes = {}
