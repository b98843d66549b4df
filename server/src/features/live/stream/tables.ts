import type { ClipQuery } from '@hybrid-school/core'
import type { Json } from '../../../platform/db/columns'

export interface StoredClip extends ClipQuery {
  /** Counts a session's clips from 0. */
  number: number
  receivedAt: number
}

export interface StreamRow {
  /** For a student's voice, the id of their turn. */
  sessionId: string
  networkId: string
  /** The latest few, oldest first. */
  clips: Json<StoredClip[]>
  lastClipAt: number
  /** The number of the first clip that no encoder has played. */
  nextClip: number
  /** Names one run of an encoder, and so one playlist. */
  encoderId: string | null
  /** Each segment renews the encoder's claim. Once it lapses, any process may start another. */
  heldUntil: number
  /** How many segments this encoder has stored. */
  segments: number
}

declare module '../../../platform/db/tables' {
  interface Tables {
    liveStreams: StreamRow
  }
}
