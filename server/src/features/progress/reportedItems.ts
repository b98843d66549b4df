import type { ItemType } from '@hybrid-school/core'
import { sql, type SqlBool } from 'kysely'
import { toJson, type Json } from '../../platform/db/columns'
import { isListed } from '../../platform/db/lists'
import { bytesIn } from '../../platform/db/paging'
import { prepared } from '../../platform/db/prepared'
import type { Scope } from '../../platform/db/scope'
import { assertAssigned, foundItem } from '../items/access'
import { hasEarlierParts } from '../items/classes/history'
import { recordHandout, withHandouts } from '../items/handouts'
import { isItemAssigned } from '../policy/assigned'
import { WORK_COLUMNS } from './stored'

/** A larger item, or larger work, is read only when its turn comes: the batch may be full by then. */
const MOST_BYTES_READ_AHEAD = 20_000
const ANY_SIZE = 2 ** 31 - 1

const withOwnWork = prepared(
  (scope, studentId: string, itemIds: Json<string[]>, mostBytes: number) =>
    withHandouts(scope.from('items'), studentId)
      .leftJoin('progress', (on) =>
        on.on('progress.studentId', '=', studentId).onRef('progress.classId', '=', 'items.id'),
      )
      .select(['items.id', 'itemType', 'status', 'revision', 'partIds', 'questions', 'renewals'])
      .select(['firstFetchedAt', 'fetchedRevision', 'downloadedAt', hasEarlierParts])
      .select(['progress.id as progressId', 'finishedAt', ...WORK_COLUMNS])
      .select(
        sql<SqlBool | null>`case when "firstFetchedAt" is null
          then ${isItemAssigned(scope, studentId)} end`.as('isAssigned'),
      )
      .where(isListed(scope, 'items.id', itemIds))
      .where(
        sql`${bytesIn('partIds')} + ${bytesIn('questions')} + coalesce(${bytesIn('answers')}, 0)`,
        '<=',
        mostBytes,
      ),
)

type ReportedItem = Awaited<ReturnType<typeof withOwnWork>>[number]

/** The items that a student reports on in one write, each with their work as the write found it. */
export class ReportedItems {
  private readonly read = new Map<string, ReportedItem>()
  /** Admitted, and never fetched. */
  private readonly lackingHandouts = new Set<string>()

  constructor(private readonly scope: Scope) {}

  /** Reads in one query what would take one for each. It neither admits nor refuses any. */
  async readAhead(itemIds: string[], mostBytes = MOST_BYTES_READ_AHEAD) {
    if (itemIds.length === 0) return
    const { scope } = this
    for (const item of await withOwnWork(scope, scope.user.id, toJson(itemIds), mostBytes)) {
      this.read.set(item.id, item)
    }
  }

  /**
   * Lets a student report on an item that is theirs, or that reached them while it was, since the
   * report may have waited in a queue.
   */
  async admit(itemId: string, type?: ItemType) {
    if (!this.read.has(itemId)) await this.readAhead([itemId], ANY_SIZE)
    const item = foundItem(this.read.get(itemId), type)
    if (item.firstFetchedAt === null) {
      assertAssigned(item, Boolean(item.isAssigned))
      this.lackingHandouts.add(itemId)
    }
    return item
  }

  /** Notes that all those admitted have reached the student. */
  async storeHandouts() {
    await recordHandout(this.scope, ...this.lackingHandouts)
    this.lackingHandouts.clear()
  }
}
