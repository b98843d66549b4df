import type { DomainRoutes } from '../../navigation/types'

export const libraryRoutes: DomainRoutes = {}
