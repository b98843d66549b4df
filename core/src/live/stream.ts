import * as z from 'zod'
import { Id } from '../common'
import { phrase } from '../messages'

/** The length of the standalone clips that a phone's camera records. */
export const CLIP_MS = 2000
/** That of a browser's clips, and of a voice's: they follow one another at no cost. */
export const SHORT_CLIP_MS = 1000
/** What a clip holds beyond this is not played. */
export const LONGEST_CLIP_MS = 2 * CLIP_MS
/** A phone that ignores the bit rate asked of it still stays well below this. */
export const MAX_CLIP_BYTES = 4 * 1024 * 1024
export const CLIP_BITS_PER_SECOND = 800_000
export const CLIP_CONTENT_TYPE = 'application/octet-stream'
/** Behind a slow line or encoder the oldest clips are dropped, so that the class stays live. */
export const MAX_WAITING_CLIPS = 4

export const STREAM_PICTURE = { width: 640, height: 480 }
export const SCREEN_PICTURE = { width: 1280, height: 720 }

export const NO_ENCODER_MESSAGE = phrase(
  'There is no sound or picture, because ffmpeg is not installed on the server. Chat still works.',
)

export const VoiceClipQuery = z.object({
  /** Names one run of one device's camera. */
  takeId: Id,
  /** When the clip begins, in milliseconds on any clock that runs steadily through the take. */
  capturedAt: z.coerce.number().int().nonnegative(),
})

export const ClipQuery = VoiceClipQuery.extend({
  /** Left out, it is the camera. A screen is sent on larger, at fewer frames a second. */
  source: z.enum(['camera', 'screen']).optional(),
  /** The body ends with a sound file of this size. Before that comes a silent video, or a JPEG. */
  soundBytes: z.coerce.number().int().positive().max(MAX_CLIP_BYTES).optional(),
})
export type ClipQuery = z.infer<typeof ClipQuery>

export const LiveStream = z.object({
  /** `waiting`: the teacher is not sending. `noEncoder`: the server lacks ffmpeg. */
  state: z.enum(['playing', 'waiting', 'noEncoder']),
  /** A signed HLS playlist, while playing. Ask again when it stops or fails. */
  url: z.string().nullable(),
})
export type LiveStream = z.infer<typeof LiveStream>
