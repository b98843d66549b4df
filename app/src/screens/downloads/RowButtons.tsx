import type { ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { TEXT_SCALE } from '../../theme'

/** With text this much larger, two buttons side by side would leave a title no room for a word. */
const STACK_FROM = 1.4

export function RowButtons({ children }: { children: ReactNode }) {
  const stacked = useWindowDimensions().fontScale * TEXT_SCALE >= STACK_FROM
  return <View style={[styles.buttons, !stacked && styles.beside]}>{children}</View>
}

const styles = StyleSheet.create({
  buttons: { alignItems: 'center' },
  beside: { flexDirection: 'row' },
})
