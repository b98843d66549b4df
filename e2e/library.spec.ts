import {
  createSampleSchool,
  expect,
  expectAccessible,
  questionBlock,
  singleChoice,
  test,
  textBlock,
} from './support'
import { addPart } from './support/staff'

test('Acceptance 7: copying from the Library', async ({ school, pageFor }) => {
  const colleague = await school.addUser('teacher', 'Tomás Ruiz')
  const original = await school.publishClass(
    { title: 'Équations', visibility: 'shared', groupIds: [] },
    colleague,
  )
  await school.publishTest(
    { title: 'Volcanoes', subject: 'Geography', visibility: 'shared', groupIds: [] },
    colleague,
  )
  const page = await pageFor(school.teacher)

  await page.getByRole('tab', { name: 'Library' }).click()
  await page.getByLabel('Subject').selectOption('Geography')
  await expect(page.getByText('Volcanoes')).toBeVisible()
  await expect(page.getByText('Équations')).toBeHidden()
  await page.getByLabel('Subject').selectOption('Any')
  await page.getByLabel('Search the Library').fill('EQUA')
  await expect(page.getByText('Volcanoes')).toBeHidden()
  await expectAccessible(page)
  await page.getByRole('button', { name: /Équations.*by Tomás Ruiz/ }).click()
  await page.getByRole('button', { name: 'Preview' }).click()
  await expect(page.getByText('Add the numerators')).toBeVisible()
  await expectAccessible(page)

  await page.getByRole('button', { name: 'Copy to my classes' }).click()
  await page.getByRole('textbox', { name: 'Title' }).fill('Equations for 6A')
  await expect(page.getByRole('radio', { name: 'Private' })).toBeChecked()
  await page.getByRole('button', { name: 'Save draft' }).click()
  await expect(page.getByText('Saved.', { exact: true })).toBeVisible()

  expect(await school.teacher.get('/classes')).toMatchObject({
    items: [{ title: 'Equations for 6A', visibility: 'private', status: 'draft' }],
  })
  expect(await colleague.get(`/classes/${original.id}`)).toEqual(original)
})

test('Acceptance 11: network isolation', async ({ school, server, pageFor }) => {
  const other = await createSampleSchool(server, { network: 'Lakeside' })
  await school.publishClass({ title: 'Fractions at Riverside', visibility: 'shared' })
  const theirs = await other.publishClass({ title: 'Fractions at Lakeside', visibility: 'shared' })
  const page = await pageFor(await school.addUser('teacher', 'Tomás Ruiz'))

  await page.getByRole('tab', { name: 'Library' }).click()
  await page.getByLabel('Search the Library').fill('fractions')
  await expect(page.getByRole('button', { name: /^Fractions at/ })).toHaveText([/Riverside/])
  await page.getByLabel('Search the Library').fill('lakeside')
  await expect(page.getByText('Nothing matches.')).toBeVisible()

  await page.goto(`${server.url}/app/shared/class/${theirs.id}`)
  await expect(page.getByText('There is no such class.')).toBeVisible()
})

test('script in a text block, a title or a name stays text', async ({ school, pageFor }) => {
  const script = '<img src=x onerror="window.ran=1"><script>window.ran=1</script>'
  const author = await school.addUser('teacher', 'Eve')
  await school.admin.patch(`/users/${author.id}`, { displayName: `Eve ${script}` })
  const question = singleChoice(`Prompt ${script}`, [`Option ${script}`, 'No'], 0)
  const blocks = [
    textBlock('<p onclick="window.ran=1">Sent as HTML</p><script>window.ran=1</script>'),
    questionBlock(question),
  ]
  await school.publishClass(
    { title: `Title ${script}`, blocks, questions: [question], visibility: 'shared', groupIds: [] },
    author,
  )
  const page = await pageFor(school.teacher)

  await page.getByRole('tab', { name: 'Library' }).click()
  await expect(page.getByText(`by Eve ${script}`)).toBeVisible()
  await page.getByText(`Title ${script}`).click()
  await page.getByRole('button', { name: 'Copy to my classes' }).click()
  await addPart(page, 'Add text')
  await page.getByRole('textbox', { name: 'Text', exact: true }).fill(`Typed ${script}`)
  await page.getByRole('button', { name: 'Save draft' }).click()
  await expect(page.getByText('Saved.', { exact: true })).toBeVisible()
  await page.reload()
  await page.getByRole('button', { name: 'Preview' }).click()

  const preview = page.getByRole('dialog')
  await expect(preview.getByText('Sent as HTML', { exact: true })).toBeVisible()
  for (const lead of ['Title', 'Prompt', 'Option', 'Typed']) {
    await expect(preview.getByText(`${lead} ${script}`)).toBeVisible()
  }
  await expect(page.locator('img[src="x"]')).toHaveCount(0)
  expect(await page.evaluate(() => 'ran' in window)).toBe(false)
})
