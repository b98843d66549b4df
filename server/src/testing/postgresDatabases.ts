// Databases for tests, in the run's cluster.
import { randomUUID } from 'node:crypto'
import pg from 'pg'
import { inject, onTestFinished } from 'vitest'
import { migrate } from '../platform/db/migrate'
import { openDatabase } from '../platform/db/open'

/** Speaks to PostgreSQL behind the server's back. */
export async function runSql(databaseUrl: string, text: string) {
  const client = new pg.Client(databaseUrl)
  await client.connect()
  return (await client.query(text).finally(() => client.end())).rows
}

async function createDatabase(clusterUrl: string, template = 'template1') {
  const name = `test_${randomUUID().replaceAll('-', '')}`
  await runSql(clusterUrl, `create database ${name} template ${template}`)
  // Each is 9 MB in hundreds of files. One that will not go now goes with the cluster.
  const drop = () => runSql(clusterUrl, `drop database ${name} with (force)`).catch(() => {})
  return { name, url: new URL(name, clusterUrl).href, drop }
}

/** On PostgreSQL, the address of an empty database that lasts for the calling test; else undefined. */
export async function emptyDatabaseUrl() {
  const clusterUrl = inject('postgresUrl')
  if (!clusterUrl) return undefined
  const { url, drop } = await createDatabase(clusterUrl)
  onTestFinished(async () => void (await drop()))
  return url
}

async function createTemplate(clusterUrl: string) {
  const { name, url } = await createDatabase(clusterUrl)
  const database = await openDatabase({ dataDir: '', databaseUrl: url })
  await migrate(database).finally(() => database.close())
  return name
}

/** A row's `xmin` changes whenever the row does. */
const SHAPE = `select
  (select sum(xmin::text::bigint) from pg_class),
  (select sum(xmin::text::bigint) from pg_attribute) as columns,
  (select count(*) from pg_proc) as functions,
  (select string_agg(name, ',' order by name) from kysely_migration) as migrations`

const END_OTHER_CONNECTIONS = `select pg_terminate_backend(pid) from pg_stat_activity
  where datname = current_database() and pid <> pg_backend_pid()`

const TABLES = `select oid::regclass::text as name, pg_relation_size(oid) as bytes from pg_class
  where relnamespace = 'public'::regnamespace and relkind = 'r' and relname not like 'kysely%'`

/** Deleted rows keep their room, and past this would slow later tests. */
const MOST_BYTES_IN_TABLE = 500_000

let template: Promise<string> | undefined

async function createReusable(clusterUrl: string) {
  const { url, drop } = await createDatabase(
    clusterUrl,
    await (template ??= createTemplate(clusterUrl)),
  )
  const keeper = new pg.Pool({ connectionString: url, max: 1, allowExitOnIdle: true })
  keeper.on('error', () => {})
  const readShape = async () => JSON.stringify((await keeper.query(SHAPE)).rows)
  const shape = await readShape()

  /** False if its test changed more than rows, or wrote many. */
  async function empty() {
    await keeper.query(END_OTHER_CONNECTIONS)
    const written = (await keeper.query(TABLES)).rows.filter(({ bytes }) => bytes > 0)
    const isWorn = written.some(({ bytes }) => bytes > MOST_BYTES_IN_TABLE)
    if (isWorn || (await readShape()) !== shape) return false
    // A replica checks no foreign keys, so the order does not matter.
    const deletions = written.map(({ name }) => `delete from ${name};`).join('')
    await keeper.query(`set session_replication_role = replica; ${deletions}`)
    return true
  }
  return { url, empty, drop: () => keeper.end().then(drop) }
}

const spare: Awaited<ReturnType<typeof createReusable>>[] = []

/** As `emptyDatabaseUrl`, but with its tables. Making one costs more than most tests, so they are used again. */
export async function migratedDatabaseUrl() {
  const clusterUrl = inject('postgresUrl')
  if (!clusterUrl) return undefined
  const database = spare.pop() ?? (await createReusable(clusterUrl))
  onTestFinished(async () => {
    // A test may have taken away the very tables that are asked about.
    if (await database.empty().catch(() => false)) spare.push(database)
    else await database.drop()
  })
  return database.url
}
