import { createApiClient } from '../../api/client'
import { createWorkServer } from '../../api/sync'
import { keyValues } from '../../platform/keyValues'
import { accountKeyOf, findAccount, useDevice } from '../../stores/accounts'
import { accountsWithReceipts, KeptWork } from '../keptWork'
import { returnReceipts } from '../returnReceipts'
import { readDeviceId } from './deviceId'

/** Students who have signed out, as in a computer room, have no engine. Their receipts need no token. */
export async function returnLeaversReceipts() {
  const { serverUrl } = useDevice.getState()
  if (!serverUrl) return
  const leavers = (await accountsWithReceipts(keyValues)).filter(
    (key) => key.startsWith(accountKeyOf(serverUrl, '')) && !findAccount(key),
  )
  if (leavers.length === 0) return
  const server = createWorkServer(createApiClient(serverUrl), readDeviceId)
  const news = await server.fetchRestores()
  for (const key of leavers) {
    await returnReceipts(server, new KeptWork(keyValues, key, Date.now), news)
  }
}
