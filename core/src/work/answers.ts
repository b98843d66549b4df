import { isAnswered, rulesOf, type Answer, type ShownQuestion } from '../questions'

/** By question id: the last answer given to each. */
export const answersById = (answers: Answer[]) =>
  new Map(answers.map((answer) => [answer.questionId, answer]))

/** One answer to each question: the last given. */
export const mergeAnswers = (...lists: Answer[][]) => [...answersById(lists.flat()).values()]

export function countAnswered(questions: ShownQuestion[], answers: Answer[]) {
  const answerTo = answersById(answers)
  return questions.filter((question) => isAnswered(question, answerTo.get(question.id))).length
}

/** Whether two sets of answers to these questions say the same, whatever their order and blanks. */
export function sameAnswers(questions: ShownQuestion[], first: Answer[], second: Answer[]) {
  const questionOf = new Map(questions.map((question) => [question.id, question]))
  const sets = [answersById(first), answersById(second)]
  return mergeAnswers(first, second).every(({ questionId }) => {
    const question = questionOf.get(questionId)
    if (!question) return false
    const pair = sets.map((answerTo) => answerTo.get(questionId) ?? {})
    const [one, other] = pair.map((given) => JSON.stringify(rulesOf(question).essence(given)))
    return one === other || !pair.some((given) => isAnswered(question, given))
  })
}
