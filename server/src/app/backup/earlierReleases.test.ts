import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { DAY_MS } from '@hybrid-school/core'
import { describe, expect, onTestFinished, test } from 'vitest'
import { readSettings } from '../../platform/settings'
import { apiCaller } from '../../testing/apiCaller'
import { createHarness } from '../../testing/harness'
import { sha256Of, STORED_RELEASES, storedRelease, type Reply } from '../../testing/storedReleases'
import { emptyDatabaseUrl, runSql } from '../../testing/postgresDatabases'
import { restoreBackup } from './restore'

/** Made afresh for each reply, and so never stored: signed links, and where keywords are highlighted. */
const NEVER_STORED = ['url', 'posterUrl', 'pdfUrl', 'spans']

function asExpected(key: string, value) {
  if (NEVER_STORED.includes(key)) return undefined
  // In an essay's plain text, 0.1.0 wrote 3<sup>2</sup> as 32 and not as 3².
  if (key === 'text' && value === '32') return '3²'
  // Remedial work is credited only to those who finished it, and the others' figures stand beside.
  if (value?.assignmentId && value.sent > 0 && value.finished === 0) {
    const { beforePercent, afterPercent, reassessed, ...rest } = value
    return { ...rest, unfinished: { beforePercent, afterPercent, reassessed } }
  }
  // Two groups of one name come in the order in which a database gives them.
  if (key === 'comparison' && new Set(value.map(({ name }) => name)).size < value.length) {
    return expect.arrayContaining(value.map((row) => expect.objectContaining(row)))
  }
  // The last bits of a statistic depend on the order in which a database gives its rows.
  return typeof value === 'number' && !Number.isInteger(value) ? expect.closeTo(value, 10) : value
}

async function emptyPlaces() {
  const dataDir = mkdtempSync(join(tmpdir(), 'hybrid-school-earlier-'))
  onTestFinished(() => rmSync(dataDir, { recursive: true }))
  return readSettings({ DATA_DIR: dataDir, DATABASE_URL: await emptyDatabaseUrl() })
}

describe.each(STORED_RELEASES)('what %s stored', (version) => {
  const release = storedRelease(version)
  const { people, ids } = release
  const recorded = (name: string): Reply[] => JSON.parse(release.text(name), asExpected)
  const replies = [...recorded('replies.json'), ...recorded('figures.json')]

  async function expectWhole(settings) {
    const { app, clock, close } = await createHarness({ settings, startAt: release.storedAt })
    onTestFinished(close)
    // An upgrade may leave jobs behind, and none of them may change a mark either.
    await app.jobs.runDue()
    for (const { as, path, body } of replies) {
      const { headers } = apiCaller(app, people[as].token)
      const reply = await app.inject({ url: path, headers })
      const said = `GET ${path} as ${as}`
      if (typeof body === 'string') expect.soft(sha256Of(reply.rawPayload), said).toBe(body)
      else expect.soft(reply.json(), said).toMatchObject(body)
    }

    clock.advance(DAY_MS)
    const teacher = apiCaller(app, people.teacher.token)
    const { items: held } = await teacher.get('/needs-review?kind=held')
    const accept = async ({ id }) =>
      teacher.post(`/attempts/${held.find(({ studentId }) => studentId === id).id}/accept`)
    expect(await accept(people.fay)).toMatchObject({ totalPercent: 70 })
    expect(await accept(people.dee)).toMatchObject({ totalPercent: 30 })
    const { questions } = await teacher.get(`/classes/${ids.lesson}`)
    const { items: found } = await teacher.get(
      `/questions?q=${encodeURIComponent(questions[0].prompt)}`,
    )
    expect(found).toContainEqual(expect.objectContaining({ ...questions[0], itemId: ids.lesson }))
    const again = await teacher.post(`/classes/${ids.lesson}/copy`)
    expect(again.blocks.map(({ mediaUrl }) => mediaUrl).filter(Boolean)).toEqual([
      ids.video,
      ids.file,
    ])
  }

  test('its database is upgraded in place, and answers as it did', async () => {
    const settings = await emptyPlaces()
    if (settings.databaseUrl) {
      await runSql(settings.databaseUrl, release.text('database.postgres.sql'))
      release.copyMedia(settings.dataDir)
    } else {
      release.copyDataDir(settings.dataDir)
    }
    await expectWhole(settings)
  })

  test('its backup is restored, and answers as it did', async () => {
    const settings = await emptyPlaces()
    await restoreBackup(settings, release.path('backup'))
    await expectWhole(settings)
  })
})
