import { randomUUID } from 'node:crypto'
import { essayPlainText } from '@hybrid-school/core'
import { describe, expect, test } from 'vitest'
import { DAY, startClassroom } from '../../testing/classroom'
import {
  essay,
  publishClass,
  publishTest,
  questionBlock,
  singleChoice,
  textBlock,
} from '../../testing/content'

describe.each([
  ['/classes', publishClass],
  ['/tests', publishTest],
])('%s', (path, publish) => {
  test('start as private drafts, which students cannot see even with groups chosen', async () => {
    const { teacher, student, group } = await startClassroom()
    const draft = await teacher.post(path, { title: ' Fractions ', groupIds: [group.id] })

    expect(draft).toMatchObject({
      title: 'Fractions',
      status: 'draft',
      visibility: 'private',
      ownerId: teacher.id,
      revision: 1,
    })
    expect((await student.send('GET', `${path}/${draft.id}`)).status).toBe(403)
    expect((await student.get(path)).items).toEqual([])
    expect((await student.get('/assignments')).items).toEqual([])
    expect(
      (await teacher.send('PATCH', `${path}/${draft.id}`, { status: 'published' })).body.message,
    ).toMatch(/needs at least one/)
  })

  test('keep the fields that a change leaves out, and take back what was read', async () => {
    const { clock, teacher, group } = await startClassroom()
    const item = await publish(teacher, [group], {
      visibility: 'shared',
      dueAt: clock.in(DAY),
      passThreshold: 75,
      timeLimitMin: 10,
    })

    expect(await teacher.patch(`${path}/${item.id}`, item)).toEqual(item)
    expect(await teacher.patch(`${path}/${item.id}`, { title: 'New' })).toEqual({
      ...item,
      title: 'New',
      revision: item.revision + 1,
    })
  })

  test('refuse an edit of an old revision, but not a save that is sent twice', async () => {
    const { teacher } = await startClassroom()
    const fields = { id: randomUUID(), title: 'First' }
    const { id, revision } = await teacher.post(path, fields)
    expect(await teacher.post(path, fields)).toMatchObject({ id, revision })

    const edit = (title) => teacher.send('PATCH', `${path}/${id}`, { title, revision })
    const replies = await Promise.all([edit('Laptop'), edit('Phone')])
    const winner = replies.find(({ status }) => status === 200).body.title

    expect(replies.map(({ body }) => body.code).sort()).toEqual(['edited_elsewhere', undefined])
    expect((await edit(winner)).status).toBe(200)
    expect((await teacher.send('POST', path, fields)).body.code).toBe('edited_elsewhere')
    expect((await teacher.get(path)).items).toMatchObject([{ title: winner }])
  })

  test('answer 404 to another network and 403 to a colleague, who can only read what is shared', async () => {
    const { addNetwork, teacher, colleague, group } = await startClassroom()
    const { admin: outsider } = await addNetwork('Lakeside')
    const { id } = await publish(teacher, [group])
    const statuses = async (user) => [
      (await user.send('GET', `${path}/${id}`)).status,
      (await user.send('POST', `${path}/${id}/copy`)).status,
      (await user.send('PATCH', `${path}/${id}`, { title: 'Taken' })).status,
      (await user.send('DELETE', `${path}/${id}`)).status,
    ]

    expect(await statuses(colleague)).toEqual([403, 403, 403, 403])
    await teacher.patch(`${path}/${id}`, { visibility: 'shared' })
    expect(await statuses(colleague)).toEqual([200, 201, 403, 403])
    expect(await statuses(outsider)).toEqual([404, 404, 404, 404])
    expect((await outsider.send('POST', path, { id, title: 'Taken' })).status).toBe(409)
  })

  test('can be read and copied, but not assigned, by another teacher of their group', async () => {
    const { network, teacher, colleague, student, group } = await startClassroom()
    const club = await network.addGroup('Club', [colleague, student])
    const { id } = await publish(teacher, [
      await network.addGroup('Both', [teacher, colleague]),
      group,
    ])

    expect((await colleague.send('GET', `${path}/${id}`)).status).toBe(200)
    expect((await colleague.send('POST', `${path}/${id}/copy`)).status).toBe(201)
    const giving = { itemType: path === '/tests' ? 'test' : 'class', itemId: id, groupId: club.id }
    expect((await colleague.send('POST', '/assignments', giving)).status).toBe(403)
  })

  test('go only to groups that the teacher teaches, and leave those that are dropped', async () => {
    const { network, teacher, student, group } = await startClassroom()
    const { id } = await publish(teacher, [group])
    const others = await network.addGroup('8B', [])

    expect((await teacher.send('PATCH', `${path}/${id}`, { groupIds: [others.id] })).status).toBe(
      403,
    )
    expect((await student.send('GET', `${path}/${id}`)).status).toBe(200)
    await teacher.patch(`${path}/${id}`, { groupIds: [] })
    expect((await student.send('GET', `${path}/${id}`)).body.code).toBe('forbidden')
  })

  test('are not published to a group that the teacher lost while they were drafts', async () => {
    const { network, teacher, student, group } = await startClassroom()
    const { id } = await teacher.post(`${path}/${(await publish(teacher, [])).id}/copy`)
    await teacher.patch(`${path}/${id}`, { groupIds: [group.id] })
    const chosenByAdmin = await network.addGroup('8B', [])
    await network.admin.patch(`${path}/${id}`, { groupIds: [group.id, chosenByAdmin.id] })
    await network.admin.patch(`/groups/${group.id}`, { teacherIds: [] })

    const published = await teacher.patch(`${path}/${id}`, { status: 'published', groupIds: [] })

    expect(published.groupIds).toEqual([chosenByAdmin.id])
    expect((await student.send('GET', `${path}/${id}`)).status).toBe(403)
    expect((await student.get('/notifications')).items).toEqual([])
  })

  test('are deleted until a student opens them, and archived from then on', async () => {
    const { teacher, student, group } = await startClassroom()
    const unopened = await publish(teacher, [group])
    const opened = await publish(teacher, [group])
    await student.get(`${path}/${opened.id}`)

    expect((await teacher.send('PATCH', `${path}/${opened.id}`, { status: 'draft' })).status).toBe(
      409,
    )
    expect((await teacher.delete(`${path}/${unopened.id}`)).status).toBe('deleted')
    expect((await teacher.delete(`${path}/${opened.id}`)).status).toBe('archived')

    expect((await teacher.send('GET', `${path}/${unopened.id}`)).status).toBe(404)
    expect((await teacher.get(path)).items).toEqual([])
    expect((await teacher.get(`${path}?status=archived`)).items).toMatchObject([{ id: opened.id }])
    expect((await student.send('GET', `${path}/${opened.id}`)).status).toBe(403)
    await teacher.patch(`${path}/${opened.id}`, { status: 'published' })
    expect((await student.get('/home')).todo).toMatchObject([{ itemId: opened.id, closed: false }])
  })

  test('are listed with the name of their owner', async () => {
    const { network, teacher } = await startClassroom()
    await publish(teacher, [])

    expect((await network.admin.get(path)).items).toMatchObject([
      { ownerName: teacher.displayName },
    ])
  })

  test.each([
    [{ options: ['Only'] }, 'options: Give at least two options.'],
    [{ options: ['2', ''] }, 'options.1: Fill this in.'],
    [{ correct: [] }, 'correct: Mark the correct option.'],
    [{ prompt: '' }, 'prompt: Fill this in.'],
    [
      { kind: 'essay', options: [], correct: [], keywords: [{ term: '', weight: 1 }] },
      'keywords.0.term: Fill this in.',
    ],
  ])('may have a question with %j as drafts, but not once published', async (fields, problem) => {
    const { teacher } = await startClassroom()
    const whole = singleChoice('1 + 1?', ['2', '3'], 0)
    const unfinished = { questions: [{ ...whole, ...fields }] }
    const blocks = [questionBlock(whole)]
    const [field, message] = `questions.0.${problem}`.split(': ')
    const refusal = {
      status: 400,
      body: {
        code: 'invalid_request',
        message: `questions.0.${problem}`,
        field,
        problems: [{ field, message }],
      },
    }

    const { id } = await teacher.post(path, { title: 'Quiz', blocks, ...unfinished })
    const change = (body) => teacher.send('PATCH', `${path}/${id}`, body)
    expect(await teacher.post(`${path}/${id}/copy`)).toMatchObject({ questions: [fields] })
    expect(await change({ status: 'published' })).toEqual(refusal)
    expect((await change({ status: 'published', questions: [whole] })).status).toBe(200)
    expect(await change(unfinished)).toEqual(refusal)
  })

  test('are copied as private drafts that outlive the original', async () => {
    const { clock, teacher, colleague, group } = await startClassroom()
    const original = await publish(teacher, [group], { visibility: 'shared', dueAt: clock.in(DAY) })

    const copy = await colleague.post(`${path}/${original.id}/copy`)
    await teacher.patch(`${path}/${original.id}`, { title: 'Changed' })
    await teacher.delete(`${path}/${original.id}`)

    expect(copy).toMatchObject({
      title: original.title,
      ownerId: colleague.id,
      status: 'draft',
      visibility: 'private',
      groupIds: [],
      dueAt: null,
      topics: ['fractions'],
    })
    expect(copy.sourceClassId ?? copy.sourceTestId).toBe(original.id)
    expect(await colleague.get(`${path}/${copy.id}`)).toEqual(copy)
  })
})

