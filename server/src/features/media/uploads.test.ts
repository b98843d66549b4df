import { once } from 'node:events'
import fs, { appendFile, readdir } from 'node:fs/promises'
import { request as httpRequest } from 'node:http'
import { syncBuiltinESMExports } from 'node:module'
import { join } from 'node:path'
import { MAX_UPLOAD_BYTES, NOT_A_VIDEO, t } from '@hybrid-school/core'
import { Upload } from 'tus-js-client'
import { expect, onTestFinished, test, vi } from 'vitest'
import { startClassroom } from '../../testing/classroom'
import { publishClass } from '../../testing/content'
import {
  AS_PDF,
  AS_VIDEO,
  creationHeaders,
  ffmpegOutput,
  fileBlock,
  makeVideo,
  noise,
  TUS_BODY,
  tusHeaders,
  upload,
} from '../../testing/media'
import { UNFINISHED_KEPT_MS, UNUSED_KEPT_MS } from './sweep'

/** What the disk says when it is next asked how much room it has. */
function nextFreeSpace(space: { bavail: number; bsize: number }) {
  const statfs = vi.spyOn(fs, 'statfs').mockResolvedValueOnce(space as never)
  syncBuiltinESMExports()
  onTestFinished(() => {
    statfs.mockRestore()
    syncBuiltinESMExports()
  })
}

async function setUp() {
  const server = await startClassroom()
  const { app, teacher, services } = server
  const begin = (bytes: number, metadata = AS_PDF, user = teacher) =>
    app.inject({
      method: 'POST',
      url: '/uploads',
      headers: { ...tusHeaders(user), ...creationHeaders(bytes, metadata) },
    })
  const filesIn = (folder: string) => readdir(join(services.settings.dataDir, folder))
  return {
    ...server,
    begin,
    filesIn,
    start: async (bytes: number) => String((await begin(bytes)).headers.location),
    ask: (url: string, user = teacher) =>
      app.inject({ method: 'HEAD', url, headers: tusHeaders(user) }),
    send: (url: string, offset: number, body: Buffer, user = teacher) =>
      app.inject({
        method: 'PATCH',
        url,
        body,
        headers: { ...tusHeaders(user), ...TUS_BODY, 'upload-offset': offset },
      }),
    read: async (url: string) => (await app.inject({ url, headers: teacher.headers })).rawPayload,
  }
}

const mediaUrlFor = (uploadUrl: string) => uploadUrl.replace('uploads', 'media')

test.each(['PATCH', 'POST'])(
  'a standard tus client sends chunks by %s, and its last reply holds the address',
  async (method) => {
    const { app, teacher, read } = await setUp()
    const content = noise(700_000)
    const endpoint = `${await app.listen({ host: '127.0.0.1', port: 0 })}/uploads`
    const body = await new Promise<string>((resolve, onError) =>
      new Upload(content, {
        endpoint,
        chunkSize: 300_000,
        overridePatchMethod: method === 'POST',
        headers: teacher.headers as Record<string, string>,
        metadata: { ...AS_PDF },
        onError,
        onSuccess: ({ lastResponse }) => resolve(lastResponse.getBody()),
      }).start(),
    )
    expect((await read(JSON.parse(body).mediaUrl)).equals(content)).toBe(true)
  },
)

test('a tus client can ask what is offered, and a browser whether it may upload', async () => {
  const { app, begin, student } = await setUp()
  const offer = await app.inject({ method: 'OPTIONS', url: '/uploads' })
  expect(offer.statusCode).toBe(204)
  expect(offer.headers).toMatchObject({
    'tus-version': '1.0.0',
    'tus-extension': 'creation,creation-with-upload,termination',
    'tus-max-size': String(MAX_UPLOAD_BYTES.video),
  })
  for (const refusal of [await begin(0), await begin(10, AS_PDF, student)]) {
    expect(refusal.headers['tus-resumable']).toBe('1.0.0')
  }

  async function allowedFor(origin: string) {
    const headers = { origin, 'access-control-request-method': 'POST' }
    const reply = await app.inject({ method: 'OPTIONS', url: '/uploads', headers })
    return reply.headers['access-control-allow-origin']
  }
  expect(await allowedFor('http://localhost:8081')).toBe('http://localhost:8081')
  expect(await allowedFor('https://example.org')).toBeUndefined()
})

