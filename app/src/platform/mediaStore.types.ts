/** A stored file, lent to a player or a viewer. */
export interface LentFile {
  uri: string
  release(): void
}

/** A folder of downloaded files. Offsets are multiples of `PIECE_BYTES`. */
export interface MediaStore {
  /** How many bytes each file holds, by name. */
  sizes(): Promise<Record<string, number>>
  /** Creates the file if need be. `offset` is never past its end. */
  write(name: string, offset: number, bytes: Uint8Array<ArrayBuffer>): Promise<void>
  readPiece(name: string, offset: number): Promise<Uint8Array<ArrayBuffer>>
  remove(name: string): Promise<void>
  /** Moves another folder's files here. After a kill it goes on with those that are left. */
  takeFrom(folderName: string): Promise<void>
  /** Null where the device will not say. */
  freeBytes(): Promise<number | null>
  lend(name: string, contentType: string): Promise<LentFile>
}

export type OpenMediaStore = (folderName: string) => MediaStore
