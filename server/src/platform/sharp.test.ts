import { readdirSync, readFileSync } from 'node:fs'
import { expect, test } from 'vitest'
import { loadSharp, PICTURE_THREADS } from './sharp'

function nameOfThread(id) {
  try {
    return readFileSync(`/proc/self/task/${id}/comm`, 'utf8')
  } catch {
    return 'ended'
  }
}

test.runIf(process.platform === 'linux')('pictures share a fixed set of threads', async () => {
  const sharp = await loadSharp()
  const create = { width: 600, height: 400, channels: 3, background: 'red' } as const
  const turned = () => sharp({ create }).rotate(90).resize(200).png().toBuffer()
  const pictures = await Promise.all(Array.from({ length: 2 * PICTURE_THREADS }, turned))
  expect(await sharp(pictures.at(-1)).metadata()).toMatchObject({ width: 200, height: 300 })

  // At least: a thread that a codec starts inherits the name.
  const threads = readdirSync('/proc/self/task').map(nameOfThread)
  expect(threads.filter((name) => name.includes('vips')).length).toBeGreaterThanOrEqual(
    PICTURE_THREADS,
  )
})
