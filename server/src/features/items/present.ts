import { toInstant, toInstantOrNull } from '@hybrid-school/core'
import { fromJson } from '../../platform/db/columns'
import type { NetworkScope } from '../../platform/db/scope'
import { readGroupIds } from './groups'
import { statusAt } from './status'
import type { ItemRow } from './tables'

/** Enough to list an item without reading its content. */
export const SUMMARY_COLUMNS = [
  'id',
  'ownerId',
  'networkId',
  'itemType',
  'title',
  'subject',
  'gradeLevel',
  'topics',
  'visibility',
  'status',
  'dueAt',
  'closedAt',
  'revision',
  'updatedAt',
  'partIds',
] as const

type SummaryRow = Pick<ItemRow, (typeof SUMMARY_COLUMNS)[number]>

export function toSummary(item: SummaryRow, groupIds: string[], now: number) {
  const { id, ownerId, networkId, itemType, title, subject, gradeLevel, visibility, revision } =
    item
  return {
    id,
    ownerId,
    networkId,
    itemType,
    title,
    subject,
    gradeLevel,
    visibility,
    revision,
    groupIds,
    topics: fromJson(item.topics),
    status: statusAt(item, now),
    dueAt: toInstantOrNull(item.dueAt),
    updatedAt: toInstant(item.updatedAt),
    partCount: fromJson(item.partIds).length,
  }
}

export async function summarise(scope: NetworkScope, item: ItemRow) {
  const groupIdsOf = await readGroupIds(scope, [item.id])
  return toSummary(item, groupIdsOf(item.id), scope.now())
}
