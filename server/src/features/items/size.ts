import { CONTENT_LIMITS, phrase, sizeInWords, sum } from '@hybrid-school/core'
import { ApiError } from '../../platform/http/apiError'
import type { ItemRow } from './tables'

const contentBytes = ({ topics, questions, blocks, passages }: ItemRow) =>
  sum([topics, questions, blocks, passages].map((json) => Buffer.byteLength(json)))

/** What is stored must fit in the request that edits it. One that is already larger may not grow. */
export function checkSize(before: ItemRow, after: ItemRow) {
  if (contentBytes(after) <= Math.max(CONTENT_LIMITS.bytes, contentBytes(before))) return
  throw new ApiError(
    'too_large',
    phrase(
      '{itemType, select, class {This class is over the limit of {limit} of text.} other {This test is over the limit of {limit} of text.}} Split it in two.',
      { itemType: after.itemType, limit: sizeInWords(CONTENT_LIMITS.bytes) },
    ),
  )
}
