import { progressPercent, type ItemType, type SyncRequest } from '@hybrid-school/core'
import type { Selectable } from 'kysely'
import { fromJson, toJson, type Json } from '../../platform/db/columns'
import { isListed } from '../../platform/db/lists'
import { prepared } from '../../platform/db/prepared'
import type { Scope } from '../../platform/db/scope'
import type { Tables } from '../../platform/db/tables'
import { paced } from '../../platform/pace'
import type { Signer } from '../../platform/storage/signer'
import type { AttemptRow, ProgressRow } from '../attempts/tables'
import type { HandoutRow } from '../items/tables'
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
  student: { id: string; displayName: string; extraTimePercent?: number | null }
  item: { id: string; itemType: ItemType; title: string }
  /** When the item reached the student, and was downloaded. */
  reached?: HandoutRow
  attempts: AttemptRow[]
  extension?: Selectable<Tables['extensions']>
  progress?: ProgressRow & { percent: number }
}

export const nameOf = prepared((scope, id: string) =>
  scope
    .from('users')
    .leftJoin('allowances', 'allowances.studentId', 'users.id')
    .select(['id', 'displayName', 'extraTimePercent'])
    .where('id', '=', id),
)

/** Long work is read a part at a time. */
const ITEMS_AT_A_TIME = 50

const headingsOf = prepared((scope, itemIds: Json<string[]>) =>
  scope
    .from('items')
    .select(['id', 'itemType', 'title', 'partIds'])
    .where(isListed(scope, 'id', itemIds)),
)

const ITEM_COLUMN = {
  receipts: 'itemId',
  progress: 'classId',
  extensions: 'testId',
  attempts: 'testId',
} as const

/** Gives the way to read the caller's rows of a table for some items, and then to pick out each item's. */
function ownRowsOf<Table extends keyof typeof ITEM_COLUMN>(table: Table) {
  const column = ITEM_COLUMN[table]
  const read = prepared((scope, studentId: string, itemIds: Json<string[]>) =>
    scope
      .from(table as 'receipts')
      .selectAll()
      .where('studentId', '=', studentId)
      .where(isListed(scope, column, itemIds)),
  )
  return async (scope: Scope, items: { id: string }[]) => {
    const ids = toJson(items.map(({ id }) => id))
    const rows = items.length > 0 ? await read(scope, scope.user.id, ids) : []
    return (itemId: string) =>
      rows.filter((row) => row[column as 'itemId'] === itemId) as Selectable<Tables[Table]>[]
  }
}

const ownHandouts = ownRowsOf('receipts')
const ownProgress = ownRowsOf('progress')
const ownExtensions = ownRowsOf('extensions')
const ownAttempts = ownRowsOf('attempts')

async function workOn(scope: Scope, itemIds: string[]) {
  const headings = await headingsOf(scope, toJson(itemIds))
  const ofType = (type: ItemType) => headings.filter(({ itemType }) => itemType === type)
  const handoutsOf = await ownHandouts(scope, headings)
  const progressOf = await ownProgress(scope, ofType('class'))
  const extensionsOf = await ownExtensions(scope, ofType('test'))
  const attemptsOf = await ownAttempts(scope, ofType('test'))
  return headings.map(({ id, itemType, title, partIds }) => {
    const [row] = progressOf(id)
    return {
      item: { id, itemType, title },
      reached: handoutsOf(id)[0],
      extension: extensionsOf(id)[0],
      attempts: attemptsOf(id).sort((a, b) => a.attemptNumber - b.attemptNumber),
      progress: row && {
        ...row,
        percent: progressPercent(fromJson(partIds), fromJson(row.completedBlockIds)),
      },
    }
  })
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
  const { networkId } = scope
  for await (const some of scope.inParts([...new Set(itemIds)], ITEMS_AT_A_TIME)) {
    for await (const work of paced(await workOn(scope, some))) {
      const acknowledged: Acknowledged = {
        at: scope.now(),
        era,
        deviceId,
        networkId,
        student,
        ...work,
      }
      receipts[work.item.id] = signer.seal(PURPOSE, acknowledged)
    }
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
