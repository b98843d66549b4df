import { createDecipheriv, createHash } from 'node:crypto'
import { sealKeySource } from '@hybrid-school/core'
import { expect, test } from 'vitest'
import { startClassroom } from '../../testing/classroom'
import { publishTest, singleChoice } from '../../testing/content'
import { uploadPicture } from '../../testing/media'
import { addClassroom } from '../../testing/people'
import { fillPath, watchRoutes } from '../../testing/sampleRequests'
import { startTestServer } from '../../testing/testServer'
import { FULL_MARKS, HOUR, MINUTE, startSitting, sync } from '../attempts/testing/sitting'

function unseal(sealed: Buffer, testId: string, code: string) {
  const key = createHash('sha256').update(sealKeySource(testId, code)).digest()
  const cipher = createDecipheriv('aes-256-gcm', key, sealed.subarray(0, 12))
  cipher.setAuthTag(sealed.subarray(-16))
  return Buffer.concat([cipher.update(sealed.subarray(12, -16)), cipher.final()])
}

const contentOf = ({ id, sealedContent }, code: string) =>
  JSON.parse(String(unseal(Buffer.from(sealedContent, 'base64'), id, code)))

const startSealed = (options = {}) => startSitting({ sealed: true, timeLimitMin: 30, ...options })

test('no route gives a student the code, nor questions, formulae or pictures before they start', async () => {
  const routes = new Map()
  const { app, addNetwork } = await startTestServer({ prepare: (app) => watchRoutes(app, routes) })
  const { teacher, student, group } = await addClassroom(await addNetwork())
  const mediaUrl = await uploadPicture(app, teacher)
  const prompt = `<p>Quokka <span data-latex="z^9"></span></p><img src="${mediaUrl}" alt="Wombat" />`
  const questions = [singleChoice(prompt, ['Numbat', 'Bilby'], 1, { format: 'html' })]
  const { id, startCode } = await publishTest(teacher, [group], { questions, sealed: true })
  expect(startCode).toMatch(/^(\w{4}-){2}\w{4}$/)
  const fetchAs = ({ headers }, url: string, more = {}) =>
    app.inject({ url, headers: { ...headers, ...more } })
  const picture = (await fetchAs(teacher, mediaUrl)).rawPayload
  const mediaId = mediaUrl.split('/').at(-1)

  async function readEverything() {
    const bodies = []
    for (const route of routes.keys()) {
      if (!route.startsWith('GET') || /openapi|\/ws/.test(route)) continue
      for (const named of [id, mediaId, student.id]) {
        const params = {
          id: named,
          scope: 'student',
          scopeId: named,
          studentId: student.id,
          mediaId,
        }
        const url = `${fillPath(route.slice(4), params)}?testId=${id}`
        bodies.push((await fetchAs(student, url)).rawPayload)
      }
    }
    return Buffer.concat(bodies)
  }
  const before = await readEverything()
  expect(String(before).match(/Quokka|Wombat|Numbat|z\^9/)?.[0]).toBeUndefined()
  expect(before.includes(picture)).toBe(false)

  const shown = await student.get(`/tests/${id}`)
  const content = contentOf(shown, startCode.toLowerCase())
  expect(content.questions[0].options).toEqual(['Numbat', 'Bilby'])
  expect(content.questions[0].correct).toBeUndefined()
  expect(content.formulae).toEqual((await teacher.get(`/tests/${id}`)).formulae)
  expect(() => contentOf(shown, 'AAAA-AAAA-AAAA')).toThrow('authenticate')
  const [{ file }] = (await student.get(`/tests/${id}/manifest`)).media
  const halves = ['0-19', '20-'].map((range) =>
    fetchAs(student, file.url, { range: `bytes=${range}` }),
  )
  const sealed = Buffer.concat((await Promise.all(halves)).map(({ rawPayload }) => rawPayload))
  expect(file.pieceHashes).toEqual([createHash('sha256').update(sealed).digest('hex')])
  expect(unseal(sealed, id, startCode)).toEqual(picture)

  await student.post('/attempts', { testId: id, startCode })
  const after = await readEverything()
  expect(String(after)).toContain('Quokka')
  expect(after.includes(picture)).toBe(true)
  for (const read of [before, after]) {
    expect(String(read).replaceAll('-', '').includes(startCode.replaceAll('-', ''))).toBe(false)
  }
})