test('an upload cut in mid-request goes on from the bytes that arrived', async () => {
  const { app, teacher, start, ask, send, read, services } = await setUp()
  const content = noise(500_000)
  const url = await start(content.length)
  const cut = httpRequest(`${await app.listen({ host: '127.0.0.1', port: 0 })}${url}`, {
    method: 'PATCH',
    headers: { ...tusHeaders(teacher), ...TUS_BODY, 'upload-offset': 0, 'content-length': 500_000 },
  })
  cut.write(content.subarray(0, 200_000))
  const parts = await services.storage.openUploads()
  const stored = () => parts.getUpload(url.replace('/uploads/', ''))
  await vi.waitUntil(async () => (await stored()).offset === 200_000, { timeout: 20_000 })
  cut.destroy()
  await once(cut, 'error')

  expect((await ask(url)).headers['upload-offset']).toBe('200000')
  expect((await send(url, 0, content)).json().code).toBe('conflict')
  const { mediaUrl } = (await send(url, 200_000, content.subarray(200_000))).json()
  expect((await read(mediaUrl)).equals(content)).toBe(true)
})

test('a client that missed the last reply learns that the upload is done', async () => {
  const { start, ask, send } = await setUp()
  const url = await start(10)
  await send(url, 0, noise(10))
  expect((await ask(url)).headers).toMatchObject({ 'upload-offset': '10', 'upload-length': '10' })
  expect((await send(url, 0, noise(10))).json()).toEqual({ mediaUrl: mediaUrlFor(url) })
})

test('an upload whose server died after the last byte is finished when the client asks', async () => {
  const { start, ask, read, services } = await setUp()
  const url = await start(5)
  await appendFile(join(services.settings.dataDir, url), 'hello')
  await Promise.all([ask(url), ask(url)])
  expect(String(await read(mediaUrlFor(url)))).toBe('hello')
})

test('only staff upload, and only the uploader goes on with an upload', async () => {
  const { begin, start, ask, send, student, colleague, network, addNetwork } = await setUp()
  expect((await begin(10, AS_PDF, student)).statusCode).toBe(403)
  const url = await start(10)
  for (const other of [colleague, network.admin]) {
    expect((await ask(url, other)).statusCode).toBe(403)
    expect((await send(url, 0, noise(10), other)).statusCode).toBe(403)
    expect((await other.send('DELETE', url)).status).toBe(403)
  }
  expect((await ask(url, (await addNetwork('Elsewhere')).admin)).statusCode).toBe(404)
  expect((await ask(url)).headers['upload-offset']).toBe('0')
})

test('sizes are refused before any byte is sent, and bytes past the stated size too', async () => {
  const { begin, start, send } = await setUp()
  nextFreeSpace({ bavail: 10 ** 12, bsize: 1 })
  expect((await begin(MAX_UPLOAD_BYTES.video, AS_VIDEO)).statusCode).toBe(201)
  expect((await begin(MAX_UPLOAD_BYTES.file)).statusCode).toBe(201)
  expect((await begin(3 * 1024 ** 3, AS_VIDEO)).json()).toEqual({
    code: 'too_large',
    message: 'This video is 3 GB, over the limit of 2 GB.',
    params: { kind: 'video', size: '3 GB', limit: '2 GB' },
  })
  expect((await begin(MAX_UPLOAD_BYTES.file + 1, { ...AS_VIDEO, kind: 'file' })).json()).toEqual({
    code: 'too_large',
    message: 'This file is just over the limit of 50 MB.',
    params: { kind: 'file', limit: '50 MB' },
  })
  expect((await begin(0)).json().message).toBe('This file is empty.')
  expect((await send(await start(10), 0, noise(11))).json().code).toBe('too_large')
})

test('a malformed tus request gets a refusal in the shape of all others', async () => {
  const { app, teacher } = await setUp()
  const tus = tusHeaders(teacher)
  for (const headers of [
    teacher.headers,
    tus,
    { ...tus, 'upload-defer-length': '1' },
    { ...tus, 'upload-length': '-4' },
    { ...tus, 'upload-length': '4', 'upload-metadata': 'filename not base64' },
  ]) {
    const reply = await app.inject({ method: 'POST', url: '/uploads', headers })
    expect([reply.statusCode, reply.json().code]).toEqual([400, 'invalid_request'])
  }
})

test('a disk that is nearly full refuses an upload and says so', async () => {
  const { begin } = await setUp()
  nextFreeSpace({ bavail: 1000, bsize: 4096 })
  expect((await begin(10)).json().code).toBe('storage_full')
})

