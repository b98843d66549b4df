import { execFileSync } from 'node:child_process'
import { chownSync, existsSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { delimiter, join } from 'node:path'
import { freePort } from '../../../scripts/lib/free-port'

/** Debian keeps the server's programs off the PATH, in a folder for each version. */
const DEBIAN_HOME = '/usr/lib/postgresql'

export function findPostgresPrograms() {
  const versions = existsSync(DEBIAN_HOME) ? readdirSync(DEBIAN_HOME) : []
  return [
    ...(process.env.PATH ?? '').split(delimiter),
    ...versions.map((version) => join(DEBIAN_HOME, version, 'bin')),
  ].find((folder) => existsSync(join(folder, 'initdb')))
}

/** PostgreSQL refuses to run as root. */
function unprivilegedUser() {
  if (process.getuid?.() !== 0) return undefined
  const id = (flag: string) => Number(execFileSync('id', [flag, 'nobody']))
  return { uid: id('-u'), gid: id('-g') }
}

/** Starts a throw-away PostgreSQL on loopback. Only benchmarks need `durable`. */
export async function startPostgresCluster({ durable = false } = {}) {
  const programs = findPostgresPrograms()
  if (!programs) throw new Error('PostgreSQL is not installed; `npm test` installs it.')
  const folder = mkdtempSync(join(tmpdir(), 'hybrid-school-postgres-'))
  const user = unprivilegedUser()
  if (user) chownSync(folder, user.uid, user.gid)
  const run = (program: string, ...args: string[]) =>
    execFileSync(join(programs, program), ['-D', 'data', ...args], { ...user, cwd: folder })

  const port = await freePort()
  const options = [
    `-h 127.0.0.1 -p ${port} -k '' -c max_connections=200`,
    `-c fsync=${durable} -c full_page_writes=${durable}`,
    // Or each test's database would be written a second time, to the log.
    durable ? '' : '-c wal_level=minimal -c max_wal_senders=0',
  ].join(' ')
  const start = () => run('pg_ctl', '-l', 'log', '-o', options, '-w', 'start')
  const stop = () => run('pg_ctl', '-m', 'immediate', '-w', 'stop')
  run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync')
  start()
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    processId: () => parseInt(readFileSync(join(folder, 'data/postmaster.pid'), 'utf8')),
    start,
    stop,
    remove() {
      stop()
      rmSync(folder, { recursive: true })
    },
  }
}
