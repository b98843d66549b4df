import { idOf, integer, text, type Migration } from '../migration'

export const auth: Migration = async (schema) => {
  await schema.table('tokens', { hash: text, email: text, expiresAt: integer }, ['hash'])
  await schema.index('tokens', ['email'])

  await schema.table(
    'signInCodes',
    { email: text, source: text, hash: text, wrongTries: integer, expiresAt: integer },
    ['email', 'source'],
  )
  await schema.table(
    'limitCounts',
    { subject: text, kind: text, count: integer, expiresAt: integer },
    ['subject', 'kind'],
  )

  await schema.table('issuedCodes', {
    id: text,
    networkId: idOf('networks'),
    userId: idOf('users', 'cascade'),
    issuedBy: text,
    issuedByName: text,
    issuedAt: integer,
  })
  await schema.index('issuedCodes', ['userId', 'issuedAt'])
}
