import type { Routes } from '../http/routes'

export const mediaRoutes: Routes = async () => {}
