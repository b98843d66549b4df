import { setTimeout as sleep } from 'node:timers/promises'
import PQueue from 'p-queue'
import pRetry from 'p-retry'
import { isDeferral, isOutOfReach, isRefusedMailbox } from './failures'
import type { Mail, Mailer } from './mailer'

const FIRST_RETRY_MS = 250
const LONGEST_RETRY_MS = 15_000

export interface Posted {
  /** Resolves once the mail has left the queue, sent or not. */
  left: Promise<unknown>
}

interface OutboxOptions {
  /** How long a mail is worth sending. */
  keepMs: number
  /** Hears of each mail that was given up, whether or not its sender still waits. */
  onFailure(error: unknown): void
}

/**
 * Queues mail, so that a whole school can ask at once. Posting rejects if the mail server's refusal
 * comes in time or it is known to be down. Otherwise the mail goes in its turn, and is tried again
 * until it does. The queue is in memory, since a stored mail would be a stored code.
 */
export function openOutbox(mailer: Mailer, { keepMs, onFailure }: OutboxOptions) {
  const queue = new PQueue({ concurrency: mailer.maxConnections })
  let outage: unknown
  let closed = false

  async function attempt(deliver: () => Promise<unknown>) {
    try {
      await deliver()
      outage = undefined
    } catch (error) {
      if (!isOutOfReach(error)) outage = undefined
      // A mail server that allows fewer connections turns the rest away, and looks down to them.
      else if (queue.pending > 1) queue.concurrency = queue.pending - 1
      else outage = error
      throw error
    }
  }

  async function post(deliver: () => Promise<unknown>): Promise<Posted> {
    if (queue.pending === 0) queue.concurrency = mailer.maxConnections
    let state: 'awaited' | 'promised' | 'withdrawn' = 'awaited'
    const worthRetrying = (error: unknown) =>
      isOutOfReach(error)
        ? !outage || state === 'promised'
        : isDeferral(error) && !isRefusedMailbox(error)
    const inTurn = async () => (closed || state === 'withdrawn' ? undefined : attempt(deliver))
    const sent = pRetry(() => queue.add(inTurn), {
      retries: Infinity,
      maxRetryTime: keepMs,
      minTimeout: FIRST_RETRY_MS,
      maxTimeout: LONGEST_RETRY_MS,
      unref: true,
      shouldRetry: ({ error }) => worthRetrying(error),
    })
    const left = sent.catch(onFailure)
    const noVerdict = sleep(mailer.verdictTimeoutMs, true, { ref: false })
    if (await Promise.race([sent.then(() => false), noVerdict])) {
      state = outage ? 'withdrawn' : 'promised'
      if (outage) throw outage
    }
    return { left }
  }

  let checking: Promise<Posted> | undefined

  return {
    send: (mail: Mail) => post(() => mailer.send(mail)),
    /** Ends as `send` would, but sends nothing. Callers share one check, so they cannot fill the queue. */
    check: () => (checking ??= post(mailer.check).finally(() => (checking = undefined))),
    isDown: () => outage !== undefined,
    async close() {
      closed = true
      await mailer.close()
    },
  }
}
