import type { Locator } from '@playwright/test'
import {
  AS_PDF,
  fileBlock,
  makeVideo,
  noise,
  upload,
  videoBlock,
} from '../server/src/testing/media'
import {
  essay,
  expect,
  multiChoice,
  questionBlock,
  requestCode,
  ScreenTour,
  signIn,
  singleChoice,
  takeTest,
  STORING_APP,
  test,
  textBlock,
} from './support'
import { button, openTab } from './support/controls'
import { scheduleLiveClass } from './support/live'
import { openItem, press } from './support/student'

const NAME = 'Maria Fernanda de Albuquerque Wolfeschlegelsteinhausen'
const CLASS = 'Adding and subtracting fractions with different denominators'
const TEST = 'End-of-term check on equivalent fractions and mixed numbers'

const questions = () => [
  singleChoice('What is 1/4 + 2/4?', ['3/8', '3/4'], 1),
  multiChoice('Which equal a half?', ['2/4', '3/6', 'Two thirds of a whole cake'], [0, 1]),
  essay('Why do we need a common denominator?', [{ term: 'size', weight: 1 }]),
]

test('every screen of a student is accessible, quiet and fits a small phone', async ({
  browser,
  watch,
  server,
  school,
}) => {
  test.setTimeout(600_000)
  const context = watch(await browser.newContext(STORING_APP))
  const page = await context.newPage()
  const { teacher } = school
  const student = await school.addUser('student', NAME)
  const group = await school.addGroup('6B', [teacher], [student])
  const groupIds = [group.id]
  const practice = singleChoice('Which fraction equals 3/4?', ['4/5', '6/8'], 1)
  await school.publishClass({
    groupIds,
    title: CLASS,
    questions: [practice],
    blocks: [
      videoBlock(await upload(server.url, teacher, await makeVideo({ seconds: 2 }))),
      textBlock('<h2>The rule</h2><p>Multiply the top and the bottom alike.</p>'),
      questionBlock(practice),
      fileBlock(await upload(server.url, teacher, noise(2000), AS_PDF)),
    ],
  })
  await school.publishTest({ groupIds, title: TEST, questions: questions(), timeLimitMin: 30 })
  const missed = await school.publishTest({ groupIds, title: 'Decimals check' })
  await teacher.patch(`/tests/${missed.id}`, { dueAt: new Date(Date.now() - 60_000).toISOString() })
  // More than Home lists as done.
  for (let week = 1; week <= 12; week++) {
    await takeTest(student, await school.publishTest({ groupIds, title: `Week ${week}` }), [
      [week % 2],
    ])
  }
  const extra = await school.publishClass({ title: 'Fractions on a line', groupIds: [] })
  await teacher.post('/assignments/remedial', {
    itemType: 'class',
    itemId: extra.id,
    studentIds: [student.id],
  })
  await scheduleLiveClass({ ...school, group }, 5 * 60_000)

  const tour = new ScreenTour()
  async function see(sign: string | RegExp | Locator, refusals: number[] = []) {
    const shown = typeof sign === 'string' || sign instanceof RegExp ? page.getByText(sign) : sign
    await expect(shown.filter({ visible: true }).first()).toBeVisible()
    await tour.check(page, { refusals })
  }

  await test.step('signing in', async () => {
    await page.goto('/')
    await see('Send code')
    await signIn(page, server, { email: 'stranger@example.org' })
    await see('Your account is not linked to a school yet.')
    await page.reload()
    const code = await requestCode(page, server, student.email)
    const field = page.getByLabel('Code', { exact: true })
    await field.fill(code === '000000' ? '111111' : '000000')
    await press(page, 'Sign in')
    await see(page.getByRole('alert'), [401])
    await field.fill(code)
    await press(page, 'Sign in')
  })

  await test.step('Home, the inbox and a live class', async () => {
    await see(CLASS)
    await openItem(page, 'Notifications')
    await see(page.getByRole('heading', { name: 'Notifications' }))
    await press(page, 'Go back')
    await press(page, 'Join Ratios')
    await see(/^Waiting for .* to start/)
    await openTab(page, 'People')
    await see(`${NAME} (you)`)
    await press(page, 'Go back')
    await openItem(page, 'Done')
    await press(page, 'Show older work')
    await see(/^Week 1$/)
    await page.goto('/app/home')
  })

  await test.step('tests', async () => {
    await openItem(page, 'Decimals check')
    await see('can no longer be started', [410])
    await press(page, 'Go back')
    await openItem(page, TEST)
    await see('You have 30 minutes')
    await press(page, 'Start test')
    await page.getByRole('radio', { name: '3/4' }).click()
    await press(page, 'Next')
    await see('Which equal a half?')
    await press(page, 'All questions')
    await see(page.getByRole('dialog'))
    await openItem(page, 'Question 3')
    await see(page.getByRole('textbox', { name: 'Your answer' }))
    await press(page, 'Submit')
    await see('2 questions have no answer.')
    await press(page, 'Submit answers')
    await see('Score 33.3%')
    await press(page, 'Close')
  })

  await test.step('results', async () => {
    await openTab(page, 'Results')
    await see('Your average is')
    await press(page, 'Export PDF')
    await see(page.locator('canvas'))
    await page.goto(`/app/results/student/${student.id}/topic?topic=fractions`)
    await see('Week 12')
    await page.goto('/app/recovered')
    await see('They count in no result')
    await page.goto('/app/home')
  })

  await test.step('a class, offline', async () => {
    await expect(page.getByRole('status').getByText('Ready for offline')).toBeVisible()
    await openTab(page, 'Profile')
    await see(/^Ready$/)
    await openTab(page, 'Home')
    await context.setOffline(true)
    await see('Offline. Your work is saved on this phone.')
    await openItem(page, CLASS)
    await see(page.getByRole('button', { name: 'Play video' }))
    await press(page, 'Next')
    await see('Multiply the top')
    await press(page, 'Next')
    await page.getByRole('radio', { name: '4/5' }).click()
    await see('Not quite.')
    await press(page, 'Next')
    await see('Open file')
    await press(page, 'Finish')
    await see('Still to do')
    await press(page, 'Close')
    await press(page, 'Join Ratios')
    await see('You are offline.')
    await press(page, 'Go back')
    await openTab(page, 'Offline')
    await see('waiting to send')
    await context.setOffline(false)
  })

  await test.step('a shared phone', async () => {
    await page.goto('/app/sign-in')
    await see('Not now')
    await press(page, 'Not now')
    await openTab(page, 'Profile')
    await openItem(page, 'Switch account')
    await see('Choose a PIN')
    await page.getByLabel('New PIN').fill('1111')
    await page.getByLabel('Repeat the PIN').fill('1111')
    await see('Who are you?')
    await openItem(page, NAME)
    await see('Enter your PIN.')
    await press(page, 'Back')
    await openItem(page, 'Add an account')
    await signIn(page, server, school.student)
    await see('Other people use this device.')
    await page.getByLabel('New PIN').fill('2222')
    await page.getByLabel('Repeat the PIN').fill('2222')
    await openTab(page, 'Home')
    await see('Nothing pending.')
  })

  await tour.expectComplete('student')
  await context.close()
})

