import {
  AcceptReply,
  AcceptRequest,
  AttemptReview,
  EssayScores,
  IdParams,
  ReviewList,
  ReviewQuery,
} from '@hybrid-school/core'
import { STAFF, type Routes } from '../../platform/http/routes'
import { accept, acceptAll, decide, decline, setAside, undoDecline } from './decisions'
import { scoreEssays } from './overrides'
import { listForReview, toReview } from './review'
import { loadAttempt } from './store'

export const reviewRoutes: Routes = async (app) => {
  const config = { access: STAFF }
  const schema = { params: IdParams, response: { 200: AttemptReview } }

  app.get(
    '/needs-review',
    { config, schema: { querystring: ReviewQuery, response: { 200: ReviewList } } },
    ({ scope, query }) => listForReview(scope, query),
  )

  app.get('/attempts/:id/review', { config, schema }, async ({ scope, params }) =>
    toReview(scope, await loadAttempt(scope, params.id)),
  )

  app.post(
    '/attempts/:id/review',
    { config, schema: { ...schema, body: EssayScores } },
    async ({ scope, params, body }) =>
      toReview(scope, await decide(scope, params.id, scoreEssays(body.scores))),
  )

  for (const [path, decision] of Object.entries({ accept, decline, 'set-aside': setAside })) {
    app.post(`/attempts/:id/${path}`, { config, schema }, async ({ scope, params }) =>
      toReview(scope, await decide(scope, params.id, decision)),
    )
  }

  app.post('/attempts/:id/undo-decline', { config, schema }, async ({ scope, params }) =>
    toReview(scope, await undoDecline(scope, params.id)),
  )

  app.post(
    '/attempts/accept',
    { config, schema: { body: AcceptRequest, response: { 200: AcceptReply } } },
    async ({ scope, body }) => ({ accepted: await acceptAll(scope, body.attemptIds) }),
  )
}
