import { DAY_MS, FormulaeReply, FormulaeRequest, wordIn } from '@hybrid-school/core'
import type { Routes } from '../../platform/http/routes'
import { localeOf } from '../roster/readerLocale'
import { findOrDraw, gather } from './store'
import { sweepFormulae } from './sweep'

export const formulaRoutes: Routes = async (app) => {
  app.jobs.every('formulae.sweep', DAY_MS, (signal) => sweepFormulae(app.services, signal))

  app.post(
    '/formulae',
    {
      schema: {
        summary: 'Draw formulae, such as those of an essay. Nothing is stored',
        body: FormulaeRequest,
        response: { 200: FormulaeReply },
      },
    },
    async ({ scope, body }) => {
      const { drawn, problems } = await findOrDraw(app.readers, scope, body.formulae)
      const locale = await localeOf(scope)
      const worded = [...problems].map(([key, problem]) => [key, wordIn(locale, problem)])
      return { ...gather(drawn), problems: Object.fromEntries(worded) }
    },
  )
}
