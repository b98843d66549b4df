import { screen, waitFor } from '@testing-library/react-native'
import { launchApp, navigate, renderApp, startStandIn } from '../../testing'
import { expectText, press, typeInto, valueIn } from '../../testing/user'
// Compiled here, and not while a test waits for the screen.
import '../editors/EditorScreens'

afterEach(() => jest.restoreAllMocks())

test('a new teacher meets the figures only once there are results', async () => {
  const { teacher, student, group, publishTest, essay } = await startStandIn()
  await renderApp(teacher)
  await screen.findByRole('button', { name: 'Create class' })
  for (const empty of ['No classes yet', 'No tests yet', 'Nothing to review.'])
    await expectText(empty)
  expect(screen.queryByText(/Weakest topics|Worth a look/)).toBeNull()

  const questions = [essay('Why?', [{ term: 'light', weight: 1 }])]
  const { id: testId } = await publishTest(teacher, [group], { questions })
  const { id } = await student.post('/attempts', { testId })
  await student.post(`/attempts/${id}/submit`, { answers: [] })
  await renderApp(teacher)
  await expectText('Weakest topics')
})

test('an essay that is handed in while the Dashboard is open appears on it', async () => {
  const { teacher, student, group, publishTest, essay } = await startStandIn()
  const question = essay('Why?', [])
  const { id: testId } = await publishTest(teacher, [group], { questions: [question] })
  const { setInterval } = globalThis
  jest
    .spyOn(globalThis, 'setInterval')
    .mockImplementation((tick, ms) => setInterval(tick, ms === 10_000 ? 300 : ms))
  await renderApp(teacher)
  await expectText('Nothing to review.')

  const { id } = await student.post('/attempts', { testId })
  await student.post(`/attempts/${id}/submit`, {
    answers: [{ questionId: question.id, text: 'Because.' }],
  })

  await expectText(student.displayName)
})

test('unsaved work is listed until it is saved, after a restart too', async () => {
  const { teacher } = await startStandIn()
  const { id } = await teacher.post('/tests', { title: 'Primes' })
  await renderApp(teacher)
  await press('Create class')
  await typeInto('Title', 'Angles')
  await press('Go back')
  await expectText('New class')
  await navigate('TestEditor', { testId: id })
  await typeInto('Title', 'Prime numbers')
  await teacher.delete(`/tests/${id}`)

  await launchApp()
  await expectText('Changes to a test')
  await press(/^Prime numbers/)
  expect(await valueIn('Title')).toBe('Prime numbers')
  await expectText(/^This test was deleted elsewhere/)
  await press('Save draft')
  await screen.findByText(/^Saved\./)
  await press('Go back')

  await expectText('Angles')
  await waitFor(() => expect(screen.queryByText('Changes to a test')).not.toBeOnTheScreen())
})

test("an administrator's lists say whose each item is", async () => {
  const { admin, teacher, publishTest } = await startStandIn()
  await publishTest(teacher, [])

  await renderApp(admin, 'ItemList', { itemType: 'test' })

  await expectText(`${teacher.displayName} · Maths · 1 question · no group`)
})
