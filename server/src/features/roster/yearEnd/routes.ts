import { IdParams, MINUTE_MS, YearEnd, YearEndOutcome, YearEndPlan } from '@hybrid-school/core'
import * as z from 'zod'
import { toJson } from '../../../platform/db/columns'
import { ADMINS, type Routes } from '../../../platform/http/routes'
import { findTerm } from '../terms'
import { rosterSize } from '../transfer/import'
import { endDueYears, endYearIfDue } from './carryOut'
import { previewYearEnd, readYearEnd } from './plan'

export const yearEndRoutes: Routes = async (app) => {
  const config = { access: ADMINS }
  const params = IdParams
  const path = '/terms/:id/year-end'
  app.jobs.every('roster.yearEnd', MINUTE_MS, (signal) => endDueYears(app.services, signal))

  app.get(
    path,
    { config, schema: { params, response: { 200: YearEnd } } },
    async ({ scope, params }) =>
      app.readers.run(scope, await rosterSize(scope), readYearEnd, params.id),
  )

  const querystring = z.object({ dryRun: z.stringbool().default(false) })
  app.post(
    path,
    {
      config,
      schema: { params, querystring, body: YearEndPlan, response: { 200: YearEndOutcome } },
    },
    async ({ scope, params, query, body }): Promise<YearEndOutcome> => {
      const term = await findTerm(scope, params.id)
      const { fates, outcome } = await previewYearEnd(scope, term, body)
      if (query.dryRun) return { ...outcome, state: 'preview' }
      const row = {
        termId: term.id,
        plan: toJson({ ...body, groups: fates }),
        plannedBy: scope.actorId,
      }
      // An earlier plan that a kill cut short must not be lost to this one.
      await endYearIfDue(scope)
      // Stored first, so that the job finishes it if this process is killed.
      await scope.write((scope) =>
        scope
          .insert('yearEnds', row)
          .onConflict((earlier) => earlier.column('networkId').doUpdateSet(row))
          .execute(),
      )
      await endYearIfDue(scope)
      return { ...outcome, state: term.state === 'finished' ? 'done' : 'scheduled' }
    },
  )

  app.delete(path, { config, schema: { params } }, async ({ scope, params }, reply) => {
    const { id } = await findTerm(scope, params.id)
    await scope.write((scope) => scope.deleteFrom('yearEnds').where('termId', '=', id).execute())
    return reply.status(204).send()
  })
}
