import {
  IdParams,
  MarkingQuery,
  MarkingSheet,
  MarksReply,
  MarksRequest,
  NewStockComment,
  OwnComments,
  StockComment,
  StockCommentChange,
} from '@hybrid-school/core'
import { STAFF, type Routes } from '../../platform/http/routes'
import { addComment, changeComment, deleteComment, readOwnComments } from './comments'
import { applyMarks } from './marks'
import { readSheet } from './sheet'
import { loadItemToMark } from './works'

export const markingRoutes: Routes = async (app) => {
  const config = { access: STAFF }
  const params = IdParams

  app.get(
    '/marking/:id',
    { config, schema: { params, querystring: MarkingQuery, response: { 200: MarkingSheet } } },
    async ({ scope, params, query }) =>
      readSheet(scope, await loadItemToMark(scope, params.id), query),
  )

  app.post(
    '/marking/:id',
    { config, schema: { params, body: MarksRequest, response: { 200: MarksReply } } },
    async ({ scope, params, body }) => ({
      results: await applyMarks(scope, await loadItemToMark(scope, params.id), body.marks),
    }),
  )

  app.post(
    '/stock-comments',
    { config, schema: { body: NewStockComment, response: { 201: StockComment } } },
    async ({ scope, body }, reply) => reply.status(201).send(await addComment(scope, body)),
  )

  app.patch(
    '/stock-comments/:id',
    { config, schema: { params, body: StockCommentChange, response: { 200: StockComment } } },
    ({ scope, params, body }) => changeComment(scope, params.id, body),
  )

  app.delete('/stock-comments/:id', { config, schema: { params } }, async (request, reply) => {
    await deleteComment(request.scope, request.params.id)
    return reply.status(204).send()
  })

  app.get(
    '/comments',
    { config: { access: ['student'] }, schema: { response: { 200: OwnComments } } },
    ({ scope }) => readOwnComments(scope),
  )
}
