import { integer, text, type Migration } from '../migration'

export const endedTokens: Migration = async (schema) => {
  await schema.table('endedTokens', { hash: text, userId: text, expiresAt: integer }, ['hash'])
}
