import { t } from '@hybrid-school/core'
import { StyleSheet, View } from 'react-native'
import { colors, radius, space } from '../../theme'
import { Card } from './Card'

/** The shape of a list, shown while it loads. */
export function Skeleton({ rows = 3 }: { rows?: number }) {
  return (
    <Card accessible role="progressbar" aria-label={t('Loading')} style={styles.card}>
      {Array.from({ length: rows }, (_, index) => (
        <View key={index} style={styles.row}>
          <View style={styles.tile} />
          <View style={styles.lines}>
            <View style={[styles.line, { width: '70%' }]} />
            <View style={[styles.line, { width: '40%' }]} />
          </View>
        </View>
      ))}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: space.xl },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  tile: { width: 40, height: 40, borderRadius: radius.md, backgroundColor: colors.divider },
  lines: { flex: 1, gap: space.sm },
  line: { height: 10, borderRadius: radius.pill, backgroundColor: colors.divider },
})
