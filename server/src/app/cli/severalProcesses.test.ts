import { request } from 'node:http'
import { describe, expect, test, vi } from 'vitest'
import {
  AS_PDF,
  creationHeaders,
  makeVideo,
  noise,
  TUS_BODY,
  tusHeaders,
  upload,
} from '../../testing/media'
import { onPostgres, PATIENCE, startTwoProcesses, takeTest } from '../../testing/processes'
import { emptyBucket, hasS3 } from '../../testing/s3'
import { runSql } from '../../testing/postgresDatabases'

const MIB = 1024 * 1024
const SLOWLY = { ...PATIENCE, interval: 100 }

const post = (server, path, body) =>
  fetch(server.url + path, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  })

describe.runIf(onPostgres())('two processes', PATIENCE, () => {
  test.each(['first', 'second'])('lose no stored work when the %s is killed', async (name) => {
    const { school, ...servers } = await startTwoProcesses({ students: 10 })
    const { first, second } = servers
    const [killed, left] = name === 'first' ? [first, second] : [second, first]
    const quiz = await school.publishTest()
    const attempts = await Promise.all(
      school.students.map((student, n) =>
        takeTest(student.on(n % 2 ? first : second), quiz, [[n % 2]]),
      ),
    )
    await killed.stop('SIGKILL')
    const admin = school.admin.on(left)
    for (const { id, totalPercent } of attempts) {
      expect(await admin.get(`/attempts/${id}`)).toMatchObject({ totalPercent })
    }
    const { topics } = await admin.get(`/analytics/network/${admin.membership.networkId}`)
    expect(topics).toMatchObject([{ assessed: 10, averagePercent: 50 }])
  })

  test('never answer from what the other has changed', async () => {
    const { second, school } = await startTwoProcesses()
    const [early, late] = school.students.map((student) => student.on(second))
    const quiz = await school.publishTest()
    const average = async () =>
      (await school.teacher.on(second).get(`/analytics/school/${school.id}`)).topics[0]
        .averagePercent
    await takeTest(early, quiz, [[0]])
    expect(await average()).toBe(0)

    const questions = [{ ...quiz.questions[0], correct: [0] }]
    await school.teacher.patch(`/tests/${quiz.id}`, { questions })
    expect(await average()).toBe(100)
    expect(await takeTest(late, quiz, [[0]])).toMatchObject({ totalPercent: 100 })

    await school.admin.patch(`/users/${early.id}`, { active: false })
    await school.students[1].post('/auth/sign-out')
    for (const student of [early, late])
      expect((await student.send('GET', '/home')).status).toBe(401)
  })

  test('share sign-in codes and their limits', async () => {
    const { first, second, school } = await startTwoProcesses()
    const { email } = school.student
    const code = await first.signInCode(email, () => post(first, '/auth/request-code', { email }))
    const verified = await Promise.all(
      [second, first].map((server) => post(server, '/auth/verify', { email, code })),
    )
    expect(verified.map(({ status }) => status).sort()).toEqual([200, 401])

    // In turn, since requests that arrive together share one code.
    const asked = []
    for (let n = 0; n < 16; n++) {
      asked.push(await post(n % 2 ? first : second, '/auth/request-code', { email: 'new@x.org' }))
    }
    expect(asked.filter(({ status }) => status === 200)).toHaveLength(10)
  })

  test('run each job once', async () => {
    const { first } = await startTwoProcesses()
    const query = (text) => runSql(first.settings.DATABASE_URL, text)
    // Each claim is slowed, so that both processes are sure to be at work on the same queue.
    await query(`
      create table claims (id text);
      create function note_claim() returns trigger language plpgsql as $$ begin
        insert into claims values (new.id);
        perform pg_sleep(0.03);
        return new;
      end $$;
      create trigger note_claim after update on jobs for each row
        when (new.tries > old.tries) execute function note_claim();
      insert into jobs (id, kind, payload, "runAt", tries)
        select 'job ' || n, 'reports.expire', '{"id": "none", "networkId": "none"}', 0, 0
        from generate_series(1, 100) n`)
    const waiting = () => query(`select id from jobs where id like 'job %'`)
    await vi.waitUntil(async () => (await waiting()).length === 0, SLOWLY)
    const claims = await query(`select count(*)::int from claims where id like 'job %' group by id`)
    expect(claims).toEqual(Array(100).fill({ count: 1 }))
  })
})

describe.runIf(onPostgres()).each(['a shared folder', 'S3'])('two processes on %s', (store) => {
  const name = 'go on with each other’s uploads and conversions, and honour each other’s links'
  test.runIf(store !== 'S3' || hasS3())(name, PATIENCE, async () => {
    const env = store === 'S3' ? await emptyBucket() : {}
    const { first, second, school } = await startTwoProcesses({ env })
    const { teacher } = school
    const headers = tusHeaders(teacher)
    const content = noise(11 * MIB)
    const begun = await fetch(`${first.url}/uploads`, {
      method: 'POST',
      headers: { ...headers, ...creationHeaders(content.length, AS_PDF) },
    })
    const path = begun.headers.get('location')
    const { mediaUrl } = await begun.json()
    const patch = (offset) => ({
      method: 'PATCH',
      headers: { ...headers, ...TUS_BODY, 'upload-offset': String(offset) },
    })
    async function offsetAt({ url }) {
      const reply = await fetch(url + path, { method: 'HEAD', headers })
      expect(reply.status).toBe(200)
      return Number(reply.headers.get('upload-offset'))
    }
    async function send({ url }, start, end) {
      const reply = await fetch(url + path, { ...patch(start), body: content.subarray(start, end) })
      expect(reply.headers.get('upload-offset')).toBe(String(end))
    }

    await send(first, 0, MIB)
    // This request is still open, in mid-body, when its process is killed.
    const cut = request(first.url + path, patch(MIB)).on('error', () => {})
    cut.write(content.subarray(MIB, 6 * MIB))
    await vi.waitUntil(async () => (await offsetAt(second)) >= 5 * MIB, SLOWLY)
    await first.stop('SIGKILL')
    const kept = await offsetAt(second)
    expect(kept).toBeGreaterThanOrEqual(5 * MIB)
    await send(second, kept, 7 * MIB)

    // The second is asked while the last bytes reach the first, so both may try to finish it.
    await first.start()
    const isWhole = async () => (await offsetAt(second)) === content.length
    await Promise.all([
      send(first, 7 * MIB, content.length),
      vi.waitUntil(isWhole, { ...PATIENCE, interval: 5 }),
    ])

    const { url: link } = await teacher.get(`${mediaUrl}/info`)
    const served = await fetch(second.url + link)
    expect(Buffer.from(await served.arrayBuffer()).equals(content)).toBe(true)

    const videoUrl = await upload(first.url, teacher, await makeVideo())
    await first.stop('SIGKILL')
    // In place of waiting a minute for the lease of a conversion that the dead process had begun.
    await runSql(
      second.settings.DATABASE_URL,
      `update jobs set "runAt" = 0 where kind = 'media.convert'`,
    )
    const stateOf = async () => (await teacher.on(second).get(`${videoUrl}/info`)).state
    await vi.waitUntil(async () => (await stateOf()) === 'ready', SLOWLY)
  })
})
