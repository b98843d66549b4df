import { PIECE_BYTES } from '@hybrid-school/core'
import { Directory, File, FileMode, Paths } from 'expo-file-system'
import { atOffset, readBytesAt } from './fileBytes'
import type { OpenMediaStore } from './mediaStore.types'

// Only names are ever recorded, since iOS moves the app's folder with each update.
export const openMediaStore: OpenMediaStore = (accountKey) => {
  const folder = new Directory(Paths.document, 'media', accountKey)
  const fileOf = (name: string) => new File(folder, name)

  return {
    async sizes() {
      const files = folder.exists ? folder.list() : []
      return Object.fromEntries(files.map(({ name, size }) => [name, size ?? 0]))
    },

    async write(name, offset, bytes) {
      const file = fileOf(name)
      if (offset === 0) file.create({ intermediates: true, overwrite: true })
      else if (file.size < offset) throw new Error(`${name} is shorter than it was.`)
      atOffset(file, FileMode.ReadWrite, offset, (handle) => handle.writeBytes(bytes))
    },

    readPiece: async (name, offset) => readBytesAt(fileOf(name), offset, PIECE_BYTES),

    async remove(name) {
      const file = fileOf(name)
      if (file.exists) file.delete()
    },

    freeBytes: async () => Paths.availableDiskSpace,

    lend: async (name) => ({ uri: fileOf(name).uri, release() {} }),
  }
}
