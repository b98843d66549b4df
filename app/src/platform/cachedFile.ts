import { Directory, File, Paths } from 'expo-file-system'
import type { MadeFile } from './saveFile.types'

/** The system takes files, not bytes. Each folder keeps only its last one, since reports name students. */
export function cacheFile(folderName: 'viewed' | 'handed-over', { bytes, filename }: MadeFile) {
  const folder = new Directory(Paths.cache, folderName)
  if (folder.exists) folder.delete()
  folder.create()
  const file = new File(folder, filename)
  file.write(bytes)
  return file
}
