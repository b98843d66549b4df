import { once } from 'node:events'
import type { AddressInfo, Socket } from 'node:net'
import { simpleParser, type ParsedMail } from 'mailparser'
import { SMTPServer, type SMTPServerOptions } from 'smtp-server'
import { onTestFinished } from 'vitest'

const PATIENCE = ['connection', 'greeting', 'socket', 'verdict'].map(
  (wait) => `${wait}Timeout=50000`,
)

/** A real SMTP server on loopback, until the test ends. It has no mailbox that starts with `gone`. */
export async function startMailServer(options: SMTPServerOptions = {}) {
  const inbox: ParsedMail[] = []
  const sockets: Socket[] = []
  const passwords: unknown[] = []
  let gate = Promise.resolve()
  let working = true
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    closeTimeout: 10,
    onAuth: ({ username, password }, _session, done) => {
      passwords.push(password)
      done(password === 'p@ss' ? null : new Error('No'), { user: username })
    },
    onRcptTo: ({ address }, _session, done) =>
      done(address.startsWith('gone') ? new Error('No mailbox') : null),
    onData: (stream, _session, done) =>
      void Promise.all([simpleParser(stream), gate]).then(([mail]) => (inbox.push(mail), done())),
    ...options,
  }).on('error', () => {})
  const listener = smtp.listen(0, '127.0.0.1')
  listener.on('connection', (socket) => (working ? sockets.push(socket) : socket.destroy()))
  await once(listener, 'listening')
  const stop = () => new Promise<void>((stopped) => smtp.close(stopped))
  onTestFinished(stop)

  return {
    url: `smtp://mailer:p%40ss@127.0.0.1:${(listener.address() as AddressInfo).port}?requireTLS=false&${PATIENCE.join('&')}`,
    inbox,
    passwords,
    /** Gives no verdict on any mail until the function that it returns is called. */
    hold() {
      let release = () => {}
      gate = new Promise((resolve) => (release = resolve))
      return release
    },
    lastCode: () => /\d{6}/.exec(inbox.at(-1)?.text ?? '')?.[0],
    /** While it is not, every connection is dropped. It keeps its port, which another could take. */
    setWorking(isWorking: boolean) {
      working = isWorking
      if (!working) for (const socket of sockets.splice(0)) socket.destroy()
    },
    stop,
  }
}
