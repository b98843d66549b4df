import type { DomainRoutes } from '../../navigation/types'

export const notificationsRoutes: DomainRoutes = {}
