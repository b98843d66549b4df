import { spawnSync } from 'node:child_process'
import { existsSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { npm, ROOT, runSlowStep } from './shell.js'

/**
 * @param {string} file
 * @returns {Record<string, { version?: string, optional?: boolean }>}
 */
const lockedPackages = (file) => JSON.parse(readFileSync(file, 'utf8')).packages

/**
 * Whether node_modules holds what the lock file asks for. npm writes its record of an install
 * last, so an interrupted one has none.
 * @param {string} root
 */
export function packagesAreCurrent(root) {
  const record = join(root, 'node_modules/.package-lock.json')
  if (!existsSync(record)) return false
  const installed = lockedPackages(record)
  return Object.entries(lockedPackages(join(root, 'package-lock.json'))).every(([path, wanted]) => {
    if (!path.includes('node_modules/')) return true
    const found = installed[path]
    return found ? found.version === wanted.version : wanted.optional
  })
}

/** The driver is native code: it stops loading when Node is upgraded. */
const sqliteLoads = () =>
  spawnSync(process.execPath, ['-e', 'require("better-sqlite3")(":memory:")'], { cwd: ROOT })
    .status === 0

/**
 * Runs no package's install script: only SQLite needs its own, which `ensurePackages` runs.
 * @param {string[]} extraArgs
 */
export async function installPackages(...extraArgs) {
  if (packagesAreCurrent(ROOT)) return
  const quietly = ['--no-audit', '--no-fund', '--loglevel=error']
  await runSlowStep(
    'Installing packages.',
    npm('ci', '--include=dev', '--ignore-scripts', ...quietly, ...extraArgs),
  )
}

export async function ensurePackages() {
  await installPackages()
  if (sqliteLoads()) return
  await runSlowStep(
    `Building SQLite for Node ${process.version}. If it must be compiled, this takes a few minutes.`,
    npm('rebuild', 'better-sqlite3', '--ignore-scripts=false'),
  )
}
