import { text, type Migration } from '../migration'

export const tallyZone: Migration = (schema) =>
  schema.addColumn('talliedStudents', 'timeZone', text, 'UTC')
