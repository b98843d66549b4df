import { expect, test } from 'vitest'
import { DAY, startClassroom } from '../../../testing/classroom'
import {
  essay,
  oneOfEachKind,
  publishClass,
  publishTest,
  questionBlock,
  singleChoice,
} from '../../../testing/content'
import { HOUR, startSitting, sync } from '../../attempts/testing/sitting'
import { csvRows, pdfText } from '../../reports/testing/read'

const sum = () => ({
  kind: 'numeric',
  prompt: '1/2 + 1/3?',
  topic: 'fractions',
  points: 4,
  accepted: [{ value: 5 / 6, tolerance: 0.01 }],
  explanation: 'Use sixths.',
})

async function startAnswered(texts: string[], question: object = sum(), spare = 1) {
  const room = await startSitting({ students: texts.length + spare, questions: [question] })
  for (const [at, text] of texts.entries()) await room.take(room.answers(text), room.students[at])
  const questionId = room.test.questions[0].id
  const path = `/tests/${room.testId}/responses`
  const responses = (query = '', as = room.teacher) =>
    as.get(`${path}?questionId=${questionId}${query}`)
  return {
    ...room,
    responses,
    counts: async () =>
      (await responses()).items.map(({ text, count, credit }) => [text, count, credit]),
    credit: (text, credit?, as = room.teacher) =>
      as.post(`${path}/credit`, { questionId, text, credit }),
    totals: async () =>
      (await room.teacher.get(`/tests/${room.testId}/participation`)).items.map(
        (row) => row.totalPercent,
      ),
  }
}

test('numbers are counted by value, in their commonest spelling, and open to their students', async () => {
  const { responses, counts, students } = await startAnswered([
    '0,4',
    '2/5',
    ' 2/5',
    '5/6',
    'no idea',
    'No  idea',
    '',
  ])
  expect(await counts()).toEqual([
    ['2/5', 3, 0],
    [expect.stringMatching(/^no +idea$/i), 2, 0],
    ['5/6', 1, 1],
  ])
  const { answered, items } = await responses()
  expect(answered).toBe(6)
  expect(items[0].students.map(({ studentId }) => studentId)).toEqual(
    students.slice(0, 3).map(({ id }) => id),
  )
})

test('a credit regrades everyone, also work that arrives later, and can be taken back', async () => {
  const room = await startAnswered(['0.4', '2/5', '5/6'])
  const { credit, totals, students } = room
  await room.download(students[3])
  const offline = room.finishOffline(room.answers('4/10'))
  await credit('2/5', 0.5)
  const { revision } = await credit('0,4', 0.5)
  expect((await credit('2/5', 0.5)).revision).toBe(revision)
  await sync(students[3], [offline])
  expect(await totals()).toEqual([50, 50, 100, 50])
  expect(await room.notices()).toEqual(['work_regraded'])
  await credit('2/5')
  expect(await totals()).toEqual([100, 100, 100, 100])
  expect((await credit('2/5', 0)).questions[0].accepted).toEqual(sum().accepted)
  expect(await totals()).toEqual([0, 0, 100, 0])
})

test('a credit that the key cannot give is refused, and so is one from a colleague', async () => {
  const { credit, totals, colleague } = await startAnswered(['0.83', 'five'], sum(), 0)
  await expect(credit('five')).rejects.toThrow(/be a number/)
  await expect(credit('0.83', 0.5)).rejects.toThrow(/tolerance/)
  await expect(credit('1', 1, colleague)).rejects.toThrow(/Only its owner/)
  expect(await totals()).toEqual([100, 0])
})

test('short answers are alike as their key compares them, and the last right one stays', async () => {
  const question = {
    kind: 'short',
    prompt: 'Capital?',
    accepted: [{ text: 'Paris' }],
    matchCase: true,
  }
  const { counts, credit } = await startAnswered(['paris', 'paris.', 'Paris'], question)
  expect(await counts()).toEqual([
    ['paris', 2, 0],
    ['Paris', 1, 1],
  ])
  await expect(credit('Paris', 0)).rejects.toThrow(/earns points/)
  await credit('paris', 0.25)
  expect(await counts()).toEqual([
    ['paris', 2, 0.25],
    ['Paris', 1, 1],
  ])
})

