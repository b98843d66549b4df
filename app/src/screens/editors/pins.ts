import { QuestionKind } from '@hybrid-school/core'
import { moved, newQuestion, type PartValues } from './formModel'

/** Adds a question after a video and those that it has already. */
export function withQuestionInside(parts: PartValues[], videoId: string, id: string) {
  const pin = { blockId: videoId, moment: '' }
  const added = { ...newQuestion(id, QuestionKind.options[0]!, parts), pin }
  const last = parts.findLastIndex((part) => part.id === videoId || part.pin?.blockId === videoId)
  return moved([...parts, added], parts.length, last + 1)
}

/** The questions of a video that is removed stay, each on a page of its own. */
export const withoutPart = (parts: PartValues[], id: string) =>
  parts
    .filter((part) => part.id !== id)
    .map((part) => (part.pin?.blockId === id ? { ...part, pin: null } : part))
