import { mkdirSync, mkdtempSync, rmSync, utimesSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { dirname, join } from 'node:path'
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest'
import { CHROMIUM_LAUNCH } from './chromium'
import { buildIfChanged } from './fingerprint'
import { packagesAreCurrent } from './packages.js'
import { FFMPEG, requirePrograms } from './programs'

let root
beforeEach(() => void (root = mkdtempSync(join(tmpdir(), 'hybrid-school-set-up-'))))
afterEach(() => rmSync(root, { recursive: true }))

function write(file, content) {
  mkdirSync(dirname(join(root, file)), { recursive: true })
  writeFileSync(join(root, file), content)
}

describe('building', () => {
  const target = () => ({
    sources: ['src/**'],
    output: 'out/main.js',
    stamp: 'cache/stamp',
    build: vi.fn(async () => write('out/main.js', 'built')),
  })

  test.each([
    ['an edit', 2, () => write('src/a.ts', 'two')],
    ['a new file', 2, () => write('src/b.ts', '')],
    ['a deleted source', 2, () => rmSync(join(root, 'src/a.ts'))],
    ['deleted output', 2, () => rmSync(join(root, 'out'), { recursive: true })],
    ['a new date on the same content', 1, () => utimesSync(join(root, 'src/a.ts'), 1, 1)],
    ['an edited test', 1, () => write('src/a.test.ts', 'test')],
  ])('after %s there have been %i builds', async (_change, builds, change) => {
    const server = target()
    write('src/a.ts', 'one')
    await buildIfChanged(root, server)
    change()
    await buildIfChanged(root, server)
    expect(server.build).toHaveBeenCalledTimes(builds)
  })

  test('a failed build is not trusted, even once the edit is undone', async () => {
    const server = target()
    write('src/a.ts', 'one')
    await buildIfChanged(root, server)
    write('src/a.ts', 'two')
    server.build.mockRejectedValueOnce(new Error('interrupted'))
    await expect(buildIfChanged(root, server)).rejects.toThrow('interrupted')
    write('src/a.ts', 'one')
    await buildIfChanged(root, server)
    expect(server.build).toHaveBeenCalledTimes(3)
  })
})

describe('installed packages', () => {
  const wanted = {
    '': { version: '0.1.0' },
    'node_modules/a': { version: '1.0.0' },
    'node_modules/mac-only': { version: '1.0.0', optional: true },
  }

  test.each([
    [
      'are current without those for other systems',
      { 'node_modules/a': { version: '1.0.0' } },
      true,
    ],
    ['are stale at another version', { 'node_modules/a': { version: '0.9.0' } }, false],
    ['are stale when one is missing', {}, false],
    ['are stale after an interrupted install', undefined, false],
  ])('%s', (_name, packages, current) => {
    write('package-lock.json', JSON.stringify({ packages: wanted }))
    if (packages) write('node_modules/.package-lock.json', JSON.stringify({ packages }))
    expect(packagesAreCurrent(root)).toBe(current)
  })
})

describe('programs', () => {
  afterEach(() => vi.unstubAllEnvs())

  test('a command stops and names one that cannot be installed', async () => {
    vi.stubEnv('PATH', root)
    await expect(requirePrograms([FFMPEG])).rejects.toThrow('Install ffmpeg')
  })

  test('a browser installed after the command began is the one launched', () => {
    vi.stubEnv('CHROMIUM_PATH', join(root, 'chromium'))
    expect(CHROMIUM_LAUNCH.executablePath).toBe(join(root, 'chromium'))
  })
})
