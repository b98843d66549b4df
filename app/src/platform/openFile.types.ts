export interface FileToOpen {
  /** A file lent by the media store, or a signed address on the server. */
  uri: string
  filename: string
  /** As the server gives it, which is never a type that can run script. */
  contentType: string
}

/** Hands a file to whatever the device has for showing it. */
export type OpenFile = (file: FileToOpen) => Promise<void>
