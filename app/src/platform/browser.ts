import type { Browser } from './browser.types'

export const browser: Browser = {
  storeApp: async () => undefined,
  whenAppStored: async () => true,
  takeUpdate: async () => undefined,
  onConnectionChange: () => () => undefined,
  askBeforeUnload: () => () => undefined,
  declareLanguage: () => undefined,
  resetAddress: () => undefined,
}
