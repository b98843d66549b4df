import { defaultScheduler, notifyManager } from '@tanstack/react-query'
import { act, screen, waitFor } from '@testing-library/react-native'
import '../../components/richText/testing/editor'
import { launchApp, navigate, noConnection, renderApp, startStandIn } from '../../testing'
import { afterThisTest } from '../../testing/cleanup'
import { chooseDate } from '../../testing/chooseDate'
import { expectText, press, typeInto, valueIn } from '../../testing/user'
// Compiled here, and not while a test waits for the screen.
import './EditorScreens'
import { toValues } from './formModel'
import { keptEditsOf } from './keptEdits'

// The preview can hold videos and files, but none is opened here.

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

test('"Replace it with mine" takes what was typed while the refused save was under way', async () => {
  const { teacher, publishClass, meddle } = await startStandIn()
  const { id } = await publishClass(teacher, [])
  await renderApp(teacher, 'ClassEditor', { classId: id })
  await typeInto('Title', 'Mine')
  await teacher.patch(`/classes/${id}`, { title: 'Theirs' })
  let answer
  meddle(async (request, forward) => {
    if (request.method === 'patch' && !answer) await new Promise((resolve) => (answer = resolve))
    return forward()
  })
  await press('Save changes')
  await waitFor(() => expect(answer).toBeDefined())
  await typeInto('Title', 'Mine, and more')
  answer()
  await press('Replace it with mine')
  await screen.findByText('Saved.')

  expect((await teacher.get(`/classes/${id}`)).title).toBe('Mine, and more')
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
  await waitFor(() => expect(screen.queryByText(/Not saved/)).not.toBeOnTheScreen())

  expect(await valueIn('Title')).toBe(title)
  expect((await teacher.get(`/classes/${id}`)).title).toBe(title)
})

test('a draft that was deleted elsewhere keeps what was typed, and is saved as a new one', async () => {
  const { teacher } = await startStandIn()
  const { id } = await teacher.post('/classes', { title: 'Angles' })
  await teacher.patch(`/classes/${id}`, { subject: 'Old' })
  await renderApp(teacher, 'ClassEditor', { classId: id })
  await typeInto('Subject', 'Geometry')
  await teacher.delete(`/classes/${id}`)
  // As in a browser, the form is drawn again before the screen hears of the cache's change.
  notifyManager.setScheduler((notify) => setTimeout(notify, 200))
  afterThisTest(async () => notifyManager.setScheduler(defaultScheduler))

  await press('Save draft')
  await expectText('Draft')
  await act(async () => {})
  expect(await valueIn('Subject')).toBe('Geometry')
  await expectText('Saved. It had been deleted elsewhere, so this is a new draft.')

  await typeInto('Title', 'Lines')
  await press('Save draft')
  await screen.findByText('Saved.')
  expect((await teacher.get('/classes')).items).toMatchObject([
    { title: 'Lines', subject: 'Geometry' },
  ])
})

test.each([
  ['is deleted', ({ admin }, club) => admin.delete(`/groups/${club.id}`)],
  [
    'goes to another teacher',
    ({ admin }, club) => admin.patch(`/groups/${club.id}`, { teacherIds: [] }),
  ],
])('edits are saved without a ticked group that %s meanwhile', async (_name, lose) => {
  const standIn = await startStandIn()
  const { network, teacher, group, publishClass } = standIn
  const club = await network.addGroup('Club', [teacher])
  const { id } = await publishClass(teacher, [group])
  await renderApp(teacher, 'ClassEditor', { classId: id })
  await typeInto('Title', 'Mine')
  await press('Club', 'checkbox')
  await lose(standIn, club)

  await press('Save changes')

  await screen.findByText('Saved. Left out: 1 group that you no longer teach.')
  expect(await teacher.get(`/classes/${id}`)).toMatchObject({ title: 'Mine', groupIds: [group.id] })
  expect(screen.queryByRole('checkbox', { name: 'Club' })).toBeNull()
})

