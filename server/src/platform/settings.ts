import { readFileSync } from 'node:fs'
import { join, resolve, sep } from 'node:path'
import { parseEnv } from 'node:util'
import type { CodeDelivery } from '@hybrid-school/core'
import * as z from 'zod'

export interface S3Settings {
  endpoint: string
  bucket: string
  region: string
  accessKeyId: string
  secretAccessKey: string
}

export interface TlsSettings {
  certFile: string
  keyFile: string
}

export interface Settings {
  host: string
  port: number
  /** The address that people type, where a proxy stands in front. No trailing slash. */
  publicUrl?: string
  tls?: TlsSettings
  dataDir: string
  databaseUrl?: string
  s3?: S3Settings
  smtpUrl?: string
  mailFrom?: string
  /** Where `serve` backs up each night. Unset when that is turned off. */
  backupDir?: string
  /** An age identity. */
  backupKey?: string
  logLevel: string
}

/** A fault that the operator can mend. The command prints its message, with no stack. */
export class SetupError extends Error {}

type Environment = Record<string, string | undefined>

const address = (protocol: RegExp, example: string) =>
  z.url({ protocol, error: `must be an address such as ${example}` }).optional()

/** Such a password would be cut there, and its start taken for a port or a host. */
const hasWholePassword = (url = '') => !/^\w+:\/\/[^/?#@]*:[^/?#@]*([/#][^?]*|\?[^=]*)@/.test(url)
const PASSWORD_RULE = 'has a /, ? or # in its password. Write them as %2F, %3F and %23'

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
  PUBLIC_URL: address(/^https?$/, 'https://learn.school.org').refine(
    (url) => !url || !URL.canParse(url) || new URL(url).pathname === '/',
    'must have no path: the server lives at the root of its host name',
  ),
  TLS_CERT: z.string().optional(),
  TLS_KEY: z.string().optional(),
  DATA_DIR: z.string().default('data'),
  // Not read as a URL: PostgreSQL allows one with no host, for a local socket.
  DATABASE_URL: z
    .string()
    .regex(
      /^postgres(ql)?:\/\//,
      'must be an address such as postgres://user:password@host/database',
    )
    .refine(hasWholePassword, PASSWORD_RULE)
    .optional(),
  S3_ENDPOINT: address(/^https?$/, 'https://store.school.org:9000'),
  S3_BUCKET: z
    .string()
    .regex(/^[\w.-]+$/, "must be a bucket's name alone, such as hybrid-school")
    .optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.school.org:465').refine(
    hasWholePassword,
    PASSWORD_RULE,
  ),
  MAIL_FROM: z.string().includes('@', 'must hold an address such as learn@school.org').optional(),
  BACKUP_DIR: z.string().optional(),
  BACKUP_KEY: z
    .string()
    .trim()
    .startsWith('AGE-SECRET-KEY-1', 'must be a key such as "hybrid-school backup-key" prints')
    .optional(),
  LOG_LEVEL: z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`).default('info'),
})

const S3_NEEDS = ['S3_ENDPOINT', 'S3_BUCKET', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'] as const

/** A store that is half set is refused, or media would go to the local disk unnoticed. */
function readS3(data: z.infer<typeof Variables>, givenNames: string[]): S3Settings | undefined {
  const given = givenNames.find((name) => name.startsWith('S3_') && name in Variables.shape)
  if (!given) return undefined
  const [endpoint, bucket, accessKeyId, secretAccessKey] = S3_NEEDS.map((name) => data[name])
  if (endpoint && bucket && accessKeyId && secretAccessKey) {
    return { endpoint, bucket, region: data.S3_REGION, accessKeyId, secretAccessKey }
  }
  const missing = S3_NEEDS.filter((name) => !data[name])
  throw new SetupError(missing.map((name) => `${name} must be set, as ${given} is.`).join('\n'))
}

function readTls({ TLS_CERT, TLS_KEY }: z.infer<typeof Variables>): TlsSettings | undefined {
  if (TLS_CERT && TLS_KEY) return { certFile: resolve(TLS_CERT), keyFile: resolve(TLS_KEY) }
  if (TLS_CERT || TLS_KEY) throw new SetupError('TLS_CERT and TLS_KEY must be set together.')
}

function readBackupDir({ BACKUP_DIR, DATA_DIR }: z.infer<typeof Variables>) {
  if (BACKUP_DIR?.toLowerCase() === 'off') return undefined
  const folder = resolve(BACKUP_DIR ?? join(DATA_DIR, 'backups'))
  // Each backup would then hold all those before it.
  if (join(folder, sep).startsWith(join(resolve(DATA_DIR), 'storage', sep))) {
    throw new SetupError('BACKUP_DIR must not be inside the media folder, DATA_DIR/storage.')
  }
  return folder
}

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
    tls: readTls(data),
    dataDir: resolve(data.DATA_DIR),
    databaseUrl: data.DATABASE_URL,
    s3: readS3(
      data,
      given.map(([name]) => name),
    ),
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    backupDir: readBackupDir(data),
    backupKey: data.BACKUP_KEY,
    logLevel: data.LOG_LEVEL,
  }
}

function readEnvFile() {
  try {
    // Trimming also drops the byte order mark that Windows editors add.
    return parseEnv(readFileSync('.env', 'utf8').trimStart())
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException
    if (code === 'ENOENT') return {}
    throw new SetupError(`Could not read .env: ${message}`)
  }
}

/** The environment, over the `.env` file of the working folder. */
export function loadSettings() {
  return readSettings({ ...readEnvFile(), ...process.env })
}

export const isLoopback = (host: string) => /^(localhost|127(\.\d+){3}|::1|\[::1\])$/i.test(host)

/** Codes are printed only where whoever asks is sitting at the server. */
export function codeDeliveryOf({ smtpUrl, publicUrl, host }: Settings): CodeDelivery {
  if (smtpUrl) return 'mailed'
  return !publicUrl && isLoopback(host) ? 'printed' : 'none'
}
