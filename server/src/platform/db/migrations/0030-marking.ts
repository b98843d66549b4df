import { idOf, integer, nullable, real, text, type Migration } from '../migration'

export const marking: Migration = async (schema) => {
  const networkId = idOf('networks')
  const itemId = idOf('items', 'cascade')
  await schema.table('stockComments', {
    id: text,
    networkId,
    itemId,
    questionId: text,
    text,
    score: nullable(real),
    createdAt: integer,
  })
  await schema.index('stockComments', ['itemId'])

  await schema.table(
    'feedback',
    {
      workId: text,
      questionId: text,
      networkId,
      itemId,
      studentId: idOf('users', 'cascade'),
      commentIds: text,
      note: text,
      markedBy: text,
      markedAt: integer,
    },
    ['workId', 'questionId'],
  )
  await schema.index('feedback', ['itemId'])
  await schema.index('feedback', ['studentId'])

  await schema.addColumn('media', 'workItemId', nullable(text))
}
