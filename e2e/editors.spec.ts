import type { Class, ItemSummary, Page as List, School, Test } from '@hybrid-school/core'
import type { Page } from '@playwright/test'
import {
  type ApiUser,
  expect,
  expectAccessible,
  LAPTOP,
  PHONE,
  singleChoice,
  takeTest,
  STORING_APP,
  test,
  textBlock,
} from './support'
import { addPart, field } from './support/staff'
import { press } from './support/student'

const toast = (page: Page, text: string) => page.getByRole('alert').filter({ hasText: text })

async function onlyItem<Item>(teacher: ApiUser, path: string) {
  const { items } = await teacher.get<List<ItemSummary>>(path)
  expect(items).toHaveLength(1)
  return teacher.get<Item>(`${path}/${items[0]?.id}`)
}

async function pressAt(page: Page, byTouch: boolean, x: number, y: number) {
  if (!byTouch) {
    await page.mouse.move(x, y)
    await page.mouse.down()
    return {
      moveTo: (y: number) => page.mouse.move(x, y, { steps: 5 }),
      release: () => page.mouse.up(),
    }
  }
  const input = await page.context().newCDPSession(page)
  await input.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y }] })
  return {
    moveTo: (y: number) =>
      input.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [{ x, y }] }),
    release: () => input.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] }),
  }
}

test('Acceptance 1: empty start', async ({ school, pageFor }) => {
  const page = await pageFor(school.teacher)

  await expect(page.getByText('No classes yet')).toBeVisible()
  await expect(page.getByText('No tests yet')).toBeVisible()
  await expectAccessible(page)

  await page.getByRole('button', { name: 'Create class' }).click()
  await expect(page.getByRole('textbox', { name: 'Title' })).toBeEmpty()
  await expectAccessible(page)
})

test('a class built in the editor reaches its group', async ({ school, pageFor }) => {
  const page = await pageFor(school.teacher)
  await press(page, 'Create class')
  await field(page, 'Title').fill('Halves and quarters')
  await field(page, 'Subject').fill('Maths')
  await press(page, 'Use Grade 6')
  await field(page, 'Add a topic').fill('Fractions')
  await addPart(page, 'Add text')
  await field(page, 'Text').pressSequentially('Two quarters make a half.')
  await addPart(page, 'Add question')
  await field(page, 'Question').fill('What is 2/4?')
  await field(page, 'Option A').fill('A third')
  await field(page, 'Option B').fill('A half')
  await page.getByRole('radio', { name: 'Option B is correct' }).click()
  await page.getByRole('checkbox', { name: '6A' }).click()
  await expectAccessible(page)

  await press(page, 'Preview')
  await page.getByRole('dialog').getByRole('radio', { name: 'A half' }).click()
  await expect(page.getByText("That's right.")).toBeVisible()
  await press(page, 'Close')
  await press(page, 'Publish')
  await expect(toast(page, 'Published.')).toBeVisible()

  expect(await onlyItem<Class>(school.student, '/classes')).toMatchObject({
    title: 'Halves and quarters',
    gradeLevel: 'Grade 6',
    topics: ['Fractions'],
    blocks: [{ html: '<p>Two quarters make a half.</p>' }, { type: 'question' }],
    questions: [{ options: ['A third', 'A half'], correct: [1] }],
  })
  await press(page, 'Go back')
  await expect(
    page.getByRole('button', { name: /Halves and quarters.*1 group.*Published/ }),
  ).toBeVisible()
})

test('groups of one name are told apart by their school', async ({ school, pageFor }) => {
  const hillside = await school.admin.post<School>('/schools', { name: 'Hillside' })
  const namesake = await school.addGroup('6A', [school.teacher], [], hillside.id)
  await school.publishClass({ groupIds: [] })
  const page = await pageFor(school.teacher)
  await press(page, /^Adding fractions/)
  await expect(page.getByRole('checkbox', { name: '6A · Riverside School' })).toBeVisible()
  await page.getByRole('checkbox', { name: '6A · Hillside' }).click()
  await press(page, 'Save changes')
  await expect(toast(page, 'Saved.')).toBeVisible()
  expect((await onlyItem<Class>(school.teacher, '/classes')).groupIds).toEqual([namesake.id])

  await page.goto('/app/schedule-live-class')
  await expect(page.getByRole('combobox', { name: 'Group' })).toContainText('6A · Hillside')
})

