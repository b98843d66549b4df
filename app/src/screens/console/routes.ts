import type { DomainRoutes } from '../../navigation/types'

export const consoleRoutes: DomainRoutes = {}
