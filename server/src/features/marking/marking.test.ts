import { randomUUID } from 'node:crypto'
import sharp from 'sharp'
import { expect, test } from 'vitest'
import { essay, publishClass, questionBlock } from '../../testing/content'
import { creationHeaders, tusHeaders, upload } from '../../testing/media'
import { startSitting, sync } from '../attempts/testing/sitting'

async function setUp(texts: string[]) {
  const questions = [essay('Why?', [], { points: 4 }), essay('How?', [], { points: 4 })]
  const room = await startSitting({ students: texts.length, questions })
  const attempts = []
  for (const [place, text] of texts.entries())
    attempts.push(await room.take(room.answers(text, 'So.'), room.students[place]))
  const questionId = questions[0].id
  const path = `/marking/${room.testId}`
  const essays = async () =>
    (await room.teacher.get(path)).essays.filter((each) => each.questionId === questionId)
  const essayOf = async (place) => (await essays()).find((it) => it.workId === attempts[place].id)
  const give = async (seen, mark, by = room.teacher) =>
    (await by.post(path, { marks: [{ ...seen, replaces: [seen.mark], mark }] })).results[0]
  const stock = (text, score) =>
    room.teacher.post('/stock-comments', { itemId: room.testId, questionId, text, score })
  const scores = async () =>
    (await Promise.all(attempts.map((_, place) => essayOf(place)))).map(({ mark }) => mark.score)
  return { ...room, attempts, essays, essayOf, give, stock, scores }
}

test('like answers come together, blanks last, and one essay is marked while another waits', async () => {
  const room = await setUp(['To grow.', '', 'For light', '<p>to  GROW</p>'])
  const essays = await room.essays()
  expect(essays.map(({ text }) => text.toLowerCase().slice(0, 2))).toEqual(['fo', 'to', 'to', ''])
  expect(new Set(essays.map(({ likeness }) => likeness)).size).toBe(3)

  await room.give(await room.essayOf(0), { score: 3 })
  const path = `/attempts/${room.attempts[0].id}`
  expect(await room.student.get(path)).toMatchObject({
    state: 'awaitingReview',
    scorePerQuestion: [3, null],
  })
  expect((await room.teacher.get(`${path}/history`)).items).toContainEqual(
    expect.objectContaining({ actorId: room.teacher.id }),
  )
  expect((await room.give(await room.essayOf(0), { score: 5 })).outcome).toBe('refused')
})

test('a group’s sheet keeps the work of those who have left it since it was given', async () => {
  const { teacher, network, group, students, testId, attempts, clock } = await setUp(['a', 'b'])
  const leaver = students[1]
  const leave = ({ id }) => network.admin.post(`/groups/${id}/members`, { remove: [leaver.id] })
  const earlier = await network.addGroup('6A', [teacher, leaver])
  await leave(earlier)
  clock.advance(1)
  await teacher.patch(`/tests/${testId}`, { groupIds: [group.id, earlier.id] })
  await leave(group)
  async function worksOf({ id }) {
    const { essays } = await teacher.get(`/marking/${testId}?groupId=${id}`)
    return new Set(essays.map(({ workId }) => workId))
  }
  expect(await worksOf(group)).toEqual(new Set(attempts.map(({ id }) => id)))
  expect(await worksOf(earlier)).toEqual(new Set())
})

test('changing a comment changes every answer that has it, and a student reads only their own', async () => {
  const room = await setUp(['a', 'b', 'c', 'd'])
  const { id } = await room.stock('No reason.', 1)
  await room.stock('The answer is light.', 4)
  for (const place of [0, 1]) await room.give(await room.essayOf(place), { commentIds: [id] })
  await room.give(await room.essayOf(2), { commentIds: [id], score: 3 })
  await room.give(await room.essayOf(0), { commentIds: [id], note: 'See me.' })
  expect(await room.scores()).toEqual([1, 1, 3, null])

  await room.teacher.patch(`/stock-comments/${id}`, { text: 'Give a reason.', score: 2 })
  expect(await room.scores()).toEqual([2, 2, 3, null])
  const own = await room.student.get('/comments')
  expect(own.items).toMatchObject([{ texts: ['Give a reason.', 'See me.'] }])
  expect(JSON.stringify(own)).not.toContain('light')
  expect(await room.notices()).toEqual(['work_commented'])
  expect((await room.students[3].get('/comments')).items).toEqual([])
  expect((await room.colleague.send('PATCH', `/stock-comments/${id}`, {})).status).toBe(403)

  await room.teacher.send('DELETE', `/stock-comments/${id}`)
  expect(await room.scores()).toEqual([2, 2, 3, null])
  expect((await room.student.get('/comments')).items[0].texts).toEqual(['See me.'])
})

