import { DAY_MS, HOUR_MS, MINUTE_MS } from '@hybrid-school/core'
import { isRunning, latestStamp } from '../clock'
import type { Queries } from '../db/database'

/** Kept in the database. A whole school shares one IP address, so they count by e-mail or by user. */
export const LIMITS = {
  codesAsked: { most: 10, periodMs: 15 * MINUTE_MS },
  wrongTries: { most: 20, periodMs: DAY_MS },
  /** Counted for the codes that begin alike. Of a million beginnings, a card has one. */
  cardGuesses: { most: 10, periodMs: 15 * MINUTE_MS },
  /** Counted by IP address, so it never stops a right card. */
  wrongCards: { most: 100, periodMs: 15 * MINUTE_MS },
  /** Counted for the whole server, so that it cannot be made to mail strangers without end. */
  strangersMailed: { most: 2000, periodMs: HOUR_MS },
  reportsMade: { most: 200, periodMs: HOUR_MS },
}

type Limit = keyof typeof LIMITS

/** Counts one more in the period that began with the first. True while within the limit. */
export async function countOne(queries: Queries, kind: Limit, subject: string, now: number) {
  const { most, periodMs } = LIMITS[kind]
  await queries
    .deleteFrom('limitCounts')
    .where((row) => row.and({ subject, kind }))
    .where((row) => row('expiresAt', '<=', now).or('expiresAt', '>', latestStamp(now) + periodMs))
    .execute()
  const { count } = await queries
    .insertInto('limitCounts')
    .values({ subject, kind, count: 1, expiresAt: now + periodMs })
    .onConflict((conflict) =>
      conflict
        .columns(['subject', 'kind'])
        .doUpdateSet((row) => ({ count: row('limitCounts.count', '+', 1) })),
    )
    .returning('count')
    .executeTakeFirstOrThrow()
  return count <= most
}

/** Takes back a count for something that then did not happen. */
export const uncountOne = (queries: Queries, kind: Limit, subject: string) =>
  queries
    .updateTable('limitCounts')
    .set((row) => ({ count: row('count', '-', 1) }))
    .where((row) => row.and({ subject, kind }))
    .where('count', '>', 0)
    .execute()

export async function isUsedUp(queries: Queries, kind: Limit, subject: string, now: number) {
  const row = await queries
    .selectFrom('limitCounts')
    .select(['count', 'expiresAt'])
    .where((row) => row.and({ subject, kind }))
    .executeTakeFirst()
  const { most, periodMs } = LIMITS[kind]
  return !!row && row.count >= most && isRunning(periodMs, row.expiresAt, now)
}
