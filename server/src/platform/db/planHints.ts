import { sql } from 'kysely'
import type { Queries } from './database'

/** SQLite's own guesses for a table that it has no statistics on. */
const ROWS = { inTable: 1_000_000, perValue: 10 }

/** Rows that share a value of these columns, and of all before them in an index. */
const BROAD_COLUMNS: Record<string, number> = {
  networkId: 100_000,
  role: 90_000,
  active: 80_000,
  visibility: 50_000,
  termId: 20_000,
  schoolId: 1000,
}

/**
 * Every query names its network, and SQLite would guess that this leaves ten rows, and so walk a
 * whole network to find one group. Fixed statistics tell it otherwise; unlike those of ANALYZE,
 * they do not go stale as a school's data grows, and give every server the same plans.
 */
export async function hintSqlitePlans(queries: Queries) {
  const { rows: indexes } = await sql<{ tbl: string; idx: string; columns: string }>`
    select t.name as tbl, i.name as idx, group_concat(c.name, ' ' order by c.seqno) as columns
    from sqlite_schema t, pragma_index_list(t.name) i, pragma_index_info(i.name) c
    where t.type = 'table'
    group by t.name, i.name
    having columns like 'networkId %'`.execute(queries)
  const statistics = indexes.map(({ tbl, idx, columns }) => {
    let rows = ROWS.inTable
    const perColumn = columns
      .split(' ')
      .map((column) => (rows = Math.min(rows, BROAD_COLUMNS[column] ?? ROWS.perValue)))
    return sql`(${tbl}, ${idx}, ${[ROWS.inTable, ...perColumn].join(' ')})`
  })
  await queries.transaction().execute(async (transaction) => {
    // The first creates the table of statistics, and the second loads it.
    await sql`analyze sqlite_schema`.execute(transaction)
    await sql`delete from sqlite_stat1`.execute(transaction)
    await sql`insert into sqlite_stat1 values ${sql.join(statistics)}`.execute(transaction)
    await sql`analyze sqlite_schema`.execute(transaction)
  })
}
