import { t } from '@hybrid-school/core'
import type { ReactNode } from 'react'
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { colors, radius, space } from '../../theme'
import { oncePerTap } from './doubleTap'
import { FormScroll } from './FormScroll'
import { IconButton } from './IconButton'
import { ChromeContext, Inline } from './layout'
import { Text } from './Text'

const WIDTH = 520
const ONE_COLUMN = { wide: false }

export interface SheetFrameProps {
  title: string
  onClose: () => void
  /** Buttons in a row, pinned under the content. */
  footer?: ReactNode
  /** False where a child scrolls by itself. */
  scroll?: boolean
  children?: ReactNode
}

/** At the foot of a phone's screen, and in the middle of a larger one. */
export function SheetFrame({
  title,
  onClose,
  footer,
  scroll = true,
  children,
  overlay,
}: SheetFrameProps & { overlay?: ReactNode }) {
  const insets = useSafeAreaInsets()
  const centered = useWindowDimensions().width > WIDTH
  return (
    // No animation: iOS drops a modal that is presented while another is still fading out.
    <Modal
      transparent
      statusBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
      supportedOrientations={['portrait', 'landscape']}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { paddingTop: insets.top }, centered && styles.centered]}
      >
        <View
          style={[
            styles.panel,
            { paddingBottom: insets.bottom + space.lg },
            centered && styles.dialog,
            !scroll && styles.tall,
          ]}
        >
          <View style={styles.header}>
            <Text variant="heading" level={2} style={styles.fill}>
              {title}
            </Text>
            <IconButton
              icon="close"
              label={t(/* translators: a verb */ 'Close')}
              onPress={onClose}
            />
          </View>
          <ChromeContext value={ONE_COLUMN}>
            {scroll ? (
              <FormScroll tabIndex={0} contentContainerStyle={styles.content}>
                {children}
              </FormScroll>
            ) : (
              <View style={[styles.content, styles.fill]}>{children}</View>
            )}
          </ChromeContext>
          {!!footer && <Inline style={styles.footer}>{footer}</Inline>}
        </View>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={oncePerTap(onClose)}
          style={[StyleSheet.absoluteFill, styles.outside]}
        />
      </KeyboardAvoidingView>
      {overlay}
    </Modal>
  )
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    justifyContent: 'flex-end',
    alignItems: 'center',
    backgroundColor: colors.scrim,
  },
  centered: { justifyContent: 'center' },
  outside: { zIndex: 0 },
  panel: {
    zIndex: 1,
    width: '100%',
    maxWidth: WIDTH,
    maxHeight: '92%',
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.canvas,
  },
  dialog: { borderRadius: radius.card },
  tall: { height: '92%' },
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.xl,
    paddingBottom: space.sm,
  },
  content: { gap: space.md, paddingHorizontal: space.xl, paddingVertical: space.xs },
  footer: { paddingHorizontal: space.xl, paddingTop: space.lg },
})
