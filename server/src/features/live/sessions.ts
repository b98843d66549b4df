import { randomUUID } from 'node:crypto'
import {
  automaticEndAt,
  canJoin,
  DAY_MS,
  isOver,
  JOIN_EARLY_MS,
  MINUTE_MS,
  phrase,
  type LiveSessionChange,
  type LiveState,
  type NewLiveSession,
  type Phrase,
} from '@hybrid-school/core'
import type { Updateable } from 'kysely'
import { NetworkScope, type Scope } from '../../platform/db/scope'
import { ApiError } from '../../platform/http/apiError'
import { enqueueJob, type JobKind } from '../../platform/jobs/queue'
import type { Services } from '../../platform/services'
import { insertAssignment } from '../assignments/store'
import { loadReadableItem } from '../items/access'
import { notifyOfSession } from '../notifications/notify'
import { mayReuse } from '../policy/items'
import { assertTeachesGroups } from '../roster/access'
import { findSession, loadSession, type NamedSession } from './access'
import { announceSessionChange } from './changes'
import { planRecordedClass } from './recording/makeClass'
import { RoomScope } from './room/roomScope'
import type { LiveSessionRow } from './tables'

export const END_SESSION: JobKind<{ networkId: string; id: string }> = 'live.end'

/** A teacher who chooses "now" takes a while to fill in the rest of the form. */
const MAX_BEHIND_MS = 10 * MINUTE_MS
const MAX_AHEAD_MS = 366 * DAY_MS

function checkedTimes(scope: Scope, startAt: number, durationMin: number) {
  const ahead = startAt - scope.now()
  if (ahead < -MAX_BEHIND_MS) {
    throw new ApiError('invalid_request', phrase('This time has passed. Choose a later one.'), {
      field: 'startAt',
    })
  }
  if (ahead > MAX_AHEAD_MS) {
    throw new ApiError('invalid_request', phrase('Choose a time within the next year.'), {
      field: 'startAt',
    })
  }
  return { startAt, durationMin, endsAt: automaticEndAt({ startAt, durationMin }) }
}

/** Students can open only what they were given, so a group is given the class that is linked. */
async function linkClass(scope: Scope, groupId: string, classId: string | null) {
  if (!classId) return undefined
  const item = await loadReadableItem(scope, classId, 'class')
  const given = await scope
    .from('assignments')
    .select('id')
    .where((is) => is.and({ itemId: classId, groupId }))
    .executeTakeFirst()
  if (!given && item.status === 'published' && mayReuse(scope, item)) {
    await insertAssignment(scope, { itemType: 'class', itemId: classId, groupId })
  }
  return item
}

const planEnd = (scope: Scope, id: string, endsAt: number) =>
  enqueueJob(scope, END_SESSION, { networkId: scope.networkId, id }, endsAt)

async function store(scope: NetworkScope, id: string, columns: Updateable<LiveSessionRow>) {
  await scope.update('liveSessions').set(columns).where('id', '=', id).execute()
  announceSessionChange(scope, id)
}

export const scheduleSession = (outer: Scope, fields: NewLiveSession) =>
  outer.write(async (scope) => {
    const { groupId, classId = null } = fields
    await assertTeachesGroups(scope, [groupId])
    const times = checkedTimes(scope, Date.parse(fields.startAt), fields.durationMin)
    const group = scope.from('groups').select('name').where('id', '=', groupId)
    const usualTitle =
      (await linkClass(scope, groupId, classId))?.title ||
      (await group.executeTakeFirstOrThrow()).name
    const title = fields.title || usualTitle
    const wanted = { ...times, groupId, title, teacherId: scope.user.id }

    // A request that is sent again, because its reply was lost, schedules nothing more.
    const earlier = await scope
      .from('liveSessions')
      .select('id')
      .where((is) => is.and({ ...wanted, state: 'scheduled' }))
      .executeTakeFirst()
    if (earlier) return loadSession(scope, earlier.id)

    const session = { ...wanted, id: randomUUID(), classId, state: 'scheduled' as const }
    await scope.insert('liveSessions', { ...session, muted: 0, lastSeq: 0 }).execute()
    await planEnd(scope, session.id, session.endsAt)
    await notifyOfSession(scope, 'live_scheduled', session)
    return loadSession(scope, session.id)
  })

