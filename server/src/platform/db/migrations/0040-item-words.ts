import { sql } from 'kysely'
import { idOf, integer, text, type Migration } from '../migration'

/** The items are listed again, so that the server fills these tables as it runs. */
export const itemWords: Migration = async (schema) => {
  const ofItem = { itemId: idOf('items', 'cascade'), networkId: idOf('networks') }
  await schema.table('itemWords', { ...ofItem, savedAt: integer, words: text }, ['itemId'])
  await schema.leaveUncompressed('itemWords', 'words')
  await schema.table('questionCopies', {
    id: idOf('questionIndex', 'cascade'),
    networkId: idOf('networks'),
    question: text,
  })

  await sql`delete from "unindexedItems"`.execute(schema.queries)
  await sql`insert into "unindexedItems" ("itemId", "networkId", revision)
    select id, "networkId", revision from items where questions != '[]'`.execute(schema.queries)
}
