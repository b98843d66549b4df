import { text, type Migration } from '../migration'

export const revocations: Migration = async (schema) => {
  const columns = { userId: text, kind: text, mark: text }
  await schema.table('revocations', columns, ['userId', 'kind', 'mark'])
}
