import type { KeyValueStorage } from '../ports'

/** AsyncStorage's behaviour over a map, with a disk that can be made full. */
export class MemoryStorage implements KeyValueStorage {
  readonly texts = new Map<string, string>()
  full = false

  getAllKeys = async () => [...this.texts.keys()]

  multiGet = async (keys: string[]) =>
    keys.map((key) => [key, this.texts.get(key) ?? null] as const)

  multiSet = async (pairs: [string, string][]) => {
    if (this.full) throw new Error('database or disk is full')
    for (const [key, text] of pairs) this.texts.set(key, text)
  }

  multiRemove = async (keys: string[]) => keys.forEach((key) => this.texts.delete(key))
}
