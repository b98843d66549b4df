import { integer, nullable, text, type Migration } from '../migration'

export const media: Migration = async (schema) => {
  await schema.table('jobs', {
    id: text,
    kind: text,
    payload: text,
    runAt: integer,
    tries: integer,
    claim: nullable(text),
  })
  await schema.index('jobs', ['runAt'])

  await schema.table('secrets', { id: text, value: text })
}
