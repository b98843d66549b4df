import { formulaKey, pathOf } from '@hybrid-school/core'
import { execFileSync } from 'node:child_process'
import sharp from 'sharp'
import { describe, expect, test } from 'vitest'
import { startClassroom } from '../../../testing/classroom'
import { publishClass, publishTest, singleChoice, textBlock } from '../../../testing/content'
import { ffmpegOutput, fileBlock, upload } from '../../../testing/media'
import { UNUSED_KEPT_MS } from '../../formulae/sweep'

const formula = (latex) => `<span data-latex="${latex}"></span>`
const keyOf = (latex) => formulaKey({ latex, display: false })
const picture = (mediaUrl) => `<img src="${mediaUrl}" alt="A cell" />`
const lesson = (html) => ({ title: 'Rich', blocks: [textBlock(html)] })
const question = (prompt, more = {}) => ({
  ...singleChoice(prompt, ['a', 'b'], 1),
  format: 'html',
  ...more,
})
const blank = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } })
const as = (filename, kind = 'picture') => ({ filename, filetype: 'image/png', kind })
const svg = (inside, size = 40) =>
  Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}">${inside}</svg>`,
  )

async function startWithPictures() {
  const classroom = await startClassroom()
  const { app, teacher } = classroom
  return {
    ...classroom,
    addPicture: async () => upload(app, teacher, await blank(8, 8).png().toBuffer(), as('key.png')),
    fetchAs: ({ token }, url) => app.inject({ url, headers: { authorization: `Bearer ${token}` } }),
  }
}

describe('formulae', () => {
  test('are drawn and spoken beside HTML that stays as it was sent, in a copy too', async () => {
    const { teacher } = await startClassroom()
    const html = `<p>${formula('\\frac{1}{2}')} and ${formula('\\ce{2H2 + O2 -&gt; 2H2O}')}</p>`
    const item = await teacher.post('/classes', lesson(html))

    expect(item.blocks[0].html).toBe(html)
    const half = item.formulae.drawings[keyOf('\\frac{1}{2}')]
    expect(half).toMatchObject({ spoken: 'one half', depth: 345 })
    // The 1, the 2 and the line between them.
    expect(half.layers[0].marks).toHaveLength(3)
    expect(pathOf(half.layers[0], item.formulae.shapes)).toMatch(/^[Mmlhvcqz\d -]+$/)
    expect(item.formulae.drawings[keyOf('\\ce{2H2 + O2 -> 2H2O}')].words).toEqual([])
    expect(await teacher.patch(`/classes/${item.id}`, item)).toEqual(item)
    expect((await teacher.post(`/classes/${item.id}/copy`)).formulae).toEqual(item.formulae)
  })

  test('are spoken in each network’s language, or as typed where the engine lacks it', async () => {
    const { addNetwork } = await startClassroom()
    const spoken = []
    for (const language of ['es-MX', 'pt-BR', 'en']) {
      const { admin } = await addNetwork(language)
      await admin.patch('/network', { language })
      const { formulae } = await admin.post('/classes', lesson(formula('x^2')))
      spoken.push(formulae.drawings[keyOf('x^2')].spoken)
    }
    expect(spoken).toEqual(['x al cuadrado', 'x²', 'x squared'])
  })

  test('may count their columns', async () => {
    const { teacher } = await startClassroom()
    const formulae = [
      { latex: '\\begin{alignedat}[t]{2} a &= \\frac{1}{1000} \\end{alignedat}' },
      { latex: '\\begin{array}{*{3}{c}} 2*1000 \\end{array}' },
    ]
    const { drawings } = await teacher.post('/formulae', { formulae })
    expect(Object.keys(drawings)).toHaveLength(2)
  })

  test('that cannot be drawn are refused by name, and the test stays as it was', async () => {
    const { teacher } = await startClassroom()
    const quiz = await teacher.post('/tests', { title: 'Quiz', questions: [question('Fine')] })

    for (const [latex, message] of [
      ['\\frac{1}{', 'The formula “\\frac{1}{” cannot be read: Missing close brace.'],
      ['\\href{a}{b}', 'cannot be read: Undefined control sequence \\href.'],
      ['\\rule{900em}{1em}', 'is too large to draw'],
      ['\\begin{alignat}{500} a \\end{alignat}', 'is too large to draw'],
      ['\\begin{array}{*{500}{c}} a \\end{array}', 'is too large to draw'],
      [' ', 'A formula is empty.'],
    ]) {
      const questions = [question('Fine', { options: ['a', formula(latex)] })]
      expect(await teacher.send('PATCH', `/tests/${quiz.id}`, { questions })).toMatchObject({
        status: 400,
        body: { field: 'questions.0.options.1', message: expect.stringContaining(message) },
      })
    }
    expect(await teacher.get(`/tests/${quiz.id}`)).toEqual(quiz)
  })

  test('are stored only for an item, and are swept once none has them', async () => {
    const { app, clock, services, teacher, student } = await startClassroom()
    const stored = async () =>
      (await services.database.queries.selectFrom('formulae').select('drawn').execute())
        .map(({ drawn }) => JSON.parse(drawn).drawing.spoken)
        .sort()
    const { id } = await teacher.post('/classes', lesson(formula('1')))
    await teacher.patch(`/classes/${id}`, lesson(formula('2')))
    await teacher.post('/tests', { title: 'Quiz', questions: [question(formula('3'))] })
    await teacher.send('POST', '/classes', lesson(formula('4') + formula('{')))
    await student.post('/formulae', { formulae: [{ latex: '5' }] })
    await app.jobs.runDue()
    expect(await stored()).toEqual(['1', '2', '3'])

    clock.advance(UNUSED_KEPT_MS + 1)
    await app.jobs.runDue()
    expect(await stored()).toEqual(['2', '3'])
  })

  test("of an essay are drawn when asked for, and one's declarations do not reach the next", async () => {
    const { student } = await startClassroom()
    const formulae = ['\\DeclareMathOperator{\\zz}{z}x^2', '\\zz'].map((latex) => ({ latex }))
    const { drawings, problems } = await student.post('/formulae', { formulae })

    expect(Object.values(drawings)).toMatchObject([{ spoken: 'x squared' }])
    expect(problems).toEqual({ [keyOf('\\zz')]: expect.stringContaining('Undefined control') })
  })
})

