import { getDocumentAsync } from 'expo-document-picker'
import { File } from 'expo-file-system'
import { launchImageLibraryAsync } from 'expo-image-picker'
import { readBytesAt } from './fileBytes'
import type { PickFile } from './pickFile.types'

async function pickVideo() {
  const asset = (await launchImageLibraryAsync({ mediaTypes: ['videos'] })).assets?.[0]
  return asset && { ...asset, name: asset.fileName }
}

// A copy in the cache stays readable, and can be read from any offset.
const pickDocument = async () =>
  (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0]

export const pickFile: PickFile = async (kind) => {
  const asset = await (kind === 'video' ? pickVideo() : pickDocument())
  if (!asset) return undefined
  const file = new File(asset.uri)
  return {
    name: asset.name ?? file.name,
    type: asset.mimeType ?? '',
    bytes: file.size,
    read: async (offset, length) => readBytesAt(file, offset, length),
  }
}
