import type { Transporter } from 'nodemailer'
import type { Settings } from '../settings'

export interface Mail {
  to: string
  subject: string
  text: string
}

/** Each can be overridden in SMTP_URL's query. The waits end before the app offers a retry, at 15 s. */
const TRANSPORT_DEFAULTS = {
  pool: 'true',
  maxRequeues: '1',
  dnsTimeout: '5000',
  connectionTimeout: '5000',
  greetingTimeout: '5000',
  socketTimeout: '12000',
}

/** Sends by SMTP over a few shared connections, opened on the first mail. */
export function openMailer(smtpUrl: string, { mailFrom, publicUrl }: Settings) {
  const url = new URL(smtpUrl)
  for (const [name, value] of Object.entries(TRANSPORT_DEFAULTS)) {
    if (!url.searchParams.has(name)) url.searchParams.set(name, value)
  }
  // Most mail services accept only the account's own address as the sender.
  const account = url.username.replace('%40', '@')
  const { hostname } = new URL(publicUrl ?? smtpUrl)
  const from = mailFrom ?? (account.includes('@') ? account : `no-reply@${hostname}`)
  let current: Promise<Transporter> | undefined
  let checking: Promise<unknown> | undefined

  async function withTransport(use: (transport: Transporter) => Promise<unknown>) {
    const opened = (current ??= import('nodemailer').then((m) => m.createTransport(url.href)))
    const transport = await opened
    try {
      await use(transport)
    } catch (error) {
      // Closing fails the mails that wait, each of which would sit out the same silence in its turn.
      if ((error as NodeJS.ErrnoException).code === 'ETIMEDOUT' && current === opened) {
        current = undefined
        transport.close()
      }
      throw error
    }
  }

  return {
    send: (mail: Mail) => withTransport((transport) => transport.sendMail({ from, ...mail })),
    /** Connects and signs in. That takes a connection of its own, so callers share one check. */
    check: () =>
      (checking ??= withTransport((transport) => transport.verify()).finally(
        () => (checking = undefined),
      )),
    close: async () => (await current)?.close(),
  }
}

/** The mail server works, but refuses this recipient for good. */
export function isRefusedRecipient(error: unknown) {
  const { command, responseCode = 0 } = error as { command?: string; responseCode?: number }
  return command === 'RCPT TO' && responseCode >= 550
}
