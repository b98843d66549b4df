import { idOf, integer, nullable, text, type Migration } from '../migration'

export const audit: Migration = async (schema) => {
  // An entry outlives what it names, so none of these is a reference.
  const named = nullable(text)
  await schema.table('auditEntries', {
    id: text,
    networkId: idOf('networks'),
    at: integer,
    action: text,
    actorId: named,
    userId: named,
    itemId: named,
    groupId: named,
    attemptId: named,
    before: text,
    after: text,
  })
  await schema.index('auditEntries', ['networkId', 'at', 'id'])
  await schema.index('auditEntries', ['userId', 'attemptId'])
  await schema.addColumn('testChanges', 'changedBy', named)
  await schema.addColumn('yearEnds', 'plannedBy', named)

  await schema.table('erasures', { userId: text, erasedAt: integer }, ['userId'])
  await schema.table('backupFolders', { path: text }, ['path'])
}
