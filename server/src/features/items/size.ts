import { CONTENT_LIMITS, formatBytes, sum } from '@hybrid-school/core'
import { ApiError } from '../../platform/http/apiError'
import type { ItemRow } from './tables'

const contentBytes = ({ topics, questions, blocks }: ItemRow) =>
  sum([topics, questions, blocks].map((json) => Buffer.byteLength(json)))

/** What is stored must fit in the request that edits it. One that is already larger may not grow. */
export function checkSize(before: ItemRow, after: ItemRow) {
  if (contentBytes(after) <= Math.max(CONTENT_LIMITS.bytes, contentBytes(before))) return
  throw new ApiError(
    'too_large',
    `This ${after.itemType} is over the limit of ${formatBytes(CONTENT_LIMITS.bytes)} of text. Split it in two.`,
  )
}
