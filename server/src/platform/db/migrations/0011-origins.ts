import { sql } from 'kysely'
import { nullable, text, type Migration } from '../migration'

/** Notes on each copy the item with which its chain of copies began. */
export const origins: Migration = async (schema) => {
  const { queries } = schema
  await schema.addColumn('items', 'originId', nullable(text))
  await schema.index('items', ['originId'])

  const [items, sourceId, originId] = ['items', 'sourceId', 'originId'].map((name) => sql.id(name))
  await sql`update ${items} set ${originId} = ${sourceId} where ${sourceId} is not null`.execute(
    queries,
  )
  // Each round moves the copies that still point at a copy further up their chain.
  const climb = sql`
    update ${items}
    set ${originId} = (select parent.${sourceId} from ${items} parent where parent.id = ${items}.${originId})
    where ${originId} in (select id from ${items} where ${sourceId} is not null)`
  while ((await climb.execute(queries)).numAffectedRows);
}
