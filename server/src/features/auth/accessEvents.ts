import type { NetworkScope } from '../../platform/db/scope'
import type { Topic } from '../../platform/events/events'

// A socket outlives the request that opened it, so it must be told when its right to be open goes.

export const SIGNED_OUT: Topic<{ tokenHash: string }> = 'auth.signedOut'

/** Someone in the network may have lost their account, their role or their place in a group. */
export const ACCESS_CHANGED: Topic<{ networkId: string }> = 'auth.accessChanged'

export function announceAccessChange(scope: NetworkScope) {
  const { networkId, services } = scope
  scope.afterCommit(() => services.events.publish(ACCESS_CHANGED, { networkId }))
}
