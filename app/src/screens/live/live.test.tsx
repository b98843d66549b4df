import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native'
import { Camera } from 'expo-camera'
import { navigationRef } from '../../navigation/RoleNavigator'
import { renderApp, startStandIn } from '../../testing'
import { chooseDate } from '../../testing/chooseDate'
import { expectText, press, typeInto } from '../../testing/user'
// Compiled here, and not while a test waits for the screen.
import '../dashboard/DashboardScreen'
import './room/LiveRoomScreen'
import './ScheduleLiveScreen'

const MINUTE = 60_000

let permission
beforeEach(() => {
  permission = 'undetermined'
  const read = async () => ({ status: permission, granted: false, canAskAgain: true })
  for (const asking of Object.keys(Camera).filter((name) => name.endsWith('PermissionsAsync'))) {
    jest.spyOn(Camera, asking).mockImplementation(read)
  }
})

async function planClass(startsIn = 5 * MINUTE) {
  const server = await startStandIn({ students: 2 })
  const { id } = await server.teacher.post('/live-sessions', {
    groupId: server.group.id,
    startAt: server.clock.in(startsIn),
    durationMin: 30,
    title: 'Ratios',
  })
  const setState = (state) => server.teacher.patch(`/live-sessions/${id}`, { state })
  return { server, sessionId: id, setState }
}

async function enterAsStudent() {
  const planned = await planClass()
  const teacher = await planned.server.sockets.join(planned.server.teacher, planned.sessionId)
  await renderApp(planned.server.student)
  await press('Join Ratios')
  await screen.findByText('People (2)')
  return { ...planned, teacher }
}

const type = (text) => fireEvent.changeText(screen.getByLabelText('Message'), text)

describe('scheduling', () => {
  test('the form names what is wrong, keeps what was typed, and lists the class once saved', async () => {
    const server = await startStandIn()
    await renderApp(server.teacher)
    await press('Schedule', 'tab')
    await press('Schedule live class')
    await typeInto('Duration (minutes)', '181')
    fireEvent.changeText(screen.getByLabelText('Title'), 'Ratios')
    await press('Schedule and notify')
    await expectText('Choose 15 to 180 minutes.')
    expect(screen.getByText('Choose a day and a time.')).toBeVisible()

    const startAt = server.clock.in(120 * MINUTE)
    fireEvent.changeText(screen.getByLabelText('Duration (minutes)'), '180')
    await chooseDate('Start time', server.clock.in(-60 * MINUTE))
    await press('Schedule and notify')
    await expectText('This time has passed. Choose a later one.')

    await chooseDate('Start time', startAt)
    await server.goOffline()
    await press('Schedule and notify')
    await expectText('Not scheduled. You are offline.')

    await server.goOnline()
    await press('Schedule and notify')
    await waitFor(() => expect(screen.getByRole('button', { name: 'Cancel Ratios' })).toBeVisible())
    expect((await server.student.get('/live-sessions')).items).toMatchObject([
      { title: 'Ratios', groupId: server.group.id, startAt, durationMin: 180 },
    ])
  })

  test('a class is moved from its row, and its students are told', async () => {
    const { server, sessionId } = await planClass(120 * MINUTE)
    await renderApp(server.teacher)
    await press(/^Ratios/)
    await screen.findByDisplayValue('30')
    server.clock.advance(MINUTE)
    const startAt = server.clock.in(240 * MINUTE)
    await chooseDate('Start time', startAt)
    await press('Save changes')
    await expectText('Moved. The students of 7A are told.')
    expect((await server.student.get('/live-sessions')).items).toMatchObject([
      { id: sessionId, title: 'Ratios', startAt, durationMin: 30 },
    ])
    expect((await server.student.get('/notifications')).items[0].kind).toBe('live_moved')
  })

  test('renaming a class does not undo a move that was made meanwhile', async () => {
    const { server, sessionId } = await planClass(120 * MINUTE)
    await renderApp(server.teacher, 'ScheduleLive', { sessionId })
    await typeInto('Title', 'Rates')
    const startAt = server.clock.in(240 * MINUTE)
    await act(() => server.teacher.patch(`/live-sessions/${sessionId}`, { startAt }))
    await press('Save changes')
    await expectText(/^(Saved|Moved)\./)
    expect(await server.teacher.get(`/live-sessions/${sessionId}`)).toMatchObject({
      title: 'Rates',
      startAt,
    })
    expect(screen.getByText('Saved.')).toBeOnTheScreen()
  })

  test('a class that is running late can be moved, with a warning where it would clash', async () => {
    const { server } = await planClass(-5 * MINUTE)
    const later = { groupId: server.group.id, durationMin: 30, title: 'Angles' }
    await server.teacher.post('/live-sessions', { ...later, startAt: server.clock.in(60 * MINUTE) })
    await renderApp(server.teacher)
    await press('Join Ratios')
    await press('Move this class')
    await screen.findByDisplayValue('30')
    await chooseDate('Start time', server.clock.in(40 * MINUTE))
    await expectText(/^This overlaps “Angles”/)
    await chooseDate('Start time', server.clock.in(20 * MINUTE))
    await waitFor(() => expect(screen.queryByText(/^This overlaps/)).not.toBeOnTheScreen())
    await press('Save changes')
    await expectText(/^The room opens/)
  })

  test('a class is cancelled from the Dashboard, after a question', async () => {
    const { server, sessionId } = await planClass(120 * MINUTE)
    await renderApp(server.teacher)
    await press('Cancel Ratios')
    await press('Cancel class')
    await expectText('No live classes are planned.')
    expect((await server.teacher.get(`/live-sessions/${sessionId}`)).state).toBe('cancelled')
  })
})

