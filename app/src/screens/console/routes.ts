import type { DomainRoutes } from '../../navigation/types'

declare module '../../navigation/types' {
  interface ScreenParams {
    RosterUser: { userId: string }
    RosterGroup: { groupId: string }
    RosterImport: undefined
    History: undefined
    Terms: undefined
    YearEnd: { termId: string }
  }
}

const roles = ['admin'] as const

// One module for them all, or the parts that they share would be moved into the web app's first load.
const screens = () => import('./screens')

export const consoleRoutes: DomainRoutes = {
  tabs: { Console: async () => (await screens()).ConsoleScreen },
  screens: {
    RosterUser: { path: 'people/:userId', roles, load: async () => (await screens()).UserScreen },
    RosterGroup: {
      path: 'groups/:groupId',
      roles,
      load: async () => (await screens()).GroupScreen,
    },
    History: { path: 'history', roles, load: async () => (await screens()).HistoryScreen },
    Terms: { path: 'terms', roles, load: async () => (await screens()).TermsScreen },
    YearEnd: {
      path: 'terms/:termId/year-end',
      roles,
      load: async () => (await screens()).YearEndScreen,
    },
    RosterImport: { path: 'import', roles, load: async () => (await screens()).ImportScreen },
  },
}
