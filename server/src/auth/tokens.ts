import { createHash, randomBytes } from 'node:crypto'
import { DAY_MS } from '@hybrid-school/core'
import type { Queries } from '../db/database'
import type { Services } from '../services'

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

/** Signs an address out everywhere, and cancels its codes. */
export async function endSignIns(queries: Queries, email: string) {
  await queries.deleteFrom('signInCodes').where('email', '=', email).execute()
  await queries.deleteFrom('tokens').where('email', '=', email).execute()
}

/** Only frees space: every reader checks `expiresAt` itself. */
export async function deleteExpired({ database, now }: Services) {
  for (const table of ['tokens', 'signInCodes', 'limitCounts'] as const) {
    await database.write({ realm: table }, (queries) =>
      queries.deleteFrom(table).where('expiresAt', '<=', now()).execute(),
    )
  }
}
