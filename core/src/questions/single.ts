import { phrase } from '../messages'
import { choiceRules } from './choice'
import { schemasOf } from './fields'
import { defineKind, type FieldProblem, type Given, type ListedAnswers } from './kind'

/** A gap's choice is marked in the same way. */
export const oneOfOptions = {
  draftProblems(key: ListedAnswers): FieldProblem[] {
    const problems = choiceRules.draftProblems(key)
    if (problems.length > 0 || new Set(key.correct).size <= 1) return problems
    const message = phrase('A single-choice question has one correct option.')
    return [{ path: ['correct'], message }]
  },
  share: ({ correct }: ListedAnswers, { choice = [] }: Given) =>
    correct.includes(choice[0] ?? -1) && choice.every((pick) => pick === choice[0]) ? 1 : 0,
}

/** One option of several. All the points or none. */
export const single = defineKind(schemasOf('single'), {
  ...choiceRules,
  ...oneOfOptions,
  soleKey: ({ correct }) => correct[0],
})
