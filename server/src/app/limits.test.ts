import { once } from 'node:events'
import { connect } from 'node:net'
import { text } from 'node:stream/consumers'
import { setTimeout as sleep } from 'node:timers/promises'
import { DAY_MS } from '@hybrid-school/core'
import { expect, onTestFinished, test, vi } from 'vitest'
import { openEvents } from '../platform/events/open'
import { SHARE_EVERY, WRITES_A_MINUTE } from '../platform/http/rateLimit'
import { startClassroom } from '../testing/classroom'
import { AS_PDF, creationHeaders, TUS_BODY, tusHeaders } from '../testing/media'
import { onPostgres, startTestServer } from '../testing/testServer'
import { buildApp } from './buildApp'

/** Opens a connection, and sends the head of a request. */
function begin(app, line, headers = {}) {
  const socket = connect(app.server.address().port, '127.0.0.1')
  onTestFinished(() => void socket.destroy())
  const lines = Object.entries({ host: 'school', connection: 'close', ...headers }).map(
    ([name, value]) => `${name}: ${value}\r\n`,
  )
  socket.write(`${line} HTTP/1.1\r\n${lines.join('')}\r\n`)
  return socket
}

test('a request that falls silent is cut off, and a slow upload is not', async () => {
  const { app, teacher } = await startClassroom()
  // Two minutes become four seconds.
  app.server.timeout /= 30
  const accepted = []
  app.server.on('connection', (socket) => accepted.push(socket))
  await app.listen({ host: '127.0.0.1', port: 0 })
  const bytes = 10_000
  const slow = begin(app, 'POST /uploads', {
    ...tusHeaders(teacher),
    ...TUS_BODY,
    ...creationHeaders(bytes, AS_PDF),
    'content-length': bytes,
  })
  const reply = text(slow)
  await once(slow, 'connect')
  const silent = begin(app, 'POST /auth/verify', {
    'content-type': 'application/json',
    'content-length': 50,
  }).resume()

  let sent = 0
  for (; !silent.closed && sent < 500; sent++) {
    slow.write('x')
    await sleep(100)
  }
  expect(silent.closed).toBe(true)
  // On a busy machine, the server's own work on the whole upload can take those four seconds.
  for (const socket of accepted) socket.setTimeout(0)
  slow.write('x'.repeat(bytes - sent))
  expect(await reply).toMatch(/^HTTP\/1.1 201.*mediaUrl/s)
})

test('what is not HTTP, or has too many headers, is refused in our own words', async () => {
  const { app } = await startTestServer()
  await app.listen({ host: '127.0.0.1', port: 0 })
  const replyTo = async (socket) => String(await once(socket, 'data'))
  expect(await replyTo(begin(app, 'NONSENSE'))).toMatch(/^HTTP\/1.1 400.*"code":"invalid_request"/s)
  expect(await replyTo(begin(app, `GET /${'x'.repeat(17_000)}`))).toMatch(/^HTTP\/1.1 431.*16 KB/s)
})

test('an empty body may be labelled as JSON', async () => {
  const { app, teacher } = await startClassroom()
  const headers = { ...teacher.headers, 'content-type': 'application/json' }
  expect((await app.inject({ method: 'POST', url: '/auth/sign-out', headers })).statusCode).toBe(
    204,
  )
})

/** Lowers the students' limit, and stops the clock that it goes by. */
function limitStudentsTo(writes) {
  const limit = WRITES_A_MINUTE.student
  WRITES_A_MINUTE.student = writes
  vi.useFakeTimers({ toFake: ['Date'] })
  onTestFinished(() => {
    WRITES_A_MINUTE.student = limit
    vi.useRealTimers()
  })
}

const sync = (app, { headers }) =>
  app.inject({ method: 'POST', url: '/sync', headers, payload: { deviceId: 'phone', entries: [] } })

test("one account's flood of changes is refused for a minute, and holds up nobody else at its address", async () => {
  const { app, students } = await startClassroom(2)
  limitStudentsTo(5)
  const [flooder, classmate] = students

  for (let count = 0; count < 5; count++) expect((await sync(app, flooder)).statusCode).toBe(200)
  const refused = await sync(app, flooder)
  expect([refused.json().code, refused.headers['retry-after']]).toEqual(['rate_limited', '60'])
  expect((await flooder.send('GET', '/home')).status).toBe(200)
  expect((await sync(app, classmate)).statusCode).toBe(200)
  vi.advanceTimersByTime(60_000)
  expect((await sync(app, flooder)).statusCode).toBe(200)
})

test('a flood while the clock was a day ahead is forgotten once it is put right', async () => {
  const { app, student } = await startClassroom()
  limitStudentsTo(1)
  vi.setSystemTime(Date.now() + DAY_MS)
  await sync(app, student)
  expect((await sync(app, student)).statusCode).toBe(429)
  vi.setSystemTime(Date.now() - DAY_MS)
  expect((await sync(app, student)).statusCode).toBe(200)
})

test.runIf(onPostgres())('a flood is counted across processes', async () => {
  const { app: first, services, students } = await startClassroom(2)
  const events = openEvents(services.settings)
  const second = buildApp({ ...services, events })
  onTestFinished(() => second.close())
  await second.ready()
  limitStudentsTo(2 * SHARE_EVERY + 5)
  const [flooder, classmate] = students

  for (let count = 0; count < 2 * SHARE_EVERY; count++) {
    expect((await sync(first, flooder)).statusCode).toBe(200)
  }
  // Events arrive in order, so the counts have come once this one has.
  await new Promise((heard) => {
    events.subscribe('mark', heard)
    services.events.publish('mark', null)
  })
  for (let count = 0; count < 5; count++) expect((await sync(second, flooder)).statusCode).toBe(200)
  expect((await sync(second, flooder)).json().message).toContain('205 changes a minute')
  expect((await sync(second, classmate)).statusCode).toBe(200)
  vi.advanceTimersByTime(60_000)
  for (let count = 0; count < 6; count++) expect((await sync(second, flooder)).statusCode).toBe(200)
})

test.each([undefined, 'https://learn.example.org'])(
  'every reply has the security headers, with PUBLIC_URL %s',
  async (publicUrl) => {
    const { app } = await startTestServer({ settings: { publicUrl } })
    for (const url of ['/health', '/home', '/nowhere', '/users/%']) {
      const { headers } = await app.inject(url)
      expect(headers, url).toMatchObject({
        'x-content-type-options': 'nosniff',
        'x-frame-options': 'SAMEORIGIN',
        'referrer-policy': 'no-referrer',
        'cache-control': 'no-store',
      })
      expect('strict-transport-security' in headers).toBe(!!publicUrl)
    }
  },
)
