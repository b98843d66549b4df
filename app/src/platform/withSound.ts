import type { Clip } from './CameraRecorder.types'

/** One clip of a silent picture and its sound, which follows it and sets the time. */
export function withSound(picture: Uint8Array, sound: Clip): Clip {
  const bytes = new Uint8Array(picture.length + sound.bytes.length)
  bytes.set(picture)
  bytes.set(sound.bytes, picture.length)
  return { bytes, capturedAt: sound.capturedAt, soundBytes: sound.bytes.length }
}
