import { expect, LAPTOP, singleChoice, test } from './support'

test.use({ viewport: LAPTOP })

test('a teacher reaches a cell and enters a pile of papers with the keyboard alone', async ({
  school,
  pageFor,
}) => {
  const questions = [2, 3].map((points) => singleChoice('Which?', ['a', 'b'], 1, { points }))
  for (let number = 1; number <= 30; number++) {
    await school.publishTest({ title: `Quiz ${number}`, questions })
  }
  const page = await pageFor(school.teacher)
  const cell = (name: string) => page.getByRole('button', { name })
  await page.getByRole('button', { name: /^Gradebook/ }).click()
  await cell('Amara Okafor, Quiz 1: Not due').focus()
  await expect(cell('Amara Okafor, Quiz 30')).toHaveCount(0)

  await page.keyboard.press('End')
  await expect(cell('Amara Okafor, Quiz 30')).toBeFocused()
  await expect(cell('Amara Okafor, Quiz 30')).toBeInViewport({ ratio: 0.9 })
  await expect(cell('Amara Okafor: No marks')).toBeInViewport()
  await page.keyboard.press('Enter')
  await cell('Enter a mark').press('Enter')

  await page.getByLabel('Q1 (max 2)').focus()
  // On a busy machine, keys come before the timers that were set earlier.
  await page.evaluate(() => {
    const { setTimeout } = window
    Object.assign(window, { setTimeout: (run, ms) => setTimeout(run, ms || 75) })
  })
  await page.keyboard.type('2\n1.5\n0\n3\n', { delay: 50 })
  // A reload would lose the scores, so the browser asks first.
  const asked = page.waitForEvent('dialog')
  await page.evaluate('setTimeout(() => location.reload())')
  expect((await asked).type()).toBe('beforeunload')
  await (await asked).dismiss()
  await cell('Save 2').press('Enter')
  await expect(page.getByText('Saved for 2 students.')).toBeVisible()
  await cell('Go back').press('Enter')
  await expect(cell('Amara Okafor, Quiz 30: 70.0% · Paper')).toBeVisible()
  await expect(cell('Ben Carter, Quiz 30: 60.0% · Paper')).toBeVisible()
  await expect(cell('Quiz 30: 65.0% on average')).toBeVisible()
})
