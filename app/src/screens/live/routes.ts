import type { DomainRoutes } from '../../navigation/types'

export const liveRoutes: DomainRoutes = {}
