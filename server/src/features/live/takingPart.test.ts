import { randomUUID } from 'node:crypto'
import { parse } from 'csv-parse/sync'
import { describe, expect, test, vi } from 'vitest'
import { publishClass, singleChoice } from '../../testing/content'
import { clipRequest, decodeStream, phoneClip, toneClip, tonesIn } from '../../testing/liveVideo'
import { ffmpegOutput } from '../../testing/media'
import { PATIENCE } from '../../testing/processes'
import { findRecording, keepPart } from './recording/parts'
import { findStream } from './stream/store'
import { MINUTE, startLiveClass } from './testing/liveClass'

const until = (check) => vi.waitFor(check, { timeout: 60_000, interval: 50 })
const TYPED = { prompt: 'Half of 8?', options: ['2', '4', '6'], correct: 1, topic: 'Halves' }

/** A class that is on, with its teacher and the first two of three students in the room. */
async function startLesson() {
  const live = await startLiveClass(3)
  await live.teacher.patch(live.path, { state: 'live' })
  const host = await live.enter(live.teacher)
  const [first, second] = [await live.enter(live.students[0]), await live.enter(live.students[1])]
  return { ...live, host, first, second }
}

const stateOf = (socket) => socket.all('state').at(-1)
const questionOf = (socket) => socket.all('question').at(-1)

describe('a session', () => {
  test('is followed from outside its room, and can be taken over from a colleague', async () => {
    const { network, teacher, students, group, path, connect } = await startLiveClass()
    const waiting = await connect(students[0])
    await waiting.next('inbox')
    expect((await teacher.send('POST', `${path}/take-over`)).status).toBe(409)
    await network.admin.patch(path, { state: 'live' })
    expect((await waiting.next('live_session')).session).toMatchObject({
      state: 'live',
      groupId: group.id,
      teacherId: network.admin.id,
    })
    expect((await teacher.post(`${path}/take-over`)).teacherId).toBe(teacher.id)
    await teacher.patch(path, { state: 'ended' })
    await waiting.until(() => waiting.all('live_session').at(-1).session.state === 'ended')
  })

  test('gives its group the class that it links to, once', async () => {
    const { teacher, students, schedule } = await startLiveClass()
    const { id: classId } = await publishClass(teacher, [])
    await schedule(60, { classId })
    await schedule(120, { classId })
    expect((await students[0].get(`/classes/${classId}`)).id).toBe(classId)
    expect((await students[0].get('/home')).live.at(-1).classId).toBe(classId)
    expect((await teacher.get(`/assignments?itemId=${classId}`)).items).toHaveLength(1)
  })
})

test('attendance counts time in the lesson once, and reaches the gradebook’s export', async () => {
  const { app, network, clock, teacher, students, group, path, enter, host, first } =
    await startLesson()
  const secondDevice = await enter(students[1])
  clock.advance(4 * MINUTE)
  await first.close()
  await host.until(() => host.names.length === 2)
  clock.advance(6 * MINUTE)
  await enter(students[0])
  clock.advance(2 * MINUTE)
  await teacher.patch(path, { state: 'ended' })
  await secondDevice.next('ended')
  clock.advance(30 * MINUTE)

  await until(async () =>
    expect(await teacher.get(`${path}/attendance`)).toMatchObject({
      items: [
        { studentId: students[0].id, minutes: 6 },
        { studentId: students[1].id, minutes: 12 },
      ],
      absent: [{ studentId: students[2].id }],
    }),
  )
  const newcomer = await network.addUser('student', 'Zz Newcomer')
  await network.admin.post(`/groups/${group.id}/members`, { add: [newcomer.id] })
  const url = `/groups/${group.id}/gradebook?format=csv`
  const csv = parse((await app.inject({ url, headers: teacher.headers })).body, { bom: true })
  expect(csv[0][2]).toMatch(/\(live on \d{4}-\d\d-\d\d, minutes\)$/)
  expect(csv.slice(1, 5).map((row) => row[2])).toEqual(['6', '12', '0', ''])
})

test('a student who joins the group afterwards was not absent', async () => {
  const { network, clock, teacher, students, group, path } = await startLiveClass(1)
  await teacher.patch(path, { state: 'live' })
  await teacher.patch(path, { state: 'ended' })
  clock.advance(MINUTE)
  const newcomer = await network.addUser('student', 'New Comer')
  await network.admin.post(`/groups/${group.id}/members`, { add: [newcomer.id] })
  const { absent } = await teacher.get(`${path}/attendance`)
  expect(absent).toMatchObject([{ studentId: students[0].id }])
})

