import { existsSync, readFileSync } from 'node:fs'
import { resolve } from 'node:path'
import { parseEnv } from 'node:util'
import * as z from 'zod'

export interface Settings {
  host: string
  port: number
  /** The address that people type, where a proxy stands in front. No trailing slash. */
  publicUrl?: string
  dataDir: string
  databaseUrl?: string
  smtpUrl?: string
  mailFrom?: string
  logLevel: string
}

/** A fault that the operator can mend. The command prints its message, with no stack. */
export class SetupError extends Error {}

type Environment = Record<string, string | undefined>

const address = (protocol: RegExp, example: string) =>
  z.url({ protocol, error: `must be an address such as ${example}` }).optional()

const LOG_LEVELS = ['error', 'warn', 'info', 'debug']
const PORT_RULE = 'must be a whole number from 0 to 65535'

const Variables = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce
    .number(PORT_RULE)
    .int(PORT_RULE)
    .min(0, PORT_RULE)
    .max(65535, PORT_RULE)
    .default(3000),
  PUBLIC_URL: address(/^https?$/, 'https://learn.school.org'),
  DATA_DIR: z.string().default('data'),
  // Not read as a URL: PostgreSQL allows one with no host, for a local socket.
  DATABASE_URL: z
    .string()
    .regex(
      /^postgres(ql)?:\/\//,
      'must be an address such as postgres://user:password@host/database',
    )
    .optional(),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.school.org:465'),
  MAIL_FROM: z.string().includes('@', 'must hold an address such as learn@school.org').optional(),
  LOG_LEVEL: z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`).default('info'),
})

/** An empty variable counts as unset. Errors never repeat a value, which may hold a password. */
export function readSettings(environment: Environment): Settings {
  const given = Object.entries(environment).filter(([, value]) => value?.trim())
  const { data, error } = Variables.safeParse(Object.fromEntries(given))
  if (error) {
    const problems = error.issues.map(({ path, message }) => `${String(path[0])} ${message}.`)
    throw new SetupError(problems.join('\n'))
  }
  return {
    host: data.HOST,
    port: data.PORT,
    publicUrl: data.PUBLIC_URL?.replace(/\/+$/, ''),
    dataDir: resolve(data.DATA_DIR),
    databaseUrl: data.DATABASE_URL,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    logLevel: data.LOG_LEVEL,
  }
}

/** The environment, over the `.env` file of the working folder. */
export function loadSettings() {
  const file = existsSync('.env') ? parseEnv(readFileSync('.env', 'utf8').trimStart()) : {}
  return readSettings({ ...file, ...process.env })
}

export const isLoopback = (host: string) => /^(localhost|127(\.\d+){3}|::1|\[::1\])$/i.test(host)
