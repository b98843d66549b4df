import { sql } from 'kysely'
import { idOf, integer, nullable, text, type Migration } from '../migration'

/** The items that there are already are only listed here: the server indexes them as it runs. */
export const questionIndex: Migration = async (schema) => {
  const ofItem = { itemId: idOf('items', 'cascade'), networkId: idOf('networks') }
  await schema.table('questionIndex', {
    id: text,
    ...ofItem,
    questionId: text,
    savedAt: integer,
    kind: text,
    topicId: nullable(text),
    origin: text,
    promptHash: text,
    wholeHash: text,
    explained: integer,
    suitsPractice: integer,
    characters: integer,
    search: text,
  })
  for (const column of ['itemId', 'origin', 'promptHash']) {
    await schema.index('questionIndex', [column])
  }
  // Holds all that a search filters by, in its order, so that it reads only the rows that it returns.
  await schema.index('questionIndex', [
    'networkId',
    'savedAt',
    'id',
    'kind',
    'topicId',
    'itemId',
    'search',
  ])

  await schema.table('unindexedItems', { ...ofItem, revision: integer }, ['itemId'])
  await sql`insert into "unindexedItems" ("itemId", "networkId", revision)
    select id, "networkId", revision from items where questions != '[]'`.execute(schema.queries)
}
