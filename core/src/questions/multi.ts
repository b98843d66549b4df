import { choiceRules, picksOf } from './choice'
import { schemasOf } from './fields'
import { defineKind } from './kind'

/** All the options that apply. Each wrong pick cancels a right one. */
export const multi = defineKind(schemasOf('multi'), {
  ...choiceRules,
  share({ correct }, given) {
    const key = new Set(correct)
    const picks = picksOf(given)
    const right = picks.filter((pick) => key.has(pick)).length
    return right === 0 ? 0 : Math.max(0, (right - (picks.length - right)) / key.size)
  },
})