test('gaps, pairs and orders are counted while an essay waits, and a gap takes a credit', async () => {
  const [, , cloze, match, order] = oneOfEachKind()
  const room = await startSitting({ students: 2, questions: [cloze, match, order, essay('Why?')] })
  for (const student of room.students) {
    await room.take(
      [
        { questionId: cloze.id, gaps: [{ text: '212' }, { choice: [1] }] },
        { questionId: match.id, choice: [1, -1] },
        { questionId: order.id, choice: [0, 1, 2] },
        { questionId: room.test.questions[3].id, text: 'Because.' },
      ],
      student,
    )
  }
  const path = `/tests/${room.testId}/responses`
  const items = async ({ id }) => (await room.teacher.get(`${path}?questionId=${id}`)).items
  await room.teacher.post(`${path}/credit`, {
    questionId: cloze.id,
    gap: 0,
    text: '212',
    credit: 0.5,
  })
  expect(await items(cloze)).toMatchObject([
    { gap: 0, text: '212', count: 2, credit: 0.5 },
    { gap: 1, text: 'gas', count: 2, credit: 1 },
  ])
  expect(await items(match)).toMatchObject([{ text: 'Iron → Ti', count: 2, credit: 0 }])
  expect(await items(order)).toMatchObject([{ text: 'Cell → Organ → Atom', credit: 0.5 }])
})

test('a retake leaves the first answer in the count', async () => {
  const room = await startAnswered([])
  const first = await room.take(room.answers('2/5'))
  await room.teacher.post(`/attempts/${first.id}/retake`)
  await room.take(room.answers('5/6'))
  expect(await room.counts()).toEqual([['2/5', 1, 0]])
  expect(
    (await room.student.get(`/analytics/student/${room.student.id}/own-mistakes`)).topics,
  ).toEqual([])
})

test('paper marks are no answer, and neither is the unfinished or later attempt beside them', async () => {
  const room = await startAnswered(['2/5'], sum(), 3)
  const { teacher, students, testId } = room
  const [, , unfinished, retaking] = students
  const { id } = await unfinished.post('/attempts', { testId })
  await unfinished.patch(`/attempts/${id}`, { answers: room.answers('2/5') })
  const { items } = await teacher.post(`/tests/${testId}/paper-marks`, {
    marks: students
      .slice(1)
      .map(({ id }) => ({ studentId: id, scorePerQuestion: [0], replace: true })),
  })
  await teacher.post(`/attempts/${items[2].attemptId}/retake`)
  await room.take(room.answers('2/5'), retaking)
  expect(await room.counts()).toEqual([['2/5', 1, 0]])
})

test('like answers say how many await review, and the rest are the analysis’s', async () => {
  const questions = [singleChoice('?', ['no', 'yes'], 1), essay('Why?')]
  const { teacher, students, testId, test, take, answers } = await startSitting({
    students: 3,
    questions,
  })
  const attempts = []
  for (const student of students) attempts.push(await take(answers([0], 'Because'), student))
  const [{ id: questionId }, { id: essayId }] = test.questions
  await teacher.post(`/attempts/${attempts[0].id}/review`, { scores: { [essayId]: 1 } })
  const counts = { count: 3, awaitingReview: 2 }
  expect(await teacher.get(`/tests/${testId}/responses?questionId=${questionId}`)).toMatchObject({
    ...{ answered: 3, awaitingReview: 2, items: [counts] },
  })
  expect((await teacher.get(`/tests/${testId}/analysis`)).attempts).toBe(1)
})

test('a topic’s mistakes are those that students share, and a colleague gets no private test or name', async () => {
  const { teacher, colleague, group, testId, responses } = await startAnswered([
    '2/5',
    '0.4',
    '7',
    '5/6',
    '5/6',
  ])
  const { items } = await teacher.get(`/analytics/group/${group.id}/mistakes?topic=FRACTIONS`)
  expect(items).toMatchObject([{ testId, answered: 5, wrong: [{ count: 2, credit: 0 }] }])
  expect((await teacher.get(`/analytics/group/${group.id}/mistakes?topic=other`)).items).toEqual([])

  const school = `/analytics/school/${group.schoolId}/mistakes`
  expect((await colleague.get(school)).items).toEqual([])
  await expect(responses('', colleague)).rejects.toThrow(/not shared/)
  await teacher.patch(`/tests/${testId}`, { visibility: 'shared' })
  expect((await colleague.get(school)).items[0].wrong).toEqual(items[0].wrong)
  expect((await responses('', colleague)).items[0]).toMatchObject({ count: 2, students: [] })
})

