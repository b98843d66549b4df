import {
  DEMO,
  expect,
  expectAccessible,
  LAPTOP,
  requestCode,
  signIn,
  SMALL_PHONE,
  test,
} from './support'

test('a wrong code is refused in place, and the right one then signs in', async ({
  page,
  server,
  school,
}) => {
  await page.setViewportSize(SMALL_PHONE)
  await page.goto('/')
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible()
  await expect(page.getByText('sample data')).toBeHidden()
  await expectAccessible(page)

  const code = await requestCode(page, server, school.student.email)
  await page.getByLabel('Code', { exact: true }).fill(code === '000000' ? '111111' : '000000')
  await page.getByRole('button', { name: 'Sign in' }).click()
  await expect(page.getByRole('alert')).toContainText('code')
  await expectAccessible(page)

  await page.getByLabel('Code', { exact: true }).fill(code)
  await page.getByRole('button', { name: 'Sign in' }).click()
  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible()
})

test('an address with no membership is told so', async ({ page, server }) => {
  await signIn(page, server, { email: 'stranger@example.org' })
  await expect(page.getByText('Your account is not linked to a school yet.')).toBeVisible()
  await expectAccessible(page)
})

test('a request that hangs can be tried again after 15 seconds', async ({ page }) => {
  await page.clock.install()
  await page.goto('/')
  await page.route('**/auth/request-code', () => undefined, { times: 1 })
  await page.getByLabel('E-mail address').fill('amara@example.org')
  await page.getByRole('button', { name: 'Send code' }).click()
  await expect(page.getByRole('button', { name: 'Send code' })).toHaveAttribute('aria-busy', 'true')

  await page.clock.fastForward(15_000)
  await page.getByRole('button', { name: 'Try again' }).click()
  await expect(page.getByRole('heading', { name: 'Look where the server runs' })).toBeVisible()
})

test('screens have addresses under /app, which survive sign-in, reload and Back', async ({
  page,
  server,
  school,
}) => {
  const lesson = await school.publishClass()
  const title = page.getByRole('heading', { name: lesson.title })
  await page.goto(`/app/play/${lesson.id}`)
  await signIn(page, server, school.student)
  await expect(title).toBeVisible()
  await page.reload()
  await expect(title).toBeVisible()

  await page.getByRole('button', { name: 'Go back' }).click()
  await expect(page).toHaveURL('/app/home')
  await page.getByRole('tab', { name: 'Profile' }).click()
  await expect(page).toHaveURL('/app/profile')
  await page.goBack()
  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible()
})

test("another role's address opens one's own first tab", async ({ pageFor, school }) => {
  const page = await pageFor(school.student)
  await page.goto('/app/console')
  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible()
})

test('signing out in one tab signs out the others', async ({ pageFor, school }) => {
  const page = await pageFor(school.teacher, { viewport: LAPTOP })
  const other = await page.context().newPage()
  await other.goto('/app/profile')
  await expect(other.getByText(school.teacher.email)).toBeVisible()
  await expectAccessible(other)

  await other.getByRole('button', { name: 'Sign out' }).click()
  await expectAccessible(other)
  await other.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click()
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible()
})

test.describe('the demo', () => {
  test.use({ serverOptions: DEMO })

  test('signs in with one tap, and says that its data is a sample', async ({ page }) => {
    await page.goto('/')
    await expect(page.getByText('Demo · sample data')).toBeVisible()
    await expectAccessible(page)
    await page
      .getByRole('button', { name: /^Student: / })
      .first()
      .click()
    await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible()
    await expect(page.getByText('Sample data', { exact: true })).toBeVisible()
  })
})
