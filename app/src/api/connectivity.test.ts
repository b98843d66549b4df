import { onlineManager } from '@tanstack/react-query'
import { NativeModules } from 'react-native'
import { checkConnection, watchServer } from './connectivity'

// The real NetInfo and the real probe, over what Android's native module reports.
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo'),
)
jest.mock('./healthProbe', () => jest.requireActual('./healthProbe'))

const HEALTH = { product: 'hybrid-school', status: 'ok', demo: false }
const ours = async () => ({ json: async () => HEALTH })
const signInPage = async () => ({ json: async () => JSON.parse('<h1>Guest Wi-Fi</h1>') })
const silence = (_url, { signal }) =>
  new Promise((_, reject) => signal.addEventListener('abort', () => reject(new Error('Aborted'))))
const network = jest.fn()

async function onlineAfter(ms: number) {
  await jest.advanceTimersByTimeAsync(ms)
  return onlineManager.isOnline()
}

function start(system: object, answer) {
  jest.useFakeTimers()
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({
    type: 'wifi',
    isConnected: true,
    ...system,
  })
  globalThis.fetch = network.mockClear().mockImplementation(answer)
  watchServer('http://school.test')
}

afterEach(() => onlineManager.setEventListener(() => undefined))

test("a school's Wi-Fi with no internet is online, and stays so on return to the app", async () => {
  start({ isInternetReachable: false }, ours)
  expect(await onlineAfter(0)).toBe(true)
  checkConnection()
  expect(await onlineAfter(0)).toBe(true)
  expect(await onlineAfter(120_000)).toBe(true)
  expect(new Set(network.mock.calls.map(([url]) => url))).toEqual(
    new Set(['http://school.test/health']),
  )
})

test('the internet at home is offline until the server itself answers', async () => {
  start({ isInternetReachable: true }, silence)
  expect(await onlineAfter(10_000)).toBe(false)
  checkConnection()
  expect(await onlineAfter(0)).toBe(false)

  network.mockImplementation(signInPage)
  expect(await onlineAfter(20_000)).toBe(false)
  network.mockImplementation(ours)
  expect(await onlineAfter(3_000)).toBe(true)
})

test('with no network the server is not asked', async () => {
  start({ isConnected: false }, ours)
  expect(await onlineAfter(60_000)).toBe(false)
  expect(network).not.toHaveBeenCalled()
})
