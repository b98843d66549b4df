import { t, uploadSizeProblem } from '@hybrid-school/core'
import * as z from 'zod'
import { WAITING } from '../../components/richText/editing/media'
import type { MediaBytes } from '../../components/richText/editing/types'
import { readStored, toStored } from '../../offline/storedFormat'
import { documents } from '../../platform/documents'
import { newId } from '../../platform/ids'
import type { PickedFile } from '../../platform/pickFile.types'

const Kept = z.object({ name: z.string(), dataUrl: z.string() })

const WAITING_SRC = new RegExp(String.raw`(?<=src=\\")${WAITING}[\w-]+`, 'g')

/** The `src` of each picture or sound, in any text of these values, that has yet to be uploaded. */
export const waitingIn = (values: unknown): string[] => [
  ...new Set(JSON.stringify(values).match(WAITING_SRC)),
]

/** A multiple of three, so that the pieces' base64 can be joined. */
const ENCODED_AT_ONCE = 24 * 1024

export async function toMediaBytes({ name, type, bytes, read }: PickedFile): Promise<MediaBytes> {
  const all = await read(0, bytes)
  let base64 = ''
  for (let at = 0; at < bytes; at += ENCODED_AT_ONCE) {
    base64 += btoa(String.fromCharCode(...all.subarray(at, at + ENCODED_AT_ONCE)))
  }
  return { name, dataUrl: `data:${type};base64,${base64}` }
}

export const kindOf = ({ type }: { type: string }) =>
  type.startsWith('audio/') ? 'sound' : 'picture'

export function refuseIfTooLarge(file: PickedFile) {
  const problem = uploadSizeProblem(kindOf(file), file.bytes)
  if (problem) throw new Error(t(problem))
}

/** An item's pictures and sounds wait on the device, beside its kept typing, until they are uploaded. */
export function waitingMediaOf(accountKey: string, itemId: string) {
  const prefix = `waiting-${itemId}-`
  const nameOf = (src: string) => src.replace(WAITING, prefix)
  return {
    async add(file: MediaBytes) {
      const src = WAITING + newId()
      await documents.write(accountKey, nameOf(src), toStored(file)).catch(() => {
        throw new Error(t('This device has no room for {name}.', { name: file.name }))
      })
      return src
    },
    read: async (src: string) => readStored(Kept, await documents.read(accountKey, nameOf(src))),
    remove: (src: string) => documents.remove(accountKey, nameOf(src)),
    async keepOnly(sources: string[]) {
      const wanted = sources.map(nameOf)
      for (const name of await documents.names(accountKey)) {
        if (name.startsWith(prefix) && !wanted.includes(name))
          await documents.remove(accountKey, name)
      }
    },
  }
}
