import { screen } from '@testing-library/react-native'
import { Button } from '../../components/ui'
import { markKeywords } from '../../questions/essay'
import { renderApp, renderAs, startStandIn } from '../../testing'
import { expectText, press, typeInto, valueIn } from '../../testing/user'
import { useReviewList } from './hooks'
import { NeedsReview } from './NeedsReview'

const HOUR = 3_600_000
const SCORE = /Score for question 1/

async function setUp({ students = 1, keywords = [], submitAfter = 0 } = {}) {
  const server = await startStandIn({ students })
  const question = server.essay('What does a plant need?', keywords, { points: 10 })
  const { id: testId } = await server.publishTest(server.teacher, [server.group], {
    questions: [question],
    dueAt: server.clock.in(HOUR),
  })
  const ids = []
  for (const student of server.students) ids.push((await student.post('/attempts', { testId })).id)
  server.clock.advance(submitAfter)
  const submit = (place) =>
    server.students[place].post(`/attempts/${ids[place]}/submit`, {
      answers: [{ questionId: question.id, text: '<p>Light &amp; <b>Water</b></p>' }],
    })
  await submit(0)
  const stored = (place = 0) => server.teacher.get(`/attempts/${ids[place]}`)
  return { ...server, attemptId: ids[0], submit, stored }
}

test('an essay is marked with a decimal comma, and the next one opens', async () => {
  const { teacher, attemptId, submit, stored } = await setUp({ students: 2 })
  await submit(1)
  await renderApp(teacher, 'Review', { attemptId })
  await typeInto(SCORE, '10,5')
  await press('Save and next')
  await screen.findByText('Give a score from 0 to 10.')
  await typeInto(SCORE, '7,5')
  await press('Save and next')
  await screen.findByRole('heading', { name: 'Student 2' })
  expect(await valueIn(SCORE)).toBe('')
  expect((await stored()).totalPercent).toBe(75)
})

test('a keyword score is confirmed exactly, not as rounded for the screen', async () => {
  const keywords = ['water', 'soil', 'air'].map((term) => ({ term, weight: 1 }))
  const { teacher, attemptId } = await setUp({ keywords })
  await renderApp(teacher, 'Review', { attemptId })
  expect(await valueIn(SCORE)).toBe('3.33')
  expect(screen.getByTestId('matched-keyword')).toHaveTextContent('Water')
  await press(/Confirm this score/, 'checkbox')
  await press('Save')
  await screen.findByText('Saved. Student 1 has 33.3%.')
  const { answers } = await teacher.get(`/attempts/${attemptId}/review`)
  expect(answers[0].teacherScore).toBeCloseTo(10 / 3, 10)
})

test('marking one essay leaves another open to a regrade', async () => {
  const { teacher, student, group, essay, publishTest } = await startStandIn()
  const misspelt = essay('What do we breathe?', [{ term: 'oxigen', weight: 1 }], { points: 4 })
  const open = essay('Why?', [], { points: 4 })
  const { id: testId } = await publishTest(teacher, [group], { questions: [open, misspelt] })
  const { id } = await student.post('/attempts', { testId })
  const answers = [{ questionId: misspelt.id, text: 'Oxygen' }]
  await student.post(`/attempts/${id}/submit`, { answers })
  await renderApp(teacher, 'Review', { attemptId: id })
  await typeInto(SCORE, '3')
  await press('Save')
  await screen.findByText('Score 37.5%')

  const fixed = { ...misspelt, keywords: [{ term: 'oxygen', weight: 1 }] }
  await teacher.patch(`/tests/${testId}`, { questions: [open, fixed] })
  expect((await teacher.get(`/attempts/${id}`)).scorePerQuestion).toEqual([3, 4])
})

test('declining late work can be undone', async () => {
  const keywords = [{ term: 'water', weight: 1 }]
  const { teacher, attemptId } = await setUp({ keywords, submitAfter: 2 * HOUR })
  await teacher.post(`/attempts/${attemptId}/decline`, {})
  await renderApp(teacher, 'Review', { attemptId })
  await press('Undo decline')
  await screen.findByText('Finished late')
  await press('Accept')
  await screen.findByText('Score 100.0%')
})

test('a typed score survives a failed save and a stray Back', async () => {
  const { teacher, attemptId, goOffline, goOnline, stored } = await setUp()
  await renderApp(teacher, 'Review', { attemptId })
  await typeInto(SCORE, '6')
  await goOffline()
  await press('Save')
  await screen.findByText(/^Not saved/)
  await press('Go back')
  await press('Stay')
  await goOnline()
  await press('Save')
  await screen.findByText('Score 60.0%')
  expect((await stored()).totalPercent).toBe(60)
})

test('"Accept all" takes late work, and leaves what was never handed in', async () => {
  const keywords = [{ term: 'water', weight: 1 }]
  const { teacher, app, stored } = await setUp({ students: 2, keywords, submitAfter: 2 * HOUR })
  await app.jobs.runDue()
  await renderAs(teacher, <NeedsReview />)
  await screen.findByText('Finished late')
  await screen.findByText('Not handed in')
  await press('Accept all late work (1)')
  await screen.findByText('1 late test accepted.')
  expect(await stored(0)).toMatchObject({ state: 'graded', totalPercent: 100 })
  expect(await stored(1)).toMatchObject({ holdReason: 'provisional' })
})

test('"Needs review" is not left blank when only one of its lists has ever loaded', async () => {
  const { teacher, meddle } = await startStandIn()
  const refuse = (kinds) =>
    meddle((request, forward) => {
      if (kinds.includes(request.params?.kind)) request.params.kind = 'unknown'
      return forward()
    })
  function UpdateEssays() {
    const { status, refetch } = useReviewList('essays')
    return <Button label={`Essays: ${status}`} onPress={refetch} />
  }
  refuse(['held'])
  await renderAs(
    teacher,
    <>
      <NeedsReview />
      <UpdateEssays />
    </>,
  )
  await screen.findByText('Essays: success')
  refuse(['held', 'essays'])
  await press('Essays: success')
  await screen.findByText('Essays: error')
  await expectText('This did not load.')
})

test('keywords that overlap are marked without repeating any text', () => {
  const keywords = [{ spans: [{ start: 2, end: 16 }] }, { spans: [{ start: 2, end: 8 }] }]
  expect(markKeywords({ text: 'a carbon dioxide.', keywords })).toEqual([
    { text: 'a ', matched: false },
    { text: 'carbon dioxide', matched: true },
    { text: '.', matched: false },
  ])
})
