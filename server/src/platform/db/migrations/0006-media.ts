import { idOf, integer, nullable, text, type Migration } from '../migration'

export const media: Migration = async (schema) => {
  await schema.table('jobs', {
    id: text,
    kind: text,
    payload: text,
    runAt: integer,
    tries: integer,
    claim: nullable(text),
  })
  await schema.index('jobs', ['runAt'])

  await schema.table('secrets', { id: text, value: text })

  const networkId = idOf('networks')
  await schema.table('media', {
    id: text,
    networkId,
    ownerId: nullable(idOf('users', 'set null')),
    kind: text,
    state: text,
    filename: text,
    contentType: text,
    bytes: integer,
    touchedAt: integer,
  })
  await schema.index('media', ['ownerId'])

  await schema.table(
    'mediaFiles',
    {
      mediaId: idOf('media', 'cascade'),
      version: text,
      networkId,
      storageKey: text,
      name: text,
      contentType: text,
      bytes: integer,
      pieceHashes: text,
    },
    ['mediaId', 'version'],
  )

  await schema.table(
    'mediaLinks',
    { classId: idOf('items', 'cascade'), mediaId: idOf('media', 'cascade'), networkId },
    ['classId', 'mediaId'],
  )
  await schema.index('mediaLinks', ['mediaId'])
}
