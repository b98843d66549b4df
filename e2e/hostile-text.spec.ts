import type { MediaInfo } from '@hybrid-school/core'
import type { Page } from '@playwright/test'
import { fileBlock, upload } from '../server/src/testing/media'
import { essay, expect, LAPTOP, takeTest, STORING_APP, test, textBlock } from './support'
import { scheduleLiveClass } from './support/live'
import { chooseFile, field, giveScore } from './support/staff'
import { downloadOnlyWhenAsked, press, submitTest } from './support/student'

const SCRIPT = '<img src=x onerror=window.ran=1><script>window.ran=1</script>'
// A file name cannot hold a slash.
const FILE_NAME = '<img src=x onerror=window.ran=1>.txt'
const NAME = `Amara ${SCRIPT}`

/** The page's policy would stop the script anyway, so its absence is checked as well as its effect. */
async function expectAsText(page: Page, ...texts: string[]) {
  for (const text of texts) {
    await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible()
  }
  await expect(page.locator('img[src="x"], [onerror]')).toHaveCount(0)
  expect(await page.evaluate(() => 'ran' in window)).toBe(false)
}

test.slow()

const open = (page: Page, text: string) => page.getByRole('button', { name: text }).first().click()

test('script in a text block and a file name stays text for the student and the teacher', async ({
  server,
  school,
  pageFor,
}) => {
  const file = { filename: FILE_NAME, filetype: 'text/plain' }
  const mediaUrl = await upload(server.url, school.teacher, Buffer.from('1/2'), file)
  const escaped = SCRIPT.replaceAll('<', '&lt;')
  const lesson = await school.publishClass({
    title: `Title ${SCRIPT}`,
    visibility: 'shared',
    blocks: [
      textBlock(`<p onclick=window.ran=1>Typed ${escaped}</p><script>window.ran=1</script>`),
      fileBlock(mediaUrl),
    ],
  })

  const student = await pageFor(school.student)
  await expectAsText(student, `Title ${SCRIPT}`)
  await student.goto(`/app/play/${lesson.id}`)
  await expectAsText(student, `Typed ${SCRIPT}`)
  await press(student, 'Next')
  await expectAsText(student, FILE_NAME)

  const teacher = await pageFor(school.teacher, { viewport: LAPTOP })
  await expectAsText(teacher, `Title ${SCRIPT}`)
  await teacher.goto(`/app/edit/class/${lesson.id}`)
  await open(teacher, 'part 1')
  await expect(field(teacher, 'Text')).toHaveText(`Typed ${SCRIPT}`)
  await open(teacher, 'part 2')
  await expectAsText(teacher, FILE_NAME)
  await teacher.goto(`/app/shared/class/${lesson.id}`)
  await press(teacher, 'Preview')
  await expectAsText(teacher, `Typed ${SCRIPT}`, FILE_NAME)
})

test('script in an essay and a name stays text in the test, review, analytics and console', async ({
  school,
  pageFor,
}) => {
  await school.admin.patch(`/users/${school.student.id}`, { displayName: NAME })
  await school.admin.patch(`/groups/${school.group.id}`, { name: `6A ${SCRIPT}` })
  const quiz = await school.publishTest({ questions: [essay(`Why ${SCRIPT}`, [], { points: 4 })] })
  // As a changed app could send it.
  await takeTest(school.students[1]!, quiz, [`<p>Sent as HTML</p>${SCRIPT}`])

  const student = await pageFor(school.student)
  await student.getByRole('tab', { name: 'Profile' }).click()
  await expectAsText(student, NAME)
  await student.goto(`/app/take/${quiz.id}`)
  await press(student, 'Start test')
  await field(student, 'Your answer').fill(`Because ${SCRIPT}`)
  await expectAsText(student, `Why ${SCRIPT}`, `Because ${SCRIPT}`)
  await submitTest(student)
  await expectAsText(student, 'Awaiting review', `Because ${SCRIPT}`)

  const teacher = await pageFor(school.teacher, { viewport: LAPTOP })
  await open(teacher, 'Ben Carter')
  await expectAsText(teacher, 'Sent as HTML')
  await press(teacher, 'Go back')
  await open(teacher, NAME)
  await expectAsText(teacher, NAME, `Because ${SCRIPT}`)
  await giveScore(teacher, 1)
  expect(await school.student.get('/attempts')).toMatchObject({ items: [{ totalPercent: 25 }] })
  await teacher.goto(`/app/results/student/${school.student.id}`)
  await expectAsText(teacher, NAME)
  await teacher.goto(`/app/results/group/${school.group.id}`)
  await expectAsText(teacher, `6A ${SCRIPT}`, NAME)

  const admin = await pageFor(school.admin, { viewport: LAPTOP })
  await expectAsText(admin, NAME)
  await open(admin, NAME)
  await press(admin, 'Delete person')
  await expectAsText(admin, `Delete ${NAME}?`, `6A ${SCRIPT}`)
  await admin.goto('/app/import')
  const roster = `E-mail,Name,Role\na@x.org,Ada ${SCRIPT},admin\nb@x.org,Bo,${FILE_NAME}`
  await chooseFile(admin, 'Choose a file', FILE_NAME, Buffer.from(roster))
  await expectAsText(admin, `Ada ${SCRIPT}`, `"${FILE_NAME}": This is not a role.`)
})