test('the test editor names problems beside their fields, and takes decimal commas', async ({
  school,
  pageFor,
}) => {
  const page = await pageFor(school.teacher, { timezoneId: 'America/Sao_Paulo' })
  await press(page, 'Create test')
  await addPart(page, 'Add essay')
  await field(page, 'Points').fill('lots')
  await page.getByLabel('Due date', { exact: true }).pressSequentially('0301')
  await field(page, 'Time limit (minutes)').fill('7,5')
  await press(page, 'Publish')
  await expect(field(page, 'Title')).toHaveAttribute('aria-invalid', 'true')
  await expect(field(page, 'Question')).toHaveAttribute('aria-invalid', 'true')
  await expect(page.getByText('Enter a number from 0.01 to 1000.')).toBeVisible()
  await expect(page.getByText('Enter a whole number.')).toBeVisible()
  await expect(page.getByText('Give both a date and a time')).toBeVisible()

  await field(page, 'Title').fill('Plants')
  await field(page, 'Question').fill('How do plants feed?')
  await expect(field(page, 'Question')).toHaveAttribute('aria-invalid', 'false')
  await field(page, 'Points').fill('2,5')
  await field(page, 'Topic').fill('Photosynthesis')
  await press(page, 'Add keyword')
  await field(page, 'Keyword 1').fill('light')
  await field(page, 'Weight 1').fill('0,75')
  await field(page, 'Model answer').fill('They make sugar with light.')
  await field(page, 'Time limit (minutes)').fill('20')
  await page.getByLabel('Due date', { exact: true }).fill('2099-03-01T09:30')
  await page.getByRole('checkbox', { name: '6A' }).click()
  await expectAccessible(page)
  await press(page, 'Publish')
  await expect(toast(page, 'Published.')).toBeVisible()

  expect(await onlyItem<Test>(school.teacher, '/tests')).toMatchObject({
    status: 'published',
    groupIds: [school.group.id],
    dueAt: '2099-03-01T12:30:00.000Z',
    timeLimitMin: 20,
    questions: [
      { points: 2.5, topic: 'Photosynthesis', keywords: [{ term: 'light', weight: 0.75 }] },
    ],
  })
  await expect(field(page, 'Points')).not.toBeEditable()
})

for (const pointer of ['mouse', 'finger']) {
  test(`blocks are reordered by dragging with a ${pointer}, and by buttons`, async ({
    school,
    pageFor,
  }) => {
    await school.publishClass({
      blocks: ['One', 'Two', 'Three'].map((word) => textBlock(`<p>${word}</p>`)),
    })
    const hasTouch = pointer === 'finger'
    const page = await pageFor(school.teacher, { viewport: hasTouch ? PHONE : LAPTOP, hasTouch })
    const block = (number: number) => page.getByRole('group', { name: `part ${number}` })
    await press(page, /^Adding fractions/)
    await page.getByRole('button', { name: 'Add text' }).scrollIntoViewIfNeeded()
    // The list takes a drag once it has measured its rows and placed them itself.
    await expect(
      block(1).locator('xpath=ancestor::*[contains(@style, "position: absolute")]').first(),
    ).toBeAttached()

    const { x, y } = (await block(1).getByTestId('drag-handle').boundingBox())!
    const last = (await block(3).boundingBox())!
    const drag = await pressAt(page, hasTouch, x + 20, y + 20)
    let wobble = 0
    await expect(async () => {
      await drag.moveTo(last.y + last.height - (wobble++ % 8))
      expect((await block(3).boundingBox())!.y).toBeLessThan(last.y - 40)
    }).toPass({ intervals: [50] })
    await drag.release()
    await expect(block(3)).toContainText('One')

    await press(page, /^part 2.*Three/i)
    await press(page, 'Move part 2 up')
    await press(page, 'Save changes')
    await expect(toast(page, 'Saved.')).toBeVisible()
    const saved = await onlyItem<Class>(school.teacher, '/classes')
    expect(saved.blocks.map(({ html }) => html)).toEqual([
      '<p>Three</p>',
      '<p>Two</p>',
      '<p>One</p>',
    ])
  })
}

test('typing outlives Back, a reload and a lost connection', async ({
  school,
  server,
  pageFor,
}) => {
  const page = await pageFor(school.teacher, STORING_APP)
  await press(page, 'Create class')
  await field(page, 'Title').fill('Angles')
  await page.goBack()
  await press(page, 'Create class')
  await expect(field(page, 'Title')).toHaveValue('Angles')
  await field(page, 'Subject').fill('Geometry')

  await server.stop()
  await press(page, 'Save draft')
  await expect(page.getByText('Not saved. You are offline.')).toBeVisible()
  await server.start()
  await page.reload()
  await expect(field(page, 'Subject')).toHaveValue('Geometry')
  await press(page, 'Save draft')
  await expect(toast(page, 'Saved.')).toBeVisible()
  expect(await onlyItem(school.teacher, '/classes')).toMatchObject({
    title: 'Angles',
    subject: 'Geometry',
  })

  await page.reload()
  await expect(field(page, 'Title')).toHaveValue('Angles')
  await press(page, 'Go back')
  await press(page, 'Create class')
  await expect(field(page, 'Title')).toBeEmpty()
})

