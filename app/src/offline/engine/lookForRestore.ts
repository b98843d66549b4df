import { createApiClient } from '../../api/client'
import { createWorkServer } from '../../api/sync'
import { keyValues } from '../../platform/keyValues'
import { accountKeyOf, findAccount, useDevice } from '../../stores/accounts'
import { accountsWithReceipts, KeptWork } from '../keptWork'
import { returnReceipts } from '../returnReceipts'
import { readDeviceId } from './deviceId'
import type { StudentEngine } from './studentEngine'

/**
 * A device with nothing to send hears of a restore from no reply, so it asks: once, for these
 * students and for those who have signed out, as in a computer room. Receipts need no token.
 */
export async function lookForRestore(students: StudentEngine[]) {
  const { serverUrl, accounts } = useDevice.getState()
  const workOf = (key: string) => students.find(({ session }) => session.key === key)?.work
  const holders = (await accountsWithReceipts(keyValues)).filter(
    (key) => workOf(key) || !findAccount(key),
  )
  for (const url of new Set([serverUrl, ...accounts.map((account) => account.serverUrl)])) {
    const keys = holders.filter((key) => url && key.startsWith(accountKeyOf(url, '')))
    if (!url || keys.length === 0) continue
    const server = createWorkServer(createApiClient(url), readDeviceId)
    const news = await server.fetchRestores()
    for (const key of keys) {
      await (workOf(key)?.watch.heed(news) ??
        returnReceipts(server, new KeptWork(keyValues, key, Date.now), news))
    }
  }
}
