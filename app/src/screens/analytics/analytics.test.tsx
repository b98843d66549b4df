import { setLocale } from '@hybrid-school/core'
import { act, fireEvent, screen } from '@testing-library/react-native'
import { chooseLanguage } from '../../stores/language'
import { navigate, renderApp, startStandIn } from '../../testing'
import { afterThisTest } from '../../testing/cleanup'
import { expectText, press } from '../../testing/user'
import { selectionOf } from './viewParams'
import { describeWork } from './words'

async function startWithWrongAnswer(fields = {}) {
  const server = await startStandIn({ students: 2 })
  const { teacher, student, group } = server
  const question = server.singleChoice('What is 1/2 + 1/3?', ['2/5', '5/6'], 1, fields)
  const check = await server.publishTest(teacher, [group], { title: 'Sums', questions: [question] })
  const attempt = await student.post('/attempts', { testId: check.id })
  await student.post(`/attempts/${attempt.id}/submit`, {
    answers: [{ questionId: question.id, choice: [0] }],
  })
  return { ...server, check }
}

test('remedial work is sent in three taps from Analytics', async () => {
  const { teacher, student, publishClass } = await startWithWrongAnswer()
  await publishClass(teacher, [], { title: 'Step by step', topics: ['fractions'] })
  await renderApp(teacher, 'Tabs', { screen: 'Analytics' })
  await screen.findByText('fractions: 1 of 2 in difficulty')
  await screen.findByText('Not started · Sums')
  for (const plot of screen.getAllByTestId('plot')) {
    fireEvent(plot, 'layout', { nativeEvent: { layout: { width: 300 } } })
  }
  await screen.findByRole('button', { name: 'fractions: 0.0%, below the threshold' })

  await press('Assign remedial')
  await press(/Step by step/, 'radio')
  await press('Send to 1 student')
  await screen.findByText('Sent to 1 student')
  expect((await student.get('/home')).recommended).toMatchObject([{ title: 'Step by step' }])
})

test('a topic that is weak in two groups opens the chosen group, with the same count', async () => {
  const server = await startWithWrongAnswer()
  const { teacher, network, check } = server
  const other = await network.addUser('student', 'Olga Other')
  await network.addGroup('7B', [teacher, other])
  await teacher.post('/assignments', { itemType: 'test', itemId: check.id, studentIds: [other.id] })
  const attempt = await other.post('/attempts', { testId: check.id })
  await other.post(`/attempts/${attempt.id}/submit`, { answers: [] })
  await renderApp(teacher)

  await press(/2 of 3 in difficulty/)
  await press(/^1 of 1 in difficulty/)
  await expectText('Olga Other')
  expect(screen.queryByText('Student 1')).toBeNull()
})

test('for questions with no topic, work on any topic is offered', async () => {
  const { teacher, publishClass } = await startWithWrongAnswer({ topic: '' })
  await publishClass(teacher, [], { title: 'Step by step', topics: ['fractions'] })
  await renderApp(teacher, 'Tabs', { screen: 'Analytics' })
  await press('Assign remedial')
  await press(/Step by step/, 'radio')
  await press('Send to 1 student')
  await expectText('Sent to 1 student')
})

test('practice is made from free questions, read through and sent, without the test’s own', async () => {
  const { teacher, student, check } = await startWithWrongAnswer()
  const questions = ['A half of 4?', 'A half of 6?'].map((prompt, at) => ({
    ...{ kind: 'numeric', prompt, topic: 'fractions' },
    accepted: [{ value: at + 2 }],
  }))
  await teacher.post('/tests', { title: 'Spare', freeForPractice: true, questions })
  await renderApp(teacher, 'AssignRemedial', {
    scope: 'test',
    scopeId: check.id,
    topic: 'fractions',
  })
  await press(/^Make practice/)
  await expectText(/1 question is left out, to keep a test’s answers secret/)
  await press(/^Question 1/, 'checkbox')
  await press('Send practice to 1 student')
  await expectText('Sent to 1 student')
  const [{ itemId }] = (await student.get('/home')).recommended
  expect((await student.get(`/classes/${itemId}`)).questions).toMatchObject([
    { prompt: 'A half of 6?' },
  ])
})

test('a test is not offered as remedial work on itself', async () => {
  const { teacher, check, publishClass } = await startWithWrongAnswer()
  await publishClass(teacher, [], { title: 'Step by step', topics: ['fractions'] })
  await renderApp(teacher, 'AssignRemedial', {
    scope: 'test',
    scopeId: check.id,
    topic: 'fractions',
  })
  await screen.findByRole('radio', { name: /Step by step/ })
  expect(screen.queryByRole('radio', { name: /Sums/ })).toBeNull()
})

test('from a group’s view, the test that was failed is not offered', async () => {
  const { teacher, publishClass } = await startWithWrongAnswer()
  await publishClass(teacher, [], { title: 'Step by step', topics: ['fractions'] })
  await renderApp(teacher, 'Tabs', { screen: 'Analytics' })
  await press('Assign remedial')
  await screen.findByRole('radio', { name: /Step by step/ })
  expect(screen.queryByRole('radio', { name: /Sums/ })).toBeNull()
})

