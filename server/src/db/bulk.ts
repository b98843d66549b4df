import { sql, type CompiledQuery } from 'kysely'
import type { Database, Queries } from './database'
import type { TableShape } from './schema'

/** A row's values, in the order of its table's columns. */
export type Values = (string | number | null)[]

/** Rows run from a few bytes to megabytes, so a page is sized by what the last one weighed. */
const PAGE = { firstRows: 20, mostRows: 2000, characters: 2_000_000 }
/** Keeps a table of up to 300 columns below both engines' limits on parameters. */
const ROWS_PER_INSERT = 100

const idList = (names: string[]) => sql.join(names.map((name) => sql.id(name)))

const weigh = (values: Values) =>
  values.reduce<number>((sum, value) => sum + (typeof value === 'string' ? value.length : 8), 0)

/** A whole table in pages, by its primary key. Call it inside a snapshot. */
export async function* readTable(queries: Queries, { name, columns, primaryKey }: TableShape) {
  const key = idList(primaryKey)
  let after = sql``
  for (let limit = PAGE.firstRows; ;) {
    const { rows } = await sql<Record<string, Values[number]>>`
      select ${idList(columns)} from ${sql.id(name)} ${after} order by ${key} limit ${limit}
    `.execute(queries)
    const last = rows.at(-1)
    if (!last) return
    const page = rows.map((row): Values => Object.values(row))
    yield page
    after = sql`where (${key}) > (${sql.join(primaryKey.map((column) => last[column]))})`
    const perRow = page.reduce((sum, values) => sum + weigh(values), 1) / page.length
    limit = Math.min(Math.ceil(PAGE.characters / perRow), PAGE.mostRows)
  }
}

/** Gives the number of rows inserted. */
export async function insertRows(queries: Queries, table: TableShape, rows: AsyncIterable<Values>) {
  const blankRow = sql`(${sql.join(table.columns.map(() => null))})`
  const compile = (count: number) =>
    sql`insert into ${sql.id(table.name)} (${idList(table.columns)})
      values ${sql.join(Array(count).fill(blankRow))}`.compile(queries)
  const insert = (query: CompiledQuery, batch: Values[]) =>
    queries.executeQuery({ ...query, parameters: batch.flat() })

  const fullBatch = compile(ROWS_PER_INSERT)
  let batch: Values[] = []
  let count = 0
  for await (const values of rows) {
    count++
    if (batch.push(values) < ROWS_PER_INSERT) continue
    await insert(fullBatch, batch)
    batch = []
  }
  if (batch.length > 0) await insert(compile(batch.length), batch)
  return count
}

type Work = (queries: Queries) => Promise<void>

async function onSqlite({ queries }: Database, work: Work) {
  await sql`pragma foreign_keys = off`.execute(queries)
  try {
    await queries.transaction().execute(async (transaction) => {
      await work(transaction)
      const broken = sql<{ table: string }>`select * from pragma_foreign_key_check limit 1`
      const [row] = (await broken.execute(transaction)).rows
      if (row) throw new Error(`A row of ${row.table} refers to one that is missing.`)
    })
  } finally {
    await sql`pragma foreign_keys = on`.execute(queries)
  }
}

async function onPostgres({ queries }: Database, tables: TableShape[], work: Work) {
  const names = tables.map(({ name }) => name)
  await queries.transaction().execute(async (transaction) => {
    const { rows: keys } = await sql<{ table: string; name: string; definition: string }>`
      select relname as "table", conname as name, pg_get_constraintdef(k.oid) as definition
      from pg_constraint k join pg_class t on t.oid = conrelid
      where contype = 'f' and relname = any(${names}) and pg_table_is_visible(t.oid)
    `.execute(transaction)
    for (const { table, name } of keys) {
      await sql`alter table ${sql.id(table)} drop constraint ${sql.id(name)}`.execute(transaction)
    }
    await work(transaction)
    await sql`analyze ${idList(names)}`.execute(transaction)
    for (const { table, name, definition } of keys) {
      await sql`alter table ${sql.id(table)} add constraint ${sql.id(name)} ${sql.raw(definition)}`.execute(
        transaction,
      )
    }
  })
}

/** One transaction in which tables can be filled in any order: references are checked at its end. */
export const loadAtomically = (database: Database, tables: TableShape[], work: Work) =>
  database.engine === 'sqlite' ? onSqlite(database, work) : onPostgres(database, tables, work)

/** Takes the database back to before its first migration, unless `check` throws. */
export function dropTables(database: Database, tables: TableShape[], check: Work) {
  const names = tables.map(({ name }) => name)
  // PostgreSQL drops tables that refer to each other only together, and SQLite only one at a time.
  const groups = database.engine === 'postgres' ? [names] : names.map((name) => [name])
  const drop: Work = async (queries) => {
    await check(queries)
    for (const group of groups) await sql`drop table ${idList(group)}`.execute(queries)
    await sql`delete from kysely_migration`.execute(queries)
  }
  return database.engine === 'sqlite'
    ? onSqlite(database, drop)
    : database.queries.transaction().execute(drop)
}
