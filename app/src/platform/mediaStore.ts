import { PIECE_BYTES } from '@hybrid-school/core'
import { Directory, File, FileMode, Paths } from 'expo-file-system'
import { atOffset, readBytesAt } from './fileBytes'
import type { OpenMediaStore } from './mediaStore.types'

const folderOf = (name: string) => new Directory(Paths.document, 'media', name)

// Only names are ever recorded, since iOS moves the app's folder with each update.
export const openMediaStore: OpenMediaStore = (folderName) => {
  const folder = folderOf(folderName)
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

    async takeFrom(otherName) {
      const other = folderOf(otherName)
      if (!other.exists) return
      folder.create({ intermediates: true, idempotent: true })
      for (const { name, size } of other.list()) {
        const here = fileOf(name)
        if (here.exists && here.size >= (size ?? 0)) continue
        new File(other, name).moveSync(here, { overwrite: true })
      }
      other.delete()
    },

    freeBytes: async () => Paths.availableDiskSpace,

    lend: async (name) => ({ uri: fileOf(name).uri, release() {} }),
  }
}
