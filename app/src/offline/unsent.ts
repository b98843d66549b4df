import { unsentItemIds } from './queue'
import { RecordStore } from './recordStore'
import { workStorage } from './workStorage'

/** How many classes and tests have work on this device that the server has not confirmed. */
export async function countUnsent(accountId: string): Promise<number> {
  const records = new RecordStore(workStorage, accountId)
  await records.reload()
  return unsentItemIds(records.state.getState()).size
}
