import type { LentFile } from './mediaStore.types'

/** Gives bytes an address for a picture or a player. Nothing of them is left once it is released. */
export type LendBytes = (bytes: Uint8Array, filename: string, contentType: string) => LentFile
