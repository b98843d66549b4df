import { randomUUID } from 'node:crypto'
import {
  IdParams,
  IssuedCode,
  IssuedCodeRecord,
  pageOf,
  PageQuery,
  toInstant,
} from '@hybrid-school/core'
import { readPage } from '../db/paging'
import { ApiError } from '../http/apiError'
import { ADMINS, type Routes } from '../http/routes'
import { findUser } from '../roster/users'
import { storeCode } from './codes'

/** Codes that an administrator hands to someone whose mail does not arrive. */
export const issuedCodeRoutes: Routes = async (app) => {
  const config = { access: ADMINS }

  app.post(
    '/users/:id/sign-in-codes',
    { config, schema: { params: IdParams, response: { 200: IssuedCode } } },
    ({ scope, params }) =>
      scope.write(async (scope) => {
        const { email, active } = await findUser(scope, params.id)
        if (!active)
          throw new ApiError('conflict', 'Reactivate this user before giving them a code.')
        const issuer = await findUser(scope, scope.user.id)
        const issuedAt = scope.now()
        await scope
          .insert('issuedCodes', {
            id: randomUUID(),
            userId: params.id,
            issuedBy: issuer.id,
            issuedByName: issuer.displayName,
            issuedAt,
          })
          .execute()
        const { code, expiresAt } = await storeCode(
          scope.acrossNetworks,
          email,
          'administrator',
          issuedAt,
        )
        return { code, email, expiresAt: toInstant(expiresAt) }
      }),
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
