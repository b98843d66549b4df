import {
  CodeCheck,
  CodeRequest,
  HOUR_MS,
  Identity,
  optionalText,
  SignedIn,
} from '@hybrid-school/core'
import * as z from 'zod'
import type { Routes } from '../../platform/http/routes'
import { SIGNED_OUT } from './accessEvents'
import { redeemCard } from './cards/redeem'
import { cardRoutes } from './cards/routes'
import { codeSender } from './codeMail'
import { codeRequests, redeemCode } from './codes'
import { identityOf } from './identity'
import { issuedCodeRoutes } from './issuedCodes'
import { deleteExpired } from './tokens'

const SWEEP_EVERY_MS = HOUR_MS

/** With no token needed, the body is kept to little more than an address. */
const FOR_ANYONE = { config: { access: 'public' }, bodyLimit: 4096 } as const

/** A code of the wrong form is a wrong code like any other, and answers 401. */
const CodeTry = CodeCheck.extend({ code: optionalText(100) })

export const authRoutes: Routes = async (app) => {
  const { services } = app
  const requestCode = codeRequests(services, codeSender(app))
  app.jobs.every('auth.sweep', SWEEP_EVERY_MS, () => deleteExpired(services))

  app.post(
    '/auth/request-code',
    {
      ...FOR_ANYONE,
      schema: { body: CodeRequest, security: [], response: { 200: z.object({}) } },
    },
    async ({ body: { email }, headers }) => {
      await requestCode(email, headers['accept-language'])
      return {}
    },
  )

  app.post(
    '/auth/verify',
    {
      ...FOR_ANYONE,
      schema: { body: CodeTry, security: [], response: { 200: SignedIn } },
    },
    async ({ body: { email, code } }) => {
      const token = await redeemCode(services, email, code)
      return { token, ...(await identityOf(services, { email })) }
    },
  )

  app.post(
    '/auth/card',
    {
      ...FOR_ANYONE,
      schema: { body: CodeTry.pick({ code: true }), security: [], response: { 200: SignedIn } },
    },
    async ({ body, ip }) => {
      const { token, cardHolderId } = await redeemCard(services, body.code, ip)
      return { token, ...(await identityOf(services, { cardHolderId })) }
    },
  )

  app.get(
    '/auth/me',
    { config: { access: 'token' }, schema: { response: { 200: Identity } } },
    ({ bearer }) => identityOf(services, bearer),
  )

  app.post('/auth/sign-out', { config: { access: 'token' } }, async ({ bearer }, reply) => {
    await services.database.write({ realm: bearer.hash }, (queries) =>
      queries.deleteFrom('tokens').where('hash', '=', bearer.hash).execute(),
    )
    services.events.publish(SIGNED_OUT, { tokenHash: bearer.hash })
    return reply.status(204).send()
  })

  app.register(issuedCodeRoutes)
  app.register(cardRoutes)
}
