import { idOf, integer, nullable, real, text, type Migration } from '../migration'

export const recovery: Migration = async (schema) => {
  await schema.table(
    'backupRuns',
    { outcome: text, at: integer, bytes: integer, encrypted: integer, warnings: text },
    ['outcome'],
  )
  await schema.table('restores', {
    id: text,
    place: integer,
    backupAt: integer,
    restoredAt: integer,
  })

  // Neither the student nor the item need be in the database, so neither is a reference.
  const work = { networkId: idOf('networks'), studentId: text, itemId: text }
  await schema.table(
    'returnedWork',
    { ...work, era: text, deviceId: text, receivedAt: integer, restoreId: text, outcome: text },
    ['studentId', 'itemId', 'era', 'deviceId'],
  )
  await schema.index('returnedWork', ['networkId', 'restoreId'])
  await schema.table('recoveredWork', {
    id: text,
    ...work,
    attemptNumber: integer,
    studentName: text,
    itemType: text,
    title: text,
    signed: integer,
    keptAt: integer,
    finishedAt: nullable(integer),
    percent: nullable(real),
    answers: text,
  })
  await schema.index('recoveredWork', ['studentId', 'itemId', 'attemptNumber'], { unique: true })
  await schema.index('recoveredWork', ['networkId', 'keptAt'])
}
