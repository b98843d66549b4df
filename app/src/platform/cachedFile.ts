import { Directory, File, Paths } from 'expo-file-system'
import type { MadeFile } from './saveFile.types'

/** The last two are where Expo's pickers copy what was chosen, such as a roster or a long video. */
export const CACHE_FOLDERS = [
  'viewed',
  'handed-over',
  'opened',
  'lent',
  'DocumentPicker',
  'ImagePicker',
] as const
type FolderName = (typeof CACHE_FOLDERS)[number]

export function clearFolder(name: FolderName) {
  const folder = new Directory(Paths.cache, name)
  if (folder.exists) folder.delete()
  return folder
}

/** The system takes files, not bytes. Each folder keeps only its last one, since reports name students. */
export function cacheFile(folderName: FolderName, { bytes, filename }: MadeFile) {
  const folder = clearFolder(folderName)
  folder.create()
  const file = new File(folder, filename)
  file.write(bytes)
  return file
}
