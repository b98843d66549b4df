import { isDeepStrictEqual } from 'node:util'
import type { ServerEvent } from '@hybrid-school/core'
import type { FastifyBaseLogger } from 'fastify'
import { coalesce } from '../../../platform/socket/coalesce'
import { broadcast, type Connection, encode } from '../../../platform/socket/connection'
import { readMayAttend } from '../../policy/live'
import { isStaff } from '../../policy/people'
import { findSession, type NamedSession } from '../access'
import type { RoomPart } from '../changes'
import { toLiveSession } from '../read'
import type { Attendee } from '../tables'
import { readChatAfter } from './chat'
import { Presence } from './presence'
import { readQuestion } from './questions'
import { Register } from './register'
import type { RoomScope } from './roomScope'

/** The most chat that someone is sent on joining. */
export const CHAT_HISTORY = 300
/** Comings, goings, hands and answers are gathered for this long, so that a crowd makes only a few events. */
const GATHER_MS = 150
/** How often a room looks for what no event told it: a lost event, a dead process, its own end. */
const LOOK_EVERY_MS = 5000

type Ending = Extract<ServerEvent, { type: 'ended' }>['reason']

interface Seat extends Attendee {
  /** Set until the newcomer has been sent the room as it stands. */
  afterSeq?: number
}

const viewOf = ({ isStaff }: Seat) => (isStaff ? 'forStaff' : 'forStudents')

/**
 * This process's part of one live class. The database holds the room, and every process passes on
 * what changes there to its own sockets, so all of them show the same things in the same order.
 */
export class Room {
  private readonly seats = new Map<Connection, Seat>()
  private readonly stale = new Set<RoomPart | 'members'>()
  private readonly gathered = new Set<RoomPart>()
  private readonly presence: Presence
  private readonly looking = setInterval(() => void this.look(), LOOK_EVERY_MS).unref()
  private readonly register: Register
  private gathering?: NodeJS.Timeout
  private question?: Awaited<ReturnType<typeof readQuestion>>
  private lastSeq: number
  private state?: ServerEvent
  private isClosed = false

  constructor(
    readonly scope: RoomScope,
    private session: NamedSession,
    private readonly log: FastifyBaseLogger,
    private readonly onClose: () => void,
  ) {
    this.presence = new Presence(scope)
    this.register = new Register(scope)
    this.lastSeq = session.lastSeq
    this.stale.add('chat').add('question')
  }

  has = (connection: Connection) => this.seats.has(connection)

  enter(connection: Connection, displayName: string, afterSeq: number) {
    const { user } = connection
    this.seats.set(connection, { userId: user.id, displayName, isStaff: isStaff(user), afterSeq })
    // The class may have ended, or the group changed, since their right to join was read.
    this.stale.add('session').add('members')
    this.changed('people')
  }

  leave(connection: Connection) {
    if (this.seats.delete(connection)) this.changed('people')
  }

  changed(part: RoomPart) {
    if (part === 'chat' || part === 'session') return void this.look([part])
    this.gathered.add(part)
    this.gathering ??= setTimeout(() => {
      this.gathering = undefined
      void this.look([...this.gathered])
      this.gathered.clear()
    }, GATHER_MS).unref()
  }

  /** Resolves once those parts have been read again, and what changed has been sent. */
  look(parts: (RoomPart | 'members')[] = ['session', 'members', 'chat', 'question', 'people']) {
    for (const part of parts) this.stale.add(part)
    return this.catchUp()
  }

  /** Takes this process's people off the list at once, without waiting for its lease to lapse. */
  async shutDown() {
    this.seats.clear()
    await this.look(['people'])
    this.close()
  }

  private readonly catchUp = coalesce(async () => {
    if (this.isClosed) return
    const parts = new Set(this.stale)
    this.stale.clear()
    try {
      // Chat comes first, so that the last words arrive before the end.
      if (parts.has('chat')) await this.passOnChat()
      if (parts.has('session')) await this.passOnState()
      if (parts.has('members')) await this.dropOutsiders()
      if (parts.has('question')) await this.passOnQuestion()
      // One list for both, so that nobody is shown to have come or gone before it is registered.
      const seated = [...this.seats]
      await this.takeRegister(seated)
      if (parts.has('people')) await this.passOnPeople(seated)
    } catch (err) {
      for (const part of parts) this.stale.add(part)
      this.log.error({ err }, 'could not read a live room')
    }
  })