test('a mark is safe to repeat, and overwrites neither a colleague nor a new answer', async () => {
  const room = await setUp(['a'])
  const seen = await room.essayOf(0)
  await room.give(seen, { score: 2 }, room.network.admin)
  expect((await room.give(seen, { score: 2 })).outcome).toBe('saved')
  expect(await room.give(seen, { score: 4 })).toMatchObject({
    outcome: 'clash',
    mark: { score: 2 },
    markedBy: expect.any(String),
  })
  expect(await room.scores()).toEqual([2])

  const path = `/attempts/${room.attempts[0].id}`
  await room.teacher.post(`${path}/reopen`, {})
  await room.student.post(`${path}/submit`, { answers: room.answers('better', 'So.') })
  expect((await room.give(seen, { score: 4 })).outcome).toBe('answerChanged')
  expect(await room.scores()).toEqual([null])
})

test('a mark that took its score from a comment is refused once the comment is deleted', async () => {
  const room = await setUp(['a', 'b'])
  const [first, second] = [await room.essayOf(0), await room.essayOf(1)]
  const { id } = await room.stock('No reason.', 1)
  await room.teacher.delete(`/stock-comments/${id}`)
  expect((await room.give(first, { commentIds: [id] })).outcome).toBe('refused')
  expect((await room.give(second, { commentIds: [id], score: 3 })).outcome).toBe('saved')
  expect(await room.scores()).toEqual([null, 3])
})

test('an essay that is written again does not take its score from an earlier comment', async () => {
  const room = await setUp(['a'])
  const [scored, hint] = [await room.stock('Too short.', 1), await room.stock('Say why.', null)]
  await room.give(await room.essayOf(0), { commentIds: [scored.id, hint.id] })
  const path = `/attempts/${room.attempts[0].id}`
  await room.teacher.post(`${path}/reopen`, {})
  await room.student.post(`${path}/submit`, { answers: room.answers('far better', 'So.') })

  const seen = await room.essayOf(0)
  expect(seen.mark).toEqual({ score: null, commentIds: [hint.id], note: '' })
  expect((await room.give(seen, { score: 4 })).outcome).toBe('saved')
  expect(await room.scores()).toEqual([4])
})

test('an essay in a class gets a reply, and no score', async () => {
  const { teacher, student, group, notices } = await startSitting()
  const question = essay('What is a half?')
  const blocks = [questionBlock(question)]
  const { id } = await publishClass(teacher, [group], { blocks, questions: [question] })
  const answers = [{ questionId: question.id, text: 'I do not understand' }]
  await student.post('/progress', { classId: id, completedBlockIds: [], answers })
  const [seen] = (await teacher.get(`/marking/${id}`)).essays
  const marks = [{ score: 1 }, { note: 'Cut it in two.' }].map((mark) => ({
    ...seen,
    replaces: [seen.mark],
    mark,
  }))
  const { results } = await teacher.post(`/marking/${id}`, { marks })
  expect(results.map(({ outcome }) => outcome)).toEqual(['refused', 'saved'])
  expect((await student.get('/comments')).items).toMatchObject([
    { itemId: id, questionId: question.id, texts: ['Cut it in two.'] },
  ])
  expect(await notices()).toEqual(['work_commented'])

  // Or it would be shown beside their next answer.
  await teacher.delete(`/progress/${seen.workId}`)
  expect((await student.get('/comments')).items).toEqual([])
})

