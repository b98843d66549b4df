import { expect, test } from 'vitest'
import * as z from 'zod'
import { catalogueSchemaIssues, inLocale } from '.'

catalogueSchemaIssues()

const kindOf = (kind: string) => z.object({ kind: z.literal(kind) })

test.each<[z.ZodType, unknown]>([
  [z.string(), undefined],
  [z.object({}), []],
  [z.boolean(), null],
  [z.int(), 1.5],
  [z.int(), 2 ** 60],
  [z.number().positive(), 0],
  [z.number().max(5), 6],
  [z.string().max(2), 'abc'],
  [z.string().min(2), 'a'],
  [z.array(z.int()).max(1), [1, 2]],
  [z.array(z.int()).min(1), []],
  [z.string().regex(/^\d$/), 'a'],
  [z.enum(['a', 'b']), 'c'],
  [z.literal(1), 2],
  [z.record(z.string().max(1), z.int()), { long: 1 }],
  [z.union([z.string(), z.int()]), null],
  [z.discriminatedUnion('kind', [kindOf('a'), kindOf('b')]), { kind: 'c' }],
  [z.string().refine(() => false), ''],
])("issue %# has zod's own English, and is worded for its reader", (schema, input) => {
  const said = (error?) => schema.safeParse(input, { error }).error!.issues[0]!.message
  expect(said()).toBe(said(z.locales.en().localeError))
  expect(inLocale('en-XA', said)).not.toMatch(/[a-z]{2}/i)
})
