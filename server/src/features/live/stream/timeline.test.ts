import fc from 'fast-check'
import { expect, test } from 'vitest'
import { Timeline } from './timeline'

const clip = (capturedAt: number, takeId = 'phone') => ({ takeId, capturedAt })

test('a gap is filled, an overlap is skipped, and a few milliseconds are left alone', () => {
  const timeline = new Timeline()
  expect(timeline.place(clip(50_000), 2000, 0)).toEqual({ fillMs: 0, skipMs: 0 })
  expect(timeline.place(clip(52_300), 2100, 2300)).toEqual({ fillMs: 300, skipMs: 0 })
  expect(timeline.place(clip(54_300), 2100, 4300)).toEqual({ fillMs: 0, skipMs: 100 })
  expect(timeline.place(clip(56_410), 2000, 6400)).toEqual({ fillMs: 0, skipMs: 0 })
})

test('nothing is heard twice when a busy or hidden tab stops its clips a second late', () => {
  const timeline = new Timeline()
  timeline.place(clip(0), 2000, 2000)
  expect(timeline.place(clip(1000), 2000, 3000)).toEqual({ fillMs: 0, skipMs: 1000 })
  expect(timeline.place(clip(2000), 900, 3100)).toEqual({ fillMs: 0, skipMs: 900 })
  expect(timeline.place(clip(3000), 1250, 4250)).toEqual({ fillMs: 0, skipMs: 0 })
})

test('a clip that comes late is played whole, after the filling that stood in for it', () => {
  const timeline = new Timeline()
  timeline.place(clip(0), 2000, 0)
  expect(timeline.takeFilling(3400)).toBe(0)
  expect(timeline.takeFilling(3500)).toBe(500)
  expect(timeline.place(clip(2000), 2000, 3600)).toEqual({ fillMs: 0, skipMs: 0 })
  expect(timeline.place(clip(4000), 2000, 4000)).toEqual({ fillMs: 0, skipMs: 0 })
})

test("another device's clock, or a leap in one, makes no long gap", () => {
  const timeline = new Timeline()
  timeline.place(clip(0), 2000, 0)
  expect(timeline.place(clip(9e9, 'laptop'), 2000, 2000).fillMs).toBe(0)
  expect(timeline.place(clip(9e12, 'laptop'), 2000, 4000).fillMs).toBe(3500)
})

test('whatever the gaps, overlaps and lost clips, the stream never drifts from the clock', () => {
  const step = fc.record({
    lengthMs: fc.integer({ min: 1800, max: 2200 }),
    gapMs: fc.oneof(fc.integer({ min: -200, max: 600 }), fc.integer({ min: 600, max: 12_000 })),
  })
  const property = fc.property(
    fc.array(step, { minLength: 1, maxLength: 300, size: 'max' }),
    (steps) => {
      const timeline = new Timeline()
      let capturedAt = 0
      let playedMs = 0
      for (const { lengthMs, gapMs } of steps) {
        const arrivesAt = capturedAt + lengthMs
        for (let ms; (ms = timeline.takeFilling(arrivesAt));) playedMs += ms
        const { fillMs, skipMs } = timeline.place(clip(capturedAt), lengthMs, arrivesAt)
        playedMs += fillMs + lengthMs - skipMs
        expect(Math.abs(playedMs - arrivesAt)).toBeLessThanOrEqual(30)
        capturedAt += lengthMs + gapMs
      }
    },
  )
  fc.assert(property, { seed: 6, numRuns: 50 })
})
