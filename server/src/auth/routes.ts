import { CodeCheck, CodeRequest, Identity, SignedIn } from '@hybrid-school/core'
import * as z from 'zod'
import type { Routes } from '../http/routes'
import { SIGNED_OUT } from './accessEvents'
import { codeSender } from './codeMail'
import { codeToMail, redeemCode } from './codes'
import { identityOf } from './identity'
import { issuedCodeRoutes } from './issuedCodes'
import { deleteExpired } from './tokens'

const SWEEP_EVERY_MS = 60 * 60 * 1000

export const authRoutes: Routes = async (app) => {
  const { services } = app
  const sendCode = codeSender(app)

  const sweep = () => deleteExpired(services).catch((err) => app.log.error({ err }, 'sweep failed'))
  const sweeper = setInterval(sweep, SWEEP_EVERY_MS).unref()
  app.addHook('onClose', async () => clearInterval(sweeper))

  app.post(
    '/auth/request-code',
    {
      config: { access: 'public' },
      schema: { body: CodeRequest, security: [], response: { 200: z.object({}) } },
    },
    async ({ body: { email } }) => {
      const code = await codeToMail(services, email)
      if (code) await sendCode(email, code)
      return {}
    },
  )

  app.post(
    '/auth/verify',
    {
      config: { access: 'public' },
      schema: { body: CodeCheck, security: [], response: { 200: SignedIn } },
    },
    async ({ body: { email, code } }) => {
      const token = await redeemCode(services, email, code)
      return { token, ...(await identityOf(services, email)) }
    },
  )

  app.get(
    '/auth/me',
    { config: { access: 'token' }, schema: { response: { 200: Identity } } },
    ({ session }) => identityOf(services, session.email),
  )

  app.post('/auth/sign-out', { config: { access: 'token' } }, async ({ session }, reply) => {
    await services.database.write({ realm: session.email }, (queries) =>
      queries.deleteFrom('tokens').where('hash', '=', session.hash).execute(),
    )
    services.events.publish(SIGNED_OUT, { tokenHash: session.hash })
    return reply.status(204).send()
  })

  app.register(issuedCodeRoutes)
}
