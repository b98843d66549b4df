import { screen, waitFor } from '@testing-library/react-native'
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
  const submit = (place, text = '<p>Light &amp; <b>Water</b></p>') =>
    server.students[place].post(`/attempts/${ids[place]}/submit`, {
      answers: [{ questionId: question.id, text }],
    })
  await submit(0)
  const stored = (place = 0) => server.teacher.get(`/attempts/${ids[place]}`)
  return { ...server, testId, questionId: question.id, attemptId: ids[0], submit, stored }
}

const openMarking = ({ teacher, testId, attemptId }) =>
  renderApp(teacher, 'Marking', { itemId: testId, workId: attemptId })

const expectPercent = (stored, percent, place = 0) =>
  waitFor(async () => expect((await stored(place)).totalPercent).toBe(percent))

test('an essay is marked with a decimal comma, and the next one opens', async () => {
  const room = await setUp({ students: 2 })
  await room.submit(1, 'Soil')
  await openMarking(room)
  await typeInto(SCORE, '10,5')
  await press('Save')
  await screen.findByText('Give a score from 0 to 10.')
  await typeInto(SCORE, '7,5')
  await press('Save')
  await screen.findByRole('heading', { name: 'Student 2' })
  expect(await valueIn(SCORE)).toBe('')
  await expectPercent(room.stored, 75)
})

test('one tap marks identical answers, or gives a comment with its score', async () => {
  const room = await setUp({ students: 3 })
  await room.submit(1)
  await room.submit(2, 'Soil')
  const comment = { itemId: room.testId, questionId: room.questionId, text: 'And light?', score: 2 }
  await room.teacher.post('/stock-comments', comment)
  await openMarking(room)
  await screen.findByText('2 students wrote this')
  await press('Give 8')
  await screen.findByRole('heading', { name: 'Student 3' })
  await press(/And light/, 'checkbox')
  await screen.findByText('3 of 3 marked')
  for (const [place, percent] of [80, 80, 20].entries())
    await expectPercent(room.stored, percent, place)
})

test('a keyword score is confirmed exactly, not as rounded for the screen', async () => {
  const keywords = ['water', 'soil', 'air'].map((term) => ({ term, weight: 1 }))
  const { teacher, attemptId } = await setUp({ keywords })
  await renderApp(teacher, 'Review', { attemptId })
  await press('Mark question 1')
  await press('Confirm 3.33, from the keywords')
  await waitFor(async () => {
    const { answers } = await teacher.get(`/attempts/${attemptId}/review`)
    expect(answers[0].teacherScore).toBeCloseTo(10 / 3, 10)
  })
})

test('marking one essay leaves another open to a regrade', async () => {
  const { teacher, student, group, essay, publishTest } = await startStandIn()
  const misspelt = essay('What do we breathe?', [{ term: 'oxigen', weight: 1 }], { points: 4 })
  const open = essay('Why?', [], { points: 4 })
  const { id: testId } = await publishTest(teacher, [group], { questions: [misspelt, open] })
  const { id } = await student.post('/attempts', { testId })
  const answers = [{ questionId: misspelt.id, text: 'Oxygen' }]
  await student.post(`/attempts/${id}/submit`, { answers })
  await openMarking({ teacher, testId, attemptId: id })
  await press('Give 3')
  await expectPercent(() => teacher.get(`/attempts/${id}`), 37.5)

  const fixed = { ...misspelt, keywords: [{ term: 'oxygen', weight: 1 }] }
  await teacher.patch(`/tests/${testId}`, { questions: [fixed, open] })
  expect((await teacher.get(`/attempts/${id}`)).scorePerQuestion).toEqual([4, 3])
})

test('a student reads a comment on their result', async () => {
  const { teacher, student, testId } = await setUp()
  const [essay] = (await teacher.get(`/marking/${testId}`)).essays
  const marks = [{ ...essay, replaces: [essay.mark], mark: { note: 'What about air?' } }]
  await teacher.post(`/marking/${testId}`, { marks })
  await renderApp(student, 'TestRunner', { testId })
  await screen.findByText('What about air?')
})

test('a teacher replies to an essay from a class’s results', async () => {
  const { teacher, student, group, essay, publishClass, questionBlock } = await startStandIn()
  const question = essay('What is a half?')
  const fields = { blocks: [questionBlock(question)], questions: [question] }
  const { id: classId } = await publishClass(teacher, [group], fields)
  const answers = [{ questionId: question.id, text: 'I do not understand' }]
  await student.post('/progress', { classId, completedBlockIds: [], answers })
  await renderApp(teacher, 'ClassResults', { classId })
  await press('Reply to essays')
  await typeInto('Comment on this answer', 'Cut it in two.')
  await press('Send comment')
  await waitFor(async () => expect((await student.get('/comments')).items).toHaveLength(1))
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

test('a mark given offline is sent later, and a clash with a colleague waits for a choice', async () => {
  const room = await setUp({ students: 2 })
  const { network, attemptId, questionId, goOffline, goOnline, stored } = room
  await room.submit(1, 'Soil')
  await openMarking(room)
  await screen.findByText('0 of 2 marked')
  await goOffline()
  await press('Give 6')
  await screen.findByRole('heading', { name: 'Student 2' })
  await press('Give 2')
  await screen.findByText('2 marks are on this device, waiting to be sent.')
  await network.admin.post(`/attempts/${attemptId}/review`, { scores: { [questionId]: 9 } })
  await goOnline()
  await screen.findByText('Someone else marked this first: 9')
  await expectPercent(stored, 20, 1)
  await expectPercent(stored, 90)
  await press('Use mine')
  await expectPercent(stored, 60)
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
