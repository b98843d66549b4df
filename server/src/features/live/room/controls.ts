import { phrase } from '@hybrid-school/core'
import { toFlag } from '../../../platform/db/columns'
import type { Caller } from '../../../platform/db/scope'
import { ApiError } from '../../../platform/http/apiError'
import { mayModerate, maySetHand } from '../../policy/live'
import { announceRoomChange } from '../changes'
import { loadOpenSession } from './chat'
import type { RoomScope } from './roomScope'

/** A hand that is up already keeps its place in the queue. */
export const setHand = (outer: RoomScope, by: Caller, raised: boolean, userId = by.id) =>
  outer.writeInTurn(async (scope) => {
    if (!maySetHand(by, userId, raised)) {
      throw new ApiError('forbidden', phrase('This hand is not yours.'))
    }
    const { sessionId } = scope
    if (raised) {
      await loadOpenSession(scope)
      await scope
        .insert('raisedHands', { sessionId, userId, raisedAt: scope.now() })
        .onConflict((conflict) => conflict.doNothing())
        .execute()
    } else {
      await scope
        .deleteFrom('raisedHands')
        .where((is) => is.and({ sessionId, userId }))
        .execute()
    }
    announceRoomChange(scope, sessionId, 'people')
  })

export const setMuted = (outer: RoomScope, by: Caller, muted: boolean) =>
  outer.writeInTurn(async (scope) => {
    if (!mayModerate(by))
      throw new ApiError('forbidden', phrase('Only a teacher can mute the chat.'))
    const { id } = await loadOpenSession(scope)
    await scope
      .update('liveSessions')
      .set({ muted: toFlag(muted) })
      .where('id', '=', id)
      .execute()
    announceRoomChange(scope, id, 'session')
  })
