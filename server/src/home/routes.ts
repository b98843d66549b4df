import { Home } from '@hybrid-school/core'
import { STUDENTS, type Routes } from '../http/routes'
import { liveSessionsFor } from './live'
import { workFor } from './work'

export const homeRoutes: Routes = async (app) => {
  app.get(
    '/home',
    { config: { access: STUDENTS }, schema: { response: { 200: Home } } },
    async ({ scope }) => ({ live: await liveSessionsFor(scope), ...(await workFor(scope)) }),
  )
}
