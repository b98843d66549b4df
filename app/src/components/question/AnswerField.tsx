import { answersById, isAnswered, type Answer, type ShownQuestion } from '@hybrid-school/core'
import { viewsOf } from '../../questions/registry'

export const answerTo = (questionId: string | null, answers: Answer[] | undefined) =>
  answers?.find((answer) => answer.questionId === questionId)

/** Tells which questions are answered, reading a text again only when it has changed. */
export function answerChecker() {
  const read = new Map<string, { text: string; answered: boolean }>()
  function check(question: ShownQuestion, answer: Answer | undefined) {
    const text = answer?.text
    if (!text) return isAnswered(question, answer)
    if (read.get(question.id)?.text !== text)
      read.set(question.id, { text, answered: isAnswered(question, answer) })
    return read.get(question.id)!.answered
  }
  return (questions: ShownQuestion[], answers: Answer[]) => {
    const given = answersById(answers)
    return questions.map((question) => check(question, given.get(question.id)))
  }
}

interface AnswerFieldProps {
  question: ShownQuestion
  answer: Answer | undefined
  onChange: (answer: Answer) => void
}

/** Give it the question's id as its key: a text editor keeps its own history. */
export function AnswerField({ question, answer, onChange }: AnswerFieldProps) {
  const views = viewsOf(question)
  return (
    <views.AnswerField
      question={question}
      given={answer ?? {}}
      onChange={(given) => onChange({ questionId: question.id, ...given })}
    />
  )
}
