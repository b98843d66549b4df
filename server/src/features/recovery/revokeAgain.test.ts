import { appendFileSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { DAY_MS, HOUR_MS } from '@hybrid-school/core'
import { expect, onTestFinished, test, vi } from 'vitest'
import { restoreBackup } from '../../app/backup/restore'
import { backUpEveryNight } from '../../app/backup/schedule'
import { takeBackup } from '../../app/backup/take'
import { readSettings } from '../../platform/settings'
import { apiCaller } from '../../testing/apiCaller'
import { backUpInMemory } from '../../testing/goingBack'
import { addClassroom } from '../../testing/people'
import { emptyDatabaseUrl } from '../../testing/postgresDatabases'
import { startTestServer } from '../../testing/testServer'
import { issueToken } from '../auth/tokens'
import { changeUser, findUser } from '../roster/users'
import { noteBackupFolder } from './revokedLists'

const tryCard = (app, code) => app.inject({ method: 'POST', url: '/auth/card', payload: { code } })

const askWho = (app, { token }) => apiCaller(app, token).send('GET', '/auth/me')

/** A backup made by hand, and a way to start a server from it. */
async function backUp({ settings, database }) {
  const place = mkdtempSync(join(tmpdir(), 'hybrid-school-revoked-'))
  onTestFinished(() => rmSync(place, { recursive: true }))
  const folder = join(place, 'backup')
  await takeBackup(settings, folder)
  await noteBackupFolder(database, folder)
  async function restore({ rehearsal = false, backupDir = undefined, prepare = undefined } = {}) {
    const DATABASE_URL = await emptyDatabaseUrl()
    const target = readSettings({ DATA_DIR: join(place, 'data'), DATABASE_URL })
    await restoreBackup(target, folder, { rehearsal })
    const { dataDir, databaseUrl } = target
    return startTestServer({ settings: { dataDir, databaseUrl, backupDir }, prepare })
  }
  return { place, folder, restore }
}

test('a restore revives no replaced card, no deactivated person and none of their sign-ins', async () => {
  const { app, services, addNetwork } = await startTestServer()
  // The sheet of cards is not what is tested, and would take most of the time.
  vi.spyOn(app.readers, 'run').mockResolvedValue('')
  const network = await addNetwork()
  const { admin } = network
  const { teacher: leaver, student: loser } = await addClassroom(network)
  const [keeper, returner] = [
    await network.addUser('student', 'Kim'),
    await network.addUser('teacher', 'Rita'),
  ]
  const cardOf = async ({ id }) =>
    (await admin.post('/sign-in-cards', { studentIds: [id] })).items[0].code
  const setActive = ({ id }, active) => admin.patch(`/users/${id}`, { active })
  // What the backup already holds must not be done again.
  await cardOf(keeper)
  const [lost, kept] = [await cardOf(loser), await cardOf(keeper)]
  const [finder, owner] = [(await tryCard(app, lost)).json(), (await tryCard(app, kept)).json()]

  const { folder, restore } = await backUp(services)
  await cardOf(loser)
  for (const active of [false, true, false]) await setActive(leaver, active)
  for (const active of [false, true]) await setActive(returner, active)
  await app.jobs.runDue()
  // As a crash would leave it.
  appendFileSync(join(folder, 'revoked.txt'), `deactivated ${keeper.id} 12`)

  const restored = await restore()
  const status = async (asked) => (await asked).statusCode ?? (await asked).status

  expect(await status(tryCard(restored.app, lost))).toBe(401)
  expect(await status(tryCard(restored.app, kept))).toBe(200)
  const signIns = [finder, leaver, returner, owner].map((who) => status(askWho(restored.app, who)))
  expect(await Promise.all(signIns)).toEqual([401, 401, 401, 200])
  expect((await askWho(restored.app, leaver)).body.reason).toBe('account_closed')
  const people = (await apiCaller(restored.app, admin.token).get('/users?active=false')).items
  expect(people.map(({ id }) => id)).toEqual([leaver.id])
})

test('a database that was put back by other means catches up, and only once', async () => {
  const { app, services, clock, addNetwork } = await startTestServer()
  const network = await addNetwork()
  const path = `/users/${(await network.addUser('teacher', 'Lee')).id}`
  async function isActiveAnHourOn() {
    clock.advance(HOUR_MS)
    await app.jobs.runDue()
    return (await network.admin.get(path)).active
  }
  const restore = await backUpInMemory(services)
  await network.admin.patch(path, { active: false })
  await app.jobs.runDue()

  await restore()
  expect(await isActiveAnHourOn()).toBe(false)
  await network.admin.patch(path, { active: true })
  expect(await isActiveAnHourOn()).toBe(true)
})

test('a rehearsal adds to no list and makes no nightly backup, even in the real BACKUP_DIR', async () => {
  const { services, addNetwork } = await startTestServer()
  const network = await addNetwork()
  const { teacher, student } = await addClassroom(network)
  const { place, restore } = await backUp(services)
  const rehearsal = await restore({ rehearsal: true, backupDir: place, prepare: backUpEveryNight })
  const files = () => readdirSync(place, { recursive: true }).filter((path) => !/^data/.test(path))
  const before = files()

  const admin = apiCaller(rehearsal.app, network.admin.token)
  await admin.patch(`/users/${teacher.id}`, { active: false })
  await admin.post(`/users/${student.id}/erase`, { confirm: student.displayName })
  rehearsal.clock.advance(2 * DAY_MS)
  await rehearsal.app.jobs.runDue()
  expect(files()).toEqual(before)
  expect(before.join()).not.toContain('revoked.txt')
})

/** Makes changes after a backup, goes back to it, and lets the server read its list. */
async function startWithLostChanges() {
  const server = await startTestServer()
  const network = await server.addNetwork()
  const change = ({ id }, changes) => network.admin.patch(`/users/${id}`, changes)
  async function anHourOn() {
    server.clock.advance(HOUR_MS)
    await server.app.jobs.runDue()
  }
  async function loseChanges(make) {
    const restore = await backUpInMemory(server.services)
    await make()
    await server.app.jobs.runDue()
    await restore()
    await anHourOn()
  }
  const read = (...people) => Promise.all(people.map(({ id }) => network.admin.get(`/users/${id}`)))
  return { ...server, ...network, change, anHourOn, loseChanges, read }
}

test('a restore gives back no role that was taken away, and promotes nobody', async () => {
  const { addUser, school, change, loseChanges, anHourOn, read } = await startWithLostChanges()
  const journeys = [
    // The role in the backup, those given since, and the role after the restore.
    ['admin', ['teacher'], 'teacher'],
    ['admin', ['student'], 'student'],
    ['admin', ['student', 'teacher'], 'teacher'],
    ['admin', ['teacher', 'admin'], 'admin'],
    ['admin', ['teacher', 'admin', 'teacher'], 'teacher'],
    ['teacher', ['student'], 'student'],
    ['teacher', ['admin'], 'teacher'],
    ['student', ['admin', 'teacher'], 'student'],
  ]
  const people = []
  for (const [role] of journeys) people.push(await addUser(role, 'Pat'))
  const schoolless = await addUser('admin', 'Noor')
  await change(schoolless, { schoolId: null })
  await loseChanges(async () => {
    for (const [at, [, roles]] of journeys.entries())
      for (const role of roles) await change(people[at], { role })
    await change(schoolless, { role: 'teacher', schoolId: school.id })
  })
  expect(await read(...people)).toMatchObject(
    journeys.map(([, , role]) => ({ role, active: true })),
  )
  expect(await read(schoolless)).toMatchObject([{ role: 'teacher', active: false }])

  await change(people[0], { role: 'admin' })
  await anHourOn()
  expect(await read(people[0])).toMatchObject([{ role: 'admin' }])
})

test('after a restore, an address that was taken from someone signs nobody in', async () => {
  const { app, services, addUser, change, loseChanges, read } = await startWithLostChanges()
  const [moved, back] = [await addUser('teacher', 'Mo'), await addUser('teacher', 'Bea')]
  await loseChanges(async () => {
    await change(moved, { email: 'mo@example.org' })
    for (const email of ['bea@example.org', back.email]) await change(back, { email })
  })
  expect(await read(moved, back)).toMatchObject([{ email: null }, { email: back.email }])
  for (const person of [moved, back]) expect((await askWho(app, person)).status).toBe(401)
  const stranger = { token: await issueToken(services, moved.email) }
  expect((await askWho(app, stranger)).body.membership).toBeNull()
  expect(readFileSync(join(services.settings.dataDir, 'revoked.txt'), 'utf8')).not.toContain('@')
  expect(await change(moved, { email: 'mo@example.org' })).toMatchObject({ active: true })
})

test('someone whom a restore left with no address can be deactivated', async () => {
  const { addUser, change, loseChanges, read } = await startWithLostChanges()
  const leaver = await addUser('teacher', 'Mo')
  await loseChanges(() => change(leaver, { email: 'mo@example.org' }))
  await change(leaver, { active: false })
  expect(await read(leaver)).toMatchObject([{ email: null, active: false }])
})

test('a restore leaves a network an administrator who can sign in', async () => {
  const { services, scope, admin, addUser, loseChanges } = await startWithLostChanges()
  const print = vi.spyOn(services, 'print').mockImplementation(() => {})
  const admins = [admin, await addUser('admin', 'Al')]
  await loseChanges(async () => {
    for (const { id } of admins) await changeUser(scope, id, { email: `${id}@example.org` })
  })
  const left = await scope.from('users').select('id').where('email', 'is not', null).execute()
  expect(left).toHaveLength(1)
  expect(print).toHaveBeenCalledWith(expect.stringContaining(left[0].id))
})

test.each([
  ['demoted', { role: 'teacher' }],
  ['deactivated', { active: false }],
])(
  'the administrator who is left after a restore is one whose address changed, not one %s',
  async (_how, dismissal) => {
    const { app, services, scope, admin, addUser, loseChanges, read } = await startWithLostChanges()
    vi.spyOn(services, 'print').mockImplementation(() => {})
    const dismissed = await addUser('admin', 'Al')
    await loseChanges(async () => {
      await changeUser(scope, admin.id, { email: 'head@example.org' })
      await app.jobs.runDue()
      await changeUser(scope, dismissed.id, dismissal)
    })
    expect(await findUser(scope, dismissed.id)).toMatchObject(dismissal)
    expect(await read(admin)).toMatchObject([{ role: 'admin', email: admin.email }])
  },
)
