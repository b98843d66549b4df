import { CardHolder, CardHolderQuery, IssuedCards, NewCards, pageOf } from '@hybrid-school/core'
import { STAFF, type Routes } from '../../../platform/http/routes'
import { issueCards, listCardHolders } from './issue'

export const cardRoutes: Routes = async (app) => {
  const config = { access: STAFF }

  app.get(
    '/sign-in-cards',
    { config, schema: { querystring: CardHolderQuery, response: { 200: pageOf(CardHolder) } } },
    ({ scope, query }) => listCardHolders(scope, query),
  )

  app.post(
    '/sign-in-cards',
    { config, schema: { body: NewCards, response: { 200: IssuedCards } } },
    async ({ scope, body, protocol, host }, reply) => {
      const serverUrl = app.services.settings.publicUrl ?? `${protocol}://${host}`
      reply.header('cache-control', 'no-store')
      return issueCards(app.readers, scope, body.studentIds, serverUrl)
    },
  )
}
