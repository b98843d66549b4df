import { createHash, randomBytes } from 'node:crypto'
import { DAY_MS } from '@hybrid-school/core'
import type { Queries } from '../../platform/db/database'
import type { Services } from '../../platform/services'

const TOKEN_LIFETIME_MS = 180 * DAY_MS

export const hashSecret = (secret: string) =>
  createHash('sha256').update(secret).digest('base64url')

export async function storeToken(queries: Queries, email: string, now: number) {
  const token = randomBytes(32).toString('base64url')
  const row = { hash: hashSecret(token), email, expiresAt: now + TOKEN_LIFETIME_MS }
  await queries.insertInto('tokens').values(row).execute()
  return token
}

/** Signs an address in without a code. */
export const issueToken = ({ database, now }: Services, email: string) =>
  database.write({ realm: email }, (queries) => storeToken(queries, email, now()))

/** Signs a user out everywhere, and cancels their codes. `email` is the address that they had. */
export async function endSignIns(queries: Queries, { id, email }: { id: string; email: string }) {
  await queries.deleteFrom('signInCodes').where('email', '=', email).execute()
  const ended = await queries
    .deleteFrom('tokens')
    .where('email', '=', email)
    .returning(['hash', 'expiresAt'])
    .execute()
  for (const token of ended) {
    await queries
      .insertInto('endedTokens')
      .values({ ...token, userId: id })
      .execute()
  }
}

/** Whether this was the token of a user who is now deactivated or deleted. */
export async function isOfClosedAccount({ database }: Services, token: string) {
  const ended = await database.queries
    .selectFrom('endedTokens')
    .leftJoin('users', 'users.id', 'endedTokens.userId')
    .select('users.active')
    .where('hash', '=', hashSecret(token))
    .executeTakeFirst()
  return !!ended && !ended.active
}

/** Only frees space: every reader checks `expiresAt` itself. */
export async function deleteExpired({ database, now }: Services) {
  for (const table of ['tokens', 'endedTokens', 'signInCodes', 'limitCounts'] as const) {
    await database.write({ realm: table }, (queries) =>
      queries.deleteFrom(table).where('expiresAt', '<=', now()).execute(),
    )
  }
}
