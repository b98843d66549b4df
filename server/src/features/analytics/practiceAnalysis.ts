import {
  chosenIn,
  inPlainWords,
  isAnswered,
  isReworded,
  listedAnswers,
  optionShares,
  plainTextOf,
  practiceShare,
  rulesOf,
  type Answer,
  type Passage,
  type PracticeAnalysis,
  type Question,
  type ReadAnswer,
  type StudentName,
} from '@hybrid-school/core'

const MAX_NAMED_ANSWERS = 200

/** By student id. An answer with no `today` cannot be put in the terms of the question that it is shown under. */
type Answers = Map<string, Pick<ReadAnswer, 'seen' | 'answer' | 'today'>>

const partsOf = (question: Question, answer: Answer | undefined) => ({
  choice: answer?.choice ?? [],
  text: plainTextOf(question, answer),
})

const inOneLine = (question: Question, answer: Answer) =>
  rulesOf(question).summary(listedAnswers(inPlainWords(question)), partsOf(question, answer))

function isRight(question: Question, answer: Answer, language: string) {
  return rulesOf(question).teacherMarks ? null : practiceShare(question, answer, language) === 1
}

/** By today's key where the answer can be put in its terms. Null for an essay. */
export const verdictOn = (
  question: Question,
  { seen, answer, today }: Pick<ReadAnswer, 'seen' | 'answer' | 'today'>,
  language: string,
) => (today ? isRight(question, today, language) : isRight(seen, answer, language))

function analyse(
  question: Question,
  given: Answers,
  names: StudentName[],
  language: string,
): PracticeAnalysis {
  const { id, kind, format, prompt } = question
  const { options, correct } = listedAnswers(question)
  const verdicts = new Map(
    [...given].map(([studentId, read]) => [studentId, verdictOn(question, read, language)]),
  )
  const marked = [...verdicts.values()].filter((right) => right !== null)
  const picks = [...given.values()].map(({ today }) =>
    today ? chosenIn(question, today, language) : [],
  )
  return {
    ...{ questionId: id, kind, format, prompt, options, correct },
    answered: given.size,
    correctShare: marked.length > 0 ? marked.filter(Boolean).length / marked.length : null,
    optionShares: optionShares(options.length, picks),
    answers: names
      .filter(({ studentId }) => given.has(studentId))
      .slice(0, MAX_NAMED_ANSWERS)
      .map((student) => {
        const { seen, answer, today } = given.get(student.studentId)!
        const readsAlike =
          seen === question ||
          (today && today.choice?.length === answer.choice?.length && !isReworded(seen, question))
        return {
          ...student,
          ...partsOf(question, today),
          correct: verdicts.get(student.studentId)!,
          asGiven: readsAlike ? undefined : inOneLine(seen, answer),
        }
      }),
  }
}

/** Sorts a class's practice answers under today's questions, or under the wording that was replaced or removed. */
export function analysePractice(
  readOf: Map<string, ReadAnswer[]>,
  /** A question can outlive its block, and then counts as removed. */
  askedIds: Set<string | null>,
  names: StudentName[],
  language: string,
) {
  const standing = new Map<string, Answers>()
  const earlier = new Map<
    Question,
    { fate: 'replaced' | 'removed'; given: Answers; passage?: Passage }
  >()
  for (const [studentId, all] of readOf) {
    for (const { fate, ...read } of all) {
      const { seen, answer, passage } = read
      if (fate === 'second' || !isAnswered(seen, answer)) continue
      if (fate === 'stands' && askedIds.has(seen.id)) {
        standing.set(seen.id, (standing.get(seen.id) ?? new Map()).set(studentId, read))
      } else {
        const given: Answers = earlier.get(seen)?.given ?? new Map()
        given.set(studentId, { ...read, today: answer })
        earlier.set(seen, { fate: fate === 'replaced' ? fate : 'removed', given, passage })
      }
    }
  }
  return {
    of: (question: Question) =>
      analyse(question, standing.get(question.id) ?? new Map(), names, language),
    earlier: [...earlier].map(([seen, { fate, given, passage }]) => ({
      ...analyse(seen, given, names, language),
      fate,
      passage,
    })),
  }
}