test('remedial work is withdrawn from one student after a question, even before any result', async () => {
  const { teacher, students, publishClass } = await startStandIn({ students: 2 })
  const { id: itemId } = await publishClass(teacher, [], { title: 'Step by step' })
  const studentIds = students.map(({ id }) => id)
  await teacher.post('/assignments/remedial', { itemType: 'class', itemId, studentIds })
  const recommended = () =>
    Promise.all(students.map(async (each) => (await each.get('/home')).recommended.length))
  await renderApp(teacher, 'Tabs', { screen: 'Analytics' })

  await press(/0 of 2 finished/)
  await press('Withdraw from Student 2')
  await expectText('Withdraw this from Student 2?')
  expect(await recommended()).toEqual([1, 1])
  await press('Withdraw it')
  await expectText('Withdrawn from Student 2.')
  expect(await recommended()).toEqual([1, 0])
})

test('a group’s view of one test leads with the average of the graded while essays wait', async () => {
  const server = await startStandIn({ students: 2 })
  const { teacher, group } = server
  const questions = [server.singleChoice('?', ['no', 'yes'], 1), server.essay('Why?', [])]
  const { id: testId } = await server.publishTest(teacher, [group], { questions })
  let attempt
  for (const [at, student] of server.students.entries()) {
    attempt = await student.post('/attempts', { testId })
    const answers = [
      { questionId: questions[0].id, choice: [1 - at] },
      { questionId: questions[1].id, text: 'To grow.' },
    ]
    await student.post(`/attempts/${attempt.id}/submit`, { answers })
  }
  await teacher.post(`/attempts/${attempt.id}/review`, { scores: { [questions[1].id]: 0 } })
  await renderApp(teacher, 'Insight', { scope: 'group', scopeId: group.id, testId })
  await expectText('Average of 1 marked')
})

test('a student is not told to practise “No topic”', async () => {
  const { student } = await startWithWrongAnswer({ topic: '' })
  await renderApp(student)
  await navigate('Tabs', { screen: 'Results' })
  await expectText('Go over your tests below')
})

test('a teacher is told of questions with no topic, not of a topic by that name', async () => {
  const { teacher } = await startWithWrongAnswer({ topic: '' })
  await renderApp(teacher, 'Tabs', { screen: 'Analytics' })
  await expectText('Questions with no topic: 1 of 2 in difficulty')
})

test('a test’s results say how many attempts they cover while essays wait', async () => {
  const server = await startStandIn({ students: 3 })
  const question = server.essay('Why?', [])
  const quiz = await server.publishTest(server.teacher, [server.group], { questions: [question] })
  let attempt
  for (const student of server.students) {
    attempt = await student.post('/attempts', { testId: quiz.id })
    await student.post(`/attempts/${attempt.id}/submit`, {
      answers: [{ questionId: question.id, text: 'To grow.' }],
    })
  }
  await server.teacher.post(`/attempts/${attempt.id}/review`, { scores: { [question.id]: 0 } })
  await renderApp(server.teacher, 'TestResults', { testId: quiz.id })
  await expectText(/figures cover 1 of 3 attempts/)
})

test('a key is fixed from the test’s results', async () => {
  const { teacher, student, check } = await startWithWrongAnswer()
  await renderApp(teacher, 'TestResults', { testId: check.id })
  await press(/Question 1/)
  await press('Fix key and mark again')
  await press(/2\/5/, 'radio')
  await press('Save and mark again')
  await screen.findByText('Key fixed. Every attempt is marked again.')
  expect((await student.get('/attempts')).items).toMatchObject([{ totalPercent: 100 }])
})

test('a student sees their own results', async () => {
  const { student } = await startWithWrongAnswer()
  await renderApp(student)
  await navigate('Tabs', { screen: 'Results' })
  await screen.findByText('Practise next: fractions')
  await screen.findByRole('button', { name: /Sums/ })
  expect(screen.getByRole('button', { name: /Sums/ })).toHaveTextContent(/0\.0%/)
})

const wednesday = new Date(2028, 2, 1, 12).getTime()

test.each([
  ['7', { from: '2028-02-24' }],
  ['2027-12_2028-02', { from: '2027-12-01', to: '2028-02-29' }],
  ['2027-13_2028-02', {}],
  ['soon', {}],
])('the period %s is asked for as %o', (period, dates) => {
  const view = { scope: 'group', scopeId: 'g' }
  expect(selectionOf({ ...view, period }, wednesday)).toEqual({ ...view, ...dates })
})

test('a download says since when its phone has been silent', () => {
  const lastSyncAt = new Date(2028, 1, 25, 15).toISOString()
  expect(describeWork({ status: 'downloaded', lastSyncAt }, wednesday)).toBe(
    'Downloaded, not synced since Friday',
  )
})

test('questions with no topic are called so in the reader’s language, in every chart', async () => {
  const { teacher, group } = await startWithWrongAnswer({ topic: '' })
  await renderApp(teacher, 'Insight', { scope: 'group', scopeId: group.id })
  afterThisTest(() => setLocale('en'))
  await act(() => chooseLanguage('es'))
  await navigate('Insight', { scope: 'group', scopeId: group.id })

  await screen.findByLabelText(/^Student 1, Sin tema:/)
  expect(screen.queryAllByText(/No topic/, { includeHiddenElements: true })).toHaveLength(0)
  expect(screen.queryAllByLabelText(/No topic/)).toHaveLength(0)
})
