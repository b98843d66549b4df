import { sql } from 'kysely'
import { text, type Migration } from '../migration'

/** The items are listed again, so that the server fills these columns as it runs. */
export const lookalikes: Migration = async (schema) => {
  await sql`delete from "questionIndex"`.execute(schema.queries)
  for (const column of ['keyHash', 'passageHash', 'wording']) {
    await schema.addColumn('questionIndex', column, text, '')
  }
  for (const column of ['keyHash', 'passageHash']) await schema.index('questionIndex', [column])

  await sql`delete from "unindexedItems"`.execute(schema.queries)
  await sql`insert into "unindexedItems" ("itemId", "networkId", revision)
    select id, "networkId", revision from items where questions != '[]'`.execute(schema.queries)
}
