import { MAX_RETURNED_AT_ONCE, type RestoreNews, type ReturnedWork } from '@hybrid-school/core'
import type { KeptWork } from './keptWork'
import type { RecoveryServer } from './ports'
import { MAX_BATCH_BYTES } from './queue'

async function* batchesSince(kept: KeptWork, since: number) {
  let batch: ReturnedWork['works'] = []
  let size = 0
  for (const itemId of await kept.itemsWithReceipts()) {
    const found = await kept.receiptFor(itemId)
    if (!found || found.at < since) continue
    const work = { receipt: found.receipt, wordings: await kept.wordingsOf(itemId) }
    const { length } = JSON.stringify(work)
    if (batch.length === MAX_RETURNED_AT_ONCE || (size > 0 && size + length > MAX_BATCH_BYTES)) {
      yield batch
      batch = []
      size = 0
    }
    batch.push(work)
    size += length
  }
  if (batch.length > 0) yield batch
}

/** False if the account has already dealt with this restore. It is safe to stop and start again. */
export async function returnReceipts(server: RecoveryServer, kept: KeptWork, news: RestoreNews) {
  if (news.restoreId === (await kept.lastRestore()).id) return false
  const since = news.since ? Date.parse(news.since) : Infinity
  for await (const works of batchesSince(kept, since)) await server.returnWork(works)
  await kept.noteRestore(news.restoreId)
  return true
}
