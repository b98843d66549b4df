import { setTimeout } from 'node:timers/promises'
import { REST_MS, sliceMs } from '../pace'
import { takingTurns } from '../turns'
import type { NetworkScope } from './scope'

/** However much long work a network has in hand, a student waits behind one slice of it. */
const inTurn = takingTurns()

/**
 * Does long work as a series of short writes, so that others' writes get through between them.
 * `step` does a few milliseconds of it, and tells whether there is more. Each step is atomic, but
 * the whole is not: a step must read afresh what it depends on, and the work be safe to start again.
 */
export async function writeUntilDone<Writer extends NetworkScope>(
  scope: Writer,
  step: (scope: Writer, stepsBefore: number) => Promise<boolean>,
  signal?: AbortSignal,
) {
  if (scope.isWriting) throw new Error('Slices cannot be part of one write. Start them after it.')
  let committed = 0
  async function writeSlice() {
    signal?.throwIfAborted()
    const { more, taken } = await scope.write(async (scope) => {
      const begunAt = performance.now()
      for (let taken = 1; ; taken++) {
        const more = await step(scope, committed + taken - 1)
        if (!more || performance.now() - begunAt >= sliceMs()) return { more, taken }
      }
    })
    committed += taken
    if (more) await setTimeout(REST_MS)
    return more
  }
  while (await inTurn(scope.networkId, writeSlice));
}

/** As `writeUntilDone`, with one step for each of `parts`: rows, or `chunks` of them. */
export async function writeInSlices<Writer extends NetworkScope, Part>(
  scope: Writer,
  parts: readonly Part[],
  step: (scope: Writer, part: Part) => Promise<unknown>,
  signal?: AbortSignal,
) {
  if (parts.length === 0) return
  const next = async (scope: Writer, done: number) => {
    await step(scope, parts[done]!)
    return done + 1 < parts.length
  }
  await writeUntilDone(scope, next, signal)
}
