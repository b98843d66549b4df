import { t, type ItemStatus, type ItemType } from '@hybrid-school/core'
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
  if (parts.length === 0)
    return {
      message:
        type === 'test' ? t('Add at least one question first.') : t('Add at least one part first.'),
    }
  for (const [index, part] of parts.entries()) {
    const number = index + 1
    const about = (message: string) => ({ partId: part.id, message })
    if (uploading.includes(part.id))
      return about(t('Part {number} has not finished uploading.', { number }))
    if (!partSummary(part).trim())
      return about(
        t(
          'Part {number} has no {type, select, text {text} video {video} file {file} other {question}} yet. Add it, or remove the part.',
          { number, type: part.type },
        ),
      )
  }
  if (type === 'test' && wanted === 'published' && dueAt && Date.parse(dueAt) < now) {
    return {
      field: 'dueAt',
      message: t('The due date has passed. Choose a later one, or clear it.'),
    }
  }
  return undefined
}
