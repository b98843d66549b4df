import type { Page as List, Progress } from '@hybrid-school/core'
import type { Page } from '@playwright/test'
import {
  AS_PDF,
  fileBlock,
  makeVideo,
  noise,
  upload,
  videoBlock,
} from '../server/src/testing/media'
import {
  essay,
  expect,
  expectAccessible,
  questionBlock,
  signIn,
  singleChoice,
  STORING_APP,
  test,
  textBlock,
} from './support'
import { openTab } from './support/controls'
import { downloadOnlyWhenAsked, openItem, press, submitTest } from './support/student'

const videoSeconds = (page: Page) =>
  page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime)

async function getReady(page: Page) {
  await expect(page.getByRole('status').getByText('Ready for offline')).toBeVisible()
}

test('Acceptance 8: offline play and sync', async ({ server, school, device }) => {
  const { teacher, student } = school
  const question = singleChoice('Which fraction equals 3/4?', ['4/5', '6/8'], 1)
  const lesson = await school.publishClass({
    questions: [question],
    blocks: [
      videoBlock(await upload(server.url, teacher, await makeVideo({ seconds: 4 }))),
      textBlock('<p>Multiply the top and the bottom by the same number.</p>'),
      questionBlock(question),
      fileBlock(await upload(server.url, teacher, noise(2000), AS_PDF)),
    ],
  })
  let page = await device.open()
  await signIn(page, server, student)
  await getReady(page)
  await server.stop()

  page = await device.open()
  await expect(page.getByText('Offline. Your work is saved on this phone.')).toBeVisible()
  await openItem(page, 'Adding fractions')
  await expect(page.getByText('Downloaded').filter({ visible: true })).toBeVisible()
  await expectAccessible(page)
  await press(page, 'Play video')
  await expect(page.getByText('Completed.')).toBeVisible()
  await press(page, 'Next')
  await expect(page.getByText('Multiply the top and the bottom')).toBeVisible()
  await press(page, 'Next')
  await page.getByRole('radio', { name: '6/8' }).click()
  await expect(page.getByText("That's right.")).toBeVisible()
  await expectAccessible(page)
  await press(page, 'Next')
  await press(page, 'Open file')
  await expect(page.getByText('Completed.')).toBeVisible()
  await press(page, 'Finish')
  await expect(page.getByText('100% done', { exact: true })).toBeVisible()

  page = await device.open()
  await openTab(page, 'Offline')
  const work = page.getByRole('region', { name: 'Your work' })
  await expect(work).toContainText(/4 of 4 done.*On this phone/)
  await expectAccessible(page)

  await server.start()
  await expect(work).toContainText('Received')
  const { items } = await teacher.get<List<Progress>>(`/progress?classId=${lesson.id}`)
  expect(items).toMatchObject([{ studentId: student.id, percent: 100, downloaded: true }])
})

test('a video reopens where it stopped, and jumping to its end does not complete it', async ({
  server,
  school,
  pageFor,
}) => {
  const video = await upload(server.url, school.teacher, await makeVideo({ seconds: 60 }))
  const page = await pageFor(school.student)
  await downloadOnlyWhenAsked(page)
  await school.publishClass({ blocks: [videoBlock(video)] })
  const seek = (seconds: number) =>
    page
      .locator('video')
      .evaluate((video: HTMLVideoElement, to) => (video.currentTime = to), seconds)
  await openItem(page, 'Adding fractions')
  await press(page, 'Play video')
  await expect.poll(() => videoSeconds(page)).toBeGreaterThan(0)
  await seek(20)
  await expect.poll(() => videoSeconds(page)).toBeGreaterThan(21)
  await press(page, 'Go back')

  await openItem(page, 'Adding fractions')
  await expect.poll(() => videoSeconds(page)).toBeGreaterThan(20)
  await press(page, 'Play video')
  await seek(59)
  await expect(page.locator('video')).toHaveJSProperty('ended', true)
  await press(page, 'Finish')
  await expect(page.getByText('0% done', { exact: true })).toBeVisible()
})

test('from a cold start offline, an essay is written, and its result is read offline later', async ({
  server,
  school,
  device,
}) => {
  await school.publishTest({ questions: [essay('Why?', [{ term: 'light', weight: 1 }])] })
  let page = await device.open()
  await signIn(page, server, school.student)
  await getReady(page)
  await server.stop()

  page = await device.open()
  await openItem(page, 'Fractions check')
  await press(page, 'Start test')
  await page.getByRole('textbox', { name: 'Your answer' }).pressSequentially('For the light')
  await submitTest(page)
  await expect(page.getByText('On this phone', { exact: true })).toBeVisible()
  await server.start()
  await expect(page.getByText('Score 100.0%', { exact: true })).toBeVisible()

  await server.stop()
  page = await device.open()
  await page.getByRole('button', { name: /^Done/ }).click()
  await openItem(page, 'Fractions check')
  await expect(page.getByText('Score 100.0%', { exact: true })).toBeVisible()
  await expect(page.getByText('For the light')).toBeVisible()
})

test('two tabs share one queue, and send it once', async ({ server, school, pageFor }) => {
  await school.publishClass()
  const first = await pageFor(school.student, STORING_APP)
  const second = await first.context().newPage()
  await second.goto(server.url)
  await openTab(second, 'Offline')
  await openItem(first, 'Adding fractions')
  await expect(first.getByText('Part 1 of 1')).toBeVisible()
  await server.stop()
  await press(first, 'Finish')
  await expect(second.getByText('1 thing waiting to send')).toBeVisible()

  let confirmed = 0
  first.context().on('response', (reply) => (confirmed += Number(reply.url().endsWith('/sync'))))
  await server.start()
  await expect(second.getByText('Nothing waiting to send')).toBeVisible()
  await expect(first.getByText('Your teacher has your progress.')).toBeVisible()
  expect(confirmed).toBe(1)
})
