import { readFile } from 'node:fs/promises'
import type { Attempt, Test, User } from '@hybrid-school/core'
import { expect, expectAccessible, SMALL_PHONE, test } from './support'
import { field } from './support/staff'
import { press } from './support/student'

test("a mark's history is read, and its student's data exported and erased", async ({
  school,
  pageFor,
}) => {
  test.slow()
  const { admin, teacher, students, group } = school
  const student = students[0]!
  const { id: testId, questions } = await teacher.post<Test>('/tests', {
    ...{ title: 'Plants', status: 'published', groupIds: [group.id] },
    questions: [
      {
        kind: 'single',
        prompt: 'Roots take in',
        options: ['light', 'water'],
        correct: [0],
        points: 2,
        topic: 'plants',
      },
      { kind: 'essay', prompt: 'Why?', points: 8, topic: 'plants' },
    ],
  })
  const { id } = await student.post<Attempt>('/attempts', { testId })
  const answers = [
    { questionId: questions[0]!.id, choice: [1] },
    { questionId: questions[1]!.id, text: 'To grow.' },
  ]
  await student.post(`/attempts/${id}/submit`, { answers })
  await teacher.post(`/attempts/${id}/review`, { scores: { [questions[1]!.id]: 6 } })
  await teacher.patch(`/tests/${testId}`, {
    questions: [{ ...questions[0], correct: [1] }, questions[1]],
    dueAt: '2099-03-01T09:00:00Z',
  })
  const { displayName } = await admin.get<User>(`/users/${student.id}`)

  const page = await pageFor(admin, { viewport: SMALL_PHONE })
  await page.goto(`/app/review/${id}`)
  await press(page, 'History of this mark')
  await expect(page.getByText('From 60.0% to 80.0% · Question 1: from 0 to 2')).toBeVisible()
  await expectAccessible(page)

  await page.goto('/app/history')
  await expect(page.getByText(/fixed the key of/)).toBeVisible()
  await page.getByLabel('Changes to').selectOption('keys')
  await expect(page.getByText('Question 1: from “light” to “water”')).toBeVisible()
  await expect(page.getByText(/fixed the key of/)).toBeHidden()
  await expectAccessible(page)

  await page.goto('/app/console')
  await page.getByLabel(/^Search by name/).fill(displayName)
  await page.getByRole('button', { name: new RegExp(`^${displayName}`) }).click()
  const download = page.waitForEvent('download')
  await press(page, 'Export data')
  expect(await readFile(await (await download).path(), 'utf8')).toContain('To grow.')
  await press(page, 'Erase person')
  await field(page, 'Type their name to confirm').fill('Someone else')
  await press(page, 'Erase for good')
  await expect(page.getByText(/Type their name exactly/)).toBeVisible()
  await expectAccessible(page)
  await field(page, 'Type their name to confirm').fill(displayName)
  await press(page, 'Erase for good')
  await expect(page.getByText('Nothing matches.')).toBeVisible()
})
