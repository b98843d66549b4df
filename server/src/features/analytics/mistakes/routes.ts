import {
  AnalyticsFilter,
  AnalyticsParams,
  CommonMistakes,
  CreditRequest,
  IdParams,
  OwnMistakes,
  phrase,
  ResponsePage,
  ResponsesQuery,
  Test,
  TopicFilter,
} from '@hybrid-school/core'
import * as z from 'zod'
import { ApiError } from '../../../platform/http/apiError'
import { STAFF, type Routes } from '../../../platform/http/routes'
import { MAX_STUDENTS_IN_PLACE } from '../../../platform/workers/readers'
import { presentTest } from '../../items/tests/present'
import { loadAnalysable } from '../nameable'
import { openView } from '../openView'
import { itemViewOf, MANY_TESTS_EACH } from '../view'
import { readCommonMistakes } from './common'
import { giveCredit } from './credit'
import { readOwnMistakes, resultsOfStudent } from './own'
import { readResponses } from './responses'

const tags = ['analytics']
const config = { access: STAFF }

function whose(testId: string, { scope, scopeId, groupId }: ResponsesQuery): AnalyticsParams {
  if (scope && scopeId) return { scope, scopeId }
  if (scope || scopeId) {
    throw new ApiError('invalid_request', phrase('Give both scope and scopeId, or neither.'), {
      field: scope ? 'scopeId' : 'scope',
    })
  }
  return groupId ? { scope: 'group', scopeId: groupId } : { scope: 'test', scopeId: testId }
}

export const mistakeRoutes: Routes = async (app) => {
  app.get(
    '/tests/:id/responses',
    {
      config,
      schema: {
        tags,
        params: IdParams,
        querystring: ResponsesQuery,
        response: { 200: ResponsePage },
      },
    },
    async ({ scope, params, query }) => {
      await loadAnalysable(scope, params.id, 'test')
      const view = await openView(scope, whose(params.id, query), query)
      return app.readers.run(
        scope,
        view.students,
        readResponses,
        itemViewOf(view, params.id),
        query,
      )
    },
  )

  app.post(
    '/tests/:id/responses/credit',
    { config, schema: { tags, params: IdParams, body: CreditRequest, response: { 200: Test } } },
    async ({ scope, params, body }) => presentTest(scope, await giveCredit(scope, params.id, body)),
  )

  app.get(
    '/analytics/:scope/:scopeId/mistakes',
    {
      config,
      schema: {
        tags,
        params: AnalyticsParams,
        querystring: TopicFilter,
        response: { 200: CommonMistakes },
      },
    },
    async ({ scope, params, query }) => {
      const view = await openView(scope, params, query)
      return app.readers.run(scope, view.students * MANY_TESTS_EACH, readCommonMistakes, view)
    },
  )

  const OneStudent = AnalyticsParams.extend({ scope: z.enum(['student']) })
  app.get(
    '/analytics/:scope/:scopeId/own-mistakes',
    {
      schema: {
        tags,
        params: OneStudent,
        querystring: AnalyticsFilter,
        response: { 200: OwnMistakes },
      },
    },
    async ({ scope, params, query }) => {
      const view = await openView(scope, params, query)
      const tests = await resultsOfStudent(scope, view)
        .limit(MAX_STUDENTS_IN_PLACE + 1)
        .execute()
      return app.readers.run(scope, tests.length, readOwnMistakes, view)
    },
  )
}
