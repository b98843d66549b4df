import { execFileSync } from 'node:child_process'
import { copyFileSync, existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs'
import { get } from 'node:https'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { once } from 'node:events'
import { DAY_MS, SOCKET_PATH } from '@hybrid-school/core'
import { expect, onTestFinished, test, vi } from 'vitest'
import { WebSocket } from 'ws'
import { readSettings } from '../../platform/settings'
import { startMailServer } from '../../testing/mailServer'
import { addNetwork } from '../../testing/people'
import { startServer } from '../cli/startServer'
import { examine } from './checks'

function setUp() {
  const folder = mkdtempSync(join(tmpdir(), 'hybrid-school-tls-'))
  onTestFinished(() => rmSync(folder, { recursive: true }))
  function certify(name) {
    const [cert, key] = [join(folder, `${name}.pem`), join(folder, `${name}.key`)]
    const request = `req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -days 90
      -subj /CN=${name} -addext subjectAltName=IP:127.0.0.1`
    execFileSync('openssl', [...request.split(/\s+/), '-out', cert, '-keyout', key], {
      stdio: 'ignore',
    })
    return { cert, key, ca: readFileSync(cert) }
  }
  const first = certify('first')
  const env = { DATA_DIR: join(folder, 'data'), TLS_CERT: first.cert, TLS_KEY: first.key }
  const settingsWith = (more) => readSettings({ ...env, PORT: '0', LOG_LEVEL: 'error', ...more })
  async function start() {
    const server = await startServer(settingsWith({}))
    onTestFinished(server.close)
    return server
  }
  return { first, certify, settingsWith, start }
}

const statusTrusting = (ca, url) =>
  new Promise((resolve) =>
    get(`${url}/health`, { ca, agent: false }, (reply) => resolve(reply.resume().statusCode)).on(
      'error',
      ({ code }) => resolve(code),
    ),
  )

test('serves HTTPS, and takes up a renewed certificate without dropping a socket', async () => {
  const { first, certify, start } = setUp()
  const { url, app } = await start()
  const warned = vi.spyOn(app.log, 'warn')
  const { admin } = await addNetwork(app, 'Riverside')
  const socket = new WebSocket(url + SOCKET_PATH, { ca: first.ca, headers: admin.headers })
  await once(socket, 'open')

  const renewed = certify('renewed')
  copyFileSync(renewed.cert, first.cert)
  await vi.waitFor(() => expect(warned).toHaveBeenCalled(), 30_000)
  expect(await statusTrusting(first.ca, url)).toBe(200)
  copyFileSync(renewed.key, first.key)
  await expect.poll(() => statusTrusting(renewed.ca, url), { timeout: 30_000 }).toBe(200)
  socket.ping()
  await once(socket, 'pong')
  socket.close()
})

test('a certificate that cannot be used is refused by the name of its setting', async () => {
  const { certify, settingsWith } = setUp()
  expect(() => settingsWith({ TLS_KEY: '' })).toThrow('must be set together')
  await expect(startServer(settingsWith({ TLS_KEY: 'none' }))).rejects.toThrow('read TLS_KEY')
  await expect(startServer(settingsWith({ TLS_KEY: certify('other').key }))).rejects.toThrow(
    'a certificate and its own key',
  )
})

test('the doctor says what to do about each fault, and makes no database', async () => {
  const { settingsWith, start } = setUp()
  const adviceOf = async (more, now = Date.now()) =>
    Object.fromEntries(
      Object.entries(await examine(settingsWith(more), now)).map(([name, findings]) => [
        name,
        findings.flatMap(({ advice }) => advice ?? []).join(' '),
      ]),
    )
  expect(await adviceOf({ TLS_CERT: '', TLS_KEY: '' })).toMatchObject({
    HTTPS: expect.stringContaining('Set TLS_CERT'),
    Mail: expect.stringContaining('Set SMTP_URL'),
    Backups: expect.stringContaining("the server's own settings"),
  })
  expect(existsSync(settingsWith({}).dataDir)).toBe(false)

  const { url, app } = await start()
  const mail = await startMailServer()
  const student = await (await addNetwork(app, 'Riverside')).addUser('student', 'Sam')
  await student.post('/sync', { deviceId: 'phone', entries: [] })
  expect(await adviceOf({ PUBLIC_URL: url, SMTP_URL: mail.url })).toMatchObject({
    HTTPS: expect.stringMatching(/^Serve the whole chain/),
    Mail: '',
    Backups: expect.stringContaining('no backup yet'),
  })
  expect((await adviceOf({ PUBLIC_URL: url }, Date.now() + 80 * DAY_MS)).HTTPS).toMatch('Renew it')
  const elsewhere = url.replace('127.0.0.1', 'localhost')
  expect(await adviceOf({ PUBLIC_URL: elsewhere }, Date.now() - DAY_MS)).toMatchObject({
    HTTPS: expect.stringContaining('Get one for localhost'),
    Clock: expect.stringContaining('Set the clock'),
  })
})
