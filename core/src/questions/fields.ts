import * as z from 'zod'
import {
  absentIfNull,
  CONTENT_LIMITS,
  Id,
  listOf,
  numberFrom,
  optionalText,
  typedText,
} from '../common'
import { phrase, t } from '../messages'
import { TextFormat } from '../rich'
import { Keyword } from '../text'

export const TopicName = optionalText(100)

/** Scores are kept in objects under these ids, where `constructor` and its like are already taken. */
export const PartId = Id.refine((id) => !(id in {}), {
  error: () => t('Choose another id, such as a UUID.'),
})

/** What a student put in one gap of a text. */
export const GapAnswer = z.object({
  choice: z.array(z.int().min(0)).max(100).optional(),
  text: typedText(200_000).optional(),
})
export type GapAnswer = z.infer<typeof GapAnswer>

export const MAX_PHOTOS = 6

/** What a student gave. Each kind reads the fields that it needs. */
export const Answer = z.object({
  questionId: Id,
  /** Options, counted from 0 in their stored order. -1 is a stem that was matched with none. */
  choice: z.array(z.int().min(-1)).max(100).optional(),
  /** As HTML or plain text. The limit that students meet counts visible characters. */
  text: GapAnswer.shape.text,
  gaps: z.array(GapAnswer).max(CONTENT_LIMITS.gaps).optional(),
  /** Of an essay's handwritten pages: the ids of the student's own uploads. */
  photos: z.array(Id).max(MAX_PHOTOS).optional(),
})
export type Answer = z.infer<typeof Answer>

// The API promises these fields on every question, so a kind leaves empty those that it does not use.
const SharedQuestion = z.object({
  id: Id,
  kind: z.string(),
  prompt: z.string(),
  options: z.array(z.string()),
  correct: z.array(z.int()),
  points: z.number(),
  topic: z.string(),
  keywords: z.array(Keyword),
  modelAnswer: z.string().nullable(),
  // The rest are left out where they are not used.
  /** Of its prompt, options, explanation and feedback. Left out, it is `text`. */
  format: TextFormat.optional(),
  explanation: z.string().optional(),
  /** In the order of the options: what a student who chose each is told. */
  optionFeedback: z.array(z.string()).optional(),
  passageId: Id.optional(),
  /** For a copy, names the question with which its chain of copies began. */
  origin: z.string().optional(),
})
export type SharedQuestion = z.infer<typeof SharedQuestion>

export const emptyFields = () => ({ options: [], correct: [], keywords: [], modelAnswer: null })

const SharedShown = SharedQuestion.partial({ correct: true, keywords: true, modelAnswer: true })

const KeywordInput = z.object({
  term: optionalText(200),
  weight: numberFrom(0, 1000).default(1),
  alternatives: absentIfNull(
    listOf(optionalText(200), CONTENT_LIMITS.alternatives, (most) =>
      phrase('Give a keyword at most {most} alternatives.', { most }),
    ),
  ),
})

/** An option, a stem or an option's feedback. In HTML, its formulae and pictures count too. */
const OptionText = optionalText(5000)

export const OptionsInput = listOf(OptionText, CONTENT_LIMITS.options, (most) =>
  phrase('Use at most {most} options.', { most }),
).default([])

const SharedInput = z.object({
  id: PartId.optional(),
  kind: z.string(),
  prompt: optionalText(50_000).default(''),
  options: OptionsInput,
  correct: listOf(z.int(), CONTENT_LIMITS.options, (most) =>
    phrase('Use at most {most} correct options.', { most }),
  ).default([]),
  points: numberFrom(0.01, CONTENT_LIMITS.points).default(1),
  topic: TopicName.nullish(),
  keywords: listOf(KeywordInput, CONTENT_LIMITS.keywords, (most) =>
    phrase('Use at most {most} keywords.', { most }),
  ).default([]),
  modelAnswer: optionalText(20_000).nullish(),
  format: TextFormat.nullish(),
  explanation: optionalText(50_000).nullish(),
  optionFeedback: OptionsInput.unwrap().nullish(),
  passageId: Id.nullish(),
  origin: optionalText(200).nullish(),
})

/** A kind's three schemas, with the shared fields. One that has more fields extends each of them. */
export function schemasOf<Name extends string>(name: Name) {
  const kind = z.literal(name)
  return {
    Whole: SharedQuestion.extend({ kind }),
    /** With its key optional. */
    Shown: SharedShown.extend({ kind }),
    /** As a teacher sends it. A draft's may be unfinished, so its own fields need defaults. */
    Input: SharedInput.extend({ kind }),
  }
}
