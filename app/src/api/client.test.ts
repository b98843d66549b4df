import axios, { AxiosError } from 'axios'
import { foreignPage, noConnection, startStandIn } from '../testing/standIn'
import { createApiClient } from './client'
import { isGone } from './failure'
import { exportRoster } from './roster'

const failureOf = (request: Promise<unknown>) =>
  request.then(
    () => 'no failure',
    (error) => error,
  )

test("our API's refusal carries its code, and reaches listeners", async () => {
  const server = await startStandIn()
  const api = server.clientFor(server.student)
  const heard = jest.fn()
  api.onRefusal(heard)

  const failure = await failureOf(api.get('/library'))
  expect(failure).toMatchObject({ kind: 'refused', status: 403, code: 'forbidden' })
  expect(isGone(failure)).toBe(true)
  expect(heard).toHaveBeenCalledTimes(1)
})

test('the refusal of a file says why, as any other does', async () => {
  const server = await startStandIn()
  const failure = await failureOf(exportRoster(server.clientFor(server.teacher)))
  expect(failure).toMatchObject({ kind: 'refused', status: 403, code: 'forbidden' })
})

const lookalike = async (config) => ({
  status: 403,
  headers: {},
  config,
  data: { code: 'forbidden', message: 'No.' },
})
const timeOut = async (config) => Promise.reject(new AxiosError('timeout', 'ECONNABORTED', config))

test.each([
  ['a Wi-Fi page with 200', foreignPage(200), 'intercepted'],
  ['a Wi-Fi page with 401', foreignPage(401), 'intercepted'],
  ['a Wi-Fi page with 403', foreignPage(403), 'intercepted'],
  ['a Wi-Fi page with 511', foreignPage(511), 'intercepted'],
  ["a filter's JSON that looks like ours", lookalike, 'intercepted'],
  ["a proxy's 502", foreignPage(502), 'server'],
  ['a time-out', timeOut, 'timeout'],
  ['no connection', noConnection, 'unreachable'],
])('%s is never taken for a refusal, a reply or the time', async (_name, meddler, kind) => {
  const server = await startStandIn()
  const api = server.clientFor(server.student)
  const heard = jest.fn()
  api.onRefusal(heard)
  api.onServerTime(heard)
  server.meddle(meddler)

  expect(await failureOf(api.get('/home'))).toMatchObject({ kind, code: undefined })
  expect(heard).not.toHaveBeenCalled()
})

test("every reply, a refusal too, tells the server's time", async () => {
  const server = await startStandIn()
  const api = server.clientFor(server.student)
  const times: number[] = []
  api.onServerTime((time) => times.push(time))

  const start = server.clock.now()
  await api.get('/health')
  server.clock.advance(5_000)
  await failureOf(api.get('/library'))
  expect(times).toEqual([start, start + 5_000])
})

test('the token is not sent to another host named in a path', async () => {
  const server = await startStandIn()
  const failure = await failureOf(server.clientFor(server.student).get('http://elsewhere.test/x'))
  expect(failure).toMatchObject({ kind: 'refused', code: 'not_found' })
  expect(axios.getUri(server.requests[0])).toMatch(/^http:\/\/school\.test\//)
})

test('a client with no account sends no token', async () => {
  const server = await startStandIn()
  const failure = await failureOf(createApiClient('http://school.test').get('/classes'))
  expect(failure).toMatchObject({ code: 'unauthenticated' })
  expect(server.requests[0].headers.Authorization).toBeUndefined()
})
