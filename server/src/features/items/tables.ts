import type {
  AssignmentReason,
  Block,
  ClassParts,
  ItemStatus,
  ItemType,
  Passage,
  Question,
  Renewals,
  Visibility,
} from '@hybrid-school/core'
import type { Flag, Json } from '../../platform/db/columns'
import type { NameColumns } from '../../platform/db/search'

/** A question as stored: its topic is one of the network's list. */
export type StoredQuestion = Question & { topicId: string | null }

/** A class or a test. */
export interface ItemRow {
  id: string
  networkId: string
  ownerId: string
  itemType: ItemType
  status: ItemStatus
  visibility: Visibility
  title: string
  subject: string
  gradeLevel: string
  search: string
  sourceId: string | null
  /** For a copy, the item with which its chain of copies began. Any link may have been deleted. */
  originId: string | null
  revision: number
  dueAt: number | null
  /** When its teacher closed or archived a test. */
  closedAt: number | null
  timeLimitMin: number | null
  passThreshold: number
  /** Null unless a test is sealed. Staff show it again and again, so it is not hashed. */
  startCode: string | null
  shuffleQuestions: Flag
  shuffleOptions: Flag
  /** Its owner lets practice be made from this test's questions while it is a draft. */
  freeForPractice: Flag
  answersReleasedAt: number | null
  mediaBytes: number
  createdAt: number
  updatedAt: number
  topics: Json<string[]>
  /** The ids of a class's blocks or a test's questions, so that lists need not read the content. */
  partIds: Json<string[]>
  questions: Json<StoredQuestion[]>
  blocks: Json<Block[]>
  renewals: Json<Renewals>
  passages: Json<Passage[]>
}

/** What one edit took from a class that students may have: the questions and passages as they were, and the blocks removed. */
interface EarlierPartsRow {
  classId: string
  /** The last revision that had them. */
  untilRevision: number
  networkId: string
  questions: Json<StoredQuestion[]>
  blocks: Json<ClassParts['blocks']>
  passages: Json<Passage[]>
}

/** An item reached a student's device, so work on it may be waiting there. */
export interface HandoutRow {
  studentId: string
  itemId: string
  networkId: string
  firstFetchedAt: number
  /** Of a class, the last that the student fetched. Null if they have only reported on it. */
  fetchedRevision: number | null
  /** Null unless the student holds a finished download. */
  downloadedAt: number | null
  /** It stays when the download is removed, since work done on it may still be on its way. */
  firstDownloadedAt: number | null
  /** The last moment at which the item is known to have been assigned. See unassigning.ts. */
  lastAssignedAt: number | null
}

declare module '../../platform/db/tables' {
  interface Tables {
    topics: NameColumns & { id: string; networkId: string; name: string }
    items: ItemRow
    itemTopics: { itemId: string; topicId: string; networkId: string }
    assignments: {
      id: string
      networkId: string
      itemId: string
      groupId: string | null
      reason: AssignmentReason
      sourceTestId: string | null
      topicId: string | null
      createdBy: string
      createdAt: number
    }
    assignmentStudents: { assignmentId: string; studentId: string; networkId: string }
    receipts: HandoutRow
    earlierParts: EarlierPartsRow
  }
}
