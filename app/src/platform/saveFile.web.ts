import { clearLeftovers, PRINT_FRAME } from './leftovers.web'
import type { HandOver, MadeFile } from './saveFile.types'

const DOWNLOAD_STARTS_WITHIN_MS = 60_000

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

const PRINT_CSS = `@page { size: A4; margin: 0 } body { margin: 0 }
img { display: block; width: 100%; height: 99vh; object-fit: contain; break-inside: avoid }`

/** Prints pictures of the pages, which needs no PDF viewer in the browser. */
export const printFile: HandOver = async ({ bytes }) => {
  const pictures = await (await import('./pdfPages')).drawForPrint(bytes)
  // Not every browser tells when its dialog has closed, so a frame stays until the next replaces it.
  clearLeftovers()
  const frame = document.createElement('iframe')
  frame.id = PRINT_FRAME
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden'
  frame.srcdoc = `<!doctype html><style>${PRINT_CSS}</style>${pictures.map((src) => `<img alt="" src="${src}">`).join('')}`
  await new Promise((loaded) => {
    frame.onload = loaded
    document.body.append(frame)
  })
  frame.contentWindow?.print()
  return true
}
