import { setImmediate } from 'node:timers/promises'
import {
  AffectedQuery,
  AffectedStudents,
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
import { readPage } from '../../platform/db/paging'
import type { Scope } from '../../platform/db/scope'
import { compressReplies } from '../../platform/http/compression'
import { STAFF, type Routes } from '../../platform/http/routes'
import { applyTestChange } from '../attempts/testChanges'
import { findItem, loadManagedItem, loadOwnItem } from './access'
import { affectedStudents } from './affected'
import { presentClass } from './classes/present'
import { contentOf } from './content'
import { copyItem } from './copy'
import { giveAgainRoutes } from './giveAgain'
import { libraryRoutes } from './library/routes'
import { listItems } from './list'
import { openItem } from './open'
import { removeItem } from './remove'
import { cleanContent } from './richText/clean'
import { changeItem, createItem, onlyMovesDate, type ItemChange } from './save'
import type { ItemRow } from './tables'
import { presentTest } from './tests/present'
import { releaseRoutes } from './tests/releaseRoutes'

type GivenChange = TestChange & Pick<ClassChange, 'blocks' | 'edits'>

/** All that differs between the routes of classes and of tests. */
interface ItemKind {
  type: ItemType
  path: string
  creation: z.ZodType<GivenChange>
  change: z.ZodType<GivenChange>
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
  await compressReplies(app)

  /** `id` is that of the item which is changed, if it is not a new one. */
  async function cleaned(
    scope: Scope,
    change: GivenChange,
    type: ItemType,
    id?: string,
  ): Promise<ItemChange> {
    // Checking, storing and sending 2 MB each take a while, so others get a turn in between.
    await setImmediate()
    if (onlyMovesDate(change)) return change as ItemChange
    const stored = id ? contentOf(await loadOwnItem(scope, id, type)) : {}
    return cleanContent(app.readers, scope, change, stored)
  }

  for (const { type, path, creation, change, reply, present } of KINDS) {
    const presentSaved = (scope: Scope, item: ItemRow) =>
      setImmediate().then(() => present(scope, item))

    app.get(
      path,
      { schema: { querystring: ItemListQuery, response: { 200: pageOf(ItemSummary) } } },
      ({ scope, query }) => listItems(scope, type, query),
    )

    app.post(
      path,
      { config, schema: { body: creation, response: { 201: reply } } },
      async ({ scope, body }, response) => {
        const item = await createItem(scope, type, await cleaned(scope, body, type))
        return response.status(201).send(await presentSaved(scope, item))
      },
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
        const change = await cleaned(scope, body, type, params.id)
        const item = await changeItem(scope, type, params.id, change)
        await applyTestChange(scope, item.id)
        return presentSaved(scope, item)
      },
    )

    // It changes nothing, but a list of groups can be too long for an address.
    app.post(
      `${path}/:id/affected`,
      {
        config,
        schema: { params: IdParams, body: AffectedQuery, response: { 200: AffectedStudents } },
      },
      async ({ scope, params, body }) =>
        affectedStudents(scope, await loadManagedItem(scope, params.id, type), body.groupIds),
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
        return response.status(201).send(await presentSaved(scope, copy))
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
  app.register(giveAgainRoutes)
  app.register(libraryRoutes)
}
