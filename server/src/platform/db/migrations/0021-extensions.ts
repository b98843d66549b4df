import { idOf, integer, nullable, type Migration } from '../migration'

export const extensions: Migration = async (schema) => {
  await schema.addColumn('attempts', 'attemptNumber', integer, 1)
  await schema.addColumn('attempts', 'reopenings', integer, 0)
  await schema.addColumn('attempts', 'reopenedAt', nullable(integer))
  await schema.addColumn('attempts', 'retakeAllowedAt', nullable(integer))
  await schema.index('attempts', ['studentId', 'testId', 'attemptNumber'], { unique: true })
  await schema.queries.schema.dropIndex('attempts_studentId_testId').execute()

  const studentId = idOf('users', 'cascade')
  const networkId = idOf('networks')
  await schema.table(
    'extensions',
    {
      studentId,
      testId: idOf('items', 'cascade'),
      networkId,
      extendedTo: nullable(integer),
      overridesClosedAt: nullable(integer),
      extraTimeMin: integer,
    },
    ['studentId', 'testId'],
  )
  await schema.index('extensions', ['testId'])
  await schema.table('allowances', { studentId, networkId, extraTimePercent: integer }, [
    'studentId',
  ])
}
