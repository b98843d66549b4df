import type { WriteLock } from '../../../platform/db/database'
import { NetworkScope } from '../../../platform/db/scope'
import { ApiError } from '../../../platform/http/apiError'
import { toApiError } from '../../../platform/http/errorHandler'
import type { Services } from '../../../platform/services'

const MAX_WRITES_PER_COMMIT = 50

interface WaitingWrite {
  /** Does the work, and returns the step that tells its caller, to be taken after the commit. */
  run(scope: RoomScope): Promise<() => void>
  reject(error: unknown): void
}

/** A room's writes wait for each other, and hold up nothing else in the network. */
export class RoomScope extends NetworkScope {
  private readonly waiting: WaitingWrite[] = []
  private draining = false

  constructor(
    services: Services,
    networkId: string,
    readonly sessionId: string,
  ) {
    super(services, networkId)
  }

  /**
   * Writes that arrive together share a transaction, so that a class that all answers at once takes
   * one database connection and not the whole pool. `work` may refuse only before it changes anything.
   */
  writeInTurn<Result>(work: (scope: RoomScope) => Promise<Result>) {
    return new Promise<Result>((resolve, reject) => {
      const run: WaitingWrite['run'] = (scope) =>
        work(scope).then(
          (result) => () => resolve(result),
          (error: unknown) => {
            if (error instanceof ApiError) return () => reject(error)
            throw error
          },
        )
      this.waiting.push({ run, reject })
      if (!this.draining) void this.drain()
    })
  }

  protected override lock(): WriteLock {
    return { realm: this.sessionId }
  }

  private async drain() {
    this.draining = true
    while (this.waiting.length > 0) await this.commit(this.waiting.splice(0, MAX_WRITES_PER_COMMIT))
    this.draining = false
  }

  private async commit(writes: WaitingWrite[]) {
    const settlers: (() => void)[] = []
    try {
      await this.write(async (scope) => {
        for (const { run } of writes) settlers.push(await run(scope))
      })
      for (const settle of settlers) settle()
    } catch (error) {
      // Unless it is an outage, one may be at fault, as when its sender has just been deleted.
      const isOutage = toApiError(error).code !== 'internal'
      if (isOutage || writes.length === 1) for (const { reject } of writes) reject(error)
      else for (const write of writes) await this.commit([write])
    }
  }
}