test('script in chat, a name and a title stays text in the live room and the inbox', async ({
  school,
  pageFor,
}) => {
  await school.admin.patch(`/users/${school.student.id}`, { displayName: NAME })
  await school.publishClass({ title: `Work ${SCRIPT}` })
  const session = await scheduleLiveClass(school, 0, `Live ${SCRIPT}`)

  const student = await pageFor(school.student)
  await student.goto('/app/inbox')
  await expectAsText(student, `Work ${SCRIPT}`, `Live ${SCRIPT}`)
  await student.goto(`/app/live/${session.id}`)
  await field(student, 'Message').fill(`Asked ${SCRIPT}`)
  await field(student, 'Message').press('Enter')
  await expect(student.getByRole('log', { name: 'Chat' })).toContainText(`Asked ${SCRIPT}`)

  // The teacher gets the first message from the room's history, and the student the second as it is said.
  const teacher = await pageFor(school.teacher, { viewport: LAPTOP })
  await expectAsText(teacher, `Live ${SCRIPT}`)
  await open(teacher, 'Join Live')
  await expectAsText(teacher, `Live ${SCRIPT}`, NAME, `Asked ${SCRIPT}`)
  await field(teacher, 'Message').fill(`Answered ${SCRIPT}`)
  await field(teacher, 'Message').press('Enter')
  await expectAsText(student, `Asked ${SCRIPT}`, `Answered ${SCRIPT}`)
  await teacher.getByRole('tab', { name: 'People (2)' }).click()
  await expectAsText(teacher, NAME)
})

const MARK_STORAGE = `<script>localStorage.setItem('ran', '1')</script>`
const ACTIVE_FILES = [
  { filename: 'page.html', filetype: 'text/html', content: `<!doctype html>${MARK_STORAGE}` },
  {
    filename: 'drawing.svg',
    filetype: 'image/svg+xml',
    content: `<svg xmlns="http://www.w3.org/2000/svg">${MARK_STORAGE}</svg>`,
  },
]

test('an uploaded HTML or SVG file is saved, and never runs as our page', async ({
  server,
  school,
  pageFor,
}) => {
  const page = await pageFor(school.student, STORING_APP)
  await downloadOnlyWhenAsked(page)
  async function expectSaved(filename: string, opening: () => Promise<unknown>) {
    const downloading = page.waitForEvent('download')
    await opening()
    expect((await downloading).suggestedFilename()).toBe(filename)
  }

  for (const { content, ...file } of ACTIVE_FILES) {
    const mediaUrl = await upload(server.url, school.teacher, Buffer.from(content), file)
    const lesson = await school.publishClass({ blocks: [fileBlock(mediaUrl)] })
    await page.goto(`/app/play/${lesson.id}`)
    await expectSaved(file.filename, () => press(page, 'Open file'))

    // Its link, pasted into the address bar.
    const { url } = await school.student.get<MediaInfo>(`${mediaUrl}/info`)
    await expectSaved(file.filename, () => page.evaluate((link) => location.assign(link), url))

    // The copy on the device has our origin, and none of the server's headers.
    await page.getByRole('button', { name: /^Download/ }).click()
    await expect(page.getByText('On this device')).toBeVisible()
    await expectSaved(file.filename, () => press(page, 'Open file'))
  }

  // A page that claims to be a picture is opened as one, and its content is not guessed at.
  const disguise = { filename: 'photo.png', filetype: 'image/png' }
  const mediaUrl = await upload(server.url, school.teacher, Buffer.from(MARK_STORAGE), disguise)
  await school.publishClass({ blocks: [fileBlock(mediaUrl)] })
  await page.goto((await school.student.get<MediaInfo>(`${mediaUrl}/info`)).url)
  expect(await page.evaluate(() => document.contentType)).toBe('image/png')
  await page.goto('/app')
  expect(await page.evaluate(() => localStorage.getItem('ran'))).toBeNull()
})
