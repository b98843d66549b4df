import { PlaybackMeter } from './playbackMeter'

/** The stretches reported for readings taken half a second apart. */
function stretches(positions: number[], { playing = true, rate = 1 } = {}) {
  const played: number[][] = []
  const meter = new PlaybackMeter(({ from, to }) => to > from && played.push([from, to]))
  positions.forEach((position, step) =>
    meter.note({ at: step * 500, position, duration: 100, rate, playing }),
  )
  meter.flush()
  return played.join(' ')
}

test('playing counts, at double speed too', () => {
  expect(stretches([0, 0.5, 1, 1.5, 2, 2.5])).toBe('0,2 2,2.5')
  expect(stretches([0, 1, 2], { rate: 2 })).toBe('0,2')
})

test('jumping, and dragging while paused, do not count', () => {
  expect(stretches([0, 0.5, 99, 99.5, 10])).toBe('0,0.5 99,99.5')
  expect(stretches([0, 0.5, 1, 1.5], { playing: false })).toBe('')
})
