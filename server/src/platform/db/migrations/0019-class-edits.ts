import { sql } from 'kysely'
import { idOf, integer, nullable, text, type Migration } from '../migration'

/** No earlier wording is known, so all that students have done goes with each class as it stands. */
export const classEdits: Migration = async (schema) => {
  await schema.table(
    'earlierParts',
    {
      classId: idOf('items', 'cascade'),
      untilRevision: integer,
      networkId: idOf('networks'),
      questions: text,
      blocks: text,
    },
    ['classId', 'untilRevision'],
  )
  await schema.addColumn('items', 'renewals', text, '{}')
  await schema.addColumn('progress', 'classRevision', integer, 0)
  await schema.addColumn('progress', 'viewings', text, '[]')
  await schema.addColumn('receipts', 'fetchedRevision', nullable(integer))
  await sql`update receipts set "fetchedRevision" = (select revision from items where id = "itemId")`.execute(
    schema.queries,
  )
}
