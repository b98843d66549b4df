import type { DomainRoutes } from '../../navigation/types'

export const editorsRoutes: DomainRoutes = {}
