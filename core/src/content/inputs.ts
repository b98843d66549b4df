import * as z from 'zod'
import { GivenInstant, Id, optionalText, requiredText, typedText } from '../common'
import { BlockType, ItemStatus, QuestionKind, Visibility } from './schemas'

export const CONTENT_LIMITS = {
  parts: 500,
  options: 26,
  keywords: 100,
  points: 1000,
  timeLimitMin: 1440,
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
  term: requiredText(200),
  weight: numberFrom(0, 1000).default(1),
})

export const QuestionInput = z
  .object({
    id: PartId.optional(),
    kind: QuestionKind,
    prompt: requiredText(10_000),
    options: listOf(requiredText(1000), CONTENT_LIMITS.options, 'options').default([]),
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
    if (options.length < 2) refuse('options', 'Give at least two options.')
    else if (correct.length === 0) refuse('correct', 'Mark the correct option.')
    else if (correct.some((index) => index < 0 || index >= options.length)) {
      refuse('correct', `Options are counted from 0 to ${options.length - 1}.`)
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
  html: typedText(200_000).nullish(),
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

const creationFields = {
  /** Chosen by the client, it makes the request safe to send twice. */
  id: z.uuid().optional(),
  title: sharedFields.title,
}

export const NewClass = ClassChange.omit({ revision: true }).extend(creationFields)
export type NewClass = z.infer<typeof NewClass>

export const NewTest = TestChange.omit({ revision: true }).extend(creationFields)
export type NewTest = z.infer<typeof NewTest>