test('an unfinished question is saved in a draft, and publishing says what it lacks', async () => {
  const { teacher } = await startStandIn()
  await renderApp(teacher, 'TestEditor')
  await typeInto('Title', 'Primes')
  await press('Add single choice')
  await typeInto('Option A', '2')
  await press('Save draft')
  await screen.findByText('Saved.')
  const [{ id }] = (await teacher.get('/tests')).items
  expect((await teacher.get(`/tests/${id}`)).questions).toMatchObject([
    { prompt: '', options: ['2', ''], correct: [] },
  ])

  await typeInto('Points', 'lots')
  await press('Publish')
  await expectText('Enter a number from 0.01 to 1000.')
  await expectText('Mark the correct option.')
  expect(screen.getAllByText('Fill this in.')).toHaveLength(2)
  await typeInto('Points', '2')
  await typeInto('Question', 'Which is prime?')
  await waitFor(() => expect(screen.getAllByText('Fill this in.')).toHaveLength(1))
  expect((await teacher.get(`/tests/${id}`)).status).toBe('draft')

  await press('Save draft')
  await waitFor(() => expect(screen.queryByText('Fill this in.')).not.toBeOnTheScreen())
})

test("the server's refusal names the question in words, and stands beside its field", async () => {
  const { teacher, publishTest, singleChoice } = await startStandIn()
  const questions = [singleChoice('One?', ['a', 'b'], 0), singleChoice('Two?', ['c', 'd'], 0)]
  const { id } = await publishTest(teacher, [], { questions })
  await renderApp(teacher, 'TestEditor', { testId: id })
  await press(/Two\?/)
  await typeInto('Option A', 'd')
  await typeInto('Option B', 'c')

  await press('Save changes')

  const problem = 'A published question keeps its options. Copy the test to change that.'
  await expectText(`Not saved. Question 2: ${problem}`)
  await expectText(problem)
})

test('a keyword that can never match is refused, but a published one does not bar closing', async () => {
  const { teacher, publishTest, essay } = await startStandIn()
  const questions = [essay('Why?', [{ term: '?', weight: 1 }])]
  const { id } = await publishTest(teacher, [], { questions })
  await renderApp(teacher, 'TestEditor', { testId: id })

  await press('More actions')
  await press('Close test')
  await press('Close now')
  await screen.findByText('The test is closed.')

  await press(/question 1 · /i)
  await typeInto('Keyword 1', '...')
  await press('Save changes')
  await expectText('No answer can match this. Use a word or a number.')
  expect(await valueIn('Keyword 1')).toBe('...')

  await typeInto('Keyword 1', 'light')
  await press('Save changes')
  await screen.findByText('Saved.')
  expect((await teacher.get(`/tests/${id}`)).questions[0].keywords[0].term).toBe('light')
})

test('a class with an empty video block can be saved, but not published', async () => {
  const { teacher } = await startStandIn()
  await renderApp(teacher, 'ClassEditor')
  await typeInto('Title', 'Film')
  await press('Add video')
  await press('Publish')
  await screen.findByText('Part 1 has no video yet. Add it, or remove the part.')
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
  await screen.findByText('Archived, because it has reached students’ devices.')
  await screen.findByText('No tests yet')
})

