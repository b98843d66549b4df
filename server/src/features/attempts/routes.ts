import {
  Attempt,
  AttemptChange,
  AttemptQuery,
  AttemptStart,
  IdParams,
  pageOf,
  Receipt,
  ReceiptQuery,
  StartedAttempt,
  Submission,
} from '@hybrid-school/core'
import type { Scope } from '../../platform/db/scope'
import { STAFF, STUDENTS, type Routes } from '../../platform/http/routes'
import { findHandout } from '../items/handouts'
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

  async function receiptFor(scope: Scope, testId?: string, deviceId?: string) {
    if (!testId || !deviceId) return undefined
    return (await issueReceipts(scope, app.signer, [testId], { deviceId }))[testId]
  }

  app.get(
    '/attempts',
    {
      schema: {
        querystring: AttemptQuery.extend(ReceiptQuery.shape),
        response: { 200: pageOf(Attempt).extend({ receipt: Receipt.optional() }) },
      },
    },
    async ({ scope, query: { deviceId, ...query } }) => {
      const page = await listAttempts(scope, query)
      const hasOwn =
        !isStaff(scope.user) &&
        (page.items.length > 0 || (deviceId && (await findHandout(scope, query.testId ?? ''))))
      return {
        ...page,
        receipt: hasOwn ? await receiptFor(scope, query.testId, deviceId) : undefined,
      }
    },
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
      const receipt = await receiptFor(scope, body.testId, deviceId)
      return { ...(await presentAttempt(scope, started)), receipt }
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
