import { execFileSync } from 'node:child_process'
import { Gradebook } from '@hybrid-school/core'
import { parse } from 'csv-parse/sync'
import { readSheet } from 'read-excel-file/node'
import { expect, test } from 'vitest'
import { DAY, startClassroom } from '../../testing/classroom'
import { essay, publishClass, publishTest, singleChoice } from '../../testing/content'
import { HOUR, sync } from '../attempts/testing/sitting'
import { startSchoolYear } from '../roster/testing/schoolYear'

const FORMULA = '=SUM(A1:A9)'

const choice = (topic: string, points: number) =>
  singleChoice('Which?', ['a', 'b'], 1, { topic, points })

const answersTo = (test, ...replies) =>
  replies.map((reply, at) => ({
    questionId: test.questions[at].id,
    ...(typeof reply === 'string' ? { text: reply } : { choice: [reply] }),
  }))

async function take(student, test, ...replies) {
  const { id } = await student.post('/attempts', { testId: test.id })
  return student.post(`/attempts/${id}/submit`, { answers: answersTo(test, ...replies) })
}

async function download(student, test) {
  await student.get(`/tests/${test.id}`)
  await sync(student, [['download', { itemId: test.id, downloaded: true }]])
}

const fileOf = async (app, user, url: string) =>
  (await app.inject({ url, headers: { authorization: `Bearer ${user.token}` } })).rawPayload

const pagesOf = (pdf: Buffer) =>
  String(execFileSync('pdftotext', ['-raw', '-', '-'], { input: pdf }))
    .split('\f')
    .slice(0, -1)
    .map((page) => page.replace(/\s+/g, ' '))

const cellsOf = ({ rows }) =>
  rows.map(({ cells }) => cells.map(({ status, percent }) => [status, percent].join(' ').trim()))

/**
 * Quiz: fractions 6, decimals 4. Essay: fractions 2, and an essay on writing 8.
 *
 *            Quiz                Essay                       Average
 *   1        6 + 4               2 + 4                       16/20 = 80
 *   2        0 + 4, late         2 + waiting                  6/12 = 50
 *   3        4.5 + 1, on paper   missed                     5.5/10 = 55
 *   4        still on the phone  excused
 *   5        finished late       0 + 0, entered               0/10 = 0
 */
async function workedExample() {
  const room = await startClassroom(5)
  const { teacher, group, clock, students, network } = room
  const [one, two, three, four, five] = students
  await network.admin.patch(`/users/${one.id}`, { displayName: FORMULA })
  const give = (title: string, dueIn: number, questions) =>
    publishTest(teacher, [group], { title, dueAt: clock.in(dueIn), questions })
  const quiz = await give('Quiz', HOUR, [choice('fractions', 6), choice('decimals', 4)])
  const written = essay('Why?', [], { topic: 'writing', points: 8 })
  const paper = await give('+Essay', 2 * HOUR, [choice('fractions', 2), written])
  const lesson = await publishClass(teacher, [group], {
    title: 'Lesson',
    dueAt: clock.in(3 * HOUR),
  })
  await give('Next', 9 * DAY, [choice('fractions', 1)])

  await take(one, quiz, 1, 1)
  const { id } = await take(one, paper, 1, 'Because.')
  await teacher.post(`/attempts/${id}/review`, { scores: { [written.id]: 4 } })
  await take(two, paper, 1, 'Since.')
  const blockIds = lesson.blocks.map(({ id }) => id)
  await one.post('/progress', { classId: lesson.id, completedBlockIds: blockIds })
  await two.post('/progress', { classId: lesson.id, completedBlockIds: blockIds.slice(1) })
  for (const student of [two, four, five]) await download(student, quiz)
  const startedAt = clock.in(0)
  clock.advance(DAY)
  const handIn = (student, finishedAt: string, answers) =>
    sync(student, [['attempt.submit', { testId: quiz.id, startedAt, finishedAt, answers }]])
  await handIn(two, startedAt, answersTo(quiz, 0, 1))
  await handIn(five, clock.in(0), answersTo(quiz, 1, 1))
  const enter = (test, { id: studentId }, scorePerQuestion: number[]) =>
    teacher.post(`/tests/${test.id}/paper-marks`, { marks: [{ studentId, scorePerQuestion }] })
  await enter(quiz, three, [4.5, 1])
  await enter(paper, five, [0, 0])
  await teacher.post('/excusals', { itemId: paper.id, studentId: four.id })
  const path = `/groups/${group.id}/gradebook`
  await teacher.post(`${path}/comments`, { studentId: two.id, text: '@Keep going.' })
  return { ...room, quiz, paper, path }
}

