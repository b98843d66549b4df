import { randomUUID } from 'node:crypto'
import type { ExpressionBuilder, Updateable } from 'kysely'
import { latestStamp } from '../clock'
import type { Queries } from '../db/database'
import type { NetworkScope } from '../db/scope'
import type { Tables } from '../db/tables'
import type { Services } from '../services'
import type { JobRow } from './tables'

/** A job whose process has said nothing for this long is taken to be lost, and runs again. */
export const LEASE_MS = 60_000

/** The name of a kind of job, which remembers the type of its payload. */
export type JobKind<Payload> = string & { readonly payload?: Payload }

const waitFrom = (now: number, ms: number) => ({ runAt: now + ms, waitingSince: now })

/** A wait that began in the future was set by a wrong clock, and is over. */
const isDue = (now: number) => (job: ExpressionBuilder<Tables, 'jobs'>) =>
  job('runAt', '<=', now).or('waitingSince', '>', latestStamp(now))

/** Runs at once, unless `runAt` sets a date. Inside a write, the job exists only if that commits. */
export async function enqueueJob<Payload>(
  scope: NetworkScope,
  kind: JobKind<Payload>,
  payload: Payload,
  runAt?: number,
) {
  const when = runAt === undefined ? waitFrom(scope.now(), 0) : { runAt }
  const job = { id: randomUUID(), kind, payload: JSON.stringify(payload), ...when, tries: 0 }
  await scope.write((scope) => scope.acrossNetworks.insertInto('jobs').values(job).execute())
}

/** The jobs table, as a runner uses it. */
export class JobQueue {
  constructor(private readonly services: Services) {}

  /** A periodic task is one row, shared by all processes, that is never deleted. */
  addPeriodic(name: string) {
    const job = { id: name, kind: name, payload: 'null', runAt: 0, tries: 0 }
    return this.write((queries) =>
      queries
        .insertInto('jobs')
        .values(job)
        .onConflict((conflict) => conflict.doNothing())
        .execute(),
    )
  }

  async dueKinds() {
    const rows = await this.due().select('kind').distinct().execute()
    return rows.map(({ kind }) => kind)
  }

  async claim(kind: string): Promise<JobRow | undefined> {
    const oldest = this.due().select('id').where('kind', '=', kind).orderBy('runAt').limit(1)
    const now = this.services.now()
    return this.write((queries) =>
      queries
        .updateTable('jobs')
        .set((job) => ({
          ...waitFrom(now, LEASE_MS),
          claim: randomUUID(),
          tries: job('tries', '+', 1),
        }))
        .where('id', '=', oldest)
        .where(isDue(now))
        .returningAll()
        .executeTakeFirst(),
    )
  }

  /** Puts a claimed job off by `ms` from now. False if another process has claimed it since. */
  async putOff({ id, claim }: JobRow, ms: number, changes?: Updateable<JobRow>) {
    const { numUpdatedRows } = await this.write((queries) =>
      queries
        .updateTable('jobs')
        .set({ ...changes, ...waitFrom(this.services.now(), ms) })
        .where('id', '=', id)
        .where('claim', '=', claim)
        .executeTakeFirstOrThrow(),
    )
    return numUpdatedRows > 0
  }

  async remove({ id }: JobRow) {
    await this.write((queries) => queries.deleteFrom('jobs').where('id', '=', id).execute())
  }

  private due() {
    const { database, now } = this.services
    return database.queries.selectFrom('jobs').where(isDue(now()))
  }

  private write<Result>(work: (queries: Queries) => Promise<Result>) {
    return this.services.database.write({ realm: 'jobs' }, work)
  }
}
