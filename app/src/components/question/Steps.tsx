import { memo, useEffect, useRef, type ReactNode } from 'react'
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native'
import { colors, radius, sizes, space } from '../../theme'
import { Inline, Text } from '../ui'

/** With more steps than this, the gaps would take up the line. */
const MAX_SEPARATED = 24

interface StepsProps {
  done: boolean[]
  current: number
  /** Names the line for screen readers. */
  label: string
  caption: string
  /** Goes beside the caption. */
  children: ReactNode
}

const Step = memo(function Step({ isDone, isCurrent }: { isDone: boolean; isCurrent: boolean }) {
  return <View style={[styles.step, isDone && styles.done, isCurrent && styles.current]} />
})

/** One segment for each block or question: dark when done, orange where the student is. */
export function Steps({ done, current, label, caption, children }: StepsProps) {
  // Turning the page takes the keyboard and the screen reader from its foot back to its top.
  const top = useRef<View>(null)
  const shown = useRef(current)
  useEffect(() => {
    if (shown.current === current || !top.current) return
    shown.current = current
    if (Platform.OS === 'web') top.current.focus()
    else AccessibilityInfo.sendAccessibilityEvent(top.current, 'focus')
  }, [current])

  return (
    <View style={styles.whole}>
      <Inline spread style={styles.top}>
        <View ref={top} accessible tabIndex={-1}>
          <Text variant="caption">{caption}</Text>
        </View>
        {children}
      </Inline>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={done.length}
        aria-valuenow={done.filter(Boolean).length}
        style={[styles.line, done.length <= MAX_SEPARATED && styles.separated]}
      >
        {done.map((isDone, index) => (
          <Step key={index} isDone={isDone} isCurrent={index === current} />
        ))}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  whole: { gap: space.xs, marginTop: -space.xs, marginBottom: space.sm },
  top: { minHeight: sizes.touch, alignContent: 'center' },
  line: { flexDirection: 'row' },
  separated: { gap: 5 },
  step: { flex: 1, height: 6, borderRadius: radius.pill, backgroundColor: colors.track },
  done: { backgroundColor: colors.navy },
  current: { backgroundColor: colors.accent },
})
