import { sql } from 'kysely'
import { idOf, integer, nullable, text, type Migration, type SchemaEditor } from '../migration'

/** SQLite cannot alter a column, so on both engines a new one takes its place. */
async function makeEmailOptional(schema: SchemaEditor, table: string, unique: boolean) {
  const db = schema.queries
  await schema.addColumn(table, 'optionalEmail', nullable(text))
  await db.schema.dropIndex(`${table}_email`).execute()
  await sql`update ${sql.id(table)} set "optionalEmail" = email`.execute(db)
  await db.schema.alterTable(table).dropColumn('email').execute()
  await db.schema.alterTable(table).renameColumn('optionalEmail', 'email').execute()
  await schema.index(table, ['email'], { unique })
}

export const signInCards: Migration = async (schema) => {
  await makeEmailOptional(schema, 'users', true)
  await schema.addColumn('users', 'username', nullable(text))
  await schema.addColumn('users', 'usernameKey', nullable(text))
  await schema.index('users', ['usernameKey', 'schoolId'], { unique: true })

  await makeEmailOptional(schema, 'tokens', false)
  await schema.addColumn('tokens', 'cardHolderId', nullable(idOf('users', 'cascade')))
  await schema.index('tokens', ['cardHolderId'])

  await schema.table(
    'signInCards',
    {
      studentId: idOf('users', 'cascade'),
      networkId: idOf('networks'),
      hash: text,
      issuedBy: text,
      issuedAt: integer,
    },
    ['studentId'],
  )
  await schema.index('signInCards', ['hash'], { unique: true })
}
