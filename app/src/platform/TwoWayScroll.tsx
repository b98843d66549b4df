import { useMemo, useState } from 'react'
import {
  Animated,
  ScrollView,
  StyleSheet,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native'
import type { TwoWayScrollProps } from './TwoWayScroll.types'

type ScrollEvent = NativeSyntheticEvent<NativeScrollEvent>

/** The top row follows the sideways scroll on the native thread, so it never lags behind the cells. */
export function TwoWayScroll({ content, frozen, onScroll, ...parts }: TwoWayScrollProps) {
  const [scrollX] = useState(() => new Animated.Value(0))
  const translateX = useMemo(() => Animated.multiply(scrollX, -1), [scrollX])
  const [offset] = useState(() => ({ x: 0, y: 0 }))
  const report = (moved: Partial<typeof offset>) => onScroll(Object.assign(offset, moved))
  const follow = Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
    useNativeDriver: true,
    listener: ({ nativeEvent }: ScrollEvent) => report({ x: nativeEvent.contentOffset.x }),
  })

  return (
    <View aria-label={parts.label} style={styles.fill}>
      <View style={[styles.row, { height: frozen.height }]}>
        <View style={frozen}>{parts.corner}</View>
        <View style={styles.clipped}>
          <Animated.View
            style={{ width: content.width, height: frozen.height, transform: [{ translateX }] }}
          >
            {parts.top}
          </Animated.View>
        </View>
      </View>
      <ScrollView
        contentContainerStyle={styles.row}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }: ScrollEvent) => report({ y: nativeEvent.contentOffset.y })}
      >
        <View style={{ width: frozen.width, height: content.height }}>{parts.side}</View>
        <Animated.ScrollView horizontal scrollEventThrottle={16} onScroll={follow}>
          <View style={content}>{parts.children}</View>
        </Animated.ScrollView>
      </ScrollView>
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  clipped: { flex: 1, overflow: 'hidden' },
})
