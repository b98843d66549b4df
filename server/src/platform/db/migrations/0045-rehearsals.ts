import { integer, type Migration } from '../migration'

export const rehearsals: Migration = (schema) =>
  schema.addColumn('restores', 'rehearsal', integer, 0)
