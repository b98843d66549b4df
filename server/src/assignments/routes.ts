import type { Routes } from '../http/routes'

export const assignmentRoutes: Routes = async () => {}
