import { createEdgeKeeper, READING_EVERY_MS } from './liveEdge'

/** Plays a stream that grows two seconds at a time, from `behind` seconds further back than it need be. */
function watch(behind: number, seconds: number) {
  const steer = createEdgeKeeper()
  const step = READING_EVERY_MS / 1000
  let position = 100 - behind
  let rate = 1
  let skips = 0
  const spares = []
  for (let time = step; time <= seconds; time += step) {
    position += step * rate
    const edge = 102 + 2 * Math.floor(time / 2)
    const steering = steer(position, edge)
    if (steering === 'stuck') throw new Error('Taken for stuck.')
    rate = steering.rate
    position += steering.skip
    if (steering.skip) skips++
    spares.push(edge - position)
  }
  return { least: Math.min(...spares), atEnd: Math.min(...spares.slice(-16)), rate, skips }
}

test.each([
  [1.5, 0],
  [3.5, 0],
  [20, 1],
])('a player %s s behind settles near the edge without running dry', (behind, skips) => {
  const result = watch(behind, 60)
  expect(result).toMatchObject({ rate: 1, skips })
  expect(result.least).toBeGreaterThan(0.5)
  expect(result.atEnd).toBeLessThan(1.4)
})

test('a player that stands still is given up, later if it has yet to start', () => {
  const secondsUntilStuck = (position: number) => {
    const steer = createEdgeKeeper()
    let readings = 0
    while (steer(position, position) !== 'stuck') readings++
    return Math.round((readings * READING_EVERY_MS) / 1000)
  }
  expect([secondsUntilStuck(0), secondsUntilStuck(12)]).toEqual([20, 6])
})
