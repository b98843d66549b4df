import {
  FoundQuestion,
  pageOf,
  PractisedPlaces,
  PractisedQuery,
  QuestionQuery,
} from '@hybrid-school/core'
import { STAFF, type Routes } from '../../platform/http/routes'
import { updateEveryIndex, updateIndex } from './indexing'
import { practisedAmong, searchQuestions } from './search'

const INDEX_EVERY_MS = 10_000

export const questionSearchRoutes: Routes = async (app) => {
  const config = { access: STAFF }

  app.jobs.every('questions.index', INDEX_EVERY_MS, (signal) =>
    updateEveryIndex(app.services, signal),
  )

  app.get(
    '/questions',
    { config, schema: { querystring: QuestionQuery, response: { 200: pageOf(FoundQuestion) } } },
    async ({ scope, query }) => {
      await updateIndex(scope)
      return searchQuestions(scope, query)
    },
  )

  // It changes nothing, but questions do not fit in an address.
  app.post(
    '/questions/practised',
    { config, schema: { body: PractisedQuery, response: { 200: PractisedPlaces } } },
    async ({ scope, body }) => {
      await updateIndex(scope)
      return { places: await practisedAmong(scope, body.questions) }
    },
  )
}
