import { phrase, type ChatMessage, isOver, type PageQuery, toInstant } from '@hybrid-school/core'
import { readPage } from '../../../platform/db/paging'
import { prepared, preparedWrite } from '../../../platform/db/prepared'
import type { Caller, NetworkScope, NewRow } from '../../../platform/db/scope'
import { ApiError } from '../../../platform/http/apiError'
import { mayModerate } from '../../policy/live'
import { isStaff } from '../../policy/people'
import { findSession } from '../access'
import { announceRoomChange } from '../changes'
import type { RoomScope } from './roomScope'

const STUDENT_MESSAGES_A_MINUTE = 30

const messagesOf = (scope: NetworkScope, sessionId: string) =>
  scope
    .from('chatMessages')
    .innerJoin('users', 'users.id', 'userId')
    .select(['chatMessages.id', 'sessionId', 'seq', 'userId', 'text', 'sentAt'])
    .select(['displayName', 'role'])
    .where('sessionId', '=', sessionId)

const messagesAfter = prepared((scope, sessionId: string, seq: number) =>
  messagesOf(scope, sessionId).where('seq', '>', seq).orderBy('seq'),
)

const messageWithId = prepared((scope, sessionId: string, id: string) =>
  messagesOf(scope, sessionId).where('chatMessages.id', '=', id),
)

const sentSince = prepared((scope, userId: string, since: number) =>
  scope.from('chatMessages').select('seq').where('userId', '=', userId).where('sentAt', '>', since),
)

const setLastSeq = prepared((scope, sessionId: string, lastSeq: number) =>
  scope.update('liveSessions').set({ lastSeq }).where('id', '=', sessionId),
)

const insertMessage = preparedWrite((scope, row: NewRow<'chatMessages'>) =>
  scope.insert('chatMessages', row),
)

type MessageRow = Awaited<ReturnType<typeof messagesAfter>>[number]

const toChatMessage = ({ role, sentAt, ...row }: MessageRow): ChatMessage => ({
  ...row,
  fromStaff: isStaff({ role }),
  sentAt: toInstant(sentAt),
})

export const readChatAfter = async (scope: RoomScope, seq: number) =>
  (await messagesAfter(scope, scope.sessionId, seq)).map(toChatMessage)

export async function listChat(scope: NetworkScope, sessionId: string, query: PageQuery) {
  const { items, nextCursor } = await readPage(messagesOf(scope, sessionId), query, {
    by: 'seq',
    holds: 'number',
    id: 'chatMessages.id',
  })
  return { items: items.map(toChatMessage), nextCursor }
}

export async function loadOpenSession(scope: RoomScope) {
  const session = await findSession(scope, scope.sessionId)
  if (!session || isOver(session.state))
    throw new ApiError('closed', phrase('This live class is over.'))
  return session
}

/** Stores a message, unless it is there already: then it gives that one. */
export const storeChat = (outer: RoomScope, sender: Caller, id: string, text: string) =>
  outer.writeInTurn(async (scope) => {
    const { sessionId } = scope
    const [stored] = await messageWithId(scope, sessionId, id)
    if (stored?.userId === sender.id) return toChatMessage(stored)
    if (stored)
      throw new ApiError('conflict', phrase('Another message has this id.'), { field: 'id' })

    const { muted, lastSeq } = await loadOpenSession(scope)
    const sentAt = scope.now()
    if (!mayModerate(sender)) {
      if (muted) throw new ApiError('forbidden', phrase('The teacher has muted the chat.'))
      // Counted from the stored messages, so that it holds across sockets and processes.
      const recent = await sentSince(scope, sender.id, sentAt - 60_000)
      if (recent.length >= STUDENT_MESSAGES_A_MINUTE) {
        throw new ApiError('rate_limited', phrase('You are sending too fast. Wait a minute.'))
      }
    }
    // The room's lock makes messages commit in the order of `seq`, so that no reader skips one.
    const seq = lastSeq + 1
    await setLastSeq(scope, sessionId, seq)
    await insertMessage(scope, { sessionId, seq, id, userId: sender.id, text, sentAt })
    announceRoomChange(scope, sessionId, 'chat')
    return undefined
  })
