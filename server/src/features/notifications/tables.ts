import type { ItemType, NotificationKind } from '@hybrid-school/core'

export interface NotificationRow {
  id: string
  networkId: string
  kind: NotificationKind
  title: string
  sessionId: string | null
  itemId: string | null
  itemType: ItemType | null
  at: number | null
  createdAt: number
}

/** A notification is stored once, and addressed to groups, so its cost is not per student. */
declare module '../../platform/db/tables' {
  interface Tables {
    notifications: NotificationRow
    /** `targetId` is the id of a group, standing for its students, or of one student. */
    notificationTargets: { targetId: string; notificationId: string; networkId: string }
    notificationReads: { userId: string; notificationId: string; networkId: string }
  }
}
