import type { NetworkScope } from '../../platform/db/scope'
import type { Topic } from '../../platform/events/events'

/** A session's row, chat, hands or participants have changed. */
export const ROOM_CHANGED: Topic<{ sessionId: string; part: RoomPart }> = 'live.room'
export type RoomPart = 'session' | 'chat' | 'people'

export function announceRoomChange(scope: NetworkScope, sessionId: string, part: RoomPart) {
  scope.afterCommit(() => scope.services.events.publish(ROOM_CHANGED, { sessionId, part }))
}
