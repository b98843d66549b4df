import type { Routes } from '../http/routes'

export const itemRoutes: Routes = async () => {}
