import { writeFile } from 'node:fs/promises'
import { stringify } from 'node:querystring'
import { CLIP_CONTENT_TYPE, type ClipQuery, type LiveSession } from '@hybrid-school/core'
import { ffmpegOutput, withTempFile } from './media'

interface Host {
  token: string
  post(path: string, body: object): Promise<unknown>
  patch(path: string, body: object): Promise<unknown>
}

/** Schedules a class for `startAt`, and starts it. */
export async function goLive(teacher: Host, group: { id: string }, startAt = Date.now()) {
  const times = { startAt: new Date(startAt + 60_000).toISOString(), durationMin: 180 }
  const { id } = (await teacher.post('/live-sessions', {
    groupId: group.id,
    ...times,
  })) as LiveSession
  return (await teacher.patch(`/live-sessions/${id}`, { state: 'live' })) as LiveSession
}

export const clipRequest = (
  host: Host,
  sessionId: string,
  query: ClipQuery,
  kind: 'clips' | 'voice' = 'clips',
) => ({
  method: 'POST' as const,
  url: `/live-sessions/${sessionId}/${kind}?${stringify(query)}`,
  headers: { authorization: `Bearer ${host.token}`, 'content-type': CLIP_CONTENT_TYPE },
})

/** Posts a clip to a server's address, and gives the status. */
export async function postClip(
  serverUrl: string,
  { url, ...request }: ReturnType<typeof clipRequest>,
  clip: Uint8Array,
) {
  const response = await fetch(serverUrl + url, { ...request, body: Buffer.from(clip) })
  await response.arrayBuffer()
  return response.status
}

/**
 * Two seconds as a phone held upright records them: stored on their side with a note to turn them,
 * and the index at the end of the file. Upright, the top third is red and the rest moves.
 */
export async function phoneClip({ sound = true } = {}) {
  const sideways = await ffmpegOutput('sideways.mp4', [
    ...['-f', 'lavfi', '-i', 'testsrc2=size=640x480:rate=30:duration=2'],
    ...(sound ? ['-f', 'lavfi', '-i', 'sine=duration=2', '-ac', '2'] : []),
    ...['-vf', 'hue=s=0,drawbox=w=iw/3:color=red:thickness=fill'],
    ...['-pix_fmt', 'yuv420p', '-preset', 'ultrafast', '-b:v', '800k'],
  ])
  // The track header's matrix, set to a quarter turn clockwise. ffmpeg's own option for it varies by release.
  const matrixAt = sideways.lastIndexOf('tkhd', sideways.lastIndexOf('vmhd')) + 44
  for (const [index, value] of [0, 1, 0, -1, 0].entries()) {
    sideways.writeInt32BE(value * 0x10000, matrixAt + 4 * index)
  }
  return sideways
}

/** What ffmpeg makes of a piece of a stream, given these options for its output. */
export const decodeStream = (stream: Uint8Array, options: string[]) =>
  withTempFile('stream.ts', async (path) => {
    await writeFile(path, stream)
    return ffmpegOutput('decoded', ['-xerror', '-i', path, ...options])
  })

/** A WAV file of one tone, as a phone's microphone is sent. */
export const toneClip = (hertz: number, seconds: number) =>
  ffmpegOutput('tone.wav', ['-f', 'lavfi', '-i', `sine=${hertz}:r=16000:d=${seconds}`])

/** Those of the tones that are plainly heard in a video or a stream, at any moment. */
export async function tonesIn(media: Uint8Array, tones: number[]) {
  const heard: number[] = []
  for (const hertz of tones) {
    const narrow = `bandpass=f=${hertz}:t=h:w=20`
    const levels = await decodeStream(media, ['-af', `${narrow},${narrow}`, '-f', 's8'])
    if (new Int8Array(levels).some((level) => level > 3)) heard.push(hertz)
  }
  return heard
}
