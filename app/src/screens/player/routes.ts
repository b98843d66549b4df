import type { DomainRoutes } from '../../navigation/types'

export const playerRoutes: DomainRoutes = {}