describe('the room', () => {
  test('Join turns active by itself ten minutes before the start', async () => {
    const { server } = await planClass(11 * MINUTE)
    await renderApp(server.student)
    const join = () => screen.getByRole('button', { name: 'Join Ratios' })
    await waitFor(() => expect(join()).toBeDisabled())

    await server.goOffline()
    const later = Date.now() + 2 * MINUTE
    const clock = jest.spyOn(Date, 'now').mockReturnValue(later)
    await waitFor(() => expect(join()).toBeEnabled()).finally(() => clock.mockRestore())
    fireEvent.press(join())
    await expectText('You are offline.')
  })

  test('a student waits for the teacher, cannot start, and is led Home when it ends', async () => {
    const { setState } = await enterAsStudent()
    expect(screen.getByText(/^Waiting for .* to start\.$/)).toBeVisible()
    expect(screen.queryByRole('button', { name: /Start class|Mute all|Cancel/ })).toBeNull()
    expect(screen.queryByText(/Listen-only/)).toBeNull()

    await setState('live')
    await expectText('Live now · 30 min')
    await setState('ended')
    await expectText('This class has ended.')
    await expectText('No live classes are planned.')
  })

  test('a page that waits for the room follows a move, and Home follows the end', async () => {
    const { server, sessionId, setState } = await planClass(120 * MINUTE)
    await renderApp(server.student, 'LiveRoom', { sessionId })
    await expectText(/^The room opens/)
    await server.teacher.patch(`/live-sessions/${sessionId}`, { startAt: server.clock.in(MINUTE) })
    await screen.findByText('People (1)')
    await setState('live')
    await press('Go back')
    await expectText('Live now · 30 min')
    await setState('ended')
    await expectText('No live classes are planned.')
  })

  test('the room warns of the automatic end, and opens the linked class', async () => {
    const { server, sessionId } = await planClass(0)
    const { id: classId } = await server.publishClass(server.teacher, [])
    await server.teacher.patch(`/live-sessions/${sessionId}`, { classId, state: 'live' })
    server.clock.advance(41 * MINUTE)
    await renderApp(server.student, 'LiveRoom', { sessionId })
    await expectText(/^This class ends by itself at/)
    await press('Open the class that goes with Ratios')
    await waitFor(() =>
      expect(navigationRef.getCurrentRoute()).toMatchObject({
        name: 'ClassPlayer',
        params: { classId },
      }),
    )
  })

  test('a teacher takes over from a colleague', async () => {
    const { server, sessionId } = await planClass()
    await server.network.admin.patch(`/live-sessions/${sessionId}`, { state: 'live' })
    await renderApp(server.teacher, 'LiveRoom', { sessionId })
    await press('Take over this class')
    await press('Take over')
    await expectText('Your camera and microphone are off.')
  })

  test('those who are waiting are told of a cancellation', async () => {
    const { setState } = await enterAsStudent()
    await setState('cancelled')
    await expectText('This class was cancelled.')
  })

  test('with the camera denied, a student is in the room listen-only', async () => {
    permission = 'denied'
    await enterAsStudent()
    await expectText(/^Listen-only/)
    await press('Got it')
    await waitFor(() => expect(screen.queryByText(/^Listen-only/)).not.toBeOnTheScreen())
  })

  test('a drop loses nothing that was typed, sent or said meanwhile, and repeats nothing', async () => {
    const { server, teacher } = await enterAsStudent()
    teacher.send({ type: 'chat', text: 'Before' })
    await screen.findByText('Before')

    server.sockets.cut()
    await expectText('Reconnecting…')
    teacher.send({ type: 'chat', text: 'Missed' })
    type('Is 2 < 3 & 4?')
    await press('Send')
    await expectText('Sending…')
    type('Half a thou')
    await server.goOffline()
    await expectText('You are offline. Reconnecting…')

    await server.goOnline()
    await expectText('Missed')
    await waitFor(() => expect(screen.queryByText(/Sending…|Reconnecting/)).not.toBeOnTheScreen())
    expect(screen.getAllByText(/^(Before|Missed|Is 2 < 3 & 4\?)$/)).toHaveLength(3)
    await waitFor(() => expect(teacher.heard()).toEqual(['Before', 'Missed', 'Is 2 < 3 & 4?']))
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Half a thou')
  })

  test('a message is not cut to 500 characters: it waits until it fits', async () => {
    const { teacher } = await enterAsStudent()
    type('a'.repeat(503))
    await expectText('3 over the limit of 500 characters.')
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled()
    type('a'.repeat(500))
    await press('Send')
    await waitFor(() => expect(teacher.heard()).toEqual(['a'.repeat(500)]))
  })

  test('a message that mute-all overtook is kept, and a hand still goes up', async () => {
    const { server, teacher } = await enterAsStudent()
    await server.goOffline()
    type('One question')
    await press('Send')
    teacher.send({ type: 'mute_all' })
    await waitFor(() => expect(teacher.events.some(({ muted }) => muted)).toBe(true))
    await server.goOnline()
    await expectText(/^Not sent\./)
    await press('Raise hand')
    await waitFor(() => expect(screen.getByRole('button', { name: 'Lower hand' })).toBeVisible())

    teacher.send({ type: 'mute_all', muted: false })
    await screen.findByPlaceholderText('Message')
    await press('Send again')
    await waitFor(() => expect(teacher.heard()).toEqual(['One question']))
  })

  test("a teacher's Back asks before it takes them off the air", async () => {
    const { server, sessionId, setState } = await planClass()
    await setState('live')
    await renderApp(server.teacher, 'LiveRoom', { sessionId })
    await screen.findByText('People (1)')
    act(() => navigationRef.goBack())
    await screen.findByText('Leave the live class?')
    await press('Stay')
    expect(screen.getByRole('button', { name: 'End class' })).toBeVisible()
  })

  test('a teacher with no camera starts listen-only, lowers a hand, mutes all and ends', async () => {
    permission = 'denied'
    const { server, sessionId } = await planClass()
    const student = await server.sockets.join(server.student, sessionId)
    await renderApp(server.teacher)
    await press('Join Ratios')
    await press('Start class')
    await expectText(/Allow the camera and microphone/)
    await expectText(/^Listen-only/)

    student.send({ type: 'raise_hand' })
    await press('People (2) · 1 raised', 'tab')
    expect(within(screen.getByLabelText('Participants')).getByText('Hand raised')).toBeVisible()
    await press(/^Lower the hand of/)
    await screen.findByText('People (2)')
    await press('Mute all')
    await screen.findByRole('button', { name: 'Unmute all' })

    await press('End class')
    await press('End for everyone')
    await expectText('This class has ended.')
    await waitFor(() => expect(student.events.map((event) => event.type)).toContain('ended'))
  })
})
