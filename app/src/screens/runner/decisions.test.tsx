import { act, screen, waitFor } from '@testing-library/react-native'
import { downloadOnlyWhenAsked, renderApp, startStandIn } from '../../testing'
import { expectText, press } from '../../testing/user'

const HOUR = 3_600_000

async function sitting() {
  const server = await startStandIn()
  const questions = [
    server.singleChoice('Half of 6?', ['2', '3'], 1),
    server.singleChoice('Half of 8?', ['4', '5'], 0),
  ]
  const { id } = await server.publishTest(server.teacher, [server.group], { questions })
  await downloadOnlyWhenAsked(server.student)
  await renderApp(server.student, 'TestRunner', { testId: id })
  await press('Start test')
  await press('Next')
  /** The phone hears of the teacher's change in the reply to its next save. */
  async function answerAfter(method: 'PATCH' | 'DELETE', change?: object) {
    await act(() => server.teacher.send(method, `/tests/${id}`, change))
    await press('4', 'radio')
    await server.goOffline()
    await server.goOnline()
  }
  return { server, id, answerAfter }
}

test('a test deleted on question 2 says so, keeps the answers, and is marked only if handed in', async () => {
  const { server, answerAfter } = await sitting()
  await answerAfter('DELETE')
  await expectText('Your teacher has closed this test')
  await expectText(/You answered 1 of 2 questions/)
  expect((await server.teacher.get('/attempts')).items).toMatchObject([{ totalPercent: null }])
  await press('Submit what I have')
  await press('Submit answers')
  await expectText('Score 50.0%')
})

test('a test stopped by a wrong due date goes on from the same question', async () => {
  const { server, id, answerAfter } = await sitting()
  await answerAfter('PATCH', { dueAt: server.clock.in(-365 * 24 * HOUR) })
  await expectText('Your teacher has closed this test')
  await act(() => server.teacher.patch(`/tests/${id}`, { dueAt: null }))
  await server.goOffline()
  await server.goOnline()
  await waitFor(() => expect(screen.getByRole('radio', { name: '4' })).toBeChecked())
})

test('a test unassigned in mid-sitting says so, and can be finished', async () => {
  const { answerAfter } = await sitting()
  await answerAfter('PATCH', { groupIds: [] })
  await expectText(/taken off your list/)
  await press('Submit')
  await press('Submit answers')
  await expectText('Score 50.0%')
})

test('declined late answers are explained on the result, and can still be read', async () => {
  const server = await startStandIn()
  const { teacher, student, clock } = server
  const questions = [server.singleChoice('Half of 6?', ['2', '3'], 1), server.essay('Why?')]
  const test = await server.publishTest(teacher, [server.group], {
    questions,
    dueAt: clock.in(HOUR),
  })
  const path = `/attempts/${(await student.post('/attempts', { testId: test.id })).id}`
  await student.patch(path, { answers: [{ questionId: questions[0].id, choice: [1] }] })
  clock.advance(2 * HOUR)
  await student.post(`${path}/submit`, {
    answers: [{ questionId: questions[1].id, text: 'Two threes' }],
  })
  await teacher.post(`${path}/decline`, {})

  await renderApp(student, 'TestRunner', { testId: test.id })
  await expectText(/Your teacher declined the answers that came after the deadline/)
  await expectText('Your late answers')
  await expectText('Two threes')
})
