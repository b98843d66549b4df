import { DAY_MS, type Attempt, type Page as List, type Progress } from '@hybrid-school/core'
import { essay, expect, signIn, test, textBlock } from './support'
import { openTab } from './support/controls'
import { crash } from './support/device'
import { openItem, press, submitTest } from './support/student'

const ESSAY = 'Both parts are the same size.'

test('a week away: the browser is killed, the teacher changes things, and all arrives once', async ({
  server,
  school,
  device,
}) => {
  const { teacher, student } = school
  const edited = await school.publishClass({ title: 'Edited' })
  const withdrawn = await school.publishClass({ title: 'Withdrawn' })
  const homework = await school.publishTest({
    title: 'Homework',
    dueAt: new Date(Date.now() + DAY_MS).toISOString(),
    questions: [essay('Why?', [{ term: 'size', weight: 1 }], { modelAnswer: 'Equal parts.' })],
  })

  let page = await device.open()
  await test.step('at school', async () => {
    await signIn(page, server, student)
    await expect(page.getByText('Ready for offline')).toBeVisible()
  })

  await test.step('at home', async () => {
    page = await device.open({ offline: true })
    for (const { title } of [edited, withdrawn]) {
      await openItem(page, title)
      await press(page, 'Finish')
      await press(page, 'Close')
    }
    await openItem(page, 'Homework')
    await press(page, 'Start test')
    await page.getByRole('textbox', { name: 'Your answer' }).fill(ESSAY)
    await press(page, 'Go back')
    await openTab(page, 'Offline')
    await expect(page.getByText('1 answer saved')).toBeVisible()
    await crash(page)

    page = await device.open({ offline: true })
    await openItem(page, 'Homework')
    await expect(page.getByRole('textbox', { name: 'Your answer' })).toHaveText(ESSAY)
    await submitTest(page)
    await press(page, 'Close')
  })

  await teacher.patch(`/classes/${edited.id}`, { blocks: [...edited.blocks, textBlock('New')] })
  await teacher.patch(`/classes/${withdrawn.id}`, { groupIds: [] })

  await test.step('back at school, where the first reply is lost', async () => {
    await page.context().route('**/sync', (route) => route.fetch().then(() => route.abort()), {
      times: 1,
    })
    await page.context().setOffline(false)
    await openTab(page, 'Offline')
    await expect(page.getByText('Nothing waiting to send')).toBeVisible()
    await openTab(page, 'Home')
    await expect(page.getByRole('region', { name: 'To do' })).toContainText(/Edited.*1 of 2 done/)

    const attempts = await teacher.get<List<Attempt>>(`/attempts?testId=${homework.id}`)
    expect(attempts.items).toMatchObject([{ state: 'graded', totalPercent: 100 }])
    const progressIn = async ({ id }: { id: string }) =>
      (await teacher.get<List<Progress>>(`/progress?classId=${id}`)).items
    expect(await progressIn(edited)).toMatchObject([{ percent: 50 }])
    expect(await progressIn(withdrawn)).toMatchObject([{ percent: 100 }])
  })

  await test.step('released answers reach the phone with no tap, and are read offline', async () => {
    await teacher.post(`/tests/${homework.id}/release-answers`)
    const noted = page.waitForRequest((request) => !!request.postData()?.includes('"download"'))
    await page.reload()
    await noted

    page = await device.open({ offline: true })
    await openItem(page, 'Done')
    await openItem(page, 'Homework')
    await expect(page.getByText('Score 100.0%', { exact: true })).toBeVisible()
    await expect(page.getByText('Equal parts.')).toBeVisible()
  })
})
