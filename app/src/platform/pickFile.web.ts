import { getDocumentAsync } from 'expo-document-picker'
import { launchCameraAsync } from 'expo-image-picker'
import type { PickedFile, PickFile, PickFiles, TakePhoto } from './pickFile.types'

const TYPES = { video: 'video/*', picture: 'image/*', sound: 'audio/*', file: '*/*' }

function fileOf(asset?: { uri: string; file?: File }): PickedFile | undefined {
  if (!asset?.file) return undefined
  const { uri, file } = asset
  // The pickers give each file an address, which would hold it until the tab closes.
  URL.revokeObjectURL(uri)
  return {
    name: file.name,
    type: file.type,
    bytes: file.size,
    read: async (offset, length) =>
      new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
  }
}

export const pickFile: PickFile = async (kind) =>
  fileOf((await getDocumentAsync({ type: TYPES[kind], base64: false })).assets?.[0])

export const pickFiles: PickFiles = async () => {
  const { assets } = await getDocumentAsync({ multiple: true, base64: false })
  return (assets ?? []).flatMap((asset) => fileOf(asset) ?? [])
}

/** A phone's browser opens the camera; a laptop's asks for a file. */
export const takePhoto: TakePhoto = async () => fileOf((await launchCameraAsync()).assets?.[0])
