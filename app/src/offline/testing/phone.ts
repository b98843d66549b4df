import { randomUUID } from 'node:crypto'
import { setImmediate as nextTurn } from 'node:timers/promises'
import { createApiClient } from '../../api/client'
import { createWorkServer } from '../../api/sync'
import { SERVER_URL, type StandIn } from '../../testing/standIn'
import { Clock } from '../clock'
import { accountsWithReceipts } from '../keptWork'
import { inOrder } from '../queue'
import type { KeyValueStorage } from '../ports'
import { StudentWork } from '../studentWork'
import { MemoryStorage } from './memoryStorage'

export const MINUTE = 60_000
export const HOUR = 60 * MINUTE
export const DAY = 24 * HOUR

/** What happens to one request. */
export type Fate = 'delivered' | 'requestLost' | 'replyLost'

export class Killed extends Error {}

/** What the accounts on one phone have in common. */
class Handset {
  fate: () => Fate = () => 'delivered'
  skew = 0
  writesLeft = Infinity
  life = { alive: false }
  readonly timers = new Set<{ dueAt: number; task: () => Promise<void> }>()
  readonly running: Promise<unknown>[] = []
  readonly id = randomUUID()
  readonly accounts: Phone[] = []
}

/** One account's real queue and clock, on a phone whose network, clock and life a test controls. */
export class Phone {
  work!: StudentWork
  private line!: ReturnType<typeof createWorkServer>

  constructor(
    private readonly server: Pick<StandIn, 'clock'>,
    public user: { id: string; token: string },
    readonly storage = new MemoryStorage(),
    private readonly random = Math.random,
    private readonly handset = new Handset(),
  ) {
    handset.accounts.push(this)
  }

  /** Another account on this phone: one storage, clock, network and life for both. */
  sharedWith(user: Phone['user']) {
    return new Phone(this.server, user, this.storage, this.random, this.handset)
  }

  get fate() {
    return this.handset.fate
  }

  set fate(fate) {
    this.handset.fate = fate
  }

  /** How far the phone's own clock is ahead of the server's. */
  get skew() {
    return this.handset.skew
  }

  set skew(skew) {
    this.handset.skew = skew
  }

  /** The app is killed when it has made this many more writes to storage. */
  get writesLeft() {
    return this.handset.writesLeft
  }

  set writesLeft(writes) {
    this.handset.writesLeft = writes
  }

  /** What the app has planned for later, by the server's clock. */
  get timers() {
    return this.handset.timers
  }

  get records() {
    return this.work.records.state.getState()
  }

  get queue() {
    return inOrder(this.records)
  }

  get alive() {
    return this.handset.life.alive
  }

  /** Kills the app if it is running, and starts it from what is stored. */
  async launch() {
    this.handset.life.alive = false
    this.timers.clear()
    this.writesLeft = Infinity
    const life = (this.handset.life = { alive: true })
    const storage = this.storageFor(life)
    // It stands still, as it does in sleep: the hardest case for the clock.
    const monotonic = () => 0
    const clock = new Clock(storage, { wall: () => this.server.clock.now() + this.skew, monotonic })
    await Promise.all(this.handset.accounts.map((account) => account.start(storage, clock, life)))
    return this
  }

  private async start(storage: KeyValueStorage, clock: Clock, life: { alive: boolean }) {
    const api = createApiClient(SERVER_URL, () => this.user.token)
    api.onServerTime((time) => clock.observeServerTime(time))
    this.line = this.overNetwork(
      createWorkServer(api, async () => this.handset.id),
      life,
    )
    this.work = new StudentWork({
      accountId: this.user.id,
      storage,
      clock,
      server: this.line,
      newId: randomUUID,
      random: this.random,
      exclusive: (_name, task) => {
        const run = task()
        this.handset.running.push(run.catch(() => undefined))
        return run
      },
      schedule: (task, delayMs) => {
        const timer = { task, dueAt: this.server.clock.now() + delayMs }
        if (life.alive) this.timers.add(timer)
        return () => this.timers.delete(timer)
      },
    })
    await this.work.load()
  }

  /** As the engine does whenever the app is opened: for every account at once, whoever holds the phone. */
  async catchUp() {
    const runs = [...this.handset.accounts.map(({ work }) => work.catchUp()), this.lookForRestore()]
    await Promise.allSettled(runs)
    await Promise.all(runs)
  }

  private async lookForRestore() {
    const holders = await accountsWithReceipts(this.storage)
    const accounts = this.handset.accounts.filter(({ user }) => holders.includes(user.id))
    const news = await accounts[0]?.line.fetchRestores().catch(() => undefined)
    for (const { work } of news ? accounts : []) await work.watch.heed(news!).catch(() => undefined)
  }

  goOffline() {
    this.fate = () => 'requestLost'
  }

  async goOnline() {
    this.fate = () => 'delivered'
    await this.catchUp()
    await this.idle()
  }

  /** Runs the timers that are due, and waits for whatever is being sent. */
  async idle() {
    do {
      await Promise.all(this.handset.running.splice(0))
      for (const timer of [...this.timers]) {
        if (timer.dueAt <= this.server.clock.now() && this.timers.delete(timer)) await timer.task()
      }
      await nextTurn()
    } while (this.handset.running.length > 0)
  }

  private storageFor(life: { alive: boolean }): KeyValueStorage {
    const write = <Argument>(action: (argument: Argument) => Promise<void>) => {
      return async (argument: Argument) => {
        if (life.alive && this.writesLeft-- <= 0) life.alive = false
        if (!life.alive) throw new Killed()
        await action(argument)
      }
    }
    const { getAllKeys, multiGet, multiSet, multiRemove } = this.storage
    return { getAllKeys, multiGet, multiSet: write(multiSet), multiRemove: write(multiRemove) }
  }

  private overNetwork<Server extends object>(server: Server, life: { alive: boolean }): Server {
    const carry = (call: (...given: unknown[]) => Promise<unknown>) => {
      return async (...given: unknown[]) => {
        const fate = life.alive ? this.fate() : 'requestLost'
        if (fate === 'requestLost') throw new Error('The request was lost.')
        const reply = await call(...given)
        if (fate === 'replyLost') throw new Error('The reply was lost.')
        return reply
      }
    }
    const calls = Object.entries(server).map(([name, call]) => [name, carry(call)])
    return Object.fromEntries(calls) as Server
  }
}
