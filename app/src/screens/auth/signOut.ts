import { t } from '@hybrid-school/core'
import { revokeToken } from '../../api/auth'
import { createApiClient } from '../../api/client'
import { confirm, toast } from '../../components/ui'
import { forgetDownloads } from '../../offline/downloads/device'
import { countUnsent } from '../../offline/unsent'
import { removeAccount, tokenOf, type Account } from '../../stores/accounts'

/** Unsent work stays. */
async function leaveDevice(key: string) {
  await removeAccount(key)
  // Nobody else on a shared phone could see them, or free their space.
  await forgetDownloads(key)
}

export async function confirmSignOut({ key, serverUrl, membership }: Account) {
  const sentences = [
    t('You will need a connection and a new code to sign in again.'),
    membership.role === 'student' && t('Your downloads are removed.'),
    (await countUnsent(key)) > 0 &&
      t(
        'Some of your work has not been sent. It stays on this device, and is sent when you sign in here again.',
      ),
  ]
  const confirmed = await confirm({
    title: t('Sign out?'),
    message: sentences.filter(Boolean).join(' '),
    confirmLabel: t('Sign out'),
    destructive: true,
  })
  if (!confirmed) return

  const token = tokenOf(key)
  const leaving = leaveDevice(key)
  // Offline, the server cannot be told; the token is gone from the device all the same.
  revokeToken(createApiClient(serverUrl, () => token)).catch(() => undefined)
  await leaving
}

/** For an account that its school has closed. What it was shown of other people goes with it. */
export async function closeAccount(key: string) {
  await leaveDevice(key)
  toast(
    t('Your school has closed this account. Work that was not sent stays on this device.'),
    'bad',
  )
}
