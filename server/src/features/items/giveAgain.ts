import { GiveAgain, IdParams, ItemSummary, phrase } from '@hybrid-school/core'
import type { Scope } from '../../platform/db/scope'
import { ApiError } from '../../platform/http/apiError'
import { STAFF, type Routes } from '../../platform/http/routes'
import { assertTeachesGroups } from '../roster/access'
import { findItem } from './access'
import { copyItem } from './copy'
import { summarise } from './present'
import { changeItem } from './save'

/** Publishes a copy, so that the original keeps its dates and its results. */
const giveAgain = (outer: Scope, groupId: string, { itemId, dueAt = null }: GiveAgain) =>
  outer.write(async (scope) => {
    await assertTeachesGroups(scope, [groupId])
    const source = await findItem(scope, itemId)
    if (dueAt !== null && Date.parse(dueAt) <= scope.now()) {
      throw new ApiError('invalid_request', phrase('This time has passed. Choose a later one.'), {
        field: 'dueAt',
      })
    }
    const earlier = scope
      .from('items')
      .select('id')
      .where('sourceId', '=', itemId)
      .where('status', '=', 'published')
      .where('id', 'in', scope.from('assignments').select('itemId').where('groupId', '=', groupId))
    if (await earlier.executeTakeFirst()) {
      throw new ApiError('conflict', phrase('This group already has a copy of it.'))
    }
    const { id, itemType } = await copyItem(scope, source)
    return changeItem(scope, itemType, id, { status: 'published', groupIds: [groupId], dueAt })
  })

export const giveAgainRoutes: Routes = async (app) => {
  app.post(
    '/groups/:id/copies',
    {
      config: { access: STAFF },
      schema: {
        params: IdParams,
        body: GiveAgain,
        response: { 201: ItemSummary.omit({ ownerName: true }) },
      },
    },
    async ({ scope, params, body }, reply) =>
      reply.status(201).send(await summarise(scope, await giveAgain(scope, params.id, body))),
  )
}
