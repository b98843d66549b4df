import sharp from 'sharp'
import { ffmpegOutput, upload } from '../server/src/testing/media'
import {
  essay,
  expect,
  expectAccessible,
  SMALL_PHONE,
  takeTest,
  STORING_APP,
  test,
  textBlock,
} from './support'
import { button } from './support/controls'
import { openItem, press } from './support/student'

const formula = (latex: string) => `<span data-latex="${latex}"></span>`
const cells = (tag: string, ...texts: string[]) =>
  `<tr>${texts.map((text) => `<${tag}>${text}</${tag}>`).join('')}</tr>`

const teal = () =>
  sharp({ create: { width: 600, height: 300, channels: 3, background: 'teal' } })
    .png()
    .toBuffer()
const AS_PICTURE = { filename: 'a.png', filetype: 'image/png', kind: 'picture' }
const AS_SOUND = { filename: 'a.wav', filetype: 'audio/wav', kind: 'sound' }

test('a lesson with formulae, a table, a picture and a sound is read with the server stopped', async ({
  server,
  school,
  pageFor,
}) => {
  const picture = await upload(server.url, school.teacher, await teal(), AS_PICTURE)
  const tone = await ffmpegOutput('a.wav', ['-f', 'lavfi', '-i', 'sine=duration=20'])
  const sound = await upload(server.url, school.teacher, tone, AS_SOUND)
  await expect.poll(async () => (await school.teacher.get(`${sound}/info`)).state).toBe('ready')
  const html = `<p>Take ${formula('\\frac{1}{2}')} of it.</p>
    <p>So ${formula('(a+b)^4=a^4+4a^3b+6a^2b^2+4ab^3+b^4')}.</p>
    <table>${cells('th', 'Metal', 'Symbol', 'Density', 'Melting point', 'Conductivity')}</table>
    <img src="${picture}" alt="A teal field"><audio src="${sound}" title="A tone"></audio>`
  await school.publishClass({ title: 'Powers', blocks: [textBlock(html)] })

  const page = await pageFor(school.student, { ...STORING_APP, viewport: SMALL_PHONE })
  await expect(page.getByRole('status').getByText('Ready for offline')).toBeVisible()
  await page.evaluate('navigator.serviceWorker.ready')
  await server.stop()
  await page.reload()
  await openItem(page, 'Powers')

  await expect(page.getByRole('img', { name: 'one half' })).toBeVisible()
  await expect(page.getByText('Scroll sideways')).toHaveCount(2)
  expect(await page.evaluate('document.documentElement.scrollWidth')).toBe(SMALL_PHONE.width)
  await press(page, 'Play A tone')
  const played = page.getByRole('progressbar', { name: 'Played so far' })
  await expect(played).not.toHaveAttribute('aria-valuenow', '0')
  await press(page, 'Pause A tone')
  await expectAccessible(page)

  await press(page, 'A teal field. Enlarge the picture')
  await press(page, 'Zoom in')
  const enlarged = page.getByRole('dialog').getByRole('img', { name: 'A teal field' })
  await expect.poll(async () => (await enlarged.boundingBox())?.width).toBe(2 * SMALL_PHONE.width)
})

test("a timed test keeps its pictures when the server goes, and a teacher sees an essay's formula", async ({
  server,
  school,
  pageFor,
}) => {
  const picture = await upload(server.url, school.teacher, await teal(), AS_PICTURE)
  const prompt = `<img src="${picture}" alt="A teal field">`
  const questions = [essay('Why?'), essay(prompt, [], { format: 'html' })]
  const quiz = await school.publishTest({ title: 'Fields', questions, timeLimitMin: 10 })
  await takeTest(school.students[1]!, quiz, [`<p>It is ${formula('x^2')}</p>`])

  const teacher = await pageFor(school.teacher)
  await button(teacher, /Fields/)
    .first()
    .click()
  await expect(teacher.getByRole('img', { name: 'x squared' })).toBeVisible()

  const page = await pageFor(school.student, STORING_APP)
  await openItem(page, 'Fields')
  const fetched = page.waitForEvent('requestfinished', (request) => request.url().endsWith(picture))
  await press(page, 'Start test')
  await fetched
  await server.stop()
  await press(page, 'Next')
  await expect(button(page, 'A teal field. Enlarge the picture')).toBeVisible()
})
