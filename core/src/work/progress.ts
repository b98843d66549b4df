import { percentOf } from '../common'
import { stillCounts, type Renewals } from '../content'
import type { ProgressWrite, Viewing } from './schemas'

export type ProgressParts = Pick<ProgressWrite, 'completedBlockIds' | 'answers' | 'viewings'>

export function mergeViewings(...lists: Viewing[][]): Viewing[] {
  const merged = new Map<string, Viewing>()
  for (const viewing of lists.flat()) {
    const all = new Set([...(merged.get(viewing.blockId)?.stretches ?? []), ...viewing.stretches])
    merged.set(viewing.blockId, { ...viewing, stretches: [...all].sort((a, b) => a - b) })
  }
  return [...merged.values()]
}

/** Adds up work on one revision of a class. It only grows, and each question keeps its first answer. */
export function mergeProgress(held: ProgressParts | undefined, added: ProgressParts) {
  const answers = held?.answers ?? []
  const answered = new Set(answers.map(({ questionId }) => questionId))
  return {
    completedBlockIds: [
      ...new Set([...(held?.completedBlockIds ?? []), ...added.completedBlockIds]),
    ],
    answers: [
      ...answers,
      ...(added.answers ?? []).filter((each) => !answered.has(each.questionId)),
    ],
    viewings: mergeViewings(held?.viewings ?? [], added.viewings ?? []),
  }
}

/** The blocks completed in any of these pieces of work, less those made new since it was done. */
export function stillDone(
  renewals: Renewals | undefined,
  ...works: (Pick<ProgressWrite, 'completedBlockIds' | 'revision'> | undefined)[]
): string[] {
  const ids = works.flatMap(
    (work) =>
      work?.completedBlockIds.filter((id) => stillCounts(renewals, id, work.revision)) ?? [],
  )
  return [...new Set(ids)]
}

/** The share of a class's current blocks that are complete. Blocks since removed count for nothing. */
export function progressPercent(blockIds: string[], completedBlockIds: string[]): number {
  if (blockIds.length === 0) return 0
  const completed = new Set(completedBlockIds)
  return percentOf(blockIds.filter((id) => completed.has(id)).length, blockIds.length)
}
