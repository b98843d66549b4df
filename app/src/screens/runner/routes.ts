import type { DomainRoutes } from '../../navigation/types'

declare module '../../navigation/types' {
  interface ScreenParams {
    TestRunner: { testId: string }
  }
}

export const runnerRoutes: DomainRoutes = {
  screens: {
    TestRunner: {
      path: 'take/:testId',
      roles: ['student'],
      load: async () => (await import('./TestRunnerScreen')).TestRunnerScreen,
    },
  },
}
