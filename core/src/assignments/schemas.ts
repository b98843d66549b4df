import * as z from 'zod'
import { Id, Instant, PageQuery } from '../common'
import { ItemType, LibraryQuery, ownTerms, Renewals } from '../content'
import { t } from '../messages'
import { TopicName } from '../questions'
import { AttemptState } from '../work'

export const AssignmentReason = z.enum(['regular', 'remedial'])
export type AssignmentReason = z.infer<typeof AssignmentReason>

export const Assignment = z.object({
  id: Id,
  itemType: ItemType,
  itemId: Id,
  groupId: Id.nullable(),
  studentIds: z.array(Id),
  reason: AssignmentReason,
  sourceTestId: Id.nullable(),
  /** The weak topic that remedial work is meant to help with. */
  topic: z.string().nullable(),
  createdBy: Id,
  createdAt: Instant,
})
export type Assignment = z.infer<typeof Assignment>

const StudentIds = z.array(Id).max(20_000)

/** An assignment goes to one group, to students by name, or to both. */
export const NewAssignment = z.object({
  itemType: ItemType,
  itemId: Id,
  groupId: Id.nullish(),
  studentIds: StudentIds.optional(),
  reason: AssignmentReason.optional(),
  topic: TopicName.nullish(),
  sourceTestId: Id.nullish(),
})
export type NewAssignment = z.infer<typeof NewAssignment>

export const AssignmentChange = NewAssignment.partial()
export type AssignmentChange = z.infer<typeof AssignmentChange>

export const AssignmentQuery = PageQuery.extend({
  itemId: Id.optional(),
  groupId: Id.optional(),
  reason: AssignmentReason.optional(),
})

export const RemedialRequest = NewAssignment.omit({ groupId: true, reason: true }).extend({
  studentIds: StudentIds.min(1, { error: () => t('Choose at least one student.') }),
})
export type RemedialRequest = z.infer<typeof RemedialRequest>

export const RemedialReply = z.object({
  assigned: z.array(Id),
  /** Those who have the item or a copy of it already, or whose account is deactivated. */
  skipped: z.array(Id),
})
export type RemedialReply = z.infer<typeof RemedialReply>

export const RemedialChoicesQuery = LibraryQuery.extend({ topic: TopicName.optional() })
export type RemedialChoicesQuery = z.infer<typeof RemedialChoicesQuery>

/** POST /assignments/remedial/choices : the same, less whatever all of these students have. */
export const RemedialChoicesRequest = RemedialChoicesQuery.extend({
  studentIds: StudentIds.optional(),
})
export type RemedialChoicesRequest = z.infer<typeof RemedialChoicesRequest>

export const RecipientParams = z.object({ id: Id, studentId: Id })

export const HomeItem = z.object({
  itemType: ItemType,
  itemId: Id,
  title: z.string(),
  subject: z.string(),
  reason: AssignmentReason,
  remedialTopic: z.string().nullable(),
  revision: z.int(),
  dueAt: Instant.nullable(),
  timeLimitMin: z.int().nullable(),
  closed: z.boolean(),
  /** The ids of a class's blocks or of a test's questions, in order. */
  partIds: z.array(Id),
  completedBlockIds: z.array(Id),
  /** Tells a device which of its unsent work still counts. A stored Home may lack it. */
  renewals: Renewals.optional(),
  attemptState: AttemptState.nullable(),
  totalPercent: z.number().nullable(),
  /** What downloading its videos and files would fetch. */
  mediaBytes: z.int(),
  sealed: z.literal(true).optional(),
  /** Their teacher has let them off it. */
  excused: z.literal(true).optional(),
  ...ownTerms,
})
export type HomeItem = z.infer<typeof HomeItem>

export const HomeLiveSession = z.object({
  id: Id,
  title: z.string(),
  teacherName: z.string(),
  startAt: Instant,
  durationMin: z.int(),
  state: z.enum(['scheduled', 'live']),
  classId: Id.nullish(),
})
export type HomeLiveSession = z.infer<typeof HomeLiveSession>

export const Home = z.object({
  live: z.array(HomeLiveSession),
  todo: z.array(HomeItem),
  recommended: z.array(HomeItem),
  /** Only the work finished last, latest first. `GET /home/done` lists all of it. */
  done: z.array(HomeItem),
  doneCount: z.int(),
})
export type Home = z.infer<typeof Home>
