import { randomUUID } from 'node:crypto'
import { expect, test } from 'vitest'
import { startSitting } from '../features/attempts/testing/sitting'
import { pdfText } from '../features/reports/testing/read'
import { apiCaller } from '../testing/apiCaller'
import { startClassroom } from '../testing/classroom'
import { essay, singleChoice } from '../testing/content'
import { startMailServer } from '../testing/mailServer'
import { addNetwork, type TestUser } from '../testing/people'
import { addressOf, TestSocket } from '../testing/socket'
import { startTestServer } from '../testing/testServer'

const PSEUDO = 'fr, en-XA;q=0.9, en;q=0.5'

const reading = (app, user: TestUser, languages = PSEUDO) => ({
  ...user,
  ...apiCaller(app, user.token, languages),
})

/** The pseudo-locale leaves no plain letter, so any plain word is either a user's or a stray. */
function expectWorded(text: string, ...usersText: string[]) {
  const plainWords = (text: string) => text.match(/[a-z]{2,}/gi) ?? []
  const theirs = new Set<string>(plainWords(usersText.join(' ')))
  expect(text).toMatch(/[àéîöü]/)
  expect(plainWords(text).filter((word) => !theirs.has(word))).toEqual([])
}

test('refusals of each sort are in the language asked for', async () => {
  const { app, teacher, student, group } = await startClassroom()
  const [asTeacher, asStudent] = [reading(app, teacher), reading(app, student)]
  const refusals = await Promise.all([
    apiCaller(app, undefined, PSEUDO).send('GET', '/tests'),
    asStudent.send('POST', '/tests', { title: 'x' }),
    asTeacher.send('GET', '/tests/unknown'),
    asTeacher.send('GET', '/nowhere/at/all'),
    asTeacher.send('POST', '/tests', { title: 7 }),
    asTeacher.send('POST', '/tests', { title: 'x'.repeat(3_000_000) }),
    // From a worker thread.
    asTeacher.send('POST', '/reports', { scope: 'group', scopeId: group.id, timeZone: 'No/Where' }),
  ])
  expect(refusals.map(({ status }) => status)).toEqual([401, 403, 404, 404, 400, 413, 400])
  for (const { body } of refusals) expectWorded(body.message, 'title', 'timeZone')

  const entries = [
    { id: randomUUID(), kind: 'download', body: { itemId: 'unknown', downloaded: true } },
    { id: randomUUID(), kind: 'download', body: { itemId: '!', downloaded: true } },
  ]
  const { results } = await asStudent.post('/sync', { deviceId: 'phone', entries })
  expect(results.map(({ status }) => status)).toEqual([404, 400])
  for (const { error } of results) expectWorded(error.message, 'body.itemId')

  const socket = await TestSocket.open(await addressOf(app), student, {
    headers: { 'accept-language': PSEUDO },
  })
  socket.send({ type: 'join', sessionId: 'unknown' })
  expectWorded((await socket.next('error')).message)
  socket.raw.close()
})

test('each wrong field is named, with its own message and parameters', async () => {
  const { app, teacher } = await startClassroom()
  const request = { groupId: '!', startAt: '2027-01-31T09:00:00Z', durationMin: 9999 }
  const { body } = await teacher.send('POST', '/live-sessions', request)
  const { most } = body.problems[1].params
  const advice = expect.stringMatching(`^Choose \\d+ to ${most} minutes\\.$`)
  expect(body).toEqual({
    code: 'invalid_request',
    field: 'groupId',
    message: `groupId: This is not an id.; durationMin: ${body.problems[1].message}`,
    problems: [
      { field: 'groupId', message: 'This is not an id.' },
      { field: 'durationMin', message: advice, params: { most } },
    ],
  })
  const worded = await reading(app, teacher).send('POST', '/live-sessions', request)
  expect(worded.body.problems).toMatchObject([
    { field: 'groupId', message: 'Ţĥîš îš ñöţ àñ îď.' },
    { params: { most } },
  ])
})

