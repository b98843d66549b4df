import type { Readable } from 'node:stream'
import type { DataStore } from '@tus/server'

/** Both ends are included, as in an HTTP range. */
export interface ByteRange {
  start: number
  end: number
}

const KEY_PATTERN = /^[\w-]+(\/[\w-][\w.-]*)*$/

/** A key is also a safe relative path. */
export const isStorageKey = (key: string) => KEY_PATTERN.test(key)

/** Where media and reports are kept. Keys look like `reports/ID.pdf`, and never hold users' text. */
export interface Storage {
  /** Resolves once the whole object is safely stored. Until then, nothing of it can be read. */
  put(key: string, content: Readable | Uint8Array): Promise<void>
  /** Undefined if there is no such object. */
  read(key: string, range?: ByteRange): Promise<Readable | undefined>
  /** Does nothing if there is no such object. */
  remove(key: string): Promise<void>
  /** The keys of all whole objects, in no order. Unfinished uploads are not among them. */
  keys(): AsyncIterable<string>
  /** Lends the object as a file on this machine, for programs that must seek in it. */
  withFile<Result>(
    key: string,
    use: (path: string) => Promise<Result>,
    signal?: AbortSignal,
  ): Promise<Result>
  /**
   * Where unfinished uploads are gathered. Bytes are stored by their offset, so a request that is
   * still draining into one process does no harm to its retry in another, and no lock is shared.
   */
  openUploads(): Promise<DataStore>
  /** Safely stores a finished upload under `key`. Safe to repeat until the upload is removed. */
  keepUpload(uploadId: string, key: string): Promise<void>
}
