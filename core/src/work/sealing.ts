import * as z from 'zod'
import { foldCode, Id, Instant, MINUTE_MS } from '../common'
import type { Test } from '../content'

// A sealed test's content and files are each AES-256-GCM: 12 bytes of nonce, the text, and 16 of tag.

/** 60 bits: too many to guess in the days for which a device holds the test. */
export const START_CODE_LENGTH = 12

export const SEAL_NONCE_BYTES = 12
export const SEAL_TAG_BYTES = 16

/** The key is the SHA-256 of this. With the test's id in it, no guess serves two tests. */
export const sealKeySource = (testId: string, startCode: string) =>
  `hybrid-school/sealed-test/${testId}/${foldCode(startCode)}`

/** What a test's `sealedContent` holds, as JSON. */
export type SealedContent = Pick<Test, 'questions' | 'passages' | 'formulae'>

export const SEALED_EXTENSION = 'sealed'

export const isSealedFile = ({ name }: { name: string }) => name.endsWith(`.${SEALED_EXTENSION}`)

/** Whether a student who holds a test can start it with no connection. */
export const startsOffline = (test: { timeLimitMin: number | null; sealed?: boolean }) =>
  test.timeLimitMin === null || test.sealed === true

const STARTED_APART_MS = 10 * MINUTE_MS

/** How long after the middle start of their room a student began, if that is well apart from it. */
export function startedApartBy(startedAt: number, roomStartsInOrder: number[]) {
  // Of two starts, neither is the odd one.
  if (roomStartsInOrder.length < 3) return null
  const gap = startedAt - roomStartsInOrder[Math.floor(roomStartsInOrder.length / 2)]!
  return Math.abs(gap) > STARTED_APART_MS ? gap : null
}

export const StartCode = z.object({
  testId: Id,
  title: z.string(),
  dueAt: Instant.nullable(),
  startCode: z.string(),
})
export type StartCode = z.infer<typeof StartCode>

/** GET /tests/:id/starts */
export const SealedStarts = StartCode.extend({
  /** Those whom the caller may see by name. */
  students: z.array(
    z.object({
      studentId: Id,
      displayName: z.string(),
      onDevice: z.boolean(),
      /** Of their first attempt, by their device's clock. */
      startedAt: Instant.nullable(),
      /** After the rest of their group or, below 0, before. Null unless it is well apart. */
      minutesApart: z.int().nullable(),
    }),
  ),
})
export type SealedStarts = z.infer<typeof SealedStarts>
