import {
  compareText,
  type ChatMessage,
  type Floor,
  type Participant,
  type QuickAnswer,
  type QuickQuestion,
} from '@hybrid-school/core'
import type { SocketEvent } from '../../../api/socket'

/** A message of ours that the server has not echoed. */
export interface UnsentMessage {
  id: string
  text: string
  /** Why the server refused it. Without one, it goes as soon as we are in the room. */
  refusal?: string
}

export interface Room {
  link: 'joining' | 'joined' | 'reconnecting'
  /** Why we may not be in the room. */
  refusal?: string
  muted: boolean
  floor?: Floor
  recording?: boolean
  asked?: QuickQuestion
  /** Our latest answer that the server holds. */
  answer?: QuickAnswer
  participants: ReadonlyMap<string, Participant>
  /** Newest first. */
  messages: ChatMessage[]
  unsent: UnsentMessage[]
}

export const EMPTY_ROOM: Room = {
  link: 'joining',
  muted: false,
  participants: new Map(),
  messages: [],
  unsent: [],
}

function withMessages(room: Room, arrived: ChatMessage[]): Room {
  const ids = new Set(arrived.map(({ id }) => id))
  const messages = [...arrived, ...room.messages.filter(({ id }) => !ids.has(id))]
  return {
    ...room,
    messages: messages.sort((a, b) => b.seq - a.seq),
    unsent: room.unsent.filter(({ id }) => !ids.has(id)),
  }
}

export function applyEvent(room: Room, event: SocketEvent): Room {
  switch (event.type) {
    case 'disconnected':
      return { ...room, link: 'reconnecting' }
    case 'state': {
      const { muted, floor, recording } = event
      return { ...room, link: 'joined', refusal: undefined, muted, floor, recording }
    }
    case 'question':
      return { ...room, asked: event.state === 'closed' ? undefined : event }
    case 'answered':
      return { ...room, answer: event }
    case 'chat':
      return withMessages(room, event.messages)
    case 'participants': {
      const participants = new Map(event.complete ? [] : room.participants)
      for (const userId of event.left) participants.delete(userId)
      for (const person of event.participants) participants.set(person.userId, person)
      // On joining, a question that is still in the room is sent next.
      return { ...room, participants, asked: event.complete ? undefined : room.asked }
    }
    case 'hand': {
      const person = room.participants.get(event.userId)
      if (!person) return room
      const changed = { ...person, handRaisedAt: event.raisedAt }
      return { ...room, participants: new Map(room.participants).set(event.userId, changed) }
    }
    case 'error': {
      if (event.event === 'join') return { ...room, refusal: event.message }
      const unsent = room.unsent.map((message) =>
        message.id === event.id ? { ...message, refusal: event.message } : message,
      )
      return { ...room, unsent }
    }
    default:
      return room
  }
}

/** Hands in the order that they went up. */
export const raisedHands = (participants: Room['participants']) =>
  [...participants.values()]
    .filter(({ handRaisedAt }) => handRaisedAt)
    .sort((a, b) => Date.parse(a.handRaisedAt ?? '') - Date.parse(b.handRaisedAt ?? ''))

/** Raised hands, then staff, then students by name. */
export function listParticipants(participants: Room['participants']): Participant[] {
  const others = [...participants.values()]
    .filter(({ handRaisedAt }) => !handRaisedAt)
    .sort(
      (a, b) => Number(b.isStaff) - Number(a.isStaff) || compareText(a.displayName, b.displayName),
    )
  return [...raisedHands(participants), ...others]
}
