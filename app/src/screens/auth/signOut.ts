import { t } from '@hybrid-school/core'
import { confirm } from '../../components/ui'
import { signOut } from '../../offline/engine/leaving'
import { countUnsent } from '../../offline/unsent'
import type { Account } from '../../stores/accounts'

export async function confirmSignOut(account: Account) {
  const { key, membership } = account
  const sentences = [
    t('You will need a connection, and a new code or your card, to sign in again.'),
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
  if (confirmed) await signOut(account)
}

/** Anyone may remove a name, as its owner may have left for good. Their work is not theirs to destroy. */
export async function confirmRemoval(account: Account) {
  const name = account.user.displayName
  const sentences = [
    (await countUnsent(account.key)) > 0 &&
      t(
        '{name} has work that has not been sent. It stays on this device, but is not sent until they sign in here again.',
        { name },
      ),
    t(
      'Their downloads are removed, and they will need a connection, and a new code or their card, to sign in.',
    ),
  ]
  const confirmed = await confirm({
    title: t('Remove {name} from this device?', { name }),
    message: sentences.filter(Boolean).join(' '),
    confirmLabel: t('Remove'),
    destructive: true,
  })
  if (confirmed) await signOut(account)
}
