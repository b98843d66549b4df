import { screen, waitFor } from '@testing-library/react-native'
import { renderApp, startStandIn } from '../../../testing'
import { expectText, press } from '../../../testing/user'

async function startWithMistakes() {
  const server = await startStandIn({ students: 4 })
  const { teacher, students, group } = server
  const question = {
    kind: 'numeric',
    prompt: 'What is 1/2 + 1/4?',
    topic: 'fractions',
    accepted: [{ value: 0.75 }],
    explanation: 'Use quarters.',
  }
  const check = await server.publishTest(teacher, [group], { title: 'Sums', questions: [question] })
  const questionId = check.questions[0].id
  for (const [at, text] of ['2/6', '2/6', 'ask Ben', '3/4'].entries()) {
    const { id } = await students[at].post('/attempts', { testId: check.id })
    await students[at].post(`/attempts/${id}/submit`, { answers: [{ questionId, text }] })
  }
  const view = { scope: 'group', scopeId: group.id }
  return { ...server, check, view, ofQuestion: { ...view, ofTest: check.id, questionId } }
}

test('a topic’s commonest mistake opens its students, who alone are sent remedial work', async () => {
  const { teacher, students, view, publishClass } = await startWithMistakes()
  await publishClass(teacher, [], { title: 'Step by step' })
  await renderApp(teacher, 'TopicResults', { ...view, topic: 'fractions' })
  await press(/2 wrote “2\/6”/)
  await expectText('Who gave it')
  await press('Assign remedial')
  await press(/Step by step/, 'radio')
  await press('Send to 2 students')
  await expectText('Sent to 2 students')
  const homes = await Promise.all(students.map((student) => student.get('/home')))
  expect(homes.map(({ recommended }) => recommended.length)).toEqual([1, 1, 0, 0])
})

test('one tap gives half credit', async () => {
  const { teacher, student, ofQuestion } = await startWithMistakes()
  await renderApp(teacher, 'QuestionAnswers', ofQuestion)
  await press('Half credit for 2/6')
  await expectText('50% credit')
  expect(screen.queryByRole('button', { name: 'Accept ask Ben' })).toBeNull()
  expect((await student.get('/attempts')).items).toMatchObject([{ totalPercent: 50 }])
})

test('the class sees no name, no lone answer and no secret key', async () => {
  const { teacher, ofQuestion } = await startWithMistakes()
  await renderApp(teacher, 'ShowQuestion', ofQuestion)
  await expectText('This test’s answers are not released')
  expect(screen.queryByText(/What is 1\/2/)).toBeNull()
  await press('Show it anyway')
  await expectText('2 wrote “2/6”')
  await expectText('2 other answers')
  expect(screen.queryByText(/Student \d|Ben|0\.75|quarters|Show the right answer/)).toBeNull()
})

test('a student’s mistakes and their explanations open with no connection', async () => {
  const server = await startWithMistakes()
  await server.teacher.post(`/tests/${server.check.id}/release-answers`)
  await renderApp(server.student, 'Tabs', { screen: 'Results' })
  await expectText('1 question to go over')
  await server.goOffline()
  await press(/1 question to go over/)
  await expectText('Use quarters.')
})

test('a teacher’s view opens on their own subject, until they clear it', async () => {
  const { teacher, student, group, network, publishTest, singleChoice } = await startWithMistakes()
  const questions = [singleChoice('Red and blue?', ['green', 'purple'], 1, { topic: 'colours' })]
  const art = await publishTest(network.admin, [group], { subject: 'Art', questions })
  const { id } = await student.post('/attempts', { testId: art.id })
  await student.post(`/attempts/${id}/submit`, { answers: [] })
  await renderApp(teacher, 'Tabs', { screen: 'Analytics' })
  await expectText('fractions: 3 of 4 in difficulty')
  expect(screen.queryByText('colours')).toBeNull()
  await press('Filters (1)')
  await press('Clear')
  await press('Done')
  await waitFor(() => expect(screen.getAllByText('colours')).not.toEqual([]))
})
