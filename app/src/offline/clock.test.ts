import fc from 'fast-check'
import { Clock } from './clock'
import { MemoryStorage } from './testing/memoryStorage'

const MINUTE = 60_000
const DAY = 24 * 60 * MINUTE

async function device(skew = 0, kind = {}) {
  const storage = new MemoryStorage()
  const time = { real: Date.UTC(2027, 0, 6, 9), skew, monotonic: 0 }
  async function launch() {
    time.monotonic = 0
    const clock = new Clock(storage, {
      wall: () => time.real + time.skew,
      monotonic: () => time.monotonic,
      ...kind,
    })
    await clock.load()
    return clock
  }
  const clock = await launch()
  clock.observeServerTime(time.real)
  const stayAwake = (ms: number) => {
    time.real += ms
    time.monotonic += ms
  }
  return { clock, time, storage, launch, stayAwake }
}

test.each([DAY, -DAY])(
  "a device clock %i ms out still gives the server's time, after a restart too",
  async (skew) => {
    const { clock, time, launch, stayAwake } = await device(skew)
    stayAwake(5 * MINUTE)
    expect(clock.now()).toBe(time.real)

    time.real += DAY
    const restarted = await launch()
    expect(restarted.now()).toBe(time.real)
    expect(restarted.isVerified()).toBe(true)
  },
)

test('time asleep counts, although the monotonic clock stood still', async () => {
  const { clock, time } = await device()
  time.real += 10 * MINUTE
  expect(clock.now()).toBe(time.real)
})

test('a clock wound back while the app is open gains no time, and time goes on passing', async () => {
  const { clock, time, stayAwake } = await device()
  stayAwake(3 * MINUTE)
  time.skew -= 60 * MINUTE
  expect(clock.now()).toBe(time.real)
  stayAwake(2 * MINUTE)
  expect(clock.now()).toBe(time.real)
  expect(clock.isVerified()).toBe(false)
})

test('a clock wound back and then put right loses no time, and sleep still counts', async () => {
  const { clock, time, stayAwake } = await device()
  time.skew -= 60 * MINUTE
  clock.now()
  stayAwake(2 * MINUTE)
  time.skew += 60 * MINUTE
  expect(clock.now()).toBe(time.real)
  expect(clock.isVerified()).toBe(false)

  time.real += 60 * MINUTE
  expect(clock.now()).toBe(time.real)
})

test('a clock wound back while the app is closed goes on from the last time seen', async () => {
  const { clock, time, launch, stayAwake } = await device()
  stayAwake(3 * MINUTE)
  const lastSeen = clock.now()
  time.skew -= DAY

  const restarted = await launch()
  expect(restarted.now()).toBe(lastSeen)
  expect((await launch()).isVerified()).toBe(false)
})

test('a correction of a few seconds is not taken for tampering', async () => {
  const { clock, time } = await device()
  const before = clock.now()
  time.skew -= 3000
  expect(clock.now()).toBe(before)
  expect(clock.isVerified()).toBe(true)
})

test('the server mends a clock that was set ahead, and vouches for one that was wound back', async () => {
  const { clock, time } = await device()
  time.skew += DAY
  clock.now()
  time.skew -= DAY
  expect(clock.isVerified()).toBe(false)

  const corrected = jest.fn()
  clock.onCorrected(corrected)
  clock.observeServerTime(time.real)
  expect(clock.now()).toBe(time.real)
  expect(clock.isVerified()).toBe(true)
  expect(corrected).toHaveBeenCalledTimes(1)
})

test('a full disk does not stop the clock', async () => {
  const { clock, time, storage, stayAwake } = await device()
  storage.full = true
  stayAwake(MINUTE)
  expect(clock.now()).toBe(time.real)
})

test('however the clock is wound back, an open app keeps the true time', async () => {
  const step = fc.record({ wait: fc.nat(10 * MINUTE), back: fc.constantFrom(0, MINUTE, DAY) })
  await fc.assert(
    fc.asyncProperty(fc.array(step), async (steps) => {
      const { clock, time, stayAwake } = await device()
      for (const { wait, back } of steps) {
        stayAwake(wait)
        time.skew -= back
        expect(clock.now()).toBe(time.real)
      }
    }),
    { seed: 17 },
  )
})

test('in front, a clock put forward and then right again moves no time, and raises no doubt', async () => {
  const { clock, time, launch, stayAwake } = await device()
  clock.setInFront(true)
  time.skew += DAY
  stayAwake(MINUTE)
  expect(clock.now()).toBe(time.real)
  time.skew -= DAY
  expect(clock.now()).toBe(time.real)
  expect(clock.isVerified()).toBe(true)

  clock.setInFront(false)
  time.real += 10 * MINUTE
  clock.setInFront(true)
  expect(clock.now()).toBe(time.real)

  time.skew += DAY
  clock.now()
  time.real += 5 * MINUTE
  const restarted = await launch()
  restarted.setInFront(true)
  expect(restarted.now()).toBe(time.real)
})

test('a computer that sleeps with the page showing counts the time, or in a test says that it may not have', async () => {
  let racing = false
  const { clock, time } = await device(0, { sleepsInFront: true, isRacing: () => racing })
  clock.setInFront(true)
  time.real += DAY
  expect([clock.now(), clock.isVerified()]).toEqual([time.real, true])

  racing = true
  time.real += 30 * MINUTE
  expect([clock.now(), clock.isVerified()]).toEqual([time.real - 30 * MINUTE, false])
})
