import { makeVideo } from '../server/src/testing/media'
import { expect, LAPTOP, test } from './support'
import { addPart, chooseFile, field, giveScore } from './support/staff'
import { openItem, press, submitTest } from './support/student'

const ROSTER = `E-mail,Name,Role,School,Groups,Grade level
grace@riverside.org,Grace Mensah,teacher,Hillside,6A,
joao@riverside.org,João Conceição,student,Hillside,6A,6
`
const ESSAY = 'Two quarters cover the same part as one half.'

test.use({ serverOptions: {} })

test('from an empty network to a reviewed essay, through the screens alone', async ({
  server,
  pageFor,
}) => {
  test.slow()
  await server.cli('init', '--network', 'Riverside', '--admin', 'head@riverside.org')

  await test.step('the administrator imports the roster', async () => {
    const admin = await pageFor({ email: 'head@riverside.org' }, { viewport: LAPTOP })
    await press(admin, 'Import roster')
    await chooseFile(admin, 'Choose a file', 'roster.csv', Buffer.from(ROSTER))
    await press(admin, 'Import 2 people')
    await press(admin, 'Done')
    await expect(admin.getByRole('button', { name: /^João Conceição.*Hillside/ })).toBeVisible()
  })

  const teacher = await pageFor({ email: 'grace@riverside.org' }, { viewport: LAPTOP })
  async function publish() {
    await teacher.getByRole('checkbox', { name: '6A' }).click()
    await press(teacher, 'Publish')
    await expect(teacher.getByRole('button', { name: 'Save changes' })).toBeVisible()
    await press(teacher, 'Go back')
  }

  await test.step('the teacher publishes a class with a video, and a test', async () => {
    await press(teacher, 'Create class')
    await field(teacher, 'Title').fill('Halves and quarters')
    await addPart(teacher, 'Add video')
    await chooseFile(teacher, 'Choose a video', 'Halves.mp4', await makeVideo(), 'video/mp4')
    await expect(teacher.getByText(/Uploaded · Students download/)).toBeVisible({ timeout: 60_000 })
    await publish()

    await press(teacher, 'Create test')
    await field(teacher, 'Title').fill('Fractions in words')
    await addPart(teacher, 'Add essay')
    await field(teacher, 'Question').fill('Why is 2/4 the same as 1/2?')
    await field(teacher, 'Points').fill('4')
    await field(teacher, 'Topic').fill('Fractions')
    await field(teacher, 'Model answer').fill('Both name the same amount.')
    await publish()
  })

  const student = await pageFor({ email: 'joao@riverside.org' })
  await test.step('the student watches the class and takes the test', async () => {
    await openItem(student, 'Halves and quarters')
    await press(student, 'Play video')
    await expect(student.getByText('Completed.')).toBeVisible()
    await press(student, 'Finish')
    await press(student, 'Close')

    await openItem(student, 'Fractions in words')
    await press(student, 'Start test')
    await field(student, 'Your answer').fill(ESSAY)
    await submitTest(student)
    await expect(student.getByText('Awaiting review').filter({ visible: true })).toBeVisible()
  })

  await test.step('the teacher reviews the essay, and the student sees the score', async () => {
    await teacher.reload()
    await teacher.getByRole('region', { name: 'Needs review' }).getByText('João Conceição').click()
    await expect(teacher.getByText(ESSAY)).toBeVisible()
    await expect(teacher.getByText('Both name the same amount.')).toBeVisible()
    await giveScore(teacher, 3)
    await expect(teacher.getByText('3 of 4 points').filter({ visible: true })).toBeVisible()

    await student.reload()
    await expect(student.getByText('Score 75.0%')).toBeVisible()
  })
})
