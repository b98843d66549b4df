import { readFileSync } from 'node:fs'
import type { Test } from '@hybrid-school/core'
import type { Page } from '@playwright/test'
import {
  expect,
  expectAccessible,
  LAPTOP,
  questionBlock,
  signIn,
  singleChoice,
  SMALL_PHONE,
  takeTest,
  test,
  textBlock,
  type SampleSchool,
} from './support'
import { openTab, doubleTap } from './support/controls'

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name })
const region = (page: Page, name: string) => page.getByRole('region', { name, exact: true })
/** Without the small button beside a row, which gives that student more time. */
const rowsIn = (page: Page, name: string) =>
  region(page, name).getByRole('button', { name: /^(?!More time)/ })

const savedDocuments = (page: Page) =>
  page.evaluate<string>(`new Promise((resolve) => {
    indexedDB.open('hybrid-school-documents').onsuccess = ({ target: { result: db } }) => {
      db.transaction('documents').objectStore('documents').getAll().onsuccess = ({ target }) => {
        db.close()
        resolve(target.result.join())
      }
    }
  })`)

/** Amara scores 40% on fractions, and Ben 60%, which is the threshold. */
async function gradeFractions(school: SampleSchool) {
  const questions = [1, 2, 3, 4, 5].map((n) =>
    singleChoice(`What is ${n}/7 + 1/7?`, [`${n + 1}/7`, `${n + 1}/14`], 0),
  )
  const check = await school.publishTest({ passThreshold: 60, questions })
  await takeTest(school.student, check, [[0], [0], [1], [1], [1]])
  await takeTest(school.students[1]!, check, [[0], [0], [0], [1], [1]])
  return check
}

test('Acceptance 6: difficulty flag', async ({ school, pageFor }) => {
  await gradeFractions(school)
  const page = await pageFor(school.teacher)
  await openTab(page, 'Analytics')

  await expect(page.getByText('fractions: 1 of 2 in difficulty')).toBeVisible()
  const below = region(page, 'Below the threshold')
  await expect(below).toContainText('fractions')
  await expect(below.getByRole('button')).toHaveText([/Amara Okafor.*40\.0%/s])
  await expect(button(page, 'fractions: 50.0%, below the threshold')).toBeVisible()
  await expect(page.getByRole('tab', { name: 'Network' })).toHaveCount(0)
  await expectAccessible(page)
})

test('Acceptance 2: remedial on the student home', async ({ school, pageFor }) => {
  await school.publishClass({ title: 'Adding fractions' })
  await school.publishClass({ title: 'Fractions, step by step', groupIds: [] })
  await school.publishClass({ title: 'Measuring angles', topics: ['angles'], groupIds: [] })
  await gradeFractions(school)
  const page = await pageFor(school.teacher)
  await openTab(page, 'Analytics')

  await button(page, 'Assign remedial').click()
  await page.getByRole('radio', { name: 'Fractions, step by step' }).click()
  await expect(page.getByRole('radio', { name: 'Measuring angles' })).toHaveCount(0)
  await expect(page.getByRole('checkbox', { name: 'Amara Okafor' })).toBeChecked()
  await expect(page.getByRole('checkbox', { name: 'Ben Carter' })).not.toBeChecked()
  await expectAccessible(page)
  await doubleTap(button(page, 'Send to 1 student'), 0)
  await expect(page.getByText('Sent to 1 student')).toBeVisible()

  const home = await pageFor(school.student)
  await expect(region(home, 'To do')).toContainText('Adding fractions')
  await expect(region(home, 'Recommended for you')).toContainText('Fractions, step by step')

  await button(page, 'Send another').click()
  await page.getByRole('radio', { name: 'Fractions, step by step' }).click()
  await page.getByRole('checkbox', { name: 'Ben Carter' }).click()
  await button(page, 'Send to 2 students').click()
  await expect(region(page, 'Skipped')).toContainText('Amara Okafor')
  await expect(region(page, 'Skipped')).not.toContainText('Ben Carter')
  await button(page, 'Done').click()
  await expect(region(page, 'Did the help work?')).toContainText('0 of 1 finished')
})

test('Acceptance 10: PDF report', async ({ school, pageFor }) => {
  await gradeFractions(school)
  const page = await pageFor(school.teacher)
  await openTab(page, 'Analytics')
  await page.route('**/reports', (route) => route.fulfill({ status: 502 }), { times: 1 })
  await button(page, 'Export PDF').click()
  await expect(page.getByText('Report failed, try again.')).toBeVisible()
  await button(page, 'Retry').click()
  await expect(page.getByRole('document', { name: /\.pdf$/ })).toContainText('Amara Okafor')
  await expectAccessible(page)

  // Chromium on Linux has no share sheet, so this stands where the system's would.
  const shared: string[] = []
  await page.exposeFunction('noteShared', (file: string) => shared.push(file))
  await page.evaluate(`Object.assign(navigator, {
    canShare: () => true,
    share: async ({ files: [file] }) => noteShared(file.type + ' ' + (await file.slice(0, 5).text())),
  }), null`)
  await button(page, 'Share').click()
  await expect.poll(() => shared).toEqual(['application/pdf %PDF-'])

  async function download(label: string) {
    const [file] = await Promise.all([page.waitForEvent('download'), button(page, label).click()])
    return readFileSync(await file.path(), 'utf8')
  }
  expect(await download('Download')).toMatch(/^%PDF-/)
  expect(await download('Export CSV')).toMatch(/^\uFEFF.*Amara Okafor/s)

  const pages = await page.getByRole('region', { name: /^Page \d/ }).count()
  await button(page, 'Print').click()
  await expect(page.frameLocator('#print-frame').locator('img')).toHaveCount(pages)
  await expect(button(page, 'Print')).toBeEnabled()
  await expect(page.getByText('Print failed')).toHaveCount(0)
})

