import { readFile } from 'node:fs/promises'
import { createRequire } from 'node:module'
import { dirname, join } from 'node:path'
import { create, type Font } from 'fontkit'
import subsetFont from 'subset-font'

const FACES = {
  body: { family: 'manrope', weight: 500 },
  bold: { family: 'manrope', weight: 700 },
  title: { family: 'space-grotesk', weight: 700 },
}
export type Face = keyof typeof FACES

const notoSans = (...scripts: string[]) => scripts.map((script) => `noto-sans-${script}`)

/** Tried in turn for a character that the app's own typefaces lack. */
const FALLBACKS = [
  'noto-sans',
  ...notoSans('arabic', 'hebrew', 'thaana', 'ethiopic', 'tifinagh', 'armenian', 'georgian'),
  ...notoSans('bengali', 'gujarati', 'gurmukhi', 'kannada', 'malayalam', 'oriya', 'sinhala'),
  ...notoSans('tamil', 'telugu', 'thai', 'lao', 'khmer', 'myanmar'),
  'noto-serif-tibetan',
  // Fractions, raised and lowered signs, maths and symbols, before the wide forms of East Asia.
  'dejavu-fonts-ttf/ttf/DejaVuSans.ttf',
  '@expo-google-fonts/noto-sans-math/400Regular/NotoSansMath_400Regular.ttf',
  ...notoSans('symbols', 'symbols-2', 'sc', 'jp', 'kr'),
  'noto-emoji',
]

/** Published in one weight alone, and so not among the variable fonts. */
const ONE_WEIGHT = notoSans('tifinagh', 'symbols-2')

/** A family is published as many small fonts, each with the characters that it may hold. */
interface Slice {
  file: string
  variable: boolean
  mayHold: RegExp
}

function remembered<Key extends unknown[], Value>(make: (...key: Key) => Value) {
  const made = new Map<string, Value>()
  return (...key: Key) => {
    const id = JSON.stringify(key)
    if (!made.has(id)) made.set(id, make(...key))
    return made.get(id) as Value
  }
}

const { resolve } = createRequire(import.meta.url)

/** Matches text that lies wholly within a style sheet's ranges, such as "U+20-7e,U+a9". */
function patternOf(ranges: string) {
  const escaped = ranges.replace(/U\+|[\s,]|([\da-f]+)/gi, (_, code) =>
    code ? `\\u{${code}}` : '',
  )
  return new RegExp(`^[${escaped}]+$`, 'u')
}

const slicesOf = remembered(async (family: string): Promise<Slice[]> => {
  if (family.endsWith('.ttf')) {
    return [{ file: resolve(family), variable: false, mayHold: /./su }]
  }
  const variable = !ONE_WEIGHT.includes(family)
  const sheet = resolve(
    variable ? `@fontsource-variable/${family}/wght.css` : `@fontsource/${family}/index.css`,
  )
  const faces = (await readFile(sheet, 'utf8')).matchAll(/url\((.+?)\)[^}]*unicode-range:(.+?);/g)
  // As in CSS, the last one declared comes first.
  return [...faces].reverse().map(([, file = '', ranges = '']) => ({
    file: join(dirname(sheet), file),
    variable,
    mayHold: patternOf(ranges),
  }))
})

/**
 * PDF has no variable fonts, so the file is fixed at one weight. It is kept whole: its ranges may
 * name only characters that it lacks, and a font cut down to none cannot be read.
 */
const openFont = remembered(async (file: string, weight?: number) => {
  const options = {
    targetFormat: 'sfnt',
    keepAllGlyphs: true,
    ...(weight && { variationAxes: { wght: weight } }),
  } as const
  return create(await subsetFont(await readFile(file), '', options)) as Font
})

async function findFont(face: Face, characters: string[]) {
  const { family: own, weight } = FACES[face]
  const text = characters.join('')
  for (const family of [own, ...FALLBACKS]) {
    for (const { file, variable, mayHold } of await slicesOf(family)) {
      if (!mayHold.test(text)) continue
      const font = await openFont(file, variable ? weight : undefined)
      if (characters.every((each) => font.hasGlyphForCodePoint(each.codePointAt(0)!))) return font
    }
  }
}

/** The font for a letter with its marks, or failing that for the letter. Undefined if none has it. */
export async function fontFor(face: Face, grapheme: string) {
  const characters = [...grapheme]
  const font = await findFont(face, characters)
  return font || characters.length === 1 ? font : findFont(face, characters.slice(0, 1))
}
