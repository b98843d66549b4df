// Exports the web app to dist/web at the repository's root, with its service worker.
import { execFileSync } from 'node:child_process'
import { mkdirSync, readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs'
import { createRequire } from 'node:module'
import { dirname, join, sep } from 'node:path'
import process from 'node:process'
import { fileURLToPath, URL } from 'node:url'
import { brotliCompressSync, constants, gzipSync } from 'node:zlib'
import { generateSW } from 'workbox-build'

const app = fileURLToPath(new URL('..', import.meta.url))
const staging = join(app, 'dist')
const target = join(app, '../dist/web')
const expo = createRequire(import.meta.url).resolve('expo/bin/cli')

/** Babel makes much that is short-lived, and with room for it spends less time collecting. */
const roomForGarbage = '--max-semi-space-size=64'

execFileSync(
  process.execPath,
  [roomForGarbage, expo, 'export', '-p', 'web', '--output-dir', staging, ...process.argv.slice(2)],
  {
    cwd: app,
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  },
)

const read = (name) => readFileSync(join(staging, name), 'utf8')

function rewrite(name, pattern, replacement) {
  const text = read(name)
  if (!pattern.test(text)) throw new Error(`${name} no longer has ${pattern}.`)
  writeFileSync(join(staging, name), text.replace(pattern, replacement))
}

// Started from the script's top level, any stack trace makes V8 parse the whole script again.
const [, mainScript] = /src="(\S+\/index-\w+\.js)"/.exec(read('index.html'))
rewrite(mainScript, /(\n__r\(\d+\);)+/, '\nqueueMicrotask(() => {$&\n});')

// The first screen waits for its fonts, so they are fetched while the script runs.
const preloads = readdirSync(staging, { recursive: true })
  .filter((name) => name.endsWith('.ttf'))
  .map((name) => `<link rel="preload" href="/${name.replaceAll(sep, '/')}" as="font" crossorigin>`)
rewrite('index.html', /<\/head>/, `${preloads.join('')}$&`)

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
  clientsClaim: true,
  cleanupOutdatedCaches: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
})
// Workbox only warns of a file that it leaves out, and the app would then fail offline.
if (warnings.length > 0) throw new Error(warnings.join('\n'))

// Our own parts are joined to the worker, as a browser asks again for each import at every start.
for (const part of readdirSync(staging).filter((name) => /^sw-.*\.js$/.test(name))) {
  writeFileSync(join(staging, 'sw.js'), `${read('sw.js')}\n{\n${read(part)}}\n`)
  rmSync(join(staging, part))
}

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
