import { createStore, delMany, get, getMany, keys, set, setMany } from 'idb-keyval'
import type { KeyValues } from './keyValues.types'
import { announceStorageChange } from './otherTabs.web'

// In a browser AsyncStorage is localStorage, which Chromium holds in memory for up to a minute
// before it writes to disk. A browser that was killed would lose that much of an essay, or a PIN.
const store = createStore('hybrid-school-values', 'values')

export const keyValues: KeyValues = {
  getItem: async (key) => (await get<string>(key, store)) ?? null,
  setItem: (key, text) => set(key, text, store).then(announceStorageChange),
  getAllKeys: () => keys<string>(store),
  async multiGet(wanted) {
    const texts = await getMany<string | undefined>([...wanted], store)
    return wanted.map((key, index) => [key, texts[index] ?? null])
  },
  multiSet: (pairs) => setMany(pairs as [string, string][], store).then(announceStorageChange),
  multiRemove: (unwanted) => delMany([...unwanted], store).then(announceStorageChange),
}
