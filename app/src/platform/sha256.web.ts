import { sha256 as inJavaScript } from '@noble/hashes/sha2.js'
import type { Sha256 } from './sha256.types'

// Browsers withhold their own, faster, hashing from a school server on plain HTTP.
export const sha256: Sha256 = async (bytes) =>
  window.isSecureContext
    ? new Uint8Array(await crypto.subtle.digest('SHA-256', bytes))
    : inJavaScript(bytes)
