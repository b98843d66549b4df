import { createDecipheriv } from 'node:crypto'
import { Platform } from 'react-native'

// What expo-crypto's native AES does, with its defaults: 12 bytes of nonce first, and 16 of tag last.

export const AESEncryptionKey = { import: async (bytes: Uint8Array) => ({ bytes }) }

export const AESSealedData = { fromCombined: (combined: Uint8Array) => ({ combined }) }

export async function aesDecryptAsync(
  { combined }: { combined: Uint8Array },
  key: { bytes: Uint8Array },
) {
  const cipher = createDecipheriv('aes-256-gcm', key.bytes, combined.subarray(0, 12))
  cipher.setAuthTag(combined.subarray(-16))
  const text = [cipher.update(combined.subarray(12, -16)), cipher.final()]
  // On Android it gives its whole buffer, of the size that the cipher said it might need.
  const spare = Buffer.alloc(Platform.OS === 'android' ? 16 : 0)
  return new Uint8Array(Buffer.concat([...text, spare]))
}
