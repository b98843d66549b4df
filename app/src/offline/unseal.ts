import {
  PIECE_BYTES,
  sealKeySource,
  type MediaFile,
  type SealedContent,
  type Test,
} from '@hybrid-school/core'
import { decrypt } from '../platform/decrypt'
import type { MediaStore } from '../platform/mediaStore.types'
import { sha256 } from '../platform/sha256'

const keyOf = (testId: string, startCode: string) =>
  sha256(new TextEncoder().encode(sealKeySource(testId, startCode)))

/** A sealed test with its questions, or undefined if this is not its code. */
export async function unsealTest(test: Test, startCode: string): Promise<Test | undefined> {
  const { sealedContent = '', ...rest } = test
  const sealed = Uint8Array.from(atob(sealedContent), (letter) => letter.charCodeAt(0))
  const opened = await decrypt(await keyOf(test.id, startCode), sealed).catch(() => undefined)
  return opened && { ...rest, ...(JSON.parse(new TextDecoder().decode(opened)) as SealedContent) }
}

/** The stored file stays sealed, since a sibling on the same phone may sit the test later. */
export async function unsealFile(
  files: MediaStore,
  { name, bytes }: Pick<MediaFile, 'name' | 'bytes'>,
  testId: string,
  startCode: string,
) {
  const sealed = new Uint8Array(bytes)
  for (let offset = 0; offset < bytes; offset += PIECE_BYTES) {
    sealed.set(await files.readPiece(name, offset), offset)
  }
  return decrypt(await keyOf(testId, startCode), sealed)
}
