export interface MadeFile {
  bytes: Uint8Array<ArrayBuffer>
  filename: string
  contentType: string
}

/** Resolves to false if the person thought better of it. */
export type HandOver = (file: MadeFile) => Promise<boolean>
