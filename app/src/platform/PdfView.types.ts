import type { MadeFile } from './saveFile.types'

export interface PdfViewProps {
  file: MadeFile
  /** Must be the same function from one render to the next. */
  onError: () => void
}
