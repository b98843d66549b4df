import type { DomainRoutes } from '../../navigation/types'

export const offlineRoutes: DomainRoutes = {}
