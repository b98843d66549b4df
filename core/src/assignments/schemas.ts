import * as z from 'zod'
import { Id, Instant, optionalText } from '../common'
import { ItemType } from '../content'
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

export const RemedialRequest = z.object({
  itemType: ItemType,
  itemId: Id,
  studentIds: z.array(Id).min(1, 'Choose at least one student.').max(20_000),
  topic: optionalText(100).optional(),
  sourceTestId: Id.optional(),
})
export type RemedialRequest = z.infer<typeof RemedialRequest>

export const RemedialReply = z.object({ assigned: z.array(Id), skipped: z.array(Id) })
export type RemedialReply = z.infer<typeof RemedialReply>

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
  attemptState: AttemptState.nullable(),
  totalPercent: z.number().nullable(),
  /** What downloading its videos and files would fetch. */
  mediaBytes: z.int(),
})
export type HomeItem = z.infer<typeof HomeItem>

export const HomeLiveSession = z.object({
  id: Id,
  title: z.string(),
  teacherName: z.string(),
  startAt: Instant,
  durationMin: z.int(),
  state: z.enum(['scheduled', 'live']),
})
export type HomeLiveSession = z.infer<typeof HomeLiveSession>

export const Home = z.object({
  live: z.array(HomeLiveSession),
  todo: z.array(HomeItem),
  recommended: z.array(HomeItem),
  done: z.array(HomeItem),
})
export type Home = z.infer<typeof Home>
