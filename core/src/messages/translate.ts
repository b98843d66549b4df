import { setupI18n, type I18n } from '@lingui/core'
import type { CompiledMessage } from '@lingui/message-utils/compileMessage'
import { remembering } from '../common/remembering'
import { asText, compile } from './compile'
import {
  accented,
  isTranslated,
  LANGUAGE_NAMES,
  type Locale,
  type TranslatedLocale,
} from './languages'

export type PhraseValues = Record<string, string | number | Phrase>

/** Words not yet put into a reader's language. It is plain data, so it can cross a thread. */
export interface Phrase {
  /** An ICU message in English, which is also its key in the catalogue. */
  text: string
  values?: PhraseValues
}

/** Only text written out in the source can be found for the catalogue. */
type Literal<Text extends string> = string extends Text ? never : Text

/** For words that are chosen before their reader is known: in a constant, or a server's refusal. */
export const phrase = <Text extends string>(text: Literal<Text>, values?: PhraseValues): Phrase =>
  values ? { text, values } : { text }

const VERBATIM = '{text}'

/** Text that is no message of ours, such as a name that a user typed, where a phrase is wanted. */
export const verbatim = (text: string): Phrase => ({ text: VERBATIM, values: { text } })

/** Translations by their English. A message that has none is shown in English. */
export type Catalogue = Record<string, string>

let catalogueOf = (_locale: TranslatedLocale): Catalogue => ({})

/** Call once in each thread. `read` is called once for a language, when it is first needed. */
export function readCataloguesWith(read: typeof catalogueOf) {
  catalogueOf = read
}

function translatorFor(locale: Locale) {
  const compiled = new Map<string, CompiledMessage>()
  const messages = { [locale]: isTranslated(locale) ? catalogueOf(locale) : {} }
  return setupI18n({ locale, messages }).setMessagesCompiler((text) => {
    if (!compiled.has(text)) compiled.set(text, compile(text, libraryWords))
    return compiled.get(text)!
  })
}

const translators: Partial<Record<Locale, I18n>> = {}
let current: Locale = 'en'

export const currentLocale = () => current

/** What the language in use calls itself. */
export const currentLanguageName = () =>
  libraryWords(LANGUAGE_NAMES[isTranslated(current) ? current : 'en'])

/** For the app, which has one reader. */
export function setLocale(locale: Locale) {
  current = locale
}

/** For the server, which has many. It holds only until `write` returns, so that must not await. */
export function inLocale<Result>(locale: Locale, write: () => Result): Result {
  const outer = current
  current = locale
  try {
    return write()
  } finally {
    current = outer
  }
}

/** Lingui decodes escapes such as `\x41` after filling in the values, which would change users' text. */
const keptAsTyped = (text: string) => text.replaceAll('\\', '\\x5c')

export const decimalMarkOf = remembering((language) =>
  new Intl.NumberFormat(language).format(0.5).includes(',') ? ',' : '.',
)

/** A number with the reader's decimal mark, and to `places` if they are given. */
export function formatNumber(value: number, places?: number) {
  const digits = places === undefined ? String(value) : value.toFixed(places)
  return digits.replace('.', () => decimalMarkOf(current))
}

function written(value: PhraseValues[string]) {
  if (typeof value === 'number') return formatNumber(value)
  return keptAsTyped(typeof value === 'string' ? value : t(value))
}

/** Puts a message into the reader's language. */
export function t(message: Phrase): string
export function t<Text extends string>(text: Literal<Text>, values?: PhraseValues): string
export function t(message: string | Phrase, given?: PhraseValues) {
  const { text, values = {} } =
    typeof message === 'string' ? { text: message, values: given } : message
  const filling = { ...values }
  for (const [name, value] of Object.entries(values)) filling[asText(name)] = written(value)
  return (translators[current] ??= translatorFor(current))._(text, filling)
}

/** For the server, whose reader is never the current one. */
export const wordIn = (locale: Locale, words: Phrase) => inLocale(locale, () => t(words))

/** The values that a phrase is filled in with, for a program that would otherwise parse it. */
export function paramsOf({ text, values }: Phrase) {
  if (!values || text === VERBATIM) return undefined
  const plain = (value: PhraseValues[string]) => (typeof value === 'object' ? t(value) : value)
  return Object.fromEntries(Object.entries(values).map(([name, value]) => [name, plain(value)]))
}

/** For words that a library supplies, such as the names of days, which the pseudo-locale accents too. */
export const libraryWords = (text: string) => (current === 'en-XA' ? accented(text) : text)
