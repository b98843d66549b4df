import type { Routes } from '../http/routes'

export const progressRoutes: Routes = async () => {}
