import { Migrator } from 'kysely'
import type { Database } from './database'
import { SchemaEditor } from './migration'
import { migrations } from './migrations'
import { hintSqlitePlans } from './planHints'

export async function migrate({ queries, engine }: Database) {
  const steps = Object.entries(migrations).map(([name, migration]) => [
    name,
    { up: (db: SchemaEditor['queries']) => migration(new SchemaEditor(db, engine)) },
  ])
  const provider = { getMigrations: async () => Object.fromEntries(steps) }
  const { error } = await new Migrator({ db: queries, provider }).migrateToLatest()
  if (error) throw error
  if (engine === 'sqlite') await hintSqlitePlans(queries)
}
