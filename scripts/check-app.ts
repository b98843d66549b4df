// What can be checked of the phone builds without Apple's or Google's SDK.
import assert from 'node:assert/strict'
import { cpSync, mkdirSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { basename, dirname, join } from 'node:path'
import { globSync } from 'tinyglobby'
import { APP, EXPO, EXPO_ENV } from './lib/build'
import { main, ROOT, runSlowStep } from './lib/shell.js'

const GENERATED = new Set(['node_modules', 'android', 'ios', 'dist', '.expo'])

/** React Native's builds of the Hermes compiler. There is none for Arm Linux. */
const HERMES_BUILDS: Partial<Record<string, string>> = {
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
  linux: process.arch === 'x64' ? 'linux64-bin/hermesc' : undefined,
}

/** Babel makes much short-lived garbage, and with room for it spends less time collecting. */
const NODE = [process.execPath, '--max-semi-space-size=64']

const expo = (description: string, cwd: string, args: string[]) =>
  runSlowStep(description, [...NODE, EXPO, ...args], {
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

/** It rejects syntax that phones cannot run. Expo would have it optimise, at five times the cost. */
async function compileWithHermes(folder: string) {
  const bundles = globSync('_expo/static/js/{ios,android}/*.js', { cwd: folder, absolute: true })
  assert.equal(bundles.length, 2, 'There should be one bundle for each phone.')
  const build = HERMES_BUILDS[process.platform]
  if (!build) return
  const hermes = join(ROOT, 'node_modules/hermes-compiler/hermesc', build)
  for (const bundle of bundles) {
    const command = [hermes, '-O0', '-w', '-emit-binary', '-out', `${bundle}.hbc`, bundle]
    await runSlowStep(`Compiling ${basename(dirname(bundle))}'s bundle with Hermes.`, command)
  }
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
      ...['--no-minify', '--no-bytecode', '--max-workers', '1'],
      ...['--output-dir', join(scratch, 'bundles')],
    ])
    await compileWithHermes(join(scratch, 'bundles'))
  } finally {
    rmSync(scratch, { recursive: true, force: true })
  }
})
