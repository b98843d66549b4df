import { getDocumentAsync } from 'expo-document-picker'
import type { PickFile } from './pickFile.types'

export const pickFile: PickFile = async (kind) => {
  const type = kind === 'video' ? 'video/*' : '*/*'
  const file = (await getDocumentAsync({ type, base64: false })).assets?.[0]?.file
  if (!file) return undefined
  return {
    name: file.name,
    type: file.type,
    bytes: file.size,
    read: async (offset, length) =>
      new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
  }
}
