import { appendFileSync, mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { HOUR_MS } from '@hybrid-school/core'
import { expect, onTestFinished, test, vi } from 'vitest'
import { restoreBackup } from '../../app/backup/restore'
import { takeBackup } from '../../app/backup/take'
import { readSettings } from '../../platform/settings'
import { apiCaller } from '../../testing/apiCaller'
import { backUpInMemory } from '../../testing/goingBack'
import { addClassroom } from '../../testing/people'
import { emptyDatabaseUrl } from '../../testing/postgresDatabases'
import { startTestServer } from '../../testing/testServer'
import { noteBackupFolder } from './revokedLists'

const tryCard = (app, code) => app.inject({ method: 'POST', url: '/auth/card', payload: { code } })

const askWho = (app, { token }) => apiCaller(app, token).send('GET', '/auth/me')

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

  const place = mkdtempSync(join(tmpdir(), 'hybrid-school-revoked-'))
  onTestFinished(() => rmSync(place, { recursive: true }))
  const folder = join(place, 'backup')
  await takeBackup(services.settings, folder)
  await noteBackupFolder(services.database, folder)
  await cardOf(loser)
  for (const active of [false, true, false]) await setActive(leaver, active)
  for (const active of [false, true]) await setActive(returner, active)
  await app.jobs.runDue()
  // As a crash would leave it.
  appendFileSync(join(folder, 'revoked.txt'), `deactivated ${keeper.id} 12`)

  const DATABASE_URL = await emptyDatabaseUrl()
  const settings = readSettings({ DATA_DIR: join(place, 'data'), DATABASE_URL })
  await restoreBackup(settings, folder)
  const { dataDir, databaseUrl } = settings
  const restored = await startTestServer({ settings: { dataDir, databaseUrl } })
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
