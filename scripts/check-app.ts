// What can be checked of the phone builds without Apple's or Google's SDK.
import { cpSync, mkdirSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { basename, join } from 'node:path'
import { APP, EXPO, EXPO_ENV } from './lib/build'
import { main, ROOT, runSlowStep } from './lib/shell.js'

const GENERATED = new Set(['node_modules', 'android', 'ios', 'dist', '.expo'])

const expo = (description: string, cwd: string, args: string[]) =>
  runSlowStep(description, [process.execPath, EXPO, ...args], {
    cwd,
    env: { ...EXPO_ENV, CI: '1' },
  })

/** `expo prebuild` writes native projects and edits package.json, so it is given a copy. */
function copyApp(scratch: string) {
  const copy = join(scratch, 'app')
  mkdirSync(copy)
  cpSync(APP, copy, { recursive: true, filter: (path) => !GENERATED.has(basename(path)) })
  symlinkSync(join(ROOT, 'node_modules'), join(scratch, 'node_modules'), 'junction')
  return copy
}

main(async () => {
  const scratch = mkdtempSync(join(tmpdir(), 'hybrid-school-app-'))
  try {
    await expo('Checking versions against the Expo SDK.', APP, ['install', '--check'])
    await expo('Running the config plugins.', copyApp(scratch), ['prebuild', '--no-install'])
    await expo('Bundling for iOS and Android.', APP, [
      'export',
      ...['--platform', 'ios', '--platform', 'android'],
      // Nobody runs these bundles, and each further worker would warm up Babel again.
      ...['--no-minify', '--max-workers', '1'],
      ...['--output-dir', join(scratch, 'bundles')],
      // The Hermes compiler rejects syntax that phones cannot run, but has no build for Arm Linux.
      ...(process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : []),
    ])
  } finally {
    rmSync(scratch, { recursive: true, force: true })
  }
})
