import { randomUUID } from 'node:crypto'
import { canJoin, phrase, type ClientEvent, JOIN_EARLY_MS } from '@hybrid-school/core'
import type { FastifyBaseLogger } from 'fastify'
import type * as z from 'zod'
import { MISSED_EVENTS } from '../../../platform/events/events'
import { ApiError } from '../../../platform/http/apiError'
import type { Services } from '../../../platform/services'
import type { Connection } from '../../../platform/socket/connection'
import { ACCESS_CHANGED } from '../../auth/accessEvents'
import { isStaff } from '../../policy/people'
import { findUser } from '../../roster/users'
import { loadSession, type NamedSession } from '../access'
import { ROOM_CHANGED } from '../changes'
import { storeChat } from './chat'
import { endTurn, giveFloor, setHand, setMuted, setRecording } from './controls'
import { answer, ask, endQuestion } from './questions'
import { Room } from './room'
import { RoomScope } from './roomScope'

/** The rooms that have someone in them through this process. */
export class Rooms {
  private readonly open = new Map<string, Room>()
  private readonly lastJoined = new WeakMap<Connection, Room>()

  constructor(
    private readonly services: Services,
    private readonly log: FastifyBaseLogger,
  ) {
    const { events } = services
    events.subscribe(ROOM_CHANGED, ({ sessionId, part }) => this.open.get(sessionId)?.changed(part))
    events.subscribe(ACCESS_CHANGED, ({ networkId }) => {
      for (const room of this.open.values()) {
        if (room.scope.networkId === networkId) void room.look(['session', 'members'])
      }
    })
    events.subscribe(MISSED_EVENTS, () => {
      for (const room of this.open.values()) void room.look()
    })
  }

  async handle(connection: Connection, event: z.output<typeof ClientEvent>) {
    if (event.type === 'join') return this.join(connection, event.sessionId, event.afterSeq ?? 0)
    const { user } = connection
    const room = this.lastJoined.get(connection)
    if (!room?.has(connection)) {
      if (event.type === 'leave') return
      throw new ApiError('conflict', phrase('Join a live class first.'))
    }
    switch (event.type) {
      case 'chat': {
        const earlier = await storeChat(room.scope, user, event.id ?? randomUUID(), event.text)
        return earlier && connection.send({ type: 'chat', messages: [earlier] })
      }
      case 'raise_hand':
        return setHand(room.scope, user, event.raised, event.userId)
      case 'mute_all':
        return setMuted(room.scope, user, event.muted)
      case 'floor':
        return event.userId ? giveFloor(room.scope, user, event.userId) : endTurn(room.scope, user)
      case 'record':
        return setRecording(room.scope, user, event.on)
      case 'ask':
        return ask(room.scope, connection.scope, event.question, event.id)
      case 'answer':
        return connection.send({ type: 'answered', ...(await answer(room.scope, user, event)) })
      case 'end_question':
        return endQuestion(room.scope, user, event.questionId, event.showResult)
      case 'leave':
        this.drop(connection)
        if (!isStaff(user)) await endTurn(room.scope, user)
        return setHand(room.scope, user, false)
    }
  }

  isSeated = (connection: Connection, sessionId: string) =>
    !!this.open.get(sessionId)?.has(connection)

  /** A raised hand stays up, for someone who has only lost their connection. */
  drop(connection: Connection) {
    this.lastJoined.get(connection)?.leave(connection)
    this.lastJoined.delete(connection)
  }

  async shutDown() {
    await Promise.all([...this.open.values()].map((room) => room.shutDown()))
  }

  private async join(connection: Connection, sessionId: string, afterSeq: number) {
    const { scope } = connection
    this.drop(connection)
    const session = await loadSession(scope, sessionId)
    if (session.state === 'ended' || session.state === 'cancelled') {
      return connection.send({ type: 'ended', sessionId, reason: session.state })
    }
    if (!canJoin(session, scope.now())) {
      const minutes = JOIN_EARLY_MS / 60_000
      throw new ApiError(
        'conflict',
        phrase('This live class opens {minutes} minutes before it starts.', { minutes }),
      )
    }
    const { displayName } = await findUser(scope, scope.user.id)
    if (!connection.isOpen) return
    const room = this.open.get(sessionId) ?? this.openRoom(session)
    room.enter(connection, displayName, afterSeq)
    this.lastJoined.set(connection, room)
  }

  private openRoom(session: NamedSession) {
    const scope = new RoomScope(this.services, session.networkId, session.id)
    const room = new Room(scope, session, this.log, () => this.open.delete(session.id))
    this.open.set(session.id, room)
    return room
  }
}
