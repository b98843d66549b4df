import { nullable, text, type Migration } from '../migration'

export const sealedTests: Migration = (schema) =>
  schema.addColumn('items', 'startCode', nullable(text))
