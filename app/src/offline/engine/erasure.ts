import { chunks, MAX_ERASURES_ASKED, t } from '@hybrid-school/core'
import { createApiClient } from '../../api/client'
import { fetchErasedAmong } from '../../api/personalData'
import { toast } from '../../components/ui/prompts'
import { documents } from '../../platform/documents'
import { keyValues } from '../../platform/keyValues'
import { accountKeyOf, findAccount, useDevice } from '../../stores/accounts'
import { leaveDevice } from './leaving'

/** A record's key is `KIND/ACCOUNT/…`. */
const accountOf = (recordKey: string) => recordKey.split('/')[1] ?? ''

/** The one thing that wipes unsent work. Only our own server's word may set it off. */
export async function wipeErased(key: string) {
  const wasOpen = useDevice.getState().activeKey === key
  if (findAccount(key)) await leaveDevice(key)
  for (const name of await documents.names(key)) await documents.remove(key, name)
  const records = await keyValues.getAllKeys()
  await keyValues.multiRemove(records.filter((record) => accountOf(record) === key))
  if (wasOpen) toast(t('Your school has erased this account, here too.'), 'bad')
}

/** Asks after those whose sign-in has ended, as no refusal will ever tell of their erasure. */
export async function wipeErasedLeavers() {
  const { serverUrl, accounts } = useDevice.getState()
  if (!serverUrl) return
  const prefix = accountKeyOf(serverUrl, '')
  const held = [
    ...(await keyValues.getAllKeys()).map(accountOf),
    ...(await documents.accounts()),
    ...accounts.map(({ key }) => key),
  ]
  const userIds = [...new Set(held)]
    .filter((key) => key.startsWith(prefix) && findAccount(key)?.needsSignIn !== false)
    .map((key) => key.slice(prefix.length))
  for (const some of chunks(userIds, MAX_ERASURES_ASKED)) {
    const erased = await fetchErasedAmong(createApiClient(serverUrl), some)
    for (const id of erased) await wipeErased(prefix + id)
  }
}
