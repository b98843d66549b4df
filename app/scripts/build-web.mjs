// Exports the web app to dist/web at the repository's root, with its service worker.
import { execFileSync } from 'node:child_process'
import { mkdirSync, readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs'
import { createRequire } from 'node:module'
import { dirname, join } from 'node:path'
import process from 'node:process'
import { fileURLToPath, URL } from 'node:url'
import { brotliCompressSync, constants, gzipSync } from 'node:zlib'
import { generateSW } from 'workbox-build'

const app = fileURLToPath(new URL('..', import.meta.url))
const staging = join(app, 'dist')
const target = join(app, '../dist/web')
const expo = createRequire(import.meta.url).resolve('expo/bin/cli')

execFileSync(
  process.execPath,
  [expo, 'export', '-p', 'web', '--output-dir', staging, ...process.argv.slice(2)],
  {
    cwd: app,
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  },
)

const { warnings } = await generateSW({
  swDest: join(staging, 'sw.js'),
  globDirectory: staging,
  // Every chunk, so that a tab opened before an upgrade can still load the rest of its own release.
  globPatterns: ['**/*'],
  // This replaces the default, which would leave out the fonts: they sit under assets/…/node_modules.
  globIgnores: ['metadata.json', 'sw-*.js', '**/*.map'],
  maximumFileSizeToCacheInBytes: 10 * 1024 * 1024,
  dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
  navigateFallback: '/index.html',
  // Anything else, the whole API included, goes to the network untouched.
  navigateFallbackAllowlist: [/^\/(app(\/.*)?)?(\?.*)?$/],
  importScripts: ['/sw-update.js', '/sw-notices.js'],
  clientsClaim: true,
  cleanupOutdatedCaches: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
})
// Workbox only warns of a file that it leaves out, and the app would then fail offline.
if (warnings.length > 0) throw new Error(warnings.join('\n'))

// The server sends these as they are, so that a school opening the app at once costs it no CPU.
for (const name of readdirSync(staging, { recursive: true })) {
  if (!/\.(m?js|html|css|ttf|json|wasm)$/.test(name)) continue
  const file = join(staging, name)
  const bytes = readFileSync(file)
  writeFileSync(`${file}.gz`, gzipSync(bytes, { level: 9 }))
  writeFileSync(
    `${file}.br`,
    brotliCompressSync(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }),
  )
}

rmSync(target, { recursive: true, force: true })
mkdirSync(dirname(target), { recursive: true })
renameSync(staging, target)
