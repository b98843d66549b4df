import type { Routes } from '../http/routes'

export const authRoutes: Routes = async () => {}
