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

const DEVICE_PREFIX = 'device/'

const prefixOf = (accountKey: string) => `${accountKey}/`

/** On a shared phone, nothing stays shown or scheduled for anyone but the open account, or the device. */
export function withdrawOthersNotices(openKey: string | null) {
  const kept = [DEVICE_PREFIX, ...(openKey ? [prefixOf(openKey)] : [])]
  inTurn(() => notifier.withdraw((id) => !kept.some((prefix) => id.startsWith(prefix))))
  inTurn(() => notifier.setBadge(0))
}

/** Notices for whoever holds the device. They name nobody. */
export const deviceNotices = {
  post: (notice: Notice, delayMs: number) =>
    inTurn(async () => {
      if ((await notifier.permission()) !== 'granted') return
      await notifier.post({ ...notice, id: DEVICE_PREFIX + notice.id }, delayMs)
    }),
  withdraw: (noticeId: string) =>
    inTurn(() => notifier.withdraw((id) => id === DEVICE_PREFIX + noticeId)),
}

/** Resolves once the system has all that was asked of it so far. */
export const noticesSettled = () => oneAtATime(() => undefined)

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
