import * as z from 'zod'
import { t } from '../messages'

/** Ids are UUIDs, but any short token passes, so that an unknown one answers 404 and not 400. */
export const Id = z.string().regex(/^[\w-]{1,64}$/, { error: () => t('This is not an id.') })

export const IdParams = z.object({ id: Id })

export const Instant = z.iso.datetime({
  offset: true,
  error: () => t('Give an ISO 8601 date and time, such as 2027-01-31T09:00:00Z.'),
})

/** An instant in a request. In another zone, a year nearer the edge might not have four digits. */
export const GivenInstant = Instant.max(40).refine((instant) => /^[1-8]/.test(instant), {
  error: () => t('Give a year from 1000 to 8999.'),
})

const HALF_A_CHARACTER = /[\ud800-\udfff]/gu

/**
 * Text kept as typed. NUL is refused because PostgreSQL cannot store it. Half an emoji, which no
 * database can store, is no reason to refuse an essay: it becomes the replacement character.
 */
export const typedText = (maxLength: number) =>
  z
    .string()
    .max(maxLength, { error: () => t('Use at most {most} characters.', { most: maxLength }) })
    .refine((text) => !text.includes('\0'), { error: () => t('Remove the NUL character.') })
    .overwrite((text) => text.replace(HALF_A_CHARACTER, '\ufffd'))

export const optionalText = (maxLength: number) => typedText(maxLength).trim()

export const requiredText = (maxLength: number) =>
  optionalText(maxLength).min(1, { error: () => t('Fill this in.') })

/** An optional field of a request. Many languages write a missing value as null. */
export const absentIfNull = <Value extends z.ZodType>(value: Value) =>
  value
    .nullable()
    .transform((given) => given ?? undefined)
    .optional()

export const Email = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email({ error: () => t('Enter an e-mail address, such as name@school.org.') }))

export const toInstant = (epochMs: number) => new Date(epochMs).toISOString()

export const toInstantOrNull = (epochMs: number | null) =>
  epochMs === null ? null : toInstant(epochMs)

export const toEpochOrNull = (instant: string | null | undefined) =>
  instant ? Date.parse(instant) : null

/** On or off, in a query. */
export const Switch = z.stringbool({ falsy: ['false', '0', 'no', ''] }).default(false)
