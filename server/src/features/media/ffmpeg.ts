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
export const input = (
  path: string,
  formats = 'mov,matroska,avi,mpegts,mpeg,ogg,flv,asf,mp3,wav,aac,flac,amr',
) => [
  ...['-protocol_whitelist', 'file'],
  ...['-format_whitelist', formats],
  ...['-max_pixels', String(8192 * 4352)],
  ...['-i', `file:${path}`],
]

// The size is taken after rotation and in square pixels. H.264 needs both sides even.
const SHRINK = 'min(1,min(854/max(iw*sar,ih),480/min(iw*sar,ih)))'
const even = (side: string) => `'max(2,trunc(${side}*${SHRINK}/2+0.01)*2)'`
const AT_MOST_480P = `scale=${even('iw*sar')}:${even('ih')},setsar=1`

/** PQ and HLG, by ffmpeg's names. Phones film in both, with the colours of BT.2020. */
const HDR_CURVES = ['smpte2084', 'arib-std-b67']

// 203 nits is the white of paper in HDR. Mobius leaves colours well below it as they are.
const TO_STANDARD_RANGE = [
  'zscale=pin=bt2020:min=bt2020nc:t=linear:npl=203',
  'format=gbrpf32le',
  'zscale=p=bt709',
  'tonemap=mobius:desat=0',
  'zscale=t=bt709:m=bt709:r=tv',
].join()

const PLAIN_PICTURE = ['-vf', AT_MOST_480P]
// Shrunk first, since tone-mapping is slow.
const TONE_MAPPED_PICTURE = [
  ...['-vf', `${AT_MOST_480P},${TO_STANDARD_RANGE}`],
  ...['-color_trc', 'bt709', '-color_primaries', 'bt709', '-colorspace', 'bt709'],
]

/** Sound that every phone plays. A phone writes where it was into its recordings. */
const SMALL_MP4 = [
  ...['-map_metadata', '-1', '-map_chapters', '-1'],
  ...['-c:a', 'aac', '-b:a', '64k', '-ac', '1', '-ar', '44100'],
  ...['-movflags', '+faststart', '-f', 'mp4'],
]

/** 700 + 64 kbit/s is 5.7 MB a minute at the very most. */
const SMALL_COPY = [
  ...['-map', '0:V:0', '-map', '0:a:0?'],
  ...['-fpsmax', '30', '-pix_fmt', 'yuv420p'],
  ...['-c:v', 'libx264', '-profile:v', 'main', '-preset', 'veryfast', '-crf', '26'],
  ...['-maxrate', '700k', '-bufsize', '700k'],
  ...SMALL_MP4,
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

/** One fact about the file's first moving picture. Empty if it has none. */
async function probePicture(path: string, fact: string, signal?: AbortSignal) {
  const query = ['-select_streams', 'V:0', '-show_entries', `stream=${fact}`]
  const args = ['-v', 'fatal', ...query, '-of', 'json', ...input(path)]
  const { stdout } = await run('ffprobe', args, PROBE_TIMEOUT_MS, signal)
  const { streams } = JSON.parse(stdout) as { streams?: Record<string, unknown>[] }
  return String(streams?.[0]?.[fact] ?? '')
}

export async function makeSmallCopy(source: string, target: string, signal: AbortSignal) {
  const isHdr = HDR_CURVES.includes(await probePicture(source, 'color_transfer', signal))
  const picture = isHdr ? TONE_MAPPED_PICTURE : PLAIN_PICTURE
  await ffmpeg(source, [...picture, ...SMALL_COPY], target, signal)
}

/** Makes one small video of a live stream's segments, whose clock and size may change along the way. */
export function joinRecording(
  source: string,
  target: string,
  { width, height }: { width: number; height: number },
  signal: AbortSignal,
) {
  const fit = `scale=${width}:${height}:force_original_aspect_ratio=decrease:force_divisible_by=2`
  const options = [
    ...['-dts_delta_threshold', '0.5', '-af', 'aresample=async=1'],
    ...['-vf', `${fit},pad=${width}:${height}:-1:-1,setsar=1`, '-r', '15', '-pix_fmt', 'yuv420p'],
    ...['-c:v', 'libx264', '-profile:v', 'main', '-preset', 'veryfast', '-crf', '28'],
    // With its sound, 3.5 MB a minute at the very most.
    ...['-maxrate', '400k', '-bufsize', '800k', ...SMALL_MP4],
  ]
  return ffmpeg(source, options, target, signal)
}

export const makeSmallSound = (source: string, target: string, signal: AbortSignal) =>
  ffmpeg(source, ['-map', '0:a:0', ...SMALL_MP4], target, signal)

export const makePoster = (source: string, target: string, signal: AbortSignal) =>
  ffmpeg(source, POSTER, target, signal)

/** Whether the file holds moving pictures. Undefined where ffmpeg is not installed. */
export async function holdsVideo(path: string) {
  try {
    return (await probePicture(path, 'index')) !== ''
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
