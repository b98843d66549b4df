import { DAY_MS, SyncReply, SyncRequest } from '@hybrid-school/core'
import { STUDENTS, type Routes } from '../../platform/http/routes'
import { countUnread } from '../notifications/inbox'
import { applyBatch, wordOutcomes } from './batch'
import { forgetSilentDevices } from './devices'

export const syncRoutes: Routes = async (app) => {
  app.jobs.every('devices.forget', DAY_MS, (signal) => forgetSilentDevices(app.services, signal))

  app.post(
    '/sync',
    { config: { access: STUDENTS }, schema: { body: SyncRequest, response: { 200: SyncReply } } },
    async ({ scope, body, log }) => ({
      results: await wordOutcomes(scope, await applyBatch(scope, body, log)),
      unread: await countUnread(scope),
    }),
  )
}
