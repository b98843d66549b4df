import {
  compareTurns,
  MAX_SYNC_ENTRIES,
  mergeProgress,
  type AttemptEntry,
  type SyncEntry,
} from '@hybrid-school/core'
import type { Clock } from './clock'
import type { Changes, ItemRef, Queued, WorkRecords } from './records'

/** Small enough for a weak connection's time-out, and for a proxy's usual 1 MB limit. */
export const MAX_BATCH_BYTES = 256 * 1024

export const inOrder = (records: WorkRecords): Queued[] =>
  Object.values(records.queue).sort(
    (a, b) => a.order - b.order || a.entry.id.localeCompare(b.entry.id),
  )

export const queuedFor = (records: WorkRecords, itemId: string) =>
  inOrder(records).filter((queued) => queued.item.itemId === itemId)

/** Why the server turned down work on an item that is still on this device. */
export const refusalOf = (records: WorkRecords, itemId: string) =>
  queuedFor(records, itemId).findLast(({ refusal }) => refusal)?.refusal

export const removing = (entries: Queued[]): NonNullable<Changes['queue']> =>
  Object.fromEntries(entries.map(({ entry }) => [entry.id, null]))

export const isAttemptEntry = (entry: SyncEntry): entry is AttemptEntry =>
  entry.kind.startsWith('attempt.')

const areOfOneTurn = (a: SyncEntry, b: SyncEntry) =>
  !isAttemptEntry(a) || !isAttemptEntry(b) || compareTurns(a.body, b.body) === 0

/** The kinds of earlier entry for the same item that a new one makes needless. */
const REPLACES: Record<SyncEntry['kind'], SyncEntry['kind'][]> = {
  progress: ['progress'],
  'attempt.start': ['attempt.start'],
  'attempt.save': ['attempt.save'],
  'attempt.submit': ['attempt.save'],
  // Late work counts only if the server knows of the download, even one removed since.
  download: [],
}

/** Work on another revision of a class stays an entry of its own, since its choices name other options. */
const covers = (entry: SyncEntry, earlier: SyncEntry) =>
  entry.kind === 'progress' && earlier.kind === 'progress'
    ? entry.body.revision === earlier.body.revision
    : REPLACES[entry.kind].includes(earlier.kind)

/** Saves and submissions carry every answer already; progress carries only what is new. */
function absorb(entry: SyncEntry, earlier: SyncEntry): SyncEntry {
  if (entry.kind !== 'progress' || earlier.kind !== 'progress') return entry
  return { ...entry, body: { ...entry.body, ...mergeProgress(earlier.body, entry.body) } }
}

/** What gives a new entry its time and its id. */
export interface Stamps {
  clock: Clock
  newId(): string
}

type WithoutId<Entry> = Entry extends SyncEntry ? Omit<Entry, 'id'> : never

/**
 * Puts an entry at the end of the queue in place of those that it covers. It has an id of its own,
 * so the reply to one of them that is already on its way cannot remove the newer work.
 */
export function enqueue(
  stamps: Stamps,
  records: WorkRecords,
  item: ItemRef,
  write: WithoutId<SyncEntry>,
): NonNullable<Changes['queue']> {
  const entry: SyncEntry = { ...write, id: stamps.newId() }
  const all = inOrder(records)
  const replaced = all.filter(
    (queued) =>
      queued.item.itemId === item.itemId &&
      covers(entry, queued.entry) &&
      areOfOneTurn(entry, queued.entry),
  )
  const queued: Queued = {
    entry: replaced.reduceRight((merged, earlier) => absorb(merged, earlier.entry), entry),
    item,
    order: (all.at(-1)?.order ?? 0) + 1,
    queuedAt: stamps.clock.now(),
  }
  return { ...removing(replaced), [entry.id]: queued }
}

/** The longest run from the front that fits one request. An oversized entry goes alone. */
export function takeBatch(waiting: Queued[], maxEntries = MAX_SYNC_ENTRIES): Queued[] {
  const batch: Queued[] = []
  let bytes = 0
  for (const queued of waiting.slice(0, maxEntries)) {
    bytes += new TextEncoder().encode(JSON.stringify(queued.entry)).length
    if (bytes > MAX_BATCH_BYTES && batch.length > 0) break
    batch.push(queued)
  }
  return batch
}

/** The items on which the student's own work is waiting. A note of a download is not work. */
export const unsentItemIds = (records: WorkRecords) =>
  new Set(
    Object.values(records.queue)
      .filter(({ entry }) => entry.kind !== 'download')
      .map(({ item }) => item.itemId),
  )
