import type { Attempt, Page as ListPage } from '@hybrid-school/core'
import type { Page } from '@playwright/test'
import { uploadPicture } from '../server/src/testing/media'
import { expect, expectAccessible, signIn, singleChoice, test } from './support'
import { openItem, press, submitTest } from './support/student'

const PIN = '2468'

async function choosePin(page: Page) {
  await page.getByLabel('New PIN').fill(PIN)
  await page.getByLabel('Repeat the PIN').fill(PIN)
}

async function waitUntilStored(page: Page) {
  await page.getByRole('tab', { name: 'Profile' }).click()
  await expect(page.getByText('Ready', { exact: true })).toBeVisible()
}

async function unlock(page: Page, name: string) {
  await press(page, new RegExp(name))
  await page.getByLabel('PIN', { exact: true }).fill(PIN)
}

const expectPicture = (page: Page) =>
  expect
    .poll(() =>
      page
        .locator('img[src^="blob:"]')
        .evaluateAll((pictures) =>
          pictures.some((it) => (it as HTMLImageElement).naturalWidth > 0),
        ),
    )
    .toBe(true)

test('three students sit a sealed test with pictures, with the server stopped and across a restart', async ({
  device,
  pageFor,
  server,
  school,
}) => {
  test.setTimeout(240_000)
  const students = [...school.students, await school.addUser('student', 'Chidi Eze')]
  await school.admin.post(`/groups/${school.group.id}/members`, { add: [students[2]!.id] })
  const picture = `<img src="${await uploadPicture(server.url, school.teacher)}" alt="A shape" />`
  const questions = [
    singleChoice(`<p>Which shape is it?</p>${picture}`, ['Circle', 'Rectangle'], 1, {
      format: 'html',
    }),
    singleChoice(`<p>Is <span data-latex="x^2"></span> its area?</p>${picture}`, ['Yes', 'No'], 1, {
      format: 'html',
    }),
  ]
  const exam = await school.publishTest({ questions, sealed: true, timeLimitMin: 30 })
  const names = ['Amara Okafor', 'Ben Carter', 'Chidi Eze']

  let page = await device.open()
  for (const [place, student] of students.entries()) {
    if (place > 0) await press(page, /Add an account/)
    await signIn(page, server, student)
    if (place > 0) await choosePin(page)
    await expect(page.getByText('Downloaded', { exact: true })).toBeVisible()
    await waitUntilStored(page)
    await press(page, /Switch account/)
    if (place === 0) await choosePin(page)
  }
  const board = await pageFor(school.teacher)
  await expect(board.getByText('Start code on this device')).toBeVisible()
  await board.getByText('Start code on this device').click()
  await expect(board.getByText('3 of 3')).toBeVisible()
  await server.stop('SIGKILL')

  await press(board, 'Show start code')
  const code = await board.getByText(/^\w{4}-\w{4}-\w{4}$/).innerText()
  await expectAccessible(board)
  page = await device.open()
  for (const [place, name] of names.entries()) {
    await unlock(page, name)
    await openItem(page, exam.title)
    // A sibling's sitting opens nothing for the next.
    await page.getByLabel('Start code').fill('0000 0000 0000')
    await press(page, 'Start test')
    await expect(page.getByText(/^That is not the start code/)).toBeVisible()
    if (place === 0) await expectAccessible(page)
    await page.getByLabel('Start code').fill(code.toLowerCase().replaceAll('-', ' '))
    await press(page, 'Start test')
    await expectPicture(page)
    await page.getByRole('radio', { name: place < 2 ? 'Rectangle' : 'Circle' }).click()
    await press(page, 'Next')
    await expect(page.getByText('its area?')).toBeVisible()
    if (place === 0) {
      page = await device.open()
      await unlock(page, name)
      await openItem(page, exam.title)
      await expect(page.getByRole('timer')).toHaveText(/2[6-9]:\d\d/)
    }
    await expectPicture(page)
    await page.getByRole('radio', { name: place < 1 ? 'No' : 'Yes' }).click()
    await submitTest(page)
    await expect(page.getByText('On this phone', { exact: true })).toBeVisible()
    await press(page, 'Close')
    await page.getByRole('tab', { name: 'Profile' }).click()
    await press(page, /Switch account/)
  }

  await server.start()
  await device.open()
  const marks = () =>
    Promise.all(
      students.map(async (student) =>
        (await student.get<ListPage<Attempt>>('/attempts')).items.map((it) => it.totalPercent),
      ),
    )
  await expect.poll(marks, { timeout: 60_000 }).toEqual([[100], [50], [0]])
})
