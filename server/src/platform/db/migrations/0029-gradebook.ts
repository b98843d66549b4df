import { sql } from 'kysely'
import { idOf, nullable, text, type Migration } from '../migration'

export const gradebook: Migration = async (schema) => {
  await schema.addColumn('attempts', 'paper', nullable(text))
  await sql`create index "attempts_noted" on attempts ("studentId", "testId")
    where "syncedLate" = 1 or paper is not null`.execute(schema.queries)

  const studentId = idOf('users', 'cascade')
  const networkId = idOf('networks')
  await schema.table('excusals', { studentId, itemId: idOf('items', 'cascade'), networkId }, [
    'studentId',
    'itemId',
  ])
  await schema.index('excusals', ['itemId'])
  await schema.table(
    'termComments',
    {
      groupId: idOf('groups', 'cascade'),
      termId: text,
      subjectKey: text,
      studentId,
      networkId,
      text,
    },
    ['groupId', 'termId', 'subjectKey', 'studentId'],
  )
  await schema.index('termComments', ['studentId'])
}
