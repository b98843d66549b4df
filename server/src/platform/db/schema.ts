import { sql } from 'kysely'
import type { Database } from './database'
import { migrate } from './migrate'

export interface TableShape {
  name: string
  columns: string[]
  primaryKey: string[]
}

const MIGRATIONS_TABLE = {
  sqlite: sql`select 1 from sqlite_schema where name = 'kysely_migration'`,
  postgres: sql`select 1 where to_regclass('kysely_migration') is not null`,
}

/** PostgreSQL's encoding, if it is one that cannot hold every name and essay. */
export async function narrowEncoding({ queries, engine }: Database) {
  if (engine === 'sqlite') return undefined
  const { rows } = await sql<{ name: string }>`
    select name from current_setting('server_encoding') name
    where name not in ('UTF8', 'SQL_ASCII')`.execute(queries)
  return rows[0]?.name
}

/** In order. None, if the database is new. */
export async function appliedMigrations({ queries, engine }: Database) {
  if ((await MIGRATIONS_TABLE[engine].execute(queries)).rows.length === 0) return []
  const { rows } = await sql<{ name: string }>`select name from kysely_migration`.execute(queries)
  return rows.map(({ name }) => name).sort()
}

/** From a scratch database, which serves both engines and leaves out any tables of other programs. */
async function readTablesAt(version: string): Promise<TableShape[]> {
  const scratch = (await import('./sqlite')).openSqlite(':memory:')
  try {
    await migrate(scratch, version)
    const { rows } = await sql<Record<keyof TableShape, string>>`
      select t.name,
        json_group_array(c.name order by c.cid) as columns,
        json_group_array(c.name order by c.pk) filter (where c.pk > 0) as "primaryKey"
      from sqlite_schema t, pragma_table_info(t.name) c
      where t.type = 'table' and t.name not glob 'sqlite_*' and t.name not glob 'kysely_*'
      group by t.name
      order by t.name`.execute(scratch.queries)
    return rows.map(({ name, columns, primaryKey }) => ({
      name,
      columns: JSON.parse(columns),
      primaryKey: JSON.parse(primaryKey),
    }))
  } finally {
    await scratch.close()
  }
}

const shapes = new Map<string, TableShape[]>()

/** Our tables as they stand after the migration `version`. */
export async function tablesAt(version: string) {
  if (!shapes.has(version)) shapes.set(version, await readTablesAt(version))
  return shapes.get(version)!
}
