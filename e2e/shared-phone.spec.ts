import { rm } from 'node:fs/promises'
import type { Attempt } from '@hybrid-school/core'
import type { Page } from '@playwright/test'
import { expect, expectAccessible, signIn, STORING_APP, test } from './support'
import { crash } from './support/device'
import { submitTest } from './support/student'

const tap = (page: Page, name: string) => page.getByRole('button', { name }).click()

async function choosePin(page: Page, pin: string) {
  await page.getByLabel('New PIN').fill(pin)
  await page.getByLabel('Repeat the PIN').fill(pin)
}

async function switchAccount(page: Page) {
  await page.getByRole('tab', { name: 'Profile' }).click()
  await expect(page.getByText('Ready', { exact: true })).toBeVisible()
  await tap(page, 'Switch account')
}

async function unlock(page: Page, name: string, pin: string) {
  await tap(page, name)
  await page.getByLabel('PIN', { exact: true }).fill(pin)
}

test.use({ ...STORING_APP, serverOptions: {} })

test('two students share a phone with the server stopped, and opening one account sends the other’s work', async ({
  device,
  server,
  school,
}) => {
  const amara = school.student
  const ben = school.students[1]!
  const exam = await school.publishTest()
  const scoresOf = async (student: typeof amara) =>
    (await student.get<{ items: Attempt[] }>('/attempts')).items.map(
      ({ totalPercent }) => totalPercent,
    )

  let page = await device.open()
  await signIn(page, server, amara)
  await expect(page.getByText('Downloaded', { exact: true })).toBeVisible()
  await switchAccount(page)
  await expectAccessible(page)
  await choosePin(page, '1111')
  await tap(page, 'Add an account')
  await signIn(page, server, ben)
  await choosePin(page, '2222')
  await expect(page.getByText(exam.title)).toBeVisible()
  await expect(page.getByText('Downloaded', { exact: true })).toBeVisible()
  await switchAccount(page)

  await server.stop()
  page = await device.open()
  await expect(page.getByRole('heading', { name: 'Who are you?' })).toBeVisible()
  await expectAccessible(page)
  await unlock(page, 'Amara Okafor', '2222')
  await expect(page.getByRole('alert')).toHaveText('That is not the PIN.')
  await expectAccessible(page)
  await page.getByLabel('PIN', { exact: true }).fill('1111')
  await page.getByText(exam.title).click()
  await tap(page, 'Start test')
  await page.getByRole('radio', { name: '3/4' }).click()
  await page.getByRole('button', { name: 'Submit', exact: true }).click()
  await tap(page, 'Submit answers')
  await expect(page.getByText('Your answers are saved.')).toBeVisible()
  await tap(page, 'Go back')
  await page.getByRole('tab', { name: 'Offline' }).click()
  await expect(page.getByText('1 thing waiting to send')).toBeVisible()

  await switchAccount(page)
  await expect(page.getByRole('button', { name: /Amara.*Work waiting to send/ })).toBeVisible()
  await unlock(page, 'Ben Carter', '2222')
  await expect(page.getByText(exam.title)).toBeVisible()
  await page.getByRole('tab', { name: 'Offline' }).click()
  await expect(page.getByRole('heading', { name: 'Offline study' })).toBeVisible()
  await expect(page.getByText('Nothing of yours is waiting')).toBeVisible()
  await server.start()
  await expect(page.getByText('Nothing waiting to send')).toBeVisible()
  await page.getByRole('tab', { name: 'Profile' }).click()
  await expect(page.getByText('Connected')).toBeVisible()
  await switchAccount(page)
  expect([await scoresOf(amara), await scoresOf(ben)]).toEqual([[100], []])

  await tap(page, 'Amara Okafor')
  await tap(page, 'I forgot my PIN')
  const code = await server.signInCode(amara.email, () => tap(page, 'Send code'))
  await page.getByLabel('Code', { exact: true }).fill(code)
  await tap(page, 'Sign in')
  await choosePin(page, '3333')
  await expect.poll(() => scoresOf(amara)).toEqual([100])
  expect(await scoresOf(ben)).toEqual([])
})

test('a browser that is killed keeps a new account, and both stay locked', async ({
  device,
  server,
  school,
}) => {
  let page = await device.open()
  await signIn(page, server, school.student)
  await switchAccount(page)
  await choosePin(page, '1111')
  await tap(page, 'Add an account')
  await signIn(page, server, school.students[1]!)
  await choosePin(page, '2222')
  await expect(page.getByText('Nothing pending.')).toBeVisible()
  await crash(page)

  page = await device.open()
  await expect(page.getByRole('button', { name: 'Amara Okafor' })).toBeVisible()
  await unlock(page, 'Ben Carter', '2222')
  await expect(page.getByText('Nothing pending.')).toBeVisible()
})

test('with the app closed, the browser sends waiting work when it is woken, but not to a restored server', async ({
  page,
  context,
  server,
  school,
}) => {
  const exam = await school.publishTest()
  await signIn(page, server, school.student)
  await expect(page.getByText('Ready for offline')).toBeVisible()
  await context.setOffline(true)
  await page.getByText(exam.title).click()
  await tap(page, 'Start test')
  await page.getByRole('radio', { name: '3/4' }).click()
  await submitTest(page)
  await expect(page.getByText('Your answers are saved.')).toBeVisible()

  // A test cannot unplug the machine, so it sends the event that the browser sends on reconnecting.
  const blank = await context.newPage()
  const devTools = await context.newCDPSession(blank)
  const registered = new Promise<string>((resolve) =>
    devTools.on('ServiceWorker.workerRegistrationUpdated', ({ registrations: [first] }) => {
      if (first) resolve(first.registrationId)
    }),
  )
  await devTools.send('ServiceWorker.enable')
  await page.close()
  await context.setOffline(false)
  const attempts = async () => (await school.student.get<{ items: Attempt[] }>('/attempts')).items
  expect(await attempts()).toEqual([])
  const wake = async () =>
    devTools.send('ServiceWorker.dispatchSyncEvent', {
      origin: server.url,
      registrationId: await registered,
      tag: 'send-work',
      lastChance: false,
    })
  await server.cli('backup', 'backup')
  await wake()
  await expect.poll(attempts).toMatchObject([{ totalPercent: 100 }])

  // Only the app can return receipts, and they must come first.
  await server.stop()
  await rm(server.dataDir, { recursive: true })
  await server.cli('restore', 'backup')
  await server.start()
  const sent = context.waitForEvent('response', (response) => response.url().endsWith('/sync'))
  await wake()
  expect((await sent).request().postDataJSON()).toMatchObject({ restoreId: '' })
  expect(await attempts()).toEqual([])

  const reopened = await context.newPage()
  await reopened.goto(`${server.url}/app/offline`)
  await expect(reopened.getByText('Score 100.0%')).toBeVisible()
  expect(await attempts()).toMatchObject([{ totalPercent: 100 }])
})