test('a student’s own mistakes have no key until it is released, and are nobody else’s', async () => {
  const { teacher, student, students, testId } = await startAnswered(['2/5'])
  const path = `/analytics/student/${student.id}/own-mistakes`
  const before = await student.get(path)
  expect(before.topics).toMatchObject([
    { topic: 'fractions', count: 1, items: [{ answer: { text: '2/5' }, score: 0 }] },
  ])
  expect(JSON.stringify(before)).not.toMatch(/accepted|sixths/)
  await teacher.post(`/tests/${testId}/release-answers`)
  expect((await student.get(path)).topics[0].items[0].question.explanation).toBe('Use sixths.')
  await expect(students[1].get(path)).rejects.toThrow(/403/)
})

const fourQuestions = (fields?) =>
  [1, 2, 3, 4].map(() => singleChoice('?', ['no', 'yes'], 1, fields))
const rightOn = (questions, right: number) =>
  questions.map(({ id }, at) => ({ questionId: id, choice: [+(at < right)] }))

async function takeWith(student, { id: testId, questions }, right: number) {
  const { id } = await student.post('/attempts', { testId })
  await student.post(`/attempts/${id}/submit`, { answers: rightOn(questions, right) })
}

test('practice is shown by topic, apart from marks, and can be worth a look', async () => {
  const { teacher, group, students } = await startClassroom(4)
  const questions = fourQuestions({ topic: '' })
  const lesson = await publishClass(teacher, [group], {
    questions,
    blocks: questions.map(questionBlock),
  })
  const practise = (student, answers) =>
    student.post('/progress', { classId: lesson.id, completedBlockIds: [], answers })
  await practise(students[0], rightOn(questions, 1))
  await practise(students[1], rightOn(questions, 4))
  await practise(students[2], rightOn(questions.slice(0, 1), 0))

  const path = `/analytics/group/${group.id}`
  expect(await teacher.get(`${path}/practice`)).toMatchObject({
    students: 4,
    topics: [
      {
        ...{
          topic: 'fractions',
          rightPercent: 41.7,
          struggling: 1,
          classes: [{ classId: lesson.id }],
        },
        students: [
          { right: 1, answered: 4, struggling: true },
          { answered: 1, struggling: false },
          { right: 4 },
        ],
      },
    ],
  })
  expect((await teacher.get(`${path}/practice?subject=Art`)).topics).toEqual([])
  expect((await teacher.get(path)).topics).toEqual([])
  expect((await teacher.get('/analytics/worth-a-look')).items).toMatchObject([
    { studentId: students[0].id, signs: [{ rule: 'practiceBad', right: 1, answered: 4 }] },
  ])
})

test('falling marks, missed tests and a silent phone are told apart, and a newcomer has missed nothing', async () => {
  const { teacher, colleague, network, group, students, clock } = await startClassroom(4)
  const [falling, absent, silent, steady] = students
  async function round(right: number) {
    const check = await publishTest(teacher, [group], {
      questions: fourQuestions(),
      dueAt: clock.in(DAY),
    })
    await takeWith(falling, check, right)
    await takeWith(steady, check, 3)
    clock.advance(2 * DAY)
    await sync(absent, [])
  }
  await sync(silent, [])
  for (const right of [4, 4, 2, 1]) await round(right)
  const newcomer = await network.addUser('student', 'New Comer')
  await network.admin.post(`/groups/${group.id}/members`, { add: [newcomer.id] })
  await sync(newcomer, [])

  const look = () => teacher.get('/analytics/worth-a-look')
  expect((await look()).items).toMatchObject([
    {
      studentId: falling.id,
      signs: [{ rule: 'marksFalling', subject: 'Maths', from: 100, to: 37.5 }],
    },
    { studentId: absent.id, signs: [{ rule: 'notHandedIn', missed: 4, of: 4 }] },
    { studentId: silent.id, signs: [{ rule: 'notSynced', days: 8, waiting: 4 }] },
  ])
  expect(await colleague.get('/analytics/worth-a-look')).toEqual({
    students: 0,
    items: [],
    recovered: [],
  })
  await round(4)
  expect((await look()).recovered).toMatchObject([
    { studentId: falling.id, signs: [{ from: 37.5, to: 100 }] },
  ])
})

