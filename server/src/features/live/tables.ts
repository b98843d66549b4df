import type { LiveState, Participant } from '@hybrid-school/core'
import type { Flag, Json } from '../../platform/db/columns'

export interface LiveSessionRow {
  id: string
  networkId: string
  groupId: string
  teacherId: string
  classId: string | null
  title: string
  startAt: number
  durationMin: number
  /** When it ends by itself, or when it was ended or cancelled. */
  endsAt: number
  state: LiveState
  muted: Flag
  /** The `seq` of its latest chat message. */
  lastSeq: number
}

export type Attendee = Omit<Participant, 'handRaisedAt'>

declare module '../../platform/db/tables' {
  interface Tables {
    liveSessions: LiveSessionRow
    chatMessages: {
      sessionId: string
      seq: number
      id: string
      networkId: string
      userId: string
      text: string
      sentAt: number
    }
    /** Who is in a room through one server process. The row lapses unless that process renews it. */
    roomPresence: {
      sessionId: string
      holderId: string
      networkId: string
      attendees: Json<Attendee[]>
      expiresAt: number
    }
    raisedHands: { sessionId: string; userId: string; networkId: string; raisedAt: number }
  }
}
