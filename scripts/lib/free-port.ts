import { randomInt } from 'node:crypto'
import getPort from 'get-port'

/** Below the range lent to outgoing connections, one of which could take it during a restart. */
export const freePort = () =>
  getPort({ host: '127.0.0.1', port: Array.from({ length: 50 }, () => randomInt(20_000, 32_000)) })
