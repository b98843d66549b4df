import type { HandOver, MadeFile } from './saveFile.types'

const DOWNLOAD_STARTS_WITHIN_MS = 60_000
const PRINT_FRAME = 'print-frame'

const toFile = ({ bytes, filename, contentType }: MadeFile) =>
  new File([bytes], filename, { type: contentType })

export const saveFile: HandOver = async (file) => {
  const link = document.createElement('a')
  link.href = URL.createObjectURL(toFile(file))
  link.download = file.filename
  link.click()
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_STARTS_WITHIN_MS)
  return true
}

/** A browser with no share sheet downloads the file instead. */
export const shareFile: HandOver = async (file) => {
  const shared = { files: [toFile(file)], title: file.filename }
  if (!navigator.canShare?.(shared)) return saveFile(file)
  try {
    await navigator.share(shared)
    return true
  } catch (error) {
    if (error instanceof DOMException && error.name === 'AbortError') return false
    throw error
  }
}

/** Prints the PDF itself, from a frame. A browser that cannot show PDFs downloads it instead. */
export const printFile: HandOver = async (file) => {
  if (!navigator.pdfViewerEnabled) return saveFile(file)
  // Nothing tells when the dialog has closed, so a frame stays until the next one replaces it.
  const last = document.querySelector<HTMLIFrameElement>(`#${PRINT_FRAME}`)
  if (last) URL.revokeObjectURL(last.src)
  last?.remove()

  const frame = document.createElement('iframe')
  frame.id = PRINT_FRAME
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden'
  frame.src = URL.createObjectURL(toFile(file))
  await new Promise((loaded) => {
    frame.onload = loaded
    document.body.append(frame)
  })
  frame.contentWindow?.print()
  return true
}
