import { t } from '@hybrid-school/core'
import { revokeToken } from '../../api/auth'
import { createApiClient } from '../../api/client'
import { confirm, toast } from '../../components/ui'
import { leaveDevice } from '../../offline/engine/leaving'
import { countUnsent } from '../../offline/unsent'
import { tokenOf, type Account } from '../../stores/accounts'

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
