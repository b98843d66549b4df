import {
  BlockInput,
  BlockType,
  canMatch,
  DEFAULT_PASS_THRESHOLD,
  essayPlainText,
  type ItemStatus,
  type ItemType,
  NewTest,
  parseDecimal,
  QuestionInput,
  QuestionKind,
  type ShownQuestion,
  TopicName,
  unfinishedFields,
  Visibility,
} from '@hybrid-school/core'
import * as z from 'zod'
import type { Item, ItemChange } from '../../api/items'

const QuestionValues = z.object({
  id: z.string(),
  kind: QuestionKind,
  prompt: z.string(),
  options: z.array(z.string()),
  correct: z.array(z.number()),
  points: z.string(),
  topic: z.string(),
  keywords: z.array(z.object({ term: z.string(), weight: z.string() })),
  modelAnswer: z.string(),
})
export type QuestionValues = z.infer<typeof QuestionValues>

/** A block of a class, or a question of a test. */
const PartValues = z.object({
  id: z.string(),
  type: BlockType,
  html: z.string(),
  mediaUrl: z.string().nullable(),
  question: QuestionValues.nullable(),
})
export type PartValues = z.infer<typeof PartValues>

/** A class or a test exactly as typed, however unfinished. */
export const ItemValues = z.object({
  title: z.string(),
  subject: z.string(),
  gradeLevel: z.string(),
  topics: z.array(z.string()),
  /** Typed in the topic box. It counts on saving, even if it was never added. */
  newTopic: z.string(),
  visibility: Visibility,
  dueAt: z.string().nullable(),
  groupIds: z.array(z.string()),
  timeLimitMin: z.string(),
  passThreshold: z.string(),
  parts: z.array(PartValues),
})
export type ItemValues = z.infer<typeof ItemValues>

const toQuestionValues = (question: ShownQuestion): QuestionValues => ({
  id: question.id,
  kind: question.kind,
  prompt: question.prompt,
  options: question.kind === 'essay' ? ['', ''] : question.options,
  correct: question.correct ?? [],
  points: String(question.points),
  topic: question.topic,
  keywords: (question.keywords ?? []).map(({ term, weight }) => ({ term, weight: String(weight) })),
  modelAnswer: question.modelAnswer ?? '',
})

