/** A stretch of a video that was really played, in seconds. `to` is also the viewer's place. */
export interface Playback {
  from: number
  to: number
  duration: number
}

export interface PlayerReading {
  /** Milliseconds, from any start. */
  at: number
  position: number
  duration: number
  rate: number
  playing: boolean
}

/** Events reach JavaScript late, by more on a slow phone. */
const SLACK_SECONDS = 1
const REPORT_EVERY_SECONDS = 2

/** Tells playing from seeking: the position can only have been played if it had time to get there. */
export class PlaybackMeter {
  private last?: PlayerReading
  private unreportedFrom = 0

  constructor(private readonly report: (playback: Playback) => void) {}

  note(reading: PlayerReading) {
    const { last } = this
    const { position, duration } = reading
    if (!(duration > 0) || !Number.isFinite(duration)) return
    if (last && wasPlayed(last, reading)) {
      this.last = reading
      if (!reading.playing || position - this.unreportedFrom >= REPORT_EVERY_SECONDS) this.flush()
      return
    }
    this.flush()
    this.last = reading
    this.unreportedFrom = position
    if (last && position !== last.position) this.report({ from: position, to: position, duration })
  }

  flush() {
    if (!this.last || this.last.position <= this.unreportedFrom) return
    const { position, duration } = this.last
    this.report({ from: this.unreportedFrom, to: position, duration })
    this.unreportedFrom = position
  }
}

function wasPlayed(before: PlayerReading, after: PlayerReading) {
  const moved = after.position - before.position
  const possible = ((after.at - before.at) / 1000) * Math.max(before.rate, after.rate)
  if (before.playing) return moved >= 0 && moved <= possible + SLACK_SECONDS * after.rate
  return after.playing && moved >= 0 && moved <= SLACK_SECONDS * after.rate
}
