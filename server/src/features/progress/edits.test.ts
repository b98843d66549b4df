import { randomUUID } from 'node:crypto'
import { MINUTE_MS } from '@hybrid-school/core'
import { describe, expect, test } from 'vitest'
import { startClassroom } from '../../testing/classroom'
import { essay, publishClass, questionBlock, singleChoice, textBlock } from '../../testing/content'
import { makeVideo, upload, videoBlock } from '../../testing/media'
import { sync } from '../attempts/testing/sitting'

/** A class of one question and one text, which the student has fetched. */
async function setUp(question) {
  const room = await startClassroom(2)
  const { teacher, student } = room
  const lesson = await publishClass(teacher, [room.group], {
    questions: [question],
    blocks: [questionBlock(question), textBlock('<p>Read this.</p>')],
  })
  const path = `/classes/${lesson.id}`
  await student.get(path)
  const blockId = lesson.blocks[0].id
  const write = (given, extra = {}) => ({
    classId: lesson.id,
    revision: lesson.revision,
    completedBlockIds: [blockId],
    answers: [{ questionId: question.id, ...given }],
    ...extra,
  })
  return {
    ...{ ...room, lesson, path, blockId, write },
    answer: (given, extra) => student.post('/progress', write(given, extra)),
    edit: (fields, meaning) =>
      teacher.patch(path, {
        questions: [{ ...question, ...fields }],
        edits: meaning && { [blockId]: meaning },
      }),
    progress: async () => (await teacher.get(`/progress?classId=${lesson.id}`)).items[0],
    analysis: () => teacher.get(`${path}/analysis`),
  }
}

const france = () => singleChoice('Capital of France?', ['Lyon', 'Paris', 'Nice'], 1)
const spain = () => singleChoice('Capital of Spain?', ['Seville', 'Madrid'], 1)
const PORTUGAL = { prompt: 'Capital of Portugal?', options: ['Lisbon', 'Porto'], correct: [0] }

