import { t } from '@hybrid-school/core'
import { NavigationContext } from '@react-navigation/native'
import { useContext, useEffect, useState, type ReactNode, type Ref } from 'react'
import {
  KeyboardAvoidingView,
  RefreshControl,
  StyleSheet,
  View,
  type ScrollView,
} from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { restoreFocus } from '../../platform/focus'
import { colors, sizes, space } from '../../theme'
import { FormScroll } from './FormScroll'
import { IconButton } from './IconButton'
import { ChromeContext, Inline } from './layout'
import { Text } from './Text'

interface PageProps {
  title: string
  eyebrow?: string
  /** `true` returns to the screen before. */
  back?: boolean | (() => void)
  /** Icon buttons, beside the title. */
  action?: ReactNode
  /** Buttons in a row, pinned above the keyboard and the home bar. */
  footer?: ReactNode
  onRefresh?: () => unknown
  /** False where a child scrolls by itself. */
  scroll?: boolean
  scrollRef?: Ref<ScrollView>
  /** Keeps a form or a text readable on a laptop. */
  narrow?: boolean
  children?: ReactNode
}

export function Page({
  footer,
  onRefresh,
  scroll = true,
  scrollRef,
  narrow,
  children,
  ...heading
}: PageProps) {
  const { aboveTabBar, notice } = useContext(ChromeContext)
  const insets = useSafeAreaInsets()
  const [refreshing, setRefreshing] = useState(false)
  const column = [styles.column, { maxWidth: narrow ? sizes.narrowPage : sizes.widePage }]
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: aboveTabBar ? 0 : insets.bottom,
  }

  // A screen that was loading puts a new page in the place of the one that had the focus.
  useEffect(restoreFocus, [])

  async function refresh() {
    setRefreshing(true)
    try {
      await onRefresh?.()
    } finally {
      setRefreshing(false)
    }
  }

  return (
    <View role="main" style={[styles.page, safeArea]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={[column, styles.header]}>
          <PageHeading {...heading} />
        </View>
        {scroll ? (
          <FormScroll
            ref={scrollRef}
            tabIndex={0}
            contentContainerStyle={[column, styles.content]}
            refreshControl={
              onRefresh && (
                <RefreshControl refreshing={refreshing} onRefresh={() => void refresh()} />
              )
            }
          >
            {notice}
            {children}
          </FormScroll>
        ) : (
          <View style={[column, styles.fill]}>
            {notice}
            {children}
          </View>
        )}
        {!!footer && <Inline style={[column, styles.footer]}>{footer}</Inline>}
      </KeyboardAvoidingView>
    </View>
  )
}

function PageHeading({
  title,
  eyebrow,
  back,
  action,
}: Pick<PageProps, 'title' | 'eyebrow' | 'back' | 'action'>) {
  const navigation = useContext(NavigationContext)
  const { sampleData } = useContext(ChromeContext)
  const goBack = typeof back === 'function' ? back : () => navigation?.goBack()
  return (
    <>
      {!!back && <IconButton icon="chevron-back" label={t('Go back')} onPress={goBack} />}
      <View style={styles.fill}>
        <Inline style={styles.eyebrow}>
          {!!eyebrow && (
            <Text variant="eyebrow" numberOfLines={2} maxFontSizeMultiplier={1.3}>
              {eyebrow}
            </Text>
          )}
          {sampleData && !back && (
            <Text variant="eyebrow" color="muted" maxFontSizeMultiplier={1.3}>
              {t('Sample data')}
            </Text>
          )}
        </Inline>
        <Text
          variant={back ? 'heading' : 'title'}
          level={1}
          numberOfLines={3}
          maxFontSizeMultiplier={1.2}
        >
          {title}
        </Text>
      </View>
      {action}
    </>
  )
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.canvas },
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center', paddingHorizontal: space.xl, gap: space.md },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: space.xl,
    paddingBottom: space.sm,
  },
  eyebrow: { rowGap: 0, marginBottom: 2 },
  content: { flexGrow: 1, paddingTop: space.xs, paddingBottom: space.xxl },
  footer: { paddingVertical: space.md },
})
