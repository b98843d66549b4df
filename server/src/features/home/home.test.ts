import { gunzipSync } from 'node:zlib'
import { expect, test } from 'vitest'
import { textBlock } from '../../testing/parts'
import { DAY, startClassroom } from '../../testing/classroom'
import { publishClass, publishTest } from '../../testing/content'

const titles = (items) => items.map(({ title }) => title)

test('a new student has nothing pending', async () => {
  const { student } = await startClassroom()
  expect(await student.get('/home')).toEqual({
    live: [],
    todo: [],
    recommended: [],
    done: [],
    doneCount: 0,
  })
})

test('work is listed once, by due date, with the undated last', async () => {
  const { clock, network, teacher, student, group } = await startClassroom()
  const club = await network.addGroup('Club', [teacher, student])
  await publishClass(teacher, [group, club], { title: 'Undated' })
  await publishTest(teacher, [group], { title: 'Next week', dueAt: clock.in(7 * DAY) })
  await publishClass(teacher, [club], { title: 'Overdue', dueAt: clock.in(-30 * DAY) })
  await publishClass(teacher, [], { title: 'For nobody' })

  const { todo } = await student.get('/home')

  expect(titles(todo)).toEqual(['Overdue', 'Next week', 'Undated'])
  expect(todo.some(({ closed }) => closed)).toBe(false)
})

test('a missed test stays for 14 days, closed', async () => {
  const { clock, teacher, student, group } = await startClassroom()
  await publishTest(teacher, [group], { dueAt: clock.in(0) })

  clock.advance(14 * DAY)
  expect((await student.get('/home')).todo).toMatchObject([{ closed: true }])
  clock.advance(1)
  expect((await student.get('/home')).todo).toEqual([])
})

test('finished work moves to Done, and a class comes back when it grows', async () => {
  const {
    teacher,
    students: [student, classmate],
    group,
  } = await startClassroom(2)
  const lesson = await publishClass(teacher, [group])
  const quiz = await publishTest(teacher, [group])
  const completedBlockIds = lesson.blocks.map(({ id }) => id)
  const attempt = await student.post('/attempts', { testId: quiz.id })
  expect((await student.get('/home')).done).toEqual([])

  await student.post('/progress', { classId: lesson.id, completedBlockIds })
  await student.post(`/attempts/${attempt.id}/submit`, {
    answers: [{ questionId: quiz.questions[0].id, choice: [1] }],
  })
  expect((await student.get('/home')).todo).toEqual([])
  expect((await classmate.get('/home')).todo).toHaveLength(2)

  await teacher.patch(`/classes/${lesson.id}`, {
    blocks: [lesson.blocks[1], { type: 'text', html: 'More' }],
  })
  expect(await student.get('/home')).toMatchObject({
    todo: [{ itemId: lesson.id, completedBlockIds: [lesson.blocks[1].id] }],
    done: [{ itemId: quiz.id, attemptState: 'graded', totalPercent: 100 }],
  })
})

test('a class is done once the block that was left is removed from it', async () => {
  const { teacher, student, group } = await startClassroom()
  const lesson = await publishClass(teacher, [group])
  const [first] = lesson.blocks
  await student.post('/progress', { classId: lesson.id, completedBlockIds: [first.id] })
  expect((await student.get('/home')).doneCount).toBe(0)

  await teacher.patch(`/classes/${lesson.id}`, { blocks: [first] })

  expect(await student.get('/home')).toMatchObject({ todo: [], done: [{ itemId: lesson.id }] })
})

test('Home carries the ten items finished last, and the pages of Done hold them all', async () => {
  const { clock, network, teacher, student, group } = await startClassroom()
  const club = await network.addGroup('Club', [teacher, student])
  const latestFirst = []
  for (let number = 1; number <= 13; number++) {
    const title = `Item ${number}`
    if (number % 2) {
      const { id, blocks } = await publishClass(teacher, [group, club], { title })
      await student.post('/progress', { classId: id, completedBlockIds: blocks.map((b) => b.id) })
    } else {
      const quiz = await publishTest(teacher, [group], { title, dueAt: clock.in(DAY) })
      const { id } = await student.post('/attempts', { testId: quiz.id })
      await student.post(`/attempts/${id}/submit`, { answers: [] })
    }
    latestFirst.unshift(title)
    clock.advance(2 * DAY)
  }

  const home = await student.get('/home')
  expect(titles(home.done)).toEqual(latestFirst.slice(0, 10))
  expect(home).toMatchObject({ todo: [], doneCount: 13 })
  const first = await student.get('/home/done?limit=8')
  const second = await student.get(`/home/done?limit=8&cursor=${first.nextCursor}`)
  expect(titles([...first.items, ...second.items])).toEqual(latestFirst)
  expect(second.nextCursor).toBeNull()
})

test.each(['/home', '/notifications'])('%s travels again only once it has changed', async (url) => {
  const { app, clock, teacher, student, group } = await startClassroom()
  await publishClass(teacher, [group])
  const ask = (tag = '') =>
    app.inject({ url, headers: { authorization: `Bearer ${student.token}`, 'if-none-match': tag } })
  const { etag } = (await ask()).headers
  clock.advance(DAY)
  expect(await ask(etag)).toMatchObject({ statusCode: 304, body: '' })

  await publishTest(teacher, [group], { title: 'New today' })
  expect((await ask(etag)).body).toContain('New today')
})

test('Home and its items travel compressed, and an unchanged Home still does not travel', async () => {
  const { app, teacher, student, group } = await startClassroom()
  const blocks = [textBlock('<p>Two halves make a whole.</p>'.repeat(100))]
  const { id } = await publishClass(teacher, [group], { blocks })
  for (const title of ['Two', 'Three', 'Four']) await publishClass(teacher, [group], { title })
  const headers = { authorization: `Bearer ${student.token}`, 'accept-encoding': 'gzip' }
  for (const url of ['/home', `/classes/${id}`]) {
    const { rawPayload } = await app.inject({ url, headers })
    expect(JSON.parse(String(gunzipSync(rawPayload)))).toEqual(await student.get(url))
  }
  const { etag } = (await app.inject({ url: '/home', headers })).headers
  const again = await app.inject({ url: '/home', headers: { ...headers, 'if-none-match': etag } })
  expect(again).toMatchObject({ statusCode: 304, body: '' })
})
