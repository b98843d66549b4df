import * as z from 'zod'
import { absentIfNull, DAY_MS, GivenInstant, Id, Instant, optionalText } from '../common'
import { ItemType } from '../content'
import { Answer } from '../questions'
import { Receipt, RestoreId } from '../work'
import { Wording } from './wording'

/** How long a device keeps what the server has acknowledged. */
export const RECEIPTS_KEPT_MS = 60 * DAY_MS

export const MAX_RETURNED_AT_ONCE = 20

/** No request can hold more, so the limit turns away no work that could have come back. */
const MAX_RECEIPT_LENGTH = 2 * 1024 * 1024

export const RestoreNews = z.object({
  restoreId: RestoreId,
  /** Work acknowledged from then on may be missing. Null if there has been no restore. */
  since: Instant.nullable(),
})
export type RestoreNews = z.infer<typeof RestoreNews>

const Wordings = z.array(Wording).max(1000)

export const ReturnedWork = z.object({
  works: z
    .array(z.object({ receipt: Receipt.max(MAX_RECEIPT_LENGTH), wordings: Wordings }))
    .max(MAX_RETURNED_AT_ONCE),
})
export type ReturnedWork = z.infer<typeof ReturnedWork>

/** `unneeded`: the server has it. `invalid`: the receipt is damaged, or another server's. */
export const ReturnOutcome = z.enum(['restored', 'keptAside', 'unneeded', 'invalid'])
export type ReturnOutcome = z.infer<typeof ReturnOutcome>

export const ReturnReply = z.object({ outcomes: z.array(ReturnOutcome) })
export type ReturnReply = z.infer<typeof ReturnReply>

/** Work that was still on its way when the server was restored, and that it can no longer place. */
export const OfferedWork = z.object({
  deviceId: Id,
  itemType: ItemType,
  itemId: Id,
  title: optionalText(1000),
  /** Whether a sync refused it. Otherwise it is practice, shown before it is sent. */
  refused: z.boolean(),
  attemptNumber: absentIfNull(z.int().min(1).max(10_000)),
  revision: absentIfNull(z.int().min(0)),
  startedAt: absentIfNull(GivenInstant),
  finishedAt: absentIfNull(GivenInstant),
  answers: z.array(Answer).max(500),
  wordings: Wordings,
})
export type OfferedWork = z.infer<typeof OfferedWork>

/** The questions whose answers were kept aside, or null if the work was not kept. */
export const OfferReply = z.object({ kept: z.array(Id).nullable() })
export type OfferReply = z.infer<typeof OfferReply>

/** Work that came back to a database without its item, its questions or its student. */
export const RecoveredWork = z.object({
  id: Id,
  studentId: Id,
  studentName: z.string(),
  itemType: ItemType,
  itemId: Id,
  title: z.string(),
  /** Whether the server had acknowledged all of it. Otherwise there is only the device's word. */
  signed: z.boolean(),
  keptAt: Instant,
  finishedAt: Instant.nullable(),
  /** The mark that a test was given, or how much of a class was done. */
  percent: z.number().nullable(),
  answers: z.array(z.object({ questionId: Id, prompt: z.string().nullable(), answer: z.string() })),
})
export type RecoveredWork = z.infer<typeof RecoveredWork>

/** The last restore, and what has come back to one network since. Pieces are by student and item. */
export const RestoreReport = z.object({
  backupAt: Instant,
  restoredAt: Instant,
  restored: z.int(),
  keptAside: z.int(),
  devices: z.int(),
})
export type RestoreReport = z.infer<typeof RestoreReport>
