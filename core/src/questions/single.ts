import { phrase } from '../messages'
import { choiceRules } from './choice'
import { schemasOf } from './fields'
import { defineKind } from './kind'

/** One option of several. All the points or none. */
export const single = defineKind(schemasOf('single'), {
  ...choiceRules,
  draftProblems(input) {
    const problems = choiceRules.draftProblems(input)
    if (problems.length > 0 || new Set(input.correct).size <= 1) return problems
    const message = phrase('A single-choice question has one correct option.')
    return [{ path: ['correct'], message }]
  },
  share: ({ correct }, { choice = [] }) =>
    correct.includes(choice[0] ?? -1) && choice.every((pick) => pick === choice[0]) ? 1 : 0,
  soleKey: ({ correct }) => correct[0],
})
