import { screen, waitFor } from '@testing-library/react-native'
import { documents } from '../../platform/documents'
import { launchApp, navigate, renderApp, startStandIn } from '../../testing'
import { chooseDate } from '../../testing/chooseDate'
import { expectText, press, typeInto } from '../../testing/user'
import { clashesIn } from './clashes'
import { drawnRange, HEADING, placeAfter, placeIn } from './gridModel'
import { readPaste } from './paperMarksModel'

async function publish() {
  const server = await startStandIn()
  const questions = [2, 3].map((points) => server.singleChoice('Which?', ['a', 'b'], 1, { points }))
  const { id: testId } = await server.publishTest(server.teacher, [server.group], {
    title: 'Quiz',
    questions,
  })
  const row = async () => (await server.teacher.get(`/groups/${server.group.id}/gradebook`)).rows[0]
  return { server, testId, row }
}

test('a teacher excuses a student, takes that back, and writes their comment', async () => {
  const { server, row } = await publish()
  await renderApp(server.teacher)
  await press(/^Gradebook/)
  await press(/, Quiz: Not due/)
  await press(/^Excuse/)
  await press(/, Quiz: Excused/)
  await press(/^Stop excusing/)
  await screen.findByRole('button', { name: /, Quiz: Not due/ })

  await press(`${server.student.displayName}: No marks`)
  await typeInto('Comment for the take-home page', 'Well done.')
  await press('Save comment')
  await expectText('Comment saved.')
  expect((await row()).comment).toBe('Well done.')
})

test('paper marks need every score in range, and ask before they replace an attempt', async () => {
  const { server, testId, row } = await publish()
  const { id } = await server.student.post('/attempts', { testId })
  await server.student.post(`/attempts/${id}/submit`, { answers: [] })
  await renderApp(server.teacher)
  await navigate('Gradebook')
  await press(/, Quiz: 0.0%/)
  await press('Enter a mark')
  await typeInto('Q1 (max 2)', '1,5')
  await typeInto('Q2 (max 3)', '4')
  await press('Save 1')
  await expectText(/needs a score for each question/)
  await typeInto('Q2 (max 3)', '3')
  await press('Save 1')
  await expectText('Replace 1 attempt with paper marks?')
  expect((await row()).averagePercent).toBe(0)
  await press('Replace')
  await expectText('Saved for 1 student.')
  expect((await row()).cells).toMatchObject([{ percent: 90, onPaper: true }])
})

test('a cell that is out of date never takes the student’s own attempt for paper marks', async () => {
  const { server, testId } = await publish()
  const { teacher, student } = server
  const { id } = await student.post('/attempts', { testId })
  await student.post(`/attempts/${id}/submit`, { answers: [] })
  const marks = [{ studentId: student.id, scorePerQuestion: [2, 3], replace: true }]
  const { items } = await teacher.post(`/tests/${testId}/paper-marks`, { marks })
  await renderApp(teacher, 'Gradebook')
  await screen.findByRole('button', { name: /, Quiz: 100.0% · Paper/ })

  await server.network.admin.delete(`/attempts/${items[0].attemptId}`)
  await press(/, Quiz: /)
  await screen.findByRole('button', { name: 'History of this mark' })
  expect(screen.queryByText('Remove the paper marks')).toBeNull()
})

test('the date of paper marks can be put right without changing a score', async () => {
  const { server, testId } = await publish()
  const { teacher, student, group, clock } = server
  const marks = [{ studentId: student.id, scorePerQuestion: [2, 1] }]
  const { items } = await teacher.post(`/tests/${testId}/paper-marks`, { marks })
  await renderApp(teacher, 'PaperMarks', { groupId: group.id, testId })
  const satAt = clock.in(-86_400_000)
  await chooseDate('Sat on', satAt)
  await press('Give this date to 1 saved paper')
  await expectText('Saved for 1 student.')
  expect(await teacher.get(`/attempts/${items[0].attemptId}`)).toMatchObject({
    finishedAt: satAt,
    scorePerQuestion: [2, 1],
  })
})

