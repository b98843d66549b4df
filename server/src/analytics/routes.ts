import type { Routes } from '../http/routes'

export const analyticsRoutes: Routes = async () => {}
