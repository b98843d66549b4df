import { sql } from 'kysely'
import { expect, onTestFinished, test } from 'vitest'
import { migrate } from '../../platform/db/migrate'
import { openSqlite } from '../../platform/db/sqlite'
import { exportedColumns, split } from './holding'
import { HOLDINGS } from './holdings'

const NAMES_A_PERSON = /(student|user|owner|teacher|actor|author|holder)Id$|By$|^email$/i
/** A server's process; and the address of the row's own user. */
const NOT_TIES = ['roomPresence.holderId', 'users.email']

async function migrated() {
  const database = openSqlite(':memory:')
  onTestFinished(() => database.close())
  await migrate(database)
  return database.queries
}

/** Where holdings.ts and the database disagree. */
async function gapsIn(queries) {
  const { rows: columns } = await sql`
    select t.name as "table", c.name as "column", (
      select f."table" from pragma_foreign_key_list(t.name) f where f."from" = c.name
    ) as refers
    from sqlite_schema t, pragma_table_info(t.name) c
    where t.type = 'table' and t.name not glob 'sqlite_*' and t.name not glob 'kysely_*'
  `.execute(queries)
  const listed = new Set(
    Object.entries(HOLDINGS).flatMap(([table, holding]) =>
      [...exportedColumns(holding), ...split(holding.withheld)].map((name) => `${table}.${name}`),
    ),
  )
  const gaps = []
  for (const { table, column, refers } of columns) {
    const name = `${table}.${column}`
    const isTie = refers === 'users' || (NAMES_A_PERSON.test(column) && !NOT_TIES.includes(name))
    if (!listed.delete(name)) gaps.push(`${name} is not listed`)
    if (isTie && !HOLDINGS[table]?.rows?.some(({ by }) => by === column)) {
      gaps.push(`${name} names a person, but no rows are found by it`)
    }
  }
  return [...gaps, ...[...listed].map((name) => `${name} is listed, but does not exist`)]
}

test('every table and column says, in holdings.ts, what it holds of a person', async () => {
  expect(await gapsIn(await migrated())).toEqual([])
})

test('a later table or column that is not covered is found', async () => {
  const queries = await migrated()
  await sql`create table diaries (pupil text references users(id), entry text)`.execute(queries)
  await sql`alter table attempts add column "teachersNote" text`.execute(queries)
  await sql`alter table terms add column "createdBy" text`.execute(queries)
  expect(await gapsIn(queries)).toEqual(
    expect.arrayContaining([
      'diaries.entry is not listed',
      'diaries.pupil names a person, but no rows are found by it',
      'attempts.teachersNote is not listed',
      'terms.createdBy names a person, but no rows are found by it',
    ]),
  )
})
