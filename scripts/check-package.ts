// Installs the package outside the checkout, as a school would, and teaches a lesson on it.
// npm run check:package [-- tarball|git]. The git URL installs the last commit.
import assert from 'node:assert/strict'
import { execFileSync } from 'node:child_process'
import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { pathToFileURL } from 'node:url'
import type { DifficultyPage, Health, Home } from '@hybrid-school/core'
import { APP } from './lib/build'
import { createSampleSchool, takeTest } from './lib/sample-school'
import { type ServerOptions, ServerProcess } from './lib/server-process'
import { main, npm, ROOT, runSlowStep, say } from './lib/shell.js'

/**
 * Where it cannot download SQLite ready-built, npm compiles it for each install, and for a git URL
 * twice. This offers the checkout's own copy to SQLite's install script, as such a download.
 */
function offerBuiltSqlite(folder: string) {
  const sqlite = join(ROOT, 'node_modules/better-sqlite3')
  const { version } = JSON.parse(readFileSync(join(sqlite, 'package.json'), 'utf8'))
  const { platform, arch, versions } = process
  const name = `better-sqlite3-v${version}-node-v${versions.modules}-${platform}-${arch}.tar.gz`
  const prebuilds = join(folder, 'prebuilds')
  mkdirSync(prebuilds)
  execFileSync('tar', ['-czf', join(prebuilds, name), 'build/Release/better_sqlite3.node'], {
    cwd: sqlite,
  })
  return { npm_config_better_sqlite3_local_prebuilds: prebuilds }
}

/** They also reach the install that npm runs in its clone of a git URL. */
const QUICK_INSTALL = {
  npm_config_audit: 'false',
  npm_config_fund: 'false',
  // Installing the checkout has just fetched what npm would ask the registry for again.
  npm_config_prefer_offline: 'true',
  // A newer SQLite than the checkout's is compiled after all. Optimising is most of that time.
  CFLAGS: '-O0',
  CXXFLAGS: '-O0',
  // npm's clone builds the web app again, from the modules that this checkout's build compiled.
  METRO_CACHE_NAME: APP,
}

/** Each gives what to hand to `npm install`. */
const SOURCES: Record<string, (folder: string) => Promise<string>> = {
  async tarball(folder) {
    await runSlowStep('Packing.', npm('pack', '--loglevel=error', '--pack-destination', folder))
    return join(
      folder,
      readdirSync(folder).find((file) => file.endsWith('.tgz'))!,
    )
  },
  async git() {
    const commit = execFileSync('git', ['rev-parse', 'HEAD'], { cwd: ROOT, encoding: 'utf8' })
    return `git+${pathToFileURL(ROOT).href}#${commit.trim()}`
  },
}

async function withServer(options: ServerOptions, use: (server: ServerProcess) => Promise<void>) {
  const server = await ServerProcess.create(options)
  try {
    await server.start()
    await use(server)
  } finally {
    await server.dispose()
  }
}

async function checkDemo({ url }: ServerProcess) {
  const health: Health = await (await fetch(`${url}/health`)).json()
  assert.equal(health.demo, true)
  const script = /<script[^>]* src="([^"]+)"/.exec(await (await fetch(url)).text())?.[1]
  assert.ok(script, 'The web app has no script.')
  assert.match((await fetch(url + script)).headers.get('content-type') ?? '', /javascript/)
}

async function checkTeachingLoop(server: ServerProcess) {
  const { teacher, student, group, publishClass, publishTest } = await createSampleSchool(server)
  assert.equal((await takeTest(student, await publishTest(), [[0]])).totalPercent, 0)

  const weak = await teacher.get<DifficultyPage>(`/analytics/group/${group.id}/difficulty`)
  const studentIds = weak.items.map(({ studentId }) => studentId)
  const { id: itemId } = await publishClass({ groupIds: [] })
  await teacher.post('/assignments/remedial', { itemType: 'class', itemId, studentIds })
  assert.equal((await student.get<Home>('/home')).recommended[0]?.itemId, itemId)

  // Reports need the worker thread and the fonts, which a bundle most easily leaves behind.
  await teacher.post('/reports', { scope: 'group', scopeId: group.id })

  // So do the catalogues.
  const refusal = await fetch(`${server.url}/home`, { headers: { 'accept-language': 'es' } })
  assert.match(await refusal.text(), /sesión/)
}

main(async () => {
  const asked = process.argv.slice(2)
  for (const name of asked.length > 0 ? asked : Object.keys(SOURCES)) {
    const source = SOURCES[name]
    if (!source) throw new Error(`Choose from: ${Object.keys(SOURCES).join(', ')}.`)
    const folder = mkdtempSync(join(tmpdir(), 'hybrid-school-package-'))
    try {
      writeFileSync(join(folder, 'package.json'), '{}')
      const install = npm('install', '--loglevel=error', '--prefix', folder, await source(folder))
      const env = { ...QUICK_INSTALL, ...offerBuiltSqlite(folder) }
      await runSlowStep(`Installing from ${name}.`, install, { cwd: folder, env })
      const cli = join(folder, 'node_modules/.bin/hybrid-school')
      await withServer({ cli, command: 'demo' }, checkDemo)
      await withServer({ cli }, checkTeachingLoop)
      say(`The package works when installed from ${name}.`)
    } finally {
      rmSync(folder, { recursive: true, force: true })
    }
  }
})
