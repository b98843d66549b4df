import { randomUUID } from 'node:crypto'
import { originOf, type BlockInput } from '@hybrid-school/core'
import { fromJson } from '../../platform/db/columns'
import type { Scope } from '../../platform/db/scope'
import { mayCopy, mayReuse } from '../policy/items'
import { notShared } from './access'
import type { CleanBlocks } from './richText/clean'
import { createItem } from './save'
import type { ItemRow } from './tables'

/** A teacher can read a colleague's private item that their students have, but not assign it. */
export function assertReusable(scope: Scope, item: ItemRow) {
  if (!mayReuse(scope, item)) throw notShared(item.itemType)
}

/** The caller's own private copy, with no groups and no dates. */
export async function copyItem(
  scope: Scope,
  source: ItemRow,
  status: 'draft' | 'published' = 'draft',
) {
  if (!(await mayCopy(scope, source))) assertReusable(scope, source)
  const { title, subject, gradeLevel, timeLimitMin, passThreshold } = source
  const questions = fromJson(source.questions)
  const newIds = new Map<string | null, string>(questions.map(({ id }) => [id, randomUUID()]))
  const blocks = fromJson(source.blocks)
  const newBlockIds = new Map(blocks.map(({ id }) => [id, randomUUID()]))
  const fields = {
    title,
    subject,
    gradeLevel,
    timeLimitMin,
    passThreshold,
    shuffleQuestions: source.shuffleQuestions === 1,
    shuffleOptions: source.shuffleOptions === 1,
    sealed: source.startCode !== null,
    status,
    passages: fromJson(source.passages),
    topics: fromJson(source.topics),
    questions: questions.map((question) => ({
      ...question,
      id: newIds.get(question.id),
      origin: originOf(source.id, question),
    })),
    blocks: blocks.map((block) => ({
      ...block,
      id: newBlockIds.get(block.id),
      pin: block.pin && { ...block.pin, blockId: newBlockIds.get(block.pin.blockId) },
      questionId: newIds.get(block.questionId),
    })) as BlockInput[] as CleanBlocks,
  }
  return createItem(scope, source.itemType, fields, source)
}
