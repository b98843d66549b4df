import { existsSync } from 'node:fs'
import { BACKUP_WARNINGS, formatBytes, wordIn } from '@hybrid-school/core'
import { isFfmpegInstalled, run } from '../../features/media/ffmpeg'
import { backupStatus } from '../../features/recovery/backupRuns'
import { latestStamp } from '../../platform/clock'
import type { Queries } from '../../platform/db/database'
import { sqliteFile } from '../../platform/db/open'
import { openMailer } from '../../platform/mail/mailer'
import { isUpToDate, openConfiguredDatabase } from '../../platform/services'
import { SetupError, type Settings } from '../../platform/settings'
import { roomIn } from '../../platform/storage/disks'
import { recipientOf } from '../backup/parts'
import type { Finding } from './finding'
import { checkHttps } from './https'

type Check = (settings: Settings, now: number) => Promise<Finding[]>

const PROGRAM_TIMEOUT_MS = 5000

/** Undefined where there is no database of this release. None is made, and none upgraded. */
async function fromDatabase<Result>(
  settings: Settings,
  read: (queries: Queries) => Promise<Result>,
) {
  if (!settings.databaseUrl && !existsSync(sqliteFile(settings.dataDir))) return undefined
  const database = await openConfiguredDatabase(settings)
  try {
    return (await isUpToDate(database)) ? await read(database.queries) : undefined
  } finally {
    await database.close()
  }
}

const checkMail: Check = async (settings) => {
  if (!settings.smtpUrl) {
    const advice = 'Set SMTP_URL, or give out codes with "hybrid-school code" and in the Console.'
    return [{ seen: 'No sign-in code is mailed.', advice }]
  }
  const mailer = openMailer(settings.smtpUrl, settings)
  const finding = await mailer.check().then(
    () => ({ seen: 'The mail server takes our sign-in. No mail was sent.' }),
    ({ message }: Error) => ({
      seen: `The mail server cannot be used (${message}).`,
      advice: 'Check the host, port, user and password in SMTP_URL.',
    }),
  )
  await mailer.close()
  return [finding]
}

const checkFfmpeg: Check = async () => [
  (await isFfmpegInstalled())
    ? { seen: 'ffmpeg is installed.' }
    : {
        seen: 'ffmpeg is missing, so videos are not made small and live classes have no picture.',
        advice: 'Install it, as with "apt install ffmpeg". No restart is needed.',
      },
]

const checkDisk: Check = async ({ dataDir }) => {
  const { free, reserve } = await roomIn(dataDir)
  const advice = `Free ${formatBytes(reserve - free)} or more, or move DATA_DIR to a larger disk.`
  return [
    { seen: `${formatBytes(free)} is free for ${dataDir}.`, ...(free < reserve && { advice }) },
  ]
}

/** No other host is asked the time: a school may have no internet. */
const checkClock: Check = async (settings, now) => {
  const seen = `It is ${new Date(now).toISOString()} here.`
  const latest = await fromDatabase(settings, (queries) =>
    queries
      .selectFrom('devices')
      .select(({ fn }) => fn.max('lastSyncAt').as('at'))
      .executeTakeFirst(),
  )
  if (latest?.at && latest.at > latestStamp(now)) {
    const stamp = new Date(latest.at).toISOString()
    const advice = 'Set the clock. If it is wrong after each power cut, fit a battery-backed one.'
    return [{ seen: `${seen} Work was received later than that, at ${stamp}.`, advice }]
  }
  const askSystemd = ['show', '--property=NTPSynchronized', '--value']
  const synchronised = await run('timedatectl', askSystemd, PROGRAM_TIMEOUT_MS).then(
    ({ stdout }) => stdout.trim(),
    () => 'unknown',
  )
  if (synchronised === 'yes') return [{ seen: `${seen} A time server keeps it right.` }]
  if (synchronised !== 'no') return [{ seen: `${seen} Compare that with a phone.` }]
  const advice =
    'Run "timedatectl set-ntp true". With no internet, compare it with a phone before each test.'
  return [{ seen: `${seen} No time server keeps it right, and deadlines go by it.`, advice }]
}

const checkBackups: Check = async (settings, now) => {
  if (settings.backupKey) await recipientOf(settings.backupKey)
  const status = await fromDatabase(settings, (queries) => backupStatus(queries, settings, now))
  if (!status) {
    const advice = "Run this with the server's own settings, once it has been started."
    return [{ seen: 'There is no database of this release to ask.', advice }]
  }
  const { lastGood, warnings } = status
  const seen = lastGood
    ? `The last good one is of ${lastGood.at}, and is ${lastGood.encrypted ? '' : 'not '}encrypted.`
    : 'None has been made.'
  const advice = warnings.map((warning) => wordIn('en', BACKUP_WARNINGS[warning])).join(' ')
  return [{ seen, ...(advice && { advice }) }]
}

const CHECKS: Record<string, Check> = {
  HTTPS: checkHttps,
  Mail: checkMail,
  Video: checkFfmpeg,
  Disk: checkDisk,
  Clock: checkClock,
  Backups: checkBackups,
}

/** Every check's findings, by its name. A setting that one cannot use does not stop the others. */
export async function examine(settings: Settings, now: number) {
  const findings: Record<string, Finding[]> = {}
  for (const [name, check] of Object.entries(CHECKS)) {
    findings[name] = await check(settings, now).catch((error: unknown) => {
      if (!(error instanceof SetupError)) throw error
      return [{ seen: 'This could not be checked.', advice: error.message }]
    })
  }
  return findings
}