describe.each(['before', 'after'])('an answer that arrives %s the edit', (when) => {
  const inTurn = async (answer, edit) => {
    for (const step of when === 'before' ? [answer, edit] : [edit, answer]) await step()
  }

  test('is still Paris, and right, when Lyon is removed', async () => {
    const { answer, edit, analysis, progress } = await setUp(france())
    await inTurn(
      () => answer({ choice: [1] }),
      () => edit({ options: ['Paris', 'Nice'], correct: [0] }),
    )
    expect(await progress()).toMatchObject({ percent: 50, answers: [{ choice: [0] }] })
    expect((await analysis()).questions).toMatchObject([
      { correctShare: 1, optionShares: [1, 0], answers: [{ choice: [0], correct: true }] },
    ])
  })

  test('is still Rome when two options are swapped, and then one is respelt', async () => {
    const { answer, edit, analysis } = await setUp(singleChoice('Italy?', ['Roma', 'Milan'], 0))
    await inTurn(
      () => answer({ choice: [0] }),
      async () => {
        await edit({ options: ['Milan', 'Roma'], correct: [1] })
        await edit({ options: ['Milan', 'Rome'], correct: [1] }, 'fix')
      },
    )
    expect((await analysis()).questions[0].answers).toMatchObject([
      { choice: [1], correct: true, asGiven: 'A Roma' },
    ])
  })

  test('is kept beside the passage that the student read', async () => {
    const { teacher, path, answer, edit, analysis, progress } = await setUp(spain())
    const id = randomUUID()
    const rewrite = (html) => teacher.patch(path, { passages: [{ id, html }] })
    await rewrite('Spain in 1500')
    const { revision } = await edit({ passageId: id })
    await inTurn(
      () => answer({ choice: [1] }, { revision }),
      async () => {
        await rewrite('Spain in 1800')
        await rewrite('Spain today')
      },
    )
    const asGiven = [{ fate: 'replaced', passage: { id, html: 'Spain in 1500' } }]
    expect((await progress()).answersAsGiven).toMatchObject(asGiven)
    expect((await analysis()).earlierQuestions).toMatchObject(asGiven)
  })

  test('stands as it was given when its own option is taken away', async () => {
    const { answer, edit, analysis, progress } = await setUp(france())
    await inTurn(
      () => answer({ choice: [0] }),
      () => edit({ options: ['Lille', 'Paris', 'Nice'] }, 'fix'),
    )
    expect(await progress()).toMatchObject({
      percent: 50,
      answers: [],
      answersAsGiven: [{ fate: 'stands', question: { options: ['Lyon', 'Paris', 'Nice'] } }],
    })
    expect((await analysis()).questions).toMatchObject([
      { answered: 1, optionShares: [0, 0, 0], answers: [{ asGiven: 'A Lyon', correct: false }] },
    ])
  })

  test('stays by the old question when it is rewritten, and the new one is to do', async () => {
    const { answer, edit, analysis, progress, student, lesson, path } = await setUp(spain())
    const completedBlockIds = lesson.blocks.map(({ id }) => id)
    await inTurn(
      () => answer({ choice: [1] }, { completedBlockIds }),
      () => edit(PORTUGAL),
    )
    const old = { fate: 'replaced', question: { prompt: 'Capital of Spain?' } }
    expect(await progress()).toMatchObject({ percent: 50, answers: [], answersAsGiven: [old] })
    expect((await student.get('/home')).todo).toMatchObject([
      { completedBlockIds: completedBlockIds.slice(1) },
    ])
    expect(await analysis()).toMatchObject({
      counts: { finished: 0, inProgress: 1 },
      questions: [{ prompt: PORTUGAL.prompt, answered: 0 }],
      earlierQuestions: [
        { prompt: 'Capital of Spain?', answers: [{ choice: [1], correct: true }] },
      ],
    })

    const { revision } = await student.get(path)
    expect(await answer({ choice: [0] }, { revision })).toMatchObject({
      percent: 100,
      answers: [{ choice: [0] }],
      answersAsGiven: [old, { fate: 'stands' }],
    })
    expect((await student.get('/home')).doneCount).toBe(1)
  })

  test('is kept when its block is removed, and counts again when it is put back', async () => {
    const { answer, teacher, path, lesson, analysis, progress } = await setUp(essay('Why?'))
    const text = 'Because of the river.'
    await inTurn(
      () => answer({ text }),
      () => teacher.patch(path, { blocks: lesson.blocks.slice(1), questions: [] }),
    )
    expect((await progress()).answersAsGiven).toMatchObject([{ fate: 'removed', answer: { text } }])
    expect((await analysis()).earlierQuestions).toMatchObject([
      { prompt: 'Why?', fate: 'removed', answers: [{ text }] },
    ])
    await teacher.patch(path, { blocks: lesson.blocks, questions: lesson.questions })
    expect(await progress()).toMatchObject({ percent: 50, answers: [{ text }] })
  })

  test('is marked by a key that is fixed, with no question asked', async () => {
    const { answer, edit, analysis } = await setUp(france())
    await inTurn(
      () => answer({ choice: [2] }),
      () => edit({ correct: [2] }),
    )
    expect((await analysis()).questions).toMatchObject([{ answered: 1, correctShare: 1 }])
  })
})

test('of two devices, the answer given first stands, and the other is kept once', async () => {
  const { student, clock, write, progress, analysis } = await setUp(france())
  const given = (choice, minutesAgo) => [
    'progress',
    write({ choice: [choice], answeredAt: clock.in(-minutesAgo * MINUTE_MS) }),
  ]
  await sync(student, [given(2, 5), given(1, 60), given(2, 5), given(1, 60)])
  expect(await progress()).toMatchObject({
    answers: [{ choice: [1] }],
    answersAsGiven: [{ fate: 'second', answer: { choice: [2] } }],
  })
  expect(await analysis()).toMatchObject({ questions: [{ correctShare: 1 }], earlierQuestions: [] })
})

test('an essay stays in the results when its block alone is removed', async () => {
  const { answer, teacher, path, lesson, analysis } = await setUp(essay('Why?'))
  await teacher.patch(path, { blocks: lesson.blocks.slice(1) })
  await answer({ text: 'The river.' })
  expect(await analysis()).toMatchObject({
    questions: [],
    earlierQuestions: [{ fate: 'removed', answers: [{ text: 'The river.' }] }],
  })
})

