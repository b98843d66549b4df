import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, screen, waitFor } from '@testing-library/react-native'
import { editorProps, typeInEditor } from '../../components/richText/testing/editor'
import {
  downloadOnlyWhenAsked,
  launchApp,
  navigate,
  renderApp,
  startStandIn,
  type StandIn,
} from '../../testing'
import { expectText, press } from '../../testing/user'

const MINUTE = 60_000

afterEach(() => jest.restoreAllMocks())

async function openTest(fields: (server: StandIn) => object = () => ({})) {
  const server = await startStandIn()
  // The phone's clock follows the server's, which the test moves.
  jest.spyOn(Date, 'now').mockImplementation(server.clock.now)
  jest.spyOn(performance, 'now').mockReturnValue(0)
  const { id } = await server.publishTest(server.teacher, [server.group], fields(server))
  await downloadOnlyWhenAsked(server.student)
  await renderApp(server.student, 'TestRunner', { testId: id })
  const reopen = async () => {
    await launchApp()
    await navigate('TestRunner', { testId: id })
  }
  return { server, id, reopen }
}

const withEssay = (server: StandIn) => ({
  questions: [server.essay('Why?', [{ term: 'light', weight: 1 }])],
  timeLimitMin: 20,
})

async function submit() {
  await press('Submit')
  await press('Submit answers')
}

test('a 90-minute test opened 10 minutes before it is due says so before it starts', async () => {
  await openTest((server) => ({ timeLimitMin: 90, dueAt: server.clock.in(10 * MINUTE) }))
  await expectText('You have 10 minutes')
  await press('Start test')
  await screen.findByRole('timer')
  expect(screen.getByRole('timer')).toHaveTextContent(/10:00/)
})

test('ten minutes in the background take ten minutes off the timer', async () => {
  const { server } = await openTest(() => ({ timeLimitMin: 30 }))
  await press('Start test')
  await screen.findByText('30:00')
  await server.goOffline()
  server.clock.advance(10 * MINUTE)
  await expectText('20:00')
})

test('typed text survives going back, a kill and the end of the time', async () => {
  const { server, id, reopen } = await openTest(withEssay)
  await press('Start test')
  await editorProps()
  await server.goOffline()
  await typeInEditor('<p>They</p>')
  await press('Go back')
  await navigate('TestRunner', { testId: id })
  expect((await editorProps()).value).toBe('<p>They</p>')

  await typeInEditor('<p>They need</p>')
  await reopen()
  expect((await editorProps()).value).toBe('<p>They need</p>')

  await typeInEditor('<p>They need light</p>')
  server.clock.advance(20 * MINUTE)
  await screen.findByText('On this phone')
  await server.goOnline()
  await expectText('Score 100.0%')
})

test('an app reopened after the deadline hands the test in without opening it', async () => {
  const { server } = await openTest(withEssay)
  await press('Start test')
  await editorProps()
  await server.goOffline()
  await typeInEditor('<p>light</p>')
  screen.unmount()
  server.clock.advance(25 * MINUTE)

  await launchApp()
  await server.goOnline()
  await press(/^Done \(1\)/)
  await expectText('Test · Score 100.0%')
})

test('an answer that could not be stored is reported, and still goes with the submission', async () => {
  await openTest()
  await press('Start test')
  await screen.findByRole('radio', { name: '3/4' })
  const store = jest.mocked(AsyncStorage.multiSet)
  const working = store.getMockImplementation()!
  store.mockRejectedValue(new Error('database or disk is full'))
  await press('3/4', 'radio')
  await expectText(/^Not saved/)

  store.mockImplementation(working)
  await submit()
  await expectText('Score 100.0%')
})

test('a timed test cannot be started offline', async () => {
  const { server } = await openTest(() => ({ timeLimitMin: 20 }))
  await screen.findByText('You have 20 minutes')
  await server.goOffline()
  expect(screen.getByRole('button', { name: 'Start test' })).toBeDisabled()
  expect(screen.getByText(/^You are offline\. A timed test starts online/)).toBeVisible()
})

