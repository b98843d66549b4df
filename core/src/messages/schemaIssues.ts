import * as z from 'zod'
import { phrase, t, type Phrase } from './translate'

// What zod says when a schema has no words of its own. The English is zod's, which programs may know.

const TYPES: Record<string, Phrase> = {
  string: phrase(/* translators: a type of JSON value */ 'string'),
  number: phrase(/* translators: a type of JSON value */ 'number'),
  int: phrase(/* translators: a whole number */ 'int'),
  boolean: phrase(/* translators: a type of JSON value */ 'boolean'),
  array: phrase(/* translators: a type of JSON value */ 'array'),
  object: phrase(/* translators: a type of JSON value */ 'object'),
  record: phrase(/* translators: a JSON object with any keys */ 'record'),
  null: phrase(/* translators: a type of JSON value */ 'null'),
  undefined: phrase(/* translators: a value that is missing */ 'undefined'),
}

const typeName = (type: string) => TYPES[type] ?? type

function describeType(expected: string, input: unknown) {
  const isEndless = typeof input === 'number' && !Number.isFinite(input)
  return t('Invalid input: expected {expected}, received {received}', {
    expected: typeName(expected),
    received: isEndless ? String(input) : typeName(z.core.util.parsedType(input)),
  })
}

function describeIssue(issue: z.core.$ZodRawIssue) {
  switch (issue.code) {
    case 'invalid_type':
      return describeType(issue.expected, issue.input)
    case 'invalid_value': {
      const allowed = z.core.util.joinValues(issue.values, '|')
      return issue.values.length === 1
        ? t('Invalid input: expected {allowed}', { allowed })
        : t('Invalid option: expected one of {allowed}', { allowed })
    }
    case 'too_big': {
      const { origin, maximum, inclusive } = issue
      return t(
        '{origin, select, string {Too big: expected string to have {bound} characters} array {Too big: expected array to have {bound} items} other {Too big: expected {type} to be {bound}}}',
        { origin, type: typeName(origin), bound: (inclusive ? '<=' : '<') + maximum },
      )
    }
    case 'too_small': {
      const { origin, minimum, inclusive } = issue
      return t(
        '{origin, select, string {Too small: expected string to have {bound} characters} array {Too small: expected array to have {bound} items} other {Too small: expected {type} to be {bound}}}',
        { origin, type: typeName(origin), bound: (inclusive ? '>=' : '>') + minimum },
      )
    }
    case 'invalid_format':
      if (issue.format !== 'regex') return undefined
      return t('Invalid string: must match pattern {pattern}', { pattern: String(issue.pattern) })
    case 'invalid_key':
      return t('Invalid key in {type}', { type: typeName(issue.origin) })
    case 'invalid_union':
      if (!Array.isArray(issue.options)) return t('Invalid input')
      return t('Invalid discriminator value. Expected {allowed}', {
        allowed: issue.options.map((option) => `'${option}'`).join(' | '),
      })
    case 'custom':
      return t('Invalid input')
  }
}

/** Call once in each thread that checks what users send. */
export const catalogueSchemaIssues = () => void z.config({ customError: describeIssue })
