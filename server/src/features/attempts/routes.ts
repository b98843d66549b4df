import {
  Attempt,
  AttemptChange,
  AttemptQuery,
  AttemptStart,
  IdParams,
  pageOf,
  ReceiptQuery,
  StartedAttempt,
  Submission,
} from '@hybrid-school/core'
import type { Scope } from '../../platform/db/scope'
import { STAFF, STUDENTS, type Routes } from '../../platform/http/routes'
import { isStaff } from '../policy/people'
import { issueReceipts } from '../recovery/receipts'
import { decide } from './decisions'
import { extensionRoutes } from './extensionRoutes'
import { listAttempts } from './list'
import { changeScores } from './overrides'
import { SWEEP_EVERY_MS, sweepAttempts } from './provisional'
import { reviewRoutes } from './reviewRoutes'
import { removeAttempt } from './secondChances'
import { loadAttempt, presentAttempt, toAttempt } from './store'
import { saveAnswers, startAttempt, submitAttempt, type Outcome } from './studentWrites'
import { applyLeftTestChanges } from './testChanges'

function attemptOrRefusal(scope: Scope, outcome: Outcome) {
  if (outcome.refusal) throw outcome.refusal
  return presentAttempt(scope, outcome)
}

export const attemptRoutes: Routes = async (app) => {
  const response = { 200: Attempt }
  app.register(reviewRoutes)
  app.register(extensionRoutes)
  app.jobs.every('attempts.sweep', SWEEP_EVERY_MS, (signal) => sweepAttempts(app.services, signal))
  app.jobs.every('attempts.testChanges', SWEEP_EVERY_MS, (signal) =>
    applyLeftTestChanges(app.services, signal),
  )

  app.get(
    '/attempts',
    { schema: { querystring: AttemptQuery, response: { 200: pageOf(Attempt) } } },
    ({ scope, query }) => listAttempts(scope, query),
  )

  app.get('/attempts/:id', { schema: { params: IdParams, response } }, async ({ scope, params }) =>
    presentAttempt(scope, await loadAttempt(scope, params.id)),
  )

  app.post(
    '/attempts',
    {
      config: { access: STUDENTS },
      schema: { body: AttemptStart, querystring: ReceiptQuery, response: { 200: StartedAttempt } },
    },
    async ({ scope, body, query: { deviceId } }) => {
      const started = await scope.write((scope) => startAttempt(scope, body))
      const receipts = deviceId
        ? await issueReceipts(scope, app.signer, [body.testId], { deviceId })
        : {}
      return { ...(await presentAttempt(scope, started)), receipt: receipts[body.testId] }
    },
  )

  app.patch(
    '/attempts/:id',
    { schema: { params: IdParams, body: AttemptChange, response } },
    async ({ scope, params, body }) => {
      if (isStaff(scope.user)) {
        return toAttempt(await decide(scope, params.id, changeScores(body)))
      }
      const answers = body.answers ?? []
      return attemptOrRefusal(
        scope,
        await scope.write((scope) => saveAnswers(scope, params, { answers })),
      )
    },
  )

  app.post(
    '/attempts/:id/submit',
    { config: { access: STUDENTS }, schema: { params: IdParams, body: Submission, response } },
    async ({ scope, params, body }) =>
      attemptOrRefusal(scope, await scope.write((scope) => submitAttempt(scope, params, body))),
  )

  app.delete(
    '/attempts/:id',
    { config: { access: STAFF }, schema: { params: IdParams } },
    async ({ scope, params }, reply) => {
      await removeAttempt(scope, params.id)
      return reply.status(204).send()
    },
  )
}