describe('blocks', () => {
  test('keep their ids whether they are moved or renumbered', async () => {
    const { teacher } = await startClassroom()
    const {
      id,
      blocks: [first, second],
    } = await publishClass(teacher, [])
    const save = async (blocks) => (await teacher.patch(`/classes/${id}`, { blocks })).blocks

    const moved = await save([second, first])
    expect(moved).toEqual([
      { ...second, order: 0 },
      { ...first, order: 1 },
    ])
    expect(await save([{ ...moved[0], order: 9 }, moved[1]])).toEqual([first, second])
  })

  test('lose script and handlers, and keep their formatting', async () => {
    const { teacher } = await startClassroom()
    const html =
      '<p onclick="x()"><b>1 &lt; 2</b><script>x()</script><a href="javascript:x()">link</a></p>'
    const item = await publishClass(teacher, [], { blocks: [textBlock(html)] })

    expect(item.blocks[0].html).toBe('<p><b>1 &lt; 2</b><a>link</a></p>')
    expect(await teacher.patch(`/classes/${item.id}`, item)).toEqual(item)
  })

  test('of bare text keep their signs', async () => {
    const { teacher } = await startClassroom()
    const item = await publishClass(teacher, [], { blocks: [textBlock('1 < 2 & 3 > 2')] })

    expect(essayPlainText(item.blocks[0].html).trim()).toBe('1 < 2 & 3 > 2')
  })

  test('name their own question, in a copy too', async () => {
    const { teacher } = await startClassroom()
    const question = singleChoice('1 + 1?', ['2', '3'], 0)
    const item = await publishClass(teacher, [], {
      questions: [question],
      blocks: [questionBlock(question)],
    })

    const copy = await teacher.post(`/classes/${item.id}/copy`)
    expect(copy.blocks[0].questionId).toBe(copy.questions[0].id)
    const { body } = await teacher.send('PATCH', `/classes/${item.id}`, { questions: [] })
    expect(body.message).toMatch(/^blocks\.0\.questionId/)
  })

  test('may wait for an upload in a draft, but not in a published class', async () => {
    const { teacher } = await startClassroom()
    const { id } = await teacher.post('/classes', { title: 'Film', blocks: [{ type: 'video' }] })

    expect((await teacher.send('PATCH', `/classes/${id}`, { status: 'published' })).body).toEqual({
      code: 'upload_pending',
      message: 'Part 1 is still waiting for its video.',
      params: { kind: 'video', number: 1 },
    })
  })
})