test('figures open what is behind them, from the network down to the answers', async ({
  school,
  pageFor,
}) => {
  await gradeFractions(school)
  const page = await pageFor(school.admin, { viewport: LAPTOP })
  await openTab(page, 'Analytics')
  await expect(button(page, 'Riverside School: 50.0%')).toBeVisible()
  await expect(rowsIn(page, 'Below the threshold')).toContainText(['Riverside School · 6A'])
  await expectAccessible(page)
  await button(page, 'Riverside School: 50.0%').click()
  await button(page, '6A: 50.0%').click()
  await expect(page.getByText(/^group · Riverside School/i)).toBeVisible()
  await button(page, 'Amara Okafor, fractions: 40.0%, below the threshold').click()
  const behind = button(page, /Fractions check.*2 of 5 points/s)
  await expect(behind).toBeVisible()
  await expectAccessible(page)
  await behind.click()
  await expect(page.getByText('What is 3/7 + 1/7?')).toBeVisible()
})

test('an administrator is told which school’s group is shown', async ({ school, pageFor }) => {
  await school.admin.post('/schools', { name: 'Hillside' })
  await school.addGroup('6B', [], [])
  const page = await pageFor(school.admin)
  await openTab(page, 'Analytics')
  await page.getByRole('tab', { name: 'Group', exact: true }).click()
  await expect(button(page, 'change group')).toContainText('6A · Riverside School')
})

test('headline figures and score bands open their students', async ({ school, pageFor }) => {
  await gradeFractions(school)
  const page = await pageFor(school.teacher)
  await openTab(page, 'Analytics')
  await button(page, '50.0% Average').click()
  await expect(rowsIn(page, 'Assessed')).toHaveText([/Amara.*40\.0%/s, /Ben.*On track.*60\.0%/s])
  await expectAccessible(page)
  await page.goBack()
  await button(page, '1/2 In difficulty on any topic').click()
  await page.reload()
  await expect(rowsIn(page, 'In difficulty')).toHaveText([/Amara.*on 1 topic/s])
  await button(page, 'Back').click()

  await openTab(page, 'Analytics')
  await button(page, 'Fractions check').click()
  await button(page, 'Students with 60 to under 70%').click()
  const inBand = rowsIn(page, 'Scored 60 to under 70%')
  await expect(inBand).toHaveText([/Ben Carter.*60\.0%/s])
  await expectAccessible(page)
  await inBand.click()
  await expect(page.getByText('What is 4/7 + 1/7?').filter({ visible: true })).toBeVisible()
})

test('a filter narrows the figures, and outlasts a reload and a change of tab', async ({
  school,
  pageFor,
}) => {
  await gradeFractions(school)
  const question = singleChoice('What do roots take in?', ['Water', 'Light'], 0, {
    topic: 'plants',
  })
  const plants = await school.publishTest({
    title: 'Plants',
    subject: 'Science',
    questions: [question],
  })
  await takeTest(school.students[1]!, plants, [[1]])
  const page = await pageFor(school.teacher)
  await openTab(page, 'Analytics')
  await button(page, 'Filters').click()
  await page.getByRole('combobox', { name: 'Subject' }).selectOption('Science')
  await page.getByRole('combobox', { name: 'Period' }).selectOption('Last 7 days')
  await expectAccessible(page)
  await page.reload()
  await expect(page.getByText('plants: 1 of 2 in difficulty')).toBeVisible()
  await expect(region(page, 'Not assessed')).toContainText(/Amara Okafor\s*Not started · Plants/)

  await openTab(page, 'Student')
  await button(page, 'Ben Carter').click()
  await expect(button(page, 'plants: 0.0%')).toBeVisible()
  await expect(button(page, 'fractions: 60.0%')).toHaveCount(0)
  await expectAccessible(page)
  await button(page, 'Filters').click()
  await button(page, 'Clear').click()
  await page.reload()
  await expect(button(page, 'fractions: 60.0%')).toBeVisible()
})

