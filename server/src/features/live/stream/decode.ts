import { readFile, rm, stat } from 'node:fs/promises'
import { join } from 'node:path'
import { CLIP_MS, STREAM_PICTURE } from '@hybrid-school/core'
import { input, isBadInput, run } from '../../media/ffmpeg'

const { width, height } = STREAM_PICTURE

/** The raw forms that pass from the decoder to the encoder: planar YUV 4:2:0, and 16-bit mono. */
export const RAW = {
  framesPerSecond: 15,
  frameBytes: width * height * 1.5,
  samplesPerSecond: 48_000,
  sampleBytes: 2,
}
export const SAMPLES_PER_FRAME = RAW.samplesPerSecond / RAW.framesPerSecond
export const samplesIn = (ms: number) => Math.round((ms * RAW.samplesPerSecond) / 1000)

const TIMEOUT_MS = 20_000
const LONGEST = ['-t', String((2 * CLIP_MS) / 1000)]
const CLIP_CODECS = 'h264,hevc,vp8,vp9,aac,opus'
const ONE_THREAD = ['-threads', '1']

// ffmpeg has turned the picture upright before these filters see it.
const FIT_PICTURE = [
  `fps=${RAW.framesPerSecond}:start_time=0`,
  `scale=${width}:${height}:force_original_aspect_ratio=decrease:force_divisible_by=2` +
    ':out_color_matrix=bt601:out_range=tv',
  `pad=${width}:${height}:-1:-1`,
].join()
const PICTURE = ['-map', '0:V:0', '-vf', FIT_PICTURE, '-pix_fmt', 'yuv420p', '-f', 'rawvideo']
const FIT_SOUND = `aresample=${RAW.samplesPerSecond}:async=1:first_pts=0`
const SOUND = ['-map', '0:a:0', '-af', FIT_SOUND, '-ac', '1', '-f', 's16le']

export interface DecodedClip {
  /** The frames stay in a file, since they are some 14 MB. */
  picturePath: string
  frames: number
  /** As long as the clip, and silent where the clip has no sound. */
  sound: Buffer
  lengthMs: number
}

/** Decodes into `folder`, over the clip before. Undefined if the clip holds no picture. */
export async function decodeClip(path: string, folder: string, signal: AbortSignal) {
  const picturePath = join(folder, 'picture')
  const soundPath = join(folder, 'sound')
  const picture = [...PICTURE, ...ONE_THREAD, ...LONGEST, `file:${picturePath}`]

  async function decode(outputs: string[]) {
    // Overwriting a file would make the system write it to the disk.
    await Promise.all([picturePath, soundPath].map((old) => rm(old, { force: true })))
    const options = ['-nostdin', '-v', 'fatal', '-filter_threads', '1', ...ONE_THREAD]
    const source = ['-codec_whitelist', CLIP_CODECS, ...input(path, 'mov,matroska')]
    try {
      await run('ffmpeg', [...options, ...source, ...outputs], TIMEOUT_MS, signal)
      return true
    } catch (error) {
      if (isBadInput(error)) return false
      throw error
    }
  }

  // A muted phone records no sound track, and ffmpeg refuses an output with nothing to put in it.
  const hasSound = await decode([...picture, ...SOUND, ...LONGEST, `file:${soundPath}`])
  if (!hasSound && !(await decode(picture))) return undefined
  const frames = Math.floor((await stat(picturePath)).size / RAW.frameBytes)
  if (frames === 0) return undefined

  const heard = hasSound ? await readFile(soundPath) : Buffer.alloc(0)
  // The sound sets the length, being the finer measure, unless it stops well before the picture.
  const pictureBytes = frames * SAMPLES_PER_FRAME * RAW.sampleBytes
  const sound = heard.length > pictureBytes / 2 ? heard : Buffer.concat([heard], pictureBytes)
  const lengthMs = (sound.length / RAW.sampleBytes / RAW.samplesPerSecond) * 1000
  return { picturePath, frames, sound, lengthMs } satisfies DecodedClip
}
