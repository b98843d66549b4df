const listeners = new Set<(state: object) => void>()
const CONNECTED = {
  type: 'wifi',
  isConnected: true,
  details: { isConnectionExpensive: false },
}
let state: object = CONNECTED

/** Changes what the phone says of its network. With no argument: on Wi-Fi, and the server answers. */
export function setNetInfo(changes: object = {}) {
  state = { ...CONNECTED, ...changes }
  listeners.forEach((listener) => listener(state))
}

/** The server answers whenever the phone has a network. */
export function probeServer(_serverUrl: string, report: (answered: boolean) => void) {
  report(true)
  return () => undefined
}

export const netInfoStandIn = {
  configure: jest.fn(),
  fetch: async () => state,
  refresh: async () => state,
  addEventListener(listener: (state: object) => void) {
    listeners.add(listener)
    listener(state)
    return () => void listeners.delete(listener)
  },
}
