import { createHash } from 'node:crypto'
import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { dirname, join } from 'node:path'
import { globSync } from 'tinyglobby'

export interface BuildTarget {
  /** Globs of everything that the output depends on. */
  sources: string[]
  /** A file that the build makes; without it, the build runs again. */
  output: string
  /** Where the fingerprint of the last finished build is kept. */
  stamp: string
  build: () => Promise<unknown>
}

const NEVER_BUILT = ['**/node_modules/**', '**/*.test.{ts,tsx}', '**/testing/**']

/** By content, since a checkout or a rebase changes dates without changing files. */
function fingerprint(root: string, sources: string[]) {
  const hash = createHash('sha256')
  for (const file of globSync(sources, { cwd: root, ignore: NEVER_BUILT }).sort()) {
    hash.update(`${file}\0`).update(readFileSync(join(root, file)))
  }
  return hash.digest('hex')
}

export async function buildIfChanged(root: string, target: BuildTarget) {
  const stamp = join(root, target.stamp)
  const current = fingerprint(root, target.sources)
  const built = existsSync(stamp) && existsSync(join(root, target.output))
  if (built && readFileSync(stamp, 'utf8') === current) return
  // A build that is interrupted must not pass for the one before it.
  rmSync(stamp, { force: true })
  await target.build()
  mkdirSync(dirname(stamp), { recursive: true })
  writeFileSync(stamp, current)
}