test('what is not a video is refused as one, whatever it is called, and leaves nothing', async () => {
  const { app, teacher, filesIn, network } = await setUp()
  const fakes = [
    Buffer.from('<html>not a video</html>'),
    Buffer.from('#EXTM3U\n#EXT-X-TARGETDURATION:1\n#EXTINF:1,\nother.ts\n#EXT-X-ENDLIST\n'),
    await ffmpegOutput('sound.mp4', ['-f', 'lavfi', '-i', 'sine=duration=1']),
    await ffmpegOutput('picture.png', ['-f', 'lavfi', '-i', 'testsrc', '-frames:v', '1']),
    (await makeVideo()).subarray(0, 100),
  ]
  for (const fake of fakes) await expect(upload(app, teacher, fake)).rejects.toThrow(t(NOT_A_VIDEO))
  expect([await filesIn('uploads'), await filesIn('storage/media')]).toEqual([[], []])
  expect(await network.scope.from('media').select('id').execute()).toEqual([])
})

test('a class cannot be published until its uploads have finished', async () => {
  const { start, send, teacher, student, group } = await setUp()
  const url = await start(10)
  const draft = await teacher.post('/classes', {
    title: 'Angles',
    blocks: [fileBlock(mediaUrlFor(url))],
  })
  const publish = () =>
    teacher.send('PATCH', `/classes/${draft.id}`, { status: 'published', groupIds: [group.id] })
  expect((await publish()).body.code).toBe('upload_pending')
  expect((await teacher.send('GET', mediaUrlFor(url))).body.code).toBe('upload_pending')
  await send(url, 0, noise(10))
  expect((await publish()).status).toBe(200)
  expect((await student.get('/home')).todo[0].mediaBytes).toBe(10)
})

test('an upload expires a week after its last bytes, or when it is given up', async () => {
  const { app, clock, start, send, ask, teacher, filesIn } = await setUp()
  const [abandoned, slow, givenUp] = [await start(10), await start(10), await start(10)]
  await teacher.delete(givenUp)
  clock.advance(UNFINISHED_KEPT_MS)
  await send(slow, 0, noise(5))
  clock.advance(1)
  await app.jobs.runDue()
  const statuses = await Promise.all([abandoned, slow, givenUp].map((url) => ask(url)))
  expect(statuses.map(({ statusCode }) => statusCode)).toEqual([404, 200, 404])
  expect(await filesIn('uploads')).toHaveLength(2)
})

test('the media of a deleted class is kept as long, for typing that is saved as a new draft', async () => {
  const { app, clock, teacher } = await setUp()
  const url = await upload(app, teacher, noise(10), AS_PDF)
  const { id } = await teacher.post('/classes', { title: 'Angles', blocks: [fileBlock(url)] })
  const statusAfter = async (ms: number) => {
    clock.advance(ms)
    await app.jobs.runDue()
    return (await teacher.send('GET', url)).status
  }
  clock.advance(UNUSED_KEPT_MS)
  await teacher.delete(`/classes/${id}`)
  expect(await statusAfter(UNUSED_KEPT_MS / 2)).toBe(200)
  expect(await statusAfter(UNUSED_KEPT_MS)).toBe(404)
})

test('media that no class shows is removed in the end, and the rest never', async () => {
  const { app, clock, teacher, group, filesIn } = await setUp()
  const add = () => upload(app, teacher, noise(10), AS_PDF)
  const [kept, dropped, unused] = [await add(), await add(), await add()]
  const { id } = await publishClass(teacher, [group], { blocks: [kept, dropped].map(fileBlock) })
  const statusesAfter = async (ms: number) => {
    clock.advance(ms)
    await app.jobs.runDue()
    const replies = [kept, dropped, unused].map((url) => teacher.send('GET', url))
    return (await Promise.all(replies)).map(({ status }) => status)
  }
  expect(await statusesAfter(UNUSED_KEPT_MS / 2)).toEqual([200, 200, 200])
  await teacher.patch(`/classes/${id}`, { blocks: [fileBlock(kept)] })
  expect(await statusesAfter(UNUSED_KEPT_MS)).toEqual([200, 200, 404])
  expect(await statusesAfter(UNUSED_KEPT_MS)).toEqual([200, 404, 404])
  expect(await filesIn('storage/media')).toHaveLength(1)
})
