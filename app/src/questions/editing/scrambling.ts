import { scrambled, t, type ListedAnswers } from '@hybrid-school/core'
import * as z from 'zod'
import { newId } from '../../platform/ids'

/**
 * A key that is written in its right order. With a seed, its options are scrambled on saving. Without
 * one they stay where they are stored, which is how students' answers name them.
 */
export const ScrambledKey = z.object({
  options: z.array(z.string()),
  correct: z.array(z.number()),
  seed: z.string(),
})
export type ScrambledKey = z.infer<typeof ScrambledKey>

export const toScramble = ({ options, correct }: ListedAnswers) => ({
  options,
  correct,
  seed: newId(),
})

export const toStoredKey = ({ seed, options, correct }: ScrambledKey) =>
  seed ? scrambled({ options, correct }, seed) : { options, correct }

/** Once scrambled, a problem's place no longer says which field has it. */
export const blankProblem = (errors: object | undefined, text: string) =>
  errors && !text ? t('Fill this in.') : undefined
