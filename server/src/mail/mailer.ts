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
  let transport: Promise<Transporter> | undefined

  return {
    async send(mail: Mail) {
      transport ??= import('nodemailer').then(({ createTransport }) => createTransport(url.href))
      await (await transport).sendMail({ from, ...mail })
    },
    close: async () => (await transport)?.close(),
  }
}

/** The mail server works, but refuses this recipient for good. */
export function isRefusedRecipient(error: unknown) {
  const { command, responseCode = 0 } = error as { command?: string; responseCode?: number }
  return command === 'RCPT TO' && responseCode >= 550
}