test('a comment that somebody else has saved meanwhile is shown before it is replaced', async () => {
  const { server, row } = await publish()
  const { teacher, student, group, network } = server
  await renderApp(teacher, 'Gradebook')
  await press(`${student.displayName}: No marks`)
  await typeInto('Comment for the take-home page', 'Mine.')
  const theirs = { studentId: student.id, text: 'Theirs.' }
  await network.admin.post(`/groups/${group.id}/gradebook/comments`, theirs)
  await press('Save comment')
  await expectText('Theirs.')
  expect((await row()).comment).toBe('Theirs.')
  await press('Replace it with my comment')
  await expectText('Comment saved.')
  expect((await row()).comment).toBe('Mine.')
})

test.each([
  ['Use mine', 100],
  ['Keep theirs', 20],
])('paper marks that somebody else has saved meanwhile are shown: %s', async (chosen, percent) => {
  const { server, testId, row } = await publish()
  const { teacher, student, group, network } = server
  await renderApp(teacher, 'PaperMarks', { groupId: group.id, testId })
  await typeInto('Q1 (max 2)', '2')
  await typeInto('Q2 (max 3)', '3')
  const marks = [{ studentId: student.id, scorePerQuestion: [1, 0] }]
  await network.admin.post(`/tests/${testId}/paper-marks`, { marks })
  await press('Save 1')
  await expectText('Other marks have been saved meanwhile: 1; 0')
  expect((await row()).averagePercent).toBe(20)

  await press(chosen)
  if (chosen === 'Use mine') await press('Save 1')
  await expectText(`${percent}.0% · saved`)
  expect((await row()).averagePercent).toBe(percent)
})

test('a clash on a colleague’s private test is theirs to settle', () => {
  const cells = ['private-0', 'own'].map((itemId) => ({ itemId, clash: true }))
  const gradebook = { columns: [{ private: true }, {}], rows: [{ studentId: 's', cells }] }
  expect(clashesIn(gradebook)).toEqual([{ studentId: 's', itemId: 'own' }])
})

test.each(['teacher', 'student'])(
  'the %s is told that work was answered on paper',
  async (role) => {
    const { teacher, student, group, publishTest, essay } = await startStandIn()
    const { id: testId } = await publishTest(teacher, [group], { questions: [essay('Why?', [])] })
    const marks = [{ studentId: student.id, scorePerQuestion: [1] }]
    await teacher.post(`/tests/${testId}/paper-marks`, { marks })
    const [{ id: attemptId }] = (await teacher.get(`/attempts?testId=${testId}`)).items
    if (role === 'teacher') await renderApp(teacher, 'Review', { attemptId })
    else await renderApp(student, 'TestRunner', { testId })
    await expectText('Answered on paper.')
    expect(screen.queryByText('Not answered.')).toBeNull()
  },
)

test('a clash shows on the Dashboard, opens offline with its age, and is settled from its cell', async () => {
  const { server, testId, row } = await publish()
  const marks = [{ studentId: server.student.id, scorePerQuestion: [2, 3] }]
  await server.teacher.post(`/tests/${testId}/paper-marks`, { marks })
  const entries = [{ id: 'one', kind: 'attempt.submit', body: { testId, answers: [] } }]
  await server.student.post('/sync', { deviceId: 'phone', entries })
  const { key } = await renderApp(server.teacher)
  await expectText('1 paper mark clashes with work that arrived later.')
  await waitFor(async () => expect(await documents.read(key, 'queries')).toContain('"clash":true'))

  await server.goOffline()
  await launchApp()
  await press(/^Gradebook/)
  await expectText(/^Offline. This copy is from today, \d\d:\d\d/)
  await press(/, Quiz: 100.0% · Clash · own answers arrived later/)
  await expectText('Answers and changes need a connection.')

  await server.goOnline()
  await press('Use their own attempt: 0.0%')
  await press('Remove marks')
  await screen.findByRole('button', { name: /, Quiz: 0.0%/ })
  expect((await row()).averagePercent).toBe(0)
})

