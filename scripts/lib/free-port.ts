import { randomInt } from 'node:crypto'
import { once } from 'node:events'
import { createServer } from 'node:net'

/** Their owners may not be listening yet. */
const given = new Set<number>()

/** Below the range lent to outgoing connections, one of which could take it during a restart. */
export async function freePort(): Promise<number> {
  const port = randomInt(20_000, 32_000)
  if (given.has(port)) return freePort()
  given.add(port)
  const probe = createServer().listen(port, '127.0.0.1')
  try {
    await once(probe, 'listening')
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'EADDRINUSE') return freePort()
    throw error
  }
  await once(probe.close(), 'close')
  return port
}
