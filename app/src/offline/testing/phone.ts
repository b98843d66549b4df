import { randomUUID } from 'node:crypto'
import { setImmediate as nextTurn } from 'node:timers/promises'
import { createApiClient } from '../../api/client'
import { createWorkServer } from '../../api/sync'
import { SERVER_URL, type StandIn } from '../../testing/standIn'
import { Clock } from '../clock'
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

/** The app's real queue and clock, on a phone whose network, clock and life a test controls. */
export class Phone {
  work!: StudentWork
  fate: () => Fate = () => 'delivered'
  /** How far the phone's own clock is ahead of the server's. */
  skew = 0
  /** The app is killed when it has made this many more writes to storage. */
  writesLeft = Infinity
  /** What the app has planned for later, by the server's clock. */
  readonly timers = new Set<{ dueAt: number; task: () => Promise<void> }>()
  private life = { alive: false }
  private readonly running: Promise<unknown>[] = []
  private readonly id = randomUUID()

  constructor(
    private readonly server: Pick<StandIn, 'clock'>,
    public user: { id: string; token: string },
    readonly storage = new MemoryStorage(),
    private readonly random = Math.random,
  ) {}

  get records() {
    return this.work.records.state.getState()
  }

  get queue() {
    return inOrder(this.records)
  }

  get alive() {
    return this.life.alive
  }

  /** Kills the app if it is running, and starts it from what is stored. */
  async launch() {
    this.life.alive = false
    this.timers.clear()
    this.writesLeft = Infinity
    const life = (this.life = { alive: true })
    const storage = this.storageFor(life)
    const api = createApiClient(SERVER_URL, () => this.user.token)
    // It stands still, as it does in sleep: the hardest case for the clock.
    const monotonic = () => 0
    const clock = new Clock(storage, { wall: () => this.server.clock.now() + this.skew, monotonic })
    api.onServerTime((time) => clock.observeServerTime(time))
    this.work = new StudentWork({
      accountId: this.user.id,
      storage,
      clock,
      server: this.overNetwork(
        createWorkServer(api, async () => this.id),
        life,
      ),
      newId: randomUUID,
      random: this.random,
      exclusive: (_name, task) => {
        const run = task()
        this.running.push(run.catch(() => undefined))
        return run
      },
      schedule: (task, delayMs) => {
        const timer = { task, dueAt: this.server.clock.now() + delayMs }
        if (life.alive) this.timers.add(timer)
        return () => this.timers.delete(timer)
      },
    })
    await this.work.load()
    return this
  }

  goOffline() {
    this.fate = () => 'requestLost'
  }

  async goOnline() {
    this.fate = () => 'delivered'
    await this.work.catchUp()
    await this.idle()
  }

  /** Runs the timers that are due, and waits for whatever is being sent. */
  async idle() {
    do {
      await Promise.all(this.running.splice(0))
      for (const timer of [...this.timers]) {
        if (timer.dueAt <= this.server.clock.now() && this.timers.delete(timer)) await timer.task()
      }
      await nextTurn()
    } while (this.running.length > 0)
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