async function edit(scope: Scope, session: NamedSession, change: LiveSessionChange) {
  const { id } = session
  if (change.groupId && change.groupId !== session.groupId) {
    throw new ApiError(
      'invalid_request',
      phrase('A live class keeps its group. Cancel it and schedule another.'),
      { field: 'groupId' },
    )
  }
  const { durationMin = session.durationMin, classId = session.classId } = change
  const title = change.title || session.title
  const startAt = change.startAt ? Date.parse(change.startAt) : session.startAt
  const moved = startAt !== session.startAt || durationMin !== session.durationMin
  if (!moved && title === session.title && classId === session.classId) return
  if (session.state !== 'scheduled') {
    throw new ApiError('conflict', phrase('A live class can be changed only until it starts.'))
  }

  if (classId !== session.classId) await linkClass(scope, session.groupId, classId)
  const times = moved ? checkedTimes(scope, startAt, durationMin) : undefined
  await store(scope, id, { ...times, title, classId })
  if (times) await planEnd(scope, id, times.endsAt)
  if (startAt !== session.startAt) {
    await notifyOfSession(scope, 'live_moved', { ...session, title, startAt })
  }
}

const finish = (scope: NetworkScope, { id, endsAt }: NamedSession, state: LiveState) =>
  store(scope, id, { state, endsAt: Math.min(endsAt, scope.now()) })

/** A colleague who stands in becomes its teacher, and is recorded only by their own choice. */
const taughtByCaller = ({ user }: Scope, { teacherId }: NamedSession) => ({
  teacherId: user.id,
  ...(teacherId !== user.id && { recording: 0 as const }),
})

async function moveState(scope: Scope, session: NamedSession, wanted: LiveState) {
  const refusal = (message: Phrase) => new ApiError('conflict', message)
  const { state } = session
  if (wanted === state) return
  if (isOver(state)) {
    throw refusal(
      state === 'ended'
        ? phrase('This live class has ended.')
        : phrase('This live class was cancelled.'),
    )
  }
  if (wanted === 'ended') {
    if (state !== 'live')
      throw refusal(phrase('This live class has not started. Cancel it instead.'))
    await finish(scope, session, 'ended')
    return planRecordedClass(scope, session.id)
  }
  if (state === 'live') throw refusal(phrase('This live class has started. End it instead.'))
  if (wanted === 'cancelled') {
    await finish(scope, session, 'cancelled')
    return notifyOfSession(scope, 'live_cancelled', session)
  }
  if (!canJoin(session, scope.now())) {
    throw refusal(
      phrase('A live class can start {minutes} minutes early at most.', {
        minutes: JOIN_EARLY_MS / 60_000,
      }),
    )
  }
  await store(scope, session.id, { state: 'live', ...taughtByCaller(scope, session) })
}

export const changeSession = (outer: Scope, id: string, change: LiveSessionChange) =>
  outer.write(async (scope) => {
    await edit(scope, await loadSession(scope, id), change)
    if (change.state) await moveState(scope, await loadSession(scope, id), change.state)
    return loadSession(scope, id)
  })

/** Makes the caller the teacher of a class that a colleague started. */
export const takeOver = (outer: Scope, id: string) =>
  outer.write(async (scope) => {
    const session = await loadSession(scope, id)
    if (session.state !== 'live') throw new ApiError('conflict', phrase('This class is not live.'))
    await store(scope, id, taughtByCaller(scope, session))
    return loadSession(scope, id)
  })

/** Readers go by the clock, so this only records the end. A session that was moved has a later job. */
export async function endIfDue(services: Services, networkId: string, id: string) {
  const over = await new NetworkScope(services, networkId).write(async (scope) => {
    const session = await findSession(scope, id)
    if (session?.state === 'ended') await finish(scope, session, 'ended')
    if (!session || session.state === 'ended') await planRecordedClass(scope, id)
    return session && isOver(session.state)
  })
  if (!over) return
  // Under the room's own lock: its writes take these rows and the session's in either order.
  await new RoomScope(services, networkId, id).write(async (scope) => {
    await scope.deleteFrom('raisedHands').where('sessionId', '=', id).execute()
    await scope.deleteFrom('roomPresence').where('sessionId', '=', id).execute()
  })
}
