import { RECEIPTS_KEPT_MS, type Wording } from '@hybrid-school/core'
import * as z from 'zod'
import type { KeyValueStorage } from './ports'
import { readStored, toStored } from './storedFormat'

const PREFIX = 'kept/'

/** For all accounts together: under half of what `withRoomForWork` asks of Android. */
const MAX_KEPT_BYTES = 30_000_000
/** Unsent answers come first. */
export const KEPT_ON_FULL_DISK_BYTES = 1_000_000
const TIDY_EVERY_CHARACTERS = 100_000

const Dated = z.object({ at: z.number() })
const Noticed = z.object({ id: z.string(), noticedAt: z.number() })
const KeptReceipt = Dated.extend({ receipt: z.string() })
const KeptWordings = Dated.extend({ wordings: z.array(z.custom<Wording>()) })

const receiptKeysIn = async (storage: KeyValueStorage, prefix: string) =>
  (await storage.getAllKeys()).filter((key) => key.startsWith(prefix) && key.endsWith('/receipt'))

export async function accountsWithReceipts(storage: KeyValueStorage) {
  return [...new Set((await receiptKeysIn(storage, PREFIX)).map((key) => key.split('/')[1]!))]
}

/** Removes what is too old, then the oldest of the rest, as those are the likeliest to be backed up. */
export async function tidyKeptWork(storage: KeyValueStorage, now: number, room = MAX_KEPT_BYTES) {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(PREFIX))
  const items = new Map<string, { keys: string[]; at: number; bytes: number }>()
  for (const [key, text] of keys.length > 0 ? await storage.multiGet(keys) : []) {
    const at = readStored(Dated, text)?.at
    if (at === undefined) continue
    const name = key.slice(0, key.lastIndexOf('/'))
    const item = items.get(name) ?? { keys: [], at, bytes: 0 }
    const bytes = item.bytes + key.length + new TextEncoder().encode(text!).length
    items.set(name, { keys: [...item.keys, key], at: Math.max(item.at, at), bytes })
  }
  const unwanted = [...items.values()]
    .sort((a, b) => b.at - a.at)
    .filter(({ at, bytes }) => (room -= bytes) < 0 || now - at > RECEIPTS_KEPT_MS)
  if (unwanted.length > 0) await storage.multiRemove(unwanted.flatMap(({ keys }) => keys))
}

/**
 * One account's receipts, and the wording of the questions that they answer. They are read only
 * after a restore, so they stay out of the records that screens and the sender load.
 */
export class KeptWork {
  private readonly prefix: string
  private untidied = TIDY_EVERY_CHARACTERS
  private restore: z.infer<typeof Noticed> | undefined

  constructor(
    private readonly storage: KeyValueStorage,
    accountId: string,
    private readonly now: () => number,
  ) {
    this.prefix = `${PREFIX}${accountId}/`
  }

  /** The last restore for which this account's receipts have been returned. */
  async lastRestore() {
    const stored = this.restore ?? (await this.read('restore', Noticed))
    return (this.restore ??= stored ?? { id: '', noticedAt: -Infinity })
  }

  async noteRestore(id: string) {
    this.restore = { id, noticedAt: this.now() }
    await this.write([['restore', this.restore]])
  }

  /** `receipts` are by item id. Each covers all the work on its item, so it replaces the last. */
  keepReceipts(receipts: Record<string, string>) {
    const at = this.now()
    return this.write(
      Object.entries(receipts).map(([itemId, receipt]) => [`${itemId}/receipt`, { at, receipt }]),
    )
  }

  async keepWordings(itemId: string, added: Wording[]) {
    const all = [...(await this.wordingsOf(itemId)), ...added]
    const wordings = [...new Map(all.map((each) => [`${each.id} ${each.revision}`, each])).values()]
    await this.write([[`${itemId}/wording`, { at: this.now(), wordings }]])
  }

  async wordingsOf(itemId: string) {
    return (await this.read(`${itemId}/wording`, KeptWordings))?.wordings ?? []
  }

  receiptFor(itemId: string) {
    return this.read(`${itemId}/receipt`, KeptReceipt)
  }

  async itemsWithReceipts() {
    return (await receiptKeysIn(this.storage, this.prefix)).map((key) => key.split('/')[2]!)
  }

  private async read<Value>(name: string, schema: z.ZodType<Value>) {
    const [pair] = await this.storage.multiGet([this.prefix + name])
    return readStored(schema, pair?.[1])
  }

  /** A full disk must not keep work from being sent, so a spare copy that does not fit is let go. */
  private async write(values: [name: string, value: unknown][]) {
    if (values.length === 0) return
    const pairs = values.map(([name, value]): [string, string] => [
      this.prefix + name,
      toStored(value),
    ])
    try {
      await this.storage.multiSet(pairs)
      for (const [, text] of pairs) this.untidied += text.length
      if (this.untidied < TIDY_EVERY_CHARACTERS) return
      this.untidied = 0
      await tidyKeptWork(this.storage, this.now())
    } catch {
      await tidyKeptWork(this.storage, this.now(), KEPT_ON_FULL_DISK_BYTES).catch(() => undefined)
    }
  }
}
