import { aesDecryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto'
import type { Decrypt } from './decrypt.types'

export const decrypt: Decrypt = async (key, sealed) =>
  aesDecryptAsync(AESSealedData.fromCombined(sealed), await AESEncryptionKey.import(key))
