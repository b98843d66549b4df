import { idOf, integer, nullable, real, text, type Migration } from '../migration'

export const takingPart: Migration = async (schema) => {
  const networkId = idOf('networks')
  const sessionId = idOf('liveSessions', 'cascade')
  const studentId = idOf('users', 'cascade')

  await schema.addColumn('liveSessions', 'speakerId', nullable(text))
  await schema.addColumn('liveSessions', 'turnId', nullable(text))
  await schema.addColumn('liveSessions', 'recording', integer, 0)
  await schema.addColumn('liveSessions', 'recordedClassId', nullable(text))

  await schema.table(
    'liveAttendance',
    { sessionId, studentId, networkId, presentMs: integer, countedUntil: integer },
    ['sessionId', 'studentId'],
  )
  await schema.index('liveAttendance', ['studentId'])

  await schema.table('liveQuestions', {
    id: text,
    networkId,
    sessionId,
    number: integer,
    question: text,
    state: text,
    atSeconds: nullable(integer),
  })
  await schema.index('liveQuestions', ['sessionId', 'number'], { unique: true })

  await schema.table(
    'liveAnswers',
    {
      questionId: idOf('liveQuestions', 'cascade'),
      studentId,
      networkId,
      choice: text,
      share: real,
      answeredAt: integer,
    },
    ['questionId', 'studentId'],
  )
  await schema.index('liveAnswers', ['studentId'])

  // No foreign keys: the row must outlive a deleted session until its files have been removed.
  await schema.table(
    'liveRecordings',
    { sessionId: text, networkId: text, seconds: integer, hasScreen: integer },
    ['sessionId'],
  )
}
