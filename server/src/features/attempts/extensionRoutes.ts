import {
  Allowance,
  Attempt,
  ExtensionChange,
  IdParams,
  RecipientParams,
  StudentArrangements,
} from '@hybrid-school/core'
import { STAFF, type Routes } from '../../platform/http/routes'
import { arrangementsOf, extend, loadTestOf, setAllowance } from './extensions'
import { allowRetake, reopen } from './secondChances'
import { toAttempt } from './store'

export const extensionRoutes: Routes = async (app) => {
  const config = { access: STAFF }
  const response = { 200: StudentArrangements }

  app.get(
    '/tests/:id/extensions/:studentId',
    { config, schema: { params: RecipientParams, response } },
    async ({ scope, params: { id, studentId } }) =>
      arrangementsOf(scope, await loadTestOf(scope, id, studentId), studentId),
  )

  app.post(
    '/tests/:id/extensions',
    { config, schema: { params: IdParams, body: ExtensionChange, response } },
    ({ scope, params, body }) => extend(scope, params.id, body),
  )

  app.post(
    '/allowances',
    { config, schema: { body: Allowance, response: { 200: Allowance } } },
    ({ scope, body }) => setAllowance(scope, body),
  )

  for (const [path, give] of Object.entries({ reopen, retake: allowRetake })) {
    app.post(
      `/attempts/:id/${path}`,
      { config, schema: { params: IdParams, response: { 200: Attempt } } },
      async ({ scope, params }) => toAttempt(await give(scope, params.id)),
    )
  }
}
