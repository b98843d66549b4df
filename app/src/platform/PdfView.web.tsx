import { useEffect, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { colors, radius, space } from '../theme'
import type { PdfViewProps } from './PdfView.types'

/** The rules for spans place pdf.js's invisible text over the drawing, to be selected and read aloud. */
const CSS = `
.pdf-pages section { position: relative; overflow: hidden; margin-bottom: ${space.md}px;
  background: ${colors.surface}; outline: 1px solid ${colors.border}; outline-offset: -1px; border-radius: ${radius.sm}px }
.pdf-pages canvas { position: absolute; width: 100%; height: 100% }
.pdf-pages section > div { position: absolute; inset: 0; line-height: 1; text-size-adjust: none }
.pdf-pages :is(span, br) { position: absolute; color: transparent; white-space: pre; transform-origin: 0 0;
  font-size: calc(var(--total-scale-factor) * var(--min-font-size, 1) * var(--font-height, 0px));
  transform: rotate(var(--rotate, 0deg)) scaleX(var(--scale-x, 1)) scale(calc(1 / var(--min-font-size, 1))) }
`

export function PdfView({ file, onError }: PdfViewProps) {
  const scroller = useRef<HTMLDivElement>(null)
  const pages = useRef<HTMLDivElement>(null)
  const [zoomed, setZoomed] = useState(false)

  useEffect(() => {
    let left = false
    let stop: (() => void) | undefined
    import('./pdfPages').then(({ showPdf }) => {
      if (!left) stop = showPdf(file.bytes, scroller.current!, pages.current!, onError)
    }, onError)
    return () => {
      left = true
      stop?.()
    }
  }, [file, onError])

  return (
    <View style={styles.frame}>
      <style>{CSS}</style>
      <div
        ref={scroller}
        role="document"
        aria-label={file.filename}
        tabIndex={0}
        style={{ position: 'absolute', inset: 0, overflow: 'auto' }}
      >
        <div
          ref={pages}
          className="pdf-pages"
          onDoubleClick={() => setZoomed(!zoomed)}
          style={{ width: zoomed ? '200%' : '100%' }}
        />
      </div>
    </View>
  )
}

const styles = StyleSheet.create({ frame: { flex: 1 } })
