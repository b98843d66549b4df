import { idOf, integer, nullable, text, type Migration } from '../migration'

export const live: Migration = async (schema) => {
  const networkId = idOf('networks')
  const sessionId = idOf('liveSessions', 'cascade')
  const userId = idOf('users', 'cascade')

  await schema.table('liveSessions', {
    id: text,
    networkId,
    groupId: idOf('groups', 'cascade'),
    teacherId: idOf('users'),
    classId: nullable(idOf('items', 'set null')),
    title: text,
    startAt: integer,
    durationMin: integer,
    endsAt: integer,
    state: text,
    muted: integer,
    lastSeq: integer,
  })
  await schema.index('liveSessions', ['groupId', 'endsAt'])
  await schema.index('liveSessions', ['teacherId'])
  await schema.index('liveSessions', ['classId'])

  await schema.table(
    'chatMessages',
    { sessionId, seq: integer, id: text, networkId, userId, text, sentAt: integer },
    ['sessionId', 'seq'],
  )
  await schema.index('chatMessages', ['sessionId', 'id'], { unique: true })
  await schema.index('chatMessages', ['userId', 'sentAt'])

  await schema.table(
    'roomPresence',
    { sessionId, holderId: text, networkId, attendees: text, expiresAt: integer },
    ['sessionId', 'holderId'],
  )
  await schema.table('raisedHands', { sessionId, userId, networkId, raisedAt: integer }, [
    'sessionId',
    'userId',
  ])

  await schema.table('notifications', {
    id: text,
    networkId,
    kind: text,
    title: text,
    sessionId: nullable(sessionId),
    itemId: nullable(idOf('items', 'cascade')),
    itemType: nullable(text),
    at: nullable(integer),
    createdAt: integer,
  })
  await schema.index('notifications', ['createdAt'])
  await schema.index('notifications', ['sessionId'])
  await schema.index('notifications', ['itemId'])

  const notificationId = idOf('notifications', 'cascade')
  await schema.table('notificationTargets', { targetId: text, notificationId, networkId }, [
    'targetId',
    'notificationId',
  ])
  await schema.index('notificationTargets', ['notificationId'])
  await schema.table('notificationReads', { userId, notificationId, networkId }, [
    'userId',
    'notificationId',
  ])
  await schema.index('notificationReads', ['notificationId'])
}
