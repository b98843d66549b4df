import { once } from 'node:events'
import { get } from 'node:http'
import { expect, onTestFinished, test, vi } from 'vitest'
import { startClassroom } from '../../testing/classroom'
import { AS_PDF, noise, upload } from '../../testing/media'
import { addressOf } from '../../testing/socket'

/** A thousand readers then hold about a quarter of the 512 MB that a process is allowed. */
const MOST_BYTES_HELD = 132 * 1024

test('a reader that has stopped reading holds little of its file in memory', async () => {
  const { app, services, teacher } = await startClassroom()
  const path = await upload(app, teacher, noise(16 * 1024 * 1024), AS_PDF)
  const read = vi.spyOn(services.storage, 'read')
  const accepted = once(app.server, 'connection')
  const request = get((await addressOf(app)) + path, { headers: teacher.headers })
  onTestFinished(() => void request.destroy())
  await once(request, 'response')
  const [socket] = await accepted
  const file = await read.mock.results[0].value

  const isBackedUp = () => socket.writableLength > 0 && file.readableLength > 0
  await vi.waitUntil(isBackedUp, { timeout: 20_000 })
  expect(socket.writableLength + file.readableLength).toBeLessThanOrEqual(MOST_BYTES_HELD)
})
