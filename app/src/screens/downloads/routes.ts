import type { DomainRoutes } from '../../navigation/types'

export const downloadsRoutes: DomainRoutes = {}
