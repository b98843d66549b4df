import { randomUUID } from 'node:crypto'
import { type Participant, type ServerEvent, toInstantOrNull } from '@hybrid-school/core'
import { isRunning, isWithin } from '../../../platform/clock'
import { fromJson, toJson } from '../../../platform/db/columns'
import { prepared } from '../../../platform/db/prepared'
import { announceRoomChange } from '../changes'
import type { Attendee } from '../tables'
import type { RoomScope } from './roomScope'

/** Those who were in a room through a process that has died are listed for this long. */
const PRESENCE_LEASE_MS = 30_000

const presentIn = prepared((scope, sessionId: string) =>
  scope.from('roomPresence').select(['attendees', 'expiresAt']).where('sessionId', '=', sessionId),
)

const handsIn = prepared((scope, sessionId: string) =>
  scope.from('raisedHands').select(['userId', 'raisedAt']).where('sessionId', '=', sessionId),
)

/** Who is in one room, through this process and all others. */
export class Presence {
  private readonly holderId = randomUUID()
  private stored = { attendees: toJson<Attendee[]>([]), at: 0 }
  private known = new Map<string, Participant>()

  constructor(private readonly scope: RoomScope) {}

  get participants() {
    return [...this.known.values()]
  }

  /** Records who is here through this process, if that has changed or its lease is half used. */
  async record(here: Attendee[]) {
    const { holderId } = this
    const { sessionId } = this.scope
    const attendees = toJson(here)
    const now = this.scope.now()
    const changed = attendees !== this.stored.attendees
    const isFresh = here.length === 0 || isWithin(PRESENCE_LEASE_MS / 2, this.stored.at, now)
    if (!changed && isFresh) return
    await this.scope.write(async (scope) => {
      await scope
        .deleteFrom('roomPresence')
        .where('sessionId', '=', sessionId)
        .where((is) => is('holderId', '=', holderId).or('expiresAt', '<=', now))
        .execute()
      const row = { sessionId, holderId, attendees, expiresAt: now + PRESENCE_LEASE_MS }
      if (here.length > 0) await scope.insert('roomPresence', row).execute()
      if (changed) announceRoomChange(scope, sessionId, 'people')
    })
    this.stored = { attendees, at: now }
  }

  /** Reads everyone again, and gives the events that tell what is different. */
  async refresh(): Promise<ServerEvent[]> {
    const before = this.known
    this.known = await this.read()
    const { participants } = this

    const left = [...before.keys()].filter((userId) => !this.known.has(userId))
    const come = participants.filter((it) => before.get(it.userId)?.displayName !== it.displayName)
    const hands = participants.flatMap(({ userId, handRaisedAt: raisedAt }): ServerEvent[] =>
      raisedAt === (before.get(userId)?.handRaisedAt ?? null)
        ? []
        : [{ type: 'hand', userId, raised: raisedAt !== null, raisedAt }],
    )
    if (come.length + left.length === 0) return hands
    return [{ type: 'participants', complete: false, participants: come, left }, ...hands]
  }

  private async read() {
    const { scope } = this
    const holders = (await presentIn(scope, scope.sessionId)).filter(({ expiresAt }) =>
      isRunning(PRESENCE_LEASE_MS, expiresAt, scope.now()),
    )
    const hands = await handsIn(scope, scope.sessionId)
    const raisedAt = new Map(hands.map((hand) => [hand.userId, hand.raisedAt]))
    const everyone = new Map<string, Participant>()
    for (const attendee of holders.flatMap(({ attendees }) => fromJson(attendees))) {
      const handRaisedAt = toInstantOrNull(raisedAt.get(attendee.userId) ?? null)
      everyone.set(attendee.userId, { ...attendee, handRaisedAt })
    }
    return everyone
  }
}
