import { cpSync, existsSync, readFileSync, renameSync, rmSync } from 'node:fs'
import { join } from 'node:path'
import { SERVER_STAMP } from '../../scripts/lib/build'
import type { ServerProcess } from '../../scripts/lib/server-process'
import { ROOT, run } from '../../scripts/lib/shell.js'

/**
 * Spares a demo the seeding of its first start, which costs more than most tests do. The sample
 * network depends on the server's code and on the date, so it is seeded once for each of those.
 */
export async function giveSampleNetwork({ dataDir }: ServerProcess) {
  const build = readFileSync(join(ROOT, SERVER_STAMP), 'utf8')
  const seeded = join(ROOT, '.cache/demo', `${new Date().toDateString()} ${build}`)
  if (!existsSync(seeded)) {
    // Another worker may be seeding too. The first to finish is kept.
    const own = `${seeded} ${process.pid}`
    await run([process.execPath, '--import', 'tsx', 'e2e/support/seed-demo.ts', own])
    try {
      renameSync(own, seeded)
    } catch (error) {
      if (!existsSync(seeded)) throw error
      rmSync(own, { recursive: true })
    }
  }
  cpSync(seeded, join(dataDir, 'demo'), { recursive: true })
}
