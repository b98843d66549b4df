import { Directory, File } from 'expo-file-system'
import { printAsync } from 'expo-print'
import { shareAsync } from 'expo-sharing'
import { Platform } from 'react-native'
import { cacheFile } from './cachedFile'
import type { HandOver } from './saveFile.types'

/** Closing the folder picker, or iOS's print dialog, rejects with one of these. */
const CANCELLED = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED', 'ERR_PRINT_INCOMPLETE']

const APPLE_TYPES: Record<string, string> = {
  'application/pdf': 'com.adobe.pdf',
  'text/csv': 'public.comma-separated-values-text',
}

const unlessCancelled = (work: Promise<unknown>) =>
  work.then(
    () => true,
    (error: { code?: string }) => {
      if (CANCELLED.includes(error.code ?? '')) return false
      throw error
    },
  )

/** Android numbers a name that is taken by itself, where iOS refuses it. */
function freeName(folder: Directory, filename: string) {
  let name = filename
  for (let copy = 2; Platform.OS === 'ios' && new File(folder, name).exists; copy++) {
    name = filename.replace(/(\.\w+)?$/, `-${copy}$1`)
  }
  return name
}

export const saveFile: HandOver = ({ bytes, filename, contentType }) =>
  unlessCancelled(
    Directory.pickDirectoryAsync().then((folder) =>
      folder.createFile(freeName(folder, filename), contentType).write(bytes),
    ),
  )

export const shareFile: HandOver = async (file) => {
  await shareAsync(cacheFile('handed-over', file).uri, {
    mimeType: file.contentType,
    UTI: APPLE_TYPES[file.contentType],
    dialogTitle: file.filename,
  })
  return true
}

export const printFile: HandOver = async (file) =>
  unlessCancelled(printAsync({ uri: cacheFile('handed-over', file).uri }))
