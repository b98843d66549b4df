import { hash } from 'node:crypto'
import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { overallSums, standingOf, tallyOf } from '@hybrid-school/core'
import { expect, onTestFinished, test } from 'vitest'
import { restoreBackup } from '../../../app/backup/restore'
import { takeBackup } from '../../../app/backup/take'
import { packResults } from '../../../features/analytics/packedResults'
import { issueToken } from '../../../features/auth/tokens'
import { apiCaller } from '../../../testing/apiCaller'
import { emptyDatabaseUrl } from '../../../testing/postgresDatabases'
import { startTestServer } from '../../../testing/testServer'
import { readSettings } from '../../settings'
import { migrate } from '../migrate'
import { openDatabase } from '../open'

const NOW = Date.now()
const json = JSON.stringify
const keyOf = (folded) => hash('sha256', folded, 'base64url').slice(0, 8)

// The first two now fold alike. The third is to be folded as the fourth was.
const TOPICS = [
  { id: 'light', name: 'Işık', search: 'isık' },
  { id: 'LIGHT', name: 'IŞIK', search: 'isik' },
  { id: 'arabic', name: '٣٢', search: '٣٢' },
  { id: 'square', name: '3²', search: '32' },
]
const SCORES = [10, 0, 10, 10]

/** One marked test, with a question on each topic, as the first release stored it. */
function storedRows() {
  const person = { schoolId: 'school', active: 1, createdAt: NOW }
  const user = (id, displayName, role, search) => ({
    ...person,
    id,
    authId: id,
    email: `${id}@x.org`,
    displayName,
    role,
    search,
  })
  const questions = TOPICS.map(({ id, name }, at) => ({
    id: `q${at}`,
    kind: 'single',
    prompt: 'Pick.',
    options: ['a', 'b'],
    correct: [0],
    points: 10,
    topic: name,
    topicId: id,
    keywords: [],
    modelAnswer: null,
  }))
  const item = (id, questions) => ({
    id,
    ownerId: 'zoe',
    itemType: 'test',
    status: 'published',
    visibility: 'shared',
    title: 'Gölge',
    subject: 'Işın',
    gradeLevel: '',
    search: 'golge isın',
    revision: 1,
    passThreshold: 60,
    mediaBytes: 0,
    createdAt: NOW,
    updatedAt: NOW,
    blocks: '[]',
    topics: json(questions.map(({ topic }) => topic)),
    partIds: json(questions.map(({ id }) => id)),
    questions: json(questions),
  })
  const marks = TOPICS.map(({ search }, at) => [keyOf(search), SCORES[at], 10, 1])
  const result = [NOW, keyOf('isın'), 60, marks]
  const standing = standingOf([result])
  const work = { studentId: 'lucja', testId: 'test', finishedAt: NOW }
  return {
    schools: [{ id: 'school', name: 'Łąka', search: 'łaka' }],
    users: [user('zoe', 'Zoe', 'admin', 'zoe'), user('lucja', 'Łucja N', 'student', 'łucja n')],
    groups: ['Year 10', 'Year 2'].map((name, at) => ({
      id: `g${at}`,
      schoolId: 'school',
      name,
      gradeLevel: '',
      search: name.toLowerCase(),
    })),
    topics: TOPICS,
    items: [item('test', questions), item('help', questions.slice(0, 1))],
    itemTopics: [
      ...TOPICS.map(({ id }) => ({ itemId: 'test', topicId: id })),
      { itemId: 'help', topicId: 'light' },
    ],
    assignments: [
      {
        id: 'sent',
        itemId: 'help',
        reason: 'remedial',
        topicId: 'LIGHT',
        createdBy: 'zoe',
        createdAt: NOW,
      },
    ],
    attempts: [
      {
        ...work,
        id: 'attempt',
        state: 'graded',
        totalPercent: 75,
        startedAt: NOW,
        submittedAt: NOW,
        syncedLate: 0,
        overrides: '{}',
        answers: '[]',
        scores: json(Object.fromEntries(SCORES.map((score, at) => [`q${at}`, score]))),
      },
    ],
    results: [{ ...work, result: json(result), responses: json([SCORES, [0, 1, 0, 0]]) }],
    talliedStudents: [
      {
        studentId: 'lucja',
        schoolId: 'school',
        ...overallSums(standing),
        results: json(packResults([result])),
      },
    ],
    schoolTallies: [{ schoolId: 'school', tally: json(tallyOf([standing])) }],
  }
}

async function emptyPlace() {
  const dataDir = mkdtempSync(join(tmpdir(), 'hybrid-school-refold-'))
  onTestFinished(() => rmSync(dataDir, { recursive: true }))
  return readSettings({ DATA_DIR: dataDir, DATABASE_URL: await emptyDatabaseUrl() })
}

async function oldDatabase() {
  const settings = await emptyPlace()
  const database = await openDatabase(settings)
  await migrate(database, '0008-live-stream')
  const insert = (table, rows) => database.queries.insertInto(table).values(rows).execute()
  await insert('networks', { id: 'network', name: 'Old', createdAt: NOW })
  for (const [table, rows] of Object.entries(storedRows())) {
    await insert(
      table,
      rows.map((row) => ({ ...row, networkId: 'network' })),
    )
  }
  await database.close()
  return settings
}

async function restoredBackup() {
  const [old, settings] = [await oldDatabase(), await emptyPlace()]
  await takeBackup(old, join(old.dataDir, 'backup'))
  await restoreBackup(settings, join(old.dataDir, 'backup'))
  return settings
}

test.each([
  ['database', oldDatabase],
  ['backup', restoredBackup],
])('an old %s is folded again, and its merged topics keep every mark', async (_, open) => {
  const { dataDir, databaseUrl } = await open()
  const { app, services } = await startTestServer({ settings: { dataDir, databaseUrl } })
  const admin = apiCaller(app, await issueToken(services, 'zoe@x.org'))
  const listed = async (path, field) => (await admin.get(path)).items.map((each) => each[field])

  expect(await listed('/users', 'id')).toEqual(['lucja', 'zoe'])
  expect(await listed('/schools?q=laka', 'id')).toEqual(['school'])
  expect(await listed('/groups', 'name')).toEqual(['Year 2', 'Year 10'])
  expect((await listed('/library?q=ISIN', 'itemId')).sort()).toEqual(['help', 'test'])
  expect(await listed('/topics', 'name')).toEqual(['3²', '٣٢', 'Işık'])
  expect(await admin.get('/tests/test')).toMatchObject({
    topics: ['Işık', '٣٢', '3²'],
    questions: [{ topic: 'Işık' }, { topic: 'Işık' }, { topic: '٣٢' }, { topic: '3²' }],
  })
  const sent = await services.database.queries.selectFrom('assignments').selectAll().execute()
  expect(sent).toMatchObject([{ topicId: 'light' }])

  expect(await admin.get('/attempts/attempt')).toMatchObject({
    scorePerQuestion: SCORES,
    totalPercent: 75,
  })
  for (const view of ['student/lucja', 'network/network', 'school/school?subject=isin']) {
    expect(await admin.get(`/analytics/${view}`), view).toMatchObject({
      averagePercent: 75,
      topics: [
        { topic: 'Işık', averagePercent: 50, assessed: 1 },
        { topic: '3²', averagePercent: 100, assessed: 1 },
        { topic: '٣٢', averagePercent: 100, assessed: 1 },
      ],
    })
  }

  const device = { timeZone: 'Europe/Istanbul', language: 'tr' }
  expect(await admin.post('/network/defaults', device)).toMatchObject(device)
})
