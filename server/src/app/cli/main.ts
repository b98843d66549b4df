#!/usr/bin/env node
import { readFileSync } from 'node:fs'
import { Command } from 'commander'
import { packagePath } from '../../platform/paths'
import { withSmallHeap } from './heap'

const SETTINGS_HELP = `
Settings come from the environment, or from .env in the working folder:
  HOST, PORT     where to listen (127.0.0.1, 3000)
  PUBLIC_URL     the address that people type
  TLS_CERT, TLS_KEY
                 the PEM files of a certificate and its key, to serve HTTPS
  DATA_DIR       the folder for the database and media (./data)
  DATABASE_URL   PostgreSQL, in place of SQLite in DATA_DIR
  S3_ENDPOINT, S3_BUCKET, S3_ACCESS_KEY_ID, S3_SECRET_ACCESS_KEY, S3_REGION
                 an S3-compatible store for media, in place of DATA_DIR
  SMTP_URL       the mail server for sign-in codes; without one, see the command "code"
  MAIL_FROM      the sender of those mails
  BACKUP_DIR     where "serve" backs up each night, or off (DATA_DIR/backups)
  BACKUP_KEY     encrypts backups, and opens them; see the command "backup-key"
  LOG_LEVEL      error, warn, info or debug (info)`

const { version } = JSON.parse(readFileSync(packagePath('package.json'), 'utf8'))

// Each command is loaded only when it runs, so that none pays for the others' libraries.
const program = new Command('hybrid-school')
  .description('A teaching platform for a school network.')
  .version(version)
  .showHelpAfterError('Add --help to see the commands and their options.')
  .addHelpText('after', SETTINGS_HELP)

program
  .command('demo')
  .description('run a sample network, with one-tap sign-in for each role')
  .option('--host <address>', 'where to listen; HOST is not read', '127.0.0.1')
  .option('--port <number>', 'the port (default: PORT, or 3000)')
  .option('--data-dir <folder>', 'its own folder (default: "demo" inside DATA_DIR, or data/demo)')
  .action(async (options) => (await import('../demo')).runDemo(options))

program
  .command('init')
  .description('add an empty network and its first administrator')
  .requiredOption('--network <name>', "the network's name")
  .requiredOption('--admin <email>', "the administrator's e-mail address")
  .option('--name <name>', "the administrator's name")
  .option('--language <tag>', "such as pt-BR (default: that of the administrator's device)")
  .option(
    '--time-zone <zone>',
    "such as Europe/Lisbon (default: that of the administrator's device)",
  )
  .action(async (options) => (await import('./init')).init(options))

program
  .command('serve')
  .description('serve the API and the web app')
  .addHelpText('after', SETTINGS_HELP)
  .action(() => withSmallHeap(async () => (await import('./serve')).serve()))

program
  .command('code')
  .description('print a one-time sign-in code, for a school with no mail server')
  .argument('<email>', "an active user's address")
  .addHelpText('after', SETTINGS_HELP)
  .action(async (email) => (await import('./code')).printCode(email))

program
  .command('backup')
  .description('copy the database and media, as they are at one moment; the server may be running')
  .argument('<folder>', 'a new or empty folder')
  .addHelpText('after', SETTINGS_HELP)
  .action(async (folder) => (await import('./backup')).backup(folder))

program
  .command('restore')
  .description('load a backup into an empty database, SQLite or PostgreSQL, and its media store')
  .argument('[folder]', 'a folder that "backup" made, or a dated one in BACKUP_DIR')
  .option('--check', 'only check that the backup is whole')
  .option('--rehearsal', 'make a copy to try out, which leaves the real backups alone')
  .option('--status', 'only say what has come back from devices since the last restore')
  .addHelpText('after', SETTINGS_HELP)
  .action(async (folder, options) => (await import('./backup')).restore(folder, options))

program
  .command('backup-key')
  .description('print a new key for BACKUP_KEY')
  .action(async () => (await import('./backup')).printBackupKey())

program
  .command('doctor')
  .description('check HTTPS, mail, ffmpeg, the disk, the clock and backups, and say what to do')
  .addHelpText('after', SETTINGS_HELP)
  .action(async () => (await import('./doctor')).doctor())

try {
  await program.parseAsync()
} catch (error) {
  // Not imported above: its libraries would grow the heap before `withSmallHeap` could hold it.
  const { SetupError } = await import('../../platform/settings')
  const { explainFullDisk } = await import('../../platform/http/outages')
  const cause = error instanceof SetupError ? error.message : explainFullDisk(Object(error))
  if (!cause) throw error
  console.error(cause)
  process.exitCode = 1
}
