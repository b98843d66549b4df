import { nullable, text, type Migration } from '../migration'

export const networkLocale: Migration = async (schema) => {
  await schema.addColumn('networks', 'timeZone', nullable(text))
  await schema.addColumn('networks', 'language', nullable(text))
}