test('one who leaves afterwards was still absent, and is not given the recording', async () => {
  const { network, clock, teacher, students, group, session, path } = await startLiveClass(3)
  const [stays, moves, leaves] = students
  await teacher.patch(path, { state: 'live' })
  await teacher.patch(path, { state: 'ended' })
  const { id: recordedClassId } = await publishClass(teacher, [])
  await network.scope.write((scope) =>
    scope.update('liveSessions').set({ recordedClassId }).where('id', '=', session.id).execute(),
  )
  clock.advance(MINUTE)
  await network.admin.post(`/groups/${group.id}/members`, { remove: [moves.id] })
  await network.admin.patch(`/users/${leaves.id}`, { active: false })

  expect((await teacher.get(`${path}/attendance`)).absent).toMatchObject([
    { studentId: stays.id, hasLeft: false },
    { studentId: moves.id, hasLeft: true },
    { studentId: leaves.id, hasLeft: true },
  ])
  await teacher.post(`${path}/recording/publish`, { to: 'absent' })
  const { items } = await network.admin.get(`/assignments?itemId=${recordedClassId}`)
  expect(items).toMatchObject([{ studentIds: [stays.id] }])
})

test.each(['a hand-over', 'a deactivation'])(
  'a colleague who gets a class through %s is not recorded by its first teacher’s choice',
  async (way) => {
    const { network, teacher, group, path, enter } = await startLiveClass()
    const { admin } = network
    const colleague = await network.addUser('teacher', 'Cy Cover')
    await admin.post(`/groups/${group.id}/members`, { add: [colleague.id] })
    const host = await enter(teacher)
    host.send({ type: 'record' })
    await host.until(() => stateOf(host).recording)
    if (way === 'a deactivation') await admin.patch(`/users/${teacher.id}`, { active: false })
    else await admin.post(`/users/${teacher.id}/hand-over`, { toId: colleague.id })

    await colleague.patch(path, { state: 'live' })
    const cover = await enter(colleague)
    await cover.until(() => stateOf(cover).session.state === 'live')
    expect(stateOf(cover).recording).toBeUndefined()
  },
)

describe('a quick question', () => {
  test('takes one answer from each, and keeps its key until the result is shown', async () => {
    const { teacher, group, students, enter, host, first, second } = await startLesson()
    first.send({ type: 'ask', question: TYPED })
    expect((await first.next('error')).code).toBe('forbidden')
    for (let time = 0; time < 2; time++) host.send({ type: 'ask', id: 'q1', question: TYPED })
    expect((await first.next('question')).question.prompt).toBe(TYPED.prompt)

    for (const choice of [[3], [0, 1]]) {
      first.send({ type: 'answer', questionId: 'q1', choice })
      expect((await first.next('error')).code).toBe('invalid_request')
    }
    for (const pick of [1, 0]) {
      first.send({ type: 'answer', questionId: 'q1', choice: [pick] })
      expect((await first.next('answered')).choice).toEqual([1])
    }
    await host.until(() => questionOf(host)?.result.answered === 1)
    const back = await enter(students[0])
    expect((await back.next('answered')).choice).toEqual([1])
    expect(JSON.stringify([first.events, back.events])).not.toMatch(/correct|counts/)

    host.send({ type: 'end_question', questionId: 'q1', showResult: true })
    await second.until(() => questionOf(second)?.state === 'shown')
    expect(questionOf(second).result).toEqual({ answered: 1, counts: [0, 1, 0], correct: [1] })
    second.send({ type: 'answer', questionId: 'q1', choice: [1] })
    expect((await second.next('error')).code).toBe('closed')
    expect((await teacher.get(`/analytics/group/${group.id}/practice`)).topics).toMatchObject([
      { topic: 'Halves', students: [{ studentId: students[0].id, right: 1, answered: 1 }] },
    ])
  })

  test('can come from the linked class', async () => {
    const { teacher, path, enter } = await startLiveClass()
    const question = { ...singleChoice('Which?', ['a', 'b'], 1), id: randomUUID() }
    const blocks = [{ type: 'question', questionId: question.id }]
    const { id: classId } = await publishClass(teacher, [], { questions: [question], blocks })
    await teacher.patch(path, { classId, state: 'live' })
    const host = await enter(teacher)
    host.send({ type: 'ask', question: 'unknown' })
    expect((await host.next('error')).code).toBe('not_found')
    host.send({ type: 'ask', question: question.id })
    expect((await host.next('question')).question.options).toEqual(['a', 'b'])
  })
})

