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

/** Tried in turn for a character that the app's own typefaces lack. */
const FALLBACKS = [
  'noto-sans',
  ...[
    ...['arabic', 'hebrew', 'thaana', 'ethiopic', 'tifinagh', 'armenian', 'georgian'],
    ...['bengali', 'gujarati', 'gurmukhi', 'kannada', 'malayalam', 'oriya', 'sinhala', 'tamil'],
    ...['telugu', 'thai', 'lao', 'khmer', 'myanmar', 'sc', 'jp', 'kr'],
  ].map((script) => `noto-sans-${script}`),
  'noto-serif-tibetan',
]

/** Published in one weight alone, and so not among the variable fonts. */
const ONE_WEIGHT = ['noto-sans-tifinagh']

/** A family is published as many small fonts, each with the characters that it holds. */
interface Slice {
  file: string
  variable: boolean
  ranges: [first: number, last: number][]
}

function remembered<Key extends unknown[], Value>(make: (...key: Key) => Value) {
  const made = new Map<string, Value>()
  return (...key: Key) => {
    const id = JSON.stringify(key)
    if (!made.has(id)) made.set(id, make(...key))
    return made.get(id) as Value
  }
}

const slicesOf = remembered(async (family: string): Promise<Slice[]> => {
  const variable = !ONE_WEIGHT.includes(family)
  const name = variable
    ? `@fontsource-variable/${family}/wght.css`
    : `@fontsource/${family}/index.css`
  const sheet = createRequire(import.meta.url).resolve(name)
  const faces = (await readFile(sheet, 'utf8')).matchAll(/url\((.+?)\)[^}]*unicode-range:(.+?);/g)
  // As in CSS, the last one declared comes first.
  return [...faces].reverse().map(([, file = '', ranges = '']) => ({
    file: join(dirname(sheet), file),
    variable,
    ranges: [...ranges.matchAll(/U\+(\w+)(?:-(\w+))?/g)].map(([, first = '', last = first]) => [
      parseInt(first, 16),
      parseInt(last, 16),
    ]),
  }))
})

/** PDF has no variable fonts, so the slice is fixed at one weight. */
const openSlice = remembered(async ({ file, variable, ranges }: Slice, weight: number) => {
  let characters = ''
  for (const [first, last] of ranges) {
    for (let code = first; code <= last; code++) characters += String.fromCodePoint(code)
  }
  const options = {
    targetFormat: 'sfnt',
    ...(variable && { variationAxes: { wght: weight } }),
  } as const
  return create(await subsetFont(await readFile(file), characters, options)) as Font
})

async function findFont(face: Face, codes: number[]) {
  const { family: own, weight } = FACES[face]
  for (const family of [own, ...FALLBACKS]) {
    for (const slice of await slicesOf(family)) {
      const holds = (code: number) => slice.ranges.some(([from, to]) => code >= from && code <= to)
      if (!codes.every(holds)) continue
      const font = await openSlice(slice, weight)
      if (codes.every((code) => font.hasGlyphForCodePoint(code))) return font
    }
  }
}

/** The font for a letter with its marks, or failing that for the letter. Undefined if none has it. */
export async function fontFor(face: Face, grapheme: string) {
  const codes = [...grapheme].map((character) => character.codePointAt(0)!)
  return (await findFont(face, codes)) ?? (await findFont(face, codes.slice(0, 1)))
}
