import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { sql } from 'kysely'
import { expect, onTestFinished, test } from 'vitest'
import { restoreBackup } from '../../app/backup/restore'
import { takeBackup } from '../../app/backup/take'
import { openDatabase } from '../../platform/db/open'
import { readSettings } from '../../platform/settings'
import { essay, publishClass, publishTest, questionBlock } from '../../testing/content'
import { backUpInMemory } from '../../testing/goingBack'
import { AS_PDF, fileBlock, noise, upload } from '../../testing/media'
import { emptyDatabaseUrl } from '../../testing/postgresDatabases'
import { FULL_MARKS, startSitting } from '../attempts/testing/sitting'
import { noteBackupFolder } from '../recovery/revokedLists'
import { pdfKey } from '../reports/store'
import { startSchoolYear } from '../roster/testing/schoolYear'
import { HOLDINGS } from './holdings'

const erase = (admin, { id, displayName }) =>
  admin.post(`/users/${id}/erase`, { confirm: displayName })

/** The tables in which any of these words is still to be found. */
async function tablesWith({ queries }, ...words) {
  const tables = []
  for (const table of Object.keys(HOLDINGS)) {
    const text = JSON.stringify((await sql`select * from ${sql.id(table)}`.execute(queries)).rows)
    if (words.some((word) => text.toLowerCase().includes(word.toLowerCase()))) tables.push(table)
  }
  return tables
}

/** A student who has left their name, or a word of their own, wherever one can. */
async function startWithZelda() {
  const year = await startSchoolYear()
  const { admin, teacher, student, students, group, network, clock } = year
  await admin.patch(`/users/${student.id}`, { displayName: 'Zelda Quill', username: 'ADM-7731' })
  const zelda = { ...student, displayName: 'Zelda Quill' }
  await year.examine(teacher, group, [
    [zelda, 0],
    [students[1], 100],
  ])
  async function write(text, keywords) {
    const question = essay('Why?', keywords)
    const test = await publishTest(teacher, [group], { title: 'Plants', questions: [question] })
    const { id } = await zelda.post('/attempts', { testId: test.id })
    await zelda.post(`/attempts/${id}/submit`, { answers: [{ questionId: question.id, text }] })
    return { id, test, question }
  }
  const marked = await write('secret water', [{ term: 'water', weight: 1 }])
  await teacher.post(`/attempts/${marked.id}/review`, { scores: { [marked.question.id]: 1 } })
  await write('secret waiting', [])

  const question = essay('Practise.', [])
  const lesson = await publishClass(teacher, [group], {
    questions: [question],
    blocks: [questionBlock(question)],
  })
  const answers = [{ questionId: question.id, text: 'secret practice' }]
  await zelda.post('/progress', { classId: lesson.id, completedBlockIds: [], answers })
  const live = { groupId: group.id, startAt: clock.in(0), durationMin: 30 }
  const sessionId = (await teacher.post('/live-sessions', live)).id
  const message = { sessionId, seq: 1, id: 'one', userId: zelda.id, text: 'secret chat', sentAt: 1 }
  await network.scope.insert('chatMessages', message).execute()
  await teacher.post('/sign-in-cards', { studentIds: [zelda.id] })
  await admin.post(`/users/${zelda.id}/sign-in-codes`)
  await teacher.post('/allowances', { studentId: zelda.id, extraTimePercent: 25 })
  const report = (scope, scopeId) => teacher.post('/reports', { scope, scopeId })
  const reports = [await report('student', zelda.id), await report('group', group.id)]
  return { ...year, zelda, marked, reports, traces: ['zelda', 'ADM-7731', zelda.email, 'secret '] }
}

