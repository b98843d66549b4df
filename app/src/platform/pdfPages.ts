import { t } from '@hybrid-school/core'
import { getDocument, TextLayer, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs'
// Loaded like this, pdf.js parses in the page and fetches no script of its own.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs'

/** Pages are drawn larger than they are shown, to stay sharp when zoomed in. */
const OVERSIZE = 2
const WIDEST_CANVAS = 2000

const PRINT_SCALE = 200 / 72

// pdf.js takes the buffer for its own, so it gets a copy.
const load = (bytes: Uint8Array) => getDocument({ data: bytes.slice(), isEvalSupported: false })

/** Every page as a picture of 200 dots an inch. */
export async function drawForPrint(bytes: Uint8Array) {
  const loading = load(bytes)
  try {
    const pdf = await loading.promise
    const canvas = document.createElement('canvas')
    const pictures: string[] = []
    for (let number = 1; number <= pdf.numPages; number++) {
      const page = await pdf.getPage(number)
      const viewport = page.getViewport({ scale: PRINT_SCALE })
      canvas.width = viewport.width
      canvas.height = viewport.height
      await page.render({ canvas, viewport, intent: 'print' }).promise
      pictures.push(canvas.toDataURL())
    }
    return pictures
  } finally {
    void loading.destroy()
  }
}

async function draw(page: PDFPageProxy, sheet: HTMLElement) {
  const natural = page.getViewport({ scale: 1 })
  const pixels = Math.min(WIDEST_CANVAS, sheet.clientWidth * devicePixelRatio * OVERSIZE)
  const viewport = page.getViewport({ scale: pixels / natural.width })
  const canvas = document.createElement('canvas')
  canvas.width = viewport.width
  canvas.height = viewport.height
  const text = document.createElement('div')
  text.style.setProperty('--total-scale-factor', `calc(var(--sheet-width) / ${natural.width})`)
  sheet.replaceChildren(canvas, text)
  await page.render({ canvas, viewport }).promise
  await new TextLayer({
    textContentSource: page.streamTextContent(),
    container: text,
    viewport: natural,
  }).render()
}

/** Lays out every page, and keeps only those near the screen drawn. Returns how to stop. */
export function showPdf(
  bytes: Uint8Array,
  scroller: HTMLElement,
  into: HTMLElement,
  onError: () => void,
) {
  const loading = load(bytes)
  const sheets: Element[] = []
  const fail = () => {
    if (!loading.destroyed) onError()
  }

  const nearby = new IntersectionObserver(
    async (entries) => {
      for (const { target, isIntersecting } of entries) {
        if (!isIntersecting) target.replaceChildren()
        else {
          await loading.promise
            .then((pdf) => pdf.getPage(sheets.indexOf(target) + 1))
            .then((page) => draw(page, target as HTMLElement))
            .catch(fail)
        }
      }
    },
    { root: scroller, rootMargin: '100% 0px' },
  )
  const resized = new ResizeObserver(() =>
    into.style.setProperty('--sheet-width', String(into.clientWidth)),
  )
  resized.observe(into)

  async function layOut() {
    const pdf = await loading.promise
    const { width, height } = (await pdf.getPage(1)).getViewport({ scale: 1 })
    for (let number = 1; number <= pdf.numPages; number++) {
      const sheet = document.createElement('section')
      sheet.ariaLabel = t('Page {page} of {pages}', { page: number, pages: pdf.numPages })
      sheet.style.aspectRatio = `${width} / ${height}`
      sheets.push(sheet)
      into.append(sheet)
      nearby.observe(sheet)
    }
  }
  layOut().catch(fail)

  return () => {
    nearby.disconnect()
    resized.disconnect()
    into.replaceChildren()
    void loading.destroy()
  }
}
