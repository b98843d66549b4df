import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { sql } from 'kysely'
import { expect, onTestFinished, test, vi } from 'vitest'
import * as bulk from '../../platform/db/bulk'
import { migrate } from '../../platform/db/migrate'
import { migrations } from '../../platform/db/migrations'
import { openDatabase } from '../../platform/db/open'
import { databaseVersion, openServices } from '../../platform/services'
import { readSettings } from '../../platform/settings'
import { startClassroom } from '../../testing/classroom'
import { publishClass, publishTest } from '../../testing/content'
import { AS_PDF, fileBlock, noise, upload } from '../../testing/media'
import { emptyDatabaseUrl } from '../../testing/postgresDatabases'
import { checkBackup } from './format'
import { restoreBackup } from './restore'
import { takeBackup } from './take'

const real = { ...bulk }

function newFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'hybrid-school-backup-'))
  onTestFinished(() => rmSync(folder, { recursive: true }))
  return folder
}

const emptyPlace = async () =>
  readSettings({ DATA_DIR: newFolder(), DATABASE_URL: await emptyDatabaseUrl() })

async function connect(settings) {
  const database = await openDatabase(settings)
  onTestFinished(database.close)
  return database
}

const rowsIn = async (settings, table) =>
  (await connect(settings)).queries.selectFrom(table).selectAll().execute()

async function setUp() {
  onTestFinished(() => void vi.restoreAllMocks())
  const server = await startClassroom()
  const mediaUrl = await upload(server.app, server.teacher, noise(5000), AS_PDF)
  await publishClass(server.teacher, [server.group], { blocks: [fileBlock(mediaUrl)] })
  const { settings, storage } = server.services
  const folder = newFolder()
  const take = () => takeBackup(settings, folder)
  return { ...server, settings, storage, folder, take, mediaKey: mediaUrl.slice(1) }
}

/** Runs `step` in mid-backup, once the tables before `items` have been copied. */
const inMidBackup = (step) =>
  vi.spyOn(bulk, 'readTable').mockImplementation(async function* (queries, table) {
    if (table.name === 'items') await step()
    yield* real.readTable(queries, table)
  })

function editManifest(folder, edit) {
  const path = join(folder, 'backup.json')
  const manifest = JSON.parse(readFileSync(path, 'utf8'))
  writeFileSync(path, JSON.stringify({ ...manifest, ...edit(manifest) }))
}

test('every value comes back as it was, however long or odd, and from every page', async () => {
  const { services, folder, take } = await setUp()
  const odd = ['', 'two\nlines\r\u2028\u2029', '\\"\'$1?', '😀é中'.repeat(300_000)]
  const jobs = Array.from({ length: 2500 }, (_, n) => ({
    id: `job ${n}`,
    kind: 'kept',
    payload: odd[n] ?? String(n),
    runAt: Number.MAX_SAFE_INTEGER - n,
    waitingSince: n % 3 ? n : null,
    tries: -n || 0,
    claim: n % 2 ? null : 'null',
  }))
  await services.database.queries.insertInto('jobs').values(jobs).execute()
  await take()
  const target = await emptyPlace()
  await restoreBackup(target, folder)
  const restored = (await rowsIn(target, 'jobs')).filter(({ kind }) => kind === 'kept')
  expect(restored.sort((a, b) => b.runAt - a.runAt)).toEqual(jobs)

  // References are enforced again.
  const orphan = { id: 'x', networkId: 'none', name: 'x', search: 'x' }
  const { queries } = await connect(target)
  await expect(queries.insertInto('schools').values(orphan).execute()).rejects.toThrow(/foreign/i)
})

test('a restored database has the indexes and references of a new one', async () => {
  const { settings, folder, take } = await setUp()
  await take()
  const target = await emptyPlace()
  await restoreBackup(target, folder)
  const definitions = target.databaseUrl
    ? sql`select indexdef from pg_indexes where schemaname = 'public'
        union all select conname || pg_get_constraintdef(oid) from pg_constraint order by 1`
    : sql`select sql from sqlite_schema order by 1`
  const schemaOf = async (place) => (await definitions.execute((await connect(place)).queries)).rows
  expect(await schemaOf(target)).toEqual(await schemaOf(settings))
})

test('work saved in mid-backup is left out whole', async () => {
  const { teacher, student, group, folder, take } = await setUp()
  inMidBackup(async () => {
    const { id: testId } = await publishTest(teacher, [group])
    const attempt = await student.post('/attempts', { testId })
    await student.post(`/attempts/${attempt.id}/submit`, { answers: [] })
  })
  await take()
  expect((await teacher.get('/attempts')).items).toHaveLength(1)
  const target = await emptyPlace()
  await restoreBackup(target, folder)
  expect(await rowsIn(target, 'items')).toHaveLength(1)
  expect(await rowsIn(target, 'results')).toEqual([])
})

