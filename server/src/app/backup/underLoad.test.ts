import { execFile } from 'node:child_process'
import { readFileSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { promisify } from 'node:util'
import { gunzipSync } from 'node:zlib'
import { expect, test, vi } from 'vitest'
import { makeVideo, upload, videoBlock } from '../../testing/media'
import {
  createProcess,
  onPostgres,
  PATIENCE,
  startProcess,
  takeTest,
} from '../../testing/processes'
import { emptyBucket, hasS3 } from '../../testing/s3'
import { tablePath } from './format'

const MOST_ROUNDS = 150

const PLACES = {
  'this database': async () => ({}),
  SQLite: async () => ({ DATABASE_URL: '' }),
  'PostgreSQL and S3': emptyBucket,
}

const MOVES = [
  ['this database', 'this database', true],
  ['SQLite', 'this database', onPostgres()],
  ['SQLite', 'PostgreSQL and S3', onPostgres() && hasS3()],
  ['PostgreSQL and S3', 'SQLite', onPostgres() && hasS3()],
] as const

const WRITTEN_BY_RESTORE = ['restores', 'backupRuns', 'backupFolders']

function contentOf(folder) {
  const { tables, files } = JSON.parse(readFileSync(join(folder, 'backup.json'), 'utf8'))
  const rowsOf = ({ name }) => String(gunzipSync(readFileSync(tablePath(folder, {}, name))))
  const copied = tables.filter(({ name }) => !WRITTEN_BY_RESTORE.includes(name))
  return { files, tables: copied.map(rowsOf) }
}

async function download({ url, token }, path) {
  const response = await fetch(url + path, { headers: { authorization: `Bearer ${token}` } })
  expect(response.status).toBe(200)
  return Buffer.from(await response.arrayBuffer())
}

for (const [from, to, possible] of MOVES) {
  const name = `a backup of ${from}, taken under load, restores to ${to} with its figures and videos`
  test.runIf(possible)(name, PATIENCE, async () => {
    const { server, school } = await startProcess({ env: await PLACES[from](), students: 6 })
    const { admin, teacher, students } = school
    const video = await makeVideo()
    const mediaUrl = await upload(server.url, teacher, video)
    await school.publishClass({ blocks: [videoBlock(mediaUrl)] })
    const smallUrl = `${mediaUrl}?version=small`
    await vi.waitFor(() => download(teacher, smallUrl), { ...PATIENCE, interval: 200 })

    const acknowledged: string[] = []
    const sit = async (round) => {
      const test = await school.publishTest()
      const sitOne = async (student, n) =>
        acknowledged.push((await takeTest(student, test, [[Math.sign((n * round) % 3)]])).id)
      await Promise.all(students.map(sitOne))
      return test
    }
    const finished = await sit(1)
    const network = `/analytics/network/${admin.membership.networkId}`
    const figures = (user) =>
      Promise.all(
        [`${network}?testId=${finished.id}`, `/tests/${finished.id}/analysis`].map(user.get),
      )
    const figuresBefore = await figures(admin)
    const report = await teacher.post('/reports', { scope: 'group', scopeId: school.group.id })

    const folder = join(server.folder, 'backup')
    const promised = [...acknowledged]
    let backingUp = true
    const load = async () => {
      for (let round = 2; backingUp && round < MOST_ROUNDS; round++) await sit(round)
    }
    await Promise.all([server.cli('backup', folder).finally(() => (backingUp = false)), load()])

    const copy = await createProcess({ env: await PLACES[to]() })
    expect(await copy.cli('restore', folder)).toContain('Restored')
    // Every row and file, byte for byte, whichever engine and store they passed through.
    await copy.cli('backup', 'again')
    expect(contentOf(join(copy.folder, 'again'))).toEqual(contentOf(folder))

    await copy.start()
    const [adminThere, teacherThere] = [admin.on(copy), teacher.on(copy)]
    expect(await figures(adminThere)).toEqual(figuresBefore)
    for (const id of promised) {
      expect(await teacherThere.get(`/attempts/${id}`)).toEqual(
        await teacher.get(`/attempts/${id}`),
      )
    }
    // The roll-up was caught at the same moment as the results that it sums.
    const [rolledUp, summed] = await Promise.all(
      [network, `${network}?from=2000-01-01`].map(adminThere.get),
    )
    expect(rolledUp.topics).toEqual(summed.topics)
    expect(rolledUp.topics).toMatchObject([{ assessed: 6 }])

    expect((await download(teacherThere, `${mediaUrl}?version=original`)).equals(video)).toBe(true)
    const played = join(copy.folder, 'played.mp4')
    writeFileSync(played, await download(school.student.on(copy), smallUrl))
    await promisify(execFile)('ffmpeg', ['-v', 'error', '-xerror', '-i', played, '-f', 'null', '-'])
    const pdf = await download(teacherThere, report.pdfUrl)
    expect(pdf.equals(await download(teacher, report.pdfUrl))).toBe(true)
  })
}
