import {
  Class,
  ClassChange,
  IdParams,
  ItemListQuery,
  ItemSummary,
  type ItemType,
  NewClass,
  NewTest,
  pageOf,
  PageQuery,
  Removal,
  Test,
  TestChange,
  Topic,
} from '@hybrid-school/core'
import type * as z from 'zod'
import { applyTestChange } from '../attempts/testChanges'
import { presentClass } from '../classes/present'
import { readPage } from '../db/paging'
import type { Scope } from '../db/scope'
import { STAFF, type Routes } from '../http/routes'
import { libraryRoutes } from '../library/routes'
import { presentTest } from '../tests/present'
import { releaseRoutes } from '../tests/releaseRoutes'
import { findItem } from './access'
import { copyItem } from './copy'
import { listItems } from './list'
import { openItem } from './open'
import { removeItem } from './remove'
import { changeItem, createItem, type ItemChange } from './save'
import type { ItemRow } from './tables'

/** All that differs between the routes of classes and of tests. */
interface ItemKind {
  type: ItemType
  path: string
  creation: z.ZodType<ItemChange>
  change: z.ZodType<ItemChange>
  reply: z.ZodType<Class | Test>
  present(scope: Scope, item: ItemRow): Promise<Class | Test>
}

const KINDS: ItemKind[] = [
  {
    type: 'class',
    path: '/classes',
    creation: NewClass,
    change: ClassChange,
    reply: Class,
    present: presentClass,
  },
  {
    type: 'test',
    path: '/tests',
    creation: NewTest,
    change: TestChange,
    reply: Test,
    present: presentTest,
  },
]

export const itemRoutes: Routes = async (app) => {
  const config = { access: STAFF }

  for (const { type, path, creation, change, reply, present } of KINDS) {
    app.get(
      path,
      { schema: { querystring: ItemListQuery, response: { 200: pageOf(ItemSummary) } } },
      ({ scope, query }) => listItems(scope, type, query),
    )

    app.post(
      path,
      { config, schema: { body: creation, response: { 201: reply } } },
      async ({ scope, body }, response) =>
        response.status(201).send(await present(scope, await createItem(scope, type, body))),
    )

    app.get(
      `${path}/:id`,
      { schema: { params: IdParams, response: { 200: reply } } },
      async ({ scope, params }) => present(scope, await openItem(scope, type, params.id)),
    )

    app.patch(
      `${path}/:id`,
      { config, schema: { params: IdParams, body: change, response: { 200: reply } } },
      async ({ scope, params, body }) => {
        const item = await changeItem(scope, type, params.id, body)
        await applyTestChange(scope, item.id)
        return present(scope, item)
      },
    )

    app.delete(
      `${path}/:id`,
      { config, schema: { params: IdParams, response: { 200: Removal } } },
      ({ scope, params }) => removeItem(scope, type, params.id),
    )

    app.post(
      `${path}/:id/copy`,
      { config, schema: { params: IdParams, response: { 201: reply } } },
      async ({ scope, params }, response) => {
        const copy = await scope.write(async (scope) =>
          copyItem(scope, await findItem(scope, params.id, type)),
        )
        return response.status(201).send(await present(scope, copy))
      },
    )
  }

  app.get(
    '/topics',
    { config, schema: { querystring: PageQuery, response: { 200: pageOf(Topic) } } },
    ({ scope, query }) => {
      const inUse = scope
        .from('topics')
        .select(['id', 'name'])
        .where('id', 'in', scope.from('itemTopics').select('topicId'))
      return readPage(inUse, query, { by: 'sortKey', holds: 'text', id: 'id' })
    },
  )

  app.register(releaseRoutes)
  app.register(libraryRoutes)
}
