import { spawn } from 'node:child_process'
import { open, readFile, rm } from 'node:fs/promises'
import { join } from 'node:path'
import { createInterface } from 'node:readline'
import type { Writable } from 'node:stream'
import { STREAM_PICTURE } from '@hybrid-school/core'
import { RAW, SAMPLES_PER_FRAME, samplesIn, type DecodedClip } from './decode'

const { width, height } = STREAM_PICTURE
const FPS = String(RAW.framesPerSecond)
const MAX_COMPLAINT_CHARACTERS = 1000

/** Without these, ffmpeg would study each input for seconds before it began. */
const NO_PROBING = ['-probesize', '32', '-analyzeduration', '0', '-fpsprobesize', '0']

/** One-second segments that every phone decodes, of at most 650 kbit/s. */
const ARGUMENTS = [
  ...['-nostdin', '-v', 'error', '-filter_threads', '1'],
  ...[...NO_PROBING, '-f', 'rawvideo', '-pixel_format', 'yuv420p'],
  ...['-video_size', `${width}x${height}`, '-framerate', FPS, '-i', 'pipe:0'],
  ...[...NO_PROBING, '-f', 's16le', '-ar', String(RAW.samplesPerSecond), '-i', 'pipe:3'],
  ...['-c:v', 'libx264', '-profile:v', 'baseline', '-preset', 'veryfast', '-tune', 'zerolatency'],
  ...['-threads', '1', '-crf', '26', '-maxrate', '600k', '-bufsize', '600k'],
  // Left unsaid, browsers take the colours for high-definition ones, and shift them.
  ...['-colorspace', 'smpte170m', '-color_primaries', 'bt709', '-color_trc', 'bt709'],
  ...['-g', FPS, '-sc_threshold', '0', '-c:a', 'aac', '-b:a', '48k'],
  ...['-f', 'segment', '-segment_time', '1', '-segment_time_delta', '0.1'],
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
  private readonly frame = Buffer.alloc(RAW.frameBytes)
  private samples = 0
  private frames = 0

  constructor(
    private readonly folder: string,
    signal: AbortSignal,
  ) {
    const child = spawn('ffmpeg', ARGUMENTS, {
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

  /** Holds the latest picture, in silence. */
  fill(ms: number) {
    return this.append(Buffer.alloc(samplesIn(ms) * RAW.sampleBytes))
  }

  async play({ picturePath, frames, sound }: DecodedClip, skipMs: number) {
    const skipped = samplesIn(skipMs)
    const startsAt = this.samples - skipped
    const picture = await open(picturePath)
    await this.append(sound.subarray(skipped * RAW.sampleBytes), () => {
      const wanted = Math.round(this.frames - startsAt / SAMPLES_PER_FRAME)
      const position = Math.max(0, Math.min(wanted, frames - 1)) * RAW.frameBytes
      return picture.read(this.frame, { position })
    }).finally(() => picture.close())
  }

  private async append(sound: Buffer, loadFrame?: () => Promise<unknown>) {
    // Not awaited: ffmpeg takes sound only in step with the pictures that follow.
    ;(this.child.stdio[3] as Writable).write(sound)
    this.samples += sound.length / RAW.sampleBytes
    for (; (this.frames + 1) * SAMPLES_PER_FRAME <= this.samples; this.frames++) {
      await loadFrame?.()
      await new Promise((resolve, reject) =>
        this.child.stdin.write(this.frame, (error) => (error ? reject(error) : resolve(null))),
      )
    }
  }
}