test('a fixed key regrades the test, and the open screen takes in later work', async ({
  school,
  pageFor,
  server,
}) => {
  const check = await school.publishTest({
    questions: [singleChoice('What is 1/2 + 1/3?', ['2/5', '5/6'], 0)],
  })
  await takeTest(school.student, check, [[1]])
  const page = await pageFor(school.teacher)
  await page.goto(`${server.url}/app/test-results/${check.id}`)
  await expect(region(page, 'Not submitted')).toContainText(
    /Ben Carter\s*Riverside School · 6A\s*Not started/,
  )
  await expect(region(page, 'Submitted')).toContainText(/Amara Okafor.*[^0]0\.0%/s)
  await expectAccessible(page)

  await button(page, 'Question 1').click()
  await button(page, 'Fix key and mark again').click()
  await page.getByRole('radio', { name: '5/6' }).click()
  await expectAccessible(page)
  await button(page, 'Save and mark again').click()
  await expect(region(page, 'Submitted')).toContainText(/Amara Okafor.*100\.0%/s)
  expect((await school.teacher.get<Test>(`/tests/${check.id}`)).questions[0]?.correct).toEqual([1])

  await takeTest(school.students[1]!, check, [[1]])
  await expect(button(page, /Ben Carter.*100\.0%/s)).toBeVisible({ timeout: 30_000 })
})

test('a class shows where students stop and what they answered', async ({
  school,
  pageFor,
  server,
}) => {
  const question = singleChoice('Which is larger?', ['1/3', '1/2'], 1)
  const lesson = await school.publishClass({
    questions: [question],
    blocks: [questionBlock(question), textBlock('<p>Compare the parts.</p>')],
  })
  await school.student.post('/progress', {
    classId: lesson.id,
    completedBlockIds: [lesson.blocks[0]!.id],
    answers: [{ questionId: question.id, choice: [0] }],
  })
  const page = await pageFor(school.teacher)
  await page.goto(`${server.url}/app/class-results/${lesson.id}`)
  await button(page, /^2\. Text.*1 stopped here/).click()
  await expect(rowsIn(page, 'Stopped at part 2')).toHaveText([/Amara Okafor/])
  await expectAccessible(page)
  await page.goBack()
  await button(page, '1 Not started').click()
  await expect(rowsIn(page, 'Not started')).toHaveText([/Ben Carter/])
  await page.goBack()
  await expect(button(page, 'See answers')).toBeVisible()
  await expectAccessible(page)
  await button(page, 'See answers').click()
  await expect(page.getByRole('dialog')).toContainText(/Amara Okafor\s*A 1\/3\s*Not right/)
})

test('thirty long topics are written in full on a small phone', async ({ school, pageFor }) => {
  const topics = Array.from(
    { length: 30 },
    (_, n) => `Adding and subtracting mixed numbers with unlike denominators, part ${n + 10}`,
  )
  const check = await school.publishTest({
    questions: topics.map((topic) => singleChoice('Which?', ['This', 'That'], 0, { topic })),
  })
  await takeTest(
    school.student,
    check,
    topics.map((_, n) => [n % 2]),
  )
  const page = await pageFor(school.teacher, { viewport: SMALL_PHONE })
  await openTab(page, 'Analytics')
  await button(page, 'Show more topic averages').click()

  const labels = page.getByRole('group', { name: 'Average score per topic' }).getByText(/^Adding/)
  await expect(labels).toHaveCount(30)
  const clipped = await labels.evaluateAll(
    (all, width) =>
      all.filter(
        (label) =>
          label.scrollWidth > label.clientWidth ||
          label.scrollHeight > label.clientHeight + 1 ||
          label.getBoundingClientRect().right > width,
      ).length,
    SMALL_PHONE.width,
  )
  expect(clipped).toBe(0)
})

test('a word too long for its row does not push a bar’s value out', async ({ school, pageFor }) => {
  const topic = 'Wahrscheinlichkeitsverteilungsfunktionsaufgaben'
  const check = await school.publishTest({
    questions: [singleChoice('Which?', ['This', 'That'], 0, { topic })],
  })
  await takeTest(school.student, check, [[0]])
  const page = await pageFor(school.teacher, { viewport: SMALL_PHONE })
  await openTab(page, 'Analytics')
  const value = page.getByRole('group', { name: 'Average score per topic' }).getByText('100.0%')
  await expect(async () => {
    await value.evaluate((text) => text.closest('[role=group]')!.scrollIntoView())
    await expect(value).toBeInViewport({ ratio: 0.95, timeout: 1000 })
  }).toPass({ timeout: 20_000 })
})

test('a student’s results open offline, though the tab was never opened online', async ({
  school,
  server,
  device,
}) => {
  await gradeFractions(school)
  const page = await device.open()
  await signIn(page, server, school.student)
  await page.evaluate('navigator.serviceWorker.ready.then(() => null)')
  await expect
    .poll(() => savedDocuments(page))
    .toMatch(/^(?=.*averagePercent)(?=.*answersReleased")/s)
  await device.close()

  const offline = await device.open({ offline: true })
  await openTab(offline, 'Results')
  await expect(offline.getByText('Practise next: fractions')).toBeVisible()
  await expect(region(offline, 'Your tests')).toContainText(/Fractions check.*40\.0%/s)
  await expectAccessible(offline)
  await button(offline, 'fractions: 40.0%').click()
  await expect(button(offline, /2 of 5 points on this topic/)).toBeVisible()
})
