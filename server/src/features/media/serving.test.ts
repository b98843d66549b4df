import { createHash } from 'node:crypto'
import { PIECE_BYTES } from '@hybrid-school/core'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { Signer } from '../../platform/storage/signer'
import { startClassroom } from '../../testing/classroom'
import { publishClass } from '../../testing/content'
import { AS_PDF, fileBlock, noise, upload, videoBlock } from '../../testing/media'
import { LINK_LIFETIME_MS } from './routes'

async function setUp() {
  const server = await startClassroom()
  const { app, teacher, student, group } = server
  const content = noise(2 * PIECE_BYTES + 1000)
  const mediaUrl = await upload(app, teacher, content, AS_PDF)
  const lesson = await publishClass(teacher, [group], { blocks: [fileBlock(mediaUrl)] })
  const get = (headers = {}, url = mediaUrl) =>
    app.inject({ url, headers: { ...student.headers, ...headers } })
  return { ...server, content, mediaUrl, lesson, get }
}

test('any range gives exactly its bytes', async () => {
  const { get, content } = await setUp()
  const last = content.length - 1
  await fc.assert(
    fc.asyncProperty(fc.nat(last), fc.nat(content.length), async (start, extra) => {
      const reply = await get({ range: `bytes=${start}-${start + extra}` })
      const end = Math.min(last, start + extra)
      expect(reply.statusCode).toBe(206)
      expect(reply.headers['content-range']).toBe(`bytes ${start}-${end}/${content.length}`)
      expect(reply.rawPayload.equals(content.subarray(start, end + 1))).toBe(true)
    }),
    { seed: 3, numRuns: 20 },
  )
  expect((await get({ range: 'bytes=-10' })).rawPayload).toEqual(content.subarray(-10))
  expect((await get({ range: `bytes=${last}-` })).rawPayload).toEqual(content.subarray(-1))
  const beyond = await get({ range: `bytes=${content.length}-` })
  expect(beyond.statusCode).toBe(416)
  expect(beyond.headers['content-range']).toBe(`bytes */${content.length}`)
})

test('a range of another version gets the whole file, and a current copy gets 304', async () => {
  const { app, get, content, mediaUrl, student } = await setUp()
  const { headers } = await app.inject({ method: 'HEAD', url: mediaUrl, headers: student.headers })
  expect(headers['content-length']).toBe(String(content.length))
  expect((await get({ range: 'bytes=5-9', 'if-range': headers.etag })).statusCode).toBe(206)
  const stale = await get({ range: 'bytes=5-9', 'if-range': '"other"' })
  expect([stale.statusCode, stale.rawPayload.length]).toEqual([200, content.length])
  expect((await get({ 'if-none-match': headers.etag })).statusCode).toBe(304)
})

test('media follows the access of the classes that show it', async () => {
  const server = await setUp()
  const { teacher, student, colleague, network, mediaUrl, lesson } = server
  const outsider = (await server.addNetwork('Elsewhere')).admin
  const unassigned = await network.addUser('student', 'Una Unassigned')
  const people = [teacher, student, unassigned, colleague, outsider, server.anonymous]
  async function expectStatuses(expected: number[]) {
    for (const url of [mediaUrl, `${mediaUrl}/info`, `/classes/${lesson.id}/manifest`]) {
      const replies = await Promise.all(people.map((person) => person.send('GET', url)))
      expect(replies.map(({ status }) => status)).toEqual(expected)
    }
  }
  await expectStatuses([200, 200, 403, 403, 404, 401])
  await teacher.patch(`/classes/${lesson.id}`, { visibility: 'shared', groupIds: [] })
  await expectStatuses([200, 403, 403, 200, 404, 401])
})

test('a signed link opens one upload, for a while, and only while its user may see it', async () => {
  const { app, services, clock, anonymous, teacher, student, lesson, mediaUrl } = await setUp()
  const link = async () => (await student.get(`${mediaUrl}/info`)).url as string
  const outcome = async (url: string) => {
    const { status, body } = await anonymous.send('GET', url)
    return body.code ?? status
  }
  const url = await link()
  expect(url).not.toContain(student.token)
  expect(await outcome(url)).toBe(200)
  const other = await upload(app, teacher, noise(10), AS_PDF)
  expect(await outcome(url.replace(mediaUrl, other))).toBe('link_expired')
  expect(await outcome(url.replace(student.id, teacher.id))).toBe('link_expired')
  expect(await outcome(url.replace(mediaUrl, `${mediaUrl}/info`))).toBe('unauthenticated')

  const otherProcess = new Signer(services)
  await otherProcess.load()
  expect(otherProcess.verify(mediaUrl, url.split('signature=')[1]!)).toBe(student.id)

  clock.advance(LINK_LIFETIME_MS)
  expect(await outcome(url)).toBe('link_expired')
  const renewed = await link()
  await teacher.patch(`/classes/${lesson.id}`, { groupIds: [] })
  expect(await outcome(renewed)).toBe('forbidden')
})

