import type { MarkingSheet } from '@hybrid-school/core'
import { type Page } from '@playwright/test'
import sharp from 'sharp'
import {
  type ApiUser,
  essay,
  expect,
  expectAccessible,
  LAPTOP,
  takeTest,
  STORING_APP,
  test,
} from './support'
import { button } from './support/controls'

const needsReview = (page: Page) => page.getByRole('region', { name: 'Needs review' })

test('Acceptance 5: essay review', async ({ school, pageFor }) => {
  await school.publishTest({
    title: 'Why we simplify',
    questions: [
      essay('Why is 2/4 the same as 1/2?', [], { points: 10, modelAnswer: 'Halve both.' }),
    ],
  })
  const typed = 'Because 2 < 4 & <img src=x onerror=alert(1)> both halve.'
  const student = await pageFor(school.student)
  await student.getByText('Why we simplify').first().click()
  await button(student, 'Start test').click()
  await student.getByRole('textbox', { name: 'Your answer' }).fill(typed)
  await button(student, 'Submit').click()
  await button(student, 'Submit answers').click()
  await expect(student.getByText('Awaiting review').filter({ visible: true })).toBeVisible()

  const teacher = await pageFor(school.teacher)
  const row = needsReview(teacher).getByRole('button', { name: /Amara Okafor/ })
  await expect(row).toContainText('Why we simplify')
  await row.click()
  await expect(teacher.getByText(typed)).toBeVisible()
  await expect(teacher.getByText('Halve both.')).toBeVisible()
  await expectAccessible(teacher)
  await teacher.getByRole('textbox', { name: /Score for question 1/ }).fill('7,5')
  await button(teacher, 'Save').click()
  await expect(teacher.getByText('7.5 of 10 points')).toBeVisible()
  await button(teacher, 'Go back').click()
  await expect(needsReview(teacher).getByText('Nothing to review.')).toBeVisible()

  await student.reload()
  await expect(student.getByText('Score 75.0%')).toBeVisible()
})

test('thirty essays take one key for each score and each comment', async ({ school, pageFor }) => {
  const keywords = ['sunlight', 'water'].map((term) => ({ term, weight: 1 }))
  const question = essay('What does a plant need?', keywords, {
    points: 4,
    modelAnswer: 'Sunlight, water.',
  })
  const students = await Promise.all(
    Array.from({ length: 30 }, (_, place) => school.addUser('student', `Student ${place + 1}`)),
  )
  await school.admin.patch(`/groups/${school.group.id}`, {
    studentIds: students.map(({ id }) => id),
  })
  const quiz = await school.publishTest({ questions: [question] })
  for (const [place, student] of students.entries())
    await takeTest(student, quiz, [`<p>${10 + place} drops of <b>WATER</b>.</p>`])
  const about = { itemId: quiz.id, questionId: quiz.questions[0]!.id }
  await school.teacher.post('/stock-comments', { ...about, text: 'Clearly written.' })
  await school.teacher.post('/stock-comments', { ...about, text: 'What about light?', score: 1.5 })

  const page = await pageFor(school.teacher, { viewport: LAPTOP })
  await page.goto(`/app/mark/${quiz.id}`)
  await expect(page.getByTestId('matched-keyword')).toHaveText(['WATER'])
  await expectAccessible(page)
  await button(page, 'Names and groups').click()
  await page.getByRole('checkbox', { name: 'Hide names' }).click()
  await page.keyboard.press('Escape')
  await expect(page.getByRole('checkbox', { name: 'Hide names' })).toBeHidden()
  await expect(page.getByRole('heading', { name: 'Answer 1' })).toBeVisible()

  await page.keyboard.type(`a4b${'0123'.repeat(7)}`, { delay: 30 })
  await expect(page.getByText('30 of 30 marked')).toBeVisible()
  const scores = async () =>
    (await school.teacher.get<MarkingSheet>(`/marking/${quiz.id}`)).essays.map(
      ({ mark }) => mark.score,
    )
  await expect.poll(scores).toEqual([4, 1.5, ...[...'0123'.repeat(7)].map(Number)])
  expect(await students[0]!.get('/comments')).toMatchObject({
    items: [{ texts: ['Clearly written.'] }],
  })
})

