import { execFileSync, spawnSync } from 'node:child_process'
import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { sql } from 'kysely'
import { describe, expect, onTestFinished, test } from 'vitest'
import which from 'which'
import { CLI } from '../../../../scripts/lib/build'
import { startSitting, sync } from '../../features/attempts/testing/sitting'
import { AS_PDF, creationHeaders, noise, TUS_BODY, tusHeaders } from '../../testing/media'
import { onPostgres, startProcess } from '../../testing/processes'
import { startTestServer } from '../../testing/testServer'
import { studentLoad } from './testing/load'
import { PATIENCE } from './testing/patience'

const DISK_IS_FULL = { code: 'storage_full', message: expect.stringContaining("server's disk") }

test.skipIf(onPostgres())(
  'a database that cannot grow refuses work, stays readable, and takes it once there is room',
  async () => {
    const { services, student, answers, finishOffline, figures } = await startSitting()
    const limitPages = (pages) =>
      sql.raw(`pragma max_page_count = ${pages}`).execute(services.database.queries)
    const entry = finishOffline(answers([1], [0, 2], `<p>water${'<b></b>'.repeat(25_000)}</p>`))

    // A limit below the present size is taken as that size.
    await limitPages(1)
    expect(await sync(student, [entry])).toMatchObject([{ status: 507, error: DISK_IS_FULL }])
    expect((await student.get('/home')).todo).toMatchObject([{ attemptState: null }])

    await limitPages(1_000_000)
    expect(await sync(student, [entry])).toMatchObject([
      { status: 200, attempt: { totalPercent: 62.5 } },
    ])
    expect(await figures()).toMatchObject([{ averagePercent: 62.5, assessed: 1 }])
  },
)

test.skipIf(onPostgres())('a transaction that fills the disk fails with that cause', async () => {
  const { queries } = (await startTestServer()).services.database
  await sql`pragma max_page_count = 1`.execute(queries)
  const filling = queries.transaction().execute(async (transaction) => {
    await sql`insert into jobs (id, kind, payload, runAt, tries)
      values ('id', 'kind', ${'x'.repeat(100_000)}, 0, 0)`.execute(transaction)
  })
  await expect(filling).rejects.toMatchObject({ code: 'SQLITE_FULL' })
})

// The system then fails that process's writes part-way, as a full disk does, and no disk is filled.
describe.runIf(!onPostgres() && which.sync('prlimit', { nothrow: true }))(
  'with a limit on the size of its files',
  PATIENCE,
  () => {
    const limitFiles = (server, bytes) =>
      execFileSync('prlimit', [`--pid=${server.child.pid}`, `--fsize=${bytes}:`])

    test('the server refuses answers, loses none that it took, and goes on when the limit is lifted', async () => {
      const { server, school } = await startProcess({ students: 24 })
      const load = studentLoad(school)
      for (const answers of [40, 75]) {
        expect(await load.strikeAfter(answers, () => limitFiles(server, 1000))).toEqual([
          'storage_full',
        ])
        expect((await school.student.send('GET', '/home')).status).toBe(200)
        limitFiles(server, 'unlimited')
      }
      await load.expectNothingLost()
    })

    test('a PDF is refused with the cause, and made when the limit is lifted', async () => {
      const { server, school } = await startProcess()
      const report = () =>
        school.teacher.send('POST', '/reports', { scope: 'group', scopeId: school.group.id })
      limitFiles(server, 1000)
      expect(await report()).toEqual({ status: 507, body: DISK_IS_FULL })
      limitFiles(server, 'unlimited')
      expect((await report()).status).toBe(201)
    })

    // Room for nothing, for SQLite's shared memory, and for some of the first tables.
    test.each([1000, 33_000, 100_000])(
      'a start with %i bytes says that the disk is full',
      (bytes) => {
        const cwd = mkdtempSync(join(tmpdir(), 'hybrid-school-'))
        onTestFinished(() => rmSync(cwd, { recursive: true }))
        const command = [`--fsize=${bytes}`, process.execPath, CLI, 'serve']
        const options = { cwd, env: { PATH: process.env.PATH }, encoding: 'utf8' } as const
        expect(spawnSync('prlimit', command, options)).toMatchObject({
          status: 1,
          stderr: expect.stringMatching(/^[^\n]*The disk is full[^\n]*\n$/),
        })
      },
    )

    test('an upload is refused with the cause, and later goes on from the bytes that were stored', async () => {
      const { server, school } = await startProcess()
      const content = noise(30_000)
      const send = (method, path, headers = {}, body?) =>
        fetch(server.url + path, {
          method,
          headers: { ...tusHeaders(school.teacher), ...headers },
          body,
        })
      const begin = () => send('POST', '/uploads', creationHeaders(content.length, AS_PDF))
      const begun = await begin()
      const path = begun.headers.get('location')
      const sendFrom = (offset) =>
        send('PATCH', path, { ...TUS_BODY, 'upload-offset': offset }, content.subarray(offset))

      limitFiles(server, 10_000)
      expect(await (await sendFrom(0)).json()).toEqual(DISK_IS_FULL)
      expect(await (await begin()).json()).toEqual(DISK_IS_FULL)

      limitFiles(server, 'unlimited')
      expect((await send('HEAD', path)).headers.get('upload-offset')).toBe('10000')
      const { mediaUrl } = await (await sendFrom(10_000)).json()
      expect(content.equals(Buffer.from(await (await send('GET', mediaUrl)).arrayBuffer()))).toBe(
        true,
      )
    })
  },
)
