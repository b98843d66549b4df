import { phrase } from '@hybrid-school/core'
import { unzipSync } from 'fflate'
import { ApiError } from './http/apiError'

export const MAX_UNPACKED_BYTES = 100 * 2 ** 20

export const isZip = (bytes: Uint8Array) =>
  Buffer.from(bytes.subarray(0, 4)).equals(Buffer.from('PK\x03\x04'))

export const damagedFile = () =>
  new ApiError('invalid_request', phrase('This file is damaged. Open it, and save it again.'))

export const unpackedTooLarge = () =>
  new ApiError(
    'too_large',
    phrase('This file unpacks to more than {megabytes} MB. Split it.', {
      megabytes: MAX_UNPACKED_BYTES / 2 ** 20,
    }),
  )

/** The wanted files of an archive, by their paths. None comes out longer than it says that it is. */
export function unpackZip(bytes: Uint8Array, isWanted: (path: string) => boolean) {
  let total = 0
  try {
    return unzipSync(bytes, {
      filter({ name, size, originalSize }) {
        if (!isWanted(name)) return false
        total += Math.max(size, originalSize)
        if (total <= MAX_UNPACKED_BYTES) return true
        throw unpackedTooLarge()
      },
    })
  } catch (error) {
    throw error instanceof ApiError ? error : damagedFile()
  }
}
