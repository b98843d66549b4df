import type { Inbox } from '@hybrid-school/core'
import type { Page } from '@playwright/test'
import { expect, expectAccessible, STORING_APP, test, WHOLE_BROWSER } from './support'
import { installClock } from './support/device'
import { button } from './support/controls'
import { MINUTE, scheduleLiveClass } from './support/live'

test.use(WHOLE_BROWSER)

/** Chromium can forget a notification if asked for its list while that one is on its way to the screen. */
const followShowing = (page: Page) =>
  page.addInitScript(() => {
    const { prototype } = ServiceWorkerRegistration
    const { showNotification } = prototype
    prototype.showNotification = function (...notice) {
      const shown = showNotification.apply(this, notice)
      Object.assign(window, { showing: Promise.all([Reflect.get(window, 'showing'), shown]) })
      return shown
    }
  })

const shownByBrowser = (page: Page) =>
  page.evaluate(async () => {
    const registration = await navigator.serviceWorker.ready
    await Reflect.get(window, 'showing')
    const shown = await registration.getNotifications()
    return shown.map(({ title }) => title).sort()
  })

test('with no permission, the bell counts, Home follows, and the inbox opens items, offline too', async ({
  school,
  pageFor,
}) => {
  const page = await pageFor(school.student, STORING_APP)
  await expect(page.getByText('Nothing pending.')).toBeVisible()
  const session = await scheduleLiveClass(school, 120 * MINUTE)
  await school.publishClass({ title: 'Angles' })
  await expect(button(page, 'Notifications, 2 new')).toBeVisible()
  await expect(button(page, 'Join Ratios')).toBeDisabled()
  await expect(button(page, /^.?Angles/)).toBeVisible()
  await expectAccessible(page)

  await school.teacher.patch(`/live-sessions/${session.id}`, { state: 'cancelled' })
  await expect(page.getByText('No live classes are planned.')).toBeVisible()
  await button(page, 'Notifications, 3 new').click()
  await expectAccessible(page)
  await button(page, /Live class cancelled/).click()
  await expect(page.getByText('This class was cancelled.')).toBeVisible()
  await button(page, 'Back to Home').click()

  await button(page, 'Notifications, 2 new').click()
  await button(page, /Angles.*New work/).click()
  await expect(page.getByRole('heading', { name: 'Angles' })).toBeVisible()
  await button(page, 'Go back').click()
  const unread = async () => (await school.student.get<Inbox>('/notifications')).unread
  await expect.poll(unread).toBe(1)

  await page.context().setOffline(true)
  await expect(page.getByText('This is the last saved copy.')).toBeVisible()
  await button(page, 'Mark all read').click()
  await button(page, 'Go back').click()
  await expect(button(page, 'Notifications')).toBeVisible()
  await page.context().setOffline(false)
  await expect.poll(unread).toBe(0)
})

test('with permission, the browser shows news and the reminder, until the student signs out', async ({
  school,
  pageFor,
}) => {
  const page = await pageFor(school.student, { ...STORING_APP, permissions: ['notifications'] })
  await followShowing(page)
  await installClock(page)
  await expect(page.getByText('Nothing pending.')).toBeVisible()
  expect(await shownByBrowser(page)).toEqual([])
  await scheduleLiveClass(school, 12 * MINUTE)
  await expect(button(page, 'Join Ratios')).toBeDisabled()
  await expect.poll(() => shownByBrowser(page)).toEqual(['Live class scheduled'])
  // Notices are posted in turn, so once a later one shows, the reminder's timer has been set.
  await school.publishClass({ title: 'Angles' })
  await expect.poll(() => shownByBrowser(page)).toEqual(['Live class scheduled', 'New work'])

  await page.clock.fastForward(3 * MINUTE)
  await expect
    .poll(() => shownByBrowser(page))
    .toEqual([
      expect.stringMatching(/^Live class at \d\d:\d\d$/),
      'Live class scheduled',
      'New work',
    ])

  await page.getByRole('tab', { name: 'Profile' }).click()
  await page.getByRole('button', { name: 'Sign out' }).click()
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click()
  await expect.poll(() => shownByBrowser(page)).toEqual([])
})
