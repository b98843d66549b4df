import { idOf, integer, text, type Migration } from '../migration'

export const groupMoves: Migration = async (schema) => {
  await schema.table(
    'pastGroupSchools',
    {
      groupId: idOf('groups', 'cascade'),
      networkId: idOf('networks'),
      schoolId: text,
      endedAt: integer,
    },
    ['groupId', 'endedAt'],
  )
}
