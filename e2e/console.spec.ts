import { readFile } from 'node:fs/promises'
import type { Page } from '@playwright/test'
import { expect, expectAccessible, LAPTOP, SMALL_PHONE, takeTest, test } from './support'
import { openTab } from './support/controls'
import { chooseFile, field } from './support/staff'
import { openItem, press } from './support/student'

const dialog = (page: Page) => page.getByRole('dialog').last()
const row = (page: Page, name: string) => page.getByRole('button', { name: new RegExp(`^${name}`) })
const refusal = (page: Page, text: string) => page.getByRole('alert').filter({ hasText: text })

test.slow()

async function deleteWith(page: Page, button: string) {
  await press(page, button)
  await press(page, 'Delete')
}

test('an empty network is built by hand: a school, a group, a student and their code', async ({
  server,
  pageFor,
  page: phone,
}) => {
  await server.cli('init', '--network', 'Riverside', '--admin', 'head@riverside.org')
  const page = await pageFor({ email: 'head@riverside.org' }, { viewport: SMALL_PHONE })
  await expect(page.getByText('Bring in your schools and people')).toBeVisible()
  await expectAccessible(page)
  await page.getByRole('button', { name: /add a school/i }).click()
  await field(page, 'Name').fill('Hillside')
  await press(page, 'Save')
  await expect(page.getByText('Bring in your schools and people')).toBeHidden()

  await press(page, 'Add person')
  await field(page, 'E-mail').fill('joao@')
  await press(page, 'Save')
  await expect(field(page, 'Name')).toHaveAttribute('aria-invalid', 'true')
  await expect(page.getByText('Enter an e-mail address')).toBeVisible()
  await expectAccessible(page)
  await field(page, 'Name').fill('João Conceição')
  await field(page, 'E-mail').fill('Joao@Riverside.org')
  await press(page, 'Save')
  await press(page, 'Issue a one-time code')
  const code = await dialog(page)
    .getByText(/^\d{6}$/)
    .innerText()
  await expectAccessible(page)
  await press(page, 'Close')
  await expect(page.getByText(/^Issued by .* today/)).toBeVisible()
  await expectAccessible(page)
  await press(page, 'Go back')

  await openTab(page, 'Groups')
  await press(page, 'Add group')
  await field(page, 'Name').fill('6A')
  await field(page, 'Grade level').fill('Grade 6')
  await press(page, 'Save')
  await press(page, 'Enrol people')
  await page.getByRole('checkbox', { name: /João/ }).click()
  await expect(page.getByRole('checkbox', { name: /João/ })).toBeChecked()
  await expectAccessible(page)
  await press(page, 'Done')
  await expect(
    page.getByText('Grade 6 · 1 student · No teacher yet', { exact: true }),
  ).toBeVisible()
  await expect(row(page, 'João')).toBeVisible()
  await expectAccessible(page)

  await phone.goto(server.url)
  await field(phone, 'E-mail address').fill('joao@riverside.org')
  await press(phone, 'I already have a code')
  await field(phone, 'Code').fill(code)
  await press(phone, 'Sign in')
  await expect(phone.getByText('Nothing pending.')).toBeVisible()
})

test('deleting takes no results, and never the last administrator', async ({ school, pageFor }) => {
  await takeTest(school.student, await school.publishTest(), [[1]])
  const page = await pageFor(school.admin, { viewport: LAPTOP })
  await expect(row(page, 'Amara Okafor')).toBeVisible()
  await openItem(page, 'Amara Okafor')
  await deleteWith(page, 'Delete person')
  await expect(refusal(page, 'Deactivate them instead')).toBeVisible()
  await press(page, 'Deactivate person')
  await press(page, 'Deactivate')
  await expect(page.getByRole('button', { name: 'Reactivate person' })).toBeVisible()
  await press(page, 'Go back')
  await expect(row(page, 'Amara Okafor')).toContainText('Deactivated')

  await openItem(page, 'Ben Carter')
  await deleteWith(page, 'Delete person')
  await expect(row(page, 'Amara Okafor')).toBeVisible()
  await expect(row(page, 'Ben Carter')).toBeHidden()

  await page.getByRole('button', { name: school.admin.email }).click()
  await deleteWith(page, 'Delete person')
  await expect(refusal(page, 'last administrator')).toBeVisible()
  await press(page, 'Go back')

  await openTab(page, 'Groups')
  await openItem(page, '6A')
  await deleteWith(page, 'Delete group')
  await expect(refusal(page, 'their results are kept')).toBeVisible()
  await deleteWith(page, 'Delete anyway')
  await expect(page.getByText('No groups here yet')).toBeVisible()
  expect(await school.admin.get('/attempts')).toMatchObject({ items: [{ totalPercent: 100 }] })

  await openTab(page, 'Schools')
  await press(page, 'Riverside School')
  await deleteWith(page, 'Delete school')
  await expect(refusal(page, 'still has users or groups')).toBeVisible()
})

test('a long roster is previewed, imported, searched, paged and exported', async ({
  school,
  pageFor,
}) => {
  const rows = Array.from(
    { length: 3000 },
    (_, n) => `p${n}@x.org;Pupil ${String(n).padStart(4, '0')};;North;`,
  )
  rows[1500] = 'zoe@x.org;Zoë Müller;teacher;North;7B'
  rows[2000] = 'sam@x.org;Sam;janitor;North;'
  const fromExcel = Buffer.from(
    ['Mail;Full name;Role;School;Class', ...rows].join('\r\n'),
    'latin1',
  )
  const page = await pageFor(school.admin)
  await press(page, 'Import roster')
  await expect(page.getByRole('button', { name: 'Choose a file' })).toBeVisible()
  await chooseFile(page, 'Choose a file', 'notes.csv', Buffer.from('Name\nAda'))
  await expect(refusal(page, 'e-mail')).toBeVisible()

  await chooseFile(page, 'Choose another file', 'term.csv', fromExcel)
  await expect(page.getByText('2999 rows left out')).toBeVisible()
  await page.getByLabel('Role for new people with none').selectOption('student')
  await expect(page.getByText('Row 2002 · Role')).toBeVisible()
  await expect(page.getByText('"janitor": This is not a role.')).toBeVisible()
  await expect(page.getByText(/^Zoë Müller, Pupil 0000/)).toBeVisible()
  await expectAccessible(page)
  expect(await school.admin.get('/users?q=zoe')).toMatchObject({ items: [] })
  await press(page, 'Import 2999 people')
  await press(page, 'Done')

  const drawn = page.getByRole('button', { name: /^Pupil/ })
  await drawn.first().hover()
  await expect(async () => {
    await page.mouse.wheel(0, 3000)
    expect(await drawn.last().innerText()).toMatch(/Pupil 0[2-9]\d\d/)
  }).toPass({ intervals: [100] })
  expect(await drawn.count()).toBeLessThan(150)
  await page.getByRole('searchbox', { name: 'Search by name, e-mail or number' }).fill('zoe muller')
  await expect(row(page, 'Zoë Müller')).toBeVisible()
  await expect(drawn).toHaveCount(0)

  const downloading = page.waitForEvent('download')
  await press(page, 'Export roster')
  const exported = await readFile(await (await downloading).path())
  expect(exported.toString()).toMatch(/^\ufeff.*Zoë Müller/s)
  await press(page, 'Import roster')
  await chooseFile(page, 'Choose a file', 'roster.csv', exported)
  await expect(page.getByRole('button', { name: 'Nothing to change' })).toBeDisabled()
})
