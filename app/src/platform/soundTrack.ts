import { LONGEST_CLIP_MS, sum } from '@hybrid-school/core'
import type { Clip } from './CameraRecorder.types'

const SAMPLE_BYTES = 2
const WAV_HEADER_BYTES = 44

/** A WAV file of 16-bit mono samples. */
function toWav(pieces: Uint8Array[], sampleRate: number) {
  const size = sum(pieces.map(({ length }) => length))
  const file = new Uint8Array(WAV_HEADER_BYTES + size)
  const header = new DataView(file.buffer)
  const labels = { RIFF: 0, WAVE: 8, 'fmt ': 12, data: 36 }
  for (const [label, at] of Object.entries(labels)) file.set(new TextEncoder().encode(label), at)
  header.setUint32(4, file.length - 8, true)
  header.setUint32(16, 16, true) // The size of the format, which follows.
  header.setUint16(20, 1, true) // Uncompressed.
  header.setUint16(22, 1, true) // One channel.
  header.setUint32(24, sampleRate, true)
  header.setUint32(28, sampleRate * SAMPLE_BYTES, true)
  header.setUint16(32, SAMPLE_BYTES, true)
  header.setUint16(34, SAMPLE_BYTES * 8, true)
  header.setUint32(40, size, true)
  let at = WAV_HEADER_BYTES
  for (const piece of pieces) {
    file.set(piece, at)
    at += piece.length
  }
  return file
}

/** Gathers a microphone's samples, and gives them out as clips that join without a gap. */
export class SoundTrack {
  private pieces: { samples: Uint8Array; at: number }[] = []
  private sampleRate = 0
  /** Counted in samples from the first, since the moments at which they arrive are uneven. */
  private reached?: number

  add(samples: Uint8Array, sampleRate: number, now: number) {
    const lengthMs = (samples.length / SAMPLE_BYTES / sampleRate) * 1000
    const at = this.reached ?? now - lengthMs
    const reached = (this.reached = at + lengthMs)
    this.sampleRate = sampleRate
    this.pieces = [...this.pieces, { samples, at }].filter(
      (piece) => reached - piece.at <= LONGEST_CLIP_MS,
    )
  }

  /** The microphone has been off, so what comes next does not follow on. */
  restart() {
    this.reached = undefined
  }

  /** All since the last time, if there is any. */
  take(): Clip | undefined {
    const pieces = this.pieces.splice(0)
    const samples = pieces.map((piece) => piece.samples)
    return pieces[0] && { bytes: toWav(samples, this.sampleRate), capturedAt: pieces[0].at }
  }
}
