import { File } from 'expo-file-system'
import { startActivityAsync } from 'expo-intent-launcher'
import { shareAsync } from 'expo-sharing'
import { Platform } from 'react-native'
import { clearFolder } from './cachedFile'
import type { OpenFile } from './openFile.types'

const GRANT_READ_URI_PERMISSION = 1
/** File systems allow 255 bytes, and a character can take four. The end holds the extension. */
const MAX_NAME_CHARACTERS = 60

// Expo's paths are URIs, so the characters that mean something in one go too.
const toFileName = (filename: string) =>
  [...filename.replace(/[^\p{L}\p{M}\p{N} ._()-]/gu, '_')]
    .slice(-MAX_NAME_CHARACTERS)
    .join('')
    .replace(/^\./, '_')

export const openFile: OpenFile = async ({ uri, filename, contentType }) => {
  // Other apps show a file under its own name, so they get a copy. Only the last one is kept.
  const folder = clearFolder('opened')
  folder.create()
  const copy = new File(folder, toFileName(filename))
  if (uri.startsWith('file:')) await new File(uri).copy(copy)
  else await File.downloadFileAsync(uri, copy)

  // The share sheet is how iOS previews a file and offers the apps that open it.
  if (Platform.OS === 'ios') return shareAsync(copy.uri, { mimeType: contentType })
  await startActivityAsync('android.intent.action.VIEW', {
    data: copy.contentUri,
    type: contentType,
    flags: GRANT_READ_URI_PERMISSION,
  })
}
