/** The languages that people can choose, each under its own name for itself. */
// eslint-disable-next-line lingui/no-unlocalized-strings -- never translated
export const LANGUAGE_NAMES = { en: 'English', es: 'Español', 'pt-BR': 'Português' }

export type ChosenLocale = keyof typeof LANGUAGE_NAMES

/** Each has a catalogue in `core/locales`. English is the source text, and needs none. */
export type TranslatedLocale = Exclude<ChosenLocale, 'en'>

/** `en-XA` is the usual tag of a pseudo-locale, in which words outside the catalogue stand out. */
export type Locale = ChosenLocale | 'en-XA'

export const CHOSEN_LOCALES = Object.keys(LANGUAGE_NAMES) as ChosenLocale[]

export const isTranslated = (locale: Locale): locale is TranslatedLocale => !locale.startsWith('en')

export const LOCALES: Locale[] = [...CHOSEN_LOCALES, 'en-XA']

const PLAIN = 'abcdefghijklmnopqrstuvwxyzABCDEFGHIJKLMNOPQRSTUVWXYZ'
const ACCENTED = 'àƀçďéƒĝĥîĵķĺɱñöƥɋŕšţüṽŵẋýžÀƁÇĎÉƑĜĤÎĴĶĹṀÑÖƤǪŔŠŢÜṼŴẊÝŽ'

/** How the pseudo-locale writes English. */
export const accented = (text: string) =>
  text.replace(/[a-z]/gi, (letter) => ACCENTED.charAt(PLAIN.indexOf(letter)))

const withoutRegion = (tag: string) => tag.split('-')[0]

const localeOfTag = (tag: string) =>
  LOCALES.find((locale) => locale.toLowerCase() === tag) ??
  LOCALES.find((locale) => withoutRegion(locale) === withoutRegion(tag))

/** The first of a reader's language tags that the product speaks, in that region or another. */
export const spokenLocale = (tags: readonly string[]): Locale | undefined =>
  tags.map((tag) => localeOfTag(tag.toLowerCase())).find((locale) => locale !== undefined)

export const chooseLocale = (tags: readonly string[]): Locale => spokenLocale(tags) ?? 'en'
