import { createHash, randomBytes } from 'node:crypto'
import { chunks, DAY_MS } from '@hybrid-school/core'
import { sql } from 'kysely'
import type { Queries } from '../../platform/db/database'
import type { NetworkScope } from '../../platform/db/scope'
import type { Tables } from '../../platform/db/tables'
import type { Services } from '../../platform/services'
import { revoke } from './revocations'

const TOKEN_LIFETIME_MS = 180 * DAY_MS
const TOKENS_PER_STATEMENT = 200

export const hashSecret = (secret: string) =>
  createHash('sha256').update(secret).digest('base64url')

/** What a sign-in has proved: an address, or that someone holds this student's card. */
export type Proof = Partial<Pick<Tables['tokens'], 'email' | 'cardHolderId'>>

/** The id of the user whom a row of `tokens` signs in, if there is one. */
export const tokenHolderId = sql<string>`coalesce(
  tokens."cardHolderId", (select id from users addressee where addressee.email = tokens.email)
)`

export async function storeToken(queries: Queries, proof: Proof, now: number) {
  const token = randomBytes(32).toString('base64url')
  const row = { hash: hashSecret(token), ...proof, expiresAt: now + TOKEN_LIFETIME_MS }
  await queries.insertInto('tokens').values(row).execute()
  return token
}

/** Signs an address in without a code. */
export const issueToken = ({ database, now }: Services, email: string) =>
  database.write({ realm: email }, (queries) => storeToken(queries, { email }, now()))

/** `holders` gives, for each address or card holder, the user whose sign-ins they are. */
async function endTokens(queries: Queries, by: keyof Proof, holders: Map<string, string>) {
  const ended = await queries
    .deleteFrom('tokens')
    .where(by, 'in', [...holders.keys()])
    .returningAll()
    .execute()
  for (const some of chunks(ended, TOKENS_PER_STATEMENT)) {
    const rows = some.map(({ hash, expiresAt, ...proof }) => ({
      ...{ hash, expiresAt },
      userId: holders.get(proof[by]!)!,
    }))
    await queries.insertInto('endedTokens').values(rows).execute()
  }
}

const endCardSignIns = (queries: Queries, userIds: string[]) =>
  endTokens(queries, 'cardHolderId', new Map(userIds.map((id) => [id, id])))

type Holder = Pick<Tables['users'], 'id' | 'email'>

/** Ends the sign-ins and the codes of addresses that users had. */
export async function endAddressSignIns(queries: Queries, ...users: Holder[]) {
  const holders = new Map(users.flatMap(({ id, email }) => (email ? [[email, id] as const] : [])))
  if (holders.size === 0) return
  await queries
    .deleteFrom('signInCodes')
    .where('email', 'in', [...holders.keys()])
    .execute()
  await endTokens(queries, 'email', holders)
}

/** Ends the cards of those of these students who have one, and the sign-ins that they gave. */
export async function endCards(scope: NetworkScope, studentIds: string[]) {
  const cards = scope.deleteFrom('signInCards').where('studentId', 'in', studentIds)
  const ended = await cards.returning(['studentId', 'hash']).execute()
  await endCardSignIns(scope.acrossNetworks, studentIds)
  await revoke(
    scope,
    ended.map(({ studentId, hash }) => ({ userId: studentId, kind: 'card', mark: hash })),
  )
}

/** Signs one user or more out everywhere. A card works again if its holder is reactivated. */
export async function endSignIns(queries: Queries, ...users: Holder[]) {
  await endAddressSignIns(queries, ...users)
  await endCardSignIns(
    queries,
    users.map(({ id }) => id),
  )
}

/** What became of the user whose token this was, if they can no longer sign in. */
export async function fateOfAccount({ database }: Services, token: string) {
  const ended = await database.queries
    .selectFrom('endedTokens')
    .leftJoin('users', 'users.id', 'endedTokens.userId')
    .leftJoin('erasures', 'erasures.userId', 'endedTokens.userId')
    .select(['users.active', 'erasedAt'])
    .where('hash', '=', hashSecret(token))
    .executeTakeFirst()
  if (!ended || ended.active) return undefined
  return ended.erasedAt === null ? 'closed' : 'erased'
}

/** Only frees space: every reader checks `expiresAt` itself. */
export async function deleteExpired({ database, now }: Services) {
  for (const table of ['tokens', 'endedTokens', 'signInCodes', 'limitCounts'] as const) {
    await database.write({ realm: table }, (queries) =>
      queries.deleteFrom(table).where('expiresAt', '<=', now()).execute(),
    )
  }
}
