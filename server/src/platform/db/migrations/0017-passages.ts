import { integer, text, type Migration } from '../migration'

export const passages: Migration = async (schema) => {
  await schema.addColumn('items', 'passages', text, '[]')
  await schema.addColumn('items', 'shuffleQuestions', integer, 0)
  await schema.addColumn('items', 'shuffleOptions', integer, 0)
}
