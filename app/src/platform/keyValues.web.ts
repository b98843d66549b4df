import { createStore, delMany, getMany, keys, setMany } from 'idb-keyval'
import type { WorkStorage } from './ports'

const NAME = 'hybrid-school-work'

// In a browser AsyncStorage is localStorage, which Chromium holds in memory for up to a minute
// before it writes to disk. A browser that was killed would lose that much of an essay.
const store = createStore(NAME, 'records')
const otherTabs = new BroadcastChannel(NAME)
const announce = () => otherTabs.postMessage(null)

export const workStorage: WorkStorage = {
  getAllKeys: () => keys<string>(store),
  async multiGet(wanted) {
    const texts = await getMany<string | undefined>(wanted, store)
    return wanted.map((key, index) => [key, texts[index] ?? null])
  },
  multiSet: (pairs) => setMany(pairs, store).then(announce),
  multiRemove: (unwanted) => delMany(unwanted, store).then(announce),
  onOtherTabWrite(listener) {
    otherTabs.addEventListener('message', listener)
    return () => otherTabs.removeEventListener('message', listener)
  },
}