test('the grid, the spreadsheets, the take-home pages and the analytics agree with a worked example', async () => {
  const { app, teacher, group, students, quiz, paper, path } = await workedExample()
  const grid = await teacher.get(path)
  expect(cellsOf(grid)).toEqual([
    ['marked 100', 'marked 60', 'done 100', 'notYetDue'],
    ['late 40', 'awaitingReview', 'missed 50', 'notYetDue'],
    ['marked 55', 'missed', 'missed', 'notYetDue'],
    ['onPhone', 'excused', 'missed', 'notYetDue'],
    ['held', 'marked 0', 'missed', 'notYetDue'],
  ])
  const averages = [80, 50, 55, null, 0]
  expect(grid.rows.map(({ averagePercent }) => averagePercent)).toEqual(averages)
  expect(grid.columns.map(({ averagePercent }) => averagePercent)).toEqual([65, 30, null, null])
  expect(grid.averagePercent).toBe(46.3)

  const analytics = await teacher.get(`/analytics/group/${group.id}`)
  expect(analytics.averagePercent).toBe(46.3)
  // Fractions: 8/8, 2/8, 4.5/6 and 0/2.
  expect(analytics.topics.find(({ topic }) => topic === 'fractions').averagePercent).toBe(50)
  for (const [at, { id }] of students.entries()) {
    expect((await teacher.get(`/analytics/student/${id}`)).averagePercent).toBe(averages[at])
  }
  expect((await teacher.get(`/tests/${quiz.id}/analysis`)).averagePercent).toBe(65)
  expect((await teacher.get(`/tests/${paper.id}/analysis`)).averagePercent).toBe(30)
  expect((await teacher.get(`/tests/${paper.id}/participation`)).counts.excused).toBe(1)

  const due = 'Not yet due'
  expect(await readSheet(await fileOf(app, teacher, `${path}?format=xlsx`))).toEqual([
    [
      'Student',
      'Average (%)',
      'Quiz',
      '+Essay',
      'Lesson (class, % done)',
      'Next',
      'Notes',
      'Comment',
    ],
    [FORMULA, 80, 100, 60, 100, due, null, null],
    ['Student 2', 50, 40, 'Awaiting review', 50, due, 'Quiz: Late; Lesson: Missed', '@Keep going.'],
    ['Student 3', 55, 55, 'Missed', 'Missed', due, 'Quiz: On paper', null],
    ['Student 4', null, 'Still on the phone', 'Excused', 'Missed', due, null, null],
    ['Student 5', 0, 'Late, not yet accepted', 0, 'Missed', due, '+Essay: On paper', null],
    ['Group average', 46.3, 65, 30, null, null, null, null],
  ])
  const csv = parse(await fileOf(app, teacher, `${path}?format=csv`), { bom: true })
  expect(csv[0][3]).toBe("'+Essay")
  expect(csv[1].slice(0, 4)).toEqual([`'${FORMULA}`, '80', '100', '60'])

  const pages = pagesOf(await fileOf(app, teacher, `${path}?format=pdf`))
  const expected = [
    [FORMULA, 'Average mark: 80.0%', 'Quiz 100.0%', '+Essay 60.0%', '1 of 1'],
    ['Average mark: 50.0%', 'Quiz 40.0% · Late', 'Awaiting review', '25.0%', '@Keep going.'],
    ['Average mark: 55.0%', 'Quiz 55.0%', '+Essay Missed', '75.0%'],
    ['No marks yet', 'Quiz Still on the phone', '+Essay Excused'],
    ['Average mark: 0.0%', '+Essay 0.0%'],
  ]
  expect(pages).toHaveLength(5)
  expected.forEach((words, at) => words.forEach((word) => expect(pages[at]).toContain(word)))
  expect(pages[2]).not.toMatch(/Keep going|Student 2/)
})

