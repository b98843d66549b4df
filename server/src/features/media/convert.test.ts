import { execFile } from 'node:child_process'
import { readdir, writeFile } from 'node:fs/promises'
import { dirname, join } from 'node:path'
import { promisify } from 'node:util'
import { afterEach, expect, test, vi } from 'vitest'
import { startClassroom } from '../../testing/classroom'
import { publishClass } from '../../testing/content'
import { decodeStream } from '../../testing/liveVideo'
import { ffmpegOutput, makeVideo, upload, videoBlock, withTempFile } from '../../testing/media'
import { makeSmallCopy } from './ffmpeg'

const HOUR = 60 * 60 * 1000

afterEach(() => vi.unstubAllEnvs())

const probe = (content: Buffer) =>
  withTempFile('probed', async (path) => {
    await writeFile(path, content)
    const args = ['-v', 'error', '-show_streams', '-show_format', '-of', 'json', path]
    return JSON.parse((await promisify(execFile)('ffprobe', args)).stdout)
  })

async function setUp(video: Buffer) {
  const server = await startClassroom()
  const { app, teacher, student, group } = server
  const mediaUrl = await upload(app, teacher, video)
  const lesson = await publishClass(teacher, [group], { blocks: [videoBlock(mediaUrl)] })
  const info = () => student.get(`${mediaUrl}/info`)
  const read = async (url: string) => (await app.inject({ url })).rawPayload
  return { ...server, lesson, info, read, served: async () => read((await info()).url) }
}

test('students get the original until the small copy and the poster take its place', async () => {
  const original = await makeVideo({
    seconds: 4,
    size: '1280x720',
    options: ['-vf', 'noise=alls=60:allf=t'],
  })
  const { app, student, lesson, info, read, served, services } = await setUp(original)
  const listed = async () => (await student.get('/home')).todo[0]
  const before = await info()
  expect(before).toMatchObject({ state: 'converting', posterUrl: null })
  expect((await listed()).mediaBytes).toBe(original.length)

  await app.jobs.runDue()
  const { state, posterUrl } = await info()
  const [small, poster] = [await served(), await read(posterUrl)]
  expect(state).toBe('ready')
  expect((await probe(small)).streams).toMatchObject([
    { codec_name: 'h264', pix_fmt: 'yuv420p', width: 852, height: 480 },
    { codec_name: 'aac' },
  ])
  expect(small.indexOf('moov')).toBeLessThan(small.indexOf('mdat'))
  // Noise is the worst case, and a clip this short also spends the encoder's one-second buffer.
  expect((small.length / (4 + 1)) * 60).toBeLessThan(6_000_000)
  expect((await probe(poster)).streams).toMatchObject([{ codec_name: 'mjpeg', height: 480 }])

  const mediaBytes = small.length + poster.length
  expect(await listed()).toMatchObject({ mediaBytes, revision: lesson.revision })
  const { media } = await student.get(`/classes/${lesson.id}/manifest`)
  expect(media).toMatchObject([{ file: { bytes: small.length }, poster: { bytes: poster.length } }])
  // A player that began on the original is not switched to other bytes.
  expect((await read(before.url)).equals(original)).toBe(true)
  expect(await readdir(join(services.settings.dataDir, 'converting'))).toEqual([])
})

/** Phones record sideways, and say so in the matrix of the track's header. */
async function filmedUpright() {
  const video = await makeVideo({
    size: '640x360',
    options: ['-metadata', 'location=+48.8+002.3/'],
  })
  const matrix = video.indexOf('tkhd') + 44
  for (const [at, value] of [0, 0x10000, 0, -0x10000, 0].entries()) {
    video.writeInt32BE(value, matrix + at * 4)
  }
  return video
}

const silent = (name: string, size: string, ...options: string[]) =>
  ffmpegOutput(name, ['-f', 'lavfi', '-i', `testsrc=size=${size}:rate=60:duration=0.5`, ...options])