test(
  'the floor goes to one raised hand at a time, whose voice alone is taken',
  PATIENCE,
  async () => {
    const { app, students, session, path, host, first, second } = await startLesson()
    const tone = await toneClip(880, 1)
    let capturedAt = 0
    async function speak(student) {
      const query = { takeId: student.id, capturedAt: (capturedAt += 1000) }
      const request = clipRequest(student, session.id, query, 'voice')
      return (await app.inject({ ...request, payload: tone })).statusCode
    }
    async function giveFloor(socket, { id: userId }) {
      socket.send({ type: 'raise_hand' })
      await host.until(() => host.all('hand').findLast((it) => it.userId === userId)?.raised)
      host.send({ type: 'floor', userId })
      await host.until(() => stateOf(host).floor?.userId === userId)
      await host.until(() => !host.all('hand').findLast((it) => it.userId === userId).raised)
    }

    host.send({ type: 'floor', userId: students[0].id })
    expect((await host.next('error')).code).toBe('conflict')
    first.send({ type: 'floor', userId: students[0].id })
    expect((await first.next('error')).code).toBe('forbidden')
    expect(await speak(students[0])).toBe(409)

    await giveFloor(first, students[0])
    second.send({ type: 'floor', userId: null })
    expect(await speak(students[1])).toBe(409)
    for (let time = 0; time < 2; time++) expect(await speak(students[0])).toBe(204)
    await until(async () => {
      const { url } = await students[1].get(`${path}/voice`)
      const segment = await app.inject(url.replace('index.m3u8', '3.ts'))
      expect(segment.statusCode).toBe(200)
      expect(await tonesIn(segment.rawPayload, [440, 880])).toEqual([880])
    })

    const endings = [
      () => second.send({ type: 'floor', userId: null }),
      () => host.send({ type: 'floor', userId: null }),
      () => host.send({ type: 'mute_all' }),
      () => second.send({ type: 'leave' }),
    ]
    for (const end of endings) {
      await giveFloor(second, students[1])
      expect(await speak(students[0])).toBe(409)
      end()
      await host.until(() => !stateOf(host).floor)
      expect(await speak(students[1])).toBe(409)
    }
  },
)

test('a recording of camera and screen becomes a class for the absent', PATIENCE, async () => {
  const { app, clock, network, teacher, students, session, path, host, first } = await startLesson()
  const clip = await phoneClip()
  const slide = await ffmpegOutput('slide.jpg', [
    '-f',
    'lavfi',
    '-i',
    'color=white',
    '-frames',
    '1',
  ])
  const sound = await toneClip(440, 2)
  const shown = { payload: Buffer.concat([slide, sound]), soundBytes: sound.length }
  let capturedAt = -2000
  const send = (source) => {
    const { payload, ...parts } = source === 'screen' ? shown : { payload: clip }
    const query = { takeId: 'laptop', capturedAt: (capturedAt += 2000), source, ...parts }
    return app.inject({ ...clipRequest(teacher, session.id, query), payload })
  }
  const seconds = async () => (await findRecording(network.scope, session.id))?.seconds ?? 0
  const recorded = (count) => until(async () => expect(await seconds()).toBe(count))

  first.send({ type: 'record' })
  expect((await first.next('error')).code).toBe('forbidden')
  host.send({ type: 'ask', question: { ...TYPED, prompt: 'Before the recording' } })
  host.send({ type: 'record' })
  await first.until(() => stateOf(first).recording)
  await send('camera')
  await recorded(1)
  host.send({ type: 'ask', id: 'q1', question: TYPED })
  await first.until(() => questionOf(first)?.question.id === 'q1')
  await send('camera')
  await recorded(3)
  await send('screen')
  await until(async () => expect((await findStream(network.scope, session.id)).heldUntil).toBe(0))
  await send('screen')
  await recorded(7)
  expect((await teacher.get(`${path}/recording`)).state).toBe('preparing')

  // Nobody ends it, as when its teacher never comes back after a crash.
  clock.advance(60 * MINUTE)
  await until(async () => expect((await findStream(network.scope, session.id)).heldUntil).toBe(0))
  // One job ends it, and sets off the one that makes the class.
  await app.jobs.runDue()
  await app.jobs.runDue()
  const { state, classId } = await teacher.get(`${path}/recording`)
  expect(state).toBe('draft')
  expect(await findRecording(network.scope, session.id)).toBeUndefined()
  const { blocks, questions, topics } = await teacher.get(`/classes/${classId}`)
  expect(topics).toEqual(['Halves'])
  expect(questions).toMatchObject([{ prompt: TYPED.prompt, correct: [1] }])
  expect(blocks[1].pin).toEqual({ blockId: blocks[0].id, atSeconds: 3 })

  const video = (await app.inject({ url: blocks[0].mediaUrl, headers: teacher.headers })).rawPayload
  const listing = String(await decodeStream(video, ['-map', '0:v', '-c', 'copy', '-f', 'framecrc']))
  expect(listing).toContain('1280x720')
  expect(listing.match(/^0,/gm).length / 15).toBeCloseTo(8, 0)
  const middles = await decodeStream(video, [
    '-vf',
    'crop=2:2',
    '-pix_fmt',
    'gray',
    '-f',
    'rawvideo',
  ])
  expect(middles.at(-1)).toBeGreaterThan(240)

  const whoHasIt = () =>
    Promise.all(students.map(async (it) => (await it.get('/home')).todo.length))
  for (let time = 0; time < 2; time++)
    await teacher.post(`${path}/recording/publish`, { to: 'absent' })
  expect(await whoHasIt()).toEqual([0, 0, 1])
  await teacher.post(`${path}/recording/publish`, { to: 'group' })
  expect(await whoHasIt()).toEqual([1, 1, 1])
})

