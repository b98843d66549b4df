import { unwatchFile, watchFile } from 'node:fs'
import { readFile } from 'node:fs/promises'
import type { Server } from 'node:https'
import { createSecureContext } from 'node:tls'
import type { FastifyInstance } from 'fastify'
import { SetupError, type TlsSettings } from '../settings'

const LOOK_EVERY_MS = 2000

const read = (setting: string, path: string) =>
  readFile(path).catch(({ code }: NodeJS.ErrnoException) => {
    throw new SetupError(`Could not read ${setting} (${path}): ${code}.`)
  })

/** The certificate and its key, once they are known to make a pair. */
export async function readCertificate({ certFile, keyFile }: TlsSettings) {
  const pair = { cert: await read('TLS_CERT', certFile), key: await read('TLS_KEY', keyFile) }
  try {
    // An empty file, as a renewal leaves for a moment, would be taken for no certificate at all.
    if (pair.cert.length === 0 || pair.key.length === 0) throw new Error('a file is empty')
    createSecureContext(pair)
  } catch (error) {
    throw new SetupError(
      'TLS_CERT and TLS_KEY must be a certificate and its own key, in PEM, with no passphrase ' +
        `(${(error as Error).message}).`,
    )
  }
  return pair
}

export type Certificate = Awaited<ReturnType<typeof readCertificate>>

/**
 * Gives new connections the certificate that is on disk. The files are polled, as a renewal may
 * replace them or the links to them. Until both are in place, the old pair goes on serving.
 */
export function followRenewals(app: FastifyInstance, tls: TlsSettings) {
  const reload = () =>
    void readCertificate(tls).then(
      (pair) => {
        ;(app.server as Server).setSecureContext(pair)
        app.log.info('the certificate was reloaded')
      },
      (err: unknown) => app.log.warn({ err }, 'the old certificate stays in use'),
    )
  const files = [tls.certFile, tls.keyFile]
  for (const file of files) watchFile(file, { interval: LOOK_EVERY_MS, persistent: false }, reload)
  app.addHook('onClose', async () => files.forEach((file) => unwatchFile(file, reload)))
}