test('a whole test is taken with the keyboard alone', async ({ school, pageFor }) => {
  await school.publishTest({ questions: questions() })
  const page = await pageFor(school.student)
  const holdsFocus = (target: Locator) =>
    target.evaluate((element) => element.contains(document.activeElement))

  async function tabTo(target: Locator) {
    await expect(target).toBeVisible()
    for (let presses = 0; presses < 30 && !(await holdsFocus(target)); presses++) {
      await page.keyboard.press('Tab')
    }
    await expect(target).toBeFocused()
  }
  async function use(target: Locator, key = 'Enter') {
    await tabTo(target)
    await page.keyboard.press(key)
  }

  await use(button(page, /^Fractions check/))
  await use(button(page, 'Start test'))
  await use(page.getByRole('radio', { name: '3/4' }), 'Space')
  await use(button(page, 'Next'))
  await expect(page.locator(':focus')).toHaveText('Question 2 of 3')
  await use(page.getByRole('checkbox', { name: '2/4' }), 'Space')
  await use(page.getByRole('checkbox', { name: '3/6' }), 'Space')

  await use(button(page, 'All questions'))
  const sheet = page.getByRole('dialog')
  await expect(sheet).toBeVisible()
  for (const key of [...Array(7).fill('Tab'), ...Array(7).fill('Shift+Tab')]) {
    await page.keyboard.press(key)
    expect(await holdsFocus(sheet)).toBe(true)
  }
  await page.keyboard.press('Escape')
  await expect(button(page, 'All questions')).toBeFocused()

  await use(button(page, 'Next'))
  await tabTo(page.getByRole('textbox', { name: 'Your answer' }))
  await page.keyboard.type('The parts must be one size.')
  await use(button(page, 'Submit'))
  await use(button(page, 'Submit answers'))
  await expect(page.getByText('Score 100.0%', { exact: true })).toBeVisible()
})

test('text follows the font size set in the browser', async ({ page, server, school }) => {
  await school.publishClass({ title: CLASS })
  const devTools = await page.context().newCDPSession(page)
  await devTools.send('Page.setFontSizes', { fontSizes: { standard: 32 } })
  await signIn(page, server, school.student)
  await expect(page.getByText(CLASS)).toHaveCSS('font-size', '28px')
  await new ScreenTour().check(page)
  await openItem(page, CLASS)
  await expect(page.getByText('Add the numerators')).toHaveCSS('font-size', '32px')
  await new ScreenTour().check(page)
})
