import { t } from '@hybrid-school/core'
import { getDocumentAsync } from 'expo-document-picker'
import { File } from 'expo-file-system'
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode as Representation,
  type ImagePickerResult,
} from 'expo-image-picker'
import { readBytesAt } from './fileBytes'
import type { PickedFile, PickFile, PickFiles, TakePhoto } from './pickFile.types'

function fileOf(asset?: { uri: string; name?: string | null; mimeType?: string }) {
  if (!asset) return undefined
  const file = new File(asset.uri)
  return {
    name: asset.name ?? file.name,
    type: asset.mimeType ?? '',
    bytes: file.size,
    read: async (offset, length) => readBytesAt(file, offset, length),
  } satisfies PickedFile
}

const firstOf = ({ assets }: ImagePickerResult) =>
  fileOf(assets?.[0] && { ...assets[0], name: assets[0].fileName })

export const pickFile: PickFile = async (kind) => {
  if (kind === 'video') return firstOf(await launchImageLibraryAsync({ mediaTypes: ['videos'] }))
  if (kind === 'picture') {
    // An iPhone then gives a JPEG in place of its HEIC, which the server cannot read.
    const preferredAssetRepresentationMode = Representation.Compatible
    return firstOf(await launchImageLibraryAsync({ preferredAssetRepresentationMode }))
  }
  // A copy in the cache stays readable, and can be read from any offset.
  const type = kind === 'sound' ? 'audio/*' : '*/*'
  return fileOf((await getDocumentAsync({ type, copyToCacheDirectory: true })).assets?.[0])
}

export const pickFiles: PickFiles = async () => {
  const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: true })
  return (assets ?? []).flatMap((asset) => fileOf(asset) ?? [])
}

export const takePhoto: TakePhoto = async () => {
  if (!(await requestCameraPermissionsAsync()).granted) {
    throw new Error(t("To take a photo, allow the camera in this phone's settings."))
  }
  return firstOf(await launchCameraAsync({ quality: 0.8 }))
}
