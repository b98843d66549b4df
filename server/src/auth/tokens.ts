import { createHash, randomBytes } from 'node:crypto'
import type { Services } from '../services'

const TOKEN_LIFETIME_MS = 180 * 24 * 60 * 60 * 1000

export const hashToken = (token: string) => createHash('sha256').update(token).digest('base64url')

export async function issueToken({ database, now }: Services, email: string) {
  const token = randomBytes(32).toString('base64url')
  const row = { hash: hashToken(token), email, expiresAt: now() + TOKEN_LIFETIME_MS }
  await database.write({ realm: email }, (queries) =>
    queries.insertInto('tokens').values(row).execute(),
  )
  return token
}
