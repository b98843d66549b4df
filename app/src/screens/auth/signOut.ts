import { revokeToken } from '../../api/auth'
import { createApiClient } from '../../api/client'
import { confirm } from '../../components/ui'
import { removeAccount, tokenOf, type Account } from '../../stores/accounts'

export async function confirmSignOut({ key, serverUrl, membership }: Account) {
  const kept =
    membership.role === 'student'
      ? ' Work that has not been sent stays on this device, and is sent when you do.'
      : ''
  const confirmed = await confirm({
    title: 'Sign out?',
    message: `You will need a connection and a new code to sign in again.${kept}`,
    confirmLabel: 'Sign out',
    destructive: true,
  })
  if (!confirmed) return

  const token = tokenOf(key)
  await removeAccount(key)
  // Offline, the server cannot be told; the token is gone from the device all the same.
  revokeToken(createApiClient(serverUrl, () => token)).catch(() => undefined)
}
