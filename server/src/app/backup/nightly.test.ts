import { cpSync, existsSync, mkdirSync, mkdtempSync, readdirSync, readFileSync } from 'node:fs'
import { rmSync, statSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { gunzipSync } from 'node:zlib'
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@hybrid-school/core'
import { expect, onTestFinished, test, vi } from 'vitest'
import { readSettings } from '../../platform/settings'
import * as disks from '../../platform/storage/disks'
import * as pool from '../../platform/workers/pool'
import { noise } from '../../testing/media'
import { emptyDatabaseUrl } from '../../testing/postgresDatabases'
import { startTestServer } from '../../testing/testServer'
import { checkBackup } from './format'
import { backUpNightly, worthKeeping } from './nightly'
import { newKey } from './parts'
import { restoreBackup } from './restore'
import { backUpEveryNight } from './schedule'

const MONDAY_NOON = Date.parse('2027-03-01T12:00:00Z')

function newFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'hybrid-school-backup-'))
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }))
  return folder
}

const filesIn = (folder) =>
  readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name))

async function setUp(given = {}) {
  onTestFinished(() => void vi.restoreAllMocks())
  const room = vi.spyOn(disks, 'roomIn').mockResolvedValue({ free: 9e9, reserve: 1e9 })
  const backupDir = newFolder()
  const server = await startTestServer({
    startAt: MONDAY_NOON,
    settings: { backupDir, ...given },
    prepare: backUpEveryNight,
  })
  const network = await server.addNetwork()
  const { settings, storage } = server.services
  const video = noise(200_000)
  await storage.put('media/video', video)
  const night = (day, origin = network.id) =>
    backUpNightly({ settings, origin, now: MONDAY_NOON + day * DAY_MS })
  const dated = () => readdirSync(backupDir).filter((name) => name.startsWith('2027'))
  const shared = () => filesIn(join(backupDir, 'shared-media'))
  async function after(ms) {
    server.clock.advance(ms)
    await server.app.jobs.runDue()
    const { lastGood, warnings } = await network.admin.get('/backups')
    return { lastGood, warnings }
  }
  return { ...server, network, backupDir, storage, video, room, night, dated, shared, after }
}

/** The thread would not see what a test has replaced. */
const onThisThread = () =>
  vi.spyOn(pool, 'runOnce').mockImplementation((_file, task) => backUpNightly(task))

test('a server backs up soon after it starts, then at two by the school’s clock', async () => {
  const { network, dated, after } = await setUp()
  onThisThread()
  await network.admin.patch('/network', { timeZone: 'Africa/Nairobi' })
  expect(await after(0)).toEqual({ lastGood: null, warnings: ['none'] })
  expect(await after(2 * MINUTE_MS)).toMatchObject({
    lastGood: { at: '2027-03-01T12:02:00.000Z', encrypted: false },
    warnings: ['sameDisk'],
  })
  await after(10 * HOUR_MS)
  expect(dated()).toHaveLength(1)
  await after(HOUR_MS)
  await after(HOUR_MS)
  // Switched off for two nights, and on again in the morning.
  await after(2 * DAY_MS + 5 * HOUR_MS)
  expect(dated()).toEqual(['2027-03-01T120200Z', '2027-03-01T230200Z', '2027-03-04T050200Z'])
})

test('a failure is shown beside the last good backup, which grows old, until one succeeds', async () => {
  const { app, after } = await setUp()
  vi.spyOn(app.log, 'error').mockImplementation(() => {})
  const thread = onThisThread()
  const { lastGood } = await after(HOUR_MS)
  thread.mockRejectedValue(new Error('unplugged'))
  expect(await after(DAY_MS)).toEqual({ lastGood, warnings: ['failed', 'sameDisk'] })
  await after(30 * MINUTE_MS)
  expect(thread).toHaveBeenCalledTimes(2)
  expect((await after(DAY_MS)).warnings).toEqual(['old', 'failed', 'sameDisk'])
  onThisThread()
  expect((await after(HOUR_MS)).warnings).toEqual(['sameDisk'])
})

test('a year of nights keeps the last seven, and one for each of eight weeks', () => {
  let kept = []
  for (let day = 0; day < 365; day++) {
    const all = [{ at: day * DAY_MS }, ...kept]
    kept = all.filter((backup) => worthKeeping(all).has(backup))
  }
  expect(kept.map(({ at }) => 364 - at / DAY_MS)).toEqual([
    0, 1, 2, 3, 4, 5, 6, 7, 14, 21, 28, 35, 42, 49,
  ])
})

