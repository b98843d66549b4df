import type { Class, ItemSummary, Page as List } from '@hybrid-school/core'
import sharp from 'sharp'
import { ffmpegOutput } from '../server/src/testing/media'
import { type ApiUser, expect, expectAccessible, LAPTOP, STORING_APP, test } from './support'
import { paste } from './support/clipboard'
import { addPart, chooseFile, field } from './support/staff'
import { openItem, press } from './support/student'
import { hasTextbook, textbookPage } from './support/textbook'

async function onlyClass(user: ApiUser) {
  const { items } = await user.get<List<ItemSummary>>('/classes')
  return user.get<Class>(`/classes/${items[0]?.id}`)
}

test('formulae and a picture written with the server stopped are kept, and published later', async ({
  server,
  school,
  pageFor,
}) => {
  const page = await pageFor(school.teacher, STORING_APP)
  await press(page, 'Create class')
  await field(page, 'Title').fill('Light')
  await addPart(page, 'Add text')
  await page.evaluate('navigator.serviceWorker.ready')
  await page.waitForFunction('navigator.serviceWorker.controller')
  await server.stop()

  const text = field(page, 'Text')
  await paste(
    text,
    '<p>3 × 10<span style="vertical-align:super">8</span> costs $5 or $6</p><iframe></iframe>',
  )
  await expect(page.getByText('other object was left out (iframe)')).toBeVisible()
  await press(page, 'Dismiss')
  await press(page, 'Formula')
  for (const key of ['1', 'Fraction', '2']) await press(page, key)
  await expectAccessible(page)
  await press(page, 'LaTeX')
  await expect(field(page, 'LaTeX')).toHaveValue(/^\\frac\{?1\}?\{?2\}?$/)
  await field(page, 'LaTeX').fill('\\frac{1}{2')
  await expect(page.getByText('A curly bracket has no partner.')).toBeVisible()
  await field(page, 'LaTeX').fill('\\frak2 \\sqr{x}')
  await expect(page.getByText('\\sqr is not known.')).toBeVisible()
  await field(page, 'LaTeX').fill('\\text{<img src=x>}')
  await expect(page.locator('.preview math-span')).toContainText('img')
  await expect(page.locator('math-span img')).toHaveCount(0)
  await field(page, 'LaTeX').fill('\\sqrt{x}')
  await page.keyboard.press('Enter')
  await page.keyboard.type(' and ')
  await page.keyboard.press('Control+m')
  await press(page, 'Chemistry')
  await field(page, 'Chemistry').fill('2H2 + O2 -> 2H2O')
  await page.getByRole('checkbox', { name: 'On its own line' }).check()
  await press(page, 'Done')

  const create = { width: 300, height: 120, channels: 3, background: 'teal' } as const
  await press(page, 'Picture')
  await chooseFile(
    page,
    'Choose a picture',
    'prism.png',
    await sharp({ create }).png().toBuffer(),
    'image/png',
  )
  await page.getByRole('textbox', { name: /^Describe the picture/ }).fill('A prism')
  await page.keyboard.press('Enter')
  await expect(page.getByText('prism.png is kept on this device.')).toBeVisible()
  await press(page, 'Publish')
  await expect(page.getByText('a picture or sound has not finished uploading')).toBeVisible()

  await page.reload()
  await expect(page.getByText('prism.png is kept on this device.')).toBeVisible()
  await server.start()
  await expect(page.getByText(/prism\.png/)).toBeHidden({ timeout: 60_000 })
  await field(page, 'Subject').fill('Science')
  await press(page, 'Use Grade 6')
  await page.getByRole('checkbox', { name: '6A' }).click()

  await addPart(page, 'Add question')
  await field(page, 'Question').fill('How fast is  in m/s?')
  for (let left = 0; left < ' in m/s?'.length; left++) await page.keyboard.press('ArrowLeft')
  await page.keyboard.press('Control+m')
  await expect(page.locator('math-field:visible')).toBeFocused()
  await page.keyboard.type('c^2')
  await page.keyboard.press('Enter')
  await paste(field(page, 'Option A'), '3 × 10<sup>8</sup>')
  await expect(field(page, 'Option A').locator('sup')).toHaveText('8')
  await page.keyboard.press('Enter')
  await page.keyboard.type('a < b')
  await page.getByRole('radio', { name: 'Option A is correct' }).click()
  await press(page, 'Publish')
  await expect(page.getByText('Published.')).toBeVisible()
  const { blocks, questions } = await onlyClass(school.teacher)
  expect(questions).toMatchObject([
    {
      prompt: '<p>How fast is <span data-latex="c^2"></span> in m/s?</p>',
      options: ['<p>3 × 10<sup>8</sup></p>', '<p>a &lt; b</p>'],
    },
  ])
  expect(
    blocks[0]?.html?.replace(/ src="\/media\/[^"]+"| (width|height)="\d+"| \/(?=>)/g, ''),
  ).toBe(
    '<p>3 × 10<sup>8</sup> costs $5 or $6<span data-latex="\\sqrt{x}"></span> and ' +
      '<span data-latex="\\ce{2H2 + O2 -&gt; 2H2O}" data-display="block"></span><img alt="A prism"></p>',
  )
})

