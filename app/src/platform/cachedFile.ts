import { Directory, File, Paths } from 'expo-file-system'
import type { MadeFile } from './saveFile.types'

export const CACHE_FOLDERS = [
  'viewed',
  'handed-over',
  'opened',
  'lent',
  // Where Expo leaves what was chosen, shrunk or filmed, such as a roster or a photo of work.
  'DocumentPicker',
  'ImagePicker',
  'ImageManipulator',
  // eslint-disable-next-line lingui/no-unlocalized-strings -- the name of a folder
  'Camera',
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