  private tell(event: ServerEvent, isFor = (_seat: Seat) => true) {
    const bytes = encode(event)
    for (const [connection, seat] of this.seats) {
      if (seat.afterSeq === undefined && isFor(seat)) connection.send(bytes)
    }
  }

  private dismiss(connections: Connection[], reason: Ending) {
    broadcast(connections, { type: 'ended', sessionId: this.session.id, reason })
    for (const connection of connections) this.leave(connection)
  }

  private async passOnChat() {
    const messages = await readChatAfter(this.scope, this.lastSeq)
    const latest = messages.at(-1)
    if (!latest) return
    this.lastSeq = latest.seq
    this.tell({ type: 'chat', messages })
  }

  private async passOnState() {
    const now = this.scope.now()
    const session = await findSession(this.scope, this.session.id)
    if (session) {
      this.session = session
      const { speakerId, turnId } = session
      const event: ServerEvent = {
        type: 'state',
        session: toLiveSession(session, now),
        muted: session.muted === 1,
        ...(speakerId && turnId && { floor: { userId: speakerId, turnId } }),
        ...(session.recording === 1 && { recording: true }),
      }
      if (!isDeepStrictEqual(event, this.state)) this.tell(event)
      this.state = event
    }
    // A session goes with its group. One that was moved to a later time keeps those who are waiting.
    const state = session?.state ?? 'cancelled'
    if (state === 'ended' || state === 'cancelled') this.dismiss([...this.seats.keys()], state)
  }

  private async passOnQuestion() {
    const before = this.question
    const question = (this.question = await readQuestion(this.scope))
    if (!question) return
    for (const view of ['forStaff', 'forStudents'] as const) {
      if (isDeepStrictEqual(question[view], before?.[view])) continue
      this.tell({ type: 'question', ...question[view] }, (seat) => viewOf(seat) === view)
    }
  }

  private showQuestionTo(connection: Connection, seat: Seat) {
    const asked = this.question?.[viewOf(seat)]
    if (!asked || asked.state === 'closed') return
    connection.send({ type: 'question', ...asked })
    const choice = this.question?.choices.get(seat.userId)
    if (choice) connection.send({ type: 'answered', questionId: asked.question.id, choice })
  }

  private takeRegister(seated: [Connection, Seat][]) {
    const { state, endsAt } = this.session
    const seats = state === 'live' ? seated.map(([, seat]) => seat) : []
    const studentIds = seats.filter(({ isStaff }) => !isStaff).map(({ userId }) => userId)
    return this.register.note(studentIds, endsAt)
  }

  private async dropOutsiders() {
    const seated = [...this.seats.keys()]
    const mayStay = await readMayAttend(this.scope, this.session.groupId)
    const outsiders = seated.filter((it) => this.has(it) && !mayStay(it.user))
    this.dismiss(outsiders, 'removed')
  }

  private async passOnPeople(seated: [Connection, Seat][]) {
    await this.presence.record(
      seated.map(([, { userId, displayName, isStaff }]) => ({ userId, displayName, isStaff })),
    )
    for (const event of await this.presence.refresh()) this.tell(event)
    await this.welcome(seated.filter(([, seat]) => 'afterSeq' in seat))
    if (seated.length + this.seats.size === 0) this.close()
  }

  private async welcome(arrivals: [Connection, Seat][]) {
    if (arrivals.length === 0 || !this.state) return
    // Read afresh, since messages go with a deleted sender. Later ones are yet to be passed on.
    const recent = await readChatAfter(this.scope, this.lastSeq - CHAT_HISTORY)
    const history = recent.filter(({ seq }) => seq <= this.lastSeq)

    const newcomers = arrivals.filter(([connection, seat]) => this.seats.get(connection) === seat)
    const connections = newcomers.map(([connection]) => connection)
    const { participants } = this.presence
    broadcast(connections, this.state)
    broadcast(connections, { type: 'participants', complete: true, participants, left: [] })
    for (const [connection, seat] of newcomers) {
      const { afterSeq = 0 } = seat
      connection.send({ type: 'chat', messages: history.filter(({ seq }) => seq > afterSeq) })
      this.showQuestionTo(connection, seat)
      delete seat.afterSeq
    }
  }

  private close() {
    if (this.isClosed) return
    this.isClosed = true
    clearInterval(this.looking)
    clearTimeout(this.gathering)
    this.onClose()
  }
}
