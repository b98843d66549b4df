import { idOf, integer, nullable, text, type Migration } from '../migration'

export const roster: Migration = async (schema) => {
  const networkId = idOf('networks')
  await schema.table('networks', { id: text, name: text, createdAt: integer })

  await schema.table('schools', { id: text, networkId, name: text, search: text })
  await schema.index('schools', ['networkId', 'search'])

  await schema.table('users', {
    id: text,
    networkId,
    schoolId: nullable(idOf('schools')),
    authId: text,
    email: text,
    displayName: text,
    role: text,
    active: integer,
    search: text,
    createdAt: integer,
  })
  await schema.index('users', ['email'], { unique: true })
  await schema.index('users', ['networkId', 'search'])
  await schema.index('users', ['schoolId', 'role'])

  await schema.table('groups', {
    id: text,
    networkId,
    schoolId: idOf('schools'),
    name: text,
    gradeLevel: text,
    search: text,
  })
  await schema.index('groups', ['networkId', 'search'])
  await schema.index('groups', ['schoolId'])

  await schema.table(
    'groupMembers',
    { groupId: idOf('groups', 'cascade'), userId: idOf('users', 'cascade'), networkId, role: text },
    ['groupId', 'userId'],
  )
  await schema.index('groupMembers', ['userId'])
}
