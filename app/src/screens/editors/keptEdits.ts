import { ItemType } from '@hybrid-school/core'
import * as z from 'zod'
import { readStored, toStored } from '../../offline/storedFormat'
import { documents } from '../../platform/documents'
import { asHtml, ItemValues } from './itemValues'

const withQuestionsAsHtml = (values: ItemValues) => ({
  ...values,
  parts: values.parts.map((part) => ({
    ...part,
    question: part.question && asHtml({ options: [], ...part.question }),
  })),
})

/** Typing that the server does not have yet, and the revision that it started from. */
const KeptEdits = z.object({
  id: z.string(),
  revision: z.int().nullable(),
  values: ItemValues.overwrite(withQuestionsAsHtml),
})
export type KeptEdits = z.infer<typeof KeptEdits>

/** Where one item's unsaved typing is kept on this device. A new item has no id yet. */
export function keptEditsOf(accountKey: string, type: ItemType, itemId = 'new') {
  const name = `edits-${type}-${itemId}`
  return {
    read: async () => readStored(KeptEdits, await documents.read(accountKey, name)),
    write: (edits: KeptEdits) => documents.write(accountKey, name, toStored(edits)),
    forget: () => documents.remove(accountKey, name),
  }
}

/** All the typing that this device keeps for the account. A new item has no `itemId`. */
export async function listKeptEdits(accountKey: string) {
  const found = []
  for (const name of (await documents.names(accountKey)).sort()) {
    const [, named, id] = /^edits-(class|test)-(.+)$/.exec(name) ?? []
    if (!named) continue
    const type = ItemType.parse(named)
    const kept = await keptEditsOf(accountKey, type, id).read()
    if (kept) found.push({ type, itemId: id === 'new' ? undefined : id, title: kept.values.title })
  }
  return found
}
