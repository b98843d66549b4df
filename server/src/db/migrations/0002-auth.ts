import { integer, text, type Migration } from '../migration'

export const auth: Migration = async (schema) => {
  await schema.table('tokens', { hash: text, email: text, expiresAt: integer }, ['hash'])
  await schema.index('tokens', ['email'])
}
