import type { ItemStatus, ItemType } from '@hybrid-school/core'
import { TYPE_LOOKS } from '../library/itemLabels'
import { partSummary, type ItemValues } from './formModel'

interface Saving {
  status: ItemStatus
  wanted: ItemStatus | undefined
  /** The ids of the blocks whose upload has not finished. */
  uploading: readonly string[]
}

interface Problem {
  message: string
  field?: 'dueAt'
  partId?: string
}

/** What a draft may have, but nothing that students can open. */
export function publishingProblem(
  type: ItemType,
  { parts, dueAt }: ItemValues,
  { status, wanted, uploading }: Saving,
  now: number,
): Problem | undefined {
  if ((wanted ?? status) !== 'published') return undefined
  if (parts.length === 0) return { message: `Add at least one ${TYPE_LOOKS[type].part} first.` }
  for (const [index, part] of parts.entries()) {
    const about = (problem: string) => ({
      partId: part.id,
      message: `Block ${index + 1} ${problem}`,
    })
    if (uploading.includes(part.id)) return about('has not finished uploading.')
    if (!partSummary(part).trim())
      return about(`has no ${part.type} yet. Add it, or remove the block.`)
  }
  if (type === 'test' && wanted === 'published' && dueAt && Date.parse(dueAt) < now) {
    return { field: 'dueAt', message: 'The due date has passed. Choose a later one, or clear it.' }
  }
  return undefined
}
