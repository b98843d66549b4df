import type { WriteLock } from '../../db/database'
import { NetworkScope } from '../../db/scope'
import type { Services } from '../../services'

/** A room's writes wait for each other, and hold up nothing else in the network. */
export class RoomScope extends NetworkScope {
  constructor(
    services: Services,
    networkId: string,
    readonly sessionId: string,
  ) {
    super(services, networkId)
  }

  protected override lock(): WriteLock {
    return { realm: this.sessionId }
  }
}
