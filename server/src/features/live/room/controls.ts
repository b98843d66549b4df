import { randomUUID } from 'node:crypto'
import { phrase } from '@hybrid-school/core'
import type { Updateable } from 'kysely'
import { toFlag } from '../../../platform/db/columns'
import type { Caller } from '../../../platform/db/scope'
import { ApiError } from '../../../platform/http/apiError'
import { mayModerate, maySendVideo, maySetHand, maySpeak } from '../../policy/live'
import { findSession } from '../access'
import { announceRoomChange } from '../changes'
import type { LiveSessionRow } from '../tables'
import { loadOpenSession } from './chat'
import type { RoomScope } from './roomScope'

const FREE_FLOOR = { speakerId: null, turnId: null }

export function assertModerates(user: Caller) {
  if (!mayModerate(user)) throw new ApiError('forbidden', phrase('Only a teacher can do this.'))
}

export async function loadLiveSession(scope: RoomScope) {
  const session = await loadOpenSession(scope)
  if (session.state !== 'live') throw new ApiError('conflict', phrase('This class is not live.'))
  return session
}

async function changeRoom(scope: RoomScope, columns: Updateable<LiveSessionRow>) {
  await scope.update('liveSessions').set(columns).where('id', '=', scope.sessionId).execute()
  announceRoomChange(scope, scope.sessionId, 'session')
}

/** Tells whether the hand was up. */
async function lowerHand(scope: RoomScope, userId: string) {
  const { sessionId } = scope
  const { numDeletedRows } = await scope
    .deleteFrom('raisedHands')
    .where((is) => is.and({ sessionId, userId }))
    .executeTakeFirstOrThrow()
  return numDeletedRows > 0
}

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
    } else await lowerHand(scope, userId)
    announceRoomChange(scope, sessionId, 'people')
  })

export const setMuted = (outer: RoomScope, by: Caller, muted: boolean) =>
  outer.writeInTurn(async (scope) => {
    if (!mayModerate(by))
      throw new ApiError('forbidden', phrase('Only a teacher can mute the chat.'))
    await loadOpenSession(scope)
    await changeRoom(scope, { muted: toFlag(muted), ...(muted && FREE_FLOOR) })
  })

/** The floor passes from whoever has it, and the hand that asked for it goes down. */
export const giveFloor = (outer: RoomScope, by: Caller, userId: string) =>
  outer.writeInTurn(async (scope) => {
    assertModerates(by)
    if ((await loadLiveSession(scope)).speakerId === userId) return
    if (!(await lowerHand(scope, userId))) {
      throw new ApiError('conflict', phrase('This student’s hand is no longer up.'))
    }
    await changeRoom(scope, { speakerId: userId, turnId: randomUUID() })
    announceRoomChange(scope, scope.sessionId, 'people')
  })

/** Staff end anyone's turn, and a student only their own. */
export const endTurn = (outer: RoomScope, by: Caller) =>
  outer.writeInTurn(async (scope) => {
    const session = await findSession(scope, scope.sessionId)
    if (session?.speakerId && (mayModerate(by) || maySpeak(by, session))) {
      await changeRoom(scope, FREE_FLOOR)
    }
  })

export const setRecording = (outer: RoomScope, by: Caller, on: boolean) =>
  outer.writeInTurn(async (scope) => {
    if (!maySendVideo(by, await loadOpenSession(scope)) && (on || !mayModerate(by))) {
      throw new ApiError('forbidden', phrase('Only the class’s teacher can record it.'))
    }
    await changeRoom(scope, { recording: toFlag(on) })
  })
