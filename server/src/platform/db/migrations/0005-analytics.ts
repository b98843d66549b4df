import { idOf, integer, nullable, text, type Migration } from '../migration'

export const analytics: Migration = async (schema) => {
  const networkId = idOf('networks')

  await schema.table(
    'results',
    {
      studentId: idOf('users', 'cascade'),
      testId: idOf('items', 'cascade'),
      networkId,
      finishedAt: integer,
      result: text,
      responses: nullable(text),
    },
    ['studentId', 'testId'],
  )
  await schema.index('results', ['testId', 'finishedAt'])

  await schema.table(
    'deviceDownloads',
    {
      studentId: idOf('users', 'cascade'),
      itemId: idOf('items', 'cascade'),
      deviceId: text,
      networkId,
    },
    ['studentId', 'itemId', 'deviceId'],
  )
  await schema.index('deviceDownloads', ['itemId'])

  // The roll-up names students and schools without foreign keys: it must outlive a deleted one
  // for long enough to subtract them.
  await schema.table('staleStudents', { networkId, studentId: text }, ['networkId', 'studentId'])

  await schema.table(
    'talliedStudents',
    {
      studentId: text,
      networkId,
      schoolId: text,
      assessed: integer,
      averages: integer,
      inDifficulty: integer,
      results: text,
    },
    ['studentId'],
  )
  await schema.index('talliedStudents', ['networkId', 'schoolId'])

  await schema.table('schoolTallies', { networkId, schoolId: text, tally: text }, [
    'networkId',
    'schoolId',
  ])

  // Lets a network's students be counted by school without reading their rows.
  await schema.index('users', ['networkId', 'role', 'active', 'schoolId', 'id'])

  await schema.table('reports', {
    id: text,
    networkId,
    createdBy: idOf('users', 'cascade'),
    creatorRole: text,
    scope: text,
    scopeId: text,
    testId: nullable(text),
    title: text,
    createdAt: integer,
  })
  await schema.index('reports', ['createdBy', 'createdAt'])
}