test('a sound clip is added, and a formula that the server refuses loses nothing', async ({
  school,
  pageFor,
}) => {
  const page = await pageFor(school.teacher)
  await press(page, 'Create class')
  await field(page, 'Title').fill('Pitch')
  await addPart(page, 'Add text')
  await paste(field(page, 'Text'), '<p>Listen: <span data-latex="\\nonsense"></span></p>')
  await expect(page.locator('.formula')).toBeVisible()
  const tone = await ffmpegOutput('a.wav', ['-f', 'lavfi', '-i', 'sine=duration=1'])
  await chooseFile(page, 'Sound clip', 'a.wav', tone, 'audio/wav')
  await page.getByRole('textbox', { name: 'Name of the sound clip' }).fill('A tone')
  await page.keyboard.press('Enter')
  await expect(page.locator('audio')).toBeVisible()
  await expect(page.getByText(/^Uploading/)).toBeHidden()

  await press(page, 'Save draft')
  await expect(page.getByText('Not saved. Part 1: The formula “\\nonsense”')).toBeVisible({
    timeout: 60_000,
  })
  await page.reload()
  await page.getByRole('button', { name: /Listen:/ }).click()
  await page.locator('.formula').click()
  await press(page, 'LaTeX')
  await expect(field(page, 'LaTeX')).toHaveValue('\\nonsense')
  await field(page, 'LaTeX').fill('f')
  await page.keyboard.press('Enter')
  await press(page, 'Save draft')
  await expect(page.getByText('Saved.', { exact: true })).toBeVisible({ timeout: 60_000 })
  expect((await onlyClass(school.teacher)).blocks[0]?.html).toMatch(
    /Listen: <span data-latex="f"><\/span><audio src="\/media\/[^"]+" title="A tone">/,
  )
})

test('a section of a textbook is pasted, downloaded, and read with the server stopped', async ({
  server,
  school,
  pageFor,
}) => {
  test.skip(!hasTextbook, 'REFERENCE_DATA does not name a folder with lessons/')
  const source = textbookPage()
  const teacher = await pageFor(school.teacher, { viewport: LAPTOP })
  await press(teacher, 'Create class')
  await field(teacher, 'Title').fill('Quadratics')
  await field(teacher, 'Subject').fill('Maths')
  await press(teacher, 'Use Grade 6')
  await teacher.getByRole('checkbox', { name: '6A' }).click()
  await addPart(teacher, 'Add text')
  await paste(field(teacher, 'Text'), source)
  await expect(teacher.getByText('91 pictures are on other sites (pictures.example)')).toBeVisible()
  await press(teacher, 'Publish')
  // The server draws every formula before it answers.
  await expect(teacher.getByText('Published.')).toBeVisible({ timeout: 90_000 })

  const texts = (await onlyClass(school.student)).blocks.map(({ html }) => html ?? '')
  const formulaeOf = (html: string) =>
    [...html.matchAll(/data-latex="([^"]*)"/g)].map(([, latex]) => latex!)
  const figures = (markup: string) =>
    markup.replace(/<[^>]*>|&\w+;|\\(begin|end)\{\w+\}|\\[a-z]+|[^a-z\d]/gi, '')
  expect(texts.join('').match(/<table>/g)).toHaveLength(12)
  expect(texts.flatMap(formulaeOf)).toHaveLength(199)
  expect(texts.flatMap(formulaeOf).map(figures)).toEqual(
    source.match(/<math.*?<\/math>/gs)!.map(figures),
  )

  const student = await pageFor(school.student, STORING_APP)
  await expect(student.getByRole('status').getByText('Ready for offline')).toBeVisible()
  await student.evaluate('navigator.serviceWorker.ready')
  await server.stop()
  await student.reload()
  await openItem(student, 'Quadratics')
  for (const [index, html] of texts.entries()) {
    if (index > 0) await press(student, 'Next')
    await expect(student.getByText(`Part ${index + 1} of ${texts.length}`)).toBeVisible()
    await expect(student.locator('svg[role=img]:visible')).toHaveCount(formulaeOf(html).length)
  }
})
