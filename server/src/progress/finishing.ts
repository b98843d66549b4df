import { fromJson, toJson } from '../db/columns'
import { listed } from '../db/lists'
import type { NetworkScope } from '../db/scope'
import type { ItemRow } from '../items/tables'

export function completesAll(blockIds: string[], completedBlockIds: string[]) {
  const completed = new Set(completedBlockIds)
  return blockIds.every((id) => completed.has(id))
}

/** Call in the write that changed a class's blocks, which can finish it or reopen it for anyone. */
export async function reconsiderFinished(scope: NetworkScope, { id, partIds }: ItemRow) {
  const blockIds = fromJson(partIds)
  const rows = await scope
    .from('progress')
    .select(['id', 'completedBlockIds', 'finishedAt'])
    .where('classId', '=', id)
    .execute()
  const flipped = rows.filter(
    (row) => completesAll(blockIds, fromJson(row.completedBlockIds)) !== (row.finishedAt !== null),
  )
  if (flipped.length === 0) return
  await scope
    .update('progress')
    .set((row) => ({
      finishedAt: row.case().when('finishedAt', 'is', null).then(row.ref('updatedAt')).end(),
    }))
    .where('id', 'in', listed(scope, toJson(flipped.map((row) => row.id))))
    .execute()
}