test('a test closes at its due time, also offline', async () => {
  const { server } = await openTest((server) => ({ dueAt: server.clock.in(MINUTE) }))
  await screen.findByText('Start test')
  await server.goOffline()
  server.clock.advance(2 * MINUTE)
  await expectText(/can no longer be started/)
  expect(screen.queryByText('Start test')).toBeNull()
})

describe('a due date that the teacher moves', () => {
  const dueSoon = (server: StandIn) => ({ dueAt: server.clock.in(10 * MINUTE) })

  /** Opens only Home, until it has told the app all that has changed. */
  async function visitHome(server: StandIn, awaited: string) {
    let asked = false
    server.meddle(async (request, forward) => {
      const reply = await forward()
      asked ||= request.url === awaited
      return reply
    })
    await launchApp()
    await waitFor(() => expect(asked).toBe(true))
  }

  test('reaches a downloaded test with no tap, so it can be started offline', async () => {
    const { server, id, reopen } = await openTest(dueSoon)
    await press(/^Download Fractions/)
    await screen.findByText('Downloaded')
    await server.teacher.patch(`/tests/${id}`, { dueAt: server.clock.in(60 * MINUTE) })
    await visitHome(server, `/tests/${id}`)
    await screen.findByText('Downloaded')

    await server.goOffline()
    server.clock.advance(30 * MINUTE)
    await reopen()
    await expectText('You have 30 minutes')
  })

  test('reaches a test under way from Home, so it is not handed in early offline', async () => {
    const { server, id, reopen } = await openTest(dueSoon)
    await press('Start test')
    await screen.findByRole('timer')
    await server.teacher.patch(`/tests/${id}`, { dueAt: server.clock.in(60 * MINUTE) })
    await visitHome(server, '/attempts')
    await screen.findByText(/^Test · started/)

    await server.goOffline()
    server.clock.advance(30 * MINUTE)
    await reopen()
    await screen.findByRole('timer')
    expect(screen.getByRole('timer')).toHaveTextContent(/30:00/)
  })

  test('is asked for when a test is opened after its old one', async () => {
    const { server, id, reopen } = await openTest(dueSoon)
    await press('Start test')
    await screen.findByRole('timer')
    screen.unmount()
    await server.teacher.patch(`/tests/${id}`, { dueAt: null })
    server.clock.advance(30 * MINUTE)

    let answer = () => {}
    const answered = new Promise<void>((resolve) => (answer = resolve))
    server.meddle(async (request, forward) => {
      if (request.url === '/attempts') await answered
      return forward()
    })
    await reopen()
    await screen.findByText('Time is up')
    answer()
    await waitFor(() => expect(screen.getByRole('radio', { name: '3/4' })).toBeVisible())
  })
})

test('an essay awaits review, then shows its mark, and the key once it is released', async () => {
  const { server, id, reopen } = await openTest((server) => ({
    questions: [server.singleChoice('Half of 6?', ['2', '3'], 1), server.essay('Why?')],
  }))
  await press('Start test')
  await press('2', 'radio')
  await press('Next')
  await typeInEditor('<p>Because</p>')
  await submit()
  await screen.findByText('Awaiting review')
  expect(screen.queryByLabelText(/right/)).toBeNull()

  const [attempt] = (await server.teacher.get(`/attempts?testId=${id}`)).items
  const scores = { [attempt.answers[1].questionId]: 1 }
  await act(async () => {
    await server.teacher.post(`/attempts/${attempt.id}/review`, { scores })
    await server.teacher.post(`/tests/${id}/release-answers`, {})
  })
  server.clock.advance(MINUTE)
  await reopen()
  await expectText('Score 50.0%')
  await waitFor(() => expect(screen.getByLabelText('3, right, but not chosen')).toBeVisible())
})
