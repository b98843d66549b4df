import { SEAL_NONCE_BYTES } from '@hybrid-school/core'
import { gcm } from '@noble/ciphers/aes.js'
import type { Decrypt } from './decrypt.types'

// Browsers withhold their own ciphers from a school server on plain HTTP.
export const decrypt: Decrypt = async (key, sealed) =>
  gcm(key, sealed.subarray(0, SEAL_NONCE_BYTES)).decrypt(sealed.subarray(SEAL_NONCE_BYTES))
