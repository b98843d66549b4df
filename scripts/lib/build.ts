import { readFileSync, rmSync } from 'node:fs'
import { createRequire } from 'node:module'
import { basename, join } from 'node:path'
import { globSync } from 'tinyglobby'
import { buildIfChanged } from './fingerprint'
import { npm, ROOT, runSlowStep, say } from './shell.js'

/** The built `hybrid-school` command. */
export const CLI = join(ROOT, 'dist/server/main.js')
export const CLI_SOURCE = 'server/src/app/cli/main.ts'
/** Holds a fingerprint of the sources that it was built from. */
export const SERVER_STAMP = '.cache/built/server'

export const APP = join(ROOT, 'app')
export const EXPO = createRequire(join(APP, 'package.json')).resolve('expo/bin/cli')

/** Keeps Expo's commands from calling its hosted services. */
export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' }

const COMMON_SOURCES = ['core/src/**', 'package.json', 'package-lock.json']

async function bundleServer() {
  say('Building the server.')
  const esbuild = await import('esbuild')
  const { dependencies } = JSON.parse(readFileSync(join(ROOT, 'package.json'), 'utf8'))
  const entries = [CLI_SOURCE, ...globSync('server/src/**/*.worker.ts', { cwd: ROOT })]
  rmSync(join(ROOT, 'dist/server'), { recursive: true, force: true })
  await esbuild.build({
    absWorkingDir: ROOT,
    // One flat folder, so that any module finds a worker beside itself, as it does in the source.
    entryPoints: entries.map((entry) => ({ in: entry, out: basename(entry, '.ts') })),
    outdir: 'dist/server',
    bundle: true,
    // Without chunks, a lazy import's own packages would all be loaded at start-up.
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    external: Object.keys(dependencies),
    logLevel: 'warning',
  })
}

export const buildServer = () =>
  buildIfChanged(ROOT, {
    sources: [...COMMON_SOURCES, 'server/src/**', 'scripts/lib/build.ts'],
    output: 'dist/server/main.js',
    stamp: SERVER_STAMP,
    build: bundleServer,
  })

export const buildWebApp = () =>
  buildIfChanged(ROOT, {
    sources: [...COMMON_SOURCES, 'core/locales/*', 'app/**', '!app/{android,ios,dist}/**'],
    output: 'dist/web/index.html',
    stamp: '.cache/built/web',
    build: () =>
      runSlowStep(
        'Building the web app. The first time, this takes a minute or two.',
        npm('run', '--silent', 'build:web', '--workspace', 'app'),
        // Its standard output is a list of every file; errors still show.
        { env: EXPO_ENV, stdio: ['ignore', 'ignore', 2] },
      ),
  })

export async function buildAll() {
  await buildServer()
  await buildWebApp()
}
