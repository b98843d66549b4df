import * as z from 'zod'
import { GivenInstant, Id, optionalText, requiredText, typedText } from '../common'
import { BlockType, ItemStatus, QuestionKind, Visibility } from './schemas'

export const CONTENT_LIMITS = {
  parts: 500,
  options: 26,
  keywords: 100,
  points: 1000,
  timeLimitMin: 1440,
  /** Of one text block. Markup does not count, since cleaning a text can add to it. */
  textCharacters: 200_000,
  /** Of an item's content as JSON. With its groups and title, it still fits in one request. */
  bytes: 2 * 1024 * 1024 - 80 * 1024,
}

export const DEFAULT_PASS_THRESHOLD = 60

const listOf = <Item extends z.ZodType>(item: Item, most: number, plural: string) =>
  z.array(item).max(most, `Use at most ${most} ${plural}.`)

const numberFrom = (least: number, most: number) => {
  const error = `Enter a number from ${least} to ${most}.`
  return z.number(error).min(least, error).max(most, error)
}

const wholeNumberFrom = (least: number, most: number) =>
  numberFrom(least, most).int('Enter a whole number.')

export const TopicName = optionalText(100)

/** Scores are kept in objects under these ids, where `constructor` and its like are already taken. */
const PartId = Id.refine((id) => !(id in {}), 'Choose another id, such as a UUID.')

const KeywordInput = z.object({
  term: optionalText(200),
  weight: numberFrom(0, 1000).default(1),
})

/** A draft's question may be unfinished: `unfinishedFields` says what publishing needs. */
export const QuestionInput = z
  .object({
    id: PartId.optional(),
    kind: QuestionKind,
    prompt: optionalText(10_000).default(''),
    options: listOf(optionalText(1000), CONTENT_LIMITS.options, 'options').default([]),
    correct: listOf(z.int(), CONTENT_LIMITS.options, 'correct options').default([]),
    points: numberFrom(0.01, CONTENT_LIMITS.points).default(1),
    topic: TopicName.nullish(),
    keywords: listOf(KeywordInput, CONTENT_LIMITS.keywords, 'keywords').default([]),
    modelAnswer: optionalText(20_000).nullish(),
  })
  .superRefine(({ kind, options, correct }, context) => {
    if (kind === 'essay') return
    const refuse = (field: string, message: string) =>
      context.addIssue({ code: 'custom', path: [field], message })
    if (correct.some((index) => index < 0 || index >= options.length)) {
      if (options.length === 0) refuse('options', 'Give the options that the key names.')
      else refuse('correct', `Options are counted from 0 to ${options.length - 1}.`)
    } else if (kind === 'single' && new Set(correct).size > 1) {
      refuse('correct', 'A single-choice question has one correct option.')
    }
  })
export type QuestionInput = z.infer<typeof QuestionInput>

export const BlockInput = z.object({
  id: PartId.optional(),
  type: BlockType,
  order: z.int().optional(),
  /** A draft's video or file block may still wait for its upload. */
  mediaUrl: optionalText(2000).nullish(),
  html: typedText(CONTENT_LIMITS.bytes).nullish(),
  questionId: Id.nullish(),
})
export type BlockInput = z.infer<typeof BlockInput>

const partsOf = <Part extends z.ZodType<{ id?: string }>>(part: Part, plural: string) =>
  listOf(part, CONTENT_LIMITS.parts, plural).superRefine((parts, context) => {
    const seen = new Set<string>()
    parts.forEach(({ id }, index) => {
      if (id === undefined) return
      const message = `Two ${plural} have this id.`
      if (seen.has(id)) context.addIssue({ code: 'custom', path: [index, 'id'], message })
      seen.add(id)
    })
  })

// No field here has a default: a change that leaves a field out must leave it alone.
const sharedFields = {
  title: requiredText(200),
  subject: optionalText(80),
  gradeLevel: optionalText(40),
  topics: listOf(TopicName, 1000, 'topics'),
  questions: partsOf(QuestionInput, 'questions'),
  dueAt: GivenInstant.nullable(),
  visibility: Visibility,
  groupIds: listOf(Id, 2000, 'groups'),
  /** The revision that was edited. If the item has changed since, the change is refused. */
  revision: z.int(),
}

export const ClassChange = z
  .object({
    ...sharedFields,
    status: ItemStatus.exclude(['closed']),
    blocks: partsOf(BlockInput, 'blocks'),
  })
  .partial()
export type ClassChange = z.infer<typeof ClassChange>

export const TestChange = z
  .object({
    ...sharedFields,
    status: ItemStatus,
    timeLimitMin: wholeNumberFrom(1, CONTENT_LIMITS.timeLimitMin).nullable(),
    passThreshold: wholeNumberFrom(0, 100),
  })
  .partial()
export type TestChange = z.infer<typeof TestChange>

/** With `groupIds`, it asks only about those who would lose the item if it had just these groups. */
export const AffectedQuery = z.object({ groupIds: sharedFields.groupIds.optional() })

const creationFields = {
  /** Chosen by the client, it makes the request safe to send twice. */
  id: z.uuid().optional(),
  title: sharedFields.title,
}

export const NewClass = ClassChange.omit({ revision: true }).extend(creationFields)
export type NewClass = z.infer<typeof NewClass>

export const NewTest = TestChange.omit({ revision: true }).extend(creationFields)
export type NewTest = z.infer<typeof NewTest>
