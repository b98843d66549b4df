import type { NetworkScope } from '../../platform/db/scope'
import type { Topic } from '../../platform/events/events'

/** A session's row, chat, hands, participants or quick question have changed. */
export const ROOM_CHANGED: Topic<{ sessionId: string; part: RoomPart }> = 'live.room'
export type RoomPart = 'session' | 'chat' | 'people' | 'question'

export function announceRoomChange(scope: NetworkScope, sessionId: string, part: RoomPart) {
  scope.afterCommit(() => scope.services.events.publish(ROOM_CHANGED, { sessionId, part }))
}

/** A session was moved, started, ended or the like, which its whole group should know. */
export const SESSION_CHANGED: Topic<{ networkId: string; sessionId: string }> = 'live.session'

export function announceSessionChange(scope: NetworkScope, sessionId: string) {
  const { networkId, services } = scope
  announceRoomChange(scope, sessionId, 'session')
  scope.afterCommit(() => services.events.publish(SESSION_CHANGED, { networkId, sessionId }))
}
