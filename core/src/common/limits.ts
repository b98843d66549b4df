import * as z from 'zod'
import { phrase, t, type Phrase } from '../messages'

export const CONTENT_LIMITS = {
  parts: 500,
  options: 26,
  keywords: 100,
  gaps: 50,
  /** Of one question or gap. */
  accepted: 100,
  /** Of one keyword. */
  alternatives: 20,
  points: 1000,
  timeLimitMin: 1440,
  /** Of one text block. Markup does not count, since cleaning a text can add to it. */
  textCharacters: 200_000,
  /** Of an item's content as JSON. With its groups and title, it still fits in one request. */
  bytes: 2 * 1024 * 1024 - 80 * 1024,
}

export const listOf = <Item extends z.ZodType>(
  item: Item,
  most: number,
  tooMany: (most: number) => Phrase,
) => z.array(item).max(most, { error: () => t(tooMany(most)) })

/** A map from ids, with a limit that `/openapi.json` states too. */
export const mapOf = <Key extends z.ZodType<string>, Value extends z.ZodType>(
  key: Key,
  value: Value,
  most: number,
  tooMany: (most: number) => Phrase,
) =>
  z
    .record(key, value)
    .refine((map) => Object.keys(map).length <= most, { error: () => t(tooMany(most)) })
    .meta({ maxProperties: most })

export function numberFrom(least: number, most: number) {
  const outside = phrase('Enter a number from {least} to {most}.', { least, most })
  const error = () => t(outside)
  return z.number({ error }).min(least, { error }).max(most, { error })
}
