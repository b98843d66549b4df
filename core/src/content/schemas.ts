import * as z from 'zod'
import { Id, Instant, numberFrom, optionalText, PageQuery } from '../common'
import { Question, ShownQuestion } from '../questions'
import { Formulae } from '../rich'

/** A class and a test are both *items*: content that is owned, shared, published and assigned. */
export const ItemType = z.enum(['class', 'test'])
export type ItemType = z.infer<typeof ItemType>

export const Visibility = z.enum(['private', 'shared'])
export type Visibility = z.infer<typeof Visibility>

export const ItemStatus = z.enum(['draft', 'published', 'closed', 'archived'])
export type ItemStatus = z.infer<typeof ItemStatus>

export const BlockType = z.enum(['video', 'text', 'question', 'file'])
export type BlockType = z.infer<typeof BlockType>

/** The moment of a video block at which a question block is asked. */
export const Pin = z.object({ blockId: Id, atSeconds: numberFrom(0, 24 * 60 * 60) })
export type Pin = z.infer<typeof Pin>

export const Block = z.object({
  id: Id,
  type: BlockType,
  order: z.int(),
  mediaUrl: z.string().nullable(),
  html: z.string().nullable(),
  questionId: Id.nullable(),
  pin: Pin.optional(),
})
export type Block = z.infer<typeof Block>

/** A text that several questions share. Each names it by `passageId`. */
export const Passage = z.object({ id: Id, html: z.string() })
export type Passage = z.infer<typeof Passage>

/** After a small `fix`, answers and progress stand. A `new` question or video is to do again. */
export const EditMeaning = z.enum(['fix', 'new'])
export type EditMeaning = z.infer<typeof EditMeaning>

/** By block or question id, the revision at which it was last made new. Earlier work on it does not count. */
export const Renewals = z.record(z.string(), z.int())
export type Renewals = z.infer<typeof Renewals>

const itemFields = {
  id: Id,
  ownerId: Id,
  networkId: Id,
  title: z.string(),
  subject: z.string(),
  gradeLevel: z.string(),
  topics: z.array(z.string()),
  visibility: Visibility,
  status: ItemStatus,
  dueAt: Instant.nullable(),
  groupIds: z.array(Id),
  /** Rises with every edit. */
  revision: z.int(),
  updatedAt: Instant,
}

export const Class = z.object({
  ...itemFields,
  sourceClassId: Id.nullable(),
  /** The drawings of the formulae in its texts, if it has any. */
  formulae: Formulae.optional(),
  blocks: z.array(Block),
  /** Practice questions keep their keys, so that feedback is instant offline. */
  questions: z.array(Question),
  /** A stored class may lack it. */
  renewals: Renewals.optional(),
  /** For a student's device, to read its answers by: what `questions` were before, oldest first. */
  earlierQuestions: z.array(z.object({ untilRevision: z.int(), question: Question })).optional(),
  /** A copy that a device has kept may lack it. */
  passages: z.array(Passage).optional(),
})
export type Class = z.infer<typeof Class>

/** What a student is told of a test that differs for them. Each is left out where it does not. */
export const ownTerms = {
  /** The dates and time limit given with it are their own, and longer than everyone else's. */
  extended: z.literal(true).optional(),
  /** Of the attempt that they are on, or may start, if that is not the first. */
  attemptNumber: z.int().optional(),
}

export const Test = z.object({
  ...itemFields,
  sourceTestId: Id.nullable(),
  formulae: Formulae.optional(),
  /** Empty for a student who has not started a timed or sealed test. */
  questions: z.array(ShownQuestion),
  /** As secret as the questions. A copy that a device has kept may lack these three. */
  passages: z.array(Passage).optional(),
  shuffleQuestions: z.boolean().optional(),
  shuffleOptions: z.boolean().optional(),
  /** It is downloaded encrypted, and started with a code that the teacher shows in the room. */
  sealed: z.boolean().optional(),
  /** For staff alone. */
  startCode: z.string().optional(),
  /** For staff: while it is a draft, its questions may be sent as practice, with their keys. */
  freeForPractice: z.boolean().optional(),
  /** For students: a sealed test's `SealedContent`, encrypted, in base64. */
  sealedContent: z.string().optional(),
  questionCount: z.int(),
  timeLimitMin: z.int().nullable(),
  passThreshold: z.int(),
  /** When its teacher closed it, which can be before `dueAt`. */
  closedAt: Instant.nullable(),
  answersReleasedAt: Instant.nullable(),
  ...ownTerms,
})
export type Test = z.infer<typeof Test>

/** An item as lists show it, without its content. */
export const ItemSummary = z.object({
  ...itemFields,
  itemType: ItemType,
  ownerName: z.string(),
  /** How many blocks a class has, or how many questions a test has. */
  partCount: z.int(),
})
export type ItemSummary = z.infer<typeof ItemSummary>

export const ItemListQuery = PageQuery.extend({
  /** For its teachers: what was given to this group, whoever owns it. */
  groupId: Id.optional(),
  q: optionalText(200).optional(),
  /** Without one, all but the archived. */
  status: ItemStatus.optional(),
})
export type ItemListQuery = z.infer<typeof ItemListQuery>

/** An item that reached a student is archived, not deleted. */
export const Removal = z.object({ id: Id, status: z.enum(['deleted', 'archived']) })
export type Removal = z.infer<typeof Removal>

/** Whose work would end if an item were closed, removed or taken from groups. Each counts once. */
export const AffectedStudents = z.object({
  /** Sitting the test, or part-way through the class. */
  working: z.int(),
  /** Have it on a device, and have sent no work. */
  opened: z.int(),
  finished: z.int(),
  /** The first few of those who are working, among the students whom the caller may see by name. */
  names: z.array(z.string()),
  /** How many of this year's groups would keep it though `groupIds` leaves them out, if any would. */
  otherGroups: z.int().optional(),
})
export type AffectedStudents = z.infer<typeof AffectedStudents>

export const Topic = z.object({ id: Id, name: z.string() })
export type Topic = z.infer<typeof Topic>

/** Who may still hold answers on a phone: what a teacher sees before releasing a test's key. */
export const UnsyncedStudents = z.object({
  total: z.int(),
  /** Those of them whom the caller may see by name. */
  students: z.array(
    z.object({
      id: Id,
      displayName: z.string(),
      started: z.boolean(),
      lastSyncAt: Instant.nullable(),
    }),
  ),
  /** Who can still work on it by a teacher's leave, which the release would end. */
  open: z.object({
    total: z.int(),
    students: z.array(
      z.object({
        id: Id,
        displayName: z.string(),
        given: z.enum(['extension', 'reopening', 'retake']),
      }),
    ),
  }),
})
export type UnsyncedStudents = z.infer<typeof UnsyncedStudents>
