import etag from '@fastify/etag'
import { HOUR_MS, Inbox, MarkRead, PageQuery, UnreadCount } from '@hybrid-school/core'
import type { Routes } from '../../platform/http/routes'
import { deleteOldNotifications, markRead, readInbox } from './inbox'

const SWEEP_EVERY_MS = HOUR_MS

export const notificationRoutes: Routes = async (app) => {
  await app.register(etag)
  app.jobs.every('notifications.sweep', SWEEP_EVERY_MS, (signal) =>
    deleteOldNotifications(app.services, signal),
  )

  app.get(
    '/notifications',
    { schema: { querystring: PageQuery, response: { 200: Inbox } } },
    ({ scope, query }) => readInbox(scope, query),
  )

  app.post(
    '/notifications/read',
    { schema: { body: MarkRead, response: { 200: UnreadCount } } },
    ({ scope, body }) => markRead(scope, body.ids),
  )
}
