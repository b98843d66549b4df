// Hermes has no Intl.PluralRules, without which no message with a count can be worded.
import '@formatjs/intl-pluralrules/polyfill-force.js'
import '@formatjs/intl-pluralrules/locale-data/en.js'
import type { DeviceLanguages } from './locale.types'

export const deviceLanguages: DeviceLanguages = () => [
  Intl.DateTimeFormat().resolvedOptions().locale,
]
