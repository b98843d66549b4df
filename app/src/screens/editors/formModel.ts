import {
  BlockInput,
  DEFAULT_PASS_THRESHOLD,
  emptyFields,
  essayPlainText,
  formatMoment,
  formatNumber,
  inSimplestFormat,
  NewTest,
  parseMoment,
  phrase,
  QuestionInput,
  readableText,
  refusing,
  rulesOf,
  t,
  TopicName,
  unfinishedFields,
  type BlockType,
  type ItemStatus,
  type ItemType,
  type Phrase,
  type Question,
  type QuestionKind,
  type ShownQuestion,
} from '@hybrid-school/core'
import * as z from 'zod'
import type { Item, ItemChange } from '../../api/items'
import { editorOf } from '../../questions/editing/editorOf'
import { toNumber } from '../../questions/editing/kind'
import { asHtml, ItemValues, PartValues, QuestionValues } from './itemValues'

export { ItemValues, PartValues, QuestionValues }

/** The fields that this kind finds among `values`, with blanks for the rest. */
export const typedFor = (kind: QuestionKind, values = {}) => editorOf({ kind }).Typed.parse(values)

function toQuestionValues(stored: ShownQuestion): QuestionValues {
  const question = asHtml(stored)
  const { id, kind, format, prompt, points, topic, explanation, passageId } = question
  const shared = {
    id,
    kind,
    format,
    prompt,
    points: formatNumber(points),
    topic,
    explanation,
    passageId,
  }
  return { ...shared, origin: question.origin, ...editorOf(question).toTyped(question) }
}

export const toQuestionPart = (question: ShownQuestion): PartValues => ({
  ...newBlock(question.id, 'question'),
  question: toQuestionValues(question),
})

function toParts(item: Item): PartValues[] {
  if (!('blocks' in item)) return item.questions.map(toQuestionPart)
  const questions = new Map(
    item.questions.map((question) => [question.id, toQuestionValues(question)]),
  )
  return item.blocks.map(({ id, type, html, mediaUrl, questionId, pin }) => ({
    pin: pin && { blockId: pin.blockId, moment: formatMoment(pin.atSeconds) },
    id,
    type,
    html: html ?? '',
    mediaUrl,
    question: questions.get(questionId ?? '') ?? null,
  }))
}

export function toValues(item: Item | undefined): ItemValues {
  const test = item && 'passThreshold' in item ? item : undefined
  return {
    title: item?.title ?? '',
    subject: item?.subject ?? '',
    gradeLevel: item?.gradeLevel ?? '',
    topics: item?.topics ?? [],
    newTopic: '',
    visibility: item?.visibility ?? 'private',
    dueAt: item?.dueAt ?? null,
    groupIds: item?.groupIds ?? [],
    timeLimitMin: String(test?.timeLimitMin ?? ''),
    passThreshold: formatNumber(test?.passThreshold ?? DEFAULT_PASS_THRESHOLD),
    sealed: test?.sealed ?? false,
    freeForPractice: test?.freeForPractice ?? false,
    shuffleQuestions: test?.shuffleQuestions ?? false,
    shuffleOptions: item ? (test?.shuffleOptions ?? false) : true,
    parts: item ? toParts(item) : [],
    passages: item?.passages ?? [],
  }
}

export const newBlock = (id: string, type: BlockType): PartValues => ({
  id,
  type,
  html: '',
  mediaUrl: null,
  question: null,
})

/** It starts on the topic and passage of the one before, since most tests stay on one. */
export function newQuestion(
  id: string,
  kind: QuestionKind,
  before: PartValues[],
  typed = {},
): PartValues {
  const { topic = '', passageId } = before.filter(({ question }) => question).at(-1)?.question ?? {}
  const shared = { id, kind, format: 'html' as const, prompt: '', points: '1', topic, passageId }
  return { ...newBlock(id, 'question'), question: { ...shared, ...typedFor(kind, typed) } }
}

export function moved<Entry>(list: Entry[], from: number, to: number) {
  const result = [...list]
  result.splice(to, 0, ...result.splice(from, 1))
  return result
}

/** What was typed for another kind of question stays in the form, and is left out of the request. */
function toQuestion(values: QuestionValues) {
  const { id, kind, prompt, points, topic, explanation, passageId } = values
  const shared = { id, kind, prompt, points: toNumber(points), topic, explanation, passageId }
  const own = editorOf(values).fromTyped(typedFor(kind, values))
  return inSimplestFormat({
    ...emptyFields(),
    ...shared,
    origin: values.origin,
    ...own,
  } as Question)
}

