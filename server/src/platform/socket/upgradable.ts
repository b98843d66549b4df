import { IncomingMessage } from 'node:http'
import { SOCKET_PATH } from '@hybrid-school/core'

const asked = Symbol('asked to upgrade')

/**
 * Once a server has a WebSocket, Node takes every request with an Upgrade header away from HTTP and
 * loses its body. Java's client and `curl --http2` send that header, so only ours counts as one.
 */
export class UpgradableRequest extends IncomingMessage {
  declare [asked]?: boolean

  get upgrade() {
    return this[asked] === true && this.method === 'GET' && this.url?.split('?')[0] === SOCKET_PATH
  }

  set upgrade(value: boolean) {
    this[asked] = value
  }
}
