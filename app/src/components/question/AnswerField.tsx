import {
  countVisibleCharacters,
  MAX_ESSAY_CHARACTERS,
  type Answer,
  type ShownQuestion,
} from '@hybrid-school/core'
import { RichTextField } from '../richText'
import { OptionList } from './OptionList'

export const isAnswered = (answer: Answer | undefined) =>
  !!answer?.choice?.length || countVisibleCharacters(answer?.text ?? '') > 0

/** Tells which questions are answered, reading an essay again only when its text has changed. */
export function answerChecker() {
  const read = new Map<string, { text: string; answered: boolean }>()
  function check(answer: Answer) {
    const { questionId, text } = answer
    if (!text) return isAnswered(answer)
    if (read.get(questionId)?.text !== text)
      read.set(questionId, { text, answered: isAnswered(answer) })
    return read.get(questionId)?.answered
  }
  return (questions: { id: string }[], answers: Answer[]) => {
    const answeredIds = new Set(answers.filter(check).map(({ questionId }) => questionId))
    return questions.map(({ id }) => answeredIds.has(id))
  }
}

export const answerTo = (questionId: string | null, answers: Answer[] | undefined) =>
  answers?.find((answer) => answer.questionId === questionId)

interface AnswerFieldProps {
  question: ShownQuestion
  answer: Answer | undefined
  onChange: (answer: Answer) => void
}

/** Give it the question's id as its key: the essay editor keeps its own history. */
export function AnswerField({ question, answer, onChange }: AnswerFieldProps) {
  const questionId = question.id
  return question.kind === 'essay' ? (
    <RichTextField
      label="Your answer"
      value={answer?.text ?? ''}
      maxCharacters={MAX_ESSAY_CHARACTERS}
      onChange={(text) => onChange({ questionId, text })}
    />
  ) : (
    <OptionList
      question={question}
      choice={answer?.choice ?? []}
      onChange={(choice) => onChange({ questionId, choice })}
    />
  )
}
