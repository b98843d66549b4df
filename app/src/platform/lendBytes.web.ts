import type { LendBytes } from './lendBytes.types'

export const lendBytes: LendBytes = (bytes, _filename, type) => {
  const uri = URL.createObjectURL(new Blob([bytes as Uint8Array<ArrayBuffer>], { type }))
  return { uri, release: () => URL.revokeObjectURL(uri) }
}
