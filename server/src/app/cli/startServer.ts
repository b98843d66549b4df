import { isIPv6, type AddressInfo } from 'node:net'
import { setTimeout as sleep } from 'node:timers/promises'
import type { FastifyInstance } from 'fastify'
import { followRenewals, readCertificate } from '../../platform/http/certificate'
import { logRequests } from '../../platform/http/requestLog'
import { webApp } from '../../platform/http/webApp'
import { packagePath } from '../../platform/paths'
import { openServices } from '../../platform/services'
import { SetupError, type Settings } from '../../platform/settings'
import { buildApp } from '../buildApp'
import { describeError } from './logFormat'

/** How long requests in progress may take to finish once the server is told to stop. */
const STOP_GRACE_MS = 5000
/** When the server ends even if a database or store that has gone silent holds it up. */
const STOP_DEADLINE_MS = 25_000
/** Room for a whole school connecting at once. The system may cap it lower. */
const LISTEN_BACKLOG = 4096

const LISTEN_ADVICE: Record<string, string> = {
  EADDRINUSE: 'another program is using that port. Stop it, or choose another PORT',
  EACCES: 'this user may not use that port. Choose a PORT above 1023',
  EADDRNOTAVAIL: 'HOST is not an address of this machine',
  ENOTFOUND: 'HOST is not an address of this machine',
}

export interface StartOptions {
  demo?: boolean
  /** Runs before the server listens, while routes can still be added. */
  prepare?(app: FastifyInstance): unknown
}

/** Opens the database and serves the API and the web app on one port. */
export async function startServer(settings: Settings, { demo, prepare }: StartOptions = {}) {
  const { host, port, logLevel, tls } = settings
  const certificate = tls && (await readCertificate(tls))
  const services = await openServices(settings)
  // A log that cannot be written, as on a full disk, must not end the process.
  process.stderr.on('error', () => {})
  const app = buildApp(services, {
    demo,
    certificate,
    logger: { level: logLevel, serializers: { err: describeError }, stream: process.stderr },
  })
  logRequests(app)
  if (tls) followRenewals(app, tls)
  app.register(webApp, { root: packagePath('dist/web') })

  async function close() {
    const impatience = setTimeout(() => app.server.closeAllConnections(), STOP_GRACE_MS)
    await app.close()
    clearTimeout(impatience)
    await services.database.close()
  }

  try {
    await prepare?.(app)
    await app.listen({ host, port, backlog: LISTEN_BACKLOG })
  } catch (error) {
    await close()
    const advice = LISTEN_ADVICE[(error as NodeJS.ErrnoException).code ?? '']
    throw advice ? new SetupError(`Could not listen on ${host}:${port}: ${advice}.`) : error
  }
  app.jobs.start()
  const url = `${tls ? 'https' : 'http'}://${isIPv6(host) ? `[${host}]` : host}:${(app.server.address() as AddressInfo).port}`
  return { url, app, services, close }
}

/** Finishes the work in hand on Ctrl-C or SIGTERM, then exits. */
export function closeOnSignal({ close }: { close(): Promise<void> }) {
  async function closeAndExit() {
    const overdue = sleep(STOP_DEADLINE_MS).then(() => {
      throw new Error(`it was still waiting after ${STOP_DEADLINE_MS / 1000} seconds`)
    })
    await Promise.race([close(), overdue]).catch((error: Error) => {
      console.error(`The server did not stop cleanly: ${error.message}. Saved work is safe.`)
      process.exitCode = 1
    })
    process.exit()
  }
  // npm passes on the signal that the terminal has already sent, so one stop can arrive twice.
  let closing: Promise<void> | undefined
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => (closing ??= closeAndExit()))
  }
}
