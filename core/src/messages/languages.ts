const PLAIN = 'abcdefghijklmnopqrstuvwxyzABCDEFGHIJKLMNOPQRSTUVWXYZ'
const ACCENTED = 'àƀçďéƒĝĥîĵķĺɱñöƥɋŕšţüṽŵẋýžÀƁÇĎÉƑĜĤÎĴĶĹṀÑÖƤǪŔŠŢÜṼŴẊÝŽ'

/**
 * The languages that the product speaks, each with how it writes English source text. `en-XA` is the
 * usual tag of a pseudo-locale: it accents every letter, so that words outside the catalogue stand out.
 */
export const WRITERS = {
  en: (text: string) => text,
  'en-XA': (text: string) =>
    text.replace(/[a-z]/gi, (letter) => ACCENTED.charAt(PLAIN.indexOf(letter))),
}

export type Locale = keyof typeof WRITERS

export const LOCALES = Object.keys(WRITERS) as Locale[]

/** The first of a reader's language tags that the product speaks, by itself or without its region. */
export function spokenLocale(tags: readonly string[]): Locale | undefined {
  const wanted = tags.flatMap((tag) => [tag, tag.split('-')[0]!]).map((tag) => tag.toLowerCase())
  const spoken = wanted.map((tag) => LOCALES.find((locale) => locale.toLowerCase() === tag))
  return spoken.find((locale) => locale !== undefined)
}

export const chooseLocale = (tags: readonly string[]): Locale => spokenLocale(tags) ?? 'en'