test('questions and passages are cleaned, and a question in plain text is left as typed', async () => {
  const { teacher } = await startClassroom()
  const dirty = '<span style="color:red" onclick="x()">1 &lt; 2</span><script>x()</script>'
  const quiz = await teacher.post('/tests', {
    title: 'Quiz',
    passages: [{ id: crypto.randomUUID(), html: dirty }],
    questions: [question(dirty, { explanation: dirty }), singleChoice(dirty, ['a', 'b'], 0)],
  })

  expect(quiz).toMatchObject({
    passages: [{ html: '1 &lt; 2' }],
    questions: [{ prompt: '1 &lt; 2', explanation: '1 &lt; 2' }, { prompt: dirty }],
  })
})

test.each([
  [picture('https://pictures.example/a.png'), '“https://pictures.example/a.png” is not on this'],
  ['<audio src="//sounds.example/a.mp3"></audio>', 'The sound at “//sounds.example/a.mp3”'],
  [picture('/media/unknown'), 'Upload the picture again.'],
  ['<math><mi>x</mi></math>', 'MathML cannot be kept.'],
  ['<iframe src="/"></iframe>', 'A text cannot hold “iframe”.'],
])('%s is refused by name, not dropped', async (html, message) => {
  const { teacher } = await startClassroom()
  expect(await teacher.send('POST', '/classes', lesson(html))).toMatchObject({
    status: 400,
    body: { field: 'blocks.0.html', message: expect.stringContaining(message) },
  })
})

describe('pictures', () => {
  test.each(['picture', 'file'])(
    'uploaded as a %s reach students small, upright and with no location',
    async (kind) => {
      const { app, teacher, student, group, fetchAs } = await startWithPictures()
      const photo = await blank(4000, 2000)
        .withMetadata({ orientation: 6 })
        .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' } })
        .jpeg()
        .toBuffer()
      const mediaUrl = await upload(app, teacher, photo, as('home.jpg', kind))
      await publishClass(teacher, [group], lesson(picture(mediaUrl)))

      const reply = await fetchAs(student, mediaUrl)
      const { width, height, exif } = await sharp(reply.rawPayload).metadata()
      expect([width, height, exif]).toEqual([800, 1600, undefined])
      expect(reply.headers['content-disposition']).toBe('inline; filename="picture.jpg"')
      const stored = []
      for await (const key of app.services.storage.keys()) stored.push(key)
      expect(stored).not.toContain(mediaUrl.slice(1))
    },
  )

  test.each([
    ['“a.svg” holds a script', svg('<script>alert(1)</script>')],
    ['“a.svg” loads a part from elsewhere', svg('<image href="other.png"/>')],
    ['pixels, over the limit of 110 megapixels.', svg('', 20_000)],
    ['“a.svg” is damaged, or is not a picture', Buffer.from('words')],
    ['This picture is 21 MB, over the limit of 20 MB.', Buffer.alloc(21 * 2 ** 20)],
  ])('are refused with: %s', async (message, content) => {
    const { app, teacher } = await startClassroom()
    const uploading = upload(app, teacher, content, as('a.svg'))
    await expect(uploading).rejects.toThrow(message)
  })

  test('in SVG are served as pixels', async () => {
    const { app, teacher, fetchAs } = await startWithPictures()
    const mediaUrl = await upload(app, teacher, svg('<circle r="9"/>'), as('a.svg'))
    expect((await fetchAs(teacher, mediaUrl)).headers['content-type']).toBe('image/png')
  })

  test("are never made of a file block's file, which stays as it was uploaded", async () => {
    const { app, teacher, fetchAs } = await startWithPictures()
    const scan = await blank(2000, 20).png().toBuffer()
    const mediaUrl = await upload(app, teacher, scan, as('scan.png', 'file'))
    await teacher.post('/classes', { title: 'Scan', blocks: [fileBlock(mediaUrl)] })

    const { body } = await teacher.send('POST', '/classes', lesson(picture(mediaUrl)))
    expect(body.message).toContain('“scan.png” is the file of a part.')
    expect((await fetchAs(teacher, mediaUrl)).rawPayload.equals(scan)).toBe(true)
  })

  test('that leave a published class leave its download, and stay readable beside old answers', async () => {
    const { teacher, student, group, addPicture, fetchAs } = await startWithPictures()
    const mediaUrl = await addPicture()
    const { id } = await publishClass(teacher, [group], lesson(picture(mediaUrl)))
    expect((await student.get(`/classes/${id}/manifest`)).media).toMatchObject([{ mediaUrl }])

    await teacher.patch(`/classes/${id}`, lesson('<p>Words</p>'))
    expect((await student.get(`/classes/${id}/manifest`)).media).toEqual([])
    expect((await fetchAs(student, mediaUrl)).statusCode).toBe(200)
  })
})