test.each(['the end', 'a pause', 'a take-over'])(
  'a recording keeps its last seconds before %s, and belongs to whoever made it',
  PATIENCE,
  async (ending) => {
    const { app, clock, network, teacher, group, session, path, host } = await startLesson()
    const payload = await phoneClip()
    const send = (capturedAt) =>
      app.inject({ ...clipRequest(teacher, session.id, { takeId: 'a', capturedAt }), payload })
    const seconds = async () => (await findRecording(network.scope, session.id))?.seconds
    host.send({ type: 'record' })
    await host.until(() => stateOf(host).recording)
    await send(0)
    if (ending !== 'the end') await until(async () => expect(await seconds()).toBe(1))
    if (ending === 'a pause') {
      host.send({ type: 'record', on: false })
      await host.until(() => !stateOf(host).recording)
      await send(2000)
    } else if (ending === 'a take-over') {
      const colleague = await network.addUser('teacher', 'Cy Cover')
      await network.admin.post(`/groups/${group.id}/members`, { add: [colleague.id] })
      await colleague.post(`${path}/take-over`)
    }
    await teacher.patch(path, { state: 'ended' })
    await app.jobs.runDue()
    await until(async () => expect((await findStream(network.scope, session.id)).heldUntil).toBe(0))
    clock.advance(MINUTE / 2)
    await app.jobs.runDue()

    const { classId, mayPublish } = await teacher.get(`${path}/recording`)
    expect(mayPublish).toBe(true)
    const { blocks } = await teacher.get(`/classes/${classId}`)
    const video = await app.inject({ url: blocks[0].mediaUrl, headers: teacher.headers })
    const frames = ['-map', '0:v', '-c', 'copy', '-f', 'framecrc']
    const listing = String(await decodeStream(video.rawPayload, frames))
    expect(listing.match(/^0,/gm).length / 15).toBeCloseTo(2, 0)
  },
)

test(
  'a recording outlasts a store that is away for longer than a job tries',
  PATIENCE,
  async () => {
    const { app, clock, network, teacher, session, path, host } = await startLesson()
    host.send({ type: 'record' })
    await host.until(() => stateOf(host).recording)
    const second = ['-f', 'lavfi', '-i', 'color=d=1:s=64x48', '-f', 'lavfi', '-i', 'sine=d=1']
    const part = await ffmpegOutput('part.ts', second)
    await keepPart(network.scope, session.id, part, { teacherId: teacher.id, isScreen: false })
    await teacher.patch(path, { state: 'ended' })

    const away = vi.spyOn(app.services.storage, 'read').mockRejectedValue(new Error('It is away.'))
    for (let time = 0; time < 9; time++) {
      await app.jobs.runDue()
      clock.advance(60 * MINUTE)
    }
    away.mockRestore()
    expect((await teacher.get(`${path}/recording`)).state).toBe('preparing')
    clock.advance(6 * 60 * MINUTE)
    await app.jobs.runDue()
    expect((await teacher.get(`${path}/recording`)).state).toBe('draft')
  },
)
