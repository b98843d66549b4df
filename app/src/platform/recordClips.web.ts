import { CLIP_BITS_PER_SECOND, SHORT_CLIP_MS } from '@hybrid-school/core'
import type { Clip } from './CameraRecorder.types'
import { withSound } from './withSound'

const FORMATS = {
  video: ['video/webm;codecs=vp8,opus', 'video/mp4;codecs=avc1.42E01E,mp4a.40.2'],
  sound: ['audio/webm;codecs=opus', 'audio/mp4;codecs=mp4a.40.2'],
}
/**
 * A recorder drops its last moments of sound, so it runs on into the next clip. That is also far
 * enough into the next second for the server to finish a segment without waiting for more.
 */
const OVERLAP_MS = 250

export interface Recorded {
  tracks: MediaStreamTrack[]
  slide?: Uint8Array
}

/** Records standalone clips of the tracks that `next` gives, each under its slide if it has one, until it gives none. */
export function recordClips(
  next: () => Recorded | undefined,
  onClip: (clip: Clip) => void,
  dueAt = performance.now(),
) {
  const { tracks, slide } = next() ?? {}
  if (!tracks) return
  const formats = FORMATS[tracks.some(({ kind }) => kind === 'video') ? 'video' : 'sound']
  const recorder = new MediaRecorder(new MediaStream(tracks), {
    mimeType: formats.find((format) => MediaRecorder.isTypeSupported(format)),
    videoBitsPerSecond: CLIP_BITS_PER_SECOND,
  })
  recorder.start()
  const capturedAt = performance.now()
  recorder.ondataavailable = async ({ data }) => {
    if (data.size === 0) return
    const clip = { bytes: new Uint8Array(await data.arrayBuffer()), capturedAt }
    onClip(slide ? { ...withSound(slide, clip), source: 'screen' } : clip)
  }
  // Clips keep to one beat, since late timers would drift them out of step with the segments.
  const beats = 1 + Math.round((capturedAt - dueAt) / SHORT_CLIP_MS)
  const nextAt = dueAt + beats * SHORT_CLIP_MS
  setTimeout(() => {
    recordClips(next, onClip, nextAt)
    setTimeout(() => recorder.stop(), OVERLAP_MS)
  }, nextAt - capturedAt)
}
