import { spawnSync } from 'node:child_process'
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { npm, ROOT, runSlowStep } from './shell.js'

const QUIETLY = ['--no-audit', '--no-fund', '--loglevel=error']
const SQLITE = 'node_modules/better-sqlite3'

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
  await runSlowStep(
    'Installing packages.',
    npm('ci', '--include=dev', '--ignore-scripts', ...QUIETLY, ...extraArgs),
  )
}

/**
 * Installs SQLite alone, with its install script, at the versions in the lock file.
 * @param {string} folder
 */
async function buildSqliteIn(folder) {
  const lock = join(ROOT, 'package-lock.json')
  const dependencies = { 'better-sqlite3': lockedPackages(lock)[SQLITE]?.version }
  const allowScripts = { 'better-sqlite3': true }
  writeFileSync(join(folder, 'package.json'), JSON.stringify({ dependencies, allowScripts }))
  cpSync(lock, join(folder, 'package-lock.json'))
  await runSlowStep(
    `Building SQLite for Node ${process.version}. If it must be compiled, this takes a few minutes.`,
    npm('install', '--prefix', folder, '--ignore-scripts=false', ...QUIETLY),
    { cwd: folder },
  )
}

/** npm and the compiler each keep one core busy for minutes, so they run side by side. */
export async function ensurePackages() {
  if (packagesAreCurrent(ROOT) && sqliteLoads()) return
  const folder = mkdtempSync(join(tmpdir(), 'hybrid-school-sqlite-'))
  try {
    for (const step of await Promise.allSettled([installPackages(), buildSqliteIn(folder)])) {
      if (step.status === 'rejected') throw step.reason
    }
    const driver = join(SQLITE, 'build/Release/better_sqlite3.node')
    cpSync(join(folder, driver), join(ROOT, driver))
  } finally {
    rmSync(folder, { recursive: true, force: true })
  }
}
