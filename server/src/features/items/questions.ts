import { randomUUID } from 'node:crypto'
import {
  lacksPicture,
  LACKS_PICTURE,
  phrase,
  richTextsOf,
  tidyQuestion,
  unfinishedFields,
  type Passage,
  type QuestionInput,
  type RichContent,
} from '@hybrid-school/core'
import { ApiError } from '../../platform/http/apiError'
import type { StoredQuestion } from './tables'
import type { TopicFinder } from './topics'

export function toStoredQuestion(question: QuestionInput, findTopic: TopicFinder): StoredQuestion {
  const topic = findTopic(question.topic)
  const tidied = tidyQuestion(question, question.id ?? randomUUID(), topic?.name ?? '')
  return Object.assign(tidied, { topicId: topic?.id ?? null })
}

/** A copy keeps its `origin` even if an edit leaves that out, since it keeps tests' keys out of practice. */
export const withOrigin = (edited: QuestionInput, stored: StoredQuestion[]): QuestionInput => ({
  ...edited,
  origin: stored.find(({ id }) => id === edited.id)?.origin ?? edited.origin,
})

/** Only a draft may hold an unfinished question. */
export function checkFinished(questions: StoredQuestion[]) {
  for (const [index, question] of questions.entries()) {
    const [missing] = unfinishedFields(question)
    if (!missing) continue
    const field = ['questions', index, ...missing.path].join('.')
    throw new ApiError('invalid_request', missing.message, { field })
  }
}

/** Nor may a passage or a text block still lack the picture that an import flagged. */
export function checkPicturesSettled(content: RichContent) {
  const flagged = richTextsOf(content).find(({ html }) => lacksPicture(html))
  if (flagged) throw new ApiError('invalid_request', LACKS_PICTURE, { field: flagged.field })
}

export function checkPassages(questions: StoredQuestion[], passages: Passage[]) {
  const ids = new Set(passages.map(({ id }) => id))
  const index = questions.findIndex(({ passageId }) => passageId && !ids.has(passageId))
  if (index < 0) return
  throw new ApiError('invalid_request', phrase('There is no such passage here.'), {
    field: `questions.${index}.passageId`,
  })
}
