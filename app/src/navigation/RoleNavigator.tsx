import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import {
  createNavigationContainerRef,
  DefaultTheme,
  NavigationContainer,
  type NavigationState,
} from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { useContext, useEffect, useMemo, useRef, type ReactNode } from 'react'
import { Platform, StyleSheet, useWindowDimensions } from 'react-native'
import { ChromeContext } from '../components/ui'
import { useReducedMotion } from '../components/ui/reducedMotion'
import { restoreFocus } from '../platform/focus'
import { useLanguage } from '../stores/language'
import { useAccount } from '../stores/session'
import { colors, sizes } from '../theme'
import { browserTitle } from './browserTitle'
import { routeTableOf, type RouteTable } from './routeTable'
import { TabBar } from './TabBar'
import type { StackParamList } from './types'

const Stack = createNativeStackNavigator()
const Tab = createBottomTabNavigator()

const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.canvas } }
const documentTitle = { formatter: browserTitle }

export const navigationRef = createNavigationContainerRef<StackParamList>()

const keptScreens = new Map<string, NavigationState | undefined>()

/** The account opens on the screens that it has now, such as a test, when it is next unlocked. */
export function keepScreens(accountKey: string) {
  if (navigationRef.isReady()) keptScreens.set(accountKey, navigationRef.getRootState())
}

/** The open account's tabs, under a stack of the screens that hide the tab bar. */
export function RoleNavigator({ notice }: { notice: ReactNode }) {
  const { key, membership, sampleData } = useAccount()
  const screens = useRef(keptScreens.get(key))
  // A change of language draws every screen afresh, in the same place.
  const locale = useLanguage(({ locale }) => locale)
  useEffect(() => void keptScreens.delete(key), [key])
  const routes = useMemo(() => routeTableOf(membership.role), [membership.role])
  const isStudent = membership.role === 'student'
  const wide = useWindowDimensions().width >= sizes.wideFrom && !isStudent
  const chrome = useMemo(() => ({ wide, sampleData }), [wide, sampleData])
  const still = useReducedMotion()
  const column = isStudent && Platform.OS === 'web' && styles.column

  return (
    <ChromeContext value={chrome}>
      <NavigationContainer
        key={locale}
        ref={navigationRef}
        theme={theme}
        initialState={screens.current}
        linking={routes.linking}
        documentTitle={documentTitle}
        onStateChange={(state) => {
          screens.current = state
          restoreFocus()
        }}
      >
        <Stack.Navigator
          screenOptions={{ headerShown: false, animation: still ? 'none' : 'default' }}
        >
          {/* eslint-disable-next-line lingui/no-unlocalized-strings -- a route */}
          <Stack.Screen name="Tabs" options={{ contentStyle: column }}>
            {() => <Tabs tabs={routes.tabs} notice={notice} />}
          </Stack.Screen>
          {routes.screens.map(({ name, component, fullWidth }) => (
            <Stack.Screen
              key={name}
              name={name}
              component={component}
              options={{ contentStyle: !fullWidth && column }}
            />
          ))}
        </Stack.Navigator>
        {routes.companions.map((Companion, index) => (
          <Companion key={index} />
        ))}
      </NavigationContainer>
    </ChromeContext>
  )
}

function Tabs({ tabs, notice }: { tabs: RouteTable['tabs']; notice: ReactNode }) {
  const outer = useContext(ChromeContext)
  const chrome = useMemo(() => ({ ...outer, aboveTabBar: !outer.wide, notice }), [outer, notice])
  return (
    <ChromeContext value={chrome}>
      <Tab.Navigator
        backBehavior="history"
        detachInactiveScreens
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false, tabBarPosition: outer.wide ? 'left' : 'bottom' }}
      >
        {tabs.map(({ name, component }) => (
          <Tab.Screen key={name} name={name} component={component} />
        ))}
      </Tab.Navigator>
    </ChromeContext>
  )
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: sizes.column, alignSelf: 'center' },
})
