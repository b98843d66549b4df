// Hermes has no Intl.PluralRules, without which no message with a count can be worded.
// This polyfill needs only Intl.NumberFormat. FormatJS's needs Intl.Locale, which Hermes lacks too.
import 'intl-pluralrules'
import { getLocales } from 'expo-localization'
import type { DeviceLanguages } from './locale.types'

export const deviceLanguages: DeviceLanguages = () =>
  getLocales().map(({ languageTag }) => languageTag)
