import { checkPin, savePin } from './pins'

const { keychain } = jest.requireMock('expo-secure-store')
const MINUTE = 60_000
const NOW = Date.UTC(2027, 0, 6)

async function afterFiveWrongTries() {
  await savePin('amara', '1234')
  for (let tries = 1; tries < 5; tries++) {
    expect(await checkPin('amara', '0000', NOW)).toEqual({ opens: false, waitMs: 0 })
  }
  expect(await checkPin('amara', '0000', NOW)).toEqual({ opens: false, waitMs: MINUTE })
}

test('the same PIN is stored differently for two people', async () => {
  await savePin('amara', '1234')
  await savePin('ben', '1234')
  const [first, second] = [...keychain.values()].map((stored) => JSON.parse(stored).hash)
  expect(first).toMatch(/^[0-9a-f]{64}$/)
  expect(first).not.toBe(second)
})

test('after five wrong tries even the right PIN waits, and opening clears the count', async () => {
  await afterFiveWrongTries()
  expect(await checkPin('amara', '1234', NOW + MINUTE - 1)).toEqual({ opens: false, waitMs: 1 })
  expect(await checkPin('amara', '1234', NOW + MINUTE)).toEqual({ opens: true })
  expect(await checkPin('amara', '0000', NOW + MINUTE)).toEqual({ opens: false, waitMs: 0 })
})

test('the wait doubles, up to an hour', async () => {
  await afterFiveWrongTries()
  const waits = []
  for (let hour = 1; hour <= 7; hour++) {
    waits.push((await checkPin('amara', '0000', NOW + hour * 60 * MINUTE)).waitMs / MINUTE)
  }
  expect(waits).toEqual([2, 4, 8, 16, 32, 60, 60])
})

test('a clock put back neither ends the wait nor makes it endless', async () => {
  await afterFiveWrongTries()
  expect(await checkPin('amara', '1234', 0)).toEqual({ opens: false, waitMs: MINUTE })
  expect(await checkPin('amara', '1234', MINUTE)).toEqual({ opens: true })
})