test("a timed test's pictures and formulae open with its questions, and an explanation's with its key", async () => {
  const { teacher, student, group, addPicture, fetchAs } = await startWithPictures()
  const [asked, explained] = [await addPicture(), await addPicture()]
  const explanation = picture(explained) + formula('b')
  const questions = [question(picture(asked) + formula('a'), { explanation })]
  const { id } = await publishTest(teacher, [group], { questions, timeLimitMin: 10 })
  const seen = async () => ({
    listed: (await student.get(`/tests/${id}/manifest`)).media.map(({ mediaUrl }) => mediaUrl),
    served: [
      (await fetchAs(student, asked)).statusCode,
      (await fetchAs(student, explained)).statusCode,
    ],
    drawn: Object.keys((await student.get(`/tests/${id}`)).formulae?.drawings ?? {}),
  })

  expect(await seen()).toEqual({ listed: [], served: [403, 403], drawn: [] })
  const attempt = await student.post('/attempts', { testId: id })
  await student.post(`/attempts/${attempt.id}/submit`, { answers: [] })
  expect(await seen()).toEqual({ listed: [asked], served: [200, 403], drawn: [keyOf('a')] })
  await teacher.patch(`/tests/${id}`, { status: 'closed' })
  await teacher.post(`/tests/${id}/release-answers`)
  expect(await seen()).toEqual({
    listed: [asked, explained],
    served: [200, 200],
    drawn: [keyOf('a'), keyOf('b')],
  })
})

test('a copy of a test keeps its pictures when the original is deleted', async () => {
  const { teacher, addPicture } = await startWithPictures()
  const mediaUrl = await addPicture()
  const { id } = await teacher.post('/tests', {
    title: 'A',
    questions: [question(picture(mediaUrl))],
  })
  const copy = await teacher.post(`/tests/${id}/copy`)
  await teacher.send('DELETE', `/tests/${id}`)

  expect((await teacher.get(`/tests/${copy.id}/manifest`)).media).toMatchObject([{ mediaUrl }])
})

test('a sound clip is downloaded in a form that every phone plays, and a picture is no sound', async () => {
  const { app, teacher, student, group } = await startClassroom()
  const tone = await ffmpegOutput('tone.ogg', ['-f', 'lavfi', '-i', 'sine=duration=1'])
  const mediaUrl = await upload(app, teacher, tone, as('tone.ogg', 'sound'))
  const html = `<audio src="${mediaUrl}" title="A tone"></audio>`
  const { id, blocks } = await publishClass(teacher, [group], lesson(html))
  await app.jobs.runDue()

  expect(blocks[0].html).toBe(html)
  expect((await student.get(`/classes/${id}/manifest`)).media).toMatchObject([
    { mediaUrl, file: { contentType: 'audio/mp4' }, poster: null },
  ])
  const png = await blank(8, 8).png().toBuffer()
  await expect(upload(app, teacher, png, as('a.mp3', 'sound'))).rejects.toThrow('is not a sound')
})

test("a test's report holds its pictures and formulae, and none of their markup", async () => {
  const { app, teacher, student, group, addPicture } = await startWithPictures()
  const prompt = `<p>Is ${formula('\\sqrt{9}')} odd?</p>${picture(await addPicture())}`
  const { id: testId } = await publishTest(teacher, [group], { questions: [question(prompt)] })
  const attempt = await student.post('/attempts', { testId })
  await student.post(`/attempts/${attempt.id}/submit`, { answers: [] })
  const { pdfUrl } = await teacher.post('/reports', { scope: 'group', scopeId: group.id, testId })
  const input = (await app.inject(pdfUrl)).rawPayload

  // The formula is drawn, so it leaves no text between its neighbours.
  expect(String(execFileSync('pdftotext', ['-raw', '-', '-'], { input }))).toMatch(/Is\s+odd\?/)
  expect(String(execFileSync('pdfimages', ['-list', '-'], { input }))).toMatch(/image +8 +8 /)
})
