import { expect, test } from 'vitest'
import { startTestServer } from '../testing/testServer'
import { prepared } from './prepared'

const adminById = prepared((scope, id: string) =>
  scope.from('users').select('id').where('role', '=', 'admin').where('id', '=', id),
)

test("a prepared query takes each call's values and network, not those of the first", async () => {
  const server = await startTestServer()
  const [first, second] = [await server.addNetwork('First'), await server.addNetwork('Second')]
  expect(await adminById(first.scope, first.admin.id)).toEqual([{ id: first.admin.id }])
  expect(await adminById(second.scope, first.admin.id)).toEqual([])
  expect(await second.scope.write((scope) => adminById(scope, second.admin.id))).toEqual([
    { id: second.admin.id },
  ])
})
