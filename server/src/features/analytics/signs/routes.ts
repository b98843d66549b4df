import { AnalyticsFilter, AnalyticsParams, Practice, WorthALook } from '@hybrid-school/core'
import * as z from 'zod'
import { countRows } from '../../../platform/db/count'
import { STAFF, type Routes } from '../../../platform/http/routes'
import { openView } from '../openView'
import { MANY_TESTS_EACH } from '../view'
import { ownStudents } from '../weakestTopics'
import { readPractice } from './practice'
import { readWorthALook } from './worthALook'

const tags = ['analytics']
const config = { access: STAFF }

export const signRoutes: Routes = async (app) => {
  const params = AnalyticsParams.extend({ scope: z.enum(['student', 'group']) })
  const querystring = AnalyticsFilter.omit({ testId: true, compareTermId: true })
  app.get(
    '/analytics/:scope/:scopeId/practice',
    { config, schema: { tags, params, querystring, response: { 200: Practice } } },
    async ({ scope, params, query }) => {
      const view = await openView(scope, params, query)
      return app.readers.run(scope, view.students * MANY_TESTS_EACH, readPractice, view)
    },
  )

  app.get(
    '/analytics/worth-a-look',
    { config, schema: { tags, response: { 200: WorthALook } } },
    async ({ scope }) => {
      const students = await countRows(ownStudents(scope))
      return app.readers.run(scope, students * MANY_TESTS_EACH, readWorthALook)
    },
  )
}