test('a take-home page stays one page, however much there is to say', async () => {
  const { app, teacher, student, group, clock } = await startClassroom()
  const made = []
  for (let n = 0; n < 45; n++) {
    const questions = [choice(`A topic with a long name, number ${n}`, 1)]
    made.push(await publishTest(teacher, [group], { title: `Test ${n} `.repeat(9), questions }))
  }
  for (const [n, { id }] of made.slice(0, 44).entries()) {
    const marks = [{ studentId: student.id, scorePerQuestion: [n % 2] }]
    await teacher.post(`/tests/${id}/paper-marks`, { marks, satAt: clock.in(-n * 10 * DAY) })
  }
  const path = `/groups/${group.id}/gradebook`
  const text = `${'A fair, wordy comment. '.repeat(25)}The very end.`
  await teacher.post(`${path}/comments`, { studentId: student.id, text })

  const pages = pagesOf(await fileOf(app, teacher, `${path}?format=pdf&studentId=${student.id}`))
  expect(pages).toEqual([expect.stringContaining('The very end.')])
  expect(pages[0]).toContain('2 earlier tests are not listed')
})

test('a comment replaces only the text that its writer saw, and is safe to send again', async () => {
  const { teacher, student, group } = await startClassroom()
  const path = `/groups/${group.id}/gradebook`
  const write = async (text: string, seen?: string) => {
    const body = { studentId: student.id, text, seen }
    const { status } = await teacher.send('POST', `${path}/comments`, body)
    return [status, (await teacher.get(path)).rows[0].comment]
  }
  expect(await write('First.', '')).toEqual([200, 'First.'])
  expect(await write('First.', '')).toEqual([200, 'First.'])
  expect(await write('Second.', '')).toEqual([409, 'First.'])
  expect(await write('', 'Older.')).toEqual([409, 'First.'])
  expect(await write('Second.', 'First.')).toEqual([200, 'Second.'])
  expect(await write('Third.')).toEqual([200, 'Third.'])
})

test('comments written while a group had one subject stay with it when another comes', async () => {
  const { app, teacher, students, group } = await startClassroom(3)
  const path = `/groups/${group.id}/gradebook`
  const write = (at: number, text: string, subject?: string) =>
    teacher.post(`${path}/comments`, { studentId: students[at].id, text, subject })
  const commentsIn = async (query: string) =>
    (await teacher.get(`${path}?${query}`)).rows.map(({ comment }) => comment ?? '')
  await publishTest(teacher, [group])
  await write(0, 'Good.')
  await write(0, 'Very good.')
  await write(1, 'A slip.')
  await write(1, '')
  await write(2, 'For Maths.', 'Maths')
  await write(2, 'For all.')

  await publishTest(teacher, [group], { subject: 'Art' })
  await write(1, 'Works hard.')
  expect(await commentsIn('subject=Maths')).toEqual(['Very good.', '', 'For Maths.'])
  expect(await commentsIn('subject=Art')).toEqual(['', '', ''])
  expect(await commentsIn('')).toEqual(['Very good.', 'Works hard.', 'For all.'])
  const pages = pagesOf(await fileOf(app, teacher, `${path}?subject=Maths&format=pdf`))
  expect(pages[0]).toContain('Very good.')
})

test('a finished term keeps its students and marks, and what closed before a student came is not missed', async () => {
  const year = await startSchoolYear()
  const { teacher, colleague, group, otherGroup, students, first, second } = year
  const [stays, moves] = students
  await year.examine(teacher, group, [
    [stays, 100],
    [moves, 0],
  ])
  await publishTest(colleague, [otherGroup], { title: 'Early', dueAt: year.clock.in(7.5 * DAY) })
  const ofTerm = (user, { id }, term) => user.get(`/groups/${id}/gradebook?termId=${term.id}`)
  year.goTo('06T10:00')
  const before = await ofTerm(teacher, group, first)

  year.goTo('09T10:00')
  await year.move(moves)
  expect(await ofTerm(teacher, group, first)).toEqual(before)
  expect(cellsOf(before)).toEqual([['marked 100'], ['marked 0'], ['notYetDue']])
  expect((await ofTerm(teacher, group, second)).columns).toEqual([])
  expect(cellsOf(await ofTerm(colleague, otherGroup, second))).toEqual([['notGiven']])
  await expect(ofTerm(colleague, group, first)).rejects.toThrow(': 403 ')
})

