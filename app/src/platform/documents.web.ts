import { createStore, del, get, set } from 'idb-keyval'
import type { Documents } from './documents.types'

// IndexedDB, unlike Cache Storage and OPFS, also works for a school server on plain HTTP.
const store = createStore('hybrid-school-documents', 'documents')

export const documents: Documents = {
  read: async (accountKey, name) => (await get<string>([accountKey, name], store)) ?? null,
  write: (accountKey, name, text) => set([accountKey, name], text, store),
  remove: (accountKey, name) => del([accountKey, name], store),
}
