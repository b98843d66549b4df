import { unescape } from 'node:querystring'
import type { Transporter } from 'nodemailer'
import type { Settings } from '../settings'

export interface Mail {
  to: string
  subject: string
  text: string
}

/** Each can be overridden in SMTP_URL's query. */
const TRANSPORT_DEFAULTS = {
  pool: 'true',
  maxConnections: '5',
  maxRequeues: '1',
  dnsTimeout: '5000',
  connectionTimeout: '5000',
  greetingTimeout: '5000',
  socketTimeout: '12000',
  /** Ours, not nodemailer's: how long a sender waits for the verdict before the mail is left queued. */
  verdictTimeout: '2000',
}

function withDefaults(smtpUrl: string) {
  const url = new URL(smtpUrl)
  const guardsPassword = !!url.username && url.searchParams.get('ignoreTLS') !== 'true'
  const defaults = { ...TRANSPORT_DEFAULTS, requireTLS: String(guardsPassword) }
  for (const [name, value] of Object.entries(defaults)) {
    if (!url.searchParams.has(name)) url.searchParams.set(name, value)
  }
  return url
}

export type Mailer = ReturnType<typeof openMailer>

/** Sends by SMTP over a few shared connections, opened on the first mail. */
export function openMailer(smtpUrl: string, { mailFrom, publicUrl }: Settings) {
  const url = withDefaults(smtpUrl)
  // Most mail services accept only the account's own address as the sender.
  const account = unescape(url.username)
  const { hostname } = new URL(publicUrl ?? smtpUrl)
  const from = mailFrom ?? (account.includes('@') ? account : `no-reply@${hostname}`)
  const verdictTimeoutMs = Number(url.searchParams.get('verdictTimeout'))
  url.searchParams.delete('verdictTimeout')
  let opened: Promise<Transporter> | undefined
  const transport = () => (opened ??= import('nodemailer').then((m) => m.createTransport(url.href)))

  return {
    maxConnections: Number(url.searchParams.get('maxConnections')),
    verdictTimeoutMs,
    send: async (mail: Mail) => (await transport()).sendMail({ from, ...mail }),
    /** Connects and signs in, but sends nothing. */
    check: async () => (await transport()).verify(),
    close: async () => (await opened)?.close(),
  }
}