test("topics are one list per network, and a test's follow its questions", async () => {
  const { teacher, colleague } = await startClassroom()
  await publishClass(colleague, [], { topics: ['Frações'] })
  const questions = [
    essay('Why?', [], { topic: ' FRACOES ' }),
    essay('How?', [], { topic: 'Angels' }),
    essay('When?', [], { topic: undefined }),
  ]
  const draft = await teacher.post('/tests', { title: 'Quiz', questions })
  expect(draft.questions.map(({ topic }) => topic)).toEqual(['Frações', 'Angels', ''])

  draft.questions[1].topic = 'Angles'
  expect((await teacher.patch(`/tests/${draft.id}`, draft)).topics).toEqual(['Frações', 'Angles'])
  expect((await teacher.get('/topics')).items.map(({ name }) => name)).toEqual([
    'Angles',
    'Frações',
  ])
})

test.each([
  [{ correct: [2] }, 'questions.0.correct: Options are counted from 0 to 1.'],
  [{ correct: [0, 1] }, 'questions.0.correct: A single-choice question has one correct option.'],
  [{ points: 0 }, 'questions.0.points: Enter a number from 0.01 to 1000.', { least: 0.01 }],
])('a question with %j is refused by name', async (fields, message, params = undefined) => {
  const { teacher } = await startClassroom()
  const questions = [singleChoice('1 + 1?', ['2', '3'], 0, fields)]
  const [field, said] = message.split(': ')
  expect(await teacher.send('POST', '/tests', { title: 'Quiz', questions })).toEqual({
    status: 400,
    body: {
      code: 'invalid_request',
      message,
      field,
      params,
      problems: [expect.objectContaining({ field, message: said })],
    },
  })
})
