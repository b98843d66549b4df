import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { fileURLToPath } from 'node:url'

// Like everything that runs before `npm ci`, this file is plain JavaScript and uses only Node.

export const ROOT = fileURLToPath(new URL('../..', import.meta.url))

const PROGRESS_EVERY_MS = 10_000

/**
 * Progress goes to standard error, which leaves standard output to the command being prepared for.
 * @param {string} message
 */
export const say = (message) => console.error(`▸ ${message}`)

/**
 * @typedef {object} RunOptions
 * @property {NodeJS.ProcessEnv} [env]
 * @property {string} [cwd]
 * @property {import('node:child_process').StdioOptions} [stdio]
 */

/**
 * Runs a program to its end, and throws if it fails.
 * @param {string[]} command
 * @param {RunOptions} [options]
 */
export async function run([program = '', ...args], { env, cwd = ROOT, stdio = 'inherit' } = {}) {
  const child = spawn(program, args, { cwd, stdio, env: { ...process.env, ...env } })
  const [code, signal] = await once(child, 'exit')
  if (code !== 0) throw new Error(`"${[program, ...args].join(' ')}" ended with ${code ?? signal}.`)
}

/**
 * Runs a step of set-up, and shows that it is alive while it is silent.
 * @param {string} description
 * @param {string[]} command
 * @param {RunOptions} [options]
 */
export async function runSlowStep(description, command, options) {
  say(description)
  const startedAt = Date.now()
  const progress = setInterval(
    () => console.error(`  still working (${Math.round((Date.now() - startedAt) / 1000)} s)`),
    PROGRESS_EVERY_MS,
  )
  try {
    await run(command, { stdio: ['ignore', 2, 2], ...options })
  } finally {
    clearInterval(progress)
  }
}

/**
 * The npm that started this script. Naming its entry file needs no shell on Windows.
 * @param {string[]} args
 */
export function npm(...args) {
  const entry = process.env.npm_execpath
  return entry?.endsWith('npm-cli.js') ? [process.execPath, entry, ...args] : ['npm', ...args]
}

/**
 * Runs a script's body, and ends with a failure's message in place of a stack trace.
 * @param {() => Promise<unknown>} body
 */
export function main(body) {
  body().catch((error) => {
    console.error(`\n${error.message}`)
    process.exitCode = 1
  })
}
