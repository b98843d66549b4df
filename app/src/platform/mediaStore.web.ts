import { PIECE_BYTES } from '@hybrid-school/core'
import { createStore, promisifyRequest, setMany } from 'idb-keyval'
import type { OpenMediaStore } from './mediaStore.types'

type PieceKey = [folderName: string, name: string, start: number, end: number]

// A file is a run of blobs in IndexedDB. They stay on disk, even when joined to be played, and
// adding one copies nothing. Unlike OPFS, this also works for a school server on plain HTTP.
const store = createStore('hybrid-school-media', 'pieces')

// An array sorts after every string and number.
const startingWith = (...prefix: (string | number)[]) => IDBKeyRange.bound(prefix, [...prefix, []])

const readPieces = (keys: IDBKeyRange) =>
  store('readonly', (pieces) => promisifyRequest<Blob[]>(pieces.getAll(keys)))

export const openMediaStore: OpenMediaStore = (folderName) => ({
  async sizes() {
    const keys = await store('readonly', (pieces) =>
      promisifyRequest(pieces.getAllKeys(startingWith(folderName))),
    )
    const sizes: Record<string, number> = {}
    for (const [, name, start, end] of keys as PieceKey[]) {
      sizes[name] ??= 0
      if (sizes[name] === start) sizes[name] = end
    }
    return sizes
  },

  async write(name, offset, bytes) {
    // Asks the browser not to evict downloads when the disk runs low. It may say no.
    if (offset === 0 && window.isSecureContext) void navigator.storage.persist()
    const pieces: [PieceKey, Blob][] = []
    for (let at = 0; at < bytes.length; at += PIECE_BYTES) {
      const piece = new Blob([bytes.subarray(at, at + PIECE_BYTES)])
      pieces.push([[folderName, name, offset + at, offset + at + piece.size], piece])
    }
    await setMany(pieces, store)
  },

  async readPiece(name, offset) {
    const piece = new Blob(await readPieces(startingWith(folderName, name, offset)))
    return new Uint8Array(await piece.arrayBuffer())
  },

  remove: (name) =>
    store('readwrite', (pieces) => {
      pieces.delete(startingWith(folderName, name))
      return promisifyRequest(pieces.transaction)
    }),

  async takeFrom(otherName) {
    for (const name of Object.keys(await openMediaStore(otherName).sizes())) {
      const range = startingWith(otherName, name)
      await store('readwrite', (pieces) => {
        const [keys, blobs] = [pieces.getAllKeys(range), pieces.getAll(range)]
        blobs.onsuccess = () => {
          for (const [index, [, ...place]] of (keys.result as PieceKey[]).entries())
            pieces.put(blobs.result[index], [folderName, ...place])
          pieces.delete(range)
        }
        return promisifyRequest(pieces.transaction)
      })
    }
  },

  async freeBytes() {
    if (!window.isSecureContext) return null
    const { quota, usage = 0 } = await navigator.storage.estimate()
    return quota === undefined ? null : quota - usage
  },

  async lend(name, type) {
    const pieces = await readPieces(startingWith(folderName, name))
    const uri = URL.createObjectURL(new Blob(pieces, { type }))
    return { uri, release: () => URL.revokeObjectURL(uri) }
  },
})
