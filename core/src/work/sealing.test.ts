import fc from 'fast-check'
import { expect, test } from 'vitest'
import { foldCode, makeCode, MINUTE_MS, showCode } from '../common'
import { startedApartBy } from './sealing'

test('a code survives case, spaces and look-alikes, and keeps five bits of every byte', () => {
  expect(showCode(' 7k3m oIlu—２htd\n')).toBe('7K3M-011V-2HTD')
  const bytes = fc.uint8Array({ minLength: 12, maxLength: 12 })
  fc.assert(
    fc.property(bytes, (random) => {
      const code = makeCode(random)
      const typed = code
        .toLowerCase()
        .replaceAll('-', ' ')
        .replaceAll('0', 'o')
        .replaceAll('1', 'l')
      expect(showCode(typed)).toBe(code)
      expect(foldCode(code)).toHaveLength(12)
    }),
    { seed: 1 },
  )
  const everyByte = Uint8Array.from({ length: 256 }, (_, byte) => byte)
  expect(new Set(foldCode(makeCode(everyByte))).size).toBe(32)
})

test('a start is well apart at over ten minutes from the middle of three or more', () => {
  const starts = [-40, 0, 1, 11, 12].map((minutes) => minutes * MINUTE_MS)
  const apart = starts.map((start) => startedApartBy(start, starts))
  expect(apart).toEqual([-41 * MINUTE_MS, null, null, null, 11 * MINUTE_MS])
  expect(startedApartBy(starts[0], starts.slice(0, 2))).toBeNull()
})
