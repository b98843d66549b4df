import { readFile } from 'node:fs/promises'
import { NOT_A_VIDEO, PIECE_BYTES, t } from '@hybrid-school/core'
import type { Page } from '@playwright/test'
import { fileBlock, makeVideo, noise, upload, videoBlock } from '../server/src/testing/media'
import { expect, expectAccessible, test } from './support'
import { addPart } from './support/staff'
import { downloadOnlyWhenAsked, press } from './support/student'

const AS_ZIP = { filename: 'pictures.zip', filetype: 'application/zip' }

async function chooseVideo(page: Page, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser')
  await press(page, 'Choose a video')
  await (await chooser).setFiles({ name: 'Halves.mp4', mimeType: 'video/mp4', buffer })
}

test('a teacher uploads a video, after a refusal and a drop', async ({ school, pageFor }) => {
  const page = await pageFor(school.teacher)
  await press(page, 'Create class')
  await addPart(page, 'Add video')
  await chooseVideo(page, Buffer.from('only words'))
  await expect(page.getByText(t(NOT_A_VIDEO))).toBeVisible()

  await page.route('**/uploads/*', (route) => route.fulfill({ status: 502 }))
  await chooseVideo(page, await makeVideo())
  await expect(page.getByText(/^Stopped/)).toBeVisible()
  await expectAccessible(page)
  await press(page, 'Retry upload')
  // Once the server is back, it goes on with no further tap.
  await page.unroute('**/uploads/*')
  await expect(page.getByText(/Uploaded · Students download \d+ KB/)).toBeVisible({
    timeout: 60_000,
  })
})

test('a download survives a drop and a reload, and Update fetches only what is new', async ({
  server,
  school,
  pageFor,
}) => {
  const add = async (bytes: Buffer) =>
    fileBlock(await upload(server.url, school.teacher, bytes, AS_ZIP))
  const content = noise(10 * PIECE_BYTES)
  const first = await add(content)
  const page = await pageFor(school.student)
  await downloadOnlyWhenAsked(page)
  const lesson = await school.publishClass({ blocks: [first] })
  const asked: { url: string; start: number }[] = []
  let cut = true
  await page.route('**/media/*', (route) => {
    const start = Number(route.request().headers().range?.match(/\d+/)?.[0])
    asked.push({ url: route.request().url(), start })
    return cut && start > 2 * PIECE_BYTES ? route.abort() : route.continue()
  })

  await press(page, 'Download all · 2.5 MB')
  await page.getByRole('tab', { name: 'Offline' }).click()
  await expect(page.getByText(/^Waiting for a connection · \d+ KB of 2.5 MB/)).toBeVisible()
  await expectAccessible(page)
  await press(page, 'Pause downloading Adding fractions')
  await expect(page.getByText(/^Paused/)).toBeVisible()
  const stoppedAt = asked.splice(0).at(-1)!.start
  cut = false
  await page.reload()
  await press(page, 'Resume downloading Adding fractions')
  await expect(page.getByRole('button', { name: 'Remove Adding fractions' })).toBeVisible()
  expect(asked.splice(0)[0]!.start).toBe(stoppedAt)

  const second = await add(noise(1000))
  await school.teacher.patch(`/classes/${lesson.id}`, { blocks: [first, second] })
  const update = page.getByRole('button', { name: /^Update Adding fractions/ })
  await expect(async () => {
    await page.reload()
    await update.click({ timeout: 4000 })
  }).toPass()
  await expect(page.getByText('2.5 MB', { exact: true })).toBeVisible()
  expect(asked.map(({ url }) => new URL(url).pathname)).toEqual([second.mediaUrl])

  await press(page, /^Adding fractions/)
  await expect(page.getByText(/On this device/)).toBeVisible()
  await server.stop()
  const saved = page.waitForEvent('download')
  await press(page, 'Open file')
  expect((await readFile(await (await saved).path())).equals(content)).toBe(true)
})

test('a streamed video asks for a new link when its own has expired', async ({
  server,
  school,
  pageFor,
}) => {
  const blocks = [videoBlock(await upload(server.url, school.teacher, await makeVideo()))]
  const page = await pageFor(school.student)
  await downloadOnlyWhenAsked(page)
  await school.publishClass({ blocks })
  let expired: string | undefined
  await page.route(/version=(small|original)/, (route) => {
    expired ??= route.request().url()
    return route.request().url() === expired ? route.fulfill({ status: 401 }) : route.continue()
  })
  await press(page, /^Adding fractions/)
  await page.waitForFunction(() => (document.querySelector('video')?.readyState ?? 0) >= 3)
  expect(await page.locator('video').getAttribute('src')).not.toBe(expired)
  await press(page, 'Play video')
  await expect(page.getByText('Completed.')).toBeVisible()
})