test('a draft that was deleted elsewhere waits on the Dashboard, and is saved as typed', async ({
  school: { teacher },
  pageFor,
}) => {
  const { id } = await teacher.post<Class>('/classes', { title: 'Angles' })
  await teacher.patch(`/classes/${id}`, { subject: 'Old' })
  const page = await pageFor(teacher)
  await page.getByRole('button', { name: /^Angles/ }).click()
  await field(page, 'Subject').fill('Geometry')
  await page.goBack()
  await page.getByRole('button', { name: /Changes to a class/ }).click()
  await expect(field(page, 'Subject')).toHaveValue('Geometry')
  await teacher.delete(`/classes/${id}`)

  await press(page, 'Save draft')
  await expect(toast(page, 'this is a new draft')).toBeVisible()
  await field(page, 'Title').fill('Lines')
  await press(page, 'Save draft')

  await expect
    .poll(() => onlyItem(teacher, '/classes'))
    .toMatchObject({ title: 'Lines', subject: 'Geometry' })
})

test('a text that holds the caret takes an edit made elsewhere, and does not undo it', async ({
  school: { teacher },
  pageFor,
}) => {
  const block = { ...textBlock('<p>Old</p>'), id: 'text' }
  const { id } = await teacher.post<Class>('/classes', { title: 'Angles', blocks: [block] })
  const page = await pageFor(teacher)
  await page.getByRole('button', { name: /^Angles/ }).click()
  await page.getByRole('button', { name: /Old$/ }).click()
  const text = field(page, 'Text')
  await text.fill('Mine')
  await press(page, 'Save draft')
  await expect(toast(page, 'Saved.')).toBeVisible()
  await text.focus()

  const blocks = [{ ...block, html: '<p>Theirs</p>' }]
  await teacher.patch(`/classes/${id}`, { subject: 'Geometry', blocks })
  await expect(async () => {
    await page.evaluate('window.dispatchEvent(new Event("visibilitychange"))')
    await expect(field(page, 'Subject')).toHaveValue('Geometry', { timeout: 5000 })
  }).toPass()

  await expect(text).toHaveText('Theirs')
})

test('a teacher sees who has not synced before releasing the answers', async ({
  school,
  pageFor,
}) => {
  const quiz = await school.publishTest({ questions: [singleChoice('1 + 1?', ['2', '3'], 0)] })
  await takeTest(school.student, quiz, [[1]])
  await school.students[1]?.get(`/tests/${quiz.id}`)
  const page = await pageFor(school.teacher)
  await press(page, 'Results of Fractions check')
  await expect(page).toHaveURL(new RegExp(`test-results/${quiz.id}`))
  await press(page, 'Go back')
  await press(page, /^Fractions check/)
  await press(page, 'More actions')
  await press(page, /^Release answers/)
  await expect(page.getByText('Ben Carter')).toBeVisible()
  await expect(page.getByRole('dialog').getByText('Amara Okafor')).toBeHidden()
  await expectAccessible(page)
  await press(page, 'Close test and release')
  await expect(toast(page, 'Answers released.')).toBeVisible()

  expect(await school.student.get(`/tests/${quiz.id}`)).toMatchObject({
    status: 'closed',
    questions: [{ correct: [0] }],
  })
})

test('an upload holds back publishing, and goes on while its block is moved and folded', async ({
  school,
  pageFor,
}) => {
  await school.publishClass()
  const page = await pageFor(school.teacher)
  let letThrough = () => {}
  const held = new Promise<void>((resolve) => (letThrough = resolve))
  await page.route('**/uploads', (route) => held.then(() => route.continue()))
  await press(page, /^Adding fractions/)
  await addPart(page, 'Add file')
  const choosing = page.waitForEvent('filechooser')
  await press(page, 'Choose a file')
  await (
    await choosing
  ).setFiles({ name: 'Worksheet.txt', mimeType: 'text/plain', buffer: Buffer.from('1/2 + 1/4') })
  await expect(page.getByText('Upload not finished')).toBeVisible()

  await press(page, 'Move part 2 up')
  await press(page, 'Save changes')
  await expect(toast(page, 'Part 1 has not finished uploading.')).toBeVisible()
  await press(page, /^part 2.*Add the numerators/i)
  letThrough()
  await expect(page.getByRole('button', { name: /^part 1.*Worksheet\.txt/i })).toBeVisible()
  await press(page, 'Save changes')
  await expect(toast(page, 'Saved.')).toBeVisible()

  expect((await onlyItem<Class>(school.student, '/classes')).blocks).toMatchObject([
    { type: 'file', mediaUrl: expect.stringContaining('/media/') },
    { type: 'text' },
  ])
})
