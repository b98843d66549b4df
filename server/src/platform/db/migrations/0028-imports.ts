import { idOf, text, type Migration } from '../migration'

export const imports: Migration = (schema) =>
  schema.table(
    'imports',
    {
      itemId: idOf('items', 'cascade'),
      networkId: idOf('networks'),
      source: text,
      digest: text,
      fingerprints: text,
    },
    ['itemId'],
  )
