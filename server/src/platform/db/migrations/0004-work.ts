import { idOf, integer, nullable, real, text, type Migration } from '../migration'

export const work: Migration = async (schema) => {
  const networkId = idOf('networks')
  const studentId = idOf('users')

  await schema.table('attempts', {
    id: text,
    networkId,
    testId: idOf('items'),
    studentId,
    state: text,
    holdReason: nullable(text),
    totalPercent: nullable(real),
    startedAt: integer,
    deadlineAt: nullable(integer),
    finishedAt: nullable(integer),
    submittedAt: nullable(integer),
    syncedLate: integer,
    deviceId: nullable(text),
    scores: text,
    overrides: text,
    answers: text,
    answersAtDeadline: nullable(text),
    otherAnswers: nullable(text),
  })
  await schema.index('attempts', ['studentId', 'testId'], { unique: true })
  await schema.index('attempts', ['testId', 'state'])
  await schema.index('attempts', ['state', 'holdReason'])
  await schema.index('attempts', ['startedAt'])

  await schema.table('progress', {
    id: text,
    networkId,
    classId: idOf('items'),
    studentId,
    updatedAt: integer,
    finishedAt: nullable(integer),
    completedBlockIds: text,
    answers: text,
  })
  await schema.index('progress', ['studentId', 'classId'], { unique: true })
  await schema.index('progress', ['classId', 'id'])

  await schema.table(
    'devices',
    { studentId: idOf('users', 'cascade'), deviceId: text, networkId, lastSyncAt: integer },
    ['studentId', 'deviceId'],
  )
}
