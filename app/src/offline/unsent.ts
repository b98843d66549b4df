import { keyValues } from '../platform/keyValues'
import { unsentItemIds } from './queue'
import { RecordStore } from './recordStore'

/** How many classes and tests have work on this device that the server has not confirmed. */
export async function countUnsent(accountId: string): Promise<number> {
  const records = new RecordStore(keyValues, accountId)
  await records.reload()
  return unsentItemIds(records.state.getState()).size
}
