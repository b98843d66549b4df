import type { OtherTabs } from './otherTabs.types'

export const otherTabs: OtherTabs = {
  async exclusive(name, task) {
    // A page on plain HTTP gets no locks. Two tabs may then both send an entry, which is harmless.
    await (window.isSecureContext ? navigator.locks.request(name, task) : task())
  },
  onStorageChange(listener) {
    window.addEventListener('storage', listener)
    return () => window.removeEventListener('storage', listener)
  },
}
