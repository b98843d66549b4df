import {
  Assignment,
  AssignmentChange,
  AssignmentQuery,
  IdParams,
  LibraryPage,
  NewAssignment,
  pageOf,
  RecipientParams,
  RemedialChoicesQuery,
  RemedialChoicesRequest,
  RemedialReply,
  RemedialRequest,
} from '@hybrid-school/core'
import { readPage } from '../../platform/db/paging'
import { STAFF, type Routes } from '../../platform/http/routes'
import { assignRemedial, remedialChoices } from './remedial'
import {
  changeAssignment,
  createAssignment,
  deleteAssignment,
  presentAssignments,
  readAssignment,
  visibleAssignments,
} from './store'
import { withdrawFromStudent } from './withdraw'

export const assignmentRoutes: Routes = async (app) => {
  const config = { access: STAFF }

  app.get(
    '/assignments',
    { schema: { querystring: AssignmentQuery, response: { 200: pageOf(Assignment) } } },
    async ({ scope, query: { itemId, groupId, reason, ...paging } }) => {
      let assignments = visibleAssignments(scope)
      if (itemId) assignments = assignments.where('itemId', '=', itemId)
      if (groupId) assignments = assignments.where('groupId', '=', groupId)
      if (reason) assignments = assignments.where('reason', '=', reason)
      const page = await readPage(assignments, paging, {
        by: 'createdAt',
        holds: 'number',
        id: 'id',
        direction: 'desc',
      })
      return { ...page, items: await presentAssignments(scope, page.items) }
    },
  )

  app.post(
    '/assignments',
    { config, schema: { body: NewAssignment, response: { 201: Assignment } } },
    async ({ scope, body }, reply) => reply.status(201).send(await createAssignment(scope, body)),
  )

  app.get(
    '/assignments/:id',
    { schema: { params: IdParams, response: { 200: Assignment } } },
    ({ scope, params }) => readAssignment(scope, params.id),
  )

  app.patch(
    '/assignments/:id',
    { config, schema: { params: IdParams, body: AssignmentChange, response: { 200: Assignment } } },
    ({ scope, params, body }) => changeAssignment(scope, params.id, body),
  )

  app.delete(
    '/assignments/:id',
    { config, schema: { params: IdParams } },
    async ({ scope, params }, reply) => {
      await deleteAssignment(scope, params.id)
      return reply.status(204).send()
    },
  )

  app.delete(
    '/assignments/:id/students/:studentId',
    { config, schema: { params: RecipientParams } },
    async ({ scope, params }, reply) => {
      await withdrawFromStudent(scope, params.id, params.studentId)
      return reply.status(204).send()
    },
  )

  app.post(
    '/assignments/remedial',
    { config, schema: { body: RemedialRequest, response: { 200: RemedialReply } } },
    ({ scope, body }) => assignRemedial(scope, body),
  )

  app.get(
    '/assignments/remedial/choices',
    { config, schema: { querystring: RemedialChoicesQuery, response: { 200: LibraryPage } } },
    ({ scope, query }) => remedialChoices(scope, query),
  )

  // A POST, since a school's students do not fit in an address.
  app.post(
    '/assignments/remedial/choices',
    { config, schema: { body: RemedialChoicesRequest, response: { 200: LibraryPage } } },
    ({ scope, body }) => remedialChoices(scope, body),
  )
}
