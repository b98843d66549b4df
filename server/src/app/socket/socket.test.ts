import { once } from 'node:events'
import { request } from 'node:http'
import { json } from 'node:stream/consumers'
import { HEARTBEAT_MS, MAX_SOCKET_MESSAGE_BYTES, SOCKET_CLOSE } from '@hybrid-school/core'
import { expect, onTestFinished, test, vi } from 'vitest'
import { WebSocket, WebSocketServer } from 'ws'
import { startLiveClass } from '../../features/live/testing/liveClass'
import { Connection } from '../../platform/socket/connection'
import { DAY } from '../../testing/classroom'
import { TestSocket } from '../../testing/socket'

const connectionCount = (app) =>
  new Promise((resolve) => app.server.getConnections((_error, count) => resolve(count)))

test('the handshake takes the token as a header or a subprotocol, and refuses any other', async () => {
  const { app, url, student, connect } = await startLiveClass()
  await expect(connect({ token: 'made-up' })).rejects.toThrow(/401/)
  await expect(once(new WebSocket(`${url}/ws?token=${student.token}`), 'open')).rejects.toThrow(
    /401/,
  )
  await expect.poll(() => connectionCount(app), { timeout: 30_000 }).toBe(0)

  expect((await connect(student)).raw.protocol).toBe('bearer')
  const [greeting] = await once(new WebSocket(`${url}/ws`, { headers: student.headers }), 'message')
  expect(JSON.parse(greeting)).toEqual({ type: 'inbox', unread: 1 })
  expect((await student.send('GET', '/ws')).status).toBe(400)
})

test('a client that offers to upgrade to HTTP/2 still has its body read', async () => {
  const { url, student } = await startLiveClass()
  const offer = { connection: 'upgrade', upgrade: 'h2c', 'content-type': 'application/json' }
  const headers = { ...student.headers, ...offer }
  const sent = request(`${url}/notifications/read`, { method: 'POST', headers, agent: false })
  const [response] = await once(sent.end('{}'), 'response')
  expect(await json(response)).toEqual({ unread: 0 })
  sent.destroy()
})

test('a malformed event gets an error that names the cause, and the socket goes on', async () => {
  const { student, enter } = await startLiveClass()
  const socket = await enter(student)
  const chat = (text) => JSON.stringify({ type: 'chat', text })
  for (const [message, cause] of [
    ['hello', /as JSON/],
    [Buffer.from([0xff, 0]), /as JSON/],
    ['null', /expected object/],
    ['{"type":"dance"}', /^type: /],
    ['{"type":"join"}', /^sessionId: /],
    [chat('  '), /text: Fill this in/],
    [chat('a\0b'), /text: .*NUL/],
    [chat('a'.repeat(501)), /text: Use at most 500/],
  ]) {
    socket.raw.send(message)
    const error = await socket.next('error')
    expect([error.code, error.message]).toEqual(['invalid_request', expect.stringMatching(cause)])
  }
  socket.raw.send(chat('語'.repeat(500)))
  expect((await socket.next('chat')).messages[0].text).toHaveLength(500)
})

test('a socket is closed for a huge message or a flood, and an account for too many', async () => {
  const { student, teacher, connect } = await startLiveClass()
  const huge = await connect(student)
  huge.raw.send('x'.repeat(MAX_SOCKET_MESSAGE_BYTES + 1))
  expect(await huge.closed).toBe(1009)

  const flood = await connect(student)
  for (let count = 0; count <= 100; count++) flood.send({ type: 'leave' })
  expect(await flood.closed).toBe(SOCKET_CLOSE.rateLimited)

  for (let count = 0; count < 20; count++) await (await connect(teacher)).next('inbox')
  expect(await (await connect(teacher)).closed).toBe(SOCKET_CLOSE.rateLimited)
})

test('heartbeats drop a socket that has gone silent, and one whose token has expired', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] })
  onTestFinished(() => void vi.useRealTimers())
  const { url, student, connect, clock } = await startLiveClass()
  const silent = await TestSocket.open(url, student, { autoPong: false })
  const alive = await connect(student)
  async function beat() {
    vi.advanceTimersByTime(HEARTBEAT_MS)
    await alive.next('heartbeat')
    // The answer to this shows that the pong before it has arrived.
    alive.raw.send('?')
    await alive.next('error')
  }
  await beat()
  await beat()
  expect(await silent.closed).toBe(1006)

  clock.advance(181 * DAY)
  vi.advanceTimersByTime(HEARTBEAT_MS)
  expect(await alive.closed).toBe(SOCKET_CLOSE.signedOut)
})

test('a socket that has stopped reading is cut off before it fills the server’s memory', async () => {
  const server = new WebSocketServer({ host: '127.0.0.1', port: 0 })
  onTestFinished(() => server.close())
  await once(server, 'listening')
  const client = await TestSocket.open(`ws://127.0.0.1:${server.address().port}`, { token: 'any' })
  client.raw.pause()
  const [socket] = server.clients
  const connection = new Connection(socket, { now: Date.now }, '')
  const block = Buffer.alloc(64 * 1024, ' ')
  let mostHeld = 0
  for (let count = 0; count < 1000 && connection.isOpen; count++) {
    connection.send(block)
    mostHeld = Math.max(mostHeld, socket.bufferedAmount)
  }
  expect(connection.isOpen).toBe(false)
  expect(mostHeld).toBeLessThan(3 * 1024 * 1024)
  client.raw.removeAllListeners('message').terminate()
})

test('stopping closes every socket, even one that does not answer, and empties the room', async () => {
  const { app, network, students, enter } = await startLiveClass()
  const [polite, deaf] = await Promise.all(students.map(enter))
  deaf.raw.pause()
  await app.close()
  expect(await polite.closed).toBe(SOCKET_CLOSE.goingAway)
  expect(await network.scope.from('roomPresence').selectAll().execute()).toEqual([])
  deaf.raw.terminate()
})
