import { execFile } from 'node:child_process'
import { randomBytes } from 'node:crypto'
import { mkdtemp, readFile, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { promisify } from 'node:util'
import type { FastifyInstance } from 'fastify'

export interface UploadedAs {
  filename: string
  filetype: string
  kind?: string
}

export const AS_VIDEO: UploadedAs = { filename: 'lesson.mp4', filetype: 'video/mp4' }
export const AS_PDF: UploadedAs = { filename: 'worksheet.pdf', filetype: 'application/pdf' }

export const videoBlock = (mediaUrl: string) => ({ type: 'video', mediaUrl })
export const fileBlock = (mediaUrl: string) => ({ type: 'file', mediaUrl })

/** Bytes that do not compress, and that differ on every call. */
export const noise = (bytes: number) => randomBytes(bytes)

/** Runs `work` with a path in a folder of its own, which is then removed. */
export async function withTempFile<Result>(name: string, work: (path: string) => Promise<Result>) {
  const folder = await mkdtemp(join(tmpdir(), 'hybrid-school-media-'))
  return work(join(folder, name)).finally(() => rm(folder, { recursive: true }))
}

/** What ffmpeg writes, given these arguments, to a file of this name. */
export const ffmpegOutput = (name: string, args: string[]) =>
  withTempFile(name, async (path) => {
    await promisify(execFile)('ffmpeg', ['-v', 'error', ...args, path])
    return readFile(path)
  })

/** A real MP4 of a test card, with a tone. `options` go to ffmpeg's output. */
export const makeVideo = ({ seconds = 2, size = '320x180', options = [] as string[] } = {}) =>
  ffmpegOutput('video.mp4', [
    ...['-f', 'lavfi', '-i', `testsrc=size=${size}:rate=15:duration=${seconds}`],
    ...['-f', 'lavfi', '-i', `sine=duration=${seconds}`],
    ...['-pix_fmt', 'yuv420p', '-preset', 'ultrafast', '-movflags', '+faststart', ...options],
  ])

export const TUS_BODY = { 'content-type': 'application/offset+octet-stream' }

export const tusHeaders = ({ token }: { token: string }) => ({
  authorization: `Bearer ${token}`,
  'tus-resumable': '1.0.0',
})

export const creationHeaders = (bytes: number, metadata: UploadedAs) => ({
  'upload-length': String(bytes),
  'upload-metadata': Object.entries(metadata)
    .map(([key, value]) => `${key} ${Buffer.from(value).toString('base64')}`)
    .join(','),
})

/** Uploads in one request, to an app in process or to a server's address, and gives the `mediaUrl`. */
export async function upload(
  server: FastifyInstance | string,
  user: { token: string },
  content: Uint8Array,
  metadata = AS_VIDEO,
): Promise<string> {
  const headers = { ...tusHeaders(user), ...TUS_BODY, ...creationHeaders(content.length, metadata) }
  const body = Buffer.from(content)
  const response =
    typeof server === 'string'
      ? await fetch(`${server}/uploads`, { method: 'POST', headers, body })
      : await server.inject({ method: 'POST', url: '/uploads', headers, body })
  const reply = await response.json()
  if (!reply.mediaUrl) throw new Error(`The upload was refused: ${reply.message}`)
  return reply.mediaUrl
}

/** A small orange rectangle. Its address goes in an `<img>`. */
export function uploadPicture(server: FastifyInstance | string, user: { token: string }) {
  const svg =
    '<svg xmlns="http://www.w3.org/2000/svg" width="120" height="80"><rect width="120" height="80" fill="orange"/></svg>'
  const metadata = { filename: 'rectangle.svg', filetype: 'image/svg+xml', kind: 'picture' }
  return upload(server, user, Buffer.from(svg), metadata)
}