test('a class shows only uploads that its teacher may use, in blocks of their kind', async () => {
  const { colleague, teacher, mediaUrl } = await setUp()
  const save = async (user: typeof teacher, block: object) =>
    (await user.send('POST', '/classes', { title: 'Angles', blocks: [block] })).body.message
  for (const url of [mediaUrl, '/media/unknown', 'https://example.org/media/x']) {
    expect(await save(colleague, fileBlock(url))).toMatch(/blocks.0.mediaUrl: .* Upload the file/)
  }
  expect(await save(teacher, videoBlock(mediaUrl))).toMatch(/was not uploaded as a video/)
})

test('a copy keeps its media when the original is deleted', async () => {
  const { app, clock, teacher, colleague, lesson, mediaUrl } = await setUp()
  await teacher.patch(`/classes/${lesson.id}`, { visibility: 'shared' })
  const copy = await colleague.post(`/classes/${lesson.id}/copy`)
  await teacher.delete(`/classes/${lesson.id}`)
  clock.advance(100 * 24 * 60 * 60 * 1000)
  await app.jobs.runDue()
  await colleague.patch(`/classes/${copy.id}`, { title: 'My version' })
  expect((await colleague.send('GET', mediaUrl)).status).toBe(200)
})

test.each([
  'text/html',
  'TEXT/HTML; charset=utf-8',
  'image/svg+xml',
  'application/xhtml+xml',
  'text/xml',
  'application/javascript',
  'text/plain, text/html',
  'application/vnd.ms-office.activeX+xml',
])('a file uploaded as %s cannot run as a page', async (filetype) => {
  const { app, teacher } = await startClassroom()
  const page = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" onload="alert(1)"/>')
  const url = await upload(app, teacher, page, { filename: 'page.html', filetype })
  expect((await app.inject({ url, headers: teacher.headers })).headers).toMatchObject({
    'content-type': 'application/octet-stream',
    'content-disposition': 'attachment; filename="page.html"',
    'content-security-policy': "sandbox; default-src 'none'",
    'x-content-type-options': 'nosniff',
  })
  expect((await teacher.get(`${url}/info`)).contentType).toBe('application/octet-stream')
})

test('a file name stays text, in the reply and in its header', async () => {
  const { app, teacher } = await startClassroom()
  const filename = '../../Frações "1" <b>😀\r\n\0Set-Cookie: a=b\u202e.pdf'
  const url = await upload(app, teacher, noise(10), { ...AS_PDF, filename })
  const shown = 'Frações "1" <b>😀Set-Cookie: a=b.pdf'
  expect((await teacher.get(`${url}/info`)).filename).toBe(shown)
  const { headers } = await app.inject({ url, headers: teacher.headers })
  expect(decodeURIComponent(String(headers['content-disposition']).split("UTF-8''")[1]!)).toBe(
    shown,
  )
  expect(headers['set-cookie']).toBeUndefined()
})

test('the manifest gives each size and piece hash, and equal content one name', async () => {
  const { app, teacher, student, lesson, content, mediaUrl, get } = await setUp()
  const again = await upload(app, teacher, content, AS_PDF)
  const blocks = [again, mediaUrl, again].map(fileBlock)
  const { revision } = await teacher.patch(`/classes/${lesson.id}`, { blocks })
  const manifest = await student.get(`/classes/${lesson.id}/manifest`)
  expect(manifest).toMatchObject({ revision, media: [{ mediaUrl: again }, { mediaUrl }] })

  const [{ file }, twin] = manifest.media
  const pieces = [0, 1, 2].map((n) => content.subarray(n * PIECE_BYTES, (n + 1) * PIECE_BYTES))
  expect(file.pieceHashes).toEqual(pieces.map((p) => createHash('sha256').update(p).digest('hex')))
  expect(twin.file.name).toBe(file.name)
  expect((await get({}, file.url)).rawPayload.equals(content)).toBe(true)
  expect((await student.get('/home')).todo[0].mediaBytes).toBe(content.length)
})
