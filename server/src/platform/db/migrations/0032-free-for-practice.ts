import { integer, type Migration } from '../migration'

export const freeForPractice: Migration = (schema) =>
  schema.addColumn('items', 'freeForPractice', integer, 0)