test("an export has all of a person's own data, and no secret or other student's", async () => {
  const { admin, zelda, students, marked, teacher } = await startWithZelda()
  const data = await admin.get(`/users/${zelda.id}/data`)
  const { records, names } = data
  expect(records.users).toMatchObject([{ email: zelda.email, username: 'ADM-7731' }])
  expect(records.attempts.find(({ id }) => id === marked.id)).toMatchObject({
    answers: [{ text: 'secret water' }],
    startedAt: '2027-02-28T21:00:00.000Z',
  })
  expect(names[marked.test.id]).toBe('Plants')
  expect(records.attempts).toHaveLength(3)
  expect(records.progress[0].answers).toMatchObject([{ text: 'secret practice' }])
  expect(records.chatMessages).toMatchObject([{ text: 'secret chat' }])
  expect(records.auditEntries.map(({ action }) => action)).toContain('marked')
  expect(JSON.stringify(data)).not.toMatch(new RegExp(`"hash"|${students[1].id}`))

  const staffs = JSON.stringify(await admin.get(`/users/${teacher.id}/data`))
  expect(staffs).not.toMatch(/secret |totalPercent/)
})

test('an export has the words of the stock comments that the student was given, and no others', async () => {
  const { admin, teacher, zelda, marked, network } = await startWithZelda()
  const about = { itemId: marked.test.id, questionId: marked.question.id }
  const stock = ['Say where it goes.', 'For someone else.'].map((text, at) => ({
    ...{ id: `comment-${at}`, ...about, text, score: null, createdAt: 1 },
  }))
  await network.scope.insertAll('stockComments', stock)
  await network.scope.deleteFrom('feedback').execute()
  await network.scope
    .insert('feedback', {
      ...{ workId: marked.id, ...about, studentId: zelda.id, markedBy: teacher.id, markedAt: 1 },
      ...{ revision: 0, commentIds: '["comment-0"]', note: 'Better.' },
    })
    .execute()
  const { records } = await admin.get(`/users/${zelda.id}/data`)
  expect(records.feedback).toMatchObject([{ commentIds: ['comment-0'], note: 'Better.' }])
  expect(records.stockComments).toMatchObject([{ id: 'comment-0', text: 'Say where it goes.' }])

  await erase(admin, zelda)
  expect(await network.scope.from('feedback').selectAll().execute()).toEqual([])
  expect(await network.scope.from('stockComments').selectAll().execute()).toHaveLength(2)
})

test('an erasure leaves no name, address, answer or report, and a finished term as it was', async () => {
  const year = await startWithZelda()
  const { admin, teacher, zelda, services, group, network, first, traces, reports, marked } = year
  year.goTo('09T10:00')
  const figures = async () => {
    const views = [`group/${group.id}`, `school/${network.school.id}`, `network/${network.id}`]
    const read = (view) => admin.get(`/analytics/${view}?termId=${first.id}`)
    return (await Promise.all(views.map(read))).map(({ students, topics }) => [students, topics])
  }
  const before = await figures()
  expect(before[0][1]).toContainEqual(expect.objectContaining({ averagePercent: 75, assessed: 2 }))
  expect(await tablesWith(services.database, ...traces)).toEqual(
    expect.arrayContaining(['users', 'attempts', 'progress', 'chatMessages', 'reports', 'tokens']),
  )
  await expect(erase(admin, { ...zelda, displayName: 'Zelda' })).rejects.toThrow(': 400')
  await zelda.get('/home')

  expect(await erase(admin, zelda)).toEqual(await erase(admin, zelda))
  await year.app.jobs.runDue()
  expect(await tablesWith(services.database, ...traces)).toEqual([])
  for (const { id } of reports) expect(await services.storage.read(pdfKey(id))).toBeFalsy()
  expect(await figures()).toEqual(before)
  expect((await teacher.get('/needs-review')).items).toEqual([])
  expect((await admin.get('/users')).items.map(({ id }) => id)).not.toContain(zelda.id)
  expect(await admin.get('/roster/export')).not.toContain('Erased')
  expect((await admin.get(`/history?userId=${zelda.id}`)).items).toMatchObject([
    { action: 'personErased', actorId: admin.id },
  ])
  const revived = { active: true, email: 'back@example.org' }
  await expect(admin.patch(`/users/${zelda.id}`, revived)).rejects.toThrow(': 409')
  const comment = { termId: first.id, studentId: zelda.id, text: 'Zelda did well.' }
  const commenting = teacher.post(`/groups/${group.id}/gradebook/comments`, comment)
  await expect(commenting).rejects.toThrow(': 409')

  expect(await zelda.send('GET', '/home')).toMatchObject({ status: 401, body: { code: 'erased' } })
  const userIds = [teacher.id, zelda.id]
  expect(await year.anonymous.post('/erasures/among', { userIds })).toEqual({ userIds: [zelda.id] })
  expect((await teacher.get(`/attempts/${marked.id}`)).answers).toEqual([])
})

