import { makeVideo, upload, videoBlock } from '../server/src/testing/media'
import { expect, expectAccessible, questionBlock, singleChoice, test } from './support'
import { openItem, press } from './support/student'

test('a question pinned in the editor stops the video, even in full screen, and reaches the results', async ({
  server,
  school,
  pageFor,
}) => {
  const mediaUrl = await upload(server.url, school.teacher, await makeVideo({ seconds: 20 }))
  const question = singleChoice('Capital of Spain?', ['Seville', 'Madrid'], 1)
  const { id } = await school.publishClass({
    questions: [question],
    blocks: [videoBlock(mediaUrl), questionBlock(question)],
  })
  const staff = await pageFor(school.teacher)
  await staff.goto(`/app/edit/class/${id}`)
  await staff.getByRole('button', { name: /Capital of Spain/ }).click()
  await staff.getByLabel('Where it is asked').selectOption('Inside the video of part 1')
  await staff.getByLabel('Pause the video at').fill('0:08')
  await press(staff, 'Save changes')
  await expect(staff.getByText('Saved.')).toBeVisible()

  // The player is replaced when a download, or the small copy, takes the place of what it plays.
  const headers = { authorization: `Bearer ${school.teacher.token}` }
  await expect
    .poll(async () => (await fetch(`${server.url}${mediaUrl}?version=small`, { headers })).status, {
      timeout: 120_000,
    })
    .toBe(200)
  const page = await pageFor(school.student)
  await openItem(page, 'Adding fractions')
  await expect(page.getByText('Downloaded').filter({ visible: true })).toBeVisible()
  await press(page, 'Play video')
  const video = page.locator('video')
  await video.evaluate(async (element: HTMLVideoElement) => {
    await element.requestFullscreen()
    element.currentTime = 15
  })
  await expect(page.getByText('Paused at 0:08 for a question.')).toBeVisible()
  await expect(video).toHaveJSProperty('paused', true)
  await expect(video).toHaveJSProperty('currentTime', 8)
  await expect.poll(() => page.evaluate(() => document.fullscreenElement)).toBeNull()
  await expectAccessible(page)
  await page.getByRole('radio', { name: 'Madrid' }).click()
  await press(page, 'Go on with the video')
  await expect
    .poll(() => video.evaluate((element: HTMLVideoElement) => element.currentTime))
    .toBeGreaterThan(10)
  await press(page, 'Next')
  await expect(page.getByText('Your teacher has your progress.')).toBeVisible()

  await staff.goto(`/app/class-results/${id}`)
  await expect(staff.getByText('In the video of part 1, at 0:08')).toBeVisible()
  await expect(staff.getByRole('group', { name: 'Who watched the video of part 1' })).toBeVisible()
})
