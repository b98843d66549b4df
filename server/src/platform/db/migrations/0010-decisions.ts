import { sql } from 'kysely'
import { idOf, integer, nullable, text, type Migration } from '../migration'

export const decisions: Migration = async (schema) => {
  await schema.addColumn('attempts', 'decision', nullable(text))
  await schema.addColumn('attempts', 'timeUnverified', nullable(integer))
  await schema.addColumn('attempts', 'regradedAt', nullable(integer))
  await schema.index('attempts', ['testId', 'id'])
  await sql`update attempts set decision = 'setAside' where "holdReason" = 'setAside'`.execute(
    schema.queries,
  )
  // A declined draft stays on record after the student's own submission, which then has a later time.
  await sql`
    update attempts set decision = 'declined'
    where "holdReason" is null and "syncedLate" = 0 and "otherAnswers" like '%"source":"declined"%'
      and "otherAnswers" like '%"receivedAt":' || "submittedAt" || ',%'
  `.execute(schema.queries)

  await schema.table(
    'testChanges',
    {
      testId: idOf('items', 'cascade'),
      networkId: idOf('networks'),
      changedAt: integer,
      questionIds: text,
      regroups: integer,
      doneUpTo: text,
    },
    ['testId'],
  )
}
