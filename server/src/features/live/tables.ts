import type { LiveState, Participant, Question, QuickQuestionState } from '@hybrid-school/core'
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
  /** The student who has the floor, and the id of their turn, which names its stream. */
  speakerId?: string | null
  turnId?: string | null
  recording?: Flag
  /** The class that was made of its recording. It may have been deleted since. */
  recordedClassId?: string | null
}

export interface LiveQuestionRow {
  id: string
  networkId: string
  sessionId: string
  /** Counts a session's questions. Only the latest is in the room. */
  number: number
  /** As it was asked, whatever becomes of the class that it came from. */
  question: Json<Question>
  state: QuickQuestionState
  /** Its moment in the recording, if it was asked during one. */
  atSeconds: number | null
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
    liveAttendance: {
      sessionId: string
      studentId: string
      networkId: string
      presentMs: number
      countedUntil: number
    }
    liveQuestions: LiveQuestionRow
    liveAnswers: {
      questionId: string
      studentId: string
      networkId: string
      choice: Json<number[]>
      /** Of the question's points, from 0 to 1. */
      share: number
      answeredAt: number
    }
    /** A recording that is not yet a class. Each of its seconds is a file in the store. */
    liveRecordings: {
      sessionId: string
      networkId: string
      /** Who was recorded last, and gets the draft. */
      teacherId: string | null
      seconds: number
      hasScreen: Flag
    }
  }
}
