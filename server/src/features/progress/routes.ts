import {
  IdParams,
  pageOf,
  Progress,
  ProgressChange,
  ProgressQuery,
  ProgressWrite,
} from '@hybrid-school/core'
import type { Scope } from '../../platform/db/scope'
import { STAFF, STUDENTS, type Routes } from '../../platform/http/routes'
import { listProgress, loadProgress } from './read'
import { removeProgress } from './remove'
import { ProgressWriter } from './writer'

const writeProgress = (scope: Scope, write: ProgressWrite) =>
  scope.write(async (scope) => {
    const writer = new ProgressWriter(scope)
    const progress = await writer.add(write)
    await writer.flush()
    return progress
  })

export const progressRoutes: Routes = async (app) => {
  const response = { 200: Progress }

  app.get(
    '/progress',
    { schema: { querystring: ProgressQuery, response: { 200: pageOf(Progress) } } },
    ({ scope, query }) => listProgress(scope, query),
  )

  app.get('/progress/:id', { schema: { params: IdParams, response } }, ({ scope, params }) =>
    loadProgress(scope, params.id),
  )

  app.post(
    '/progress',
    { config: { access: STUDENTS }, schema: { body: ProgressWrite, response } },
    ({ scope, body }) => writeProgress(scope, body),
  )

  app.patch(
    '/progress/:id',
    { config: { access: STUDENTS }, schema: { params: IdParams, body: ProgressChange, response } },
    async ({ scope, params, body }) => {
      const { classId } = await loadProgress(scope, params.id)
      return writeProgress(scope, { completedBlockIds: [], ...body, classId })
    },
  )

  app.delete(
    '/progress/:id',
    { config: { access: STAFF }, schema: { params: IdParams } },
    async ({ scope, params }, reply) => {
      await removeProgress(scope, params.id)
      return reply.status(204).send()
    },
  )
}
