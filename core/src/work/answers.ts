import type { Answer } from './schemas'

export const hasContent = ({ choice, text }: Answer) => Boolean(choice?.length || text)

/** One answer to each question: the last given. */
export function mergeAnswers(...lists: Answer[][]): Answer[] {
  return [...new Map(lists.flat().map((answer) => [answer.questionId, answer])).values()]
}

/** Whether two sets of answers say the same, whatever their order, repeats and blanks. */
export function sameAnswers(first: Answer[], second: Answer[]): boolean {
  const canonical = (answers: Answer[]) =>
    mergeAnswers(answers)
      .filter(hasContent)
      .map(({ questionId, choice, text }) =>
        JSON.stringify([questionId, [...new Set(choice)].sort(), text ?? '']),
      )
      .sort()
      .join()
  return canonical(first) === canonical(second)
}
