import type { MediaKind, MediaState, MediaVersion } from '@hybrid-school/core'
import type { Json } from '../../platform/db/columns'

/** One upload. Its content never changes: a new video is a new row. */
export interface MediaRow {
  id: string
  networkId: string
  ownerId: string | null
  kind: MediaKind
  state: MediaState
  filename: string
  contentType: string
  bytes: number
  /** When it was last uploaded to or left an item, which is when it may have been abandoned. */
  touchedAt: number
  /** For a student's photo of their work: the class or test that it answers. */
  workItemId: string | null
}

/** One stored version of an upload. */
export interface MediaFileRow {
  mediaId: string
  version: MediaVersion
  networkId: string
  storageKey: string
  name: string
  contentType: string
  bytes: number
  pieceHashes: Json<string[]>
}

/** Where an item shows an upload: in what students work on, only in a test's key, or no longer. */
export type ShownIn = 'content' | 'key' | 'earlier'

declare module '../../platform/db/tables' {
  interface Tables {
    media: MediaRow
    mediaFiles: MediaFileRow
    mediaLinks: { itemId: string; mediaId: string; networkId: string; shownIn: ShownIn }
  }
}
