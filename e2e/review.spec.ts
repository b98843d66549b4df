import { type Page } from '@playwright/test'
import {
  type ApiUser,
  essay,
  expect,
  expectAccessible,
  LAPTOP,
  singleChoice,
  takeTest,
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
  await expect(teacher.getByText('Score 75.0%')).toBeVisible()
  await button(teacher, 'Go back').click()
  await expect(needsReview(teacher).getByText('Nothing to review.')).toBeVisible()

  await student.reload()
  await expect(student.getByText('Score 75.0%')).toBeVisible()
})

test('a teacher sees the keywords found, overrides a score and goes to the next', async ({
  school,
  pageFor,
}) => {
  const keywords = ['sunlight', 'water'].map((term) => ({ term, weight: 1 }))
  const quiz = await school.publishTest({
    questions: [
      essay('What does a plant need?', keywords, { points: 4, modelAnswer: 'Sunlight, water.' }),
      essay('Why?', [], { points: 4 }),
      singleChoice('What is 1/4 + 2/4?', ['3/8', '3/4'], 1, { points: 2 }),
    ],
  })
  for (const student of school.students) {
    await takeTest(student, quiz, ['<p>Light from the sun, and <b>WATER</b>.</p>', 'To grow.', [1]])
  }
  const page = await pageFor(school.teacher, { viewport: LAPTOP })
  await needsReview(page).getByText('Amara Okafor').click()
  await expect(page.getByTestId('matched-keyword')).toHaveText(['WATER'])
  await expect(page.getByText('Missing: sunlight')).toBeVisible()
  await expectAccessible(page)
  await page.getByRole('textbox', { name: /Score for question 1/ }).fill('4')
  await page.getByRole('textbox', { name: /Score for question 2/ }).fill('3')
  await button(page, 'Save and next').click()
  await expect(page.getByRole('heading', { name: 'Ben Carter' })).toBeVisible()
  await expect(page.getByRole('textbox', { name: /Score for question 2/ })).toHaveValue('')
  expect(await school.student.get('/attempts')).toMatchObject({ items: [{ totalPercent: 90 }] })
})

test('on a laptop, essays are marked one after another from the keyboard', async ({
  school,
  pageFor,
}) => {
  const quiz = await school.publishTest({ questions: [essay('Why?', [], { points: 4 })] })
  for (const student of school.students) await takeTest(student, quiz, ['To grow.'])
  const page = await pageFor(school.teacher, { viewport: LAPTOP })
  await needsReview(page).getByText('Amara Okafor').click()
  const score = page.getByRole('textbox', { name: /Score for question 1/ })
  await score.fill('3')
  await score.press('Enter')
  await expect(page.getByRole('heading', { name: 'Ben Carter' })).toBeVisible()
  await expect(score).toBeFocused()
  await page.keyboard.type('1\n')
  await expect(page.getByText('Score 25.0%')).toBeVisible()
  expect(await school.student.get('/attempts')).toMatchObject({ items: [{ totalPercent: 75 }] })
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
