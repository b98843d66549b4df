import { remembering } from './remembering'

// The server stores folded text, so a change here needs a migration that folds it again.

const ASCII = /^[ -~]*$/
const INVISIBLE = /[\p{Cf}\p{Variation_Selector}\u115f\u1160\u3164\uffa0]/gu

/** Accents, and the vowel marks that Hebrew, Arabic and Syriac may leave out. Other marks spell a word. */
const OPTIONAL_MARK =
  /(?=\p{M})[\u0300-\u074f\u0870-\u08ff\u1aa0-\u1aff\u1d00-\u1dff\ufb00-\ufe2f]|\u0640/gu

/** The forms that Unicode does not take apart, by what they fold to. */
const OTHER_FORMS = {
  "'": '`‘’‛′ʹʻʼʽʾʿ׳ꞌ',
  '"': '“”„״',
  '-': '−‐‒–—―˗־➖',
  '/': '⁄∕',
  '%': '٪',
  ae: 'æ',
  b: 'ɓ',
  d: 'đðɗ',
  h: 'ħ',
  k: 'ƙ',
  l: 'ł',
  o: 'ø',
  oe: 'œ',
  t: 'ŧ',
  th: 'þ',
  y: 'ƴ',
  σ: 'ς',
  ا: 'ٱ',
  ك: 'ک',
  ي: 'یى',
}
const PLAIN_FORM = new Map(
  Object.entries(OTHER_FORMS).flatMap(([plain, forms]) => [...forms].map((form) => [form, plain])),
)
const OTHER_FORM = new RegExp(`[${[...PLAIN_FORM.keys()].join('')}]`, 'g')

const DIGIT = /\p{Nd}/u

/** Unicode lists each script's digits in order from zero, so a digit's value is its place. */
function asciiDigit(digit: string) {
  const code = digit.codePointAt(0)!
  let place = 0
  while (DIGIT.test(String.fromCodePoint(code - place - 1))) place++
  return String(place % 10)
}

/** Keeps 3², 3₂ and 1½ from becoming 32 and 11/2. */
function withNumbersApart(text: string) {
  if (!/[⁰¹²³⁴-⁹₀-₉¼-¾⅐-⅞]/.test(text)) return text
  return text
    .replace(/(\p{Nd})(?=⁻?[⁰¹²³⁴-⁹])/gu, '$1^')
    .replace(/(\p{Nd})(?=[₀-₉])/gu, '$1_')
    .replace(/(\p{Nd})(?=[¼-¾⅐-⅞])/gu, '$1 ')
}

/** `fold` for a piece of a longer text: its spaces stay, and its letters are left decomposed. */
export function foldCharacters(text: string): string {
  if (ASCII.test(text)) return text.toLowerCase().replace(/`/g, "'")
  // These accents are typed for an apostrophe, and are about to become a space.
  const typed = withNumbersApart(text.replace(INVISIBLE, '')).replace(/[\u00b4\u1ffd]/g, "'")
  // By way of capitals, ß meets ss and ı meets i.
  const small = typed.normalize('NFKD').toLowerCase().toUpperCase().toLowerCase()
  return small
    .replace(OPTIONAL_MARK, '')
    .replace(OTHER_FORM, (form) => PLAIN_FORM.get(form)!)
    .replace(/(?![0-9])\p{Nd}/gu, asciiDigit)
}

/**
 * The form in which keywords, topics and searches are compared. Case, accents, optional vowel
 * marks, invisible characters, stray spaces and the forms of apostrophes, minus signs and digits
 * make no difference.
 */
export const fold = (text: string) =>
  foldCharacters(text).normalize('NFC').replace(/\s+/g, ' ').trim()

/** Folded text whose plain order puts "Year 2" before "Year 10": a number is led by its length. */
export const sortKeyOf = (text: string) =>
  fold(text).replace(/0*(\d{1,99})/g, (_, digits) => `${digits.length}`.padStart(2, '0') + digits)

const rememberedSortKey = remembering(sortKeyOf)

/** The order of names in every list, the same on each device and database. */
export function compareText(a: string, b: string): number {
  const [keyA, keyB] = [rememberedSortKey(a), rememberedSortKey(b)]
  return keyA < keyB ? -1 : Number(keyA > keyB)
}
