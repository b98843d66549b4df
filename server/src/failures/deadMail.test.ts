import { once } from 'node:events'
import { createServer } from 'node:net'
import { expect, onTestFinished, test } from 'vitest'
import { startMailServer } from '../testing/mailServer'
import { startTestServer } from '../testing/testServer'

const MAIL_IS_DOWN = {
  status: 503,
  body: { code: 'unavailable', message: expect.stringContaining('mail server') },
}

async function setUp(smtpUrl) {
  const server = await startTestServer({ settings: { smtpUrl } })
  const { admin } = await server.addNetwork()
  const ask = (email) => server.anonymous.send('POST', '/auth/request-code', { email })
  const verify = (email, code) => server.anonymous.send('POST', '/auth/verify', { email, code })
  return { ...server, admin, ask, verify }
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
  const { ask } = await setUp(`smtp://127.0.0.1:${silent.address().port}?greetingTimeout=1500`)

  const replies = await Promise.all(Array.from({ length: 100 }, (_, n) => ask(`s${n}@example.org`)))
  expect(replies).toEqual(Array(100).fill(MAIL_IS_DOWN))
  expect(sockets.length).toBeLessThan(100)
})
