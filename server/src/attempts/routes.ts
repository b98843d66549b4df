import type { Routes } from '../http/routes'

export const attemptRoutes: Routes = async () => {}
