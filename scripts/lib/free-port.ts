import { randomInt } from 'node:crypto'
import { createSocket } from 'node:dgram'
import { once } from 'node:events'
import getPort from 'get-port'

const HOST = '127.0.0.1'

/** Below the range lent to outgoing connections, one of which could take it during a restart. */
const candidates = () => Array.from({ length: 50 }, () => randomInt(20_000, 32_000))

/**
 * A port looks free to other test runners for as long as its server is starting or stopped. So its
 * UDP namesake, which is in no server's way, is held as a claim until this process ends.
 */
function claim(port: number) {
  const socket = createSocket('udp4').unref().bind(port, HOST)
  return once(socket, 'listening').then(
    () => true,
    () => void socket.close(),
  )
}

export async function freePort() {
  for (;;) {
    const port = await getPort({ host: HOST, port: candidates() })
    if (await claim(port)) return port
  }
}
