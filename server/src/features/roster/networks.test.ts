import { expect, test } from 'vitest'
import { addClassroom } from '../../testing/people'
import { startTestServer } from '../../testing/testServer'

const LISBON = { timeZone: 'Europe/Lisbon', language: 'pt-PT' }

test('an administrator changes the network, and its members read it', async () => {
  const server = await startTestServer()
  const [network, other] = [await server.addNetwork(), await server.addNetwork()]
  const { student } = await addClassroom(network)
  const before = await other.admin.get('/network')
  expect(before).toMatchObject({ timeZone: 'UTC', language: 'en' })

  await network.admin.patch('/network', { timeZone: 'Europe/Lisbon', language: 'PT-pt' })
  await network.admin.patch('/network', { name: 'Tejo' })
  const changed = await network.admin.patch('/network', {})
  expect(changed).toEqual({ id: network.id, name: 'Tejo', ...LISBON })
  expect(await network.admin.patch('/network', changed)).toEqual(changed)
  expect(await student.get('/network')).toEqual(changed)
  expect(await other.admin.get('/network')).toEqual(before)
})

test.each([
  ['timeZone', 'Mars/Base'],
  ['timeZone', '+01:00'],
  ['language', 'Portuguese'],
  ['language', 'xx'],
  ['language', 'pt_BR'],
])('%s cannot be %j', async (field, value) => {
  const { admin } = await (await startTestServer()).addNetwork()
  expect(await admin.send('PATCH', '/network', { [field]: value })).toMatchObject({
    status: 400,
    body: { message: expect.stringContaining(`${field}: Give`) },
  })
})

test("the first administrator's device fills in only what was never given", async () => {
  const { admin } = await (await startTestServer()).addNetwork()
  await admin.patch('/network', { language: 'pt-PT' })
  await admin.post('/network/defaults', { timeZone: 'Europe/Lisbon', language: 'en-GB' })
  await admin.post('/network/defaults', { timeZone: 'Asia/Tokyo', language: 'ja' })
  expect(await admin.get('/network')).toMatchObject(LISBON)
})
