import { inLocale, t, type Attempt, type Page as List } from '@hybrid-school/core'
import { setUpMessages } from '../server/src/platform/messages'
import { expect, expectAccessible, questionBlock, singleChoice, test, textBlock } from './support'
import { openTab } from './support/controls'
import { openItem, press } from './support/student'

setUpMessages()

/** From the catalogue, so that correcting a translation does not break the test. */
const es = (text: string, values = {}) => inLocale('es', () => t({ text, values }))

test.use({ locale: 'es-MX' })

test("a student's whole day passes in Spanish, and ends offline in Portuguese", async ({
  server,
  school,
  device,
}) => {
  const { teacher, student } = school
  const practice = singleChoice('¿Cuál equivale a 3/4?', ['4/5', '6/8'], 1)
  await school.publishClass({
    title: 'Fracciones',
    questions: [practice],
    blocks: [textBlock('<p>Multiplica arriba y abajo.</p>'), questionBlock(practice)],
  })
  const quiz = await school.publishTest({
    title: 'Repaso',
    dueAt: '2999-03-15T12:00:00Z',
    questions: [
      singleChoice('¿1/4 + 2/4?', ['3/8', '3/4'], 1, { points: 2.5 }),
      singleChoice('¿1/2 de 10?', ['dos', 'cinco'], 1, { points: 1.5 }),
    ],
  })

  let page = await device.open()
  await test.step('at school, they sign in and the work downloads', async () => {
    await expect(page.locator('html')).toHaveAttribute('lang', 'es')
    await page.getByRole('textbox', { name: es('E-mail address') }).fill(student.email)
    const code = await server.signInCode(student.email, () => press(page, es('Send code')))
    const field = page.getByRole('textbox', { name: es('Code') })
    await field.fill(code)
    await field.press('Enter')
    const ready = es('Ready for offline until {day}', { day: '15 mar 2999' })
    await expect(page.getByRole('status').getByText(ready)).toBeVisible()
    await expect(page).toHaveTitle('Inicio · Hybrid School')
    const scripts = await page.evaluate(() =>
      performance.getEntriesByType('resource').map(({ name }) => name),
    )
    expect(scripts.flatMap((name) => /\/(es|pt-BR)-\w+\.js/.exec(name)?.[1] ?? [])).toEqual(['es'])
    await server.stop()
  })

  await test.step('at home, they take the class and the test', async () => {
    page = await device.open({ offline: true })
    await openItem(page, 'Fracciones')
    await press(page, es('Next'))
    await page.getByRole('radio', { name: '6/8' }).click()
    await expect(page.getByText(es("That's right."))).toBeVisible()
    await press(page, es('Finish'))
    await press(page, es('Close'))

    await openItem(page, 'Repaso')
    await press(page, es('Start test'))
    await page.getByRole('radio', { name: '3/4' }).click()
    await press(page, es('Next'))
    await page.getByRole('radio', { name: 'dos' }).click()
    await press(page, es('Submit'))
    await press(page, es('Submit answers'))
    await press(page, es('Close'))
  })

  await test.step('back at school, the work is sent and marked', async () => {
    await server.start()
    await page.context().setOffline(false)
    await openTab(page, es('Offline'))
    await expect(page.getByText(es('Nothing waiting to send'))).toBeVisible()
    const { items } = await teacher.get<List<Attempt>>(`/attempts?testId=${quiz.id}`)
    expect(items).toMatchObject([{ state: 'graded', totalPercent: 62.5 }])
    await openTab(page, es('Home'))
    await press(page, es('Done ({count}), show', { count: 2 }))
    await openItem(page, 'Repaso')
    const score = es('Score {percent}', { percent: '62,5%' })
    await expect(page.getByRole('main').getByText(score, { exact: true })).toBeVisible()
    await expect(page.getByText(/^2,5 de 4 puntos/)).toBeVisible()
  })

  await test.step('offline again, they choose Portuguese, and it stays', async () => {
    await server.stop()
    page = await device.open({ offline: true })
    await openTab(page, es('Profile'))
    await openItem(page, es('Language'))
    await expectAccessible(page)
    await page.getByRole('radio', { name: 'Português' }).click()
    await expect(page.getByRole('button', { name: /^Trocar de conta/ })).toBeVisible()
    await expect(page.locator('html')).toHaveAttribute('lang', 'pt-BR')

    page = await device.open({ offline: true })
    await expect(page.getByRole('tab', { name: 'Início' })).toBeVisible()
  })
})
