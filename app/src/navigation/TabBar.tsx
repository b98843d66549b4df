import { t } from '@hybrid-school/core'
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs'
import { StyleSheet, View } from 'react-native'
import { BrandMark } from '../components/BrandMark'
import { Icon, Inline, Tappable, Text, useWideLayout, type IconName } from '../components/ui'
import { colors, fonts, radius, shadows, sizes, space } from '../theme'
import { TAB_NAMES } from './tabNames'
import type { TabName } from './types'

const ICONS: Record<TabName, IconName> = {
  Home: 'home-outline',
  Offline: 'download-outline',
  Results: 'stats-chart-outline',
  Dashboard: 'grid-outline',
  Analytics: 'bar-chart-outline',
  Library: 'library-outline',
  Schedule: 'calendar-outline',
  Console: 'business-outline',
  Profile: 'person-outline',
}

/** A floating bar on a phone, a side rail on a laptop. It has its own space, so it covers nothing. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const wide = useWideLayout()
  const tabs = state.routes.map((route, index) => {
    const active = index === state.index
    const name = route.name as TabName
    return (
      <Tappable
        key={route.key}
        role="tab"
        aria-label={t(TAB_NAMES[name])}
        aria-selected={active}
        onPress={() => navigation.navigate(route.name, route.params)}
        style={wide ? styles.railTab : styles.barTab}
      >
        <View style={[styles.disc, active && styles.activeDisc]}>
          <Icon name={ICONS[name]} color={active ? colors.onNavy : colors.muted} />
        </View>
        <Text
          color={active ? 'text' : 'muted'}
          numberOfLines={1}
          maxFontSizeMultiplier={wide ? 1.5 : 1.1}
          style={[!wide && styles.barLabel, active && styles.activeLabel]}
        >
          {t(TAB_NAMES[name])}
        </Text>
      </Tappable>
    )
  })

  if (wide) {
    return (
      <View role="navigation" style={[styles.rail, { marginTop: insets.top + space.lg }]}>
        <Inline style={styles.brand}>
          <BrandMark size={40} />
          <Text variant="section">{t('Hybrid School')}</Text>
        </Inline>
        <View role="tablist">{tabs}</View>
      </View>
    )
  }
  return (
    <View
      role="navigation"
      style={[styles.dock, { paddingBottom: Math.max(insets.bottom, space.md) }]}
    >
      <View role="tablist" style={styles.bar}>
        {tabs}
      </View>
    </View>
  )
}

const panel = { borderRadius: radius.card, backgroundColor: colors.surface }

const styles = StyleSheet.create({
  dock: { paddingHorizontal: space.md },
  bar: { ...panel, flexDirection: 'row', padding: space.xs, boxShadow: shadows.floating },
  barTab: { flexGrow: 1, alignItems: 'center', paddingVertical: 3 },
  barLabel: { fontSize: 11, lineHeight: 16 },
  rail: {
    ...panel,
    width: sizes.rail,
    margin: space.lg,
    marginRight: 0,
    padding: space.md,
    boxShadow: shadows.card,
  },
  brand: { padding: space.xs, marginBottom: space.lg },
  railTab: { flexDirection: 'row', alignItems: 'center', gap: space.sm, padding: space.xs },
  disc: { width: 40, height: 40, borderRadius: 20, alignItems: 'center', justifyContent: 'center' },
  activeDisc: { backgroundColor: colors.navy },
  activeLabel: { fontFamily: fonts.bold },
})
