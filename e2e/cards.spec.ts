import { execFileSync } from 'node:child_process'
import { toXlsx } from '../server/src/platform/sheets/write'
import { expect, LAPTOP, test } from './support'
import { addPart, chooseFile, field } from './support/staff'
import { openItem, press, submitTest } from './support/student'

const ROSTER = [
  ['Admission no.', 'Name', 'Class', 'School', 'Role', 'E-mail'],
  [null, 'Grace Mensah', '6A', 'Hillside', 'Teacher', 'grace@riverside.org'],
  ...Array.from({ length: 30 }, (_, n) => [2001 + n, `Pupil ${n + 1}`, '6A', 'Hillside', 'Pupil']),
]
const CARD_CODE = /\w{4}(?:-\w{4}){3}/g

test.use({ serverOptions: { env: { LOG_LEVEL: 'debug' } } })

test('with no mail server, 30 pupils with no addresses go from a spreadsheet to a marked test', async ({
  server,
  pageFor,
  page: pupil,
}) => {
  test.slow()
  await server.cli('init', '--network', 'Riverside', '--admin', 'head@riverside.org')
  const admin = await pageFor({ email: 'head@riverside.org' }, { viewport: LAPTOP })
  await press(admin, 'Import roster')
  await chooseFile(admin, 'Choose a file', 'Class 6A.xlsx', await toXlsx(ROSTER))
  await press(admin, 'Import 31 people')
  await expect(admin.getByText('their teacher prints sign-in cards')).toBeVisible()

  const teacher = await pageFor({ email: 'grace@riverside.org' }, { viewport: LAPTOP })
  await press(teacher, 'Create test')
  await field(teacher, 'Title').fill('Halves')
  await addPart(teacher, 'Add single choice')
  await field(teacher, 'Question').fill('Which is one half?')
  await field(teacher, 'Option A').fill('2/4')
  await field(teacher, 'Option B').fill('2/3')
  await teacher.getByRole('radio', { name: 'Option A is correct' }).click()
  await field(teacher, 'Topic').fill('Fractions')
  await teacher.getByRole('checkbox', { name: '6A' }).click()
  await press(teacher, 'Publish')
  await expect(teacher.getByRole('button', { name: 'Save changes' })).toBeVisible()
  await press(teacher, 'Go back')

  await press(teacher, /^Sign-in cards/)
  await press(teacher, 'Print cards')
  const download = teacher.waitForEvent('download')
  await press(teacher, 'Download')
  const sheet = await (await download).path()
  const codes = execFileSync('pdftotext', ['-raw', sheet, '-']).toString().match(CARD_CODE)
  expect(new Set(codes).size).toBe(30)
  await press(teacher, 'Done')

  // The first pupil loses their card, and the second signs in with theirs.
  await press(teacher, /^Replace the card of Pupil 1$/)
  await expect(teacher.getByText('The old card stops working')).toBeVisible()
  await press(teacher, 'Replace and print')
  const replacement = await teacher
    .getByText(/^\w{4}(-\w{4}){3}$/)
    .first()
    .innerText()

  async function enterCard(code) {
    await field(pupil, 'Card code').fill(code)
    await press(pupil, 'Sign in')
  }
  await pupil.goto(server.url)
  await press(pupil, 'I have a card')
  await enterCard(codes[0])
  await expect(pupil.getByText('the card was replaced')).toBeVisible()
  await enterCard(codes[1].toLowerCase())
  await expect(pupil.getByRole('heading', { name: 'Pupil 2', exact: true })).toBeVisible()
  await openItem(pupil, 'Halves')
  await press(pupil, 'Start test')
  await pupil.getByRole('radio', { name: /2\/4/ }).click()
  await submitTest(pupil)
  await expect(pupil.getByText('Score 100.0%', { exact: true })).toBeVisible()

  for (const [place, code] of [[0, replacement], ...[...codes.entries()].slice(2)]) {
    const reply = await pupil.request.post('/auth/card', { data: { code } })
    expect((await reply.json()).user.displayName).toBe(`Pupil ${place + 1}`)
  }
  const log = server.output.join('\n')
  expect(log).toContain('/auth/card')
  expect([...codes, replacement].filter((code) => log.includes(code))).toEqual([])
})
