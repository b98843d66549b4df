import { expect, test } from 'vitest'
import { apiCaller } from '../../testing/apiCaller'
import { startMailServer } from '../../testing/mailServer'
import { startTestServer } from '../../testing/testServer'
import { scopeForUser } from './guard'

const MINUTE = 60_000
const DAY = 24 * 60 * MINUTE
const otherThan = (code) => (code === '000000' ? '000001' : '000000')

async function setUp(settings = {}) {
  const server = await startTestServer({ settings })
  const network = await server.addNetwork()
  const student = await network.addUser('student', 'Sam')
  const ask = (email = student.email) =>
    server.anonymous.send('POST', '/auth/request-code', { email })
  const newCode = async (email = student.email) => (
    await ask(email),
    server.printed.at(-1)!.slice(-6)
  )
  const verify = (code, email = student.email) =>
    server.anonymous.send('POST', '/auth/verify', { email, code })
  async function guess(code, times) {
    const replies = await Promise.all(Array.from({ length: times }, () => verify(otherThan(code))))
    expect(replies.map(({ status }) => status)).toEqual(Array(times).fill(401))
  }
  return { ...server, network, student, ask, newCode, verify, guess }
}

test('a code signs in once, whatever the case of the address, and is stored hashed', async () => {
  const { newCode, verify, student, network, services } = await setUp()
  const code = await newCode(` ${student.email.toUpperCase()} `)
  const rows = (table) => services.database.queries.selectFrom(table).select('hash').execute()
  expect(JSON.stringify(await rows('signInCodes'))).not.toContain(code)

  const replies = await Promise.all([verify(code), verify(code)])
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 401])
  const { body } = replies.find(({ status }) => status === 200)!
  expect(body.membership).toEqual({
    networkId: network.id,
    schoolId: network.school.id,
    role: 'student',
  })
  expect(JSON.stringify(await rows('tokens'))).not.toContain(body.token)
})

test('a code of the wrong form answers 401, as any wrong code does', async () => {
  const { newCode, verify } = await setUp()
  const code = await newCode()
  for (const typed of ['wrong', code.slice(1), '']) {
    expect(await verify(typed)).toMatchObject({ status: 401, body: { code: 'wrong_code' } })
  }
  expect((await verify(` ${code} `)).status).toBe(200)
})

test('a code lasts 10 minutes and survives 4 wrong tries, not 5', async () => {
  const { newCode, verify, guess, clock } = await setUp()
  let code = await newCode()
  await guess(code, 4)
  clock.advance(10 * MINUTE - 1)
  expect((await verify(code)).status).toBe(200)

  code = await newCode()
  clock.advance(10 * MINUTE)
  expect((await verify(code)).body.code).toBe('wrong_code')

  code = await newCode()
  await guess(code, 5)
  expect((await verify(code)).status).toBe(401)
})

test("after a day's wrong tries only an administrator's code works, and its issuer is recorded", async () => {
  const { newCode, verify, guess, clock, network, student } = await setUp()
  for (let round = 0; round < 4; round++) await guess(await newCode(), 5)
  expect((await verify(await newCode())).body.code).toBe('rate_limited')

  const path = `/users/${student.id}/sign-in-codes`
  const issued = await network.admin.post(path)
  await newCode()
  expect((await verify(issued.code)).status).toBe(200)
  expect((await network.admin.get(path)).items).toMatchObject([
    { issuedBy: network.admin.id, issuedByName: 'Ada Admin' },
  ])
  expect((await student.send('POST', path)).status).toBe(403)

  clock.advance(DAY)
  expect((await verify(await newCode())).status).toBe(200)
})

test('asking is limited by address, so a crowd behind one IP address is not', async () => {
  const { ask, clock } = await setUp()
  for (let count = 0; count < 10; count++) expect((await ask()).status).toBe(200)
  expect((await ask()).status).toBe(429)
  const crowd = await Promise.all(Array.from({ length: 200 }, (_, n) => ask(`s${n}@x.org`)))
  expect(crowd.filter(({ status }) => status !== 200)).toEqual([])
  clock.advance(15 * MINUTE)
  expect((await ask()).status).toBe(200)
})

