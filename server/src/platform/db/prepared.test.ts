import { expect, test } from 'vitest'
import { startTestServer } from '../../testing/testServer'
import { prepared, preparedByRole, preparedWrite } from './prepared'
import { Scope } from './scope'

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

const usersSeen = preparedByRole((scope, name: string | undefined) =>
  scope
    .from('users')
    .select('id')
    .$if(scope.user.role !== 'admin', (users) => users.where('id', '=', scope.user.id))
    .$if(name !== undefined, (users) => users.where('displayName', '=', name!)),
)

test("a query prepared by role takes each call's role, caller, network and missing values", async () => {
  const server = await startTestServer()
  const [first, second] = [await server.addNetwork('First'), await server.addNetwork('Second')]
  const [ann, bob] = [await first.addUser('teacher', 'Ann'), await first.addUser('teacher', 'Bob')]
  async function seen({ scope: { services, networkId } }, { id }, role, name?) {
    const scope = new Scope(services, { id, networkId, schoolId: null, role })
    return (await usersSeen(scope, name)).map((user) => user.id).sort()
  }
  expect(await seen(first, first.admin, 'admin')).toEqual([first.admin.id, ann.id, bob.id].sort())
  expect(await seen(second, second.admin, 'admin')).toEqual([second.admin.id])
  expect(await seen(first, first.admin, 'admin', 'Ann')).toEqual([ann.id])
  expect(await seen(first, first.admin, 'admin', 'Bob')).toEqual([bob.id])
  expect(await seen(first, ann, 'teacher', 'Bob')).toEqual([])
  expect(await seen(first, ann, 'teacher')).toEqual([ann.id])
  expect(await seen(first, bob, 'teacher')).toEqual([bob.id])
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

const addDevices = preparedWrite((scope, ...rows) => scope.insert('devices', ...rows))

async function withStudent() {
  const { scope: network, admin } = await (await startTestServer()).addNetwork()
  const { services, networkId } = network
  const scope = new Scope(services, { id: admin.id, networkId, schoolId: null, role: 'student' })
  const device = (number: number) => ({
    studentId: admin.id,
    deviceId: `device-${number}`,
    lastSyncAt: number,
  })
  const stored = () =>
    scope.from('devices').select(['studentId', 'deviceId', 'lastSyncAt']).orderBy('lastSyncAt')
  return { scope, device, stored }
}

test('a prepared insert stores any number of rows, which the same write then reads', async () => {
  const { scope, device, stored } = await withStudent()
  const devices = Array.from({ length: 155 }, (_, number) => device(number))
  const seen = await scope.write(async (scope) => {
    await addDevices(scope)
    await addDevices(scope, ...devices)
    return scope.from('devices').select('deviceId').execute()
  })
  expect(seen).toHaveLength(155)
  expect(await stored().execute()).toEqual(devices)
})

test("a failed statement fails a student's whole write with its own error, and spoils no later one", async () => {
  const { scope, device, stored } = await withStudent()
  const failing = scope.write(async (scope) => {
    await addDevices(scope, device(1))
    await addDevices(scope, device(1))
    await addDevices(scope, ...[2, 3, 4, 5].map(device))
  })
  await expect(failing).rejects.toThrow(/unique/i)
  expect(await stored().execute()).toEqual([])

  await scope.write((scope) => addDevices(scope, ...[2, 3, 4, 5].map(device)))
  expect(await stored().execute()).toEqual([2, 3, 4, 5].map(device))
})
