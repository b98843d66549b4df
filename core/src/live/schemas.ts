import * as z from 'zod'
import { GivenInstant, Id, Instant, optionalText, pageOf, PageQuery } from '../common'
import { t } from '../messages'

export const MIN_LIVE_MINUTES = 15
export const MAX_LIVE_MINUTES = 180

export const LiveState = z.enum(['scheduled', 'live', 'ended', 'cancelled'])
export type LiveState = z.infer<typeof LiveState>

export const LiveSession = z.object({
  id: Id,
  classId: Id.nullable(),
  groupId: Id,
  teacherId: Id,
  startAt: Instant,
  durationMin: z.int(),
  /** A session has one room, so this is the session's own id. */
  roomId: Id,
  state: LiveState,
  title: z.string(),
  groupName: z.string(),
  teacherName: z.string(),
})
export type LiveSession = z.infer<typeof LiveSession>

const DURATION_ADVICE = {
  error: () =>
    t('Choose {least} to {most} minutes.', { least: MIN_LIVE_MINUTES, most: MAX_LIVE_MINUTES }),
}

export const NewLiveSession = z.object({
  groupId: Id,
  startAt: GivenInstant,
  durationMin: z
    .int(DURATION_ADVICE)
    .min(MIN_LIVE_MINUTES, DURATION_ADVICE)
    .max(MAX_LIVE_MINUTES, DURATION_ADVICE),
  classId: Id.nullish(),
  /** Left empty, the session takes the title of its class, or else the name of its group. */
  title: optionalText(200).optional(),
})
export type NewLiveSession = z.infer<typeof NewLiveSession>

/** `state` starts, ends or cancels. The other fields can change only until the session starts. */
export const LiveSessionChange = NewLiveSession.partial().extend({ state: LiveState.optional() })
export type LiveSessionChange = z.infer<typeof LiveSessionChange>

export const LiveSessionQuery = PageQuery.extend({
  /** Upcoming sessions, those on now included, come soonest first; past ones latest first. */
  when: z.enum(['upcoming', 'past']).default('upcoming'),
  groupId: Id.optional(),
})
export type LiveSessionQuery = z.infer<typeof LiveSessionQuery>

export const ChatMessage = z.object({
  id: Id,
  sessionId: Id,
  /** Rises with each of a session's messages. */
  seq: z.int(),
  userId: Id,
  displayName: z.string(),
  fromStaff: z.boolean(),
  text: z.string(),
  sentAt: Instant,
})
export type ChatMessage = z.infer<typeof ChatMessage>

const NamedStudent = z.object({ studentId: Id, displayName: z.string() })

/** Those who came, each with their time in the room while it was live, rounded up. */
export const Attendance = pageOf(NamedStudent.extend({ minutes: z.int() })).extend({
  /** The group's students of that day who did not come. Some may have left it since. */
  absent: z.array(NamedStudent.extend({ hasLeft: z.boolean() })),
})
export type Attendance = z.infer<typeof Attendance>

export const Recording = z.object({
  /** `preparing` lasts from the first recorded second until the class has been made. */
  state: z.enum(['none', 'preparing', 'draft', 'published']),
  classId: Id.nullable(),
  /** Whether the caller is its owner or an administrator. */
  mayPublish: z.boolean(),
})
export type Recording = z.infer<typeof Recording>

export const RecordingAudience = z.object({ to: z.enum(['group', 'absent']).default('group') })
export type RecordingAudience = z.infer<typeof RecordingAudience>
