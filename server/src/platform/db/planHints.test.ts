import { sql } from 'kysely'
import { expect, onTestFinished, test } from 'vitest'
import { studentIdsIn } from '../../features/analytics/view'
import { createHarness } from '../../testing/harness'
import { Scope } from './scope'

test("SQLite finds a group's students without walking its network", async () => {
  const { services, close } = await createHarness({ inMemory: true })
  onTestFinished(close)
  const scope = new Scope(services, { id: 'a', networkId: 'n', schoolId: null, role: 'admin' })
  const query = studentIdsIn(scope, { scope: 'group', scopeId: 'g' })
  const plan = sql<{ detail: string }>`explain query plan select * from ${query}`
  const { rows } = await plan.execute(services.database.queries)
  expect(rows.map(({ detail }) => detail)).toContainEqual(
    expect.stringMatching(/^SEARCH users .*\(id=\?\)/),
  )
})
