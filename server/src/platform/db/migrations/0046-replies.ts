import { sql } from 'kysely'
import { idOf, integer, text, type Migration } from '../migration'

const COLUMNS = sql`"workId", "questionId", "networkId", "itemId", "studentId", "commentIds", note,
  "markedBy", "markedAt"`

/** A reply in a class is keyed by its answer's revision too. SQLite cannot change a table's key in place. */
export const replies: Migration = async (schema) => {
  const { queries } = schema
  await sql`create table "oldFeedback" as select * from feedback`.execute(queries)
  await sql`drop table feedback`.execute(queries)
  await schema.table(
    'feedback',
    {
      workId: text,
      questionId: text,
      revision: integer,
      networkId: idOf('networks'),
      itemId: idOf('items', 'cascade'),
      studentId: idOf('users', 'cascade'),
      commentIds: text,
      note: text,
      markedBy: text,
      markedAt: integer,
    },
    ['workId', 'questionId', 'revision'],
  )
  await schema.index('feedback', ['itemId'])
  await schema.index('feedback', ['studentId'])
  await sql`insert into feedback (revision, ${COLUMNS})
    select 0, ${COLUMNS} from "oldFeedback"`.execute(queries)
  await sql`drop table "oldFeedback"`.execute(queries)

  // Each is taken to be to the latest answer, beside which it was shown.
  const { rows } = await sql<{ workId: string; questionId: string; answers: string }>`
    select "workId", "questionId", answers
    from feedback join progress on progress.id = "workId"`.execute(queries)
  for (const { workId, questionId, answers } of rows) {
    const given: { questionId: string; revision?: number }[] = JSON.parse(answers)
    const revisions = given.map((each) => (each.questionId === questionId && each.revision) || 0)
    await sql`update feedback set revision = ${Math.max(0, ...revisions)}
      where "workId" = ${workId} and "questionId" = ${questionId}`.execute(queries)
  }
}
