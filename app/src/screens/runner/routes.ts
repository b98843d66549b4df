import type { DomainRoutes } from '../../navigation/types'

export const runnerRoutes: DomainRoutes = {}
