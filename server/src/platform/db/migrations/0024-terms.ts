import { sql } from 'kysely'
import { idOf, integer, nullable, text, type Migration } from '../migration'

/** Nothing is known of earlier moves, so everyone counts as having always been where they are. */
export const terms: Migration = async (schema) => {
  const networkId = idOf('networks')
  const userId = idOf('users', 'cascade')
  const { queries } = schema

  await schema.table('terms', { id: text, networkId, name: text, from: text, to: text })
  await schema.index('terms', ['networkId', 'from'])

  await schema.addColumn('groups', 'archivedAt', nullable(integer))
  await schema.addColumn('groups', 'previousId', nullable(text))
  await schema.table(
    'pastMembers',
    {
      groupId: idOf('groups', 'cascade'),
      userId,
      networkId,
      role: text,
      joinedAt: integer,
      leftAt: integer,
    },
    ['groupId', 'userId', 'leftAt'],
  )
  await schema.index('pastMembers', ['userId'])

  await schema.addColumn('users', 'placedAt', integer, 0)
  await queries.schema.dropIndex('users_networkId_role_active_schoolId_id').execute()
  await schema.index('users', ['networkId', 'role', 'active', 'schoolId', 'id', 'placedAt'])
  await schema.table(
    'pastPlacements',
    {
      userId,
      networkId,
      schoolId: nullable(text),
      role: text,
      active: integer,
      placedAt: integer,
      endedAt: integer,
    },
    ['userId', 'endedAt'],
  )
  await schema.index('pastPlacements', ['networkId', 'schoolId'])

  // The roll-up gains a term in its keys. What it held is that of all time, whose term is ''.
  await schema.table(
    'studentTallies',
    {
      studentId: text,
      termId: text,
      networkId,
      schoolId: text,
      assessed: integer,
      averages: integer,
      inDifficulty: integer,
      timeZone: text,
      results: text,
    },
    ['studentId', 'termId'],
  )
  await sql`
    insert into "studentTallies"
    select "studentId", '', "networkId", "schoolId", assessed, averages, "inDifficulty", "timeZone", results
    from "talliedStudents"`.execute(queries)
  await schema.index('studentTallies', ['networkId', 'termId', 'schoolId'])
  await schema.table('tallies', { networkId, termId: text, schoolId: text, tally: text }, [
    'networkId',
    'termId',
    'schoolId',
  ])
  await sql`insert into tallies select "networkId", '', "schoolId", tally from "schoolTallies"`.execute(
    queries,
  )
  await queries.schema.dropTable('talliedStudents').execute()
  await queries.schema.dropTable('schoolTallies').execute()

  await schema.addColumn('reports', 'at', nullable(integer))

  await schema.table('yearEnds', { networkId, termId: idOf('terms', 'cascade'), plan: text }, [
    'networkId',
  ])
}