test("readers at one time each get their own language, or else their network's", async () => {
  const { app, teacher, network, group } = await startClassroom()
  await network.admin.patch('/network', { language: 'en-XA' })
  const asked = ['en-GB', 'en-XA', 'tlh', '', 'en', '*']
  const inEnglish = await Promise.all(
    asked.map(async (languages) => {
      const reader = reading(app, teacher, languages)
      const said = await Promise.all([
        reader.send('GET', '/tests/unknown').then(({ body }) => body.message),
        pdfText(app, reader, { scope: 'group', scopeId: group.id }),
      ])
      return said.map((text) => /no such test|Group report/.test(text))
    }),
  )
  expect(inEnglish).toEqual(asked.map((tag) => Array(2).fill(['en', 'en-GB'].includes(tag))))
})

test("sign-in mail is in the language asked for, or else the network's", async () => {
  const { url: smtpUrl, inbox } = await startMailServer()
  const { app } = await startTestServer({ settings: { smtpUrl, mailFrom: 'learn@school.org' } })
  const { admin } = await addNetwork(app, 'North')
  await admin.patch('/network', { language: 'en-XA' })
  await apiCaller(app, undefined, PSEUDO).post('/auth/request-code', { email: 'new@school.org' })
  await apiCaller(app).post('/auth/request-code', { email: admin.email })
  await expect.poll(() => inbox.length, { timeout: 30_000 }).toBe(2)
  for (const { subject, text } of inbox) expectWorded(`${subject} ${text}`)
})

test("an import's report is worded, and an export with worded headings imports again", async () => {
  const { app, network } = await startClassroom()
  const admin = reading(app, network.admin)
  const check = async (payload: string) => {
    const headers = { ...admin.headers, 'content-type': 'text/csv' }
    return (
      await app.inject({ method: 'POST', url: '/roster/import?dryRun=true', headers, payload })
    ).json()
  }
  const rows = 'email,name,role\nbad,A,student\nb@c.org,B,wizard\nd@c.org,,student\n'
  // The ignored column makes the file long enough for a worker thread.
  for (const file of [rows, rows.replace('role', `role,${'x'.repeat(20_000)}`)]) {
    const { problems } = await check(file)
    expect(problems).toHaveLength(3)
    for (const { message } of problems) expectWorded(message, 'bad wizard')
  }
  const exported = await admin.get('/roster/export')
  expectWorded(exported.split('\n')[0])
  expect(await check(exported)).toMatchObject({
    created: 0,
    updated: 0,
    unchanged: (await admin.get('/users')).items.length,
    problems: [],
    ignoredColumns: [],
  })
})

test("the inbox, CSVs and PDFs hold no plain English but their users' own", async () => {
  const questions = [
    singleChoice('1?', ['2', '3'], 1, { topic: '' }),
    essay('4?', [], { topic: '5' }),
  ]
  const room = await startSitting({ students: 3, questions })
  const { app, network, group, student, students, test, take, answers } = room
  const graded = await take(answers([0], '6'))
  await room.teacher.post(`/attempts/${graded.id}/review`, { scores: { [questions[1]!.id]: 0 } })
  await take(answers([1], '7'), students[1])
  const admin = reading(app, network.admin)
  const names = [
    test.title,
    test.subject,
    group.name,
    network.school.name,
    student.displayName,
    (await admin.get('/network')).name,
  ]

  const { items } = await reading(app, student).get('/notifications')
  expect(new Set(items.map(({ title }) => title))).toEqual(new Set([test.title]))

  const scopes = { test: test.id, student: student.id, group: group.id, network: network.id }
  for (const [scope, scopeId] of Object.entries(scopes)) {
    expectWorded(await admin.get(`/analytics/${scope}/${scopeId}/csv`), ...names)
    expectWorded(await pdfText(app, admin, { scope, scopeId }), ...names)
  }
})
