import { Id, NewPractice, PracticePlan, PracticeQuery, RemedialReply } from '@hybrid-school/core'
import { STAFF, type Routes } from '../../platform/http/routes'
import { updateIndex } from '../questionSearch/indexing'
import { assertSeesStudents } from '../roster/access'
import { planPractice } from './plan'
import { sendPractice } from './send'

export const practiceRoutes: Routes = async (app) => {
  const config = { access: STAFF }

  app.post(
    '/practice/preview',
    { config, schema: { body: PracticeQuery, response: { 200: PracticePlan } } },
    async ({ scope, body }) => {
      await assertSeesStudents(scope, body.studentIds)
      await updateIndex(scope)
      return app.readers.run(scope, Infinity, planPractice, body)
    },
  )

  app.post(
    '/practice',
    {
      config,
      schema: { body: NewPractice, response: { 200: RemedialReply.extend({ classId: Id }) } },
    },
    async ({ scope, body }) => {
      // First outside the write, which then has little left to index.
      await updateIndex(scope)
      return sendPractice(scope, body)
    },
  )
}
