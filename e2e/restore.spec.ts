import { rm } from 'node:fs/promises'
import { expect, expectAccessible, singleChoice, STORING_APP, test } from './support'
import { openItem, press, submitTest } from './support/student'

test.use({ serverOptions: {} })

test('work handed in after a backup comes back once the restored server is reached', async ({
  server,
  school,
  pageFor,
}) => {
  const publish = (title: string) =>
    school.publishTest({
      title,
      questions: [singleChoice('What is 1/4 + 2/4?', ['3/8', '3/4'], 1)],
    })
  const { id } = await publish('Fractions check')
  await server.cli('backup', 'backup')
  await publish('Surprise quiz')

  const page = await pageFor(school.student, STORING_APP)
  for (const title of ['Fractions check', 'Surprise quiz']) {
    await openItem(page, title)
    await press(page, 'Start test')
    await page.getByRole('radio', { name: '3/4' }).click()
    await submitTest(page)
    await expect(page.getByText('Score 100.0%', { exact: true })).toBeVisible()
    await press(page, 'Close')
  }
  const attempts = async () => (await school.teacher.get(`/attempts?testId=${id}`)).items
  const before = await attempts()

  await server.stop()
  await rm(server.dataDir, { recursive: true })
  expect(await server.cli('restore', 'backup')).toContain('comes back by itself')
  await server.start()
  await page.reload()
  await expect.poll(attempts).toEqual(before)
  await expect
    .poll(() => server.cli('restore', '--status'))
    .toContain('pieces of work back: 1; kept aside: 1; devices: 1')
  // The backup lacks her sign-in, and the work came back without it.
  await expect(page.getByText(/^Sign in again/)).toBeVisible()

  const teacher = await pageFor(school.teacher)
  await press(teacher, /^Recovered work/)
  await press(teacher, /Surprise quiz/)
  await expect(teacher.getByRole('dialog')).toContainText(/What is 1\/4 \+ 2\/4\?\s*3\/4/)
  await expectAccessible(teacher)
})
