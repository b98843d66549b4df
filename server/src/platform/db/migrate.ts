import { Migrator } from 'kysely'
import type { Database } from './database'
import { SchemaEditor } from './migration'
import { migrations } from './migrations'
import { hintSqlitePlans } from './planHints'

/** Brings the database up to date or, to restore an older backup, as far as the migration `last`. */
export async function migrate({ queries, engine }: Database, last?: string) {
  const steps = Object.entries(migrations).map(([name, migration]) => [
    name,
    { up: (db: SchemaEditor['queries']) => migration(new SchemaEditor(db, engine)) },
  ])
  const provider = { getMigrations: async () => Object.fromEntries(steps) }
  const migrator = new Migrator({ db: queries, provider })
  const { error } = await (last ? migrator.migrateTo(last) : migrator.migrateToLatest())
  if (error) throw error
  if (engine === 'sqlite') await hintSqlitePlans(queries)
}
