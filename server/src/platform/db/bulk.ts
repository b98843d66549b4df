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

/** A transaction in which SQLite checks references only at the end. PostgreSQL cannot put them off. */
async function inBulk({ queries, engine }: Database, work: Work) {
  if (engine === 'postgres') return queries.transaction().execute(work)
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

/** Statements that drop and make again the tables' indexes and, on PostgreSQL, their foreign keys. */
const SET_ASIDE = {
  sqlite: (tables: string[]) => sql<{ undo: string; redo: string }>`
    select format('drop index "%w"', name) as undo, sql as redo from sqlite_schema
    where type = 'index' and sql is not null and tbl_name in (${sql.join(tables)})`,
  postgres: (tables: string[]) => sql<{ undo: string; redo: string }>`
    with ours as (
      select oid from pg_class where relname in (${sql.join(tables)}) and pg_table_is_visible(oid)
    )
    select format('alter table %s drop constraint %I', conrelid::regclass, conname) as undo,
      format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as redo
    from pg_constraint where contype = 'f' and conrelid in (table ours)
    union all
    select format('drop index %s', indexrelid::regclass), pg_get_indexdef(indexrelid)
    from pg_index where not indisunique and indrelid in (table ours)`,
}

/**
 * One transaction in which tables can be filled in any order. Indexes are built, and references
 * checked, at its end, which is quicker than row by row.
 */
export function loadAtomically(database: Database, tables: TableShape[], work: Work) {
  const names = tables.map(({ name }) => name)
  return inBulk(database, async (queries) => {
    const { rows: setAside } = await SET_ASIDE[database.engine](names).execute(queries)
    for (const { undo } of setAside) await sql.raw(undo).execute(queries)
    await work(queries)
    if (database.engine === 'postgres') await sql`analyze ${idList(names)}`.execute(queries)
    for (const { redo } of setAside) await sql.raw(redo).execute(queries)
  })
}

/** Takes the database back to before its first migration, unless `check` throws. */
export function dropTables(database: Database, tables: TableShape[], check: Work) {
  const names = tables.map(({ name }) => name)
  // PostgreSQL drops tables that refer to each other only together, and SQLite only one at a time.
  const groups = database.engine === 'postgres' ? [names] : names.map((name) => [name])
  return inBulk(database, async (queries) => {
    await check(queries)
    for (const group of groups) await sql`drop table ${idList(group)}`.execute(queries)
    await sql`delete from kysely_migration`.execute(queries)
  })
}
