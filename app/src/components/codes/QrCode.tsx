import encodeQR from 'qr'
import { useMemo } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { colors, radius } from '../../theme'

/** Readers need this many blank squares around a code. */
const QUIET_ZONE = 4

// eslint-disable-next-line lingui/no-unlocalized-strings -- an SVG path
const squareAt = (x: number, y: number) => `M${x} ${y}h1v1h-1z`

export function QrCode({ text, label }: { text: string; label: string }) {
  const { size, path } = useMemo(() => {
    const rows = encodeQR(text, 'raw', { border: QUIET_ZONE })
    const squares = rows.flatMap((row, y) => row.map((dark, x) => (dark ? squareAt(x, y) : '')))
    return { size: rows.length, path: squares.join('') }
  }, [text])
  return (
    <View accessible role="img" aria-label={label} style={styles.paper}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${size} ${size}`}>
        <Path d={path} fill={colors.navy} />
      </Svg>
    </View>
  )
}

const styles = StyleSheet.create({
  paper: {
    width: '100%',
    maxWidth: 420,
    aspectRatio: 1,
    alignSelf: 'center',
    borderRadius: radius.md,
    backgroundColor: colors.surface,
  },
})
