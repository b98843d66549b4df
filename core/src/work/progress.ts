import { percentOf } from '../common'
import type { Answer } from '../questions'
import { mergeAnswers } from './answers'

export interface ProgressParts {
  completedBlockIds: string[]
  answers?: Answer[]
}

/** Progress only grows: completed blocks add up, and each question keeps its latest answer. */
export function mergeProgress(
  held: ProgressParts | undefined,
  added: ProgressParts,
): Required<ProgressParts> {
  return {
    completedBlockIds: [
      ...new Set([...(held?.completedBlockIds ?? []), ...added.completedBlockIds]),
    ],
    answers: mergeAnswers(held?.answers ?? [], added.answers ?? []),
  }
}

/** The share of a class's current blocks that are complete. Blocks since removed count for nothing. */
export function progressPercent(blockIds: string[], completedBlockIds: string[]): number {
  if (blockIds.length === 0) return 0
  const completed = new Set(completedBlockIds)
  return percentOf(blockIds.filter((id) => completed.has(id)).length, blockIds.length)
}
