import { FileMode, type File, type FileHandle } from 'expo-file-system'

export function atOffset<Result>(
  file: File,
  mode: FileMode,
  offset: number,
  work: (handle: FileHandle) => Result,
): Result {
  const handle = file.open(mode)
  try {
    handle.offset = offset
    return work(handle)
  } finally {
    handle.close()
  }
}

/** `File.slice` would load the whole file first. */
export const readBytesAt = (file: File, offset: number, length: number) =>
  atOffset(file, FileMode.ReadOnly, offset, (handle) => handle.readBytes(length))
