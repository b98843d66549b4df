import { t, type ItemType } from '@hybrid-school/core'
import type { FieldPath } from 'react-hook-form'
import { failureMessage, isRefusal } from '../../api/failure'
import { ItemValues } from './formModel'

export interface SaveFailure {
  /** For the banner. */
  sentence: string
  /** For beside the field. */
  message: string
  field?: FieldPath<ItemValues>
  partId?: string
}

/** Turns a problem with `questions.1.options` into "Question 2: …", and finds that field among `parts`. */
export function saveFailure(
  type: ItemType,
  error: unknown,
  parts: { id: string; question: object | null }[],
): SaveFailure {
  const [problem] = (isRefusal(error) && error.details.problems) || []
  const { field: path = '', message = failureMessage(error) } = problem ?? {}
  const [name = '', place, ...rest] = path.split('.')
  if (name in ItemValues.shape) {
    return { sentence: message, message, field: name as keyof ItemValues }
  }
  const isQuestion = name === 'questions'
  const part = (isQuestion ? parts.filter(({ question }) => question) : parts)[Number(place)]
  if (!part) return { sentence: message, message }
  const index = parts.indexOf(part)
  const field = ['parts', index, ...(isQuestion ? ['question'] : []), ...rest].join('.')
  return {
    sentence:
      type === 'test'
        ? t('Question {number}: {problem}', { number: index + 1, problem: message })
        : t('Part {number}: {problem}', { number: index + 1, problem: message }),
    message,
    field: field as FieldPath<ItemValues>,
    partId: part.id,
  }
}
