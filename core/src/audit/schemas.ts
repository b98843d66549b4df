import * as z from 'zod'
import { Id, Instant, optionalText, PageQuery, requiredText } from '../common'

/** Everything that is put on record, by the kind under which it is found. */
export const AUDIT_ACTIONS = {
  marks: [
    'marked',
    'regraded',
    'accepted',
    'declined',
    'setAside',
    'decisionUndone',
    'deadlineMoved',
    'reopened',
    'resubmitted',
    'retakeAllowed',
    'attemptRemoved',
    'progressRemoved',
    'paperMarked',
    'excused',
    'excusalEnded',
  ],
  keys: ['keyChanged', 'answersReleased'],
  deadlines: [
    'dueDateChanged',
    'timeLimitChanged',
    'testClosed',
    'testReopened',
    'extended',
    'extraTimeChanged',
    'allowanceChanged',
  ],
  people: [
    'personAdded',
    'roleChanged',
    'schoolChanged',
    'deactivated',
    'reactivated',
    'personDeleted',
    'personErased',
    'handedOver',
  ],
  enrolments: ['enrolled', 'unenrolled', 'rosterImported', 'yearEnded'],
} as const

export type AuditKind = keyof typeof AUDIT_ACTIONS
export type AuditAction = (typeof AUDIT_ACTIONS)[AuditKind][number]

/** How a thing stood before a change, or after it. Each action has its own few, and none is a name. */
export const AuditFacts = z
  .object({
    totalPercent: z.number().nullable(),
    scorePerQuestion: z.array(z.number().nullable()),
    questionNumber: z.int(),
    /** All that the question's score depends on, in the shape of its kind. */
    key: z.unknown(),
    /** Its right answers or keywords, as plain text. */
    keyInWords: z.array(z.string()),
    dueAt: Instant.nullable(),
    timeLimitMin: z.number().nullable(),
    extraTimeMin: z.number(),
    extraTimePercent: z.number(),
    role: z.string(),
    active: z.boolean(),
    schoolId: Id.nullable(),
    ownerId: Id,
  })
  .partial()
export type AuditFacts = z.infer<typeof AuditFacts>

/** An item of GET /history, and of GET /attempts/:id/history. */
export const AuditEntry = z.object({
  id: z.string(),
  at: Instant,
  /** Null for the command line, and for the server by itself. */
  actorId: Id.nullable(),
  action: z.enum(Object.values(AUDIT_ACTIONS).flat()),
  /** Whom it was done to. */
  userId: Id.nullable(),
  itemId: Id.nullable(),
  groupId: Id.nullable(),
  attemptId: Id.nullable(),
  before: AuditFacts,
  after: AuditFacts,
  /** Today's name of each person, item, group and school in it, by id. A deleted one has none. */
  names: z.record(z.string(), z.string()),
})
export type AuditEntry = z.infer<typeof AuditEntry>

export const AuditQuery = PageQuery.extend({
  kind: z.enum(Object.keys(AUDIT_ACTIONS) as AuditKind[]).optional(),
  /** What this person did, or had done to them. */
  userId: Id.optional(),
  /** Words of a person's, a group's or an item's name. */
  q: optionalText(200).optional(),
})
export type AuditQuery = z.infer<typeof AuditQuery>

/** POST /users/:id/erase : `confirm` is the person's name. */
export const ErasureRequest = z.object({ confirm: requiredText(1000) })

export const Erasure = z.object({ id: Id, erasedAt: Instant })
export type Erasure = z.infer<typeof Erasure>

export const MAX_ERASURES_ASKED = 500

/** POST /erasures/among : the people whose work a device holds, and in reply those who are erased. */
export const UserIds = z.object({ userIds: z.array(Id).max(MAX_ERASURES_ASKED) })
export type UserIds = z.infer<typeof UserIds>
