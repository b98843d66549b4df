import {
  ItemType,
  type Attempt,
  type ErrorReply,
  type Progress,
  type RecordedAnswer,
  type SyncEntry,
  type Test,
} from '@hybrid-school/core'
import * as z from 'zod'

/** The API's shapes are kept as they came. Checking them would lose work when one gains a field. */
const kept = <Shape>() => z.custom<Shape>((value) => typeof value === 'object' && value !== null)

const ItemRef = z.object({ itemType: ItemType, itemId: z.string(), title: z.string() })
export type ItemRef = z.infer<typeof ItemRef>

/** A write that the server has not confirmed. Its body never changes: a newer one replaces it. */
const Queued = z.object({
  entry: kept<SyncEntry>(),
  item: ItemRef,
  /** Its place in the queue. A counter, since the device's clock can be changed. */
  order: z.int(),
  queuedAt: z.number(),
  refusal: kept<ErrorReply>().optional(),
})
export type Queued = z.infer<typeof Queued>

/** What the server last said of the student's work on an item. */
const Acknowledgement = z.object({
  item: ItemRef,
  progress: kept<Progress>().optional(),
  attempt: kept<Attempt>().optional(),
  heardAt: z.number(),
  /** When work from this device last arrived; absent if all of it was done elsewhere. */
  sentAt: z.number().optional(),
})
export type Acknowledgement = z.infer<typeof Acknowledgement>

/** A test being taken on this device, with all that is needed to finish it offline. */
const Sitting = z.object({
  test: kept<Test>(),
  startedAt: z.number(),
  /** The last deadline of which the student had notice. */
  deadlineAt: z.number().nullable(),
  /** The teacher ended the test without notice. It waits, unsubmitted, in case that is undone. */
  stopped: z.boolean().optional(),
  timeUnverified: z.boolean(),
  /** Both are left out for the first attempt, until it is reopened. */
  attemptNumber: z.int().optional(),
  reopenings: z.int().optional(),
  /** Of a sealed test. It opens the pictures, and shows the server that the student was given it. */
  startCode: z.string().optional(),
})
export type Sitting = z.infer<typeof Sitting>

const Viewing = z.object({
  seconds: z.number(),
  played: z.array(z.tuple([z.number(), z.number()])),
})
export type Viewing = z.infer<typeof Viewing>

/** Where the student stopped in an item. It stays on the device. */
const Place = z.object({
  /** The block or question that was open. */
  partId: z.string().optional(),
  videos: z.record(z.string(), Viewing).optional(),
  /** When a test's answers last changed. */
  answeredAt: z.number().optional(),
  /** Answers that are not in the queue yet: unchecked practice, or an essay's newest letters. */
  drafts: z.array(kept<RecordedAnswer>()).optional(),
})
export type Place = z.infer<typeof Place>

/** The queue is keyed by entry id, and the other shelves by item id. */
export const SHELVES = {
  queue: Queued,
  acknowledged: Acknowledgement,
  sitting: Sitting,
  place: Place,
}
export type Shelf = keyof typeof SHELVES

export type WorkRecords = { [Name in Shelf]: Record<string, z.infer<(typeof SHELVES)[Name]>> }

/** New values by shelf and key. Null removes one. */
export type Changes = { [Name in Shelf]?: Record<string, WorkRecords[Name][string] | null> }

export const testRef = (test: Pick<Test, 'id' | 'title'>): ItemRef => ({
  itemType: 'test',
  itemId: test.id,
  title: test.title,
})

export const classRef = (lesson: { id: string; title: string }): ItemRef => ({
  itemType: 'class',
  itemId: lesson.id,
  title: lesson.title,
})

/** Works out changes from the newest records, when its turn comes. */
export type Plan = (records: WorkRecords) => Changes
