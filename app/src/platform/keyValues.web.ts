import { createStore, get, getMany, keys } from 'idb-keyval'
import { commitAtOnce } from './commitAtOnce.web'
import type { KeyValues } from './keyValues.types'
import { announceStorageChange } from './otherTabs.web'

// In a browser AsyncStorage is localStorage, which Chromium holds in memory for up to a minute
// before it writes to disk. A browser that was killed would lose that much of an essay, or a PIN.
const store = createStore('hybrid-school-values', 'values')

const change = (write: (values: IDBObjectStore) => void) =>
  commitAtOnce(store, write).then(announceStorageChange)

export const keyValues: KeyValues = {
  getItem: async (key) => (await get<string>(key, store)) ?? null,
  setItem: (key, text) => change((values) => values.put(text, key)),
  getAllKeys: () => keys<string>(store),
  async multiGet(wanted) {
    const texts = await getMany<string | undefined>([...wanted], store)
    return wanted.map((key, index) => [key, texts[index] ?? null])
  },
  multiSet: (pairs) => change((values) => pairs.forEach(([key, text]) => values.put(text, key))),
  multiRemove: (unwanted) => change((values) => unwanted.forEach((key) => values.delete(key))),
}
