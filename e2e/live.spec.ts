import type { LiveSession, ServerEvent } from '@hybrid-school/core'
import type { Page } from '@playwright/test'
import { expect, expectAccessible, LAPTOP, SMALL_PHONE, STORING_APP, test } from './support'
import { button } from './support/controls'
import { crowdOf, localTime, MINUTE, scheduleLiveClass } from './support/live'

const messageField = (page: Page) => page.getByRole('textbox', { name: 'Message' })
const chat = (page: Page) => page.getByRole('log', { name: 'Chat' })

async function say(page: Page, text: string) {
  await messageField(page).fill(text)
  await messageField(page).press('Enter')
}

async function denyCamera(page: Page) {
  const devTools = await page.context().newCDPSession(page)
  const { targetInfo } = await devTools.send('Target.getTargetInfo')
  await devTools.send('Browser.setPermission', {
    permission: { name: 'camera' },
    setting: 'denied',
    browserContextId: targetInfo.browserContextId,
  })
}

test('Acceptance 9: listen-only join', async ({ school, pageFor }) => {
  const session = await scheduleLiveClass(school, 0)
  await school.teacher.patch(`/live-sessions/${session.id}`, { state: 'live' })
  const page = await pageFor(school.student)
  await denyCamera(page)
  await button(page, 'Join Ratios').click()

  await expect(page.getByRole('status').filter({ hasText: 'Listen-only' })).toBeVisible()
  await page.getByRole('tab', { name: 'People (1)' }).click()
  await expect(page.getByText('Amara Okafor (you)')).toBeVisible()
  await say(page, 'I can still write')
  await expect(chat(page)).toContainText(/Amara Okafor.*I can still write/)
  await expectAccessible(page)

  await button(page, 'Go back').click()
  await expect(page.getByRole('heading', { name: 'Live now / next' })).toBeVisible()
})

test('a class is scheduled, waited for, held and ended', async ({ school, pageFor }) => {
  const student = await pageFor(school.student, { viewport: SMALL_PHONE })
  const teacher = await pageFor(school.teacher, { viewport: LAPTOP })
  const lesson = await school.publishClass({ title: 'Ratios', groupIds: [] })

  await teacher.getByRole('tab', { name: 'Schedule' }).click()
  await button(teacher, 'Schedule live class').click()
  await teacher.getByLabel('Start time').fill(localTime(5 * MINUTE))
  await teacher.getByRole('combobox', { name: 'Class' }).selectOption({ label: 'Ratios' })
  await teacher.getByLabel('Duration (minutes)').fill('14')
  await button(teacher, 'Schedule and notify').click()
  await expect(teacher.getByText('Choose 15 to 180 minutes.')).toBeVisible()
  await expectAccessible(teacher)
  await teacher.getByLabel('Duration (minutes)').fill('15')
  await button(teacher, 'Schedule and notify').click()
  await expect(button(teacher, 'Join Ratios')).toBeVisible()
  await expectAccessible(teacher)
  const { items } = await school.student.get<{ items: LiveSession[] }>('/live-sessions')
  expect(items).toMatchObject([{ classId: lesson.id, durationMin: 15 }])

  await button(student, 'Join Ratios').click()
  await expect(student.getByText(/^Waiting for .* to start/)).toBeVisible()
  await expect(student.getByText('Listen-only')).toBeHidden()
  await denyCamera(teacher)
  await button(teacher, 'Join Ratios').click()
  await button(teacher, 'Start class').click()
  await expect(teacher.getByText(/^Listen-only/)).toBeVisible()
  await expect(student.getByText(/^Waiting for .* to start/)).toBeHidden()

  await say(student, '<b>1 & 2</b> 🙂')
  await expect(chat(teacher)).toContainText('<b>1 & 2</b> 🙂')
  await expect(messageField(student)).toBeFocused()
  await button(teacher, 'Mute all').click()
  await expect(messageField(student)).toHaveAttribute('placeholder', 'Muted')
  await button(student, 'Raise hand').click()
  await teacher.getByRole('tab', { name: 'People (2) · 1 raised' }).click()
  await expectAccessible(teacher)
  await expectAccessible(student)
  await button(teacher, 'Lower the hand of Amara Okafor').click()
  await expect(button(student, 'Raise hand')).toBeVisible()

  await button(teacher, 'End class').click()
  await button(teacher, 'End for everyone').click()
  await expect(student.getByText('This class has ended.')).toBeVisible()
  await expect(student.getByText('No live classes are planned.')).toBeVisible()
})

test('the room comes back by itself after a restart of the server, with what was typed and missed', async ({
  server,
  school,
  pageFor,
}) => {
  await scheduleLiveClass(school, 5 * MINUTE)
  const student = await pageFor(school.student, STORING_APP)
  const teacher = await pageFor(school.teacher)
  for (const page of [student, teacher]) await button(page, 'Join Ratios').click()
  await expect(student.getByRole('tab', { name: 'People (2)' })).toBeVisible()

  await server.stop()
  await expect(student.getByText('Reconnecting')).toBeVisible()
  await student.context().setOffline(true)
  await say(teacher, 'Said meanwhile')
  await say(student, 'Sent in the gap')
  await messageField(student).fill('Half a thou')
  await server.start()
  await expect(chat(teacher)).toContainText(/Teacher.*Said meanwhile/)

  await student.context().setOffline(false)
  await expect(chat(student)).toContainText('Said meanwhile')
  await expect(chat(teacher).getByText('Sent in the gap')).toHaveCount(1)
  await expect(student.getByText('Reconnecting')).toBeHidden()
  await expect(messageField(student)).toHaveValue('Half a thou')

  await button(student, 'Go back').click()
  await button(student, 'Stay').click()
  await expect(messageField(student)).toHaveValue('Half a thou')
})

test('under a keyboard, a small phone still shows the latest message and the field', async ({
  school,
  pageFor,
}) => {
  await scheduleLiveClass(school, 5 * MINUTE)
  const page = await pageFor(school.student, { viewport: SMALL_PHONE })
  await button(page, 'Join Ratios').click()
  await page.setViewportSize({ width: SMALL_PHONE.width, height: 310 })
  for (const text of ['One', 'Two', 'Three', 'Four']) await say(page, text)
  await expect(chat(page).getByText('Four')).toBeInViewport({ ratio: 1 })
  await expect(messageField(page)).toBeInViewport({ ratio: 1 })
})

test('a room of 500 with a long chat draws only what is in view', async ({ school, pageFor }) => {
  const session = await scheduleLiveClass(school, 5 * MINUTE)
  const page = await pageFor(school.teacher, { viewport: LAPTOP })
  const { participants, messages } = crowdOf(session, 500, 5000)
  await page.routeWebSocket('**/ws*', (socket) =>
    socket.onMessage(() => {
      const events: ServerEvent[] = [
        { type: 'state', session, muted: false },
        { type: 'participants', complete: true, participants, left: [] },
        { type: 'chat', messages },
        { type: 'hand', userId: 'user-499', raised: true, raisedAt: session.startAt },
      ]
      for (const event of events) socket.send(JSON.stringify(event))
    }),
  )
  await page.goto(`/app/live/${session.id}`)

  await expect(chat(page).getByText('Message 5000')).toBeInViewport()
  expect(await page.getByText(/^Message \d+$/).count()).toBeLessThan(200)
  await page.getByRole('tab', { name: 'People (500) · 1 raised' }).click()
  await expect(button(page, 'Lower the hand of Student 499')).toBeInViewport()
  expect(await page.getByText(/^Student \d+$/).count()).toBeLessThan(200)
})
