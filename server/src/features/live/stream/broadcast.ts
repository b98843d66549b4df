import { mkdir, rm } from 'node:fs/promises'
import { join } from 'node:path'
import type { FastifyBaseLogger } from 'fastify'
import { isWithin } from '../../../platform/clock'
import { fromJson } from '../../../platform/db/columns'
import type { NetworkScope } from '../../../platform/db/scope'
import { findSession } from '../access'
import { keepPart } from '../recording/parts'
import { decodeClip } from './decode'
import { Encoder } from './encoder'
import { PICTURES, type Source } from './formats'
import { MIN_LISTED, SEGMENT_STORED } from './playlist'
import { changeStream, CLAIM_MS, clipKey, encodingFolder, findStream, segmentKey } from './store'
import type { StoredClip } from './tables'
import { Timeline } from './timeline'

/** With no clip for this long the stream stops, and students are told to wait. */
export const IDLE_MS = 15_000
/** How soon a clip that came to another process is noticed. */
const LOOK_EVERY_MS = 200
const HUNG_MS = 60_000

export interface Claim {
  sessionId: string
  encoderId: string
}

/** What an encoder carries, and for which session. A voice's stream is stored under its turn's id. */
export interface Programme {
  sessionId: string
  source: Source
}

/** One run of a room's encoder, in the process that has claimed it. */
export class Broadcast {
  private readonly stopping = new AbortController()
  private readonly timeline = new Timeline()
  private readonly folder: string
  /** The segments that were fed while recording and have yet to come out, with who was recorded. */
  private readonly toRecord = new Map<number, string>()
  private isFinishing = false
  /** Tells it that a clip has come. */
  wake = () => {}

  constructor(
    private readonly scope: NetworkScope,
    readonly claim: Claim,
    private readonly programme: Programme,
    private nextClip: number,
    private readonly log: FastifyBaseLogger,
  ) {
    this.folder = join(encodingFolder(scope.services), claim.encoderId)
  }

  stop() {
    this.stopping.abort()
    this.wake()
  }

  /** Ends with the class or the turn, when clips stop or change source, or on a failure. A clip then starts another. */
  async run() {
    const { signal } = this.stopping
    try {
      await mkdir(this.folder, { recursive: true, mode: 0o700 })
      const encoder = new Encoder(this.folder, PICTURES[this.programme.source], signal)
      const died = encoder.ended.then((said) => {
        if (!this.isFinishing) throw new Error(`ffmpeg ended: ${said}`)
      })
      const parts = [this.feed(encoder), this.publish(encoder).then(() => died), died]
      await Promise.race(parts)
        .catch((err) => signal.aborted || this.log.error({ err }, 'a live encoder failed'))
        .finally(() => this.stop())
      await Promise.allSettled(parts)
    } finally {
      await rm(this.folder, { recursive: true, force: true })
      await changeStream(this.scope, this.claim, { heldUntil: 0, nextClip: this.nextClip })
    }
  }

  private async feed(encoder: Encoder) {
    const hung = setTimeout(() => this.stop(), HUNG_MS)
    try {
      // Players start some seconds back, and must not miss a student's first words.
      if (this.programme.source === 'voice') await encoder.fill(MIN_LISTED * 1000)
      while (!this.stopping.signal.aborted && (await this.feedNext(encoder))) hung.refresh()
      this.isFinishing = this.toRecord.size > 0
      if (this.isFinishing) await encoder.finish()
    } finally {
      clearTimeout(hung)
    }
  }

  /** Feeds a clip or filling, or waits for one. False when there will be no more. */
  private async feedNext(encoder: Encoder) {
    const { scope, claim } = this
    const { sessionId, source } = this.programme
    const woken = new Promise<void>((resolve) => (this.wake = resolve))
    // First, so that no clip from before the class's end is missed.
    const session = await findSession(scope, sessionId)
    const stream = await findStream(scope, claim.sessionId)
    if (stream?.encoderId !== claim.encoderId || !session) return false
    if (source === 'voice' && session.turnId !== claim.sessionId) return false

    const recent = fromJson(stream.clips).filter(({ receivedAt }) =>
      isWithin(IDLE_MS, receivedAt, scope.now()),
    )
    const clip = recent.find(({ number }) => number >= this.nextClip)
    const recordedBy = source !== 'voice' && session.recording ? session.teacherId : undefined
    if (recent.length === 0 || (session.state !== 'live' && !(clip && recordedBy))) return false
    if (clip) {
      if (source !== 'voice' && source !== (clip.source ?? 'camera')) return false
      await this.play(encoder, clip, recordedBy)
      return true
    }
    const fillMs = this.timeline.takeFilling(scope.now())
    if (fillMs > 0) {
      this.record(encoder, fillMs, recordedBy)
      await encoder.fill(fillMs)
    } else {
      const look = setTimeout(this.wake, LOOK_EVERY_MS)
      await woken.finally(() => clearTimeout(look))
    }
    return true
  }

  /** Call before feeding. Segments come out seconds later, when the recording may have been stopped. */
  private record({ seconds }: Encoder, ms: number, teacherId: string | undefined) {
    if (!teacherId) return
    for (let second = Math.round(seconds); second < Math.round(seconds + ms / 1000); second++)
      this.toRecord.set(second, teacherId)
  }

  private async play(encoder: Encoder, clip: StoredClip, recordedBy: string | undefined) {
    const { sessionId } = this.claim
    this.nextClip = clip.number + 1
    const decoded = await this.scope.services.storage.withFile(
      clipKey(sessionId, clip.number),
      (path) =>
        decodeClip(path, {
          picture: PICTURES[this.programme.source],
          soundBytes: clip.soundBytes,
          folder: this.folder,
          signal: this.stopping.signal,
        }),
    )
    if (!decoded) return this.log.warn({ sessionId }, 'left out a clip that could not be decoded')
    const { fillMs, skipMs } = this.timeline.place(clip, decoded.lengthMs, clip.receivedAt)
    this.record(encoder, fillMs + decoded.lengthMs - skipMs, recordedBy)
    await encoder.fill(fillMs)
    await encoder.play(decoded, skipMs)
  }

  private async publish(encoder: Encoder) {
    const { scope, claim } = this
    let segments = 0
    for await (const segment of encoder.segments()) {
      const number = segments++
      await scope.services.storage.put(segmentKey(claim.sessionId, number), segment)
      const renewal = { segments, nextClip: this.nextClip, heldUntil: scope.now() + CLAIM_MS }
      if (!(await changeStream(scope, claim, renewal))) return this.stop()
      scope.services.events.publish(SEGMENT_STORED, { encoderId: claim.encoderId, segments })
      const teacherId = this.toRecord.get(number)
      if (!teacherId) continue
      this.toRecord.delete(number)
      const { sessionId, source } = this.programme
      await keepPart(scope, sessionId, segment, { teacherId, isScreen: source === 'screen' })
    }
  }
}
