import { readFile, rm, stat, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { LONGEST_CLIP_MS } from '@hybrid-school/core'
import { input, isBadInput, run } from '../../media/ffmpeg'
import { RAW, type Picture } from './formats'

const TIMEOUT_MS = 20_000
const LONGEST = ['-t', String(LONGEST_CLIP_MS / 1000)]
const CLIP_CODECS = 'h264,hevc,vp8,vp9,aac,mjpeg,opus,pcm_s16le'
const ONE_THREAD = ['-threads', '1']
const FIT_SOUND = `aresample=${RAW.samplesPerSecond}:async=1:first_pts=0`

// ffmpeg has turned the picture upright before these filters see it.
const fitPicture = ({ width, height, framesPerSecond }: Picture) =>
  [
    // A slide is a clip of just one frame.
    `fps=${framesPerSecond}:start_time=0:eof_action=pass`,
    `scale=${width}:${height}:force_original_aspect_ratio=decrease:force_divisible_by=2` +
      ':out_color_matrix=bt601:out_range=tv',
    `pad=${width}:${height}:-1:-1`,
  ].join()

export interface DecodedClip {
  /** The frames stay in a file, since they are some 14 MB. */
  picturePath: string
  frames: number
  /** How many frames' time passes before the picture begins. */
  lateFrames: number
  /** As long as the clip, and silent where the clip has no sound. */
  sound: Buffer
  lengthMs: number
}

/** The paths of a clip's picture and of the sound file that follows it. */
async function separate(path: string, soundBytes: number, folder: string) {
  const bytes = await readFile(path)
  const paths = [join(folder, 'video'), join(folder, 'audio')] as const
  await writeFile(paths[0], bytes.subarray(0, -soundBytes))
  await writeFile(paths[1], bytes.subarray(-soundBytes))
  return paths
}

interface Decoding {
  /** None for a voice. */
  picture: Picture | undefined
  soundBytes?: number
  folder: string
  signal: AbortSignal
}

/** Decodes into `folder`, over the clip before. Undefined if the clip holds nothing to play. */
export async function decodeClip(path: string, { picture, soundBytes, folder, signal }: Decoding) {
  const picturePath = join(folder, 'picture')
  const soundPath = join(folder, 'sound')
  const files = soundBytes ? await separate(path, soundBytes, folder) : [path]
  const sources = files.flatMap((file) => [
    ...[...ONE_THREAD, '-codec_whitelist', CLIP_CODECS],
    ...input(file, 'mov,matroska,wav,jpeg_pipe'),
  ])
  const toPicture = picture && [
    ...['-map', '0:V:0', '-vf', fitPicture(picture), '-pix_fmt', 'yuv420p', '-f', 'rawvideo'],
    ...[...ONE_THREAD, ...LONGEST, `file:${picturePath}`],
  ]
  const toSound = [
    ...['-map', `${files.length - 1}:a:0`, '-af', FIT_SOUND, '-ac', '1', '-f', 's16le'],
    ...[...LONGEST, `file:${soundPath}`],
  ]

  async function decode(outputs: string[]) {
    // Overwriting a file would make the system write it to the disk.
    await Promise.all([picturePath, soundPath].map((old) => rm(old, { force: true })))
    const options = ['-nostdin', '-v', 'fatal', '-filter_threads', '1']
    try {
      await run('ffmpeg', [...options, ...sources, ...outputs], TIMEOUT_MS, signal)
      return true
    } catch (error) {
      if (isBadInput(error)) return false
      throw error
    }
  }

  // A muted phone records no sound track, and ffmpeg refuses an output with nothing to put in it.
  const hasSound = await decode([...(toPicture ?? []), ...toSound])
  if (!hasSound && !(toPicture && (await decode(toPicture)))) return undefined
  const heard = hasSound ? await readFile(soundPath) : Buffer.alloc(0)
  const frames = picture ? Math.floor((await stat(picturePath)).size / picture.frameBytes) : 0
  if (frames === 0 && heard.length === 0) return undefined

  // The sound sets the length, being the finer measure, unless it stops well before the picture.
  const frameBytes = (picture?.samplesPerFrame ?? 0) * RAW.sampleBytes
  const pictureBytes = frames * frameBytes
  const sound = heard.length > pictureBytes / 2 ? heard : Buffer.concat([heard], pictureBytes)
  const lengthMs = (sound.length / RAW.sampleBytes / RAW.samplesPerSecond) * 1000
  // Separate sound also covers the moment before the camera started, so the two end together.
  const lateFrames = soundBytes ? Math.max(0, sound.length / frameBytes - frames) : 0
  return { picturePath, frames, lateFrames, sound, lengthMs } satisfies DecodedClip
}
