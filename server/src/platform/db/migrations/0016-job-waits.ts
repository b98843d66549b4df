import { sql } from 'kysely'
import { integer, nullable, type Migration } from '../migration'

export const jobWaits: Migration = async (schema) => {
  await schema.addColumn('jobs', 'waitingSince', nullable(integer))
  // Frees those that a wrong clock has left waiting. Only these two kinds are set for a date.
  await sql`update jobs set "waitingSince" = "runAt"
    where kind not in ('reports.expire', 'live.end')`.execute(schema.queries)
}
