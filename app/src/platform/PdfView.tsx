import { useEffect, useState } from 'react'
import { StyleSheet } from 'react-native'
import Pdf from 'react-native-pdf'
import { colors } from '../theme'
import { cacheFile } from './cachedFile'
import type { PdfViewProps } from './PdfView.types'

const FIT_WIDTH = 0

export function PdfView({ file, onError }: PdfViewProps) {
  const [source, setSource] = useState<{ uri: string }>()
  useEffect(() => {
    try {
      const cached = cacheFile('viewed', file)
      setSource({ uri: cached.uri })
      return () => {
        if (cached.exists) cached.delete()
      }
    } catch {
      onError()
    }
  }, [file, onError])
  if (!source) return null
  return (
    <Pdf
      source={source}
      trustAllCerts={false}
      fitPolicy={FIT_WIDTH}
      maxScale={4}
      onError={onError}
      style={styles.pdf}
    />
  )
}

const styles = StyleSheet.create({ pdf: { flex: 1, backgroundColor: colors.canvas } })
