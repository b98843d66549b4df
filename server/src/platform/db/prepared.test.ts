import { expect, test } from 'vitest'
import { startTestServer } from '../../testing/testServer'
import { prepared, preparedWrite } from './prepared'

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

const changeUser = preparedWrite((scope, { id, ...changes }: { id: string }) =>
  scope.update('users').set(changes).where('id', '=', id),
)

test('a prepared write sets just the columns of each call, in any order', async () => {
  const { scope, admin } = await (await startTestServer()).addNetwork()
  await changeUser(scope, { id: admin.id, displayName: 'First', search: 'first' })
  await changeUser(scope, { search: 'second', displayName: 'Second', id: admin.id })
  await changeUser(scope, { id: admin.id, search: 'third' })
  expect(await scope.from('users').select(['displayName', 'search']).execute()).toEqual([
    { displayName: 'Second', search: 'third' },
  ])
})
