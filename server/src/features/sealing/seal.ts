import { createHash, randomBytes, subtle, timingSafeEqual } from 'node:crypto'
import {
  makeCode,
  phrase,
  SEAL_NONCE_BYTES,
  sealKeySource,
  START_CODE_LENGTH,
  type SealedContent,
} from '@hybrid-school/core'
import { ApiError } from '../../platform/http/apiError'
import type { ItemRow } from '../items/tables'

export type SealedTest = ItemRow & { startCode: string }

export const isSealed = (test: ItemRow): test is SealedTest => test.startCode !== null

/** A test keeps its code for as long as it is sealed, since devices hold copies that only it opens. */
export function startCodeAfter({ startCode }: ItemRow, sealed: boolean | undefined) {
  if (sealed === undefined) return startCode
  return sealed ? (startCode ?? makeCode(randomBytes(START_CODE_LENGTH))) : null
}

const keyOf = (testId: string, code: string) =>
  createHash('sha256').update(sealKeySource(testId, code)).digest()

export function assertStartCode(test: ItemRow, given = '') {
  if (!isSealed(test) || timingSafeEqual(keyOf(test.id, given), keyOf(test.id, test.startCode)))
    return
  throw new ApiError(
    'wrong_start_code',
    given
      ? phrase('That is not the start code of this test. Check it, and try again.')
      : phrase('This test is sealed. It starts with the code that your teacher shows.'),
  )
}

/**
 * The nonce is a keyed hash of the content. So it never serves two contents, and every process gives
 * the same bytes each time, which lets a download resume. Web Crypto works off the main thread.
 */
export async function seal({ id, startCode }: SealedTest, content: Uint8Array<ArrayBuffer>) {
  const hmac = { name: 'HMAC', hash: 'SHA-256' }
  const [key, nonceKey] = await Promise.all([
    subtle.importKey('raw', keyOf(id, startCode), 'AES-GCM', false, ['encrypt']),
    subtle.importKey('raw', keyOf(`${id}/nonce`, startCode), hmac, false, ['sign']),
  ])
  const iv = Buffer.from(await subtle.sign(hmac, nonceKey, content), 0, SEAL_NONCE_BYTES)
  return Buffer.concat([
    iv,
    Buffer.from(await subtle.encrypt({ name: 'AES-GCM', iv }, key, content)),
  ])
}

export const sealContent = async (test: SealedTest, content: SealedContent) =>
  (await seal(test, Buffer.from(JSON.stringify(content)))).toString('base64')