test('a regrade does not score the answers that an erasure took away', async () => {
  const { network, teacher, student, test, take, answers } = await startSitting()
  const { id } = await take(answers(...FULL_MARKS))
  await erase(network.admin, student)
  const questions = test.questions.with(1, { ...test.questions[1], correct: [0, 1, 2] })
  await teacher.patch(`/tests/${test.id}`, { questions })
  expect((await teacher.get(`/attempts/${id}`)).totalPercent).toBe(100)
  for (const path of ['reopen', 'accept']) {
    await expect(teacher.post(`/attempts/${id}/${path}`)).rejects.toThrow('has been erased')
  }
})

test("a teacher's classes stay the school's, and their other uploads go", async () => {
  const { app, services, network, teacher, student, group } = await startSitting()
  const [used, unused] = [
    await upload(app, teacher, noise(100), AS_PDF),
    await upload(app, teacher, noise(100), AS_PDF),
  ]
  await publishClass(teacher, [group], { blocks: [fileBlock(used)] })
  await erase(network.admin, teacher)
  await app.jobs.runDue()
  expect(await tablesWith(services.database, 'Tess', teacher.email)).toEqual([])
  expect((await student.send('GET', used)).status).toBe(200)
  expect(await services.storage.read(unused.slice(1))).toBeFalsy()
  await expect(erase(network.admin, network.admin)).rejects.toThrow('last administrator')
})

test('restoring an earlier backup, into a new folder, does not bring the person back', async () => {
  const { network, student, services, take, answers } = await startSitting()
  await take(answers([1], [0], 'secret water'))
  const place = mkdtempSync(join(tmpdir(), 'hybrid-school-erasure-'))
  onTestFinished(() => rmSync(place, { recursive: true }))
  const folder = join(place, 'backup')
  await takeBackup(services.settings, folder)
  await noteBackupFolder(services.database, folder)
  await erase(network.admin, student)

  const DATABASE_URL = await emptyDatabaseUrl()
  const target = readSettings({ DATA_DIR: join(place, 'data'), DATABASE_URL })
  await restoreBackup(target, folder)
  const restored = await openDatabase(target)
  onTestFinished(restored.close)
  expect(await tablesWith(restored, 'Tess Teacher')).toEqual(['users'])
  expect(await tablesWith(restored, student.displayName, student.email, 'secret ')).toEqual([])
})

test.each([
  ['before', 'unneeded'],
  ['after', 'keptAside'],
])(
  'a receipt leaves nothing of someone erased, whose list is read %s it',
  async (when, outcome) => {
    const { app, network, group, services, anonymous, testId, answers } = await startSitting()
    const restore = await backUpInMemory(services)
    const late = await network.addUser('student', 'Zelda Quill')
    await network.admin.post(`/groups/${group.id}/members`, { add: [late.id] })
    await late.get(`/tests/${testId}`)
    const body = { testId, answers: answers([1], [0], 'secret water') }
    const entries = [{ id: 'entry', kind: 'attempt.submit', body }]
    const { receipts } = await late.post('/sync', { deviceId: 'phone', restoreId: '', entries })
    await erase(network.admin, late)

    await restore()
    if (when === 'before') await app.jobs.runDue()
    const works = [{ receipt: receipts[testId], wordings: [] }]
    expect(await anonymous.post('/restores/receipts', { works })).toEqual({ outcomes: [outcome] })
    await app.jobs.runDue()
    expect(await tablesWith(services.database, 'zelda', 'secret ')).toEqual([])
  },
)
