import type { Browser } from './browser.types'

export const browser: Browser = {
  installOfflineShell: async () => undefined,
  resetAddress: () => undefined,
  onOtherTabWrite: () => () => undefined,
}
