import { fromJson, toJson } from '../../platform/db/columns'
import { listed } from '../../platform/db/lists'
import { readAllOf } from '../../platform/db/paging'
import type { NetworkScope } from '../../platform/db/scope'
import type { ItemRow } from '../items/tables'
import { completedIn } from './stored'

/** A row can list 500 blocks. */
const ROWS_AT_A_TIME = 25

export function completesAll(blockIds: string[], completedBlockIds: string[]) {
  const completed = new Set(completedBlockIds)
  return blockIds.every((id) => completed.has(id))
}

/** Call in the write that changed a class's blocks, which can finish it or reopen it for anyone. */
export async function reconsiderFinished(scope: NetworkScope, item: ItemRow) {
  const { id } = item
  const ofClass = () => scope.from('progress').select('id').where('classId', '=', id)
  const rows = await readAllOf(scope, [id], ofClass, { by: 'classId', holds: 'text', id: 'id' })
  for await (const some of scope.inParts(
    rows.map((row) => row.id),
    ROWS_AT_A_TIME,
  )) {
    await reconsider(scope, item, some)
  }
}

async function reconsider(scope: NetworkScope, item: ItemRow, progressIds: string[]) {
  const [blockIds, renewals] = [fromJson(item.partIds), fromJson(item.renewals)]
  const rows = await scope
    .from('progress')
    .select(['id', 'completedBlockIds', 'classRevision', 'finishedAt'])
    .where('id', 'in', progressIds)
    .execute()
  const flipped = rows.filter(
    (row) => completesAll(blockIds, completedIn(row, renewals)) !== (row.finishedAt !== null),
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
