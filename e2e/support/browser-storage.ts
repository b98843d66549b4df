import type { Page } from '@playwright/test'

/** A value is a text, or the bytes of a blob. */
type Entry = [key: IDBValidKey, value: string | number[]]
export type BrowserStorage = { name: string; version: number; stores: Record<string, Entry[]> }[]

// These run in the page as source text, where the helpers that a compiler adds do not exist.
const SETTLED = `(request) => new Promise((resolve, reject) => {
  request.onsuccess = request.oncomplete = () => resolve(request.result)
  request.onerror = () => reject(request.error)
})`

/** Every IndexedDB database of the page's origin, which is where the web app keeps all it stores. */
export const readBrowserStorage = (page: Page) =>
  page.evaluate<BrowserStorage>(`(async (settled) => {
    const found = []
    for (const { name, version } of await indexedDB.databases()) {
      const database = await settled(indexedDB.open(name))
      const stores = {}
      for (const storeName of database.objectStoreNames) {
        const store = database.transaction(storeName).objectStore(storeName)
        const [keys, values] = await Promise.all([store.getAllKeys(), store.getAll()].map(settled))
        stores[storeName] = await Promise.all(values.map(async (value, at) => [
          keys[at],
          value instanceof Blob ? [...new Uint8Array(await value.arrayBuffer())] : value,
        ]))
      }
      found.push({ name, version, stores })
    }
    return found
  })(${SETTLED})`)

/** Call it on a page of the origin that is not the app, before the app has ever run there. */
export const writeBrowserStorage = (page: Page, storage: BrowserStorage) =>
  page.evaluate(`(async (settled, storage) => {
    for (const { name, version, stores } of storage) {
      const opening = indexedDB.open(name, version)
      opening.onupgradeneeded = () => {
        for (const [storeName, entries] of Object.entries(stores)) {
          const store = opening.result.createObjectStore(storeName)
          for (const [key, value] of entries) {
            store.put(Array.isArray(value) ? new Blob([new Uint8Array(value)]) : value, key)
          }
        }
      }
      ;(await settled(opening)).close()
    }
  })(${SETTLED}, ${JSON.stringify(storage)})`)
