import type { Routes } from '../http/routes'

export const syncRoutes: Routes = async () => {}
