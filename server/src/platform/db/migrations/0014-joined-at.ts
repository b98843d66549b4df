import { integer, type Migration } from '../migration'

/** When those who are in a group already joined it is not known, so they keep all its notices. */
export const joinedAt: Migration = (schema) =>
  schema.addColumn('groupMembers', 'joinedAt', integer, 0)
