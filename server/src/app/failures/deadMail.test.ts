import { once } from 'node:events'
import { createServer } from 'node:net'
import { expect, onTestFinished, test, vi } from 'vitest'
import { startMailServer } from '../../testing/mailServer'
import { PATIENCE } from '../../testing/processes'
import { startTestServer } from '../../testing/testServer'

const MAIL_IS_DOWN = {
  status: 503,
  body: { code: 'unavailable', message: expect.stringContaining('mail server') },
}

async function setUp(smtpUrl) {
  const server = await startTestServer({ settings: { smtpUrl } })
  const log = vi.spyOn(server.app.log, 'error').mockImplementation(() => {})
  const { admin } = await server.addNetwork()
  const ask = (email) => server.anonymous.send('POST', '/auth/request-code', { email })
  const verify = (email, code) => server.anonymous.send('POST', '/auth/verify', { email, code })
  return { ...server, admin, ask, verify, logged: () => JSON.stringify(log.mock.calls) }
}

test('while mail is down the last code still works, and asking uses up nothing', async () => {
  const mail = await startMailServer()
  const { admin, ask, verify } = await setUp(mail.url)
  await ask(admin.email)

  mail.setWorking(false)
  for (let tries = 0; tries < 12; tries++) expect(await ask(admin.email)).toEqual(MAIL_IS_DOWN)
  expect((await verify(admin.email, mail.lastCode())).status).toBe(200)

  mail.setWorking(true)
  expect((await ask(admin.email)).status).toBe(200)
  expect((await verify(admin.email, mail.lastCode())).status).toBe(200)
})

test('users and strangers are answered alike, with mail up or down, even once strangers get no more mail', async () => {
  const mail = await startMailServer()
  const { admin, ask, verify, services, clock } = await setUp(mail.url)
  const { queries } = services.database
  const repliesTo = async (email) => {
    const replies = []
    for (const working of [false, true]) {
      mail.setWorking(working)
      replies.push(await ask(email))
    }
    return replies
  }
  const expected = [MAIL_IS_DOWN, { status: 200, body: {} }]
  expect(await repliesTo(admin.email)).toEqual(expected)
  expect(await repliesTo('first@example.org')).toEqual(expected)

  await queries
    .updateTable('limitCounts')
    .set({ count: 2000 })
    .where('kind', '=', 'strangersMailed')
    .execute()
  expect(await repliesTo('second@example.org')).toEqual(expected)
  expect(mail.inbox.map(({ to }) => to.text)).toEqual([admin.email, 'first@example.org'])

  clock.advance(15 * 60_000)
  for (const email of [admin.email, 'second@example.org']) {
    for (let tries = 0; tries < 20; tries++) {
      if (tries % 5 === 0) await ask(email)
      await verify(email, mail.lastCode() === '000000' ? '000001' : '000000')
    }
    expect((await verify(email, '000000')).status, email).toBe(429)
  }
})

test('a mail server that says nothing is not waited for once for each person who asks', async () => {
  const sockets = []
  const silent = createServer((socket) => sockets.push(socket.on('error', () => {})))
  await once(silent.listen(0, '127.0.0.1'), 'listening')
  onTestFinished(() => {
    silent.close()
    for (const socket of sockets) socket.destroy()
  })
  const { ask } = await setUp(
    `smtp://127.0.0.1:${silent.address().port}?greetingTimeout=1000&verdictTimeout=200`,
  )
  // The first is left queued. Once its silence is known, nobody is told that a code was sent.
  expect((await ask('first@example.org')).status).toBe(200)
  await expect.poll(() => ask('first@example.org'), PATIENCE).toEqual(MAIL_IS_DOWN)

  const replies = await Promise.all(Array.from({ length: 100 }, (_, n) => ask(`s${n}@example.org`)))
  expect(replies).toEqual(Array(100).fill(MAIL_IS_DOWN))
  expect(sockets.length).toBeLessThan(100)
})

test('a password goes to a mail server without TLS only if the address says so', async () => {
  const mail = await startMailServer()
  const guarded = await setUp(mail.url.replace('requireTLS=false&', ''))
  expect(await guarded.ask(guarded.admin.email)).toEqual(MAIL_IS_DOWN)
  expect(mail.passwords).toEqual([])
  expect(guarded.logged()).toContain('add ?requireTLS=false')

  for (const optOut of ['requireTLS=false', 'ignoreTLS=true']) {
    const { ask, admin } = await setUp(mail.url.replace('requireTLS=false', optOut))
    expect((await ask(admin.email)).status).toBe(200)
  }
  expect(mail.passwords).toEqual(['p@ss', 'p@ss'])
})

test('a refusal to relay is told and logged, and one of a single mailbox is only logged', async () => {
  let refusal
  const mail = await startMailServer({ onRcptTo: (_address, _session, done) => done(refusal) })
  const { ask, logged } = await setUp(mail.url)
  for (const [responseCode, words, status] of [
    [554, '5.7.1 Relay access denied', 503],
    [550, 'relay not permitted', 503],
    [550, '5.1.8 Sender address rejected', 503],
    [530, 'Authentication required', 503],
    [550, '5.1.1 User unknown in relay recipient table', 200],
    [452, '4.2.2 Mailbox full', 200],
    [550, 'Unrouteable address', 200],
  ]) {
    refusal = Object.assign(new Error(words), { responseCode })
    expect((await ask('sam@example.org')).status, words).toBe(status)
    expect(logged()).toContain(words)
  }
})

test.each([
  ['is slow', {}],
  ['allows 3 connections', { maxClients: 3 }],
])(
  'when the mail server %s, a crowd is answered at once and gets one mail each',
  async (_, how) => {
    const mail = await startMailServer(how)
    const { ask, verify } = await setUp(
      mail.url.replace('verdictTimeout=50000', 'verdictTimeout=300'),
    )
    const crowd = Array.from({ length: 60 }, (_, n) => `s${n}@example.org`)
    const release = mail.hold()
    for (let round = 0; round < 2; round++) {
      const replies = await Promise.all(crowd.map(ask))
      expect(replies.map(({ status }) => status)).toEqual(crowd.map(() => 200))
    }
    expect(mail.inbox).toEqual([])

    release()
    await expect.poll(() => mail.inbox.length, PATIENCE).toBeGreaterThanOrEqual(crowd.length)
    for (const { to, text } of mail.inbox) {
      expect((await verify(to.text, /\d{6}/.exec(text)[0])).status).toBe(200)
    }
    expect(mail.inbox.map(({ to }) => to.text).sort()).toEqual(crowd.sort())
  },
)
