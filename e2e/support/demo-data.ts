import { cpSync, existsSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { SERVER_STAMP } from '../../scripts/lib/build'
import type { ServerProcess } from '../../scripts/lib/server-process'
import { ROOT, run } from '../../scripts/lib/shell.js'

/** The sample network depends on the date and on the server's code. */
export function seededFolder() {
  const build = readFileSync(join(ROOT, SERVER_STAMP), 'utf8')
  return join(ROOT, '.cache/demo', `${new Date().toDateString()} ${build}`)
}

/** Spares a demo the seeding of its first start, which costs more than most tests do. */
export async function giveSampleNetwork({ dataDir }: ServerProcess) {
  const seeded = seededFolder()
  if (!existsSync(seeded)) {
    await run([process.execPath, '--import', 'tsx', 'e2e/support/seed-demo.ts'])
  }
  cpSync(seeded, join(dataDir, 'demo'), { recursive: true })
}
