import fc from 'fast-check'
import * as z from 'zod'

export type Shape = z.core.JSONSchema.JSONSchema
type Path = (string | number)[]

export const shapeOf = (schema: z.ZodType) =>
  z.toJSONSchema(schema, {
    io: 'input',
    unrepresentable: 'any',
    override({
      zodSchema: {
        _zod: { def },
      },
      jsonSchema,
    }) {
      // A flag in a query is one of a few words, though it is described as any text.
      if (def.type === 'pipe' && def.out._zod.def.type === 'boolean')
        jsonSchema.enum = ['true', 'false']
    },
  }) as Shape

export const branchesOf = (shape: Shape): Shape[] =>
  (shape.anyOf ?? shape.oneOf)?.flatMap((branch) => branchesOf(branch as Shape)) ?? [shape]

const seeded = <Value>(arbitrary: fc.Arbitrary<Value>, numRuns: number) =>
  fc.sample(arbitrary, { seed: 7, numRuns })

/** Deeper than any recursive walk could go. It is put in as text, since JSON.stringify is one. */
const NESTED = '<deeply nested>'
export const toJsonText = (value: unknown, depth = 20_000) =>
  JSON.stringify(value)?.replace(`"${NESTED}"`, () => '['.repeat(depth) + ']'.repeat(depth))

const WRONG_TYPES = [undefined, null, true, 7, 'text', [], [null], {}, NESTED]

export const ODD_TEXT = [
  ...['__proto__', 'constructor', 'half \ud83d', '\u0301', '\u202e\r\n\t\u001b'],
  `'";--%_\\$1?<b>&`,
]

const ODD_DATES = [
  ...['0000-01-01T00:00:00+23:59', '9999-12-31T23:59:59.999-23:59', '+275760-09-13T00:00:00Z'],
  ...['1900-01-01T00:00:00Z', '2999-12-31T23:59:59Z', '2027-02-30T09:00:00Z', '0000-01-01'],
  `2027-01-31T09:00:00.${'1'.repeat(1000)}Z`,
]

const ODD_NUMBERS = [0, -1, 0.5, 5e-324, 2 ** 31, 2 ** 53 - 1, 1 - 2 ** 53, 1e308, -1e308]

const ODD_CURSORS = [
  ...[
    ['a', 'b'],
    [1, 'b'],
    [2 ** 53 - 1, ''],
    [0.5, 'b'],
    ['\0', '\0'],
    ['\ud83d', 'b'],
  ],
  ...[[[], {}], [null, null], null, -1, 1e308, {}],
].map((cursor) => Buffer.from(JSON.stringify(cursor)).toString('base64url'))

/** Characters that folding makes many times longer, in an order that does not compress. */
const SWELLING = seeded(fc.noBias(fc.integer({ min: 0x3300, max: 0x3357 })), 2000)
  .map((code, place) => (place % 3 ? String.fromCharCode(code) : '\ufdfa'))
  .join('')

const filled = (pattern: string, length: number) => ''.padEnd(length, pattern)

function oddStrings({ maxLength, format, enum: choices }: Shape, name: unknown) {
  const longest = maxLength ?? 10_000
  return [
    ...['', ' ', 'a\0b', ...ODD_TEXT, ...seeded(fc.string({ unit: 'binary' }), 2)],
    ...[filled('x', longest + 1), filled(SWELLING, longest), filled('\ufdfa', longest)],
    ...(choices ?? []),
    ...(format?.startsWith('date') ? ODD_DATES : []),
    ...(name === 'cursor' ? ODD_CURSORS : []),
  ]
}

/** The longest list allowed, of one item repeated and of distinct ids, and one that is too long. */
function oddLists({ maxItems = 10_000 }: Shape, list: unknown) {
  const item = Array.isArray(list) ? list[0] : 'x'
  const ids = Array.from({ length: maxItems }, (_, place) => `id-${place}`)
  return [Array(maxItems).fill(item), ids, Array(maxItems + 1).fill(item)]
}

function oddValues(shape: Shape, value: unknown, name: unknown): unknown[] {
  const { type, minimum = 0, maximum = 0 } = shape
  if (type === 'string') return oddStrings(shape, name)
  if (type === 'array') return oddLists(shape, value)
  if (type === 'object') return ODD_TEXT.map((key) => ({ ...(value as object), [key]: 1 }))
  if (type !== 'number' && type !== 'integer') return []
  return [...ODD_NUMBERS, minimum - 1, minimum, maximum, maximum + 1]
}

export interface Breakage {
  /** The field that was changed, from the top. */
  path: Path
  put: unknown
  /** The whole value, with that change. */
  whole: unknown
}

const tagsAgree = ({ properties = {} }: Shape, value: Record<string, unknown>) =>
  Object.entries(properties as Record<string, Shape>).every(
    ([key, field]) => field.const === undefined || field.const === value[key],
  )

function* insideOf(shape: Shape, value: unknown): Generator<Breakage> {
  if (shape.type === 'array') {
    const list: unknown[] = Array.isArray(value) && value.length > 0 ? value : [undefined]
    for (const [place, item] of list.entries()) {
      for (const { path, put, whole } of breakages(shape.items as Shape, item)) {
        yield { path: [place, ...path], put, whole: list.with(place, whole) }
      }
    }
  }
  const object = (value ?? {}) as Record<string, unknown>
  if (shape.type !== 'object' || !tagsAgree(shape, object)) return
  for (const key of Object.keys(shape.properties ?? object)) {
    const field = (shape.properties?.[key] ?? shape.additionalProperties) as Shape
    for (const { path, put, whole } of breakages(field, object[key], key)) {
      yield { path: [key, ...path], put, whole: { ...object, [key]: whole } }
    }
  }
}

/**
 * A valid value with each of its schema's fields, present or not, changed in turn: to every wrong
 * type, and to what is at or past the edge of its own. The schema allows some of these.
 */
export function* breakages(shape: Shape, value: unknown, name?: string): Generator<Breakage> {
  const branches = branchesOf(shape)
  const odd = branches.flatMap((branch) => oddValues(branch, value, name))
  for (const put of new Set([...WRONG_TYPES, ...odd])) yield { path: [], put, whole: put }
  for (const branch of branches) yield* insideOf(branch, value)
}

export const describeBreakage = ({ path, put }: Breakage) =>
  `${path.join('.')} = ${JSON.stringify(put)?.slice(0, 40)}`
