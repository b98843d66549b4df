const listeners = new Set<(state: object) => void>()
const CONNECTED = {
  type: 'wifi',
  isConnected: true,
  isInternetReachable: true,
  details: { isConnectionExpensive: false },
}
let state: object = CONNECTED

/** Changes what the phone says of its network. With no argument: on Wi-Fi, and the server answers. */
export function setNetInfo(changes: object = {}) {
  state = { ...CONNECTED, ...changes }
  listeners.forEach((listener) => listener(state))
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
