import { t } from '@hybrid-school/core'
import { toast } from '../../components/ui/prompts'
import { removeAccount, tokenOf, useDevice, type Account } from '../../stores/accounts'
import { endSignIns, keepToEnd } from '../../stores/endedSignIns'
import { forgetDownloads } from '../downloads/device'

/** Unsent work stays. */
export async function leaveDevice(key: string) {
  await removeAccount(key)
  // Nobody else on a shared phone could see them, or free their space.
  await forgetDownloads(key)
}

/** The token is ended on the server now, or at the next connection. */
export async function signOut({ key, serverUrl }: Account) {
  const token = tokenOf(key)
  // A full disk must not keep anyone signed in.
  if (token) await keepToEnd(serverUrl, token).catch(console.warn)
  await leaveDevice(key)
  endSignIns().catch(console.warn)
}

/** For an account that its school has closed. What it was shown of other people goes with it. */
export async function closeAccount(key: string) {
  const wasOpen = useDevice.getState().activeKey === key
  await leaveDevice(key)
  if (!wasOpen) return
  toast(
    t('Your school has closed this account. Work that was not sent stays on this device.'),
    'bad',
  )
}
