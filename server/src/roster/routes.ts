import type { Routes } from '../http/routes'

export const rosterRoutes: Routes = async () => {}