test('a backup is not taken for whole until it ends, and one that fails leaves nothing', async () => {
  const { folder, take } = await setUp()
  inMidBackup(async () => {
    await expect(checkBackup(folder)).rejects.toThrow('interrupted')
    throw new Error('no space left')
  })
  await expect(take()).rejects.toThrow(/^no space left$/)
  expect(readdirSync(folder)).toEqual([])
})

test('a backup refuses a folder in use, and settings that lead to no data', async () => {
  const { folder, take } = await setUp()
  writeFileSync(join(folder, 'notes.txt'), 'mine')
  await expect(take()).rejects.toThrow('is not empty')
  expect(readdirSync(folder)).toEqual(['notes.txt'])
  await expect(takeBackup(await emptyPlace(), newFolder())).rejects.toThrow(
    /no database in DATA_DIR|nothing to back up/,
  )
})

test('a backup leaves out live streams, and names media that the store has lost', async () => {
  const { storage, take, mediaKey } = await setUp()
  await storage.put('live/segment', noise(10))
  await storage.put('reports/kept.pdf', noise(10))
  await storage.remove(mediaKey)
  const { contents, missing } = await take()
  expect(contents.files.map(({ key }) => key)).toEqual(['reports/kept.pdf'])
  expect(missing).toEqual([mediaKey])
})

const firstFile = (folder) =>
  join(folder, 'files/media', readdirSync(join(folder, 'files/media'))[0])

test.each([
  ['a changed file', (at) => writeFileSync(firstFile(at), noise(5000)), /damaged: files\/media/],
  ['a missing table', (at) => rmSync(join(at, 'tables/users.jsonl.gz')), /users.*is missing/],
  ['a cut manifest', (at) => writeFileSync(join(at, 'backup.json'), '{"format'), /damaged/],
  ['a table left out', (at) => editManifest(at, (m) => ({ tables: m.tables.slice(1) })), /damaged/],
  [
    'a file outside its folder',
    (at) => editManifest(at, (m) => ({ files: [{ ...m.files[0], key: '../backup.json' }] })),
    /damaged: backup.json/,
  ],
  ['a newer format', (at) => editManifest(at, () => ({ format: 3, tables: 0 })), /newer release/],
  ['a newer database', (at) => editManifest(at, () => ({ database: '9999' })), /newer release/],
])('a backup with %s is refused before anything is written', async (_name, spoil, message) => {
  const { folder, take } = await setUp()
  await take()
  spoil(folder)
  const target = await emptyPlace()
  await expect(restoreBackup(target, folder)).rejects.toThrow(message)
  expect(readdirSync(target.dataDir)).toEqual([])
  expect(await databaseVersion(await connect(target))).toBeUndefined()
})

test('a restore overwrites neither a network nor a file', async () => {
  const { settings, folder, take, mediaKey } = await setUp()
  await take()
  await expect(restoreBackup(settings, folder)).rejects.toThrow('already holds the network')

  const target = await emptyPlace()
  const { storage, database } = await openServices(target)
  await database.close()
  await storage.put(mediaKey, Buffer.from('other'))
  await expect(restoreBackup(target, folder)).rejects.toThrow(`a different ${mediaKey}`)
  expect(readFileSync(join(target.dataDir, 'storage', mediaKey), 'utf8')).toBe('other')
})

test('a restore that is interrupted leaves no network, and can be run again', async () => {
  const { folder, take, mediaKey } = await setUp()
  await take()
  const target = await emptyPlace()
  vi.spyOn(bulk, 'insertRows').mockImplementation(async (queries, table, rows) => {
    if (table.name === 'users') throw new Error('power cut')
    return real.insertRows(queries, table, rows)
  })
  await expect(restoreBackup(target, folder)).rejects.toThrow('power cut')
  expect(await rowsIn(target, 'networks')).toEqual([])

  vi.mocked(bulk.insertRows).mockRestore()
  await restoreBackup(target, folder)
  expect(await rowsIn(target, 'networks')).toHaveLength(1)
  expect(existsSync(join(target.dataDir, 'storage', mediaKey))).toBe(true)
})

test("an older release's database is backed up untouched, and upgraded when restored", async () => {
  const [source, target, folder] = [await emptyPlace(), await emptyPlace(), newFolder()]
  const old = await connect(source)
  await migrate(old, '0006-media')
  await sql`create table of_another_program (id text)`.execute(old.queries)
  await old.queries.insertInto('networks').values({ id: 'n', name: 'Old', createdAt: 1 }).execute()
  await takeBackup(source, folder)
  expect(await databaseVersion(old)).toBe('0006-media')

  // As when the new server was started once before the restore.
  const current = await connect(target)
  await migrate(current)
  await restoreBackup(target, folder)
  expect(await databaseVersion(current)).toBe(Object.keys(migrations).at(-1))
  expect(await rowsIn(target, 'networks')).toMatchObject([{ name: 'Old' }])
})
