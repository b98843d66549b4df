import { SyncReply, SyncRequest } from '@hybrid-school/core'
import { STUDENTS, type Routes } from '../http/routes'
import { countUnread } from '../notifications/inbox'
import { applyBatch } from './batch'

export const syncRoutes: Routes = async (app) => {
  app.post(
    '/sync',
    { config: { access: STUDENTS }, schema: { body: SyncRequest, response: { 200: SyncReply } } },
    async ({ scope, body, log }) => ({
      results: await applyBatch(scope, body, log),
      unread: await countUnread(scope),
    }),
  )
}
