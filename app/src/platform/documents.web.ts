import { createStore, get, keys } from 'idb-keyval'
import { commitAtOnce } from './commitAtOnce.web'
import type { Documents } from './documents.types'

// IndexedDB, unlike Cache Storage and OPFS, also works for a school server on plain HTTP.
const store = createStore('hybrid-school-documents', 'documents')

export const documents: Documents = {
  accounts: async () => [...new Set((await keys<[string, string]>(store)).map(([owner]) => owner))],
  names: async (accountKey) =>
    (await keys<[string, string]>(store))
      .filter(([owner]) => owner === accountKey)
      .map(([, name]) => name),
  read: async (accountKey, name) => (await get<string>([accountKey, name], store)) ?? null,
  write: (accountKey, name, text) =>
    commitAtOnce(store, (texts) => texts.put(text, [accountKey, name])),
  remove: (accountKey, name) => commitAtOnce(store, (texts) => texts.delete([accountKey, name])),
}
