import { CLIP_MS, type ClipQuery } from '@hybrid-school/core'

/** Capture times are no more exact than this, and a smaller correction would be heard as a click. */
const TOLERANCE_MS = 30
/** A clip that filling has stood in for by more than this came late, and is played whole. */
const MAX_OVERLAP_WITH_FILLING_MS = 400
/** How late a clip may be before the stream goes on without it. */
const PATIENCE_MS = 1500
/** A longer gap has been filled as it passed. */
const MAX_GAP_MS = CLIP_MS + PATIENCE_MS
const FILL_MS = 500

/** Decides where clips and filling go, so that the stream runs as steadily as the clock. */
export class Timeline {
  /** The take being played, and the time on its clock that the stream has reached. */
  private reached?: { takeId: string; at: number }
  private fillFrom = Infinity
  private endsInFilling = false

  /** Gives the filling to put before a clip, and how much of its start has been played already. */
  place({ takeId, capturedAt }: ClipQuery, lengthMs: number, now: number) {
    const reached = this.reached?.takeId === takeId ? this.reached.at : capturedAt
    const gap = capturedAt - reached
    const abuts = Math.abs(gap) <= TOLERANCE_MS
    const isLate = this.endsInFilling && gap < -MAX_OVERLAP_WITH_FILLING_MS
    // A browser's clips overlap, and by a whole second in a hidden tab, whose timers are slowed.
    const overlaps = gap < -TOLERANCE_MS && !isLate
    const skipMs = overlaps ? Math.min(-gap, lengthMs) : 0
    this.reached = { takeId, at: (abuts || overlaps ? reached - skipMs : capturedAt) + lengthMs }
    this.fillFrom = now + CLIP_MS + PATIENCE_MS
    this.endsInFilling = false
    return { fillMs: gap > TOLERANCE_MS ? Math.min(gap, MAX_GAP_MS) : 0, skipMs }
  }

  /** Gives the filling that is due while no clip has come. */
  takeFilling(now: number) {
    if (!this.reached || now < this.fillFrom) return 0
    this.fillFrom += FILL_MS
    this.reached.at += FILL_MS
    this.endsInFilling = true
    return FILL_MS
  }
}
