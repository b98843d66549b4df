import { X509Certificate } from 'node:crypto'
import { isIP } from 'node:net'
import { DAY_MS, SERVER_TIME_HEADER } from '@hybrid-school/core'
import { readCertificate } from '../../platform/http/certificate'
import type { Settings, TlsSettings } from '../../platform/settings'
import type { Finding } from './finding'

const ANSWER_WITHIN_MS = 5000
/** Whatever renews certificates does so with a third of their life left, so a sixth is too late. */
const LATE_SHARE = 1 / 6
const LATE_AT_MOST_MS = 14 * DAY_MS

const UNTRUSTED = /SELF_SIGNED|UNABLE_TO_(GET_ISSUER|VERIFY_LEAF)/

async function checkCertificate(tls: TlsSettings, publicUrl: string | undefined, now: number) {
  const certificate = new X509Certificate((await readCertificate(tls)).cert)
  const [from, to] = [Date.parse(certificate.validFrom), Date.parse(certificate.validTo)]
  const names = certificate.subjectAltName ?? 'no name'
  const seen = `The certificate is for ${names}, until ${new Date(to).toISOString().slice(0, 10)}.`
  const host = publicUrl && new URL(publicUrl).hostname.replace(/^\[|\]$/g, '')
  if (host && !(isIP(host) ? certificate.checkIP(host) : certificate.checkHost(host))) {
    return { seen, advice: `Get one for ${host}, the name in PUBLIC_URL.` }
  }
  if (now < from) return { seen, advice: 'It is not valid yet. Check the clock.' }
  if (to - now < Math.min((to - from) * LATE_SHARE, LATE_AT_MOST_MS)) {
    return { seen, advice: 'Renew it now. The server takes up the new files by itself.' }
  }
  return { seen }
}

/** Asks at the address that people type, which also tries whatever proxy stands in front. */
async function checkAddress(publicUrl: string): Promise<Finding> {
  try {
    const signal = AbortSignal.timeout(ANSWER_WITHIN_MS)
    const reply = await fetch(`${publicUrl}/health`, { signal, redirect: 'manual' })
    await reply.body?.cancel()
    if (reply.ok && reply.headers.has(SERVER_TIME_HEADER)) return { seen: `${publicUrl} answers.` }
    return {
      seen: `${publicUrl} answers ${reply.status}, but not as this server does.`,
      advice: `Start the server, and have the proxy pass on its ${SERVER_TIME_HEADER} header.`,
    }
  } catch (error) {
    const { code, message } = ((error as Error).cause ?? error) as NodeJS.ErrnoException
    const seen = `${publicUrl} cannot be reached (${message || code}).`
    if (UNTRUSTED.test(String(code))) {
      return {
        seen,
        advice:
          "Serve the whole chain. If the authority is the school's own, install its root on each " +
          'phone, and name that file in NODE_EXTRA_CA_CERTS for this check.',
      }
    }
    return /CERT/.test(String(code))
      ? { seen, advice: 'Get a current certificate for that name.' }
      : { seen, advice: 'Start the server and any proxy, and check that the name leads to them.' }
  }
}

export async function checkHttps({ tls, publicUrl }: Settings, now: number): Promise<Finding[]> {
  const findings: Finding[] = tls ? [await checkCertificate(tls, publicUrl, now)] : []
  if (publicUrl?.startsWith('https:')) return [...findings, await checkAddress(publicUrl)]
  findings.push(
    tls
      ? { seen: 'PUBLIC_URL is not an https address.', advice: 'Set it to the one people type.' }
      : {
          seen: 'The server speaks plain HTTP, so browsers cannot open the app offline.',
          advice:
            'Set TLS_CERT and TLS_KEY, or put Caddy in front, and set PUBLIC_URL. ' +
            'See docs/running/https.md.',
        },
  )
  return findings
}
