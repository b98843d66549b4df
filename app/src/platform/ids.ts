import { getRandomValues } from 'expo-crypto'
import { bytesToHex } from '@noble/hashes/utils.js'

/** A version 4 UUID. Browsers withhold `randomUUID` from a school server on plain HTTP. */
export function newId(): string {
  const bytes = getRandomValues(new Uint8Array(16))
  const hex = bytesToHex(
    bytes.map((byte, at) =>
      at === 6 ? (byte & 0x0f) | 0x40 : at === 8 ? (byte & 0x3f) | 0x80 : byte,
    ),
  )
  return hex.replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-')
}