test('a reply stays with the answer that it was to when the question is asked anew', async () => {
  const { teacher, student, group } = await startSitting()
  const question = essay('What is a half?')
  const blocks = [questionBlock(question)]
  const first = await publishClass(teacher, [group], { blocks, questions: [question] })
  const { id } = first
  const stock = { itemId: id, questionId: question.id, text: 'Draw it.', score: null }
  const shown = async () => (await teacher.get(`/marking/${id}`)).essays[0]
  const answer = ({ revision }, text: string) => {
    const answers = [{ questionId: question.id, text }]
    return student.post('/progress', { classId: id, revision, completedBlockIds: [], answers })
  }
  async function reply(note: string) {
    const seen = await shown()
    const mark = { note, commentIds: [(await teacher.post('/stock-comments', stock)).id] }
    await teacher.post(`/marking/${id}`, { marks: [{ ...seen, replaces: [seen.mark], mark }] })
  }
  const reword = (prompt: string, meaning: string) =>
    teacher.patch(`/classes/${id}`, {
      questions: [{ ...first.questions[0], prompt }],
      edits: { [first.blocks[0].id]: meaning },
    })

  await answer(first, 'I do not understand')
  await reply('Cut it in two.')
  await reword('What is one half?', 'fix')
  expect((await shown()).mark.note).toBe('Cut it in two.')

  const anew = await reword('What is a third?', 'new')
  await answer(anew, 'One of three')
  expect((await shown()).mark).toEqual({ score: null, commentIds: [], note: '' })
  await reply('Just so.')
  const [comment] = (await teacher.get(`/marking/${id}`)).comments
  await teacher.patch(`/stock-comments/${comment.id}`, { text: 'Sketch it.' })
  const { items } = await student.get('/comments')
  expect(Object.fromEntries(items.map(({ revision, texts }) => [revision, texts]))).toEqual({
    [first.revision]: ['Sketch it.', 'Cut it in two.'],
    [anew.revision]: ['Sketch it.', 'Just so.'],
  })
})

test('work with a photo is received once it is there, waits for a teacher, and is private', async () => {
  const question = essay('Draw it.', [{ term: 'half', weight: 1 }], { acceptsPhotos: true })
  const room = await startSitting({ students: 2, questions: [question] })
  const { app, student, teacher, colleague, testId } = room
  await room.download()
  const photoId = randomUUID()
  const entry = room.finishOffline([{ questionId: question.id, text: 'half', photos: [photoId] }])
  expect((await sync(student, [entry]))[0].status).toBe(400)

  const create = { width: 8, height: 8, channels: 3, background: 'white' }
  const jpeg = await sharp({ create }).jpeg().toBuffer()
  const metadata = { filename: 'p.jpg', filetype: 'image/jpeg', kind: 'picture', photoId }
  await expect(upload(app, student, jpeg, metadata)).rejects.toThrow('only photos of their own')
  const mediaUrl = await upload(app, student, jpeg, { ...metadata, itemId: testId })
  await expect(
    upload(app, room.students[1], jpeg, { ...metadata, itemId: testId }),
  ).rejects.toThrow('already begun')
  expect((await sync(student, [entry]))[0].attempt.state).toBe('awaitingReview')

  await room.network.addGroup('7A English', [colleague, student])
  const readers = [student, teacher, room.students[1], colleague]
  const replies = await Promise.all(readers.map((user) => user.send('GET', `${mediaUrl}/info`)))
  expect(replies.map(({ status }) => status)).toEqual([200, 200, 403, 403])
})

test('a photo whose first bytes the server lost can be sent again under its id', async () => {
  const { app, services, student, testId } = await startSitting()
  const photoId = randomUUID()
  const metadata = { filename: 'p.jpg', kind: 'picture', photoId, itemId: testId }
  const headers = { ...tusHeaders(student), ...creationHeaders(100, metadata) }
  const begin = async () =>
    (await app.inject({ method: 'POST', url: '/uploads', headers })).statusCode
  expect(await begin()).toBe(201)
  await (await services.storage.openUploads()).remove(photoId)

  const url = `/uploads/${photoId}`
  const asked = await app.inject({ method: 'HEAD', url, headers: tusHeaders(student) })
  expect([asked.statusCode, await begin()]).toEqual([404, 201])
})
