import { randomUUID } from 'node:crypto'
import {
  IdParams,
  IssuedCode,
  IssuedCodeRecord,
  pageOf,
  PageQuery,
  phrase,
  toInstant,
  type User,
} from '@hybrid-school/core'
import { readPage } from '../../platform/db/paging'
import type { NetworkScope } from '../../platform/db/scope'
import { ApiError } from '../../platform/http/apiError'
import { ADMINS, type Routes } from '../../platform/http/routes'
import { findUser } from '../roster/users'
import { storeCode } from './codes'

const RECORDS_KEPT_PER_USER = 50

/** Makes a code to be handed over in person, and records who did. */
export const issueCode = (
  scope: NetworkScope,
  userId: string,
  issuer: Pick<User, 'id' | 'displayName'>,
) =>
  scope.write(async (scope) => {
    const { email, active } = await findUser(scope, userId)
    if (!active)
      throw new ApiError('conflict', phrase('Reactivate this user before giving them a code.'))
    if (!email)
      throw new ApiError(
        'conflict',
        phrase('This student has no e-mail address. Print a sign-in card for them.'),
      )
    const newest = scope
      .from('issuedCodes')
      .select('id')
      .where('userId', '=', userId)
      .orderBy('issuedAt', 'desc')
      .limit(RECORDS_KEPT_PER_USER - 1)
    await scope
      .deleteFrom('issuedCodes')
      .where('userId', '=', userId)
      .where('id', 'not in', newest)
      .execute()
    const issuedAt = scope.now()
    const record = { userId, issuedBy: issuer.id, issuedByName: issuer.displayName, issuedAt }
    await scope.insert('issuedCodes', { id: randomUUID(), ...record }).execute()
    const stored = await storeCode(scope.acrossNetworks, email, 'administrator', issuedAt)
    return { code: stored.code, email, expiresAt: toInstant(stored.expiresAt) }
  })

/** Codes that an administrator hands to someone whose mail does not arrive. */
export const issuedCodeRoutes: Routes = async (app) => {
  const config = { access: ADMINS }

  app.post(
    '/users/:id/sign-in-codes',
    { config, schema: { params: IdParams, response: { 200: IssuedCode } } },
    async ({ scope, params }) => issueCode(scope, params.id, await findUser(scope, scope.user.id)),
  )

  app.get(
    '/users/:id/sign-in-codes',
    {
      config,
      schema: {
        params: IdParams,
        querystring: PageQuery,
        response: { 200: pageOf(IssuedCodeRecord) },
      },
    },
    async ({ scope, params, query }) => {
      await findUser(scope, params.id)
      const { items, nextCursor } = await readPage(
        scope.from('issuedCodes').selectAll().where('userId', '=', params.id),
        query,
        { by: 'issuedAt', holds: 'number', id: 'id', direction: 'desc' },
      )
      return {
        items: items.map((row) => ({ ...row, issuedAt: toInstant(row.issuedAt) })),
        nextCursor,
      }
    },
  )
}
