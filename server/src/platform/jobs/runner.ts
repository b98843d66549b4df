import { setMaxListeners } from 'node:events'
import type { FastifyBaseLogger } from 'fastify'
import type { Services } from '../services'
import { JobQueue, LEASE_MS, type JobKind } from './queue'
import type { JobRow } from './tables'

const POLL_MS = 1000
const MAX_TRIES = 5
const FIRST_RETRY_MS = 30_000
/** How long an interrupted job has to tidy up. One that waits on a silent store is then left. */
const TIDY_UP_MS = 3000

export interface JobHandler<Payload> {
  /** Must be safe to repeat: a process can die after the work and before recording it. */
  run(payload: Payload, signal: AbortSignal): Promise<unknown>
  /** Called in place of `run` once every try has failed. */
  giveUp?(payload: Payload): Promise<unknown>
}

type Registered = JobHandler<never> & { everyMs?: number }

/** Fails a while after `signal` aborts. */
const givenUp = (signal: AbortSignal) =>
  new Promise<never>((_, reject) =>
    signal.addEventListener('abort', () => setTimeout(reject, TIDY_UP_MS, signal.reason).unref()),
  )

/** Runs jobs of one kind in turn, and different kinds side by side, so that none holds up another. */
export class JobRunner {
  private readonly queue: JobQueue
  private readonly handlers = new Map<string, Registered>()
  private readonly draining = new Map<string, Promise<void>>()
  private readonly stopping = new AbortController()
  private timer?: NodeJS.Timeout
  private polling: Promise<unknown> = Promise.resolve()

  constructor(
    services: Services,
    private readonly log: FastifyBaseLogger,
  ) {
    this.queue = new JobQueue(services)
    // Each kind of job that is running listens, and at a start all the periodic ones are.
    setMaxListeners(0, this.stopping.signal)
  }

  handle<Payload>(kind: JobKind<Payload>, handler: JobHandler<Payload>) {
    this.handlers.set(kind, handler)
  }

  /** Runs `task` in one process only, `everyMs` after its last run ended. */
  every(name: string, everyMs: number, task: (signal: AbortSignal) => Promise<unknown>) {
    this.handlers.set(name, { everyMs, run: (_payload, signal) => task(signal) })
  }

  async prepare() {
    const periodic = [...this.handlers].filter(([, { everyMs }]) => everyMs)
    await Promise.all(periodic.map(([name]) => this.queue.addPeriodic(name)))
  }

  start() {
    if (this.stopping.signal.aborted) return
    this.polling = this.startDue().catch((err) => this.log.error({ err }, 'could not read jobs'))
    void this.polling.then(() => {
      this.timer = setTimeout(() => this.start(), POLL_MS).unref()
    })
  }

  /** Runs all that is due by the services' clock, and waits for it. */
  async runDue() {
    await Promise.all(this.draining.values())
    while (await this.startDue()) await Promise.all(this.draining.values())
  }

  /** Interrupts running jobs and hands them back, to be picked up at once by the next process. */
  async stop() {
    this.stopping.abort()
    await this.polling
    clearTimeout(this.timer)
    await Promise.all(this.draining.values())
  }

  private async startDue() {
    let anyDue = false
    for (const kind of await this.queue.dueKinds()) {
      const handler = this.handlers.get(kind)
      if (!handler || this.stopping.signal.aborted) continue
      anyDue = true
      if (this.draining.has(kind)) continue
      const drained = this.drain(kind, handler)
        .catch((err) => this.log.error({ err, kind }, 'could not record a job'))
        .finally(() => this.draining.delete(kind))
      this.draining.set(kind, drained)
    }
    return anyDue
  }

  private async drain(kind: string, handler: Registered) {
    while (!this.stopping.signal.aborted) {
      const job = await this.queue.claim(kind)
      if (!job) return
      await this.settle(job, handler, await this.attempt(job, handler))
      if (handler.everyMs) return
    }
  }

  /** Runs a claimed job, renewing its lease, and tells whether it is done. */
  private async attempt(job: JobRow, handler: Registered) {
    const interrupted = new AbortController()
    const interrupt = () => interrupted.abort()
    if (this.stopping.signal.aborted) return false
    this.stopping.signal.addEventListener('abort', interrupt)
    const renewal = setInterval(() => {
      this.queue.putOff(job, LEASE_MS).then(
        (stillOurs) => stillOurs || interrupt(),
        (err) => this.log.error({ err, kind: job.kind }, 'could not renew a job'),
      )
    }, LEASE_MS / 4)
    try {
      const payload = JSON.parse(job.payload) as never
      const isSpent = job.tries > MAX_TRIES && !handler.everyMs
      const work = isSpent ? handler.giveUp?.(payload) : handler.run(payload, interrupted.signal)
      await Promise.race([work, givenUp(interrupted.signal)])
      return true
    } catch (err) {
      if (!interrupted.signal.aborted) this.log.error({ err, kind: job.kind }, 'job failed')
      return false
    } finally {
      clearInterval(renewal)
      this.stopping.signal.removeEventListener('abort', interrupt)
    }
  }

  private settle(job: JobRow, { everyMs }: Registered, done: boolean) {
    const again = (afterMs: number, tries: number) =>
      this.queue.putOff(job, afterMs, { tries, claim: null })
    if (!done && this.stopping.signal.aborted) return again(0, job.tries - 1)
    if (everyMs) return again(everyMs, 0)
    if (done) return this.queue.remove(job)
    return again(FIRST_RETRY_MS * 2 ** (Math.min(job.tries, MAX_TRIES) - 1), job.tries)
  }
}