test('a test that is sat in two terms lists, in each, only the marks that count there', async () => {
  const year = await startSchoolYear()
  const { teacher, group, students, first, second } = year
  const quiz = await year.examine(teacher, group, [[students[0], 100]])
  year.goTo('09T10:00')
  await take(students[1], quiz, 0)
  async function marksIn(term?) {
    const query = `groupId=${group.id}${term ? `&termId=${term.id}` : ''}`
    const { attempts } = await teacher.get(`/tests/${quiz.id}/analysis?${query}`)
    const { counts, items } = await teacher.get(`/tests/${quiz.id}/participation?${query}`)
    expect(counts.graded).toBe(attempts)
    return items.map(({ totalPercent }) => totalPercent)
  }
  expect(await marksIn(first)).toEqual([100, null])
  expect(await marksIn(second)).toEqual([0, null])
  expect(await marksIn()).toEqual([100, 0, null])
})

test('a colleague’s private test counts without being named, and a subject leaves the others out', async () => {
  const { teacher, colleague, network, group, student } = await startClassroom(2)
  const set = await network.addGroup('Set', [colleague, student])
  const secret = await publishTest(colleague, [set], { title: 'Secret', subject: 'Art' })
  await take(student, secret, 0)
  await take(student, await publishTest(teacher, [group]), 1)

  const all = await teacher.get(`/groups/${group.id}/gradebook`)
  expect(JSON.stringify(all)).not.toMatch(new RegExp(`Secret|${secret.id}`))
  expect(Gradebook.parse(all)).toEqual(all)
  expect(all.ownSubject).toBe('Maths')
  expect(all.rows[0].averagePercent).toBe(50)
  const hidden = all.columns.findIndex((column) => column.private)
  expect(all.rows[1].cells[hidden].status).toBe('notGiven')
  const maths = await teacher.get(`/groups/${group.id}/gradebook?subject=MATHS`)
  expect(maths).toMatchObject({ averagePercent: 100, subjects: ['Art', 'Maths'] })
})

test('results that were stored without their totals give the same gradebook', async () => {
  const { services, teacher, group, student } = await startClassroom()
  const questions = [choice('Ratio', 3), choice('Area', 1), essay('Why?')]
  await take(student, await publishTest(teacher, [group], { questions }), 1, 0, 'Because')
  const read = () => teacher.get(`/groups/${group.id}/gradebook`)
  const gradebook = await read()
  expect(gradebook.rows).toMatchObject([
    { averagePercent: 75, cells: [{ status: 'awaitingReview' }] },
  ])
  await services.database.queries.updateTable('results').set({ totals: null }).execute()
  expect(await read()).toEqual(gradebook)
})

test('an excusal is told once, shows on Home, can be taken back, and hides no work', async () => {
  const { teacher, colleague, student, group } = await startClassroom()
  const quiz = await publishTest(teacher, [group], { visibility: 'shared' })
  const excuse = (excused = true, by = teacher) =>
    by.post('/excusals', { itemId: quiz.id, studentId: student.id, excused })
  const cell = async () => cellsOf(await teacher.get(`/groups/${group.id}/gradebook`))[0][0]

  await expect(excuse(true, colleague)).rejects.toThrow(': 403 ')
  await excuse()
  await excuse()
  expect((await student.get('/home')).todo).toMatchObject([{ excused: true }])
  await excuse(false)
  expect(await cell()).toBe('notYetDue')
  const kinds = (await student.get('/notifications')).items.map(({ kind }) => kind)
  expect(kinds.sort()).toEqual(['new_work', 'work_excused', 'work_expected'])

  await excuse()
  await take(student, quiz, 1)
  expect(await cell()).toBe('marked 100')
  await expect(excuse()).rejects.toThrow(': 409 ')
})

test('a cell follows an extension, for a newcomer too, until the test is closed by hand', async () => {
  const { teacher, network, student, group, clock } = await startClassroom()
  const quiz = await publishTest(teacher, [group], { dueAt: clock.in(HOUR) })
  const extend = ({ id }) =>
    teacher.post(`/tests/${quiz.id}/extensions`, { studentId: id, dueAt: clock.in(DAY) })
  const cells = async () => cellsOf(await teacher.get(`/groups/${group.id}/gradebook`)).flat()
  await extend(student)
  await teacher.patch(`/tests/${quiz.id}`, { status: 'closed' })
  clock.advance(2 * HOUR)
  const newcomer = await network.addUser('student', 'Zoe')
  await network.admin.post(`/groups/${group.id}/members`, { add: [newcomer.id] })
  await extend(newcomer)

  expect((await student.send('POST', '/attempts', { testId: quiz.id })).status).toBe(410)
  expect(await cells()).toEqual(['missed', 'notYetDue'])
  await take(newcomer, quiz, 1)
  expect(await cells()).toEqual(['missed', 'marked 100'])
})
