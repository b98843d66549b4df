import { DAY_MS, SyncReply, SyncRequest } from '@hybrid-school/core'
import { STUDENTS, type Routes } from '../../platform/http/routes'
import { countUnread } from '../notifications/inbox'
import { issueReceipts, itemsHeld } from '../recovery/receipts'
import { eraOf, readRestores } from '../recovery/restores'
import { applyBatch, wordOutcomes } from './batch'
import { forgetSilentDevices } from './devices'

export const syncRoutes: Routes = async (app) => {
  app.jobs.every('devices.forget', DAY_MS, (signal) => forgetSilentDevices(app.services, signal))

  app.post(
    '/sync',
    { config: { access: STUDENTS }, schema: { body: SyncRequest, response: { 200: SyncReply } } },
    async ({ scope, body, log }) => {
      const keepsReceipts = body.restoreId !== undefined
      const era = keepsReceipts ? eraOf(await readRestores(app.services.database)) : undefined
      if (era !== body.restoreId) return { results: [], restoreId: era }
      const outcomes = await applyBatch(scope, body, log)
      return {
        results: await wordOutcomes(scope, outcomes),
        unread: await countUnread(scope),
        receipts: keepsReceipts
          ? await issueReceipts(scope, app.signer, itemsHeld(body.entries, outcomes), {
              ...body,
              era,
            })
          : undefined,
      }
    },
  )
}