test('media is stored once, and goes with the last backup that needs it', async () => {
  const { backupDir, storage, night, dated, shared } = await setUp()
  await night(0)
  const { ino } = statSync(shared()[0])
  await night(1)
  expect(shared().map((path) => statSync(path).ino)).toEqual([ino])

  await storage.remove('media/video')
  await storage.put('media/other', noise(10))
  // Not ours to remove, unlike the backup that a power cut left without its manifest.
  writeFileSync(join(backupDir, 'notes.txt'), 'mine')
  mkdirSync(join(backupDir, '2027-03-02T130000Z/tables'), { recursive: true })
  await night(2)
  expect([dated().length, shared().length]).toEqual([3, 2])
  for (let week = 1; week <= 8; week++) await night(week * 7)
  expect([dated().length, shared().length]).toEqual([8, 1])
  for (const name of dated()) await checkBackup(join(backupDir, name))
  expect(existsSync(join(backupDir, 'notes.txt'))).toBe(true)
})

test('a shared file that the disk has spoilt is copied again within four weeks', async () => {
  const { backupDir, night, dated, shared } = await setUp()
  await night(0)
  writeFileSync(shared()[0], noise(200_000))
  const newest = () => checkBackup(join(backupDir, dated().at(-1)))
  await expect(newest()).rejects.toThrow('media/video has changed')
  const [{ sha256 }] = JSON.parse(readFileSync(join(backupDir, dated()[0], 'backup.json'))).files
  const today = Math.floor(MONDAY_NOON / DAY_MS)
  await night(28 - ((parseInt(sha256.slice(0, 6), 16) + today) % 28))
  await newest()
})

test('short of room, old backups go first, and then the night is given up', async () => {
  const { backupDir, storage, room, night, dated, shared } = await setUp()
  await night(-1, 'the server that was lost')
  for (const day of [0, 1, 2, 3]) await night(day)
  room.mockImplementation(async () => ({ free: dated().length > 5 ? 1e9 : 9e9, reserve: 1e9 }))
  expect(await night(4)).toMatchObject({ outcome: 'good' })
  expect(dated().map((name) => name.slice(5, 10))).toEqual([
    ...['02-28', '03-02', '03-03', '03-04', '03-05'],
  ])

  await storage.put('media/a-fits', noise(10))
  await storage.put('media/b-does-not', noise(10))
  room.mockImplementation(async (path) => ({ free: /b-does/.test(path) ? 1e9 : 9e9, reserve: 1e9 }))
  expect(await night(5)).toMatchObject({ outcome: 'failed', warnings: ['noRoom'] })
  expect(dated().map((name) => name.slice(5, 10))).toEqual(['02-28', '03-04', '03-05'])
  expect(shared()).toHaveLength(1)
  for (const name of dated()) await checkBackup(join(backupDir, name))
})

test('with a key, nothing can be read without it, and all comes back with it', async () => {
  const backupKey = await newKey()
  const { backupDir, video, night, dated } = await setUp({ backupKey })
  await night(0)
  expect(await night(1)).toMatchObject({ encrypted: true })
  for (const path of filesIn(backupDir).filter((path) => !path.endsWith('backup.json'))) {
    const stored = readFileSync(path)
    expect(() => gunzipSync(stored)).toThrow()
    expect(stored.includes(video.subarray(0, 32))).toBe(false)
  }

  const moved = newFolder()
  cpSync(backupDir, moved, { recursive: true })
  const folder = join(moved, dated()[1])
  const target = readSettings({ DATA_DIR: newFolder(), DATABASE_URL: await emptyDatabaseUrl() })
  await expect(restoreBackup(target, folder)).rejects.toThrow('is encrypted. Set BACKUP_KEY')
  await expect(checkBackup(folder, await newKey())).rejects.toThrow('with another key')
  await restoreBackup({ ...target, backupKey }, folder)
  expect(readFileSync(join(target.dataDir, 'storage/media/video')).equals(video)).toBe(true)

  const [stored] = filesIn(join(moved, 'shared-media'))
  writeFileSync(stored, readFileSync(stored).subarray(0, -1))
  await expect(checkBackup(folder, backupKey)).rejects.toThrow('video.age has changed')
})
