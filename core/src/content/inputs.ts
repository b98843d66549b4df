import * as z from 'zod'
import {
  CONTENT_LIMITS,
  GivenInstant,
  Id,
  listOf,
  mapOf,
  numberFrom,
  optionalText,
  requiredText,
  typedText,
} from '../common'
import { phrase, t, type Phrase } from '../messages'
import { PartId, QuestionInput, TopicName } from '../questions'
import { BlockType, EditMeaning, ItemStatus, Pin, Visibility } from './schemas'

export const DEFAULT_PASS_THRESHOLD = 60

const wholeNumberFrom = (least: number, most: number) =>
  numberFrom(least, most).int({ error: () => t('Enter a whole number.') })

export const BlockInput = z.object({
  id: PartId.optional(),
  type: BlockType,
  order: z.int().optional(),
  /** A draft's video or file block may still wait for its upload. */
  mediaUrl: optionalText(2000).nullish(),
  html: typedText(CONTENT_LIMITS.bytes).nullish(),
  questionId: Id.nullish(),
  pin: Pin.nullish(),
})
export type BlockInput = z.infer<typeof BlockInput>

const partsOf = <Part extends z.ZodType<{ id?: string }>>(
  part: Part,
  tooMany: (most: number) => Phrase,
  repeated: Phrase,
) =>
  listOf(part, CONTENT_LIMITS.parts, tooMany).superRefine((parts, context) => {
    const seen = new Set<string>()
    parts.forEach(({ id }, index) => {
      if (id === undefined) return
      if (seen.has(id))
        context.addIssue({ code: 'custom', path: [index, 'id'], message: t(repeated) })
      seen.add(id)
    })
  })

// No field here has a default: a change that leaves a field out must leave it alone.
const sharedFields = {
  title: requiredText(200),
  subject: optionalText(80),
  gradeLevel: optionalText(40),
  topics: listOf(TopicName, 1000, (most) => phrase('Use at most {most} topics.', { most })),
  questions: partsOf(
    QuestionInput,
    (most) => phrase('Use at most {most} questions.', { most }),
    phrase('Two questions have this id.'),
  ),
  passages: partsOf(
    z.object({ id: PartId, html: typedText(CONTENT_LIMITS.bytes) }),
    (most) => phrase('Use at most {most} passages.', { most }),
    phrase('Two passages have this id.'),
  ),
  dueAt: GivenInstant.nullable(),
  visibility: Visibility,
  groupIds: listOf(Id, 2000, (most) => phrase('Use at most {most} groups.', { most })),
  /** Hands it over, with its marking. */
  ownerId: Id,
  /** The revision that was edited. If the item has changed since, the change is refused. */
  revision: z.int(),
}

export const ClassChange = z
  .object({
    ...sharedFields,
    status: ItemStatus.exclude(['closed']),
    blocks: partsOf(
      BlockInput,
      (most) => phrase('Use at most {most} parts.', { most }),
      phrase('Two blocks have this id.'),
    ),
    /** By block id, what this change to its question or video is. Unsaid, new words or a new video are `new`. */
    edits: mapOf(Id, EditMeaning, CONTENT_LIMITS.parts, (most) =>
      phrase('Use at most {most} parts.', { most }),
    ),
  })
  .partial()
export type ClassChange = z.infer<typeof ClassChange>

export const TestChange = z
  .object({
    ...sharedFields,
    status: ItemStatus,
    timeLimitMin: wholeNumberFrom(1, CONTENT_LIMITS.timeLimitMin).nullable(),
    passThreshold: wholeNumberFrom(0, 100),
    shuffleQuestions: z.boolean(),
    shuffleOptions: z.boolean(),
    sealed: z.boolean(),
    freeForPractice: z.boolean(),
  })
  .partial()
export type TestChange = z.infer<typeof TestChange>

/** With `groupIds`, it asks only about those who would lose the item if it had just these groups. */
export const AffectedQuery = z.object({ groupIds: sharedFields.groupIds.optional() })

/** POST /groups/:id/copies */
export const GiveAgain = z.object({ itemId: Id, dueAt: sharedFields.dueAt.optional() })
export type GiveAgain = z.infer<typeof GiveAgain>

const creationFields = {
  /** Chosen by the client, it makes the request safe to send twice. */
  id: z.uuid().optional(),
  title: sharedFields.title,
}

export const NewClass = ClassChange.omit({ revision: true, edits: true }).extend(creationFields)
export type NewClass = z.infer<typeof NewClass>

export const NewTest = TestChange.omit({ revision: true, ownerId: true }).extend(creationFields)
export type NewTest = z.infer<typeof NewTest>
