import { cleanupAsync, screen, waitFor } from '@testing-library/react-native'
import { format } from 'date-fns/format'
import { Platform } from 'react-native'
import { lockAccount } from '../../stores/accounts'
import { launchApp, noConnection, renderApp, startStandIn, storeSignIn, tray } from '../../testing'
import { untilSaved } from '../../testing/savedReplies'
import { expectText, press, pressTopmost } from '../../testing/user'
// Compiled here, and not while a test waits for the screen.
import '../live/room/LiveRoomScreen'
import '../player/ClassPlayerScreen'

const MINUTE = 60_000

const titles = (requests) => [...requests.values()].map(({ content }) => content.title)
const bell = (name) => screen.findByRole('button', { name })

async function openAsStudent(permission) {
  tray.permission = permission
  const server = await startStandIn({ students: 2 })
  const { key } = await renderApp(server.student)
  await untilSaved(key, 'inbox')
  const planClass = (startsIn) =>
    server.teacher.post('/live-sessions', {
      groupId: server.group.id,
      startAt: server.clock.in(startsIn),
      durationMin: 30,
      title: 'Ratios',
    })
  const publish = (title) => server.publishClass(server.teacher, [server.group], { title })
  return { server, key, planClass, publish }
}

test('with permission denied, the bell counts, Home refreshes and a row opens its item', async () => {
  const { server, publish } = await openAsStudent('denied')
  await publish('Angles')
  await expectText('Angles')
  await press('Notifications, 1 new')
  await press('New work')
  await waitFor(() => expect(screen.getByRole('heading', { name: 'Angles' })).toBeVisible())
  await waitFor(async () => expect((await server.student.get('/notifications')).unread).toBe(0))
  expect(tray.shown.size).toBe(0)
})

test('each notice says when it came', async () => {
  const { server, publish } = await openAsStudent('denied')
  await publish('Angles')
  const [{ createdAt }] = (await server.student.get('/notifications')).items
  await press('Notifications, 1 new')
  await screen.findByText('New work')
  expect(screen.getByText(`Sent today, ${format(createdAt, 'HH:mm')}`)).toBeVisible()
})

test('the inbox opens offline, and what is read there reaches the server later', async () => {
  const { server, key, publish } = await openAsStudent('denied')
  await publish('Angles')
  await untilSaved(key, 'inbox', 'new_work')
  await server.goOffline()
  await launchApp()
  await press('Notifications, 1 new')
  await press('Mark all read')
  await untilSaved(key, 'inbox', '"read":true')
  await launchApp()
  await bell('Notifications')

  await server.goOnline()
  await waitFor(async () => expect((await server.student.get('/notifications')).unread).toBe(0))
})

test('a local notification is shown, opens its item, and goes once read', async () => {
  const { publish } = await openAsStudent('granted')
  await publish('Angles')
  await waitFor(() => expect(titles(tray.shown)).toEqual(['New work']))
  if (Platform.OS === 'ios') await waitFor(() => expect(tray.badge).toBe(1))
  tray.tap([...tray.shown.values()][0])
  await waitFor(() => expect(screen.getByRole('heading', { name: 'Angles' })).toBeVisible())
  await waitFor(() => expect([tray.shown.size, tray.badge]).toEqual([0, 0]))
})

test('much that was missed comes as one notification', async () => {
  const { server, publish } = await openAsStudent('granted')
  await server.goOffline()
  for (const title of ['A', 'B', 'C', 'D']) await publish(title)
  await server.goOnline()
  await waitFor(() => expect(titles(tray.shown)).toEqual(['4 new notifications']))
})

test('of what was missed, the latest news is shown last, and so on top', async () => {
  const { server, planClass } = await openAsStudent('granted')
  await server.goOffline()
  const { id } = await planClass(120 * MINUTE)
  server.clock.advance(1000)
  await server.teacher.delete(`/live-sessions/${id}`)
  await server.goOnline()
  await waitFor(() => expect(tray.shown.size).toBe(2))
  expect(titles(tray.shown).at(-1)).toBe('Live class cancelled')
})

test('permission is asked for only on request; a reminder then follows the class until cancelled', async () => {
  const { server, planClass } = await openAsStudent('undetermined')
  const session = await planClass(120 * MINUTE)
  await bell('Turn on notifications')
  expect(tray.permission).toBe('undetermined')
  await press('Turn on notifications')
  const minutesAhead = () =>
    [...tray.scheduled.values()].map(
      ({ trigger }) => Math.round((trigger.date - Date.now()) / (10 * MINUTE)) * 10,
    )
  await waitFor(() => expect(minutesAhead()).toEqual([110]))

  const path = `/live-sessions/${session.id}`
  await server.teacher.patch(path, { startAt: server.clock.in(240 * MINUTE) })
  await waitFor(() => expect(minutesAhead()).toEqual([230]))
  await server.teacher.patch(path, { state: 'cancelled' })
  await waitFor(() => expect(minutesAhead()).toEqual([]))
  await waitFor(() => expect(titles(tray.shown)).toContain('Live class cancelled'))
})

test('deleting the group takes back a reminder, even if Home cannot be fetched again', async () => {
  const { server, planClass } = await openAsStudent('granted')
  await planClass(120 * MINUTE)
  await waitFor(() => expect(tray.scheduled.size).toBe(1))
  server.meddle((request, forward) =>
    request.url?.includes('/home') ? noConnection(request, forward) : forward(),
  )
  await server.admin.delete(`/groups/${server.group.id}?unassign=true`)
  await waitFor(() => expect(titles(tray.shown)).toContain('Live class cancelled'))
  await waitFor(() => expect(tray.scheduled.size).toBe(0))
})

test('a reminder outlives the app, and a tap on it starts the app in the room', async () => {
  const { planClass } = await openAsStudent('granted')
  await planClass(120 * MINUTE)
  await waitFor(() => expect(tray.scheduled.size).toBe(1))
  await cleanupAsync()
  tray.tap([...tray.scheduled.values()][0])
  await launchApp()
  await expectText(/^The room opens/)
  expect(tray.scheduled.size).toBe(1)
})

describe('on a shared phone', () => {
  async function withNoticeAndReminder() {
    const opened = await openAsStudent('granted')
    await opened.planClass(120 * MINUTE)
    await waitFor(() => expect([tray.shown.size, tray.scheduled.size]).toEqual([1, 1]))
    return opened
  }
  const expectNothingLeft = () =>
    waitFor(() => expect([tray.shown.size, tray.scheduled.size, tray.badge]).toEqual([0, 0, 0]))

  test('signing out leaves nothing shown, scheduled or connected', async () => {
    const { server } = await withNoticeAndReminder()
    await press('Profile', 'tab')
    await press('Sign out')
    await screen.findByText('Sign out?')
    await pressTopmost('Sign out')
    await expectNothingLeft()
    const stillOpen = () => server.sockets.opened.filter(({ readyState }) => readyState < 2)
    await waitFor(() => expect(stillOpen()).toHaveLength(0))
  })

  test('so does going back to the list of accounts', async () => {
    await withNoticeAndReminder()
    await lockAccount()
    await expectNothingLeft()
  })

  test('so does starting the app as somebody else', async () => {
    const { server } = await withNoticeAndReminder()
    await cleanupAsync()
    await storeSignIn(server.teacher)
    await launchApp()
    await expectNothingLeft()
  })
})
