import { expect, test } from 'vitest'
import { canJoin, liveStateAt } from './timing'

const at = (time: string) => Date.parse(`2027-03-01T${time}Z`)
const session = { startAt: '2027-03-01T10:00:00+01:00', durationMin: 45, state: 'scheduled' }

test('a session can be joined from ten minutes before its start until it ends by itself', () => {
  const times = ['08:49:59.999', '08:50:00', '09:59:59.999', '10:00:00']
  expect(times.map((time) => canJoin(session, at(time)))).toEqual([false, true, true, false])
})

test('a session ends 15 minutes after its duration, started or not, unless it was cancelled', () => {
  const statesAt = (time: string) =>
    ['scheduled', 'live', 'cancelled'].map((state) => liveStateAt({ ...session, state }, at(time)))
  expect(statesAt('09:59:59.999')).toEqual(['scheduled', 'live', 'cancelled'])
  expect(statesAt('10:00:00')).toEqual(['ended', 'ended', 'cancelled'])
})

test('a live session can be joined on a device whose clock is behind, and a finished one never', () => {
  expect(canJoin({ ...session, state: 'live' }, at('08:00:00'))).toBe(true)
  expect(canJoin({ ...session, state: 'ended' }, at('09:10:00'))).toBe(false)
  expect(canJoin({ ...session, state: 'cancelled' }, at('09:10:00'))).toBe(false)
})
