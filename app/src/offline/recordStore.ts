import pLimit from 'p-limit'
import { createStore } from 'zustand/vanilla'
import type { KeyValueStorage } from './ports'
import { SHELVES, type Plan, type Shelf, type WorkRecords } from './records'
import { readStored, toStored } from './storedFormat'

const SHELF_NAMES = Object.keys(SHELVES) as Shelf[]

/** How each shelf's storage keys begin. Phones hold these, so they never change. */
const KEY_PREFIXES: Record<Shelf, string> = {
  queue: 'queue',
  acknowledged: 'receipt',
  sitting: 'sitting',
  place: 'place',
}

const noRecords = (): WorkRecords => ({ queue: {}, acknowledged: {}, sitting: {}, place: {} })

interface Write {
  shelf: Shelf
  key: string
  value: unknown
}

function withWrites(records: WorkRecords, writes: Write[]): WorkRecords {
  const next: Record<Shelf, Record<string, unknown>> = { ...records }
  for (const shelf of new Set(writes.map((write) => write.shelf))) next[shelf] = { ...next[shelf] }
  for (const { shelf, key, value } of writes) {
    if (value === null) delete next[shelf][key]
    else next[shelf][key] = value
  }
  return next as WorkRecords
}

/** One account's records, a storage key each. `state` never shows what has not been stored. */
export class RecordStore {
  readonly state = createStore(noRecords)
  private readonly inTurn = pLimit(1)
  /** The stored text behind each record in `state`, so that a reload parses only what is new. */
  private texts = new Map<string, string>()

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly accountId: string,
  ) {}

  /** Takes in what is in storage, which another browser tab may have changed. */
  reload(): Promise<void> {
    return this.inTurn(async () => {
      const keys = (await this.storage.getAllKeys()).filter((key) => this.locate(key))
      const stored = new Map(keys.length > 0 ? await this.storage.multiGet(keys) : [])
      const writes: Write[] = []
      for (const storageKey of new Set([...keys, ...this.texts.keys()])) {
        const text = stored.get(storageKey) ?? undefined
        const place = this.locate(storageKey)
        if (!place || text === this.texts.get(storageKey)) continue
        writes.push({ ...place, value: readStored<unknown>(SHELVES[place.shelf], text) ?? null })
        if (text) this.texts.set(storageKey, text)
        else this.texts.delete(storageKey)
      }
      this.show(writes)
    })
  }

  /**
   * Plans changes against the newest records and stores them. Additions are stored before
   * removals, so a kill in between leaves something twice and never leaves nothing.
   */
  change(plan: Plan): Promise<void> {
    return this.inTurn(async () => {
      const changes = plan(this.state.getState())
      const writes = SHELF_NAMES.flatMap((shelf) =>
        Object.entries(changes[shelf] ?? {}).map(([key, value]): Write => ({ shelf, key, value })),
      )
      const additions = writes.filter(({ value }) => value !== null)
      const pairs = additions.map((write): [string, string] => [
        this.storageKey(write),
        toStored(write.value),
      ])
      const removals = writes.filter(({ value }) => value === null).map((w) => this.storageKey(w))
      if (pairs.length > 0) await this.storage.multiSet(pairs)
      if (removals.length > 0) await this.storage.multiRemove(removals)
      for (const [key, text] of pairs) this.texts.set(key, text)
      for (const key of removals) this.texts.delete(key)
      this.show(writes)
    })
  }

  private show(writes: Write[]): void {
    if (writes.length > 0) this.state.setState(withWrites(this.state.getState(), writes), true)
  }

  private storageKey({ shelf, key }: Write): string {
    return `${KEY_PREFIXES[shelf]}/${this.accountId}/${key}`
  }

  private locate(storageKey: string): Omit<Write, 'value'> | undefined {
    const [prefix, accountId, key] = storageKey.split('/')
    const shelf = SHELF_NAMES.find((each) => KEY_PREFIXES[each] === prefix)
    return shelf && key && accountId === this.accountId ? { shelf, key } : undefined
  }
}
