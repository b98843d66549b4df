import { execFile } from 'node:child_process'
import { setPriority } from 'node:os'
import { promisify } from 'node:util'
import { HOUR_MS } from '@hybrid-school/core'

const PROBE_TIMEOUT_MS = 60_000
const CONVERT_TIMEOUT_MS = 6 * HOUR_MS
/** Below the server's own, so that a conversion never slows a lesson. */
const PRIORITY = 10

/**
 * ffmpeg goes by content, and would follow a playlist to other files or hosts. It is allowed only
 * the one file, in containers that name no others, with pictures of up to 8K.
 */
export const input = (path: string, formats = 'mov,matroska,avi,mpegts,mpeg,ogg,flv,asf') => [
  ...['-protocol_whitelist', 'file'],
  ...['-format_whitelist', formats],
  ...['-max_pixels', String(8192 * 4352)],
  ...['-i', `file:${path}`],
]

// The size is taken after rotation and in square pixels. H.264 needs both sides even.
const SHRINK = 'min(1,min(854/max(iw*sar,ih),480/min(iw*sar,ih)))'
const even = (side: string) => `'max(2,trunc(${side}*${SHRINK}/2+0.01)*2)'`
const AT_MOST_480P = `scale=${even('iw*sar')}:${even('ih')},setsar=1`

/** 700 + 64 kbit/s is 5.7 MB a minute at the very most. */
const SMALL_COPY = [
  ...['-map', '0:V:0', '-map', '0:a:0?'],
  // A phone writes where it was into its videos.
  ...['-map_metadata', '-1', '-map_chapters', '-1'],
  ...['-vf', AT_MOST_480P, '-fpsmax', '30', '-pix_fmt', 'yuv420p'],
  ...['-c:v', 'libx264', '-profile:v', 'main', '-preset', 'veryfast', '-crf', '26'],
  ...['-maxrate', '700k', '-bufsize', '700k'],
  ...['-c:a', 'aac', '-b:a', '64k', '-ac', '1', '-ar', '44100'],
  ...['-movflags', '+faststart', '-f', 'mp4'],
]

const POSTER = ['-vf', 'thumbnail=60', '-frames:v', '1', '-q:v', '5', '-f', 'mjpeg']

export const isNotInstalled = (error: unknown) =>
  (error as NodeJS.ErrnoException).code === 'ENOENT' &&
  !!(error as NodeJS.ErrnoException).syscall?.startsWith('spawn')

/** Only an exit code is a verdict on the file. A timeout or a kill is the machine's trouble. */
export const isBadInput = (error: unknown) => typeof (error as { code: unknown }).code === 'number'

export const run = (program: string, args: string[], timeout: number, signal?: AbortSignal) =>
  promisify(execFile)(program, args, { timeout, signal, killSignal: 'SIGKILL' })

async function ffmpeg(source: string, options: string[], target: string, signal: AbortSignal) {
  // A damaged video logs an error for each frame, and can still be converted.
  const args = ['-nostdin', '-v', 'fatal', '-y', ...input(source), ...options, `file:${target}`]
  const running = run('ffmpeg', args, CONVERT_TIMEOUT_MS, signal)
  try {
    if (running.child.pid) setPriority(running.child.pid, PRIORITY)
  } catch {
    // It has ended already, or the server's own priority is lower still.
  }
  await running
}

export const makeSmallCopy = (source: string, target: string, signal: AbortSignal) =>
  ffmpeg(source, SMALL_COPY, target, signal)

export const makePoster = (source: string, target: string, signal: AbortSignal) =>
  ffmpeg(source, POSTER, target, signal)

/** Whether the file holds moving pictures. Undefined where ffmpeg is not installed. */
export async function holdsVideo(path: string) {
  const query = ['-select_streams', 'V', '-show_entries', 'stream=index', '-of', 'csv=p=0']
  try {
    const { stdout } = await run(
      'ffprobe',
      ['-v', 'fatal', ...query, ...input(path)],
      PROBE_TIMEOUT_MS,
    )
    return stdout.trim() !== ''
  } catch (error) {
    if (isNotInstalled(error)) return undefined
    if (isBadInput(error)) return false
    throw error
  }
}

export const isFfmpegInstalled = () =>
  run('ffmpeg', ['-version'], PROBE_TIMEOUT_MS).then(
    () => true,
    () => false,
  )
