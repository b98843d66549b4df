import { HEARTBEAT_MS } from '@hybrid-school/core'
import { createApiClient } from './client'
import { ServerSocket } from './socket'

function listenToFakeSockets() {
  jest.useFakeTimers()
  const made = []
  globalThis.WebSocket = function (url, _protocols, { headers }) {
    const fake = { url, headers, madeAt: Date.now(), close: jest.fn() }
    made.push(fake)
    return fake
  }
  const socket = new ServerSocket(createApiClient('https://school.test', () => 'secret'))
  const heard = []
  const stop = socket.listen(({ type }) => heard.push(type))
  socket.setEnabled(true)
  return { socket, made, heard, stop }
}

const beat = (fake) => fake.onmessage({ data: '{"type":"heartbeat"}' })

test('the token goes in a header, never in the address', () => {
  const { made } = listenToFakeSockets()
  expect(made).toMatchObject([
    {
      url: 'wss://school.test/ws?language=en',
      headers: { Authorization: 'Bearer secret' },
    },
  ])
})

test('the wait doubles up to 16 seconds, and starts afresh after a connection that lasted', () => {
  const { made } = listenToFakeSockets()
  const random = jest.spyOn(Math, 'random').mockReturnValue(1)
  function waitAfterDrop() {
    const droppedAt = Date.now()
    made.at(-1).onclose({ code: 1006 })
    jest.advanceTimersToNextTimer()
    return made.at(-1).madeAt - droppedAt
  }
  expect([1, 2, 3, 4, 5].map(waitAfterDrop)).toEqual([2000, 4000, 8000, 16_000, 16_000])
  beat(made.at(-1))
  expect(waitAfterDrop()).toBe(2000)
  random.mockRestore()
})

test('a socket that goes silent is given up, and one with a heartbeat is kept', () => {
  const { made, heard } = listenToFakeSockets()
  made[0].onopen()
  for (let beats = 0; beats < 5; beats++) {
    jest.advanceTimersByTime(HEARTBEAT_MS)
    beat(made[0])
  }
  expect(heard).not.toContain('disconnected')
  jest.advanceTimersByTime(3 * HEARTBEAT_MS)
  expect(heard.at(-1)).toBe('disconnected')
  expect(made).toHaveLength(2)
})

test('nothing stays open, or is tried again, without a listener or while disabled', () => {
  const { socket, made, stop } = listenToFakeSockets()
  made[0].onclose({ code: 1006 })
  socket.setEnabled(false)
  expect(jest.getTimerCount()).toBe(0)
  socket.setEnabled(true)
  stop()
  expect(made[1].close).toHaveBeenCalled()
  expect(jest.getTimerCount()).toBe(0)
})
