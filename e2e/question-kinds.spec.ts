import type { ItemSummary, Page as List, Test } from '@hybrid-school/core'
import type { Locator, Page } from '@playwright/test'
import { oneOfEachKind } from '../server/src/testing/parts'
import { expect, expectAccessible, LAPTOP, SMALL_PHONE, test } from './support'
import { addPart, field } from './support/staff'
import { openItem, press, submitTest } from './support/student'

const MOST_TABS = 120

async function tabTo(page: Page, control: Locator) {
  // Looked for once: finding a role and a name on this page is slow.
  const target = await control.elementHandle()
  for (let tabs = 0; tabs < MOST_TABS; tabs++) {
    if (await target!.evaluate((element) => element === document.activeElement)) return
    await page.keyboard.press('Tab')
  }
  throw new Error(`The keyboard does not reach ${control}`)
}

test('ten questions are written in under 40 taps, and with the keyboard alone', async ({
  school,
  pageFor,
}) => {
  test.slow()
  const page = await pageFor(school.teacher, { viewport: LAPTOP })
  const { keyboard } = page
  const control = (role: 'button' | 'radio' | 'checkbox', name: string) =>
    page.getByRole(role, { name, exact: true })
  async function write(name: string, text: string) {
    await expect(field(page, name)).toBeFocused()
    await keyboard.insertText(text)
  }

  for (const byKeyboard of [false, true]) {
    let taps = 0
    async function use(target: Locator) {
      if (!byKeyboard) return target.click().then(() => taps++)
      await tabTo(page, target)
      if (await target.evaluate((element) => !element.matches('input')))
        await keyboard.press('Space')
    }

    await use(control('button', 'Create test'))
    await use(field(page, 'Title'))
    await write('Title', byKeyboard ? 'By keyboard' : 'By taps')
    await use(control('checkbox', '6A'))
    for (let number = 1; number <= 10; number++) {
      if (!byKeyboard) await addPart(page, 'Add single choice').then(() => taps++)
      else if (number === 1) await use(control('button', 'Add single choice'))
      await expect(page.getByRole('group', { name: `question ${number}` })).toBeVisible()
      await write('Question', `Twice ${number}?`)
      await use(control('radio', 'Option A is correct'))
      await use(field(page, 'Option A'))
      for (const [more, letter] of [...'ABCD'].entries()) {
        await write(`Option ${letter}`, String(2 * number + more))
        if (letter !== 'D') await keyboard.press('Enter')
      }
      if (!byKeyboard || number === 10) continue
      await keyboard.press('Enter')
      await expect(field(page, 'Option E')).toBeFocused()
      await keyboard.press('Enter')
    }
    await use(control('button', 'Publish'))
    await expect(page.getByText('Save changes')).toBeVisible()
    expect(taps).toBeLessThan(40)
    await press(page, 'Go back')
  }

  const { items } = await school.teacher.get<List<ItemSummary>>('/tests')
  expect(items).toHaveLength(2)
  for (const { id } of items) {
    const written = await school.teacher.get<Test>(`/tests/${id}`)
    expect(written).toMatchObject({ status: 'published', shuffleOptions: true, questionCount: 10 })
    expect(
      written.questions.map(({ prompt, options, correct }) => [prompt, options, correct]),
    ).toEqual(
      written.questions.map((_, at) => [
        `Twice ${at + 1}?`,
        [2, 3, 4, 5].map((more) => String(2 * at + more)),
        [0],
      ]),
    )
  }
})

test('each kind of question is answered on the smallest phone', async ({ school, pageFor }) => {
  const passages = [{ id: 'kitchen', html: '<p>The cook weighs 1.2 kg of flour.</p>' }]
  const [numeric, ...others] = oneOfEachKind()
  const questions = [{ ...numeric, passageId: 'kitchen' }, ...others]
  const quiz = await school.publishTest({ questions, passages, shuffleOptions: true } as object)
  const page = await pageFor(school.student, { viewport: SMALL_PHONE })
  const choose = (group: string | RegExp, name: string) =>
    page.getByRole('radiogroup', { name: group }).getByRole('radio', { name }).click()
  async function next() {
    await expectAccessible(page)
    await press(page, 'Next')
  }

  await openItem(page, 'Fractions check')
  await press(page, 'Start test')
  await expect(page.getByText('The cook weighs')).toBeVisible()
  await field(page, 'Your answer').fill('10 11 12')
  await expect(page.getByText('This is not one number.')).toBeVisible()
  await field(page, 'Your answer').fill('1,200')
  await expect(page.getByText('Read as 1200 g')).toBeVisible()
  await next()
  await field(page, 'Your answer').fill(' Slice.')
  await next()
  await page.getByRole('textbox', { name: /^Gap 1: Water boils at/ }).fill('100')
  await choose(/^Gap 2/, 'solid')
  await page.reload()
  await expect(page.getByRole('textbox', { name: /^Gap 1/ })).toHaveValue('100')
  await next()
  await choose('Iron', 'Fe')
  await choose('Tin', 'Sn')
  await next()
  for (const name of ['Atom', 'Cell', 'Organ'])
    await page.getByRole('checkbox', { name }).press('Space')
  await expect(page.getByRole('checkbox', { name: 'Cell, number 2 of 3' })).toBeChecked()
  await expectAccessible(page)
  await submitTest(page)
  await expect(page.getByText('Score 90.0%')).toBeVisible()
  await expect(page.getByText('Right answer')).toBeHidden()

  await school.teacher.post(`/tests/${quiz.id}/release-answers`)
  await page.reload()
  await expect(page.getByText('A kilogram is a thousand grams.')).toBeVisible()
  await expect(page.getByRole('region', { name: 'Question 3' })).toContainText(
    /solid.*Right answer.*gas/,
  )
})