test('unknown and deactivated users are answered alike, and can read nothing', async () => {
  const { ask, newCode, verify, app, network, student, services } = await setUp()
  expect(await ask('nobody@x.org')).toEqual(await ask())
  await network.admin.patch(`/users/${student.id}`, { active: false })
  expect(await scopeForUser(services, student.id)).toBeUndefined()

  for (const email of ['nobody@x.org', student.email]) {
    const { body } = await verify(await newCode(email), email)
    expect(body).toMatchObject({
      user: { displayName: email },
      membership: null,
      networkName: null,
    })
    const caller = apiCaller(app, body.token)
    expect((await caller.get('/auth/me')).membership).toBeNull()
    expect((await caller.send('GET', '/groups')).body.code).toBe('no_membership')
  }
})

test('signing out ends that token alone, and the others end after 180 days', async () => {
  const { student, network, clock, services, app } = await setUp()
  await student.post('/auth/sign-out')
  expect((await student.send('GET', '/auth/me')).status).toBe(401)
  await app.jobs.runDue()
  expect((await network.admin.get('/auth/me')).schoolName).toBe('Hillside School')

  clock.advance(180 * DAY)
  expect((await network.admin.send('GET', '/auth/me')).status).toBe(401)
  await app.jobs.runDue()
  expect(await services.database.queries.selectFrom('tokens').selectAll().execute()).toEqual([])
})

test("a token is taken as a WebSocket's subprotocol, but never from the URL", async () => {
  const { app, student } = await setUp()
  const headers = { 'sec-websocket-protocol': `bearer, ${student.token}` }
  expect((await app.inject({ url: '/auth/me', headers })).statusCode).toBe(200)
  expect((await app.inject(`/auth/me?token=${student.token}`)).statusCode).toBe(401)
})

test('codes go by SMTP and are not printed, and a dead mail server is named', async () => {
  const { url: smtpUrl, inbox, lastCode, stop } = await startMailServer()
  const { ask, verify, printed, student } = await setUp({ smtpUrl, mailFrom: 'learn@school.org' })

  expect(await ask()).toEqual(await ask('gone@x.org'))
  expect(inbox).toMatchObject([{ to: { text: student.email }, from: { text: 'learn@school.org' } }])
  expect((await verify(lastCode())).status).toBe(200)
  expect(printed).toEqual([])

  await stop()
  expect(await ask()).toMatchObject({
    status: 503,
    body: { message: expect.stringContaining('mail server') },
  })
})

test.each([{ publicUrl: 'https://learn.school.org' }, { host: '0.0.0.0' }])(
  'with %o and no mail server, no code is printed or called sent',
  async (settings) => {
    const { ask, printed, anonymous } = await setUp(settings)
    expect(await ask()).toMatchObject({
      status: 503,
      body: { message: expect.stringContaining('hybrid-school code') },
    })
    expect(printed).toEqual([])
    expect((await anonymous.get('/health')).codes).toBe('none')
  },
)

test('an ended token says that its account is closed, for as long as it is', async () => {
  const { network, student, clock } = await setUp()
  const refusal = async (user) => (await user.send('GET', '/auth/me')).body
  const ended = { code: 'unauthenticated', message: expect.any(String) }
  const closed = { ...ended, reason: 'account_closed' }
  const change = (changes) => network.admin.patch(`/users/${student.id}`, changes)

  await change({ email: 'corrected@x.org' })
  expect(await refusal(student)).toEqual(ended)
  await change({ active: false })
  expect(await refusal(student)).toEqual(closed)
  await change({ active: true })
  expect(await refusal(student)).toEqual(ended)
  await network.admin.delete(`/users/${student.id}`)
  expect(await refusal(student)).toEqual(closed)

  clock.advance(180 * DAY)
  expect(await refusal(network.admin)).toEqual(ended)
})

test('only the latest 50 issued codes stay on record', async () => {
  const { network, student, clock } = await setUp()
  const path = `/users/${student.id}/sign-in-codes`
  for (let count = 0; count < 55; count++) {
    clock.advance(1)
    await network.admin.post(path)
  }
  const { items } = await network.admin.get(`${path}?limit=100`)
  expect(items.map(({ issuedAt }) => issuedAt)).toEqual(
    Array.from({ length: 50 }, (_, age) => clock.in(-age)),
  )
})
