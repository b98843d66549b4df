import { spawn } from 'node:child_process'
import { open, readFile, rm } from 'node:fs/promises'
import { join } from 'node:path'
import { createInterface } from 'node:readline'
import type { Writable } from 'node:stream'
import type { DecodedClip } from './decode'
import { RAW, samplesIn, type Picture } from './formats'

const MAX_COMPLAINT_CHARACTERS = 1000

/** Without these, ffmpeg would study each input for seconds before it began. */
const NO_PROBING = ['-probesize', '32', '-analyzeduration', '0', '-fpsprobesize', '0']

const pictureInput = ({ width, height, framesPerSecond }: Picture) => [
  ...[...NO_PROBING, '-f', 'rawvideo', '-pixel_format', 'yuv420p'],
  ...['-video_size', `${width}x${height}`, '-framerate', String(framesPerSecond), '-i', 'pipe:0'],
]

const pictureOutput = ({ framesPerSecond }: Picture) => [
  ...['-c:v', 'libx264', '-profile:v', 'baseline', '-preset', 'veryfast', '-tune', 'zerolatency'],
  ...['-threads', '1', '-crf', '26', '-maxrate', '600k', '-bufsize', '600k'],
  // Left unsaid, browsers take the colours for high-definition ones, and shift them.
  ...['-colorspace', 'smpte170m', '-color_primaries', 'bt709', '-color_trc', 'bt709'],
  ...['-g', String(framesPerSecond), '-sc_threshold', '0', '-segment_time_delta', '0.1'],
]

/** One-second segments that every phone decodes, of at most 650 kbit/s. */
const argumentsFor = (picture: Picture | undefined) => [
  ...['-nostdin', '-v', 'error', '-filter_threads', '1'],
  ...(picture ? pictureInput(picture) : []),
  ...[...NO_PROBING, '-f', 's16le', '-ar', String(RAW.samplesPerSecond), '-i', 'pipe:3'],
  ...(picture ? pictureOutput(picture) : []),
  ...['-c:a', 'aac', '-b:a', '48k', '-f', 'segment', '-segment_time', '1'],
  // Each segment is whole on disk by the time that its name is written to the list.
  ...['-segment_format', 'mpegts', '-segment_format_options', 'flush_packets=1'],
  ...['-individual_header_trailer', '0', '-segment_list', 'pipe:1', '%d.ts'],
]

/** One ffmpeg process, fed raw picture and sound. Its own clock is the sound that it has had. */
export class Encoder {
  /** Resolves, with what ffmpeg said, once the process is gone. */
  readonly ended: Promise<string>
  private readonly child
  /** The latest picture. The one buffer serves the whole class. */
  private readonly frame: Buffer
  private samples = 0
  private frames = 0

  constructor(
    private readonly folder: string,
    private readonly picture: Picture | undefined,
    signal: AbortSignal,
  ) {
    this.frame = Buffer.alloc(picture?.frameBytes ?? 0)
    const child = spawn('ffmpeg', argumentsFor(picture), {
      cwd: folder,
      stdio: ['pipe', 'pipe', 'pipe', 'pipe'],
      signal,
      killSignal: 'SIGKILL',
    })
    let said = ''
    const note = (words: unknown) => (said = `${said}${words}`.slice(-MAX_COMPLAINT_CHARACTERS))
    for (const source of [child, child.stdin, child.stdio[3]]) source?.on('error', note)
    child.stderr.on('data', note)
    this.ended = new Promise((resolve) => child.on('close', () => resolve(said)))
    this.child = child
  }

  /** Each segment as it is finished, until the process ends. */
  async *segments() {
    for await (const name of createInterface(this.child.stdout)) {
      const path = join(this.folder, name)
      yield await readFile(path)
      await rm(path)
    }
  }

  /** How much it has been fed. Each whole second is a segment. */
  get seconds() {
    return this.samples / RAW.samplesPerSecond
  }

  /** Has the last segment written, which otherwise waits for the next to begin, and ends the process. */
  finish() {
    this.child.stdin.end()
    ;(this.child.stdio[3] as Writable).end()
    return this.ended
  }

  /** Holds the latest picture, in silence. */
  fill(ms: number) {
    return this.append(Buffer.alloc(samplesIn(ms) * RAW.sampleBytes))
  }

  async play({ picturePath, frames, lateFrames, sound }: DecodedClip, skipMs: number) {
    const skipped = samplesIn(skipMs)
    const rest = sound.subarray(skipped * RAW.sampleBytes)
    if (!this.picture || frames === 0) return this.append(rest)
    const { samplesPerFrame, frameBytes } = this.picture
    const firstFrame = (this.samples - skipped) / samplesPerFrame + lateFrames
    const file = await open(picturePath)
    await this.append(rest, () => {
      const wanted = Math.round(this.frames - firstFrame)
      const position = Math.max(0, Math.min(wanted, frames - 1)) * frameBytes
      return file.read(this.frame, { position })
    }).finally(() => file.close())
  }

  private async append(sound: Buffer, loadFrame?: () => Promise<unknown>) {
    // Not awaited: ffmpeg takes sound only in step with the pictures that follow.
    ;(this.child.stdio[3] as Writable).write(sound)
    this.samples += sound.length / RAW.sampleBytes
    if (!this.picture) return
    for (; this.frames * this.picture.samplesPerFrame < this.samples; this.frames++) {
      await loadFrame?.()
      await new Promise((resolve, reject) =>
        this.child.stdin.write(this.frame, (error) => (error ? reject(error) : resolve(null))),
      )
    }
  }
}
