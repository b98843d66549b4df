import { randomUUID } from 'node:crypto'
import { availableParallelism } from 'node:os'
import { phrase } from '@hybrid-school/core'
import type { FastifyBaseLogger } from 'fastify'
import { NetworkScope } from '../../../platform/db/scope'
import { ApiError } from '../../../platform/http/apiError'
import type { Services } from '../../../platform/services'
import { Broadcast, type Programme } from './broadcast'
import { changeStream, CLAIM_MS, isHeld } from './store'
import type { StreamRow } from './tables'

/** Past this, every class on the machine would stutter. */
const MAX_BROADCASTS = 4 * availableParallelism()

/** The encoders that this process runs. */
export class Broadcasts {
  private readonly running = new Map<Broadcast, Promise<void>>()
  private closed = false

  constructor(
    private readonly services: Services,
    private readonly log: FastifyBaseLogger,
  ) {}

  /** Call when a clip has been stored. Starts an encoder, unless some process holds one. */
  async attend(stream: StreamRow, programme: Programme) {
    const { sessionId, networkId, heldUntil, nextClip } = stream
    const scope = new NetworkScope(this.services, networkId)
    const ours = [...this.running.keys()].filter(({ claim }) => claim.sessionId === sessionId)
    if (isHeld(stream, scope.now())) return ours.forEach((broadcast) => broadcast.wake())

    // A voice costs next to nothing.
    if (programme.source !== 'voice' && this.running.size - ours.length >= MAX_BROADCASTS) {
      throw new ApiError(
        'unavailable',
        phrase(
          'The server is sending as many live classes as it can. Your video starts when one ends.',
        ),
      )
    }
    const encoderId = randomUUID()
    const held = { encoderId, heldUntil: scope.now() + CLAIM_MS, segments: 0 }
    if (this.closed || !(await changeStream(scope, { sessionId, heldUntil }, held))) return
    for (const lapsed of ours) lapsed.stop()

    const broadcast = new Broadcast(scope, { sessionId, encoderId }, programme, nextClip, this.log)
    if (this.closed) broadcast.stop()
    const ended = broadcast
      .run()
      .catch((err) => this.log.error({ err }, 'a live encoder could not start or tidy up'))
      .finally(() => this.running.delete(broadcast))
    this.running.set(broadcast, ended)
  }

  /** Stops them all, and gives up their claims so that another process can go on at once. */
  async close() {
    this.closed = true
    for (const broadcast of this.running.keys()) broadcast.stop()
    await Promise.all(this.running.values())
  }
}
