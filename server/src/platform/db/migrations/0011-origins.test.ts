import { sql } from 'kysely'
import { expect, test } from 'vitest'
import { startClassroom } from '../../../testing/classroom'
import { publishClass } from '../../../testing/content'
import { SchemaEditor } from '../migration'
import { origins } from './0011-origins'

test('copies that were made before the upgrade are traced to their original', async () => {
  const { teacher, network, services } = await startClassroom()
  const chain = [(await publishClass(teacher, [])).id]
  while (chain.length < 4) chain.push((await teacher.post(`/classes/${chain.at(-1)}/copy`)).id)
  const { queries, engine } = services.database
  await queries.schema.dropIndex('items_originId').execute()
  await sql`alter table items drop column "originId"`.execute(queries)

  await origins(new SchemaEditor(queries, engine))

  const rows = await network.scope.from('items').select(['id', 'originId']).execute()
  const originOf = new Map(rows.map(({ id, originId }) => [id, originId]))
  expect(chain.map((id) => originOf.get(id))).toEqual([null, chain[0], chain[0], chain[0]])
})