test.each([
  ['filmed upright', filmedUpright, 360, 640],
  ['of an odd size, silent', () => silent('odd.mkv', '333x201', '-c:v', 'ffv1'), 332, 200],
  ['with wide pixels', () => silent('dvd.avi', '360x288', '-aspect', '16:9'), 512, 288],
  ['of one frame', () => silent('still.webm', '64x64', '-frames:v', '1'), 64, 64],
])('a video %s gets a copy that shows the same picture', async (_name, make, width, height) => {
  const { app, served } = await setUp(await make())
  await app.jobs.runDue()
  const { streams, format } = await probe(await served())
  expect(streams[0]).toMatchObject({ codec_name: 'h264', pix_fmt: 'yuv420p', width, height })
  expect(streams[0].side_data_list).toBeUndefined()
  expect(parseInt(streams[0].r_frame_rate)).toBeLessThanOrEqual(30)
  expect(format.tags.location).toBeUndefined()
})

test.each([
  ['PQ', 'smpte2084'],
  ['HLG', 'arib-std-b67'],
])('a video filmed in HDR (%s) keeps its colours in the copy', async (_name, curve) => {
  const brick = [176, 64, 48]
  const toHdr = `zscale=tin=bt709:pin=bt709:t=${curve}:p=bt2020:m=bt2020nc:r=tv:npl=203`
  const { app, served } = await setUp(
    await ffmpegOutput('hdr.mp4', [
      ...['-f', 'lavfi', '-i', 'color=c=0xB04030:size=64x64:duration=0.2'],
      ...['-vf', `format=gbrp,${toHdr},format=yuv420p10le`],
      ...['-color_trc', curve, '-color_primaries', 'bt2020', '-colorspace', 'bt2020nc'],
    ]),
  )
  await app.jobs.runDue()
  const copy = await served()
  const onePixel = ['-vf', 'scale=1:1', '-frames:v', '1', '-pix_fmt', 'rgb24', '-f', 'rawvideo']
  const seen = await decodeStream(copy, onePixel)
  brick.forEach((value, channel) => expect(Math.abs(seen[channel] - value)).toBeLessThan(8))
  expect((await probe(copy)).streams).toMatchObject([
    { pix_fmt: 'yuv420p', color_transfer: 'bt709', color_primaries: 'bt709', color_space: 'bt709' },
  ])
})

test('without ffmpeg the original is served, and is converted once ffmpeg is installed', async () => {
  const original = await makeVideo()
  vi.stubEnv('PATH', '')
  const { app, clock, teacher, info, served } = await setUp(original)
  await expect(upload(app, teacher, Buffer.from('only words'))).rejects.toThrow('not a video')
  await app.jobs.runDue()
  expect((await info()).state).toBe('noConverter')
  expect((await served()).equals(original)).toBe(true)

  vi.unstubAllEnvs()
  clock.advance(HOUR)
  await app.jobs.runDue()
  expect((await info()).state).toBe('ready')
})

test('a video that ffmpeg cannot decode is served as it is, and marked', async () => {
  const broken = await makeVideo({ options: ['-an'] })
  broken.fill(0, broken.indexOf('mdat') + 4)
  const { app, clock, info, served } = await setUp(broken)
  app.log.level = 'silent'
  for (let hour = 0; hour < 6; hour++) {
    await app.jobs.runDue()
    clock.advance(HOUR)
  }
  expect((await info()).state).toBe('conversionFailed')
  expect((await served()).equals(broken)).toBe(true)
})

test('ffmpeg does not follow a list to another file', () =>
  withTempFile('list', async (list) => {
    const [other, copy] = [join(dirname(list), 'other.mp4'), join(dirname(list), 'copy')]
    await writeFile(other, await makeVideo())
    await writeFile(list, 'ffconcat version 1.0\nfile other.mp4\n')
    const { signal } = new AbortController()
    await makeSmallCopy(other, copy, signal)
    await promisify(execFile)('ffprobe', [list])
    await expect(makeSmallCopy(list, copy, signal)).rejects.toThrow()
  }))
