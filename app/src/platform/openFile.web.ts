import { isShownByBrowsers } from '@hybrid-school/core'
import type { OpenFile } from './openFile.types'

export const openFile: OpenFile = async ({ uri, filename, contentType }) => {
  // A phone's browser often has no PDF viewer, and would save the file without its name.
  const hasViewer = contentType !== 'application/pdf' || navigator.pdfViewerEnabled
  const link = document.createElement('a')
  link.href = uri
  link.rel = 'noopener'
  if (isShownByBrowsers(contentType) && hasViewer) link.target = '_blank'
  else link.download = filename
  link.click()
}
