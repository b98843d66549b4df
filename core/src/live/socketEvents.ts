import * as z from 'zod'
import { ErrorReply, Id, Instant, requiredText } from '../common'
import { InboxNotification } from '../notifications'
import { QuickAnswer, QuickQuestion, TypedQuickQuestion } from './quickQuestion'
import { ChatMessage, LiveSession } from './schemas'

/** One socket carries a user's notifications, and the one room that they have joined on it. */
export const SOCKET_PATH = '/ws'

export const MAX_CHAT_LENGTH = 500
export const MAX_SOCKET_MESSAGE_BYTES = 8192
/** A socket that has been silent for over two of these is dead. */
export const HEARTBEAT_MS = 15_000

/** Why the server closed a socket. After any but `signedOut`, connect again with back-off. */
export const SOCKET_CLOSE = { goingAway: 1001, signedOut: 4401, rateLimited: 4429 } as const

const event = <Type extends string, Shape extends z.ZodRawShape>(type: Type, shape: Shape) =>
  z.object({ type: z.literal(type), ...shape })

export const ClientEvent = z.discriminatedUnion('type', [
  /** Answered with `state`, `participants`, and then `chat` holding the messages after `afterSeq`. */
  event('join', { sessionId: Id, afterSeq: z.int().min(0).optional() }),
  event('leave', {}),
  /** A message that is sent again with the same `id` is stored once, and echoed to its sender. */
  event('chat', { id: Id.optional(), text: requiredText(MAX_CHAT_LENGTH) }),
  /** Staff may lower another's hand, by `userId`. */
  event('raise_hand', { raised: z.boolean().default(true), userId: Id.optional() }),
  event('mute_all', { muted: z.boolean().default(true) }),
  /** Staff give the floor to a raised hand. With `null`, staff or the speaker end the turn. */
  event('floor', { userId: Id.nullable() }),
  event('record', { on: z.boolean().default(true) }),
  /** `question` is typed, or the id of one of the linked class's. An `id` is asked only once. */
  event('ask', { id: Id.optional(), question: z.union([Id, TypedQuickQuestion]) }),
  event('answer', QuickAnswer.shape),
  event('end_question', { questionId: Id, showResult: z.boolean().default(false) }),
])
export type ClientEvent = z.input<typeof ClientEvent>

export const Participant = z.object({
  userId: Id,
  displayName: z.string(),
  isStaff: z.boolean(),
  handRaisedAt: Instant.nullable(),
})
export type Participant = z.infer<typeof Participant>

/** Who may speak. `turnId` is new each time that the floor is given. */
export const Floor = z.object({ userId: Id, turnId: Id })
export type Floor = z.infer<typeof Floor>

export const ServerEvent = z.discriminatedUnion('type', [
  event('state', {
    session: LiveSession,
    muted: z.boolean(),
    floor: Floor.optional(),
    recording: z.boolean().optional(),
  }),
  event('question', QuickQuestion.shape),
  /** To a student: the answer of theirs that stands. */
  event('answered', QuickAnswer.shape),
  /** To a group's members who are not in its room, when a session changes. */
  event('live_session', { session: LiveSession }),
  /** When `complete`, the whole list. Otherwise those who have come, and the ids of those who left. */
  event('participants', {
    complete: z.boolean(),
    participants: z.array(Participant),
    left: z.array(Id),
  }),
  event('chat', { messages: z.array(ChatMessage) }),
  event('hand', { userId: Id, raised: z.boolean(), raisedAt: Instant.nullable() }),
  /** The socket is now in no room, and stays open. */
  event('ended', { sessionId: Id, reason: z.enum(['ended', 'cancelled', 'removed']) }),
  event('notification', { notification: InboxNotification }),
  /** Sent on connecting, and whenever the count may have changed other than by a `notification`. */
  event('inbox', { unread: z.int() }),
  event('heartbeat', {}),
  /** A refusal. `event` is the type of what was refused, and `id` that of a refused chat message. */
  event('error', { ...ErrorReply.shape, event: z.string().optional(), id: Id.optional() }),
])
export type ServerEvent = z.infer<typeof ServerEvent>