test('an overdue class is not handed in, unless it is excused or may be done on a phone', async () => {
  const { teacher, group, students, clock } = await startClassroom(4)
  const [absent, excused, offline, done] = students
  for (let lessons = 0; lessons < 2; lessons++) {
    const { id: itemId, blocks } = await publishClass(teacher, [group], { dueAt: clock.in(DAY) })
    await teacher.post('/excusals', { itemId, studentId: excused.id })
    await sync(offline, [['download', { itemId, downloaded: true }]])
    await done.post('/progress', { classId: itemId, completedBlockIds: blocks.map(({ id }) => id) })
  }
  clock.advance(2 * DAY)
  for (const student of [absent, excused, done]) await sync(student, [])
  const signed = async () =>
    (await teacher.get('/analytics/worth-a-look')).items.map(({ studentId, signs }) => [
      studentId,
      signs,
    ])
  expect(await signed()).toEqual([[absent.id, [{ rule: 'notHandedIn', missed: 2, of: 2 }]]])
  clock.advance(8 * DAY)
  expect((await signed()).map(([id]) => id)).toEqual([absent.id, offline.id])
})

test('schools and groups are compared on one topic, term against term', async () => {
  const { app, teacher, network, group, students, clock } = await startClassroom(2)
  const day = (days: number) => clock.in(days * DAY).slice(0, 10)
  const first = await network.admin.post('/terms', { name: 'One', from: day(-1), to: day(1) })
  const second = await network.admin.post('/terms', { name: 'Two', from: day(2), to: day(9) })
  const give = (topic, subject = 'Maths') =>
    publishTest(teacher, [group], { subject, questions: fourQuestions({ topic }) })
  await takeWith(students[0], await give('Ratio'), 1)
  clock.advance(3 * DAY + HOUR)
  const later = await give('Ratio')
  await takeWith(students[0], later, 4)
  await takeWith(students[1], later, 2)
  await takeWith(students[1], await give('Colour', 'Art'), 0)

  const query = `?termId=${second.id}&compareTermId=${first.id}`
  const earlier = { averagePercent: 25, assessed: 1 }
  for (const path of [`/analytics/network/${network.id}`, `/analytics/school/${group.schoolId}`]) {
    const { items } = await network.admin.get(`${path}/comparison${query}&topic=ratio`)
    expect(items).toMatchObject([{ averagePercent: 75, assessed: 2, earlier }])
    const { comparison } = await network.admin.get(path + query)
    expect(comparison).toMatchObject([{ averagePercent: 62.5, assessed: 2, earlier }])
  }

  await network.addGroup('Second set', [students[1]])
  const rows = await csvRows(network.admin, `/analytics/school/${group.schoolId}`, query)
  expect(
    rows
      .filter((row) => row.Topic === 'Ratio' && row.Section.startsWith('Group'))
      .map((row) => [row.Section, row.Name, row['Average %'], row.Assessed]),
  ).toEqual([
    ['Group on a topic', 'Second set', '50', '1'],
    ['Group on a topic', group.name, '75', '2'],
    ['Group in the earlier term', group.name, '25', '1'],
  ])
  const report = {
    scope: 'school',
    scopeId: group.schoolId,
    termId: second.id,
    compareTermId: first.id,
  }
  expect(await pdfText(app, network.admin, report)).toContain(`${group.name} 75.0% 2 1 25.0% 1`)

  const filters = `/analytics/group/${group.id}/filters`
  expect((await teacher.get(filters)).ownSubject).toBe('Maths')
  expect((await network.admin.get(filters)).ownSubject).toBeUndefined()
})
