/**
 * Thrown inside a write that has met long work, for which other writes must not wait. The write is
 * undone, `prepare` does that work outside it, and the write starts again.
 */
export class NotReady extends Error {
  constructor(readonly prepare: () => Promise<void>) {
    super('A write needs long work done first.')
  }
}

export async function onceReady<Result>(write: () => Promise<Result>) {
  for (;;) {
    try {
      return await write()
    } catch (error) {
      if (!(error instanceof NotReady)) throw error
      await error.prepare()
    }
  }
}