/** So that one bad number does not hide the question's other problems. */
const DESPITE_OTHER_PROBLEMS = { when: () => true }

const checkedQuestion = (mustBeFinished: boolean, standing: ShownQuestion[]) =>
  QuestionInput.superRefine(
    refusing((question) => [
      ...(rulesOf(question).editorProblems?.(
        question,
        standing.find(({ id }) => id === question.id),
      ) ?? []),
      ...(mustBeFinished ? unfinishedFields(question) : []),
    ]),
    DESPITE_OTHER_PROBLEMS,
  )

const CheckedPin = z
  .object({
    blockId: z.string(),
    moment: z
      .string()
      .transform(parseMoment)
      .pipe(z.number({ error: () => t('Enter minutes and seconds, such as 1:30.') })),
  })
  .transform(({ blockId, moment }) => ({ blockId, atSeconds: moment }))

const partsWith = (question: typeof QuestionInput) =>
  z.array(
    PartValues.extend({
      pin: CheckedPin.nullish(),
      html: BlockInput.shape.html.unwrap().unwrap(),
      question: QuestionValues.transform((values): z.input<typeof question> => toQuestion(values))
        .pipe(question)
        .nullable(),
    }),
  )

const rules = NewTest.required().shape

/** The server's own rules, laid over the form's fields so that each problem lands beside its field. */
const CheckedFields = ItemValues.extend({
  title: rules.title,
  subject: rules.subject,
  gradeLevel: rules.gradeLevel,
  newTopic: TopicName,
  dueAt: z.iso
    .datetime({ error: () => t('Give both a date and a time, or clear the field.') })
    .nullable(),
  timeLimitMin: z
    .string()
    .transform((text) => (text.trim() ? toNumber(text) : null))
    .pipe(rules.timeLimitMin),
  passThreshold: z.string().transform(toNumber).pipe(rules.passThreshold),
})

/**
 * Only a draft may be unfinished. A key that students have been marked by may stay as it is:
 * changing it regrades them, which closing the test or moving its date must not call for.
 */
export function rulesFor(status: ItemStatus, stored: Item | undefined) {
  const given = stored && stored.status !== 'draft' ? stored.questions : []
  return CheckedFields.extend({
    parts: partsWith(checkedQuestion(status !== 'draft', given)),
  })
}
export type CheckedItem = z.infer<ReturnType<typeof rulesFor>>

export function toRequest(type: ItemType, checked: CheckedItem): ItemChange {
  const {
    parts,
    topics,
    newTopic,
    timeLimitMin,
    passThreshold,
    shuffleQuestions,
    shuffleOptions,
    sealed,
    freeForPractice,
    ...fields
  } = checked
  const questions = parts.flatMap(({ question }) => question ?? [])
  const inUse = new Set(questions.map(({ passageId }) => passageId))
  const shared = { ...fields, passages: fields.passages.filter(({ id }) => inUse.has(id)) }
  if (type === 'test')
    return {
      ...shared,
      questions,
      timeLimitMin,
      passThreshold,
      shuffleQuestions,
      shuffleOptions,
      sealed,
      freeForPractice,
    }
  const blocks = parts.map(({ question, ...block }) => ({ ...block, questionId: question?.id }))
  return { ...shared, questions, blocks, topics: [...topics, newTopic].filter(Boolean) }
}

/** What is typed so far, in the shape that students' screens draw. */
export function toPreview(type: ItemType, { parts, passages }: ItemValues) {
  const questions = parts.flatMap(({ question }) => (question ? toQuestion(question) : []))
  if (type === 'test') return { questions, passages }
  const blocks = parts.map(({ question, pin, ...block }, order) => ({
    ...block,
    order,
    questionId: question?.id ?? null,
  }))
  return { questions, passages, blocks }
}

export const BLOCK_WORDS: Record<BlockType, { name: Phrase; addLabel: Phrase }> = {
  text: { name: phrase('Text'), addLabel: phrase('Add text') },
  video: { name: phrase('Video'), addLabel: phrase('Add video') },
  file: { name: phrase('File'), addLabel: phrase('Add file') },
  question: { name: phrase('Question'), addLabel: phrase('Add question') },
}

/** The line that stands for a part while it is folded; empty if nothing is written. */
export function partSummary(
  { type, html, mediaUrl, question }: PartValues,
  filename = t('Uploaded'),
) {
  if (!question && type !== 'text') return mediaUrl ? filename : ''
  const words = question ? readableText(question.prompt, 'html') : essayPlainText(html)
  return words || (/<(img|audio) /.test(question?.prompt ?? html) ? t('Picture or sound') : '')
}
