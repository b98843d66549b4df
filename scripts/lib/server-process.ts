import { type ChildProcess, execFile, spawn } from 'node:child_process'
import { once } from 'node:events'
import { mkdtempSync } from 'node:fs'
import { rm } from 'node:fs/promises'
import { connect } from 'node:net'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { createInterface } from 'node:readline'
import { setTimeout as sleep } from 'node:timers/promises'
import { promisify } from 'node:util'
import { CLI } from './build'
import { freePort } from './free-port'

const PATIENCE_MS = 90_000

/** A developer's own settings must never reach a throw-away server. */
const OWN_SETTINGS =
  /^(PORT|HOST|PUBLIC_URL|DATA_DIR|DATABASE_URL|SMTP_URL|MAIL_FROM|(S3|TLS|BACKUP)_.*)$/

export interface ServerOptions {
  command?: 'serve' | 'demo'
  /** Settings, such as DATABASE_URL. */
  env?: Record<string, string>
  /** The command's entry file, if not this checkout's build. */
  cli?: string
  nodeArgs?: string[]
}

/** The real `hybrid-school` command in a process of its own, on a temporary data folder. */
export class ServerProcess {
  readonly url: string
  /** The working folder, which holds no `.env`. */
  readonly folder = mkdtempSync(join(tmpdir(), 'hybrid-school-'))
  readonly dataDir: string
  /** The settings that it was given. */
  readonly settings: Record<string, string>
  /** Every line printed, across restarts. */
  readonly output: string[] = []
  child: ChildProcess | undefined
  private readonly env: NodeJS.ProcessEnv
  private readonly codes = new Map<string, string>()

  static async create(options: ServerOptions = {}) {
    return new ServerProcess(await freePort(), options)
  }

  private constructor(
    private readonly port: number,
    private readonly options: ServerOptions,
  ) {
    this.url = `http://127.0.0.1:${port}`
    this.settings = options.env ?? {}
    this.dataDir = options.env?.DATA_DIR ?? join(this.folder, 'data')
    this.env = {
      ...Object.fromEntries(Object.entries(process.env).filter(([key]) => !OWN_SETTINGS.test(key))),
      PORT: String(port),
      DATA_DIR: this.dataDir,
      // It would begin in the middle of whatever is being measured.
      BACKUP_DIR: 'off',
      ...options.env,
    }
  }

  /** Runs another command, such as `init` or `backup`, on the same data. */
  async cli(...args: string[]) {
    const { stdout } = await promisify(execFile)(
      process.execPath,
      [this.options.cli ?? CLI, ...args],
      { cwd: this.folder, env: this.env },
    )
    return stdout
  }

  /** Starts, or starts again on the same port and data. Resolves once it answers. */
  async start() {
    const { nodeArgs = [], cli = CLI, command = 'serve' } = this.options
    const child = spawn(process.execPath, [...nodeArgs, cli, command], {
      cwd: this.folder,
      env: this.env,
      stdio: ['ignore', 'pipe', 'pipe', 'ipc'],
    })
    this.child = child
    for (const input of [child.stdout, child.stderr]) {
      if (input) createInterface({ input }).on('line', (line) => this.record(line))
    }
    // A refused connection costs far less than a refused request, and there may be thousands.
    await this.waitFor('answer', () => isListening(this.port))
    await this.waitFor('answer', () => fetch(`${this.url}/health`).then(isOk, () => false))
  }

  /** SIGKILL stands for a crash or a power cut. */
  async stop(signal: 'SIGTERM' | 'SIGKILL' = 'SIGTERM') {
    if (!this.child || !this.running) return
    const exited = once(this.child, 'exit')
    this.child.kill(signal)
    await exited
  }

  async restart() {
    await this.stop()
    await this.start()
  }

  async dispose() {
    await this.stop('SIGKILL')
    await rm(this.folder, { recursive: true, force: true, maxRetries: 5 })
  }

  /** The sign-in code that the server prints for `email` once `ask` has requested one. */
  async signInCode(email: string, ask: () => Promise<unknown>) {
    const address = email.toLowerCase()
    this.codes.delete(address)
    await ask()
    return this.waitFor(`print a code for ${address}`, () => this.codes.get(address))
  }

  get running() {
    return this.child?.exitCode === null && this.child.signalCode === null
  }

  private record(line: string) {
    this.output.push(line)
    const [, email, code] = /Sign-in code for (\S+): (\d+)/.exec(line) ?? []
    if (email && code) this.codes.set(email, code)
  }

  private async waitFor<T>(what: string, look: () => T | Promise<T>) {
    const deadline = Date.now() + PATIENCE_MS
    while (this.running && Date.now() < deadline) {
      const found = await look()
      if (found) return found
      await sleep(10)
    }
    throw new Error(`The server did not ${what}. It printed:\n${this.output.slice(-30).join('\n')}`)
  }
}

function isListening(port: number) {
  const socket = connect(port, '127.0.0.1')
  return once(socket, 'connect')
    .then(
      () => true,
      () => false,
    )
    .finally(() => socket.destroy())
}

const isOk = (response: Response) => response.ok
