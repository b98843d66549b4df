import type { Browser } from './browser.types'

export const browser: Browser = {
  storeApp: async () => undefined,
  whenAppStored: async () => true,
  takeUpdate: async () => undefined,
  onConnectionChange: () => () => undefined,
  declareLanguage: () => undefined,
  resetAddress: () => undefined,
  takeCardCode: () => undefined,
  onCardLink: () => () => undefined,
}
