import { integer, text, type Migration } from '../migration'

export const keptTexts: Migration = async (schema) => {
  await schema.addColumn('earlierParts', 'passages', text, '[]')
  await schema.addColumn('formulae', 'usedAt', integer, 0)
}
