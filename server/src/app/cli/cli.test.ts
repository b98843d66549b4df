import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { sql } from 'kysely'
import { expect, onTestFinished, test, vi } from 'vitest'
import { CLI } from '../../../../scripts/lib/build'
import { openServices } from '../../platform/services'
import { readSettings } from '../../platform/settings'
import { PATIENCE } from '../../testing/processes'
import { emptyDatabaseUrl } from '../../testing/postgresDatabases'
import { startServer } from './startServer'

async function setUp() {
  const folder = mkdtempSync(join(tmpdir(), 'hybrid-school-cli-'))
  onTestFinished(() => rmSync(folder, { recursive: true }))
  const variables = { PORT: '0', DATA_DIR: folder, DATABASE_URL: await emptyDatabaseUrl() }

  function run(args, env = {}) {
    const command = [CLI, ...args]
    const child = spawn(process.execPath, command, { cwd: folder, env: { ...variables, ...env } })
    onTestFinished(() => void child.kill('SIGKILL'))
    let output = ''
    for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text))
    return {
      child,
      ended: once(child, 'close').then(([status]) => ({ status, output })),
      printed: (pattern) => vi.waitUntil(() => pattern.exec(output)?.[1], PATIENCE),
    }
  }
  return { folder, run, settings: readSettings({ ...variables, LOG_LEVEL: 'error' }) }
}

test(
  'init takes a language and a time zone, and names one that it cannot read',
  PATIENCE,
  async () => {
    const { run, settings } = await setUp()
    const options = ['init', '--network', 'Tejo', '--admin', 'a@x.org', '--language', 'pt-pt']
    expect(await run([...options, '--time-zone', 'Lisbon']).ended).toEqual({
      status: 1,
      output: '--time-zone: Give an IANA time zone, such as Europe/Lisbon.\n',
    })
    await run([...options, '--time-zone', 'Europe/Lisbon']).ended
    const { database } = await openServices(settings)
    onTestFinished(() => database.close())
    expect(await database.queries.selectFrom('networks').selectAll().execute()).toMatchObject([
      { name: 'Tejo', language: 'pt-PT', timeZone: 'Europe/Lisbon' },
    ])
  },
)

test(
  'after init and serve the administrator signs in, and no secret is logged',
  PATIENCE,
  async () => {
    const { run, folder } = await setUp()
    writeFileSync(join(folder, '.env'), 'LOG_LEVEL=debug\r\nPORT=overridden\r\n')
    const init = () => run(['init', '--network', 'Riverside', '--admin', 'Ada@X.org']).ended
    expect((await init()).status).toBe(0)
    expect(await init()).toEqual({
      status: 1,
      output: '--admin: This e-mail address already has an account.\n',
    })

    const server = run(['serve'])
    const url = await server.printed(/running at (\S+)\n/)
    const post = (path, body) =>
      fetch(url + path, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify(body),
      })
    await post('/auth/request-code', { email: 'ada@x.org' })
    const code = await server.printed(/Sign-in code for ada@x.org: (\d{6})/)
    const signedIn = await (await post('/auth/verify', { email: 'ada@x.org', code })).json()
    expect(signedIn).toMatchObject({ networkName: 'Riverside', membership: { role: 'admin' } })
    expect((await post('/demo/sign-in', { email: 'ada@x.org' })).status).toBe(404)
    await fetch(`${url}/users/in-path?signature=in-query`, {
      headers: { authorization: `Bearer ${signedIn.token}` },
    })

    server.child.kill('SIGTERM')
    const { status, output } = await server.ended
    expect(status).toBe(0)
    expect(output).toContain('"route":"/users/:id"')
    for (const secret of ['in-path', 'in-query', signedIn.token])
      expect(output).not.toContain(secret)
  },
)

test('a server with no mail starts, and `code` lets its administrator in', PATIENCE, async () => {
  const { run } = await setUp()
  await run(['init', '--network', 'Riverside', '--admin', 'ada@x.org']).ended
  const server = run(['serve'], { PUBLIC_URL: 'https://learn.school.org' })
  const url = await server.printed(/running at (\S+)\n/)
  await server.printed(/(hybrid-school code EMAIL)/)
  expect(await run(['code', 'bob@x.org']).ended).toEqual({
    status: 1,
    output: 'No active user has the address bob@x.org.\n',
  })

  const code = await run(['code', 'Ada@X.org']).printed(/Sign-in code for ada@x.org: (\d{6})/)
  const reply = await fetch(`${url}/auth/verify`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ email: 'ada@x.org', code }),
  })
  expect((await reply.json()).membership.role).toBe('admin')
})

test('every bad setting is named, without its value', () => {
  const read = () =>
    readSettings({
      PORT: 'eighty',
      SMTP_URL: 'user:secret@mail',
      DATABASE_URL: 'mysql://u:secret@db',
    })
  expect(read).toThrow(/^PORT must.*\nDATABASE_URL must.*\nSMTP_URL must/)
  expect(read).not.toThrow(/secret/)
  expect(readSettings({ HOST: '', PORT: ' ' })).toMatchObject({ host: '127.0.0.1', port: 3000 })
})

test('a password that would cut its address short is refused, and never shown', () => {
  for (const password of ['12#secret', '12/secret', '12?secret']) {
    const read = () =>
      readSettings({
        DATABASE_URL: `postgres://user:${password}@db/school`,
        SMTP_URL: `smtps://user:${password}@mail`,
      })
    expect(read).toThrow(/^DATABASE_URL has a .* in its password.*\nSMTP_URL has a/)
    expect(read).not.toThrow(/secret/)
  }
  for (const url of ['postgres://u:p%23@db/school', 'postgres://db:5432/school?user=a@b']) {
    expect(readSettings({ DATABASE_URL: url }).databaseUrl).toBe(url)
  }
  expect(() => readSettings({ PUBLIC_URL: 'https://school.org/learn' })).toThrow('no path')
})

test('a port in use is named', async () => {
  const { settings } = await setUp()
  const { url, close } = await startServer(settings)
  onTestFinished(close)
  await expect(startServer({ ...settings, port: Number(new URL(url).port) })).rejects.toThrow(
    'another program',
  )
})

test('a database that a newer release has upgraded is refused', async () => {
  const { settings } = await setUp()
  const { database } = await openServices(settings)
  await sql`insert into kysely_migration values ('9999-later', '2099-01-01T00:00:00Z')`.execute(
    database.queries,
  )
  await database.close()
  await expect(openServices(settings)).rejects.toThrow(/newer release.*9999-later/)
})