test('the other kinds are written, stored scrambled, and unchanged by saving again', async () => {
  const { teacher } = await startStandIn()
  await renderApp(teacher, 'TestEditor')
  async function write(kind, fields) {
    await press(`Add ${kind}`)
    for (const [label, text] of Object.entries(fields)) await typeInto(label, text)
  }
  await typeInto('Title', 'Matter')
  await press('7A', 'checkbox')
  await write('true or false', { Question: 'Ice floats.' })
  await press('Option A is correct', 'radio')
  await write('ordering', { Question: 'Smallest first.', 'Item 1': 'Atom', 'Item 2': 'Cell' })
  await write('matching', { Question: 'Match.', 'Item 1': 'Iron', 'Match 1': 'Fe' })
  await typeInto('Item 2', 'Tin')
  await typeInto('Match 2', 'Sn')
  await write('gaps in a text', { Question: 'Ice < [[1]].', 'Answer 1': 'water' })
  await write('number', { Question: 'Half?', 'Answer 1': '1 2 3' })
  await press('Publish')
  await screen.findByText('Enter one number.')
  await typeInto('Answer 1', '1/2')
  await press('Publish')
  await screen.findByText('Published.')

  const [{ id }] = (await teacher.get('/tests')).items
  const { questions } = await teacher.get(`/tests/${id}`)
  expect(questions).toMatchObject([
    { kind: 'single', options: ['True', 'False'], correct: [0] },
    { options: ['Cell', 'Atom'], correct: [1, 0] },
    { stems: ['Iron', 'Tin'], options: ['Sn', 'Fe'], correct: [1, 0] },
    { prompt: 'Ice < [[1]].', gaps: [{ kind: 'short', accepted: [{ text: 'water' }] }] },
    { accepted: [{ value: 0.5 }] },
  ])

  await typeInto('Title', 'Matter again')
  await press('Save changes')
  await screen.findByText('Saved.')
  expect((await teacher.get(`/tests/${id}`)).questions).toEqual(questions)
})

test('plain typing that an earlier release kept is opened and saved as it was typed', async () => {
  const { teacher } = await startStandIn()
  const { key } = await renderApp(teacher)
  const { passages, shuffleOptions, shuffleQuestions, ...values } = toValues(undefined)
  const typed = { kind: 'single', prompt: 'Is a <b> & c?', options: ['<', '>'], correct: [1] }
  const question = { id: 'q', points: '1', topic: '', ...typed }
  const parts = [{ id: 'q', type: 'question', html: '', mediaUrl: null, question }]
  const id = '6f1c1f0e-5d0b-4c57-9d0a-0d6f6d1f7a11'
  await keptEditsOf(key, 'test').write({
    id,
    revision: null,
    values: { ...values, title: 'Signs', parts },
  })

  await navigate('TestEditor')
  await press('Save draft')
  await screen.findByText('Saved.')
  expect((await teacher.get(`/tests/${id}`)).questions).toMatchObject([typed])
})

test('a question is added from another item with its passage, and practice in a test is pointed out', async () => {
  const { teacher, group, publishClass } = await startStandIn()
  const question = { id: 'melts', kind: 'short', prompt: 'What melts?', passageId: 'ice' }
  await publishClass(teacher, [], {
    passages: [{ id: 'ice', html: '<p>Ice was left out.</p>' }],
    questions: [{ ...question, accepted: [{ text: 'ice' }] }],
    blocks: [{ type: 'question', questionId: 'melts' }],
  })
  await renderApp(teacher, 'TestEditor')
  await typeInto('Title', 'Matter')
  await press('Add from my questions')
  await screen.findByText('It is in a class, so students may know its answer.')
  await press(/^What melts/, 'checkbox')
  await press('Add 1 question')
  await press(/^Question 1/i)
  await typeInto('Question', 'What turns to water?')
  await press('7A', 'checkbox')
  await press('Publish')
  await screen.findByText(/^Question 1 is also practice in a published class/)
  await press('Publish with them')
  await screen.findByText('Published.')

  const [{ id }] = (await teacher.get('/tests')).items
  const { questions, passages, groupIds } = await teacher.get(`/tests/${id}`)
  expect(groupIds).toEqual([group.id])
  expect(passages).toMatchObject([{ html: '<p>Ice was left out.</p>' }])
  expect(questions).toMatchObject([
    { prompt: 'What turns to water?', accepted: [{ text: 'ice' }], passageId: passages[0].id },
  ])
})
