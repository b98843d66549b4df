import { SEAL_NONCE_BYTES, SEAL_TAG_BYTES } from '@hybrid-school/core'
import { aesDecryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto'
import type { Decrypt } from './decrypt.types'

export const decrypt: Decrypt = async (key, sealed) => {
  const data = AESSealedData.fromCombined(sealed)
  const opened = await aesDecryptAsync(data, await AESEncryptionKey.import(key))
  // Android gives a buffer of the size that its cipher might have needed, which can be more.
  return opened.subarray(0, sealed.length - SEAL_NONCE_BYTES - SEAL_TAG_BYTES)
}
