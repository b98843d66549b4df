import { screen, waitFor } from '@testing-library/react-native'
import { launchApp, navigate, noConnection, renderApp, startStandIn } from '../../testing'
import { chooseDate } from '../../testing/chooseDate'
import { press, typeInto, valueIn } from '../../testing/user'
// Compiled here, and not while a test waits for the screen.
import './EditorScreens'

// The preview can hold videos and files, but none is opened here.
jest.mock('expo-video', () => ({}))
jest.mock('expo-intent-launcher', () => ({}))

test('a test is built and published, with its key following a removed option', async () => {
  const { teacher, group } = await startStandIn()
  await renderApp(teacher)
  await screen.findByText('No tests yet')
  await press('Create test')
  await typeInto('Title', 'Primes')
  await press('Add multiple choice')
  await typeInto('Question', 'Which are prime?')
  await press('Add option')
  await press('Add option')
  for (const [letter, text] of Object.entries({ A: 'typo', B: '2', C: '4', D: '5' }))
    await typeInto(`Option ${letter}`, text)
  await typeInto('Points', '1,5')
  await press('Publish')
  await screen.findByText('Mark the correct option.')

  await press('Option B is correct', 'checkbox')
  await press('Option D is correct', 'checkbox')
  await press('Remove Option A')
  await press('7A', 'checkbox')
  await press('Publish')
  await screen.findByText('Published.')

  const [{ id }] = (await teacher.get('/tests')).items
  expect(await teacher.get(`/tests/${id}`)).toMatchObject({
    groupIds: [group.id],
    questions: [{ kind: 'multi', options: ['2', '4', '5'], correct: [0, 2], points: 1.5 }],
  })
})

test("a due date is chosen with the phone's own picker", async () => {
  const { teacher, publishTest } = await startStandIn()
  const quiz = await publishTest(teacher, [])
  const chosen = '2099-03-01T09:30:00.000Z'
  await renderApp(teacher, 'TestEditor', { testId: quiz.id })

  await chooseDate('Due date', chosen)
  await press('Save changes')
  await screen.findByText('Saved.')

  expect((await teacher.get(`/tests/${quiz.id}`)).dueAt).toBe(chosen)
})

test('typing outlives a failed save and the app being killed', async () => {
  const { teacher, goOffline, goOnline } = await startStandIn()
  await renderApp(teacher, 'ClassEditor')
  await typeInto('Title', 'Angles')
  await goOffline()
  await press('Save draft')
  await screen.findByText('Not saved. You are offline.')

  await goOnline()
  await launchApp()
  await navigate('ClassEditor')
  expect(await valueIn('Title')).toBe('Angles')
  await press('Save draft')
  await screen.findByText('Saved.')
  expect((await teacher.get('/classes')).items).toMatchObject([{ title: 'Angles' }])
})

test('a save whose reply is lost makes one class when it is tried again', async () => {
  const { teacher, meddle } = await startStandIn()
  await renderApp(teacher, 'ClassEditor')
  await typeInto('Title', 'Angles')
  meddle(async (request, forward) => {
    const reply = await forward()
    return request.method === 'post' ? noConnection(request, forward) : reply
  })
  await press('Save draft')
  await screen.findByText('Not saved. You are offline.')

  meddle()
  await press('Save draft')
  await screen.findByText('Saved.')
  expect((await teacher.get('/classes')).items).toHaveLength(1)
})

test('what is typed while a save is under way is not replaced by its reply', async () => {
  const { teacher, meddle } = await startStandIn()
  await renderApp(teacher, 'ClassEditor')
  await typeInto('Title', 'Angles')
  let answer
  meddle(async (request, forward) => {
    if (request.method === 'post') await new Promise((resolve) => (answer = resolve))
    return forward()
  })
  await press('Save draft')
  await waitFor(() => expect(answer).toBeDefined())
  await typeInto('Title', 'Angles and lines')
  answer()
  await screen.findByText('Saved.')

  expect(await valueIn('Title')).toBe('Angles and lines')
  await press('Save draft')
  await screen.findByText('Draft')
  expect((await teacher.get('/classes')).items).toMatchObject([{ title: 'Angles and lines' }])
})

test.each([
  ['Replace it with mine', 'Mine'],
  ['Discard mine and load theirs', 'Theirs'],
])('an edit made elsewhere stands until the teacher chooses "%s"', async (choice, title) => {
  const { teacher, publishClass } = await startStandIn()
  const { id } = await publishClass(teacher, [])
  await renderApp(teacher, 'ClassEditor', { classId: id })
  await typeInto('Title', 'Mine')
  await teacher.patch(`/classes/${id}`, { title: 'Theirs' })
  await launchApp()
  await navigate('ClassEditor', { classId: id })

  await press('Save changes')
  await screen.findByText('Changed elsewhere')
  expect((await teacher.get(`/classes/${id}`)).title).toBe('Theirs')
  await press(choice)
  await waitFor(() => expect(screen.queryByText(/Not saved/)).toBeNull())

  expect(await valueIn('Title')).toBe(title)
  expect((await teacher.get(`/classes/${id}`)).title).toBe(title)
})

test('a class that was deleted elsewhere is brought back by saving', async () => {
  const { teacher } = await startStandIn()
  const { id } = await teacher.post('/classes', { title: 'Angles' })
  await renderApp(teacher, 'ClassEditor', { classId: id })
  await typeInto('Subject', 'Geometry')
  await teacher.delete(`/classes/${id}`)

  await press('Save draft')
  await screen.findByText('Saved.')
  expect(await teacher.get(`/classes/${id}`)).toMatchObject({
    title: 'Angles',
    subject: 'Geometry',
  })
})

test('a class with an empty video block can be saved, but not published', async () => {
  const { teacher } = await startStandIn()
  await renderApp(teacher, 'ClassEditor')
  await typeInto('Title', 'Film')
  await press('Add video')
  await press('Publish')
  await screen.findByText('Block 1 has no video yet. Add it, or remove the block.')
  await press('Save draft')
  await screen.findByText('Saved.')
  expect((await teacher.get('/classes')).items).toMatchObject([{ status: 'draft', partCount: 1 }])
})

test('a test is closed, and deleting it archives it once a student has opened it', async () => {
  const { teacher, student, group, publishTest } = await startStandIn()
  const { id } = await publishTest(teacher, [group])
  await student.get(`/tests/${id}`)
  await renderApp(teacher)
  await press(/^Fractions check/)

  await press('More actions')
  await press('Close test')
  await press('Close now')
  await screen.findByText('The test is closed.')
  expect((await student.send('GET', `/tests/${id}`)).status).toBe(410)

  await press('More actions')
  await press('Delete test')
  await press('Delete')
  await screen.findByText('Archived, because students have opened it.')
  await screen.findByText('No tests yet')
})