test('no work is taken without the code, by any route', async () => {
  const room = await startSealed()
  const { student, teacher, testId } = room
  await room.download()
  const answers = room.answers(...FULL_MARKS)
  for (const startCode of [undefined, '', 'AAAA-AAAA-AAAA']) {
    const direct = await student.send('POST', '/attempts', { testId, startCode })
    const kinds = ['attempt.start', 'attempt.save', 'attempt.submit']
    const queued = await sync(
      student,
      kinds.map((kind) => [kind, { testId, answers, startCode }]),
    )
    expect([direct.body, ...queued.map(({ error }) => error)].map(({ code }) => code)).toEqual(
      Array(4).fill('wrong_start_code'),
    )
  }
  expect((await teacher.get('/attempts')).items).toEqual([])
})

test('sat offline and sent days later, it counts, unless it took longer than its time', async () => {
  const room = await startSealed({ students: 2, dueIn: 3 * HOUR })
  const { students, clock } = room
  const { startCode } = room.test
  for (const student of students) await room.download(student)
  await room.wait(HOUR)
  const startedAt = clock.in(0)
  const entries = [29, 32].map((minutes) =>
    room.finishOffline(room.answers(...FULL_MARKS), {
      startCode,
      finishedAt: clock.in(minutes * MINUTE),
    }),
  )
  await room.wait(48 * HOUR)
  const [inTime] = await sync(students[0], [entries[0]])
  const [slow] = await sync(students[1], [entries[1]])
  expect(inTime.attempt).toMatchObject({ startedAt, totalPercent: 100, syncedLate: true })
  expect(slow.attempt.holdReason).toBe('finishedLate')

  await room.teacher.post(`/tests/${room.testId}/extensions`, {
    studentId: students[1].id,
    extraTimeMin: 5,
  })
  expect((await students[1].get(`/attempts/${slow.attempt.id}`)).totalPercent).toBe(100)
})

test('an edit keeps the code and a copy gets its own; once it is on a device it stays sealed', async () => {
  const room = await startSealed()
  const { teacher, student, testId } = room
  const { startCode, questions } = room.test
  await room.download()
  questions[0].prompt = 'Reworded'
  const whole = await teacher.get(`/tests/${testId}`)
  expect((await teacher.patch(`/tests/${testId}`, { ...whole, questions })).startCode).toBe(
    startCode,
  )
  expect(contentOf(await student.get(`/tests/${testId}`), startCode).questions[0].prompt).toBe(
    'Reworded',
  )
  const copy = await teacher.post(`/tests/${testId}/copy`)
  expect(copy.sealed).toBe(true)
  expect(copy.startCode).not.toBe(startCode)
  await expect(teacher.patch(`/tests/${testId}`, { sealed: false })).rejects.toThrow(': 409 ')
})

test('the teacher sees who holds it, and who started well apart from their own group', async () => {
  const room = await startSealed({ students: 5 })
  const { teacher, students, testId, network } = room
  const { startCode } = room.test
  const other = await network.addUser('student', 'Zed Later')
  const group = await network.addGroup('6B', [teacher, other])
  await teacher.patch(`/tests/${testId}`, { groupIds: [room.group.id, group.id] })
  await room.download(students[3])
  for (const [student, wait] of [
    [students[0], 45],
    [students[1], 2],
    [students[2], 90],
    [other, 0],
  ]) {
    await student.post('/attempts', { testId, startCode })
    await room.wait(wait * MINUTE)
  }
  const onPaper = { studentId: students[4].id, scorePerQuestion: room.test.questions.map(() => 0) }
  await teacher.post(`/tests/${testId}/paper-marks`, { marks: [onPaper] })
  const listed = (await teacher.get(`/tests/${testId}/starts`)).students
  const rows = [...students, other].map(({ id }) =>
    listed.find(({ studentId }) => studentId === id),
  )
  expect(rows.map(({ minutesApart }) => minutesApart)).toEqual([-45, null, null, null, null, null])
  expect(rows.slice(3, 5)).toMatchObject([
    { onDevice: true, startedAt: null },
    { onDevice: false, startedAt: null },
  ])
})

test('a device is given the codes of the open tests of its teacher and their groups', async () => {
  const { teacher, colleague, group, network, student } = await startClassroom()
  const codesOf = async (user) =>
    (await user.get('/start-codes')).items.map(({ startCode }) => startCode)
  const { id, startCode } = await publishTest(teacher, [group], {
    sealed: true,
    visibility: 'shared',
  })
  await publishTest(teacher, [group])
  expect(await codesOf(teacher)).toEqual([startCode])
  expect(await codesOf(colleague)).toEqual([])
  const shared = await network.addGroup('6B', [teacher, colleague, student])
  await teacher.patch(`/tests/${id}`, { groupIds: [shared.id] })
  expect(await codesOf(colleague)).toEqual([startCode])
  await teacher.post(`/tests/${id}/release-answers`)
  expect(await codesOf(teacher)).toEqual([])
})
