import { randomUUID } from 'node:crypto'
import { verbatim, type QuestionInput, unfinishedFields } from '@hybrid-school/core'
import { ApiError } from '../../platform/http/apiError'
import type { StoredQuestion } from './tables'
import type { TopicFinder } from './topics'

/** Gives a question every field, and empties those that its kind does not use. */
export function toStoredQuestion(question: QuestionInput, findTopic: TopicFinder): StoredQuestion {
  const { id = randomUUID(), kind, prompt, points } = question
  const isEssay = kind === 'essay'
  const topic = findTopic(question.topic)
  return {
    id,
    kind,
    prompt,
    options: isEssay ? [] : question.options,
    correct: isEssay ? [] : [...new Set(question.correct)].sort((a, b) => a - b),
    points,
    topic: topic?.name ?? '',
    topicId: topic?.id ?? null,
    keywords: isEssay ? question.keywords : [],
    modelAnswer: question.modelAnswer || null,
  }
}

/** Only a draft may hold an unfinished question. */
export function checkFinished(questions: StoredQuestion[]) {
  for (const [index, question] of questions.entries()) {
    const [missing] = unfinishedFields(question)
    if (!missing) continue
    const field = ['questions', index, ...missing.path].join('.')
    throw new ApiError('invalid_request', verbatim(missing.message), { field })
  }
}
