import { progressPercent, type ItemType, type SyncRequest } from '@hybrid-school/core'
import type { Selectable } from 'kysely'
import { fromJson } from '../../platform/db/columns'
import { prepared } from '../../platform/db/prepared'
import type { Scope } from '../../platform/db/scope'
import type { Tables } from '../../platform/db/tables'
import { paced } from '../../platform/pace'
import type { Signer } from '../../platform/storage/signer'
import { attemptsOfStudent } from '../attempts/store'
import type { AttemptRow, ProgressRow } from '../attempts/tables'
import { receiptOf } from '../items/receipts'
import type { ReceiptRow } from '../items/tables'
import { eraOf, readRestores } from './restores'

const PURPOSE = 'receipts'

/**
 * All that the server held of one student's work on one item, as its own rows. So work comes back
 * with the times and the verdict that it had, whatever became of the dates that it was judged by.
 * Devices hold these across upgrades: a column that is added to these tables needs a default.
 */
export interface Acknowledged {
  at: number
  era: string
  deviceId: string
  networkId: string
  student: { id: string; displayName: string }
  item: { id: string; itemType: ItemType; title: string }
  /** When the item reached the student, and was downloaded. */
  reached?: ReceiptRow
  attempts: AttemptRow[]
  extension?: Selectable<Tables['extensions']>
  progress?: ProgressRow & { percent: number }
}

export const nameOf = prepared((scope, id: string) =>
  scope.from('users').select(['id', 'displayName']).where('id', '=', id),
)

const headingOf = prepared((scope, id: string) =>
  scope.from('items').select(['id', 'itemType', 'title', 'partIds']).where('id', '=', id),
)

const extensionOf = prepared((scope, studentId: string, testId: string) =>
  scope
    .from('extensions')
    .selectAll()
    .where('studentId', '=', studentId)
    .where('testId', '=', testId),
)

const progressOf = prepared((scope, studentId: string, classId: string) =>
  scope
    .from('progress')
    .selectAll()
    .where('studentId', '=', studentId)
    .where('classId', '=', classId),
)

async function workOn(scope: Scope, itemId: string) {
  const studentId = scope.user.id
  const [heading] = await headingOf(scope, itemId)
  if (!heading) return undefined
  const { partIds, ...item } = heading
  const [reached] = await receiptOf(scope, studentId, itemId)
  if (item.itemType === 'test') {
    const [extension] = await extensionOf(scope, studentId, itemId)
    return { item, reached, extension, attempts: await attemptsOfStudent(scope, studentId, itemId) }
  }
  const [row] = await progressOf(scope, studentId, itemId)
  const progress = row && {
    ...row,
    percent: progressPercent(fromJson(partIds), fromJson(row.completedBlockIds)),
  }
  return { item, reached, progress, attempts: [] }
}

/** By item id, a receipt for the calling student's work. Call it once that work is on disk. */
export async function issueReceipts(
  scope: Scope,
  signer: Signer,
  itemIds: string[],
  { deviceId, era }: { deviceId: string; era?: string },
) {
  const receipts: Record<string, string> = {}
  const [student] = itemIds.length > 0 ? await nameOf(scope, scope.user.id) : []
  if (!student) return receipts
  era ??= eraOf(await readRestores(scope.services.database))
  for await (const itemId of paced(new Set(itemIds))) {
    const work = await workOn(scope, itemId)
    if (!work) continue
    const { networkId } = scope
    const acknowledged: Acknowledged = {
      at: scope.now(),
      era,
      deviceId,
      networkId,
      student,
      ...work,
    }
    receipts[itemId] = signer.seal(PURPOSE, acknowledged)
  }
  return receipts
}

export const readReceipt = (signer: Signer, receipt: string) =>
  signer.unseal(PURPOSE, receipt) as Acknowledged | undefined

/** The items of those entries of a batch whose work the server now holds. */
export const itemsHeld = (
  entries: SyncRequest['entries'],
  outcomes: { status: number; error?: { code: string } }[],
) =>
  entries.flatMap(({ body }, place) => {
    const { status, error } = outcomes[place]!
    if (status !== 200 && error?.code !== 'already_submitted') return []
    const { testId, classId, itemId } = body as Record<string, unknown>
    return [testId, classId, itemId].filter((id) => typeof id === 'string').slice(0, 1)
  })