test('work with no revision is read against the last that the student fetched', async () => {
  const { edit, write, students, path } = await setUp(france())
  await edit({ options: ['Paris', 'Nice'], correct: [0] })
  await students[1].get(path)
  const unnamed = write({ choice: [1] }, { revision: undefined })
  expect((await students[0].post('/progress', unnamed)).answers).toMatchObject([{ choice: [0] }])
  expect((await students[1].post('/progress', unnamed)).answers).toMatchObject([{ choice: [1] }])
})

test('progress sent back as it was read, after an edit, adds nothing', async () => {
  const { answer, edit, progress, student } = await setUp(france())
  await answer({ choice: [1] })
  await edit({ options: ['Paris', 'Nice'], correct: [0] })
  const read = await progress()
  expect(await student.patch(`/progress/${read.id}`, read)).toEqual(read)
})

describe('a video', () => {
  async function setUpVideo() {
    const { app, teacher, group, students } = await startClassroom(3)
    const newVideo = async () => upload(app, teacher, await makeVideo())
    const video = { ...videoBlock(await newVideo()), id: randomUUID() }
    const question = france()
    const pinned = { ...questionBlock(question), pin: { blockId: video.id, atSeconds: 30 } }
    const lesson = await publishClass(teacher, [group], {
      questions: [question],
      blocks: [video, pinned],
    })
    const path = `/classes/${lesson.id}`
    const watch = (student, tenths) =>
      student.post('/progress', {
        classId: lesson.id,
        revision: lesson.revision,
        completedBlockIds: tenths === 10 ? [video.id] : [],
        viewings: [{ blockId: video.id, seconds: 100, stretches: [...Array(tenths).keys()] }],
      })
    const replace = async (edits) =>
      teacher.patch(path, {
        blocks: [{ ...lesson.blocks[0], mediaUrl: await newVideo() }, lesson.blocks[1]],
        edits,
      })
    return { teacher, students, lesson, path, video, watch, replace }
  }

  test('that is replaced is to do again, unless the teacher calls it a small fix', async () => {
    const { teacher, students, lesson, path, video, watch, replace } = await setUpVideo()
    const percents = async () =>
      (await teacher.get(`/progress?classId=${lesson.id}`)).items.map(({ percent }) => percent)
    await watch(students[0], 10)
    await replace({ [video.id]: 'fix' })
    expect(await percents()).toEqual([50])

    await replace()
    await watch(students[1], 10)
    expect(await percents()).toEqual([0, 0])
    expect((await teacher.get(`${path}/analysis`)).videos).toEqual([])
  })

  test('shows where students stop watching', async () => {
    const { teacher, students, path, watch } = await setUpVideo()
    for (const [place, tenths] of [3, 3, 10].entries()) await watch(students[place], tenths)
    await watch(students[0], 1)
    const { videos, questions, counts } = await teacher.get(`${path}/analysis`)
    expect(videos[0].stretches.map(({ played }) => played)).toEqual([3, 3, 3, 1, 1, 1, 1, 1, 1, 1])
    expect(videos[0].stretches.filter(({ stoppedHere }) => stoppedHere)).toEqual([
      { fromSeconds: 30, played: 1, stoppedHere: 2 },
    ])
    expect(questions[0].pin.atSeconds).toBe(30)
    expect(counts.inProgress).toBe(3)
  })

  test('keeps its questions in a copy, and a question can be pinned to nothing else', async () => {
    const { teacher, lesson, path } = await setUpVideo()
    const { blocks } = await teacher.post(`${path}/copy`, {})
    expect(blocks[1].pin).toEqual({ blockId: blocks[0].id, atSeconds: 30 })
    expect(await teacher.send('PATCH', path, { blocks: lesson.blocks.slice(1) })).toMatchObject({
      status: 400,
      body: { field: 'blocks.0.pin.blockId' },
    })
  })
})