test('keeping the paper marks settles a clash', async () => {
  const { server, testId, row } = await publish()
  const marks = [{ studentId: server.student.id, scorePerQuestion: [2, 3] }]
  await server.teacher.post(`/tests/${testId}/paper-marks`, { marks })
  const entries = [{ id: 'one', kind: 'attempt.submit', body: { testId, answers: [] } }]
  await server.student.post('/sync', { deviceId: 'phone', entries })
  await renderApp(server.teacher, 'Gradebook')
  await press(/, Quiz: 100.0% · Clash/)
  await press('Keep the paper marks')
  await expectText(/^Saved for /)
  expect((await row()).cells).toEqual([
    { itemId: testId, status: 'marked', percent: 100, onPaper: true },
  ])
})

test('it opens on the teacher’s own subject, offline too, until they choose all', async () => {
  const { server } = await publish()
  await server.publishTest(server.teacher, [server.group], { title: 'Sums' })
  await server.publishTest(server.teacher, [server.group], { title: 'Colours', subject: 'Art' })
  await renderApp(server.teacher)
  await press(/^Gradebook/)
  await screen.findByRole('button', { name: /, Quiz: Not due/ })
  expect(screen.queryByRole('button', { name: /, Colours: / })).toBeNull()

  await server.goOffline()
  await navigate('Gradebook', { anySubject: 'yes' })
  await screen.findByRole('button', { name: /, Colours: Not due/ })
})

test('an excused student is told so on the test itself, also once it has closed', async () => {
  const { server, testId } = await publish()
  await server.teacher.post('/excusals', { itemId: testId, studentId: server.student.id })
  await renderApp(server.student, 'TestRunner', { testId })
  await expectText('Your teacher has excused you from this test. You may still take it.')

  await server.teacher.patch(`/tests/${testId}`, { status: 'closed' })
  server.clock.advance(600_000)
  await launchApp()
  await navigate('TestRunner', { testId })
  await expectText('Your teacher has excused you from this test. It does not count as missed.')
})

describe('pasted marks', () => {
  const names = ['Amara Okafor', 'Zoë Lee', 'Sam Roy', 'Sam Roy']
  const sheet = {
    questions: [{ id: 'a' }, { id: 'b' }],
    students: names.map((displayName, at) => ({ studentId: `s${at}`, displayName })),
  }
  function paste(text: string) {
    const { typed, problems } = readPaste(text, sheet)
    return { ...Object.fromEntries(typed), problems }
  }

  test('find their students by name, however it is written', () => {
    expect(paste('Name\tQ1\tQ2\r\nzoe lee\t\t2\r\nOkafor, Amara 1,5 0\r\nSam Roy\t\t\r\n')).toEqual(
      {
        s0: { a: '1,5', b: '0' },
        s1: { a: '', b: '2' },
        problems: [],
      },
    )
  })

  test('go by order only when there is a line for everyone', () => {
    expect(paste('1\t2\n\t\n\t\n0\t1\n')).toEqual({
      s0: { a: '1', b: '2' },
      s3: { a: '0', b: '1' },
      problems: [],
    })
    expect(paste('1\t2\n0\t1')).toEqual({
      problems: [expect.stringContaining('4 students, not 2')],
    })
  })

  test('name each line that cannot be used', () => {
    expect(
      paste('Ben;1;1\nSam Roy;1;1\nZoë Lee;1;1;2\nAmara Okafor;1;1\nAmara Okafor;2;2').problems,
    ).toEqual([
      'Line 1: nobody in this group is called “Ben”.',
      'Line 2: two students are called “Sam Roy”. Type their marks in.',
      'Line 3: there are 3 scores, but the test has 2 questions.',
      'Line 5: “Amara Okafor” is there twice.',
    ])
  })
})

test('the grid draws what is in view and the focused cell, and keys keep inside it', () => {
  expect(drawnRange(100, 3, 400, 0)).toEqual([0, 98, 99, 100, 101, 102, 103, 104])
  expect(drawnRange(0, 3, 2, HEADING)).toEqual([0, 1])
  const after = (key: string, withControl = false) =>
    placeIn({ row: 400, column: 200 }, placeAfter({ row: 5, column: 199 }, key, withControl, 10))
  expect(after('ArrowRight')).toEqual({ row: 5, column: 199 })
  expect(after('PageUp')).toEqual({ row: HEADING, column: 199 })
  expect(after('ArrowDown', true)).toEqual({ row: 399, column: 199 })
})
