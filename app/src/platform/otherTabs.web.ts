import type { OtherTabs } from './otherTabs.types'

const storageChanges = new BroadcastChannel('hybrid-school-storage')

/** The tab that sends this does not hear it. */
export const announceStorageChange = () => storageChanges.postMessage(null)

export const otherTabs: OtherTabs = {
  async exclusive(name, task) {
    // A page on plain HTTP gets no locks. Two tabs may then both send an entry, which is harmless.
    await (window.isSecureContext ? navigator.locks.request(name, task) : task())
  },
  onStorageChange(listener) {
    storageChanges.addEventListener('message', listener)
    return () => storageChanges.removeEventListener('message', listener)
  },
}
