import {
  Excusal,
  Gradebook,
  GradebookQuery,
  IdParams,
  joinFacts,
  MarkSheet,
  MarkSheetQuery,
  PaperMarks,
  SavedPaperMarks,
  TermComment,
  type GradebookFilter,
} from '@hybrid-school/core'
import contentDisposition from 'content-disposition'
import type { Scope } from '../../platform/db/scope'
import { STAFF, type Routes } from '../../platform/http/routes'
import { openView } from '../analytics/openView'
import { fileNameOf } from '../reports/routes'
import { assertInView, saveComment } from './comments'
import { setExcusal } from './excusals'
import { makeGradebookFile } from './files'
import { enterPaperMarks, readMarkSheet } from './paperMarks'
import { readGradebookJson, readSubjects } from './read'

const tags = ['gradebook']
const config = { access: STAFF }
const params = IdParams

const openGroup = (scope: Scope, scopeId: string, { termId, subject }: GradebookFilter) =>
  openView(scope, { scope: 'group', scopeId }, { termId, subject })

export const gradebookRoutes: Routes = async (app) => {
  app.get(
    '/groups/:id/gradebook',
    { config, schema: { tags, params, querystring: GradebookQuery, response: { 200: Gradebook } } },
    async ({ scope, params, query }, reply) => {
      const { format, studentId } = query
      const view = await openGroup(scope, params.id, query)
      // Text and bytes are sent as they are: the schema only describes the JSON.
      if (!format) {
        reply.type('application/json; charset=utf-8')
        return Buffer.from(
          await app.readers.run(scope, view.students, readGradebookJson, view),
        ) as never
      }

      if (studentId) await assertInView(scope, view, studentId)
      const size = format === 'pdf' ? Infinity : view.students
      const file = await app.readers.run(scope, size, makeGradebookFile, view, format, studentId)
      const title = joinFacts(view.name, view.term?.name, query.subject)
      const name = await fileNameOf(scope, title, scope.now(), format)
      reply.type(file.type).header('content-disposition', contentDisposition(name))
      return Buffer.from(file.bytes) as never
    },
  )

  app.post(
    '/groups/:id/gradebook/comments',
    { config, schema: { tags, params, body: TermComment, response: { 200: TermComment } } },
    async ({ scope, params, body }) => {
      const view = await openGroup(scope, params.id, body)
      const subjects = await app.readers.run(scope, view.students, readSubjects, view)
      await saveComment(scope, view, subjects, body)
      return body
    },
  )

  app.post(
    '/excusals',
    { config, schema: { tags, body: Excusal, response: { 200: Excusal } } },
    ({ scope, body }) => setExcusal(scope, body),
  )

  app.get(
    '/tests/:id/paper-marks',
    { config, schema: { tags, params, querystring: MarkSheetQuery, response: { 200: MarkSheet } } },
    async ({ scope, params, query }) =>
      readMarkSheet(scope, await openGroup(scope, query.groupId, query), params.id),
  )

  app.post(
    '/tests/:id/paper-marks',
    { config, schema: { tags, params, body: PaperMarks, response: { 200: SavedPaperMarks } } },
    ({ scope, params, body }) => enterPaperMarks(scope, params.id, body),
  )
}
