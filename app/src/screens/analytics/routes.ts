import type { AnalyticsScope } from '@hybrid-school/core'
import type { DomainRoutes } from '../../navigation/types'
import type { FilterParams, ViewParams } from './viewParams'

declare module '../../navigation/types' {
  interface TabParams {
    Analytics: (FilterParams & { scope?: AnalyticsScope; scopeId?: string }) | undefined
  }
  interface ScreenParams {
    Insight: ViewParams
    TopicResults: ViewParams & { topic: string }
    /** With `classId`, the students offered are those who were given that class. */
    AssignRemedial: ViewParams & { topic?: string; classId?: string }
    TestResults: { testId: string; groupId?: string }
    ClassResults: { classId: string; groupId?: string }
  }
}

const staff = ['teacher', 'admin'] as const

// One module for them all, or the chart library would be moved into the web app's first load.
const screens = () => import('./screens')

export const analyticsRoutes: DomainRoutes = {
  tabs: {
    Analytics: async () => (await screens()).AnalyticsScreen,
    Results: async () => (await screens()).OwnResultsScreen,
  },
  screens: {
    Insight: {
      path: 'results/:scope/:scopeId',
      roles: staff,
      load: async () => (await screens()).InsightScreen,
    },
    TopicResults: {
      path: 'results/:scope/:scopeId/topic',
      roles: [...staff, 'student'],
      load: async () => (await screens()).TopicScreen,
    },
    AssignRemedial: {
      path: 'remedial/:scope/:scopeId',
      roles: staff,
      load: async () => (await screens()).AssignRemedialScreen,
    },
    TestResults: {
      path: 'test-results/:testId',
      roles: staff,
      load: async () => (await screens()).TestResultsScreen,
    },
    ClassResults: {
      path: 'class-results/:classId',
      roles: staff,
      load: async () => (await screens()).ClassResultsScreen,
    },
  },
  companion: {
    roles: ['student'],
    load: async () => (await import('./KeepOwnResults')).KeepOwnResults,
  },
}