function toParts(item: Item): PartValues[] {
  const questions = new Map(
    item.questions.map((question) => [question.id, toQuestionValues(question)]),
  )
  if (!('blocks' in item)) {
    return [...questions].map(([id, question]) => ({
      id,
      type: 'question',
      html: '',
      mediaUrl: null,
      question,
    }))
  }
  return item.blocks.map(({ id, type, html, mediaUrl, questionId }) => ({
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
    passThreshold: String(test?.passThreshold ?? DEFAULT_PASS_THRESHOLD),
    parts: item ? toParts(item) : [],
  }
}

/** A question starts on the topic of the one before, since most tests stay on one. */
export function newPart(
  id: string,
  kind: Exclude<BlockType, 'question'> | QuestionKind,
  before: PartValues[],
): PartValues {
  const blank = { id, html: '', mediaUrl: null }
  if (kind === 'text' || kind === 'video' || kind === 'file')
    return { ...blank, type: kind, question: null }
  const topic = before.filter(({ question }) => question).at(-1)?.question?.topic ?? ''
  const question = {
    id,
    kind,
    prompt: '',
    options: ['', ''],
    correct: [],
    points: '1',
    topic,
    keywords: [],
    modelAnswer: '',
  }
  return { ...blank, type: 'question', question }
}

/** Takes out an option, and keeps the key on the options that it marked. */
export const withoutOption = ({ options, correct }: QuestionValues, removed: number) => ({
  options: options.filter((_, index) => index !== removed),
  correct: correct
    .filter((index) => index !== removed)
    .map((index) => (index > removed ? index - 1 : index)),
})

export function moved<Entry>(list: Entry[], from: number, to: number) {
  const result = [...list]
  result.splice(to, 0, ...result.splice(from, 1))
  return result
}

/** NaN, unlike null, is refused by every rule for a number. */
const toNumber = (typed: string) => parseDecimal(typed) ?? NaN

/** What was typed for another kind of question stays in the form, and is left out of the request. */
function toQuestion(values: QuestionValues) {
  const isEssay = values.kind === 'essay'
  return {
    ...values,
    points: toNumber(values.points),
    options: isEssay ? [] : values.options,
    correct: isEssay ? [] : values.correct,
    keywords: isEssay
      ? values.keywords.map(({ term, weight }) => ({ term, weight: toNumber(weight) }))
      : [],
    modelAnswer: isEssay ? values.modelAnswer : null,
  }
}

/** So that one bad number does not hide the question's other problems. */
const DESPITE_OTHER_PROBLEMS = { when: () => true }

const checkedQuestion = (mustBeFinished: boolean, standingTerms: string[]) =>
  QuestionInput.superRefine((question, context) => {
    const message = 'No answer can match this. Use a word or a number.'
    question.keywords.forEach(({ term }, index) => {
      if (term && !canMatch(term) && !standingTerms.includes(term))
        context.addIssue({ code: 'custom', path: ['keywords', index, 'term'], message })
    })
    if (!mustBeFinished) return
    for (const missing of unfinishedFields(question))
      context.addIssue({ code: 'custom', ...missing })
  }, DESPITE_OTHER_PROBLEMS)

const partsWith = (question: typeof QuestionInput) =>
  z.array(
    PartValues.extend({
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
  dueAt: z.iso.datetime('Give both a date and a time, or clear the field.').nullable(),
  timeLimitMin: z
    .string()
    .transform((text) => (text.trim() ? toNumber(text) : null))
    .pipe(rules.timeLimitMin),
  passThreshold: z.string().transform(toNumber).pipe(rules.passThreshold),
})

/**
 * Only a draft may be unfinished. A keyword that students have been marked by may stay as it is:
 * changing it regrades them, which closing the test or moving its date must not call for.
 */
export function rulesFor(status: ItemStatus, stored: Item | undefined) {
  const given = stored && stored.status !== 'draft' ? stored.questions : []
  const standingTerms = given.flatMap(({ keywords = [] }) => keywords.map(({ term }) => term))
  return CheckedFields.extend({
    parts: partsWith(checkedQuestion(status !== 'draft', standingTerms)),
  })
}
export type CheckedItem = z.infer<ReturnType<typeof rulesFor>>

export function toRequest(type: ItemType, checked: CheckedItem): ItemChange {
  const { parts, topics, newTopic, timeLimitMin, passThreshold, ...shared } = checked
  const questions = parts.flatMap(({ question }) => question ?? [])
  if (type === 'test') return { ...shared, questions, timeLimitMin, passThreshold }
  const blocks = parts.map(({ question, ...block }) => ({ ...block, questionId: question?.id }))
  return { ...shared, questions, blocks, topics: [...topics, newTopic].filter(Boolean) }
}

/** What is typed so far, in the shape that students' screens draw. */
export function toPreview(type: ItemType, parts: PartValues[]) {
  const questions = parts.flatMap(({ question }) => (question ? toQuestion(question) : []))
  if (type === 'test') return { questions }
  const blocks = parts.map(({ question, ...block }, order) => ({
    ...block,
    order,
    questionId: question?.id ?? null,
  }))
  return { questions, blocks }
}

export const KIND_NAMES = {
  text: 'Text',
  video: 'Video',
  file: 'File',
  question: 'Question',
  single: 'Single choice',
  multi: 'Multiple choice',
  essay: 'Essay',
}

/** The line that stands for a part while it is folded; empty if nothing is written. */
export const partSummary = (
  { type, html, mediaUrl, question }: PartValues,
  filename = 'Uploaded',
) => question?.prompt ?? (type === 'text' ? essayPlainText(html) : mediaUrl ? filename : '')
