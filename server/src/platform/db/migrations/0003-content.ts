import { idOf, integer, nullable, text, type Migration } from '../migration'

export const content: Migration = async (schema) => {
  const networkId = idOf('networks')
  await schema.table('topics', { id: text, networkId, name: text, search: text })
  await schema.index('topics', ['networkId', 'search'], { unique: true })

  // The long columns come last, so that SQLite reads a list without touching them.
  await schema.table('items', {
    id: text,
    networkId,
    ownerId: idOf('users'),
    itemType: text,
    status: text,
    visibility: text,
    title: text,
    subject: text,
    gradeLevel: text,
    search: text,
    sourceId: nullable(text),
    revision: integer,
    dueAt: nullable(integer),
    closedAt: nullable(integer),
    timeLimitMin: nullable(integer),
    passThreshold: integer,
    answersReleasedAt: nullable(integer),
    mediaBytes: integer,
    createdAt: integer,
    updatedAt: integer,
    topics: text,
    partIds: text,
    questions: text,
    blocks: text,
  })
  await schema.index('items', ['ownerId', 'itemType', 'updatedAt'])
  await schema.index('items', ['sourceId'])
  // Holds all that the Library filters by, so that a search reads only the rows that it returns.
  await schema.index('items', [
    'networkId',
    'visibility',
    'updatedAt',
    'id',
    'status',
    'itemType',
    'subject',
    'gradeLevel',
    'search',
  ])

  await schema.table(
    'itemTopics',
    { itemId: idOf('items', 'cascade'), topicId: idOf('topics'), networkId },
    ['itemId', 'topicId'],
  )
  await schema.index('itemTopics', ['topicId'])

  await schema.table('assignments', {
    id: text,
    networkId,
    itemId: idOf('items', 'cascade'),
    groupId: nullable(idOf('groups', 'cascade')),
    reason: text,
    sourceTestId: nullable(idOf('items', 'set null')),
    topicId: nullable(idOf('topics')),
    createdBy: idOf('users'),
    createdAt: integer,
  })
  await schema.index('assignments', ['itemId', 'groupId'])
  await schema.index('assignments', ['groupId'])
  await schema.index('assignments', ['createdBy'])
  await schema.index('assignments', ['createdAt'])
  await schema.index('assignments', ['sourceTestId'])

  await schema.table(
    'assignmentStudents',
    {
      assignmentId: idOf('assignments', 'cascade'),
      studentId: idOf('users', 'cascade'),
      networkId,
    },
    ['assignmentId', 'studentId'],
  )
  await schema.index('assignmentStudents', ['studentId'])

  await schema.table(
    'receipts',
    {
      studentId: idOf('users', 'cascade'),
      itemId: idOf('items'),
      networkId,
      firstFetchedAt: integer,
      downloadedAt: nullable(integer),
      firstDownloadedAt: nullable(integer),
      lastAssignedAt: nullable(integer),
    },
    ['studentId', 'itemId'],
  )
  await schema.index('receipts', ['itemId'])
}
