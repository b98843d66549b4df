import { createNanoEvents } from 'nanoevents'
import * as z from 'zod'
import type { KeyValueStorage } from './ports'
import { readStored, toStored } from './storedFormat'

const CLOCK_KEY = 'clock'

/** Phones nudge their own clocks, and replies take time to arrive. Neither is a jump. */
const TOLERANCE_MS = 10_000
const STORE_EVERY_MS = 5_000

const ClockRecord = z.object({ offset: z.number(), highWater: z.number(), verified: z.boolean() })
type ClockRecord = z.infer<typeof ClockRecord>

export interface TimeSources {
  /** The device's clock, which its user can set. */
  wall(): number
  /** Never runs backwards, but stops while the device sleeps and starts anew with the app. */
  monotonic(): number
  /** A computer can sleep with the page showing, which looks just like a clock put forward. */
  sleepsInFront?: boolean
  /** Whether a leap to this time would cost a student time in a test. */
  isRacing?(until: number): boolean
}

/** The server's time, as well as a device that may be offline can know it. */
export class Clock {
  private record: ClockRecord = { offset: 0, highWater: 0, verified: true }
  private lastReading = 0
  private lastMonotonic: number
  private storedHighWater = 0
  /** How much of the offset makes up for the device's clock being wound back or, below 0, forward. */
  private woundBackBy = 0
  private inFront = false
  /** The app has been in front since the last reading, so a phone cannot have slept. */
  private awakeSinceReading = false
  private loading: Promise<void> | undefined
  private heardServer = false
  private loaded = false
  private readonly events = createNanoEvents<{ corrected(): void }>()

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly time: TimeSources,
  ) {
    this.lastMonotonic = time.monotonic()
  }

  load(): Promise<void> {
    this.loading ??= this.storage.multiGet([CLOCK_KEY]).then(([pair]) => {
      const stored = readStored(ClockRecord, pair?.[1])
      this.loaded = true
      if (!stored || this.heardServer) return this.store()
      this.record = stored
      this.lastReading = stored.highWater
      this.awakeSinceReading = false
      this.lastMonotonic = this.time.monotonic()
    })
    return this.loading
  }

  now(): number {
    const monotonic = this.time.monotonic()
    const earliest = this.lastReading + (monotonic - this.lastMonotonic)
    const shortfall = earliest - (this.time.wall() + this.record.offset)
    const woundBack = shortfall > TOLERANCE_MS
    const leapt = this.awakeSinceReading && shortfall < -TOLERANCE_MS
    // Where it may be sleep, a leap is ignored only to save a test, and never gives free time unseen.
    const doubtful = leapt && !!this.time.sleepsInFront
    const putForward = doubtful ? !!this.time.isRacing?.(earliest - shortfall) : leapt
    // Taken for time asleep, the jump that puts such a clock right again would end a test.
    const putRight =
      this.woundBackBy !== 0 && Math.abs(this.woundBackBy + shortfall) <= TOLERANCE_MS
    // Holding at the high-water mark alone would stop a test's timer until the device caught up.
    const jumped = woundBack || putForward || putRight
    if (jumped) {
      this.woundBackBy = putRight ? 0 : this.woundBackBy + shortfall
      const verified = this.record.verified && (putRight || !(woundBack || doubtful))
      this.record = { ...this.record, offset: this.record.offset + shortfall, verified }
    }
    this.lastReading = Math.round(this.time.wall() + this.record.offset)
    this.lastMonotonic = monotonic
    this.awakeSinceReading = this.inFront
    this.record.highWater = Math.max(this.record.highWater, this.lastReading)
    if (jumped || this.record.highWater - this.storedHighWater >= STORE_EVERY_MS) this.store()
    return this.record.highWater
  }

  /** Only while the app stays in front can a clock put forward be told from time passing. */
  setInFront(inFront: boolean): void {
    this.inFront = inFront
    if (this.loaded) this.now()
  }

  /** False from the moment the device's clock is seen to jump back, or time may have gone uncounted, until the server is heard. */
  isVerified(): boolean {
    this.now()
    return this.record.verified
  }

  /** The server outranks the high-water mark, or a clock once set ahead would hold it for ever. */
  observeServerTime(serverTime: number): void {
    const ahead = this.now() - serverTime
    const agrees = ahead >= 0 && ahead <= TOLERANCE_MS
    if (agrees && this.heardServer && this.record.verified) return
    this.heardServer = true
    this.woundBackBy = 0
    this.record = { offset: serverTime - this.time.wall(), highWater: serverTime, verified: true }
    this.lastReading = serverTime
    this.store()
    if (Math.abs(ahead) > TOLERANCE_MS) this.events.emit('corrected')
  }

  /** Tells `listener` when the server has shown the time to be wrong. */
  onCorrected(listener: () => void): () => void {
    return this.events.on('corrected', listener)
  }

  private store(): void {
    if (!this.loaded) return
    this.storedHighWater = this.record.highWater
    // A full disk must not stop the timer; saving an answer is what reports it.
    this.storage.multiSet([[CLOCK_KEY, toStored(this.record)]]).catch(() => undefined)
  }
}
