import {
  renewalsBy,
  type ClassHistory,
  type ClassParts,
  type EditMeaning,
} from '@hybrid-school/core'
import { sql, type SqlBool } from 'kysely'
import { fromJson, toJson } from '../../../platform/db/columns'
import { prepared } from '../../../platform/db/prepared'
import type { NetworkScope } from '../../../platform/db/scope'
import type { ItemRow } from '../tables'

const earlierPartsOf = prepared((scope, classId: string, revision: number) =>
  scope
    .from('earlierParts')
    .select(['untilRevision', 'questions', 'blocks', 'passages'])
    .where('classId', '=', classId)
    // Outside a write, the class may have been edited again since it was read.
    .where('untilRevision', '<', revision)
    .orderBy('untilRevision'),
)

type ClassRow = Pick<ItemRow, 'id' | 'revision' | 'questions' | 'renewals'>

/** For a query that has `items`. With it, the history of a class that has lost nothing costs no query. */
export const hasEarlierParts = sql<SqlBool>`exists (
  select 1 from "earlierParts" where "earlierParts"."classId" = items.id)`.as('hasEarlierParts')

/** A class's questions, with every wording that students may have seen and the blocks that it has lost. */
export async function readHistory(
  scope: NetworkScope,
  item: ClassRow & { hasEarlierParts?: SqlBool },
): Promise<Required<ClassHistory> & { removedBlocks: ClassParts['blocks'] }> {
  const rows =
    (item.hasEarlierParts ?? true) ? await earlierPartsOf(scope, item.id, item.revision) : []
  return {
    questions: fromJson(item.questions),
    renewals: fromJson(item.renewals),
    earlierQuestions: rows.flatMap(({ untilRevision, questions }) =>
      fromJson(questions).map((question) => ({ untilRevision, question })),
    ),
    earlierPassages: rows.flatMap(({ untilRevision, passages }) =>
      fromJson(passages).map((passage) => ({ untilRevision, passage })),
    ),
    removedBlocks: rows.flatMap(({ blocks }) => fromJson(blocks)),
  }
}

/**
 * Call in the write that saves a class. Keeps what the edit changes or removes, since work on it
 * may be waiting on a phone, and gives the class's renewals after it.
 */
export async function recordClassEdit(
  scope: NetworkScope,
  before: ItemRow,
  after: ItemRow,
  meanings: Record<string, EditMeaning> | undefined,
): Promise<ItemRow['renewals']> {
  const isSame = (['questions', 'blocks', 'passages'] as const).every(
    (part) => before[part] === after[part],
  )
  if (before.status === 'draft' || isSame) return before.renewals
  const history = await readHistory(scope, before)
  const blocks = fromJson(before.blocks)
  const edited = {
    blocks: fromJson(after.blocks),
    questions: fromJson(after.questions),
    passages: fromJson(after.passages),
  }

  const keptQuestions = new Set(edited.questions.map((question) => toJson(question)))
  const keptBlocks = new Set(edited.blocks.map(({ id }) => id))
  const keptPassages = new Map(edited.passages.map(({ id, html }) => [id, html]))
  const passages = fromJson(before.passages).filter(({ id, html }) => keptPassages.get(id) !== html)
  const lost = {
    // A question whose passage changes is another wording of it.
    questions: fromJson(before.questions).filter(
      (each) =>
        !keptQuestions.has(toJson(each)) || passages.some(({ id }) => id === each.passageId),
    ),
    blocks: blocks
      .filter(({ id }) => !keptBlocks.has(id))
      .map(({ id, type, mediaUrl, questionId }) => ({ id, type, mediaUrl, questionId })),
  }
  if (lost.questions.length + lost.blocks.length + passages.length > 0) {
    const parts = {
      questions: toJson(lost.questions),
      blocks: toJson(lost.blocks),
      passages: toJson(passages),
    }
    const row = { classId: before.id, untilRevision: before.revision, ...parts }
    await scope.insert('earlierParts', row).execute()
  }

  // A part that is put back is compared with what it was when it was removed.
  const known = {
    blocks: [...history.removedBlocks, ...blocks],
    questions: [...history.earlierQuestions.map(({ question }) => question), ...history.questions],
    passages: fromJson(before.passages),
  }
  const renewed = renewalsBy(known, edited, before.revision + 1, meanings)
  return toJson({ ...history.renewals, ...renewed })
}
