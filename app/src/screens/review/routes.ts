import type { DomainRoutes } from '../../navigation/types'

export const reviewRoutes: DomainRoutes = {}
