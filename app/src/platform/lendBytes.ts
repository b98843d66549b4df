import { File, Paths } from 'expo-file-system'
import { newId } from './ids'
import type { LendBytes } from './lendBytes.types'

export const lendBytes: LendBytes = (bytes, filename) => {
  const file = new File(Paths.cache, 'lent', `${newId()}-${filename}`)
  file.create({ intermediates: true })
  file.write(bytes)
  return {
    uri: file.uri,
    release() {
      if (file.exists) file.delete()
    },
  }
}
