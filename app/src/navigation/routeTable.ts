import type { Role } from '@hybrid-school/core'
import type { LinkingOptions } from '@react-navigation/native'
import { domains } from './domains'
import { guarded, onDemand } from './onDemand'
import type { StackParamList, TabName } from './types'

/* eslint-disable lingui/no-unlocalized-strings -- routes, whose words are in tabNames.ts */
const TABS_BY_ROLE: Record<Role, TabName[]> = {
  student: ['Home', 'Offline', 'Results', 'Profile'],
  teacher: ['Dashboard', 'Analytics', 'Library', 'Schedule', 'Profile'],
  admin: ['Console', 'Analytics', 'Dashboard', 'Library', 'Profile'],
}
/* eslint-enable lingui/no-unlocalized-strings */

export type RouteTable = ReturnType<typeof routeTableOf>

/** What one role can reach. Another role's address simply opens the first tab. */
export function routeTableOf(role: Role) {
  const tabs = TABS_BY_ROLE[role].flatMap((name) => {
    const tab = domains.find((domain) => domain.tabs?.[name])?.tabs?.[name]
    if (!tab) return []
    const component = 'component' in tab ? guarded(tab.component) : onDemand(tab)
    return [{ name, path: name.toLowerCase(), component }]
  })
  const screens = domains
    .flatMap((domain) => Object.entries(domain.screens ?? {}))
    .filter(([, screen]) => screen.roles.includes(role))
    .map(([name, { load, ...screen }]) => ({ name, ...screen, component: onDemand(load) }))
  const companions = domains.flatMap(({ companion }) =>
    companion?.roles.includes(role) ? [onDemand(companion.load, { unseen: true })] : [],
  )

  const pathsOf = (routes: { name: string; path: string }[]) =>
    Object.fromEntries(routes.map(({ name, path }) => [name, path]))
  const linking: LinkingOptions<StackParamList> = {
    prefixes: ['hybridschool://'],
    config: {
      // The API owns the root of the server, so the app's own addresses stay under /app.
      path: 'app',
      initialRouteName: 'Tabs',
      screens: { Tabs: { screens: pathsOf(tabs) }, ...pathsOf(screens) },
    },
  }
  return { tabs, screens, companions, linking }
}
