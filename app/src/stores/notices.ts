import pLimit from 'p-limit'
import { notifier } from '../platform/notifier'
import type { Notice } from '../platform/notifier.types'
import { useDevice } from './accounts'

const oneAtATime = pLimit(1)

/**
 * One change at a time, or a reminder that is still being scheduled would outlive a sign-out.
 * A failure costs nothing that the inbox does not also show.
 */
function inTurn(change: () => Promise<void>) {
  oneAtATime(change).catch(console.warn)
}

const prefixOf = (accountKey: string) => `${accountKey}/`

/** On a shared phone, nothing stays shown or scheduled for anyone but the open account. */
export function withdrawOthersNotices(openKey: string | null) {
  inTurn(() => notifier.withdraw((id) => openKey === null || !id.startsWith(prefixOf(openKey))))
  inTurn(() => notifier.setBadge(0))
}

export type Notices = ReturnType<typeof noticesOf>

/** The notifier as one account sees it. It does nothing once another account is open. */
export function noticesOf(accountKey: string) {
  const prefix = prefixOf(accountKey)
  const ownId = (id: string) => (id.startsWith(prefix) ? id.slice(prefix.length) : undefined)
  const whileOpen = (change: () => Promise<void>) =>
    inTurn(async () => {
      if (useDevice.getState().activeKey === accountKey) await change()
    })
  return {
    post: (notice: Notice, delayMs?: number) =>
      whileOpen(() => notifier.post({ ...notice, id: prefix + notice.id }, delayMs)),
    withdraw: (matches: (id: string) => boolean) =>
      whileOpen(() => notifier.withdraw((id) => matches(ownId(id) ?? ''))),
    setBadge: (count: number) => whileOpen(() => notifier.setBadge(count)),
    onTap: (listener: (id: string) => void) =>
      notifier.onTap((id) => {
        const own = ownId(id)
        if (own) listener(own)
      }),
  }
}
