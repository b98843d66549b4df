import { t } from '@hybrid-school/core'
import { useState, type ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { colors, space } from '../../../theme'
import { Icon, Text } from '../../ui'

/** Scrolls what is wider than the screen, and says so: half a formula can look like a whole one. */
export function Sideways({ children }: { children: ReactNode }) {
  const [frame, setFrame] = useState(Infinity)
  const [content, setContent] = useState(0)
  const overflows = content > frame + 1
  return (
    <View>
      <ScrollView
        horizontal
        tabIndex={overflows ? 0 : undefined}
        onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout.width)}
        onContentSizeChange={setContent}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {overflows && (
        <View aria-hidden style={styles.hint}>
          <Text variant="caption">{t('Scroll sideways')}</Text>
          <Icon name="swap-horizontal" size={14} color={colors.muted} />
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  hint: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: space.xs },
})
