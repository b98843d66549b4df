import type { DomainRoutes } from '../../navigation/types'

export const homeRoutes: DomainRoutes = {}
