import { execFileSync } from 'node:child_process'
import { cpSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { gzipSync } from 'node:zlib'
import { MINUTE_MS } from '@hybrid-school/core'
import { buildAll } from '../../scripts/lib/build'
import { restoreBackup } from '../../server/src/app/backup/restore'
import { takeBackup } from '../../server/src/app/backup/take'
import { sqliteFile } from '../../server/src/platform/db/open'
import { packagePath } from '../../server/src/platform/paths'
import { readSettings } from '../../server/src/platform/settings'
import { createHarness } from '../../server/src/testing/harness'
import { startPostgresCluster } from '../../server/src/testing/postgresCluster'
import { recordBrowser } from './browser'
import { readFigures, readReplies } from './replies'
import { playSchool } from './school'

const { version } = JSON.parse(readFileSync(packagePath('package.json'), 'utf8'))
const folder = mkdtempSync(join(tmpdir(), 'hybrid-school-stored-'))
const dataDir = join(folder, 'server')

const save = (name: string, content: string | Buffer) =>
  writeFileSync(join(folder, `${name}.gz`), gzipSync(content, { level: 9 }))
const saveCast = (cast: object) =>
  writeFileSync(join(folder, 'cast.json'), `${JSON.stringify(cast, null, 1)}\n`)

function compress(path: string, name: string) {
  save(name, readFileSync(path))
  rmSync(path)
}

async function dumpOnPostgres() {
  const cluster = await startPostgresCluster()
  try {
    const settings = readSettings({ DATA_DIR: dataDir, DATABASE_URL: cluster.url })
    await restoreBackup(settings, join(folder, 'backup'))
    const dump = execFileSync('pg_dump', ['--inserts', '--no-owner', cluster.url]).toString()
    // Lines for psql, and settings that only some versions of PostgreSQL know.
    return dump.replace(/^(\\|SET \w+_timeout).*\n/gm, '')
  } finally {
    cluster.remove()
  }
}

await buildAll()
const past = await createHarness({ settings: { dataDir }, startAt: Date.now() - 190 * MINUTE_MS })
const school = await playSchool(past).finally(past.close)
saveCast(school)

execFileSync('npx', ['jest', '--config', '../stored/record/jest.config.cjs'], {
  cwd: packagePath('app'),
  env: { ...process.env, RECORD_IN: folder },
  stdio: 'inherit',
})
compress(join(folder, 'phone.json'), 'phone.json')
save('browser.json', JSON.stringify(await recordBrowser(dataDir, school.people.browser!)))

const cast = { storedAt: Date.now(), ...school }
saveCast(cast)
const present = await createHarness({ settings: { dataDir }, startAt: cast.storedAt })
save('figures.json', JSON.stringify(await readFigures(present.app, cast)))
save('replies.json', JSON.stringify(await readReplies(present.app, cast).finally(present.close)))

await takeBackup(readSettings({ DATA_DIR: dataDir }), join(folder, 'backup'))
save('database.postgres.sql', await dumpOnPostgres())
compress(sqliteFile(dataDir), 'database.sqlite')

// Fails if this release is there already: what a release stored is never made again.
mkdirSync(packagePath(`stored/${version}`))
cpSync(folder, packagePath(`stored/${version}`), { recursive: true })
rmSync(folder, { recursive: true })