test('a photo taken offline is shrunk, sent later, and shown to the teacher', async ({
  school,
  pageFor,
}) => {
  const question = essay('Show your working.', [{ term: 'half', weight: 1 }], {
    points: 4,
    acceptsPhotos: true,
  })
  await school.publishTest({ title: 'On paper', questions: [question] })
  const student = await pageFor(school.student, STORING_APP)
  await student.getByText('On paper').first().click()
  await button(student, 'Start test').click()
  await student.getByRole('textbox', { name: 'Your answer' }).fill('A half.')
  await student.evaluate(() => navigator.serviceWorker.ready.then(() => undefined))
  await student.context().setOffline(true)
  const create = { width: 3200, height: 2400, channels: 3, background: 'wheat' } as const
  const buffer = await sharp({ create }).withMetadata({ orientation: 6 }).jpeg().toBuffer()
  const held = await student.evaluateHandle(() => {
    const [urls, { createObjectURL, revokeObjectURL }] = [new Set(), URL]
    URL.createObjectURL = (blob) => [...urls.add(createObjectURL(blob))].at(-1)
    URL.revokeObjectURL = (url) => void (urls.delete(url), revokeObjectURL(url))
    return urls
  })
  const choosing = student.waitForEvent('filechooser')
  await button(student, 'Choose a photo').click()
  await (await choosing).setFiles({ name: 'page.jpg', mimeType: 'image/jpeg', buffer })
  const photo = (page: Page) => page.getByRole('button', { name: /^Photo 1/ }).locator('img')
  // It was taken with the phone upright.
  await expect(photo(student)).toHaveJSProperty('naturalHeight', 1600)
  const shown = await photo(student).getAttribute('src')
  expect((await held.evaluate((urls) => [...urls])).filter((url) => url !== shown)).toEqual([])
  await button(student, 'Submit').click()
  await button(student, 'Submit answers').click()
  await expect(student.getByText('On this phone').filter({ visible: true }).first()).toBeVisible()
  await student.context().setOffline(false)
  await expect(student.getByText('Awaiting review').filter({ visible: true })).toBeVisible()

  const teacher = await pageFor(school.teacher)
  await needsReview(teacher).getByText('Amara Okafor').click()
  await expect(photo(teacher)).toHaveJSProperty('naturalHeight', 1600)
  await teacher.getByRole('textbox', { name: 'Comment on this answer' }).fill('Neat working.')
  await button(teacher, 'Give 3').click()
  await expect(student.getByText('Neat working.')).toBeAttached()
})

test('late work waits with its times and reason, to be declined or accepted', async ({
  school,
  pageFor,
}) => {
  const quiz = await school.publishTest()
  const [amara, ben] = school.students as [ApiUser, ApiUser]
  const answer = (pick: number) => [{ questionId: quiz.questions[0]!.id, choice: [pick] }]
  const paths = new Map<ApiUser, string>()
  for (const student of [amara, ben]) {
    const { id } = await student.post<{ id: string }>('/attempts', { testId: quiz.id })
    await student.patch(`/attempts/${id}`, { answers: answer(0) })
    paths.set(student, `/attempts/${id}`)
  }
  // A real server's clock cannot be moved on, so the deadline is moved back.
  const dueAt = new Date(Date.now() - 3_600_000).toISOString()
  await school.teacher.patch(`/tests/${quiz.id}`, { dueAt })
  for (const [student, path] of paths) await student.post(`${path}/submit`, { answers: answer(1) })

  const page = await pageFor(school.teacher)
  const row = needsReview(page).getByRole('button', { name: /Ben Carter/ })
  await expect(row).toContainText(/Finished late.*Due .*Finished .*Received /s)
  await row.click()
  await expectAccessible(page)
  await button(page, 'Decline').click()
  await expect(page.getByText('answers to 1 of 1 question')).toBeVisible()
  await button(page, 'Decline').last().click()
  await expect(page.getByText('Score 0.0%')).toBeVisible()
  await expect(page.getByRole('heading', { name: 'Declined late answers' })).toBeVisible()

  await button(page, 'Go back').click()
  await button(page, 'Accept all late work (1)').click()
  await expect(needsReview(page).getByText('Nothing to review.')).toBeVisible()
  expect(await amara.get(paths.get(amara)!)).toMatchObject({ totalPercent: 100, syncedLate: true })

  await button(page, 'See all essays and late work').click()
  await page.getByRole('tab', { name: 'Decided' }).click()
  await expect(page.getByRole('button', { name: /Amara Okafor/ })).toContainText('Synced late')
  await expectAccessible(page)
})
